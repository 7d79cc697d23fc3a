import {useTranslation} from 'react-i18next';

import {hasRight} from '../../../domain/access/rights';
import {getNoteRight, NOTE_KINDS, type NoteKind} from '../../../domain/notes/note';
import {noteContentSchema} from '../../../domain/notes/noteEntryInput';
import type {PhraseTopic} from '../../../domain/notes/phrases';
import type {Resident} from '../../../domain/residents/resident';
import type {DisplayedNote} from '../../features/notes/queuedNotes';
import {useSaveNote} from '../../features/notes/useSaveNote';
import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {OfflineAlertNotice} from '../residents/OfflineAlertNotice';
import {ResidentRow} from '../residents/ResidentRow';
import {useFinishEntry} from '../residents/useFinishEntry';
import {PhrasePicker} from './PhrasePicker';

const getDefaultKind = (allowedKinds: NoteKind[], topic: PhraseTopic | undefined): NoteKind => {
  if (topic) {
    return 'care';
  }
  return allowedKinds.includes('clinical') ? 'clinical' : 'observation';
};

type NoteFormProps = {
  resident: Resident;
  /** The note to edit. Without one, the form adds a note. */
  note?: DisplayedNote;
  /** Starts a care note with this topic's ready phrases. */
  topic?: PhraseTopic;
};

export const NoteForm = ({resident, note, topic}: NoteFormProps) => {
  const {t} = useTranslation('notes');
  const {role} = useMember();
  const saveNote = useSaveNote(resident.id, note?.id);
  const finishEntry = useFinishEntry();
  const allowedKinds = NOTE_KINDS.filter(kind => hasRight(role, getNoteRight(kind)));
  const form = useAppForm({
    schema: noteContentSchema,
    defaultValues: {
      noteKind: note?.kind ?? getDefaultKind(allowedKinds, topic),
      body: note?.body ?? '',
      isEscalated: false,
    },
    onSubmit: async content => {
      await saveNote(content);
      finishEntry();
    },
  });
  const {noteKind, isEscalated} = form.watch();

  return (
    <FormScreen
      title={t(note ? 'edit.title' : 'form.title')}
      form={form}
      submitLabel={t('form.submit')}
    >
      <ResidentRow resident={resident} />
      <Card>
        {!note && (
          <FormField form={form} name="noteKind">
            {field => (
              <ChoiceField
                {...field}
                label={t('form.kind')}
                options={buildOptions(allowedKinds, kind => t(`kinds.${kind}`))}
              />
            )}
          </FormField>
        )}
        <FormField form={form} name="body">
          {field => (
            <>
              {noteKind === 'care' && (
                <PhrasePicker initialTopic={topic} body={field.value} onChange={field.onChange} />
              )}
              <TextField
                {...field}
                label={t('form.body')}
                hint={note && t('edit.hint')}
                multiline
              />
            </>
          )}
        </FormField>
        {!note?.isEscalated && (
          <FormField form={form} name="isEscalated">
            {field => (
              <CheckboxField {...field} label={t('form.escalate')} hint={t('form.escalateHint')} />
            )}
          </FormField>
        )}
        {isEscalated && <OfflineAlertNotice />}
      </Card>
    </FormScreen>
  );
};
