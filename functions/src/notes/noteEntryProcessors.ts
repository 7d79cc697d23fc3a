import {Refusal} from '../../../domain/calls/refusal';
import {getNoteRight, type Note, NOTES} from '../../../domain/notes/note';
import {buildNoteAlert} from '../../../domain/notes/noteAlerts';
import {noteEditEntrySchema, noteEntrySchema} from '../../../domain/notes/noteEntryInput';
import {MAX_NOTE_EDIT_COUNT, reviseNote} from '../../../domain/notes/reviseNote';
import {raiseAlert} from '../alerts/raiseAlert';
import {requireRight} from '../calls/handler';
import {defineEntryProcessor, type EntryContext} from '../entries/entryProcessor';
import {requireActiveAt} from '../residents/requireActiveResident';
import {requireDocument} from '../store/operation';

const writeNote = async (context: EntryContext, note: Note): Promise<void> => {
  requireRight(context.member, getNoteRight(note.kind));
  requireActiveAt(context.resident, context.occurredAt);
  context.changes.save(NOTES, note);
  if (note.isEscalated) {
    await raiseAlert(context, context.resident, note.id, buildNoteAlert(note));
  }
};

const noteProcessor = defineEntryProcessor({
  kind: 'note',
  right: 'writeNotes',
  schema: noteEntrySchema,
  findResidentId: async entry => entry.residentId,

  apply: async (entry, context) => {
    const {member, now, occurredAt, resident} = context;
    await writeNote(context, {
      id: entry.clientId,
      facilityId: resident.facilityId,
      residentId: resident.id,
      residentName: resident.fullName,
      kind: entry.noteKind,
      body: entry.body,
      authorId: member.id,
      authorName: member.displayName,
      firstRecordedByName: context.firstRecordedByName,
      isEscalated: entry.isEscalated ?? false,
      createdAt: occurredAt,
      receivedAt: now,
      editedAt: null,
      earlierVersions: [],
    });
    return 'saved';
  },
});

const noteEditProcessor = defineEntryProcessor({
  kind: 'noteEdit',
  right: 'writeNotes',
  schema: noteEditEntrySchema,
  findResidentId: async entry => entry.residentId,

  apply: async (entry, context) => {
    const note = await requireDocument(context, NOTES, entry.noteId);
    if (note.residentId !== context.resident.id || note.authorId !== context.member.id) {
      throw new Refusal('permission-denied', 'notNoteAuthor');
    }
    const revised = reviseNote(note, {...entry, writtenAt: context.occurredAt});
    if (revised.earlierVersions.length > MAX_NOTE_EDIT_COUNT) {
      throw new Refusal('failed-precondition', 'tooManyNoteEdits');
    }
    await writeNote(context, revised);
    return 'saved';
  },
});

export const NOTE_ENTRY_PROCESSORS = [noteProcessor, noteEditProcessor];
