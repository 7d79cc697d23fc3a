import type {Slot} from '../facility/slots';
import type {OrderAlertContent} from '../prescriptions/orderAlerts';
import {formatMedicineName} from '../prescriptions/prescription';
import type {LocalDate} from '../time/localDate';
import type {DoseEvent} from './dose';

export type DoseIrregularity =
  'doubleDose' | 'conflictingEntries' | 'givenAfterStop' | 'restoredDose' | 'versionMismatch';

export type DoseAlertContent =
  | OrderAlertContent
  | {kind: 'missedDose'; details: {localDate: LocalDate; round: Slot}}
  | {
      kind: DoseIrregularity;
      details: {doseEventId: string; medicineName: string; scheduledAt: Date};
    };

export const buildDoseAlert = (kind: DoseIrregularity, dose: DoseEvent): DoseAlertContent => ({
  kind,
  details: {
    doseEventId: dose.id,
    medicineName: formatMedicineName(dose),
    scheduledAt: dose.scheduledAt,
  },
});
