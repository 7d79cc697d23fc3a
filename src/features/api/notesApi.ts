import {type Note, type NoteKind, NOTES} from '../../../domain/notes/note';
import {queryNotesOfKind, queryResidentNotes} from '../../../domain/notes/queries';
import {useMember} from '../session/useSession';
import {type LiveData, type LivePages, useLiveDocument, useLivePages} from './live/useLive';

const PAGE_SIZE = 20;

/** A null `kind` selects every kind. */
export const useStoredNotes = (residentId: string, kind: NoteKind | null): LivePages<Note> => {
  const scope = {facilityId: useMember().facilityId, residentId};
  return useLivePages(
    kind ? queryNotesOfKind({...scope, kind}) : queryResidentNotes(scope),
    PAGE_SIZE,
  );
};

export const useStoredNote = (noteId: string | null): LiveData<Note | null> =>
  useLiveDocument(NOTES, noteId);
