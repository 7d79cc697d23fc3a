import {type FieldValues, useFormState} from 'react-hook-form';

import type {InputStatus} from '../overlay/DiscardDialog';
import type {AppForm} from './useAppForm';

export const useInputStatus = <Values extends FieldValues>(form: AppForm<Values>): InputStatus => {
  const {isDirty, isSubmitting, isSubmitSuccessful} = useFormState({control: form.control});
  if (isSubmitting) {
    return 'saving';
  }
  return isDirty && !isSubmitSuccessful ? 'unsaved' : 'clean';
};
