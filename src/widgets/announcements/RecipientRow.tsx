import {useTranslation} from 'react-i18next';

import type {Member} from '../../../domain/members/member';
import {useFormat} from '../../features/localisation/useFormat';
import {Avatar} from '../../shared/ui/Avatar';
import {RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';

export type Recipient = Member & {readAt: Date | null};

type RecipientRowProps = {recipient: Recipient};

export const RecipientRow = ({recipient}: RecipientRowProps) => {
  const {t} = useTranslation(['common', 'members']);
  const {formatDayTime, joinParts} = useFormat();
  return (
    <RowsCard>
      <ListRow
        title={recipient.displayName}
        subtitle={joinParts(
          t(`roles.${recipient.role}`),
          recipient.status === 'deactivated' && t('members:status.deactivated'),
          recipient.readAt && formatDayTime(recipient.readAt),
        )}
        leading={<Avatar name={recipient.displayName} />}
      />
    </RowsCard>
  );
};
