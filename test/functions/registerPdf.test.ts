import {setResidentStatusCall} from '../../domain/residents/calls';
import {buildRegisterCall} from '../../domain/stock/calls';
import {setUpMedicationCase} from '../support/medicationCase';
import {readPdf} from '../support/pdfText';
import {MONDAY} from '../support/time';

const {server, state, setTime, prescribe, recordDose} = setUpMedicationCase();

const MORPHINE = {drug: 'Morphine', strength: '10 mg', unitsPerDose: 0.5};

let prescriptionId;

const recordMovement = (movement, quantity, details = {}) =>
  state.home.submitEntry(state.home.nurse, {
    kind: 'stock',
    prescriptionId,
    movement,
    quantity,
    ...details,
  });

const readRegister = async (overrides = {}) => {
  const {pdfBase64} = await server.call(state.home.nurse, buildRegisterCall, {
    residentId: state.residentId,
    language: 'en',
    period: 'day',
    startDate: MONDAY,
    ...overrides,
  });
  return readPdf(pdfBase64);
};

beforeEach(async () => {
  prescriptionId = await prescribe(MORPHINE);
  const {clientId} = await recordMovement('delivery', 28);
  await state.home.submitEntry(state.home.care, {kind: 'witness', stockEntryId: clientId});
  setTime('08:10');
  await recordDose(prescriptionId);
  setTime('09:00');
  await recordMovement('count', 26);
});

test('lists each line with its balance, recorder and witness', async () => {
  expect((await readRegister()).text).toContain(
    [
      'Morphine 10 mg',
      'Date and time Entry Balance By Witness',
      '11 Jan 2027 07:00 Delivered 28 28 Amina Diallo Tomás Ferreira · 11 Jan 2027 07:00',
      '11 Jan 2027 08:10 Given 0.5 27.5 Amina Diallo Waiting for a witness',
      '11 Jan 2027 09:00 Counted 26 · Stock count differs 27.5 Amina Diallo Waiting for a witness',
      'Opening balance: 0 · Closing balance: 27.5',
    ].join('\n'),
  );
});

test('prints in French', async () => {
  expect((await readRegister({language: 'fr'})).lines).toContain(
    '11 janv. 2027 08:10 Donné : 0,5 27,5 Amina Diallo En attente d’un témoin',
  );
});

test('prints in Arabic with its columns from right to left', async () => {
  expect((await readRegister({language: 'ar'})).lines).toContain(
    'بانتظار شاهد Amina Diallo 27.5 0.5 إعطاء 08:10 2027 يناير 11',
  );
});

test('a later period opens with the earlier balance', async () => {
  expect((await readRegister({startDate: '2027-01-12'})).text).toContain(
    'Nothing recorded\nOpening balance: 27.5 · Closing balance: 27.5',
  );
});

test('a line from before a change of strength names its own strength', async () => {
  await prescribe({...MORPHINE, strength: '20 mg', prescriptionId, version: 1});
  setTime('10:00');
  await recordMovement('delivery', 14);
  expect((await readRegister()).text).toMatch(/Morphine 20 mg\n.+ Given 0\.5 · Morphine 10 mg/s);
});

test('a line sent by a colleague names who first recorded it', async () => {
  await recordMovement('disposal', 1, {firstRecordedBy: state.home.doctor.memberId});
  expect((await readRegister()).text).toContain('Amina Diallo · first');
});

test('the home’s register lists a disposal made after the resident left', async () => {
  await server.call(state.home.admin, setResidentStatusCall, {
    residentId: state.residentId,
    status: 'deceased',
  });
  setTime('2027-01-18 10:00');
  await recordMovement('disposal', 27.5);

  const {text} = await readRegister({residentId: undefined, startDate: '2027-01-18'});

  expect(text).toContain('Disposed of 27.5');
});
