import type {Note} from './note';

const MAX_EXCERPT_LENGTH = 200;

export type NoteAlertContent = {
  kind: 'escalatedNote';
  details: {noteId: string; excerpt: string; authorName: string};
};

export const buildNoteAlert = ({id, body, authorName}: Note): NoteAlertContent => {
  const characters = [...body];
  const excerpt =
    characters.length > MAX_EXCERPT_LENGTH
      ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
      : body;
  return {kind: 'escalatedNote', details: {noteId: id, excerpt, authorName}};
};
