import {PRESCRIPTIONS} from '../../domain/prescriptions/prescription';
import {saveResidentCall} from '../../domain/residents/calls';
import {setUpMedicationCase} from '../support/medicationCase';
import {RESIDENT_PROFILE} from '../support/testHome';
import {parseParisTime} from '../support/time';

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

const expectWarning = (request, kind) =>
  expect(request).rejects.toMatchObject({code: 'failed-precondition', details: {warnings: [kind]}});

const addPenicillinAllergy = () =>
  server.call(state.home.doctor, saveResidentCall, {
    ...RESIDENT_PROFILE,
    residentId: state.residentId,
    revision: 1,
    allergies: ['Pénicilline'],
  });

const prescribeAndGive = async order => {
  const prescriptionId = await prescribe(order);
  setTime('08:10');
  await recordDose(prescriptionId);
  return prescriptionId;
};

test.each(['Amoxicillin', 'amoxicilline', 'أموكسيسيلين'])(
  '%s needs a reason with a penicillin allergy',
  async drug => {
    await addPenicillinAllergy();
    await expectWarning(prescribe({drug}), 'allergy');
  },
);

test('the override reason travels with each dose', async () => {
  await addPenicillinAllergy();
  const prescriptionId = await prescribe({
    drug: 'Amoxicillin',
    overrideReason: 'Tolerated in 2026',
  });
  expect(await getMondayDose(prescriptionId)).toMatchObject({
    warnings: [{kind: 'allergy'}],
    overrideReason: 'Tolerated in 2026',
  });
});

test('an allergy added to an active order alerts and warns on its doses', async () => {
  const prescriptionId = await prescribe({drug: 'Amoxicillin'});
  await addPenicillinAllergy();

  expect(await listAlertKinds()).toEqual(['allergyConflict']);
  expect(await getMondayDose(prescriptionId)).toMatchObject({warnings: [{allergy: 'Pénicilline'}]});
});

test('a retracted dose warns of an allergy that was added while it was recorded', async () => {
  const prescriptionId = await prescribe({drug: 'Amoxicillin'});
  const {clientId} = await recordDose(prescriptionId);
  await addPenicillinAllergy();
  await recordDose(prescriptionId, {state: 'due', corrects: clientId});

  expect(await getMondayDose(prescriptionId)).toMatchObject({warnings: [{kind: 'allergy'}]});
});

test('a refused dose warns of an allergy that is added afterwards', async () => {
  const prescriptionId = await prescribe({drug: 'Amoxicillin'});
  await recordDose(prescriptionId, {state: 'refused', reason: 'nausea'});
  await addPenicillinAllergy();

  expect(await getMondayDose(prescriptionId)).toMatchObject({warnings: [{kind: 'allergy'}]});
});

test('a dose that is corrected to refused after a stop is marked', async () => {
  const prescriptionId = await prescribe({drug: 'Warfarin'});
  const {clientId} = await recordDose(prescriptionId);
  await stopOrder(prescriptionId);
  await recordDose(prescriptionId, {state: 'refused', reason: 'nausea', corrects: clientId});

  expect(await getMondayDose(prescriptionId)).toMatchObject({
    state: 'refused',
    orderChange: 'stopped',
  });
});

describe.each(['missed', 'refused'])('a %s dose', doseState => {
  let prescriptionId;

  beforeEach(async () => {
    prescriptionId = await prescribe({drug: 'Warfarin'});
    if (doseState === 'refused') {
      await recordDose(prescriptionId, {state: doseState, reason: 'nausea'});
    }
    setTime('13:00');
  });

  test('is marked when its order is stopped', async () => {
    await stopOrder(prescriptionId);
    expect(await getMondayDose(prescriptionId)).toMatchObject({
      state: doseState,
      orderChange: 'stopped',
    });
  });

  test('is marked when its order is edited', async () => {
    await prescribe({drug: 'Warfarin', strength: '3 mg', prescriptionId, version: 1});
    expect(await getMondayDose(prescriptionId)).toMatchObject({
      state: doseState,
      orderChange: 'superseded',
    });
  });
});

test('an active order of the same ingredient needs a reason', async () => {
  await prescribe({drug: 'Paracetamol'});
  await expectWarning(prescribe({drug: 'Doliprane'}), 'duplicate');
});

test('of two concurrent identical orders only one is saved', async () => {
  await Promise.allSettled([prescribe(), prescribe()]);
  expect(await listDocuments(PRESCRIPTIONS)).toHaveLength(1);
});

test('warfarin given, stopped and ordered again for tonight needs a reason', async () => {
  await stopOrder(await prescribeAndGive({drug: 'Warfarin'}));
  await expectWarning(prescribe({drug: 'Warfarin', slots: ['evening']}), 'tooSoon');
});

test('warfarin that syncs after a stop and a new order warns on tonight’s dose', async () => {
  const stoppedId = await prescribe({drug: 'Warfarin'});
  setTime('09:00');
  await stopOrder(stoppedId);
  const replacementId = await prescribe({drug: 'Warfarin', slots: ['evening']});
  await recordDose(stoppedId, {at: parseParisTime('08:10')});

  expect(await getMondayDose(replacementId, 'evening')).toMatchObject({
    warnings: [{kind: 'tooSoon', lastGivenAt: parseParisTime('08:10')}],
  });
  expect(await listAlertKinds()).toEqual(['doubleDose']);
});

test('warfarin that syncs after a new order and then a stop warns on tonight’s dose', async () => {
  const stoppedId = await prescribe({drug: 'Warfarin'});
  setTime('09:00');
  const replacementId = await prescribe({
    drug: 'Warfarin',
    slots: ['evening'],
    overrideReason: 'Replaces the morning order',
  });
  setTime('09:01');
  await stopOrder(stoppedId);
  await recordDose(stoppedId, {at: parseParisTime('08:10')});

  expect(await getMondayDose(replacementId, 'evening')).toMatchObject({
    warnings: [{kind: 'duplicate'}, {kind: 'tooSoon'}],
  });
});

test('methotrexate recorded on Monday after a move to Tuesdays warns on Tuesday', async () => {
  const prescriptionId = await prescribe({drug: 'Methotrexate', weekdays: [1]});
  setTime('09:00');
  await prescribe({drug: 'Methotrexate', weekdays: [2], prescriptionId, version: 1});
  await recordDose(prescriptionId);

  expect(await listDoses({state: 'due'})).toMatchObject([
    {localDate: '2027-01-12', warnings: [{kind: 'tooSoon'}]},
  ]);
  expect(await listAlertKinds()).toEqual(['doubleDose']);
});

test('a single dose of methotrexate two days after the last needs a reason', async () => {
  await stopOrder(await prescribeAndGive({drug: 'Methotrexate', weekdays: [1]}));
  await expectWarning(
    prescribe({drug: 'Methotrexate', doseCount: 1, startDate: '2027-01-13'}),
    'tooSoon',
  );
});

test('an order changed to PRN just after a scheduled dose needs a reason', async () => {
  const prescriptionId = await prescribeAndGive();
  await expectWarning(
    prescribe({prn: true, slots: [], minIntervalHours: 4, prescriptionId, version: 1}),
    'tooSoon',
  );
});

test('methotrexate given on Monday and moved to Tuesdays needs a reason', async () => {
  const prescriptionId = await prescribeAndGive({drug: 'Methotrexate', weekdays: [1]});
  await expectWarning(
    prescribe({drug: 'Methotrexate', weekdays: [2], prescriptionId, version: 1}),
    'tooSoon',
  );
});

test.each([
  {drug: 'Methotrexate', weekdays: [1, 4]},
  {drug: 'Méthotrexate', everyDays: 3},
  {drug: 'Methotrexate', weekdays: [5], firstDoseNow: true},
  {drug: 'Alendronate', strength: '70 mg'},
])('a weekly-only medicine ordered as %j needs a reason', order =>
  expectWarning(prescribe(order), 'weeklyOnly'),
);

test('daily alendronate 10 mg needs no reason', async () => {
  await expect(prescribe({drug: 'Alendronate', strength: '10 mg'})).resolves.toBeDefined();
});

test.each(['1,000 mg', '1.000 mg', '50,000 IU'])(
  'the strength %s is refused as ambiguous',
  async strength => {
    await expect(prescribe({strength})).rejects.toMatchObject({
      reason: 'ambiguousAmount',
      details: {field: 'strength'},
    });
  },
);

test('the strength 0,125 mg is stored as 0.125 mg', async () => {
  await prescribe({strength: '0,125 mg'});
  expect(await listDocuments(PRESCRIPTIONS)).toMatchObject([{strength: '0.125 mg'}]);
});
