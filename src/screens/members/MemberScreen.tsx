import {useTranslation} from 'react-i18next';

import {useMembers} from '../../features/api/membersApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {MemberAccessForm} from '../../widgets/members/MemberAccessForm';
import {MemberActions} from '../../widgets/members/MemberActions';
import {MemberRow} from '../../widgets/members/MemberRow';

export const MemberScreen = ({route}: AppScreenProps<'Member'>) => {
  const {t} = useTranslation('members');
  const closeScreen = useCloseScreen();
  const members = useMembers();
  const member = members.data?.find(({id}) => id === route.params.memberId);

  return (
    <ScrollScreen title={t('access')} width="form">
      <LoadStatus source={members} />
      {member && (
        <>
          <MemberRow member={member} />
          <MemberAccessForm member={member} />
          <MemberActions member={member} onWithdrawn={closeScreen} />
        </>
      )}
    </ScrollScreen>
  );
};
