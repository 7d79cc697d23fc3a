import {groupBy} from 'es-toolkit';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormat} from '../../features/localisation/useFormat';
import type {ResidentDoses} from '../../features/medication/groupDoses';
import {applyQueuedEntries} from '../../features/medication/queuedDoses';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {useMember} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Column, Row} from '../../shared/ui/Layout';
import {ProgressBar} from '../../shared/ui/ProgressBar';

type RoundProgressProps = {groups: ResidentDoses[]; unit: string};

export const RoundProgress = ({groups, unit}: RoundProgressProps) => {
  const {t} = useTranslation('doses');
  const {joinParts} = useFormat();
  const {displayName} = useMember();
  // Deferred, so that recounting a large home never delays the tapped row.
  const records = useDeferredValue(useOutboxRecords(record => record.entry.kind === 'dose'));

  const doneCount = useMemo(() => {
    const recordsByResidentId = groupBy(records, record => record.residentId);
    const isDone = ({id, doses}: ResidentDoses): boolean =>
      applyQueuedEntries(doses, recordsByResidentId[id] ?? []).every(
        dose => dose.recordedAt !== null,
      );
    return groups.filter(isDone).length;
  }, [groups, records]);
  const label = t('round.progress', {done: doneCount, count: groups.length});

  return (
    <Column gap="tiny">
      <Row gap="none" isWrapping isSpread>
        <AppText variant="caption">{joinParts(unit, label)}</AppText>
        <AppText variant="caption">{t('round.signedInAs', {name: displayName})}</AppText>
      </Row>
      <ProgressBar label={label} value={doneCount} total={groups.length} />
    </Column>
  );
};
