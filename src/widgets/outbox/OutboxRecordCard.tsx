import {useTranslation} from 'react-i18next';

import {useResidentNames} from '../../features/api/residentsApi';
import {useFormat} from '../../features/localisation/useFormat';
import type {OutboxRecord} from '../../features/outbox/outboxRecord';
import {useOutbox} from '../../features/outbox/useOutbox';
import {useHasRight, useMember} from '../../features/session/useSession';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {ActionButton} from '../../shared/ui/ActionButton';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';

type OutboxRecordCardProps = {record: OutboxRecord};

export const OutboxRecordCard = ({record}: OutboxRecordCardProps) => {
  const {t} = useTranslation(['outbox', 'doses', 'common']);
  const {formatDayTime, joinParts} = useFormat();
  const getReasonText = useReasonText();
  const outbox = useOutbox();
  const residentName = useResidentNames([record.residentId]).data?.[0]?.fullName;
  const isOwn = record.memberId === useMember().id;
  const isRejected = record.status === 'rejected';
  const canActForColleague = useHasRight('recordDoses') && !isOwn;
  // The server accepts a witness signature only from the member who made it.
  const isSignature = record.entry.kind === 'witness';
  const canTakeOver = canActForColleague && !isSignature;
  const canDiscard = (isRejected && isOwn) || (canActForColleague && isSignature);
  const rejectionText =
    !isOwn && record.rejectionReason === 'notAllowed'
      ? t('colleagueNotAllowed', {name: record.memberName})
      : getReasonText(record.rejectionReason);
  const {entry} = record;

  return (
    <Card>
      <ListRow
        title={joinParts(record.label, entry.kind === 'dose' && t(`doses:outcomes.${entry.state}`))}
        subtitle={joinParts(residentName, formatDayTime(new Date(entry.at)), record.memberName)}
        trailing={
          <Badge
            label={t(isRejected ? 'needsAttention' : 'doses:marks.pending')}
            tone={isRejected ? 'red' : 'amber'}
          />
        }
      />
      {isRejected && <Notice tone="red" message={rejectionText} />}
      {isRejected && isOwn && (
        <ActionButton
          label={t('common:retry')}
          variant="secondary"
          action={() => outbox.resubmit([record])}
        />
      )}
      {canDiscard && (
        <ActionButton
          label={t('discard.label')}
          variant="danger"
          confirmation={{title: record.label, message: t('discard.message')}}
          action={() => outbox.discard([record])}
        />
      )}
      {canTakeOver && (
        <ActionButton
          label={t('takeOver.label')}
          variant="secondary"
          confirmation={{
            title: record.label,
            message: t('takeOver.message', {name: record.memberName}),
          }}
          action={() => outbox.resubmit([record])}
        />
      )}
    </Card>
  );
};
