import {useTranslation} from 'react-i18next';

import {passwordChangeSchema} from '../../../domain/members/credentials';
import {changePassword} from '../../features/api/accountApi';
import {useServices} from '../../shared/ports/services';
import {PasswordField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {useToast} from '../../shared/ui/overlay/Toast';

type PasswordSheetProps = {onClose: () => void};

export const PasswordSheet = ({onClose}: PasswordSheetProps) => {
  const {t} = useTranslation(['settings', 'auth', 'common']);
  const {backend} = useServices();
  const {showSuccess} = useToast();
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: {currentPassword: '', password: ''},
    onSubmit: async values => {
      await changePassword(backend, values);
      onClose();
      showSuccess(t('password.done'));
    },
  });

  return (
    <Sheet title={t('password.title')} onClose={onClose}>
      <FormField form={form} name="currentPassword">
        {field => (
          <PasswordField {...field} label={t('password.current')} autoComplete="current-password" />
        )}
      </FormField>
      <FormField form={form} name="password">
        {field => (
          <PasswordField
            {...field}
            label={t('password.new')}
            hint={t('auth:passwordHint')}
            autoComplete="new-password"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('common:save')} />
    </Sheet>
  );
};
