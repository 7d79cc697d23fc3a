import type {ReactElement} from 'react';
import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import {useReasonText} from '../../hooks/useReasonText';
import type {AppForm} from './useAppForm';

type BoundField<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  inputRef: RefCallBack;
};

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = {
  form: AppForm<Values>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactElement;
};

/** Binds any input of the kit to a form value and its translated error. */
export const FormField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  form,
  name,
  children,
}: FormFieldProps<Values, Name>) => {
  const getReasonText = useReasonText();
  const {field, fieldState} = useController({control: form.control, name});
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error && getReasonText(fieldState.error.message ?? 'invalid'),
    inputRef: field.ref,
  });
};
