import {compact} from 'es-toolkit';

import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useStoredNote, useStoredNotes} from '../api/notesApi';
import {useResidentRecords} from '../outbox/useResidentRecords';
import {type DisplayedNote, mergeQueuedNotes} from './queuedNotes';

/** Takes a recent note from the list or the queue, which also works offline. */
export const useNote = (residentId: string, noteId: string): Loadable<DisplayedNote> => {
  const records = useResidentRecords(residentId);
  const isUnsent = records.some(
    ({entry, status}) => entry.clientId === noteId && status === 'pending',
  );
  const recent = useStoredNotes(residentId, null);
  const stored = useStoredNote(isUnsent ? null : noteId);

  const storedNote = stored.data ?? recent.data?.find(note => note.id === noteId);
  const notes = mergeQueuedNotes(compact([storedNote]), records);
  return combineSources(
    notes.find(note => note.id === noteId),
    [stored],
  );
};
