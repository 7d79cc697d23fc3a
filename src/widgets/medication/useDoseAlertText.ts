import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {AlertContent} from '../../../domain/alerts/alert';
import {useFormat} from '../../features/localisation/useFormat';
import type {AlertText} from '../alerts/alertText';
import {getDoseAppearance} from './doseAppearance';

export const useDoseAlertText = (): ((alert: AlertContent) => AlertText | null) => {
  const {t} = useTranslation(['doses', 'common']);
  const {formatDay, formatDayTime, joinParts} = useFormat();

  return alert => {
    switch (alert.kind) {
      case 'missedDose':
        return {
          ...getDoseAppearance('missed'),
          title: t('alerts.missedDose'),
          details: joinParts(
            t(`common:slots.${alert.details.round}`),
            formatDay(alert.details.localDate),
          ),
          tab: 'medications',
        };
      case 'doubleDose':
      case 'conflictingEntries':
      case 'givenAfterStop':
      case 'restoredDose':
      case 'versionMismatch':
        return {
          title: t(`alerts.${alert.kind}`),
          details: joinParts(alert.details.medicineName, formatDayTime(alert.details.scheduledAt)),
          tone: 'red',
          icon: TriangleAlert,
          tab: 'medications',
        };
      default:
        return null;
    }
  };
};
