import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';

import type {Option} from '../option';
import type {FieldProps} from './FieldFrame';
import {OptionSheet} from './OptionSheet';
import {PickerButton} from './PickerButton';

type SelectFieldProps<Value> = FieldProps<Value> & {options: readonly Option<Value>[]};

/** One choice from a long, searchable list. */
export const SelectField = <Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        valueText={selected?.label}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
