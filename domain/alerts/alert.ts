import type {DoseAlertContent} from '../doses/doseAlerts';
import type {NoteAlertContent} from '../notes/noteAlerts';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {VitalAlertContent} from '../vitals/vitalAlerts';

/** The kinds of alert, each with the details that its text needs. */
export type AlertContent = DoseAlertContent | NoteAlertContent | VitalAlertContent;

export type Alert = FacilityDocument &
  AlertContent & {
    residentId: string;
    residentName: string;
    room: string;
    status: 'open' | 'closed';
    createdAt: Date;
    closedAt: Date | null;
    closedBy: string | null;
    closedByName: string | null;
    closingNote: string | null;
  };

export const ALERTS = defineCollection<Alert>('alerts', {
  fields: ['status', 'closingNote'],
  contextFields: ['kind', 'details'],
  getLabel: alert => alert.residentName,
  isAudited: before => before !== null,
});
