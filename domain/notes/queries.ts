import type {Query, ResidentScope} from '../store/query';
import {type Note, type NoteKind, NOTES} from './note';

export const queryResidentNotes = ({facilityId, residentId}: ResidentScope): Query<Note> => ({
  collection: NOTES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
  ],
  orderBy: [['createdAt', 'desc']],
});

export const queryNotesOfKind = ({
  facilityId,
  residentId,
  kind,
}: ResidentScope & {kind: NoteKind}): Query<Note> => ({
  collection: NOTES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['kind', '==', kind],
  ],
  orderBy: [['createdAt', 'desc']],
});

/** Oldest first. `to` is exclusive. */
export const queryNotesInPeriod = ({
  facilityId,
  residentId,
  from,
  to,
}: ResidentScope & {from: Date; to: Date}): Query<Note> => ({
  collection: NOTES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['createdAt', '>=', from],
    ['createdAt', '<', to],
  ],
  orderBy: [['createdAt', 'asc']],
});
