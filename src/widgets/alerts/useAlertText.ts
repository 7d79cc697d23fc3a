import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {AlertContent} from '../../../domain/alerts/alert';
import {useDoseAlertText} from '../medication/useDoseAlertText';
import {useOrderAlertText} from '../prescriptions/useOrderAlertText';
import {useRecordAlertText} from '../residents/useRecordAlertText';
import type {AlertText} from './alertText';

/** Each area words its own kinds of alert. A kind from a newer server gets a generic text. */
export const useAlertText = (): ((alert: AlertContent) => AlertText) => {
  const {t} = useTranslation('alerts');
  const describers = [useDoseAlertText(), useRecordAlertText(), useOrderAlertText()];
  const fallback: AlertText = {
    title: t('generic'),
    details: '',
    tone: 'red',
    icon: TriangleAlert,
    tab: 'profile',
  };

  return alert => describers.map(describeAlert => describeAlert(alert)).find(Boolean) ?? fallback;
};
