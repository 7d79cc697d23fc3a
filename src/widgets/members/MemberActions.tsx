import {useTranslation} from 'react-i18next';

import {
  resendInviteCall,
  updateMemberCall,
  withdrawInviteCall,
} from '../../../domain/members/calls';
import type {Member} from '../../../domain/members/member';
import {useCall} from '../../features/api/useCall';
import {ActionButton} from '../../shared/ui/ActionButton';

type MemberActionsProps = {member: Member; onWithdrawn: () => void};

export const MemberActions = ({member, onWithdrawn}: MemberActionsProps) => {
  const {t} = useTranslation('members');
  const resendInvite = useCall(resendInviteCall);
  const withdrawInvite = useCall(withdrawInviteCall);
  const updateMember = useCall(updateMemberCall);
  const memberId = member.id;

  if (member.status === 'invited') {
    return (
      <>
        <ActionButton
          label={t('resend')}
          variant="secondary"
          successMessage={t('invite.sent')}
          action={() => resendInvite.mutateAsync({memberId})}
        />
        <ActionButton
          label={t('withdraw.label')}
          variant="danger"
          confirmation={{title: member.email, message: t('withdraw.message')}}
          successMessage={t('withdraw.done')}
          action={() => withdrawInvite.mutateAsync({memberId}).then(onWithdrawn)}
        />
      </>
    );
  }
  if (member.status === 'active') {
    return (
      <ActionButton
        label={t('deactivate.label')}
        variant="danger"
        confirmation={{title: member.displayName, message: t('deactivate.message')}}
        successMessage={t('deactivate.done')}
        action={() => updateMember.mutateAsync({memberId, status: 'deactivated'})}
      />
    );
  }
  return (
    <ActionButton
      label={t('reactivate.label')}
      variant="secondary"
      successMessage={t('reactivate.done')}
      action={() => updateMember.mutateAsync({memberId, status: 'active'})}
    />
  );
};
