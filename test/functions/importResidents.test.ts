import {AUDIT_EVENTS} from '../../domain/audit/auditEvent';
import {DOSE_SUMMARIES} from '../../domain/doses/doseSummary';
import {importResidentsCall} from '../../domain/import/calls';
import {RESIDENT_CARDS, RESIDENTS} from '../../domain/residents/resident';
import {buildImportInput, buildResidentsCsv} from '../support/spreadsheets';
import {createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();
let home;

beforeAll(async () => {
  home = await createTestHome(server);
});

const importFile = (content, commit = true) =>
  server.call(home.admin, importResidentsCall, buildImportInput(content, {commit}));

const buildCsv = (fullName, birthDate = '21/03/1938') => `Name,DOB\n${fullName},${birthDate}`;

test('a file from French Excel gives one resident with accent, date and room intact', async () => {
  const csv =
    'Liste des résidents;;\r\nNom;Date de naissance;Chambre\r\nBenaïssa Fatima;21/03/1938;012\r\n;;\r\n;;\r\n';

  const result = await importFile(Buffer.from(csv, 'latin1'));

  expect(result).toMatchObject({added: 1, problems: []});
  expect(await home.listDocuments(RESIDENTS, {fullName: 'Benaïssa Fatima'})).toMatchObject([
    {birthDate: '1938-03-21', room: '012', status: 'active', allergiesAsked: false},
  ]);
});

test('importing a file again adds nobody', async () => {
  await importFile(buildCsv('Odette Lemaire'));

  const result = await importFile(buildCsv('Odette Lemaire'));

  expect(result).toMatchObject({added: 0, rows: [{status: 'existing'}]});
});

test('a preview writes nothing', async () => {
  const result = await importFile(buildCsv('Yusuf Haddad'), false);

  expect(result).toMatchObject({added: 0, rows: [{status: 'new'}]});
  expect(await home.listDocuments(RESIDENTS, {fullName: 'Yusuf Haddad'})).toEqual([]);
});

test('a commit with an ambiguous date order adds nobody', async () => {
  const result = await importFile(buildCsv('Rose Martin', '01/02/1938'));

  expect(result).toMatchObject({added: 0, ambiguousDate: '01/02/1938'});
});

test('an imported resident has a card, a dose summary and an audit event', async () => {
  await importFile(buildCsv('Marcel Dubreuil'));

  const [{id}] = await home.listDocuments(RESIDENT_CARDS, {fullName: 'Marcel Dubreuil'});
  expect(await server.get(DOSE_SUMMARIES, id)).toMatchObject({isActive: true});
  expect(await home.listDocuments(AUDIT_EVENTS, {residentId: id})).toMatchObject([
    {action: 'importResidents', memberName: 'Hélène Marchand'},
  ]);
});

test('two concurrent imports of several commits add each resident once', async () => {
  const csv = buildResidentsCsv(110);

  const [first, second] = await Promise.all([importFile(csv), importFile(csv)]);

  expect(first.added + second.added).toBe(110);
});
