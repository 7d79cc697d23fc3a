import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {reauthenticationSchema} from '../../../domain/members/credentials';
import {deleteAccount} from '../../features/api/accountApi';
import {removeLocalMessages} from '../../features/messages/removeLocalMessages';
import {useOwnUnsentCount} from '../../features/outbox/useOwnUnsentCount';
import {useSession} from '../../features/session/useSession';
import {useServices} from '../../shared/ports/services';
import {AppText} from '../../shared/ui/AppText';
import {PasswordField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {useToast} from '../../shared/ui/overlay/Toast';

type DeleteAccountSheetProps = {onClose: () => void};

export const DeleteAccountSheet = ({onClose}: DeleteAccountSheetProps) => {
  const {t} = useTranslation(['settings', 'auth']);
  const services = useServices();
  const session = useSession();
  const {showSuccess} = useToast();
  const unsentCount = useOwnUnsentCount();
  const form = useAppForm({
    schema: reauthenticationSchema,
    defaultValues: {currentPassword: ''},
    onSubmit: async ({currentPassword}) => {
      await deleteAccount(services.backend, currentPassword);
      if (session.status === 'ready') {
        // The account no longer exists, so a storage error must not read as a failed deletion.
        await removeLocalMessages(services, session.member.id).catch(noop);
      }
      showSuccess(t('deleteAccount.done'));
    },
  });

  return (
    <Sheet title={t('deleteAccount.title')} onClose={onClose}>
      <AppText>{t('deleteAccount.message')}</AppText>
      {unsentCount > 0 && (
        <Notice tone="amber" message={t('auth:signOut.unsentTitle', {count: unsentCount})} />
      )}
      <FormField form={form} name="currentPassword">
        {field => (
          <PasswordField {...field} label={t('auth:password')} autoComplete="current-password" />
        )}
      </FormField>
      <SubmitButton form={form} label={t('deleteAccount.submit')} isDestructive />
    </Sheet>
  );
};
