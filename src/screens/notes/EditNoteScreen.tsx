import type {AppScreenProps} from '../../features/navigation/routes';
import {useNote} from '../../features/notes/useNote';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {NoteForm} from '../../widgets/notes/NoteForm';
import {ResidentLoader} from '../../widgets/residents/ResidentLoader';

export const EditNoteScreen = ({route}: AppScreenProps<'EditNote'>) => {
  const {residentId, noteId} = route.params;
  const source = useNote(residentId, noteId);

  if (!source.data) {
    return (
      <ScrollScreen width="form">
        <LoadStatus source={source} />
      </ScrollScreen>
    );
  }
  return (
    <ResidentLoader residentId={residentId}>
      {resident => <NoteForm key={noteId} resident={resident} note={source.data} />}
    </ResidentLoader>
  );
};
