import BellRing from 'lucide-react-native/icons/bell-ring';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {AlertContent} from '../../../domain/alerts/alert';
import {formatDecimal} from '../../../domain/vitals/formatVital';
import {useFormat} from '../../features/localisation/useFormat';
import {useVitalText} from '../../features/vitals/useVitalText';
import {useLanguage} from '../../shared/hooks/useLanguage';
import type {AlertText} from '../alerts/alertText';

/** Words the alerts that vitals and notes raise. */
export const useRecordAlertText = (): ((alert: AlertContent) => AlertText | null) => {
  const {t} = useTranslation(['vitals', 'notes']);
  const {formatDayTime, joinParts} = useFormat();
  const {formatReading} = useVitalText();
  const language = useLanguage();

  return ({kind, details}) => {
    switch (kind) {
      case 'abnormalVital':
        return {
          title: formatReading(details),
          details: t('alerts.abnormal', {time: formatDayTime(details.takenAt)}),
          tone: 'red',
          icon: TriangleAlert,
          tab: 'vitals',
        };
      case 'news2':
        return {
          title:
            details.total === null
              ? t('alerts.earlyWarning')
              : t('news2.total', {total: details.total}),
          details: t(`news2.prompts.${details.trigger}`),
          tone: 'red',
          icon: TrendingUp,
          tab: 'vitals',
        };
      case 'weightLoss':
        return {
          title: t('alerts.weightLoss'),
          details: t('alerts.weightLossDetails', {
            percent: formatDecimal(details.percent, language),
            period: t('days', {count: details.windowDays}),
            from: formatDecimal(details.fromKg, language),
            to: formatDecimal(details.toKg, language),
          }),
          tone: 'amber',
          icon: TrendingDown,
          tab: 'vitals',
        };
      case 'escalatedNote':
        return {
          title: t('notes:alertTitle'),
          details: joinParts(details.excerpt, details.authorName),
          tone: 'red',
          icon: BellRing,
          tab: 'notes',
        };
      default:
        return null;
    }
  };
};
