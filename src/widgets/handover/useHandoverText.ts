import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';

import type {HandoverItem} from '../../../domain/handover/handoverItem';
import {formatMedicineName, type Prescription} from '../../../domain/prescriptions/prescription';
import type {PrnEntry} from '../../../domain/prn/prnEntry';
import {useFormat} from '../../features/localisation/useFormat';
import {useVitalText} from '../../features/vitals/useVitalText';
import type {AlertText} from '../alerts/alertText';
import {useAlertText} from '../alerts/useAlertText';
import {getDoseAppearance} from '../medication/doseAppearance';
import {useDoseText} from '../medication/useDoseText';
import {useOrderText} from '../prescriptions/useOrderText';

const ARRIVAL = {icon: House, tone: 'teal', tab: 'profile'} as const;
const DEPARTURE = {icon: DoorOpen, tone: 'muted', tab: 'profile'} as const;

export const useHandoverText = (): ((item: HandoverItem) => AlertText) => {
  const {t} = useTranslation(['handover', 'doses', 'notes', 'residents']);
  const {formatDay, formatDayTime, joinList, joinParts} = useFormat();
  const {formatReason} = useDoseText();
  const {formatRegimen} = useOrderText();
  const {formatReading} = useVitalText();
  const describeAlert = useAlertText();

  const formatPrnDetails = (entry: PrnEntry): string =>
    joinParts(
      formatMedicineName(entry),
      formatDayTime(entry.at),
      entry.reason,
      t([`effects.${entry.effect ?? 'unknown'}`, 'effects.unknown']),
    );

  const formatOrderDetails = (order: Prescription): string =>
    order.stoppedAt
      ? joinParts(formatMedicineName(order), order.stopReason, order.stoppedByName)
      : joinParts(
          formatMedicineName(order),
          order.dose,
          formatRegimen(order),
          order.prescribedByName,
        );

  return item => {
    const time = formatDayTime(item.at);
    switch (item.kind) {
      case 'alert':
        return describeAlert(item.alert);
      case 'overdueDoses':
        return {
          ...getDoseAppearance(item.state),
          title: t(item.state === 'late' ? 'lateDoses' : 'missedDoses', {count: item.doseCount}),
          details: t('doses:dueAt', {time: formatDayTime(item.scheduledAt)}),
          tab: 'medications',
        };
      case 'dosesNotGiven':
        return {
          ...getDoseAppearance(item.dose.state),
          title: t('labeled', {
            label: t(`doses:states.${item.dose.state}`),
            value: joinList(item.medicineNames),
          }),
          details: joinParts(
            t('doses:dueAt', {time: formatDayTime(item.dose.scheduledAt)}),
            formatReason(item.dose.reason),
          ),
          tab: 'medications',
        };
      case 'abnormalReading':
        return {
          title: formatReading(item.reading),
          details: joinParts(time, item.reading.byMemberName),
          icon: HeartPulse,
          tone: 'red',
          tab: 'vitals',
        };
      case 'note':
        return {
          title: t('notes:alertTitle'),
          details: joinParts(item.note.body, item.note.authorName, time),
          icon: BellRing,
          tone: 'amber',
          tab: 'notes',
        };
      case 'prn':
        return {
          title: t('prnGiven'),
          details: formatPrnDetails(item.entry),
          icon: Pill,
          tone: 'blue',
          tab: 'medications',
        };
      case 'order':
        return {
          title: t(`orders.${item.change}`),
          details: joinParts(formatOrderDetails(item.prescription), time),
          icon: Stethoscope,
          tone: 'violet',
          tab: 'medications',
        };
      case 'admission':
        return {...ARRIVAL, title: t('admission'), details: formatDay(item.date)};
      case 'return':
        return {
          ...ARRIVAL,
          title: t([`returns.${item.absence.reason}`, 'returns.other']),
          details: time,
        };
      case 'away':
        return {
          ...DEPARTURE,
          title: item.reason
            ? t([`doses:away.reasons.${item.reason}`, 'residents:list.away'])
            : t('residents:list.away'),
          details: t('since', {time}),
        };
      case 'departure':
        return {...DEPARTURE, title: t(`residents:statuses.${item.status}`), details: time};
    }
  };
};
