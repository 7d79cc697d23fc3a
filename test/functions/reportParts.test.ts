import {buildReportCall} from '../../domain/reports/calls';
import {setResidentStatusCall} from '../../domain/residents/calls';
import {readPdf} from '../support/pdfText';
import {createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';
import {MONDAY, parseParisTime} from '../support/time';

const server = setUpTestServer();
let home;

const buildReport = (overrides = {}) =>
  server.call(home.admin, buildReportCall, {
    period: 'day',
    startDate: '2027-01-12',
    language: 'en',
    ...overrides,
  });

const listResidentNames = async ({pdfBase64}) =>
  (await readPdf(pdfBase64)).text.match(/^.*(?= 12 Jan 2027$)/gm);

const dischargeResident = residentId =>
  server.call(home.admin, setResidentStatusCall, {residentId, status: 'discharged'});

beforeAll(async () => {
  home = await createTestHome(server);
  await dischargeResident(await home.addResident({fullName: 'Left Before'}));
  const leavingId = await home.addResident({fullName: 'Left After'});
  await home.addResident({fullName: 'Odette Lemaire'});
  server.setNow(parseParisTime('2027-01-13 09:00'));
  await dischargeResident(leavingId);
  await home.addResident({fullName: 'Admitted After'});
});

test('a report for all residents has those who lived in the home during its period', async () => {
  const report = await buildReport();
  expect(report.parts).toBe(1);
  expect(await listResidentNames(report)).toEqual([
    'Fatima Benaïssa',
    'Left After',
    'Odette Lemaire',
  ]);
});

test('each resident is in exactly one part', async () => {
  const parts = await Promise.all(
    [1, 2].map(part => buildReport({part, partBoundaries: ['left']})),
  );
  expect(await Promise.all(parts.map(listResidentNames))).toEqual([
    ['Fatima Benaïssa'],
    ['Left After', 'Odette Lemaire'],
  ]);
});

test('a report of one part has the same text as its residents in two parts', async () => {
  const otherHome = await createTestHome(server);
  const residentIds = [otherHome.residentId, await otherHome.addResident({fullName: 'Zoé Roux'})];
  for (const [index, residentId] of residentIds.entries()) {
    const submitEntry = (time, entry) =>
      otherHome.submitEntry(otherHome.nurse, {residentId, at: parseParisTime(time), ...entry});
    await otherHome.prescribe({residentId, strength: `${index + 5} mg`});
    for (const time of ['06:30', '05:00']) {
      await submitEntry(time, {kind: 'vital', type: 'pulse', value1: 70 + index});
      await submitEntry(time, {kind: 'note', noteKind: 'care', body: `Note ${index} at ${time}`});
    }
  }
  const readLines = async overrides => {
    const input = {period: 'day', startDate: MONDAY, language: 'en', ...overrides};
    const {pdfBase64} = await server.call(otherHome.admin, buildReportCall, input);
    return (await readPdf(pdfBase64)).lines;
  };

  const parts = await Promise.all([1, 2].map(part => readLines({part, partBoundaries: ['m']})));

  expect(parts[1].join()).toContain('Note 1 at 05:00');
  expect(await readLines({})).toEqual(parts.flat());
});

test('a part past the last is refused', async () => {
  await expect(buildReport({part: 2})).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {field: 'part'},
  });
});
