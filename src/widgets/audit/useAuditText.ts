import {useTranslation} from 'react-i18next';

import type {AuditEvent} from '../../../domain/audit/auditEvent';
import type {Resident} from '../../../domain/residents/resident';
import {type AuditText, buildAuditText} from '../../features/audit/auditText';
import {findText} from '../../features/audit/findText';
import type {AuditTextContext} from '../../features/audit/valueFormats';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility} from '../../features/session/useSession';
import {useVitalText} from '../../features/vitals/useVitalText';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {useAlertText} from '../alerts/useAlertText';
import {useOrderText} from '../prescriptions/useOrderText';

export const useAuditText = (residents: Resident[]): ((event: AuditEvent) => AuditText) => {
  const {i18n} = useTranslation();
  const format = useFormat();
  const describeAlert = useAlertText();

  const context: AuditTextContext = {
    ...format,
    language: useLanguage(),
    currency: useFacility().currency,
    formatMeasurement: useVitalText().formatValue,
    formatWeekday: useOrderText().formatWeekday,
    findText: key => findText(i18n, key),
    getResidentName: id => residents.find(resident => resident.id === id)?.fullName ?? '',
    formatAlert: alert => {
      const {title, details} = describeAlert(alert);
      return format.joinParts(title, details);
    },
  };
  return event => buildAuditText(event, context);
};
