import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Option} from '../option';
import {ChoiceField} from './ChoiceField';
import type {FieldProps} from './FieldFrame';
import {TextField} from './TextField';

const OTHER = 'other';

type ReasonFieldProps = FieldProps<string> & {presets: Option<string>[]};

/** A preset's code in one tap, or free text under "Other…". */
export const ReasonField = ({label, hint, error, presets, value, onChange}: ReasonFieldProps) => {
  const {t} = useTranslation();
  const [isFreeText, setIsFreeText] = useState(false);

  const handleChoice = (choice: string) => {
    setIsFreeText(choice === OTHER);
    onChange(choice === OTHER ? '' : choice);
  };

  return (
    <>
      <ChoiceField
        label={label}
        hint={hint}
        error={isFreeText ? undefined : error}
        options={[...presets, {value: OTHER, label: t('other')}]}
        value={isFreeText ? OTHER : value}
        onChange={handleChoice}
      />
      {isFreeText && (
        <TextField
          label={t('otherReason')}
          error={error}
          autoFocus
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
};
