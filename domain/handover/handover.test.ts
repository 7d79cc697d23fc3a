import {buildDoses, buildPrescription} from '../../test/support/doseFixtures';
import {parseParisTime, TIMEZONE} from '../../test/support/time';
import {summarizeDoses} from '../doses/doseSummary';
import {buildHandover} from './handover';
import {coversHandover} from './handoverReceipt';

const NOW = parseParisTime('11:00');
const IN_PERIOD = parseParisTime('03:00');
const BEFORE_PERIOD = parseParisTime('02:59');
const SCOPE = {periodHours: 8, unit: ''};

const FATIMA = {id: 'fatima', unit: 'Ground floor', admittedAt: '2026-01-01', awaySince: null};
const MARCEL = {...FATIMA, id: 'marcel', unit: 'First floor'};
const RECORD = {id: 'record', residentId: FATIMA.id};

const EMPTY_SOURCES = {
  activeResidents: [FATIMA, MARCEL],
  departedResidents: [],
  alerts: [],
  summaries: [],
  dosesNotGiven: [],
  prnEntries: [],
  orderVersions: [],
  stoppedOrders: [],
  abnormalReadings: [],
  escalatedNotes: [],
  absences: [],
};

const buildFromSources = (sources, scope = {}) =>
  buildHandover({...EMPTY_SOURCES, ...sources}, {...SCOPE, ...scope}, NOW, TIMEZONE);

const listItems = (sources, scope) =>
  buildFromSources(sources, scope).reports.flatMap(report => report.items);

describe.each([
  ['dosesNotGiven', 'dosesNotGiven', at => ({state: 'refused', scheduledAt: at, recordedAt: at})],
  ['prnEntries', 'prn', at => ({at, effectAt: null, retractedAt: null})],
  ['orderVersions', 'order', orderedAt => ({orderedAt})],
  ['stoppedOrders', 'order', stoppedAt => ({stoppedAt})],
  ['abnormalReadings', 'abnormalReading', takenAt => ({takenAt})],
  ['escalatedNotes', 'note', createdAt => ({createdAt})],
  ['absences', 'return', endedAt => ({endedAt})],
  ['departedResidents', 'departure', leftAt => ({leftAt})],
])('%s', (sourceName, kind, buildFields) => {
  const buildSources = at => ({[sourceName]: [{...RECORD, ...buildFields(at)}]});

  test('is reported from the start of the period', () => {
    expect(listItems(buildSources(IN_PERIOD))).toMatchObject([{kind}]);
  });

  test('is not reported before the period', () => {
    expect(listItems(buildSources(BEFORE_PERIOD))).toEqual([]);
  });
});

test('an open alert is reported however old it is', () => {
  const alerts = [{...RECORD, kind: 'lowStock', createdAt: BEFORE_PERIOD}];
  expect(listItems({alerts})).toMatchObject([{kind: 'alert'}]);
});

test('an ongoing absence is reported however old it is', () => {
  const activeResidents = [{...FATIMA, awaySince: BEFORE_PERIOD}];
  expect(listItems({activeResidents})).toMatchObject([{kind: 'away'}]);
});

test('an admission is reported if the period touches its date', () => {
  const sources = {activeResidents: [{...FATIMA, admittedAt: '2027-01-10'}]};

  expect(listItems(sources, {periodHours: 8})).toEqual([]);
  expect(listItems(sources, {periodHours: 12})).toMatchObject([{kind: 'admission'}]);
});

test('an unrecorded dose is reported as late without the scheduled job', () => {
  const summaries = [{id: FATIMA.id, days: summarizeDoses(buildDoses(buildPrescription()))}];
  expect(listItems({summaries})).toMatchObject([{state: 'late', doseCount: 1}]);
});

test('a dose that was due before the period and missed within it is reported', () => {
  const dosesNotGiven = [{...RECORD, state: 'missed', scheduledAt: BEFORE_PERIOD}];
  expect(listItems({dosesNotGiven})).toHaveLength(1);
});

test('doses held together for one reason share an item', () => {
  const dose = {...RECORD, state: 'held', reason: 'asleep', scheduledAt: NOW, strength: ''};
  const dosesNotGiven = ['Ramipril', 'Aspirin'].map(drug => ({...dose, drug}));
  expect(listItems({dosesNotGiven})).toMatchObject([{medicineNames: ['Aspirin', 'Ramipril']}]);
});

test('a retracted PRN dose is not reported', () => {
  expect(listItems({prnEntries: [{...RECORD, at: NOW, retractedAt: NOW}]})).toEqual([]);
});

test('a reading with an open alert is reported once', () => {
  const reading = {...RECORD, type: 'spo2', takenAt: NOW};
  const alert = {...RECORD, kind: 'abnormalVital', details: reading, createdAt: NOW};
  expect(listItems({abnormalReadings: [reading], alerts: [alert]})).toMatchObject([
    {kind: 'alert'},
  ]);
});

test('a resident with an older clinical alert precedes one with a newer stock alert', () => {
  const {reports} = buildFromSources({
    alerts: [
      {residentId: FATIMA.id, kind: 'lowStock', createdAt: NOW},
      {residentId: MARCEL.id, kind: 'news2', createdAt: IN_PERIOD},
    ],
  });
  expect(reports.map(report => report.resident)).toEqual([MARCEL, FATIMA]);
});

test('the unit filter applies to residents with and without items', () => {
  const sources = {escalatedNotes: [{...RECORD, createdAt: NOW}]};
  expect(buildFromSources(sources, {unit: MARCEL.unit})).toMatchObject({
    reports: [],
    residentsWithoutItems: [MARCEL],
  });
});

test.each([
  ['the same scope', {}, true],
  ['a readAt before the newest item', {readAt: IN_PERIOD}, false],
  ['a shorter period', {periodHours: 8}, false],
  ['a single unit', {unit: FATIMA.unit}, false],
])('coversHandover for a receipt with %s', (_name, overrides, expected) => {
  const scope = {periodHours: 12, unit: ''};
  const handover = buildFromSources({escalatedNotes: [{...RECORD, createdAt: NOW}]}, scope);
  expect(coversHandover({...scope, readAt: NOW, ...overrides}, scope, handover)).toBe(expected);
});

test('a receipt does not cover an earlier entry that was synced after it', () => {
  const dose = {...RECORD, state: 'refused', recordedAt: IN_PERIOD, entries: [{receivedAt: NOW}]};
  const handover = buildFromSources({
    dosesNotGiven: [{...dose, entries: [{receivedAt: IN_PERIOD}]}, dose],
  });
  expect(coversHandover({...SCOPE, readAt: parseParisTime('07:00')}, SCOPE, handover)).toBe(false);
});
