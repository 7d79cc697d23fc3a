import {ALERTS} from '../../domain/alerts/alert';
import {NOTES} from '../../domain/notes/note';
import {createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();
let home;
let residentId;

beforeAll(async () => {
  home = await createTestHome(server);
});

beforeEach(async () => {
  residentId = await home.addResident();
});

const writeNote = fields =>
  home.submitEntry(home.care, {
    kind: 'note',
    residentId,
    noteKind: 'observation',
    body: 'Fell.',
    ...fields,
  });

const editNote = (author, noteId, fields) =>
  home.submitEntry(author, {kind: 'noteEdit', residentId, noteId, body: 'Slipped.', ...fields});

test('only a note for the nurse raises an alert', async () => {
  await writeNote({body: 'Slept well.'});
  await writeNote({isEscalated: true});
  expect(await home.listDocuments(ALERTS, {residentId})).toMatchObject([
    {kind: 'escalatedNote', details: {excerpt: 'Fell.'}},
  ]);
});

test('an edit keeps the earlier text', async () => {
  const {clientId} = await writeNote();
  await editNote(home.care, clientId);
  expect(await server.get(NOTES, clientId)).toMatchObject({
    body: 'Slipped.',
    earlierVersions: [{body: 'Fell.'}],
  });
});

test('an edit can tell the nurse afterwards', async () => {
  const {clientId} = await writeNote();
  await editNote(home.care, clientId, {isEscalated: true});
  expect(await home.listDocuments(ALERTS, {residentId})).toHaveLength(1);
});

test('an edit by anyone but the author is rejected', async () => {
  const {clientId} = await writeNote();
  expect(await editNote(home.doctor, clientId)).toMatchObject({
    outcome: 'rejected',
    reason: 'notNoteAuthor',
  });
});

test('a blank note is rejected', async () => {
  expect(await writeNote({body: ' \n '})).toMatchObject({outcome: 'rejected', reason: 'required'});
});
