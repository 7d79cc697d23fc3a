import {useMutation} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {signOut} from '../../features/api/authApi';
import {removeServerRegistration} from '../../features/notifications/deviceRegistration';
import {useOwnUnsentCount} from '../../features/outbox/useOwnUnsentCount';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {ConfirmDialog} from '../../shared/ui/overlay/ConfirmDialog';

export const SignOutButton = () => {
  const {t} = useTranslation('auth');
  const services = useServices();
  const unsentCount = useOwnUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending} = useMutation({
    mutationFn: async () => {
      await removeServerRegistration(services).catch(noop);
      await signOut(services.backend);
    },
  });

  const handleSignOut = () => mutate();

  return (
    <>
      <Button
        label={t('signOut.label')}
        variant="danger"
        isBusy={isPending}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : handleSignOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('signOut.unsentTitle', {count: unsentCount})}
          message={t('signOut.unsentMessage')}
          confirmLabel={t('signOut.confirm')}
          isDestructive
          isBusy={isPending}
          onConfirm={handleSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
