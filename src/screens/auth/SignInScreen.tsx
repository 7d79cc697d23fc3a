import {useTranslation} from 'react-i18next';

import {signInSchema} from '../../../domain/members/credentials';
import {signIn} from '../../features/api/authApi';
import type {AuthScreenProps} from '../../features/navigation/authRoutes';
import {useSession} from '../../features/session/useSession';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {EmailField, PasswordField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {ErrorNotice} from '../../shared/ui/Notice';
import {BrandScreen, BrandTitle} from '../../shared/ui/screen/BrandScreen';
import {LanguagePicker} from '../../widgets/settings/LanguagePicker';

export const SignInScreen = ({navigation}: AuthScreenProps<'SignIn'>) => {
  const {t} = useTranslation('auth');
  const {backend} = useServices();
  const session = useSession();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: credentials => signIn(backend, credentials),
  });

  return (
    <BrandScreen
      width="form"
      header={<BrandTitle title={t('signIn.title')} subtitle={t('signIn.subtitle')} />}
    >
      <LanguagePicker />
      {session.status === 'signedOut' && session.wasDeactivated && (
        <ErrorNotice message={t('errors.notMember')} />
      )}
      <Card>
        <FormField form={form} name="email">
          {field => (
            <EmailField
              {...field}
              label={t('email')}
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
        </FormField>
        <FormField form={form} name="password">
          {field => (
            <PasswordField
              {...field}
              label={t('password')}
              autoComplete="current-password"
              onSubmitEditing={form.submit}
            />
          )}
        </FormField>
        <SubmitButton form={form} label={t('signIn.submit')} />
        <Button
          label={t('signIn.forgotPassword')}
          variant="link"
          onPress={() => navigation.navigate('ResetPassword', {email: form.getValues('email')})}
        />
      </Card>
      <Button
        label={t('signUp.title')}
        variant="secondary"
        onPress={() => navigation.navigate('SignUp', {isNewHome: false})}
      />
      <Button
        label={t('newHome')}
        variant="link"
        onPress={() => navigation.navigate('SignUp', {isNewHome: true})}
      />
    </BrandScreen>
  );
};
