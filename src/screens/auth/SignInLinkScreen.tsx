import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {signUpSchema} from '../../../domain/members/credentials';
import {setPassword, signInWithLink} from '../../features/api/authApi';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {BrandScreen, BrandTitle} from '../../shared/ui/screen/BrandScreen';
import {NewCredentialsFields} from '../../widgets/auth/NewCredentialsFields';
import {NewLinkButton} from '../../widgets/auth/NewLinkButton';
import {LanguagePicker} from '../../widgets/settings/LanguagePicker';

type SignInLinkScreenProps = {link: string; onDone: () => void};

export const SignInLinkScreen = ({link, onDone}: SignInLinkScreenProps) => {
  const {t} = useTranslation(['auth', 'common']);
  const {backend} = useServices();
  // A link works once, so a retry after a failed password change must skip it.
  const isLinkUsedRef = useRef(false);

  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: async ({email, password}) => {
      if (!isLinkUsedRef.current) {
        await signInWithLink(backend, email, link);
        isLinkUsedRef.current = true;
      }
      await setPassword(backend, password);
      onDone();
    },
  });
  const isLinkExpired = form.formState.errors.root?.message === 'linkExpired';

  return (
    <BrandScreen
      width="form"
      header={<BrandTitle title={t('link.title')} subtitle={t('link.subtitle')} />}
    >
      <LanguagePicker />
      <Card>
        <NewCredentialsFields form={form} />
        <SubmitButton form={form} label={t('common:continue')} />
        {isLinkExpired && <NewLinkButton email={form.watch('email')} />}
      </Card>
      <Button label={t('common:cancel')} variant="link" onPress={onDone} />
    </BrandScreen>
  );
};
