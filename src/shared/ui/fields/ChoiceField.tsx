import {xor} from 'es-toolkit';

import {Chip} from '../Chip';
import {Row} from '../Layout';
import type {Option} from '../option';
import {FieldFrame, type FieldProps} from './FieldFrame';

type ChoiceProps<Value> = FieldProps<Value> & {options: readonly Option<Value>[]};

/** One choice as chips, without a visible label, as in a filter bar. */
export const ChoiceChips = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <Row role="radiogroup" aria-label={label} gap="small" isWrapping>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);

export const ChoiceField = <Value extends string | number>(props: ChoiceProps<Value>) => (
  <FieldFrame {...props}>
    <ChoiceChips {...props} />
  </FieldFrame>
);

type MultiChoiceFieldProps<Value> = FieldProps<Value[]> & {options: readonly Option<Value>[]};

export const MultiChoiceField = <Value extends string | number>({
  options,
  value,
  onChange,
  ...labels
}: MultiChoiceFieldProps<Value>) => {
  const selectedValues = value ?? [];
  return (
    <FieldFrame {...labels}>
      <Row role="group" aria-label={labels.label} gap="small" isWrapping>
        {options.map(option => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              aria-checked={isSelected}
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(xor(selectedValues, [option.value]))}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
};
