import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';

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
}: FormScreenProps<Values>) => (
  <ScrollScreen title={title} width="form">
    {children}
    <SubmitButton form={form} label={submitLabel} />
    <DiscardGuard form={form} />
  </ScrollScreen>
);
