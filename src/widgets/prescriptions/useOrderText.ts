import {useTranslation} from 'react-i18next';

import {getFrequency} from '../../../domain/prescriptions/orderForm';
import type {Order, OrderWarning} from '../../../domain/prescriptions/prescription';
import {listDailyTimes} from '../../../domain/prescriptions/regimen';
import {addDays} from '../../../domain/time/localDate';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility} from '../../features/session/useSession';

const REFERENCE_SUNDAY = '2023-01-01';

/** The phrases that say an order back in plain words. */
export const useOrderText = () => {
  const {t} = useTranslation(['prescriptions', 'common']);
  const {formatDate, formatDayTime, joinList, joinParts} = useFormat();
  const {slotTimes} = useFacility();

  const formatWeekday = (isoWeekday: number): string =>
    formatDate(addDays(REFERENCE_SUNDAY, isoWeekday), 'weekday');

  const formatPrnLimits = (order: Order): string =>
    joinParts(
      order.indication && t('words.indication', {indication: order.indication}),
      order.minIntervalHours !== null && t('words.minInterval', {hours: order.minIntervalHours}),
      order.maxPerDay !== null && t('words.maxPerDay', {maximum: order.maxPerDay}),
    );

  const formatFrequency = (order: Order): string => {
    const frequency = getFrequency(order);
    if (frequency === 'weekdays') {
      return t('words.weekdays', {
        days: joinList([...(order.weekdays ?? [])].sort().map(formatWeekday)),
      });
    }
    return frequency === 'everyDays'
      ? t('words.everyDays', {count: order.everyDays ?? 1})
      : t(`frequencies.${frequency}`);
  };

  const formatRegimen = (order: Order): string => {
    const isOnce = getFrequency(order) === 'once';
    const times = listDailyTimes(order, slotTimes).map(({time}) => time);
    return joinParts(
      formatFrequency(order),
      order.prn && formatPrnLimits(order),
      !isOnce && joinList(times),
      !isOnce && order.doseCount !== null && t('words.doseCount', {count: order.doseCount}),
      order.endDate && t('words.until', {date: formatDate(order.endDate)}),
    );
  };

  const formatWarning = (warning: OrderWarning): string => {
    switch (warning.kind) {
      case 'allergy':
        return t('warnings.allergy', {allergy: warning.allergy});
      case 'duplicate':
        return t('warnings.duplicate', {medicine: warning.medicineName});
      case 'tooSoon':
        return t('warnings.tooSoon', {time: formatDayTime(warning.lastGivenAt)});
      case 'weeklyOnly':
        return t('warnings.weeklyOnly');
      default:
        return t('warnings.other');
    }
  };

  return {formatWeekday, formatPrnLimits, formatRegimen, formatWarning};
};
