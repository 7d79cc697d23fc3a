import {useTranslation} from 'react-i18next';

import {isInvitationExpired, type Member} from '../../../domain/members/member';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../shared/hooks/useNow';
import {Avatar} from '../../shared/ui/Avatar';
import {Badge} from '../../shared/ui/Badge';
import {RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';

const STATUS_TONES = {
  active: 'green',
  invited: 'blue',
  expired: 'amber',
  deactivated: 'muted',
} as const;

/** An address has no space to wrap at, so a long one moves the badge below it. */
const CHARACTER_WIDTHS = {title: 9.5, detail: 7.5};

type MemberRowProps = {member: Member; onPress?: () => void};

export const MemberRow = ({member, onPress}: MemberRowProps) => {
  const {t} = useTranslation(['members', 'common']);
  const {joinParts} = useFormat();
  const status = isInvitationExpired(member, useNow()) ? 'expired' : member.status;
  const name = member.displayName || member.email;

  return (
    <RowsCard>
      <ListRow
        title={name}
        subtitle={t(`common:roles.${member.role}`)}
        detail={joinParts(member.displayName && member.email)}
        minTextWidth={
          member.email.length * CHARACTER_WIDTHS[member.displayName ? 'detail' : 'title']
        }
        leading={<Avatar name={name} />}
        trailing={<Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={onPress}
      />
    </RowsCard>
  );
};
