import {type AlertContent, ALERTS} from '../../../domain/alerts/alert';
import type {Resident} from '../../../domain/residents/resident';
import type {Operation} from '../store/operation';

export const buildAlertId = (
  kind: AlertContent['kind'],
  residentId: string,
  eventKey: string,
): string => `${kind}_${residentId}_${eventKey}`;

/** Stages an alert, unless one of the same kind, resident and `eventKey` already exists. */
export const raiseAlert = async (
  {changes, now}: Operation,
  resident: Resident,
  eventKey: string,
  content: AlertContent,
): Promise<void> => {
  const id = buildAlertId(content.kind, resident.id, eventKey);
  if (await changes.get(ALERTS, id)) {
    return;
  }
  changes.save(ALERTS, {
    ...content,
    id,
    facilityId: resident.facilityId,
    residentId: resident.id,
    residentName: resident.fullName,
    room: resident.room,
    status: 'open',
    createdAt: now,
    closedAt: null,
    closedBy: null,
    closedByName: null,
    closingNote: null,
  });
};
