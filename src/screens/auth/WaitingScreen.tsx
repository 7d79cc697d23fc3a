import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';

import {getRefusalReason} from '../../../domain/calls/refusal';
import {useInvitations} from '../../features/api/membersApi';
import {Button} from '../../shared/ui/Button';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {BrandScreen, BrandTitle} from '../../shared/ui/screen/BrandScreen';
import {InvitationCard} from '../../widgets/auth/InvitationCard';
import {NewLinkButton} from '../../widgets/auth/NewLinkButton';
import {DeleteAccountButton} from '../../widgets/settings/DeleteAccountButton';
import {LanguagePicker} from '../../widgets/settings/LanguagePicker';
import {SignOutButton} from '../../widgets/settings/SignOutButton';

type WaitingScreenProps = {email: string; onCreateHome: () => void};

export const WaitingScreen = ({email, onCreateHome}: WaitingScreenProps) => {
  const {t} = useTranslation('auth');
  const {data: invitations, error, isError, isFetching, refetch} = useInvitations();
  const isUnverified = getRefusalReason(error) === 'emailNotVerified';
  const title = t(invitations?.length ? 'link.title' : 'waiting.title');

  return (
    <BrandScreen width="form" header={<BrandTitle title={title} subtitle={email} />}>
      <LanguagePicker />
      {isUnverified ? (
        <EmptyState
          icon={Mail}
          title={t('waiting.verifyTitle')}
          message={t('waiting.verifyMessage')}
        >
          <NewLinkButton email={email} />
        </EmptyState>
      ) : (
        <LoadStatus source={{data: invitations, hasError: isError, retry: () => refetch()}} />
      )}
      {invitations?.map(invitation => (
        <InvitationCard key={invitation.memberId} invitation={invitation} />
      ))}
      {invitations?.length === 0 && (
        <EmptyState icon={Mail} title={t('waiting.emptyTitle')} message={t('waiting.emptyMessage')}>
          <Button
            label={t('waiting.checkAgain')}
            variant="secondary"
            isBusy={isFetching}
            onPress={() => refetch()}
          />
        </EmptyState>
      )}
      <Button label={t('newHome')} variant="link" onPress={onCreateHome} />
      <SignOutButton />
      <DeleteAccountButton />
    </BrandScreen>
  );
};
