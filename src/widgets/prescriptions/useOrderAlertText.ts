import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {AlertContent} from '../../../domain/alerts/alert';
import type {OrderAlertContent} from '../../../domain/prescriptions/orderAlerts';
import {useFormat} from '../../features/localisation/useFormat';
import type {AlertText} from '../alerts/alertText';

export const useOrderAlertText = (): ((alert: AlertContent) => AlertText | null) => {
  const {t} = useTranslation(['prescriptions', 'stock']);
  const {formatDayTime, joinParts} = useFormat();

  const buildText = ({kind, details}: OrderAlertContent, ...facts: string[]): AlertText => ({
    title: t(`alerts.${kind}`),
    details: joinParts(details.medicineName, ...facts),
    tone: kind === 'lowStock' || kind === 'unwitnessed' ? 'amber' : 'red',
    icon: TriangleAlert,
    tab: 'medications',
  });

  return alert => {
    switch (alert.kind) {
      case 'allergyConflict':
        return buildText(alert, alert.details.allergy);
      case 'prnLimit':
      case 'prnAfterStop':
      case 'prnVersionMismatch':
      case 'unwitnessed':
        return buildText(alert, formatDayTime(alert.details.at));
      case 'stockMismatch':
        return buildText(
          alert,
          t('stock:lines.count', {quantity: alert.details.counted}),
          t('stock:balanceAfter', {balance: alert.details.balance}),
        );
      case 'lowStock':
        return buildText(alert, t('stock:balanceAfter', {balance: alert.details.balance}));
      default:
        return null;
    }
  };
};
