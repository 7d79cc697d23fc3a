import {useTranslation} from 'react-i18next';

import {signUpSchema} from '../../../domain/members/credentials';
import {signUp} from '../../features/api/authApi';
import {useServices} from '../../shared/ports/services';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {NewCredentialsFields} from '../../widgets/auth/NewCredentialsFields';

type SignUpScreenProps = {isNewHome: boolean; onSignUp: () => void};

export const SignUpScreen = ({isNewHome, onSignUp}: SignUpScreenProps) => {
  const {t} = useTranslation('auth');
  const {backend} = useServices();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: credentials => signUp(backend, credentials).then(onSignUp),
  });

  return (
    <ScrollScreen title={t(isNewHome ? 'newHome' : 'signUp.title')} width="form">
      <Card>
        <AppText color="muted">{t(isNewHome ? 'signUp.newHomeIntro' : 'signUp.intro')}</AppText>
        <NewCredentialsFields form={form} />
        <SubmitButton form={form} label={t('signUp.submit')} />
      </Card>
    </ScrollScreen>
  );
};
