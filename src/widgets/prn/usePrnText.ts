import {useTranslation} from 'react-i18next';

import type {PrnStatus} from '../../../domain/prn/prnLimits';
import {getLocalDate} from '../../../domain/time/zone';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility, useToday} from '../../features/session/useSession';

export const usePrnText = () => {
  const {t} = useTranslation('doses');
  const {formatDayTime, formatTime, joinParts} = useFormat();
  const {timezone} = useFacility();
  const today = useToday();

  const formatUsage = (status: PrnStatus | undefined): string =>
    status
      ? joinParts(
          status.lastGivenAt && t('lastGiven', {time: formatDayTime(status.lastGivenAt)}),
          t('prn.count', {doseCount: status.countIn24Hours}),
        )
      : t('lastGivenUnknown');

  const formatNextAllowed = (instant: Date): string =>
    t('prn.nextFrom', {
      time:
        getLocalDate(instant, timezone) === today ? formatTime(instant) : formatDayTime(instant),
    });

  return {formatUsage, formatNextAllowed};
};
