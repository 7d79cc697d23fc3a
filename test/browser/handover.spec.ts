import {setResidentAwayCall} from '../../domain/absences/calls';
import {HANDOVER_RECEIPTS} from '../../domain/handover/handoverReceipt';
import {importResidentsCall} from '../../domain/import/calls';
import {stopPrescriptionCall} from '../../domain/prescriptions/calls';
import {buildImportInput, buildResidentsCsv} from '../support/spreadsheets';
import {MONDAY} from '../support/time';
import {
  chooseOption,
  clickButton,
  clickTab,
  getText,
  pickDateTime,
  selectFromList,
} from './support/device';
import {expect, test} from './support/fixtures';

/** Records the night from Monday to Tuesday, and leaves the clock at 07:00 on Tuesday. */
const recordNight = async (home, setClock) => {
  const {server, nurse, care, doctor, submitEntry} = home;
  const addResident = (fullName, unit) =>
    home.addResident({fullName, unit, admittedAt: '2026-06-01'});
  const marcelId = await addResident('Marcel Dubreuil', 'Ground floor');
  const odetteId = await addResident('Odette Lemaire', 'First floor');
  await addResident('Yusuf Haddad', 'First floor');
  const eveningId = await home.prescribe({slots: ['evening']});
  const prescriptionId = await home.prescribe({
    drug: 'Paracetamol',
    strength: '1 g',
    prn: true,
    slots: [],
  });

  setClock('20:05');
  const doseEventId = `${eveningId}_${MONDAY}_evening`;
  await submitEntry(nurse, {kind: 'dose', doseEventId, state: 'refused', reason: 'nausea'});
  setClock('21:00');
  await server.call(doctor, stopPrescriptionCall, {prescriptionId: eveningId});
  setClock('2027-01-12 01:00');
  const prn = await submitEntry(nurse, {kind: 'prn', prescriptionId, reason: 'Knee pain'});
  setClock('2027-01-12 02:00');
  await submitEntry(nurse, {
    kind: 'prnEffect',
    prescriptionId,
    prnEntryId: prn.clientId,
    effect: 'helped',
  });
  await submitEntry(care, {kind: 'vital', residentId: marcelId, type: 'spo2', value1: 89});
  await submitEntry(care, {
    kind: 'note',
    residentId: marcelId,
    noteKind: 'observation',
    body: 'Short of breath.',
    isEscalated: true,
  });
  setClock('2027-01-12 04:00');
  await server.call(nurse, setResidentAwayCall, {
    residentId: odetteId,
    isAway: true,
    reason: 'hospital',
  });
  setClock('2027-01-12 07:00');
};

const getCards = page => page.getByRole('group');

test.describe('a night’s events', () => {
  test.beforeEach(({home, setClock}) => recordNight(home, setClock));

  test('are in the morning handover, most urgent first', async ({openDevice, home}) => {
    const page = await openDevice(home.care);

    await clickButton(page, 'Read the handover');

    await expect(getCards(page)).toHaveText([
      /^(?=.*SpO₂ 89)(?=.*Short of breath).*Marcel Dubreuil/,
      /Fatima.*Refused: Amlodipine.*Nausea.*Paracetamol.*it helped.*Prescription stopped/,
      /Odette Lemaire.*In hospital.*today 04:00/,
    ]);
    await expect(getText(page, 'Nothing to report for 1 resident')).toBeVisible();
  });

  test('are filtered by period and by unit', async ({openDevice, home}) => {
    const page = await openDevice(home.nurse, {path: '/handover'});
    await expect(getText(page, 'Refused: Amlodipine')).toBeVisible();

    await clickTab(page, '8 hours');
    await expect(getText(page, 'Refused: Amlodipine')).toBeHidden();

    await chooseOption(page, 'First floor');
    await expect(getCards(page)).toHaveText([/Odette Lemaire/]);
  });

  test('are in the audit trail with who, when, before and after', async ({openDevice, home}) => {
    const page = await openDevice(home.admin, {path: '/manage'});
    await clickButton(page, 'Audit trail');
    await expect(getCards(page).first()).toHaveText(/Odette Lemaire.*Away since.*today 04:00/);

    await selectFromList(page, /^Resident$/, 'Fatima');
    await selectFromList(page, 'Done by', 'Amina');
    await pickDateTime(page, /^To$/, MONDAY);

    await expect(getCards(page)).toHaveText([
      /Dose recorded.*Amlodipine 5 mg.*Amina Diallo · yesterday 20:05.*Refused.*Before: Due.*Nausea/,
    ]);
  });
});

test('"I have read this" records who and when', async ({openDevice, home}) => {
  const page = await openDevice(home.care, {path: '/handover'});

  await clickButton(page, 'I have read this');

  await expect(getText(page, 'You have read this handover.')).toBeVisible();
  await expect(getText(page, /today 07:0\d · 12 hours/)).toBeVisible();
  expect(await home.listDocuments(HANDOVER_RECEIPTS)).toMatchObject([
    {memberId: home.care.memberId, memberName: 'Tomás Ferreira'},
  ]);
});

test('the audit trail loads older events on scrolling', async ({openDevice, home, setClock}) => {
  setClock('08:00');
  const input = buildImportInput(buildResidentsCsv(31), {commit: true});
  await home.server.call(home.admin, importResidentsCall, input);
  const page = await openDevice(home.admin, {path: '/audit'});
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await getText(page, 'today 07:00').count()).toBeGreaterThan(0);
  }).toPass({intervals: [50]});
});
