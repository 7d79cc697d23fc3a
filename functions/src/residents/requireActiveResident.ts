import {Refusal} from '../../../domain/calls/refusal';
import type {Resident} from '../../../domain/residents/resident';

/** The record of a discharged or deceased resident is read-only. */
export const requireActiveResident = (resident: Resident): void => {
  if (resident.status !== 'active') {
    throw new Refusal('failed-precondition', 'residentReadOnly');
  }
};

/** Like requireActiveResident, but accepts an entry made before the departure and synced later. */
export const requireActiveAt = (resident: Resident, occurredAt: Date): void => {
  if (resident.leftAt === null || occurredAt >= resident.leftAt) {
    requireActiveResident(resident);
  }
};
