import {useMutation} from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';

import {sendSignInLink} from '../../features/api/authApi';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {useToast} from '../../shared/ui/overlay/Toast';

type NewLinkButtonProps = {email: string};

export const NewLinkButton = ({email}: NewLinkButtonProps) => {
  const {t} = useTranslation('auth');
  const {backend} = useServices();
  const {showError} = useToast();
  const request = useMutation({
    mutationFn: () => sendSignInLink(backend, email),
    onError: showError,
  });

  if (request.isSuccess) {
    return <Notice tone="green" icon={MailCheck} message={t('link.sent', {email})} />;
  }
  return (
    <Button
      label={t('link.sendNew')}
      variant="secondary"
      isBusy={request.isPending}
      onPress={() => request.mutate()}
    />
  );
};
