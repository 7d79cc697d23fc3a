import {maxBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {parseDoseId} from '../../../domain/doses/doseId';
import {useLastGivenDoses} from '../../features/api/prescriptionsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {AppText} from '../../shared/ui/AppText';

type LastGivenTextProps = {prescriptionId: string};

export const LastGivenText = ({prescriptionId}: LastGivenTextProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime} = useFormat();
  const stored = useLastGivenDoses([prescriptionId]).data;
  const queued = useOutboxRecords(record => record.status === 'pending')
    .map(record => record.entry)
    .filter(entry => entry.kind === 'dose');

  const queuedTimes = queued
    .filter(
      entry =>
        entry.state === 'given' && parseDoseId(entry.doseEventId).prescriptionId === prescriptionId,
    )
    .filter(entry => !queued.some(other => other.corrects === entry.clientId))
    .map(entry => new Date(entry.correctedTime ?? entry.at));
  const lastGivenAt = maxBy([...queuedTimes, ...(stored ?? []).map(dose => dose.at)], time =>
    time.getTime(),
  );

  if (lastGivenAt) {
    return <AppText color="muted">{t('lastGiven', {time: formatDayTime(lastGivenAt)})}</AppText>;
  }
  return <AppText color="muted">{t(stored ? 'neverGiven' : 'lastGivenUnknown')}</AppText>;
};
