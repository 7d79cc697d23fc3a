import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {signOut} from '../../features/api/authApi';
import {type AppState, useAppSelector} from '../../features/redux/store';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {ConfirmDialog} from '../../shared/ui/overlay/ConfirmDialog';

const countOwnUnsentEntries = ({session, outbox}: AppState): number => {
  const memberId = session.status === 'ready' ? session.member.id : null;
  return outbox.records.filter(record => record.status !== 'sent' && record.memberId === memberId)
    .length;
};

export const SignOutButton = () => {
  const {t} = useTranslation('auth');
  const {backend} = useServices();
  const unsentCount = useAppSelector(countOwnUnsentEntries);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleSignOut = () => signOut(backend);

  return (
    <>
      <Button
        label={t('signOut.label')}
        variant="danger"
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : handleSignOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('signOut.unsentTitle', {count: unsentCount})}
          message={t('signOut.unsentMessage')}
          confirmLabel={t('signOut.confirm')}
          isDestructive
          onConfirm={handleSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
