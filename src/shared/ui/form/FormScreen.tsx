import type {ReactNode} from 'react';
import {type FieldValues, useFormState} from 'react-hook-form';

import {ScrollScreen} from '../screen/Screen';
import {DiscardGuard} from './DiscardGuard';
import {SubmitButton} from './SubmitButton';
import type {AppForm} from './useAppForm';

type FormScreenProps<Values extends FieldValues> = {
  title: string;
  form: AppForm<Values>;
  submitLabel: string;
  children: ReactNode;
};

export const FormScreen = <Values extends FieldValues>({
  title,
  form,
  submitLabel,
  children,
}: FormScreenProps<Values>) => {
  const {isDirty, isSubmitting, isSubmitSuccessful} = useFormState({control: form.control});
  return (
    <ScrollScreen title={title} width="form">
      {children}
      <SubmitButton form={form} label={submitLabel} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </ScrollScreen>
  );
};
