import {DAY_MS, getElapsedMs} from '../../../domain/time/duration';
import {useNews2Trend} from '../../features/api/vitalsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../shared/hooks/useNow';
import {Notice} from '../../shared/ui/Notice';
import {useNews2Text} from './useNews2Text';

type News2NoticeProps = {residentId: string};

/** Puts a high or rising score of the last 24 hours above the chart. */
export const News2Notice = ({residentId}: News2NoticeProps) => {
  const {joinParts} = useFormat();
  const {formatTotal, formatChange} = useNews2Text();
  const trend = useNews2Trend(residentId).data;
  const now = useNow();

  if (!trend?.latest || !trend.flaggedAt || getElapsedMs(trend.flaggedAt, now) > DAY_MS) {
    return null;
  }
  const {latest, previous} = trend;
  return (
    <Notice
      tone={latest.trigger === 'emergency' ? 'red' : 'amber'}
      message={joinParts(formatTotal(latest.total), formatChange(latest, previous))}
    />
  );
};
