import {randomUUID} from 'node:crypto';

import {ALERTS} from '../../domain/alerts/alert';
import {submitEntriesCall} from '../../domain/entries/calls';
import {FAMILY_SUMMARIES} from '../../domain/family/familySummary';
import {saveResidentCall, setSpo2ScaleCall} from '../../domain/residents/calls';
import {NEWS2_SCORES, NEWS2_TRENDS} from '../../domain/vitals/news2Score';
import {VITAL_READINGS} from '../../domain/vitals/vitalReading';
import {createTestHome, RESIDENT_PROFILE} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';
import {parseParisTime} from '../support/time';
import {submitFullSet} from '../support/vitalEntries';

const server = setUpTestServer();
let home;
let residentId;

beforeAll(async () => {
  home = await createTestHome(server);
  server.setNow(parseParisTime('12:00'));
});

beforeEach(async () => {
  residentId = await home.addResident();
});

const submitReading = fields =>
  home.submitEntry(home.nurse, {kind: 'vital', residentId, ...fields});

const recordReading = async (type, value1, time = '12:00') =>
  (await submitReading({type, value1, at: parseParisTime(time)})).clientId;

const buildStrike = readingId => ({
  clientId: randomUUID(),
  at: server.getNow(),
  kind: 'vitalStrike',
  residentId,
  readingId,
  reason: 'Typing mistake',
});

const strikeReading = (readingId, author = home.nurse) =>
  home.submitEntry(author, buildStrike(readingId));

const recordSet = (time, values) =>
  submitFullSet(home, {residentId, at: parseParisTime(time), ...values});

const getLatestVitals = async () => (await server.get(FAMILY_SUMMARIES, residentId)).latestVitals;

const listAlerts = kind => home.listDocuments(ALERTS, {residentId, kind});

describe('a reading', () => {
  test('is flagged by the server, whatever the client claims', async () => {
    const {clientId} = await submitReading({type: 'spo2', value1: 89, abnormal: false});
    expect(await server.get(VITAL_READINGS, clientId)).toMatchObject({
      abnormal: true,
      unit: '%',
      byMemberId: home.nurse.memberId,
    });
  });

  test('raises an alert only if it is abnormal', async () => {
    await recordReading('spo2', 92);
    await recordReading('spo2', 91);
    expect(await listAlerts('abnormalVital')).toMatchObject([{details: {value1: 91}}]);
  });

  test.each([
    [{type: 'bp', value1: 80, value2: 120}, 'swappedPressure'],
    [{type: 'temp', value1: 98.6}, 'outOfRange'],
    [{type: 'temp', value1: '38,5'}, 'invalid'],
    [{type: 'height', value1: 170}, 'invalid'],
  ])('%j is rejected as %s', async (fields, reason) => {
    expect(await submitReading(fields)).toMatchObject({outcome: 'rejected', reason});
  });
});

describe('the latest vitals', () => {
  test('ignore an older reading that syncs late', async () => {
    await recordReading('pulse', 80, '11:00');
    await recordReading('pulse', 60, '08:00');
    expect((await getLatestVitals()).pulse.value1).toBe(80);
  });

  test('keep the readings of concurrent calls', async () => {
    await Promise.all([recordReading('pulse', 80), recordReading('temp', 37)]);
    expect(await getLatestVitals()).toMatchObject({pulse: {value1: 80}, temp: {value1: 37}});
  });

  test('survive a profile save', async () => {
    await recordReading('pulse', 80);
    await server.call(home.nurse, saveResidentCall, {
      ...RESIDENT_PROFILE,
      residentId,
      revision: 1,
      room: '14',
    });
    expect(await server.get(FAMILY_SUMMARIES, residentId)).toMatchObject({
      room: '14',
      latestVitals: {pulse: {value1: 80}},
    });
  });

  test('fall back past several readings struck in one call', async () => {
    await recordReading('pulse', 60, '08:00');
    const readingIds = [
      await recordReading('pulse', 70, '09:00'),
      await recordReading('pulse', 80, '10:00'),
    ];
    await server.call(home.nurse, submitEntriesCall, {entries: readingIds.map(buildStrike)});
    expect((await getLatestVitals()).pulse.value1).toBe(60);
  });

  test('lose a type whose only reading is struck', async () => {
    await strikeReading(await recordReading('pulse', 80));
    expect(await getLatestVitals()).toEqual({});
  });
});

describe('a strike', () => {
  test('keeps the reading, with the reason', async () => {
    const readingId = await recordReading('spo2', 59);
    await strikeReading(readingId);
    expect(await server.get(VITAL_READINGS, readingId)).toMatchObject({
      value1: 59,
      isStruck: true,
      strikeReason: 'Typing mistake',
    });
  });

  test('withdraws the alert of the reading', async () => {
    await strikeReading(await recordReading('spo2', 59));
    expect(await listAlerts('abnormalVital')).toEqual([]);
  });

  test('by anyone but the author is rejected', async () => {
    const result = await strikeReading(await recordReading('pulse', 80), home.doctor);
    expect(result).toMatchObject({outcome: 'rejected', reason: 'notReadingAuthor'});
  });
});

describe('NEWS2', () => {
  test('raises an alert at a trigger', async () => {
    await recordSet('08:00', {resp: 22, pulse: 96, spo2: 89});
    expect(await listAlerts('news2')).toMatchObject([{details: {total: 6, trigger: 'urgent'}}]);
  });

  test('compares sets in the order they were taken, not received', async () => {
    await recordSet('11:00', {resp: 22, pulse: 96});
    await recordSet('08:00', {pulse: 96});
    expect(await server.get(NEWS2_TRENDS, residentId)).toMatchObject({
      latest: {total: 3},
      previous: {total: 1},
      flaggedAt: parseParisTime('11:00'),
    });
  });

  test('uses scale 2 once a doctor has chosen it', async () => {
    await server.call(home.doctor, setSpo2ScaleCall, {residentId, spo2Scale: 2});
    await recordSet('08:00', {spo2: 89});
    expect((await server.get(NEWS2_TRENDS, residentId)).latest).toMatchObject({
      total: 0,
      spo2Scale: 2,
    });
  });

  test('drops the total and the alert of a set whose reading is struck', async () => {
    await recordSet('08:00', {pulse: 96});
    const readingIds = await recordSet('11:00', {spo2: 59});
    await strikeReading(readingIds.spo2);
    expect(await server.get(NEWS2_TRENDS, residentId)).toMatchObject({
      latest: {total: 1},
      previous: null,
      flaggedAt: null,
    });
    expect(await listAlerts('news2')).toEqual([]);
  });

  test('does not score the readings of another resident', async () => {
    const readingIds = Object.values(await submitFullSet(home));
    const entry = {
      kind: 'news2',
      residentId,
      readingIds,
      isOnOxygen: false,
      consciousness: 'alert',
    };
    const {clientId} = await home.submitEntry(home.nurse, entry);
    expect(await server.get(NEWS2_SCORES, clientId)).toMatchObject({total: null, readingIds: []});
  });
});

describe('weight loss', () => {
  test('of 10% in 180 days raises one alert, also if the oldest weight arrives last', async () => {
    await recordReading('weight', 78, '2026-12-12 08:00');
    await recordReading('weight', 76.6);
    await recordReading('weight', 87.1, '2026-07-15 08:00');
    expect(await listAlerts('weightLoss')).toMatchObject([
      {details: {windowDays: 180, fromKg: 87.1, toKg: 76.6}},
    ]);
  });

  test('is withdrawn when its baseline is struck', async () => {
    const baselineId = await recordReading('weight', 96, '2027-01-04 08:00');
    await recordReading('weight', 69);
    expect(await listAlerts('weightLoss')).toHaveLength(1);
    await strikeReading(baselineId);
    expect(await listAlerts('weightLoss')).toEqual([]);
  });
});
