import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef} from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';

import {getRefusalReason, Refusal} from '../../../../domain/calls/refusal';
import {useToast} from '../overlay/Toast';

export type AppForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submit: () => Promise<void>;
};

type AppFormOptions<Values extends FieldValues> = {
  schema: z.ZodType<unknown, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Receives the values as typed, once `schema` accepts them. A thrown error shows in the form. */
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
};

export const useAppForm = <Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Values>): AppForm<Values> => {
  const form = useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema, undefined, {raw: true}),
  });
  // A second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);
  const {showError} = useToast();

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const submitValues = async (values: Values): Promise<void> => {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!isMountedRef.current) {
        showError('saveUnconfirmed');
        return;
      }
      const field = (error instanceof Refusal ? error.details.field : undefined) as
        FieldPath<Values> | undefined;
      const target = field && form.getValues(field) !== undefined ? field : 'root';
      form.setError(target, {message: getRefusalReason(error)});
    }
  };

  const submit = async (): Promise<void> => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  };

  return {...form, submit};
};
