import {useTranslation} from 'react-i18next';

import {EmailField, PasswordField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';

type NewCredentialsFieldsProps = {form: AppForm<{email: string; password: string}>};

export const NewCredentialsFields = ({form}: NewCredentialsFieldsProps) => {
  const {t} = useTranslation('auth');
  return (
    <>
      <FormField form={form} name="email">
        {field => <EmailField {...field} label={t('email')} />}
      </FormField>
      <FormField form={form} name="password">
        {field => (
          <PasswordField
            {...field}
            label={t('newPassword')}
            hint={t('passwordHint')}
            autoComplete="new-password"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
    </>
  );
};
