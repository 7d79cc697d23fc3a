import {randomUUID} from 'node:crypto';

import {DOSE_ENTRIES} from '../../domain/doses/dose';
import {submitEntriesCall} from '../../domain/entries/calls';
import {PRN_ENTRIES} from '../../domain/prn/prnEntry';
import {setResidentStatusCall} from '../../domain/residents/calls';
import {setUpMedicationCase} from '../support/medicationCase';
import {MONDAY, parseParisTime} from '../support/time';

const {
  server,
  state,
  setTime,
  prescribe,
  stopOrder,
  recordDose,
  getMondayDose,
  listDoses,
  listDocuments,
  listAlertKinds,
} = setUpMedicationCase();

const REFUSED = {state: 'refused', reason: 'nausea'};

let prescriptionId;

beforeEach(async () => {
  prescriptionId = await prescribe({slots: ['morning', 'afternoon', 'evening']});
  setTime('08:10');
});

test('an offline entry sent three times replaces a missed dose once', async () => {
  const entry = {clientId: randomUUID(), at: parseParisTime('08:10')};
  setTime('13:00');
  await server.runJob();
  const results = await Promise.all([1, 2, 3].map(() => recordDose(prescriptionId, entry)));

  expect(results.map(result => result.outcome).sort()).toEqual(['duplicate', 'duplicate', 'saved']);
  expect(await listDocuments(DOSE_ENTRIES)).toMatchObject([
    {at: entry.at, receivedAt: parseParisTime('13:00')},
  ]);
  expect(await listDoses({state: 'missed'})).toEqual([]);
});

test('two given entries are both kept and raise one double-dose alert', async () => {
  await recordDose(prescriptionId);
  setTime('08:20');
  const result = await recordDose(prescriptionId, {caller: state.home.doctor});

  expect(result.outcome).toBe('conflict');
  expect(await getMondayDose(prescriptionId)).toMatchObject({state: 'given', entries: [{}, {}]});
  expect(await listAlertKinds()).toEqual(['doubleDose']);
});

test.each([
  ['given first', [{}, REFUSED]],
  ['refused first', [REFUSED, {}]],
])('given wins over refused with one alert, %s', async (_order, entries) => {
  for (const entry of entries) {
    await recordDose(prescriptionId, entry);
  }
  expect(await getMondayDose(prescriptionId)).toMatchObject({state: 'given', entries: [{}, {}]});
  expect(await listAlertKinds()).toEqual(['conflictingEntries']);
});

test('a dose given offline after the stop is restored and alerts', async () => {
  setTime('19:00');
  await stopOrder(prescriptionId);
  setTime('21:00');
  await recordDose(prescriptionId, {key: 'evening', at: parseParisTime('20:05')});

  expect(await getMondayDose(prescriptionId, 'evening')).toMatchObject({
    state: 'given',
    entries: [{flags: ['afterStop', 'restoredDose']}],
  });
  expect(await listAlertKinds()).toContain('givenAfterStop');
});

test('a dose given offline before a discharge is kept', async () => {
  setTime('09:00');
  await server.call(state.home.admin, setResidentStatusCall, {
    residentId: state.residentId,
    status: 'discharged',
  });
  await recordDose(prescriptionId, {at: parseParisTime('08:10')});
  expect(await listDoses()).toMatchObject([{state: 'given'}]);
});

test('a morning dose given at 11:19 leaves the 14:00 dose due', async () => {
  setTime('11:19');
  await recordDose(prescriptionId);
  expect(await getMondayDose(prescriptionId, 'afternoon')).toMatchObject({state: 'due'});
});

test('an entry against an old version shows that version and alerts', async () => {
  await prescribe({
    slots: ['morning', 'afternoon', 'evening'],
    strength: '10 mg',
    prescriptionId,
    version: 1,
  });
  setTime('14:00');
  await recordDose(prescriptionId, {key: 'afternoon', prescriptionVersion: 1});

  expect(await getMondayDose(prescriptionId, 'afternoon')).toMatchObject({strength: '5 mg'});
  expect(await listAlertKinds()).toEqual(['versionMismatch']);
});

test('an entry from a clock that runs fast is kept at the server’s time and flagged', async () => {
  await recordDose(prescriptionId, {at: parseParisTime('11:00')});
  expect(await listDocuments(DOSE_ENTRIES)).toMatchObject([
    {at: parseParisTime('08:10'), flags: ['futureTime']},
  ]);
});

test('a malformed entry holds up no other in its batch', async () => {
  const valid = {
    clientId: randomUUID(),
    kind: 'dose',
    at: server.getNow(),
    doseEventId: `${prescriptionId}_${MONDAY}_morning`,
    state: 'given',
  };
  const entries = [
    {...valid, clientId: randomUUID(), state: 'swallowed'},
    {...valid, clientId: randomUUID(), doseEventId: `${prescriptionId}_2027-13-45_morning`},
    {...valid, clientId: randomUUID(), doseEventId: `${prescriptionId}_${MONDAY}_0330`},
    valid,
  ];
  const {results} = await server.call(state.home.nurse, submitEntriesCall, {entries});
  expect(results.map(result => result.outcome)).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'saved',
  ]);
});

test('a batch is refused if another member has signed in meanwhile', async () => {
  const request = server.call(state.home.doctor, submitEntriesCall, {
    entries: [],
    authorId: state.home.nurse.memberId,
  });
  await expect(request).rejects.toMatchObject({code: 'permission-denied'});
});

describe('a correction', () => {
  let original;

  beforeEach(async () => {
    original = await recordDose(prescriptionId);
  });

  test.each([
    ['08:09', {outcome: 'saved'}],
    ['08:11', {outcome: 'rejected', reason: 'correctionExpired'}],
  ])('the next day at %s gives %j', async (time, expected) => {
    setTime(`2027-01-12 ${time}`);
    expect(
      await recordDose(prescriptionId, {...REFUSED, corrects: original.clientId}),
    ).toMatchObject(expected);
  });

  test('is not undone by a replay of the original', async () => {
    await recordDose(prescriptionId, {...REFUSED, corrects: original.clientId});
    await recordDose(prescriptionId, {clientId: original.clientId});
    expect(await getMondayDose(prescriptionId)).toMatchObject({state: 'refused'});
  });

  test('by a doctor of a nurse’s entry is rejected', async () => {
    const result = await recordDose(prescriptionId, {
      ...REFUSED,
      corrects: original.clientId,
      caller: state.home.doctor,
    });
    expect(result.reason).toBe('notRecorder');
  });

  test('that retracts the entry lets the dose become missed', async () => {
    await recordDose(prescriptionId, {state: 'due', corrects: original.clientId});
    setTime('12:05');
    await server.runJob();
    expect(await getMondayDose(prescriptionId)).toMatchObject({state: 'missed'});
  });
});

describe('a retraction', () => {
  const retract = ({clientId}, key = 'morning') =>
    recordDose(prescriptionId, {key, state: 'due', corrects: clientId});

  const changeStrength = strength =>
    prescribe({
      slots: ['morning', 'afternoon', 'evening'],
      strength,
      prescriptionId,
      version: 1,
    });

  test('after a stop holds the dose', async () => {
    const original = await recordDose(prescriptionId);
    await stopOrder(prescriptionId);
    await retract(original);
    expect(await listDoses()).toMatchObject([{state: 'held', reason: 'stopped'}]);
  });

  test('after an edit marks an overdue dose as superseded', async () => {
    const original = await recordDose(prescriptionId);
    await changeStrength('10 mg');
    await retract(original);
    expect(await getMondayDose(prescriptionId)).toMatchObject({
      state: 'due',
      strength: '5 mg',
      orderChange: 'superseded',
    });
  });

  test('of an entry against an old version restores the current details', async () => {
    await changeStrength('10 mg');
    setTime('14:00');
    const original = await recordDose(prescriptionId, {key: 'afternoon', prescriptionVersion: 1});
    await retract(original, 'afternoon');
    expect(await getMondayDose(prescriptionId, 'afternoon')).toMatchObject({
      state: 'due',
      strength: '10 mg',
      entries: [{}, {}],
    });
  });
});

describe('a PRN dose', () => {
  let prnOrderId;
  const givePrn = (time, details = {}) =>
    state.home.submitEntry(state.home.nurse, {
      kind: 'prn',
      prescriptionId: prnOrderId,
      reason: 'Pain',
      at: parseParisTime(time),
      ...details,
    });

  beforeEach(async () => {
    prnOrderId = await prescribe({
      drug: 'Paracetamol',
      prn: true,
      slots: [],
      minIntervalHours: 4,
      maxPerDay: 4,
    });
    await stopOrder(prescriptionId);
    setTime('2027-01-12 04:00');
  });

  test('within its limits raises no alert', async () => {
    await givePrn('23:30');
    await givePrn('2027-01-12 03:30');
    expect(await listAlertKinds()).toEqual([]);
  });

  test('given too soon is kept with its reason and alerts', async () => {
    await givePrn('23:30');
    await givePrn('2027-01-12 02:00', {overrideReason: 'Doctor agreed'});

    expect(await listDocuments(PRN_ENTRIES, {overrideReason: 'Doctor agreed'})).toHaveLength(1);
    expect(await listAlertKinds()).toEqual(['prnLimit']);
  });

  test('alerts also when the earlier dose syncs last', async () => {
    await givePrn('2027-01-12 02:00');
    await givePrn('23:30');
    expect(await listAlertKinds()).toEqual(['prnLimit']);
  });

  const replaceOrder = async (order = {}) => {
    const replacedOrderId = prnOrderId;
    await stopOrder(replacedOrderId);
    const limits = {prn: true, slots: [], minIntervalHours: 4, maxPerDay: 1};
    prnOrderId = await prescribe({
      drug: 'Paracétamol',
      startDate: '2027-01-12',
      ...limits,
      ...order,
    });
    return replacedOrderId;
  };

  test('counts toward the limit of a replacement order', async () => {
    await givePrn('20:00');
    await replaceOrder();
    await givePrn('2027-01-12 04:00');
    expect(await listAlertKinds()).toEqual(['prnLimit']);
  });

  test('that syncs late counts toward the limit of a replacement order', async () => {
    const replacedOrderId = await replaceOrder();
    await givePrn('2027-01-12 04:00');
    await givePrn('20:00', {prescriptionId: replacedOrderId});
    expect(await listAlertKinds()).toEqual(['prnLimit']);
  });

  test('does not count toward the limit of another ingredient', async () => {
    await givePrn('20:00');
    await replaceOrder({drug: 'Ibuprofen'});
    await givePrn('2027-01-12 04:00');
    expect(await listAlertKinds()).toEqual([]);
  });

  test('that was retracted counts toward no limit', async () => {
    const {clientId} = await givePrn('23:30');
    await state.home.submitEntry(state.home.nurse, {
      kind: 'prnRetraction',
      prescriptionId: prnOrderId,
      prnEntryId: clientId,
    });
    await givePrn('2027-01-12 02:00');
    expect(await listAlertKinds()).toEqual([]);
  });
});
