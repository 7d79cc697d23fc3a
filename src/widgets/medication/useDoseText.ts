import {useTranslation} from 'react-i18next';

import {parseReasonCode} from '../../../domain/doses/doseReasons';
import {
  formatMedicineName,
  type Medicine,
  ROUTES,
} from '../../../domain/prescriptions/prescription';
import {useFormat} from '../../features/localisation/useFormat';

/** The phrases that describe a medicine and its doses, in the reader's language. */
export const useDoseText = () => {
  const {t} = useTranslation('doses');
  const {joinParts} = useFormat();

  const formatName = (medicine: Pick<Medicine, 'drug' | 'strength'>): string =>
    joinParts(formatMedicineName(medicine));

  const formatRoute = (route: string): string => {
    const knownRoute = ROUTES.find(code => code === route);
    return knownRoute ? t(`routes.${knownRoute}`) : route;
  };

  const formatDirections = (medicine: Medicine): string =>
    joinParts(medicine.dose, formatRoute(medicine.route), medicine.instructions);

  const formatReason = (reason: string | null): string => {
    const code = reason && parseReasonCode(reason);
    return code ? t(`reasons.${code}`) : (reason ?? '');
  };

  return {formatName, formatRoute, formatDirections, formatReason};
};
