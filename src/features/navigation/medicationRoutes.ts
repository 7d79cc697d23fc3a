import type {LocalDate} from '../../../domain/time/localDate';

export type MedicationRoutes = {
  DoseList: {state: 'due' | 'late' | 'missed'};
  Week: {firstDate?: LocalDate; residentId?: string} | undefined;
  Prn: undefined;
  Prescribe: {residentId: string; prescriptionId?: string};
  Prescription: {prescriptionId: string};
  Register: {prescriptionId: string};
  DoseTimes: undefined;
  Alerts: undefined;
  Outbox: undefined;
};
