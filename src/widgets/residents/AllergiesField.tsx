import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {splitAllergies} from '../../../domain/residents/allergies';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';
import {TextField} from '../../shared/ui/fields/TextField';

/** Plain text instead of chips, so that a typed allergy is never lost for want of an "add" tap. */
export const AllergiesField = ({value, error, onChange}: Omit<FieldProps<string[]>, 'label'>) => {
  const {t} = useTranslation('residents');
  const [typedText, setTypedText] = useState('');
  const allergies = value ?? [];
  // The form replaces `value` when it merges a colleague's edit.
  const text = isEqual(splitAllergies(typedText), allergies) ? typedText : allergies.join(', ');

  const handleChange = (newText: string) => {
    setTypedText(newText);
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
