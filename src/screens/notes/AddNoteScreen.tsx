import {PHRASE_TOPICS} from '../../../domain/notes/phrases';
import type {AppScreenProps} from '../../features/navigation/routes';
import {NoteForm} from '../../widgets/notes/NoteForm';
import {ResidentLoader} from '../../widgets/residents/ResidentLoader';

export const AddNoteScreen = ({route}: AppScreenProps<'AddNote'>) => {
  const topic = PHRASE_TOPICS.find(candidate => candidate === route.params.topic);
  return (
    <ResidentLoader residentId={route.params.residentId}>
      {resident => <NoteForm key={resident.id} resident={resident} topic={topic} />}
    </ResidentLoader>
  );
};
