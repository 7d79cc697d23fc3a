import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';

import {emailSchema} from '../../../domain/members/credentials';
import {sendPasswordReset} from '../../features/api/authApi';
import type {AuthScreenProps} from '../../features/navigation/authRoutes';
import {useServices} from '../../shared/ports/services';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {EmailField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {ScrollScreen} from '../../shared/ui/screen/Screen';

export const ResetPasswordScreen = ({route}: AuthScreenProps<'ResetPassword'>) => {
  const {t} = useTranslation('auth');
  const {backend} = useServices();
  const form = useAppForm({
    schema: emailSchema,
    defaultValues: {email: route.params.email},
    onSubmit: ({email}) => sendPasswordReset(backend, email),
  });

  return (
    <ScrollScreen title={t('reset.title')} width="form">
      <Card>
        <AppText color="muted">{t('reset.intro')}</AppText>
        <FormField form={form} name="email">
          {field => <EmailField {...field} label={t('email')} onSubmitEditing={form.submit} />}
        </FormField>
        <SubmitButton form={form} label={t('reset.submit')} />
        {form.formState.isSubmitSuccessful && (
          <Notice tone="green" icon={MailCheck} message={t('reset.sent')} />
        )}
      </Card>
    </ScrollScreen>
  );
};
