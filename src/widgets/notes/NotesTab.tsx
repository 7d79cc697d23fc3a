import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {NOTE_KINDS} from '../../../domain/notes/note';
import type {Resident} from '../../../domain/residents/resident';
import {useStoredNotes} from '../../features/api/notesApi';
import {mergeQueuedNotes} from '../../features/notes/queuedNotes';
import {useResidentRecords} from '../../features/outbox/useResidentRecords';
import {useHasRight} from '../../features/session/useSession';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {buildOptions} from '../../shared/ui/option';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {NoteCard} from './NoteCard';
import {QuickNoteBar} from './QuickNoteBar';

const FILTERS = ['all', ...NOTE_KINDS] as const;

type NotesTabProps = {resident: Resident};

export const NotesTab = ({resident}: NotesTabProps) => {
  const {t} = useTranslation('notes');
  const canWrite = useHasRight('writeNotes') && resident.status === 'active';
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const kind = filter === 'all' ? null : filter;
  const source = useStoredNotes(resident.id, kind);
  const records = useResidentRecords(resident.id);
  const notes = mergeQueuedNotes(source.data ?? [], records).filter(
    note => kind === null || note.kind === kind,
  );

  return (
    <>
      {canWrite && <QuickNoteBar resident={resident} />}
      <SegmentedControl
        label={t('filter')}
        options={buildOptions(FILTERS, name => t(`kinds.${name}`))}
        value={filter}
        onChange={setFilter}
      />
      {source.hasError && <LoadStatus source={source} />}
      {notes.map(note => (
        <NoteCard key={note.id} note={note} isReadOnly={!canWrite} />
      ))}
      {!source.hasError && <LoadStatus source={source} />}
      {source.data && notes.length === 0 && (
        <EmptyState
          icon={NotebookPen}
          title={t(kind ? 'empty.filteredTitle' : 'empty.title')}
          message={t(canWrite ? 'empty.authorMessage' : 'empty.readerMessage')}
        />
      )}
      <ShowMoreButton pages={source} />
    </>
  );
};
