import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {splitAllergies} from '../../../domain/residents/allergies';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';
import {TextField} from '../../shared/ui/fields/TextField';

/** Plain text instead of chips, so that a typed allergy is never lost for want of an "add" tap. */
export const AllergiesField = ({value, error, onChange}: Omit<FieldProps<string[]>, 'label'>) => {
  const {t} = useTranslation('residents');
  const [text, setText] = useState((value ?? []).join(', '));

  const handleChange = (newText: string) => {
    setText(newText);
    onChange(splitAllergies(newText));
  };

  return (
    <TextField
      label={t('fields.allergies')}
      hint={t('allergies.hint')}
      error={error}
      autoCorrect={false}
      value={text}
      onChange={handleChange}
    />
  );
};
