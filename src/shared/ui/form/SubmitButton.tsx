import {type FieldValues, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useReasonText} from '../../hooks/useReasonText';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Column} from '../Layout';
import {ErrorNotice} from '../Notice';
import {useSheetGuard} from '../overlay/useSheetGuard';
import type {AppForm} from './useAppForm';
import {useInputStatus} from './useInputStatus';

type SubmitButtonProps<Values extends FieldValues> = {
  form: AppForm<Values>;
  label: string;
  isDestructive?: boolean;
  disabled?: boolean;
};

/** The form's main button, below any error that belongs to no single field. */
export const SubmitButton = <Values extends FieldValues>({
  form,
  label,
  isDestructive,
  disabled,
}: SubmitButtonProps<Values>) => {
  const {t} = useTranslation();
  const getReasonText = useReasonText();
  const {errors, isSubmitting} = useFormState({control: form.control});
  const hasFieldError = Object.keys(errors).some(name => name !== 'root');
  // Every form has this button, so no sheet needs a guard of its own.
  useSheetGuard(useInputStatus(form));

  return (
    <Column gap="small">
      {errors.root && <ErrorNotice message={getReasonText(errors.root.message)} />}
      {hasFieldError && (
        <AppText variant="label" color="red" isCentered>
          {t('checkFields')}
        </AppText>
      )}
      <Button
        label={label}
        variant={isDestructive ? 'danger' : 'primary'}
        disabled={disabled}
        isBusy={isSubmitting}
        onPress={form.submit}
      />
    </Column>
  );
};
