import type {NoteContent} from '../../../domain/notes/noteEntryInput';
import {useEntryStamp, useOutbox} from '../outbox/useOutbox';

/** Returns a function that queues a new note, or an edit of the note with `noteId`. */
export const useSaveNote = (
  residentId: string,
  noteId?: string,
): ((content: NoteContent) => Promise<void>) => {
  const outbox = useOutbox();
  const createStamp = useEntryStamp();

  return ({noteKind, body, isEscalated}) => {
    const fields = {...createStamp(), residentId, body: body.trim(), isEscalated};
    return outbox.enqueue([
      {
        residentId,
        label: fields.body,
        entry: noteId ? {...fields, kind: 'noteEdit', noteId} : {...fields, kind: 'note', noteKind},
      },
    ]);
  };
};
