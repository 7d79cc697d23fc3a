import {orderBy} from 'es-toolkit';

import type {Note} from '../../../domain/notes/note';
import {reviseNote} from '../../../domain/notes/reviseNote';
import type {OutboxRecord} from '../outbox/outboxRecord';

export type DisplayedNote = Omit<Note, 'residentName' | 'receivedAt'> & {
  /** True until the server has confirmed the note or its last edit. */
  isPending?: boolean;
};

const listQueuedNotes = (records: OutboxRecord[]): DisplayedNote[] =>
  records.flatMap(({entry, ...record}) =>
    entry.kind === 'note'
      ? {
          id: entry.clientId,
          facilityId: record.facilityId,
          residentId: record.residentId,
          kind: entry.noteKind,
          body: entry.body,
          authorId: record.memberId,
          authorName: record.memberName,
          firstRecordedByName: null,
          isEscalated: entry.isEscalated ?? false,
          createdAt: new Date(entry.at),
          editedAt: null,
          earlierVersions: [],
          isPending: record.status === 'pending',
        }
      : [],
  );

const applyQueuedEdit = (note: DisplayedNote, {entry, status}: OutboxRecord): DisplayedNote => {
  if (entry.kind !== 'noteEdit' || entry.noteId !== note.id) {
    return note;
  }
  const isInHistory = note.earlierVersions.some(version => version.body === entry.body);
  if (status === 'sent' && isInHistory) {
    return note;
  }
  return {
    ...reviseNote(note, {...entry, writtenAt: new Date(entry.at)}),
    isPending: status === 'pending',
  };
};

/** Returns the notes as they will be once `records` are synced, newest first. */
export const mergeQueuedNotes = (stored: Note[], records: OutboxRecord[]): DisplayedNote[] => {
  const storedIds = new Set(stored.map(note => note.id));
  const queued = listQueuedNotes(records).filter(note => !storedIds.has(note.id));
  const notes = [...queued, ...stored].map(note => records.reduce(applyQueuedEdit, note));
  return orderBy(notes, ['createdAt'], ['desc']);
};
