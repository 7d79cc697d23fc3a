import {sortBy} from 'es-toolkit';

import type {Note, NoteVersion} from './note';

/** Keeps a note with its history far below Firestore's limit of 1 MiB for a document. */
export const MAX_NOTE_EDIT_COUNT = 30;

type RevisableNote = Pick<
  Note,
  'body' | 'createdAt' | 'editedAt' | 'earlierVersions' | 'isEscalated'
>;

/** The version written last is shown, whichever arrives last. An edit cannot undo an escalation. */
export const reviseNote = <T extends RevisableNote>(
  note: T,
  edit: NoteVersion & {isEscalated?: boolean},
): T => {
  const isEscalated = edit.isEscalated || note.isEscalated;
  if (edit.body === note.body) {
    return {...note, isEscalated};
  }
  const current = {body: note.body, writtenAt: note.editedAt ?? note.createdAt};
  const added = {body: edit.body, writtenAt: edit.writtenAt};
  const isSuperseded = note.editedAt !== null && added.writtenAt < note.editedAt;
  const [earlier, latest] = isSuperseded ? [added, current] : [current, added];
  return {
    ...note,
    isEscalated,
    body: latest.body,
    editedAt: latest.writtenAt,
    earlierVersions: sortBy([...note.earlierVersions, earlier], ['writtenAt']),
  };
};
