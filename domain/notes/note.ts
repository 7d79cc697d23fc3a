import type {Right} from '../access/rights';
import {defineCollection, type FacilityDocument} from '../store/collection';

export const NOTE_KINDS = ['observation', 'care', 'clinical'] as const;

export type NoteKind = (typeof NOTE_KINDS)[number];

export type NoteVersion = {body: string; writtenAt: Date};

/** Stored under its entry's client id. */
export type Note = FacilityDocument & {
  residentId: string;
  residentName: string;
  kind: NoteKind;
  body: string;
  authorId: string;
  authorName: string;
  firstRecordedByName: string | null;
  /** True if the author chose "Tell the nurse", which raised an alert. */
  isEscalated: boolean;
  createdAt: Date;
  receivedAt: Date;
  editedAt: Date | null;
  /** The texts that edits replaced, oldest first. */
  earlierVersions: NoteVersion[];
};

export const NOTES = defineCollection<Note>('notes', {
  fields: ['kind', 'body'],
  getLabel: note => note.residentName,
});

export const getNoteRight = (kind: NoteKind): Right =>
  kind === 'clinical' ? 'writeClinicalNotes' : 'writeNotes';
