import {upperFirst} from 'es-toolkit';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {
  REFUSAL_WINDOW_DAYS,
  REVIEW_WINDOW_DAYS,
  type ReviewReason,
} from '../../../domain/review/reviewReasons';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useVitalText} from '../../features/vitals/useVitalText';
import type {Tone} from '../../shared/theme/colors';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {getDoseAppearance} from '../medication/doseAppearance';
import {useNews2Text} from '../vitals/useNews2Text';

type ReasonLink = {
  title: string;
  subtitle: string;
  tone: Tone;
  icon: LucideIcon;
  onPress: () => void;
};

const useReasonLink = (reason: ReviewReason): ReasonLink => {
  const {t} = useTranslation(['review', 'vitals']);
  const {formatDay, formatDayTime} = useFormat();
  const {formatReading} = useVitalText();
  const {formatTotal, formatChange} = useNews2Text();
  const {navigate} = useAppNavigation();
  const {residentId} = reason;

  switch (reason.kind) {
    case 'news2':
      return {
        title: formatTotal(reason.latest.total),
        subtitle:
          formatChange(reason.latest, reason.previous) ||
          upperFirst(formatDayTime(reason.latest.takenAt)),
        tone: reason.latest.trigger ? 'red' : 'amber',
        icon: TrendingUp,
        onPress: () => navigate('Resident', {residentId, tab: 'vitals'}),
      };
    case 'abnormalVital':
      return {
        title: formatReading(reason.reading),
        subtitle: t('vitals:alerts.abnormal', {time: formatDayTime(reason.reading.takenAt)}),
        tone: 'red',
        icon: TriangleAlert,
        onPress: () =>
          navigate('Resident', {residentId, tab: 'vitals', vitalType: reason.reading.type}),
      };
    case 'refusals':
      return {
        ...getDoseAppearance('refused'),
        title: t('refusals.title'),
        subtitle: t('refusals.details', {
          count: reason.refusalCount,
          period: t('vitals:days', {count: REFUSAL_WINDOW_DAYS}),
        }),
        onPress: () => navigate('Resident', {residentId, tab: 'medications'}),
      };
    case 'frequentPrn':
      return {
        title: reason.medicineName,
        subtitle: t('frequentPrn', {
          count: reason.doseCount,
          period: t('vitals:days', {count: REVIEW_WINDOW_DAYS}),
        }),
        tone: 'amber',
        icon: Pill,
        onPress: () => navigate('Prescription', {prescriptionId: reason.prescriptionId}),
      };
    case 'newResult':
      return {
        title: reason.result.title,
        subtitle: t('newResult', {time: formatDayTime(reason.result.createdAt)}),
        tone: 'blue',
        icon: FileText,
        onPress: () => navigate('Result', {resultId: reason.result.id}),
      };
    case 'courseEnding':
      return {
        title: reason.medicineName,
        subtitle: t('courseEnding', {day: formatDay(reason.lastDate)}),
        tone: 'violet',
        icon: CalendarClock,
        onPress: () => navigate('Prescription', {prescriptionId: reason.prescriptionId}),
      };
  }
};

type ReviewReasonRowProps = {reason: ReviewReason};

/** One reason for a review. It opens the chart, the order or the result behind it. */
export const ReviewReasonRow = ({reason}: ReviewReasonRowProps) => {
  const {icon, tone, ...rowProps} = useReasonLink(reason);
  return <ListRow {...rowProps} leading={<IconDisc icon={icon} tone={tone} />} />;
};
