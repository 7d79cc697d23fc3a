import {STOCK_BALANCES, STOCK_ENTRIES} from '../../domain/stock/stock';
import {setUpMedicationCase} from '../support/medicationCase';
import {parseParisTime} from '../support/time';

const {server, state, setTime, prescribe, recordDose, listDocuments, listAlertKinds} =
  setUpMedicationCase();

const MORPHINE = {drug: 'Morphine', slots: ['morning', 'evening'], unitsPerDose: 1};

let prescriptionId;
let delivery;

const recordMovement = (movement, quantity, details = {}) =>
  state.home.submitEntry(state.home.nurse, {
    kind: 'stock',
    prescriptionId,
    movement,
    quantity,
    ...details,
  });

const witnessDelivery = caller =>
  state.home.submitEntry(caller, {kind: 'witness', stockEntryId: delivery.clientId});

const getBalance = async () => (await server.get(STOCK_BALANCES, prescriptionId)).balance;

beforeEach(async () => {
  prescriptionId = await prescribe(MORPHINE);
  delivery = await recordMovement('delivery', 28);
  setTime('07:55');
});

test('a dose lowers the balance once, however often it is sent', async () => {
  const {clientId} = await recordDose(prescriptionId);
  await recordDose(prescriptionId, {clientId});
  expect(await getBalance()).toBe(27);
});

test('a refused dose leaves the balance alone', async () => {
  await recordDose(prescriptionId, {state: 'refused', reason: 'nausea'});
  expect(await getBalance()).toBe(28);
});

test('a corrected dose returns its units', async () => {
  const {clientId} = await recordDose(prescriptionId);
  await recordDose(prescriptionId, {state: 'due', corrects: clientId});
  expect(await getBalance()).toBe(28);
});

test('a reversal is timed when the correction was made', async () => {
  const {clientId} = await recordDose(prescriptionId);
  setTime('10:00');
  await recordDose(prescriptionId, {
    state: 'refused',
    reason: 'nausea',
    corrects: clientId,
    correctedTime: parseParisTime('07:50'),
  });
  expect(await listDocuments(STOCK_ENTRIES, {movement: 'reversal'})).toMatchObject([
    {at: parseParisTime('10:00')},
  ]);
});

test('two entries against different versions each take their own units', async () => {
  await prescribe({...MORPHINE, unitsPerDose: 2, prescriptionId, version: 1});
  await recordDose(prescriptionId, {prescriptionVersion: 2});
  setTime('08:05');
  await recordDose(prescriptionId, {prescriptionVersion: 1});
  expect(await getBalance()).toBe(25);
});

test('a dose that was open when its order became controlled enters the register', async () => {
  prescriptionId = await prescribe({drug: 'Zopiclone'});
  setTime('08:30');
  await prescribe({drug: 'Zopiclone', unitsPerDose: 1, prescriptionId, version: 1});
  await recordMovement('delivery', 10);
  await recordDose(prescriptionId);
  expect(await getBalance()).toBe(9);
});

test('concurrent fractional disposals add up exactly', async () => {
  await Promise.all([0.1, 0.2, 0.3].map(quantity => recordMovement('disposal', quantity)));
  expect(await getBalance()).toBe(27.4);
});

test('a differing count alerts and does not change the balance', async () => {
  await recordMovement('count', 27);
  expect(await listAlertKinds()).toEqual(['stockMismatch']);
  expect(await getBalance()).toBe(28);
});

test('a count that syncs late is compared with the balance at its time', async () => {
  await recordDose(prescriptionId);
  await recordMovement('count', 28, {at: parseParisTime('07:30')});
  expect(await listAlertKinds()).toEqual([]);
});

test('a count alerts once an earlier dose that syncs late makes it differ', async () => {
  await recordMovement('count', 28);
  await recordDose(prescriptionId, {at: parseParisTime('07:30')});
  expect(await listAlertKinds()).toEqual(['stockMismatch']);
});

test('exactly seven days of stock raises no alert', async () => {
  await recordMovement('disposal', 14);
  expect(await listAlertKinds()).toEqual([]);
});

test('under seven days of stock alerts once', async () => {
  await recordMovement('disposal', 15);
  await recordMovement('disposal', 1);
  expect(await listAlertKinds()).toEqual(['lowStock']);
});

test('the recorder cannot witness their own entry', async () => {
  expect(await witnessDelivery(state.home.nurse)).toMatchObject({
    outcome: 'rejected',
    reason: 'witnessMustDiffer',
  });
});

test('a second witness does not replace the first', async () => {
  await witnessDelivery(state.home.care);
  await witnessDelivery(state.home.doctor);
  expect(await listDocuments(STOCK_ENTRIES)).toMatchObject([{witnessId: state.home.care.memberId}]);
});

test('an entry unwitnessed after an hour alerts', async () => {
  setTime('08:01');
  await server.runJob();
  expect(await listAlertKinds()).toEqual(['unwitnessed']);
});

test('a witnessed entry does not alert', async () => {
  await witnessDelivery(state.home.care);
  setTime('08:01');
  await server.runJob();
  expect(await listAlertKinds()).toEqual([]);
});

test('an edit cannot make a controlled order uncontrolled', async () => {
  await expect(
    prescribe({...MORPHINE, unitsPerDose: null, prescriptionId, version: 1}),
  ).rejects.toMatchObject({reason: 'staysControlled'});
});
