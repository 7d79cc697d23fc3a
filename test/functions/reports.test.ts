import {randomUUID} from 'node:crypto';

import {AUDIT_EVENTS} from '../../domain/audit/auditEvent';
import {
  buildMedicationChartCall,
  buildReportCall,
  buildTransferSheetCall,
} from '../../domain/reports/calls';
import {saveResidentCall} from '../../domain/residents/calls';
import {setUpMedicationCase} from '../support/medicationCase';
import {readPdf} from '../support/pdfText';
import {RESIDENT_PROFILE} from '../support/testHome';
import {MONDAY, parseParisTime} from '../support/time';

const PRN_ORDER = {drug: 'Paracetamol', strength: '500 mg', prn: true, slots: []};

const {server, state, setTime, prescribe, recordDose, stopOrder, listDocuments} =
  setUpMedicationCase();

const readDocument = async (call, overrides = {}) => {
  const {pdfBase64} = await server.call(state.home.nurse, call, {
    residentId: state.residentId,
    language: 'en',
    period: 'day',
    startDate: MONDAY,
    month: '2027-01',
    ...overrides,
  });
  return readPdf(pdfBase64);
};

/** Returns the entry's client id. */
const submitEntry = async entry => {
  const {home, residentId} = state;
  return (await home.submitEntry(home.nurse, {residentId, ...entry})).clientId;
};

const giveWarfarinAndChangeOrder = async () => {
  const prescriptionId = await prescribe({drug: 'Warfarin', strength: '5 mg'});
  setTime('08:10');
  await recordDose(prescriptionId);
  setTime('15:00');
  await prescribe({
    prescriptionId,
    version: 1,
    drug: 'Warfarin',
    strength: '3 mg',
    slots: ['evening'],
  });
};

describe('the clinical report', () => {
  const readReport = (overrides = {}) => readDocument(buildReportCall, overrides);

  test('counts and lists every dose by its state at the time of printing', async () => {
    const prescriptionId = await prescribe({slots: ['morning', 'afternoon', 'evening']});
    setTime('20:10');
    await recordDose(prescriptionId, {at: parseParisTime('08:10')});
    await recordDose(prescriptionId, {key: 'afternoon', state: 'refused', reason: 'nausea'});
    await recordDose(prescriptionId, {key: 'evening', state: 'held', reason: 'asleep'});
    setTime('2027-01-12 22:30');

    const {text, lines} = await readReport({period: 'week'});

    expect(text).toContain('Given Refused Held Missed Late Due Total\n1 1 1 2 1 15 21');
    expect(lines.filter(line => line.includes('Amlodipine 5 mg'))).toHaveLength(21);
    expect(text).toContain('Held 20:10 · Amina Diallo · Asleep');
  });

  test('still says 5 mg for a dose given before the order changed to 3 mg', async () => {
    await giveWarfarinAndChangeOrder();
    const {lines} = await readReport();
    expect(lines.filter(line => line.includes('Warfarin'))).toEqual([
      '08:00 Warfarin 5 mg · 1 tablet · by mouth Given 08:10 · Amina Diallo',
    ]);
  });

  test('shows a correction with the entry that it replaced', async () => {
    const prescriptionId = await prescribe();
    const clientId = randomUUID();
    setTime('08:10');
    await recordDose(prescriptionId, {clientId});
    await recordDose(prescriptionId, {state: 'held', reason: 'asleep', corrects: clientId});
    expect((await readReport()).text).toContain(
      'Correction · Held · 08:10 · Amina Diallo · Asleep\nReplaced · Given · 08:10 · Amina Diallo',
    );
  });

  test('lists and charts an abnormal reading', async () => {
    await submitEntry({kind: 'vital', type: 'temp', value1: 38.2});
    expect((await readReport()).lines).toEqual(
      expect.arrayContaining([
        'Temperature · °C',
        '07:00 Temperature 38.2 °C · Abnormal Amina Diallo',
      ]),
    );
  });

  test('lists a struck reading with its reason, and does not chart it', async () => {
    const readingId = await submitEntry({kind: 'vital', type: 'temp', value1: 38.2});
    await submitEntry({kind: 'vitalStrike', readingId, reason: 'wrongResident'});
    const {text} = await readReport();
    expect(text).toContain('38.2 °C Amina Diallo\nStruck: Wrong resident');
    expect(text).not.toContain('Temperature · °C');
  });

  test('shows an edited note with its earlier text', async () => {
    const noteId = await submitEntry({kind: 'note', noteKind: 'care', body: 'Ate half.'});
    setTime('07:30');
    await submitEntry({kind: 'noteEdit', noteId, body: 'Ate everything.'});
    expect((await readReport()).text).toMatch(
      /Ate everything\.\n.*edited 11 Jan 2027 07:30\nAte half\./,
    );
  });

  test('covers the local day of the home', async () => {
    setTime('2027-01-13 07:00');
    for (const time of ['01-11 23:59', '01-12 00:00', '01-12 23:59', '01-13 00:00']) {
      const at = parseParisTime(`2027-${time}`);
      await submitEntry({kind: 'note', noteKind: 'care', body: `Written ${time}`, at});
    }
    const {text} = await readReport({startDate: '2027-01-12'});
    expect(text.match(/Written .*/g)).toEqual(['Written 01-12 00:00', 'Written 01-12 23:59']);
  });

  test('keeps each value of an Arabic note in its own order', async () => {
    const body = 'الضغط 120/80 ثم 1-2 tablets ثم 38.2 °C ثم 500 mg';
    await submitEntry({kind: 'note', noteKind: 'care', body});
    const {text} = await readReport({language: 'ar'});
    expect(text).toMatch(/500 mg .+ 38\.2 °C .+ 1-2 tablets .+ 120\/80 /);
  });
});

describe('the medication chart', () => {
  const readChart = () => readDocument(buildMedicationChartCall);

  /** Returns the 31 day cells of the first row for `time`. */
  const listDayCells = ({pages: [{items}]}, time) => {
    const getCenter = item => item.x + item.width / 2;
    const rowY = items.find(item => item.text === time).y;
    return items
      .filter(item => /^\d{1,2}$/.test(item.text))
      .map(heading =>
        items.find(item => item.y === rowY && Math.abs(getCenter(item) - getCenter(heading)) < 3),
      )
      .map(item => item?.text ?? '');
  };

  const listBlankDays = cells => cells.flatMap((text, index) => (text === '' ? index + 1 : []));

  test('has initials or a reason code for past doses, and blank future days', async () => {
    const prescriptionId = await prescribe();
    setTime('08:10');
    await recordDose(prescriptionId);
    setTime('2027-01-12 08:10');
    const doseEventId = `${prescriptionId}_2027-01-12_morning`;
    await recordDose(prescriptionId, {doseEventId, state: 'refused', reason: 'nausea'});
    setTime('2027-01-13 13:00');

    const cells = listDayCells(await readChart(), '08:00');

    expect(cells).toEqual([...Array(10).fill('–'), 'AD', 'R', 'M', ...Array(18).fill('')]);
  });

  test('leaves only the dose days of a weekly order blank', async () => {
    await prescribe({drug: 'Methotrexate', weekdays: [1]});
    expect(listBlankDays(listDayCells(await readChart(), '08:00'))).toEqual([11, 18, 25]);
  });

  test('leaves no blank after the last dose of a course', async () => {
    await prescribe({everyDays: 5, doseCount: 3});
    expect(listBlankDays(listDayCells(await readChart(), '08:00'))).toEqual([11, 16, 21]);
  });

  test('gives a changed order a new row, and closes the old one', async () => {
    await giveWarfarinAndChangeOrder();
    const chart = await readChart();
    expect(chart.text).toMatch(/Warfarin 5 mg .*\n08:00/);
    expect(chart.text).toMatch(/Warfarin 3 mg .*\n20:00/);
    expect(listBlankDays(listDayCells(chart, '08:00'))).toEqual([]);
    expect(listBlankDays(listDayCells(chart, '20:00'))[0]).toBe(12);
  });

  test('lists PRN doses, with their author in the key', async () => {
    await submitEntry({
      kind: 'prn',
      prescriptionId: await prescribe(PRN_ORDER),
      reason: 'Knee pain',
    });
    expect((await readChart()).lines).toEqual(
      expect.arrayContaining([
        'AD = Amina Diallo',
        '11 Jan 2027 07:00 Paracetamol 500 mg · 1 tablet · by mouth Knee pain Amina Diallo',
      ]),
    );
  });

  test('lists a refused dose as an exception, and not a dose given on time', async () => {
    const prescriptionId = await prescribe({slots: ['morning', 'afternoon']});
    setTime('14:10');
    await recordDose(prescriptionId, {at: parseParisTime('08:10')});
    await recordDose(prescriptionId, {key: 'afternoon', state: 'refused', reason: 'nausea'});
    const {lines} = await readChart();
    expect(lines.filter(line => /^\d\d:\d\d Amlodipine/.test(line))).toEqual([
      '14:00 Amlodipine 5 mg · 1 tablet · by mouth Refused 14:10 · Amina Diallo · Nausea',
    ]);
  });
});

describe('the transfer sheet', () => {
  const readSheet = () => readDocument(buildTransferSheetCall);

  const editProfile = profile =>
    server.call(state.home.nurse, saveResidentCall, {
      ...RESIDENT_PROFILE,
      ...profile,
      residentId: state.residentId,
      revision: 1,
    });

  test('has the identity, allergies, resuscitation wish, contacts and history', async () => {
    await editProfile({
      allergies: ['Penicillin', 'Latex'],
      resuscitation: 'doNotAttempt',
      contacts: [{name: 'Karim Benaïssa', relationship: 'Son', phone: '+15145550142'}],
      history: 'Type 2 diabetes',
    });
    expect((await readSheet()).lines).toEqual(
      expect.arrayContaining([
        'Room 12 · born 1 Mar 1938 Time zone: Europe/Paris',
        'Allergy: Penicillin, Latex',
        'Resuscitation wish · Do not resuscitate',
        'Karim Benaïssa Son +15145550142',
        'Type 2 diabetes',
      ]),
    );
  });

  test('prints every allergy of a list too long for the page header', async () => {
    const allergies = Array.from({length: 50}, (_, index) => `Allergen${index} ${'x'.repeat(100)}`);
    await editProfile({allergies});
    expect((await readSheet()).text.match(/Allergen\d+/g)).toHaveLength(50);
  });

  test('gives the last dose with its own strength when the order has changed since', async () => {
    await giveWarfarinAndChangeOrder();
    expect((await readSheet()).text).toMatch(
      /Warfarin 3 mg Every day · 20:00 11 Jan 2027 08:10\n.*Warfarin 5 mg/,
    );
  });

  test('lists a stopped order apart from the current ones', async () => {
    await stopOrder(await prescribe());
    expect((await readSheet()).text).toMatch(
      /Current medicines\nNothing recorded\nStopped or ended in the last 7 days\n.*\nAmlodipine 5 mg/,
    );
  });

  test('has only the latest reading of each type', async () => {
    await submitEntry({kind: 'vital', type: 'pulse', value1: 70});
    setTime('09:00');
    await submitEntry({kind: 'vital', type: 'pulse', value1: 88});
    expect((await readSheet()).text.match(/Pulse .*/g)).toEqual([
      'Pulse 88 /min 11 Jan 2027 09:00',
    ]);
  });
});

test.each([buildReportCall, buildMedicationChartCall, buildTransferSheetCall])(
  '$name is written to the audit trail of the resident',
  async call => {
    await readDocument(call);
    expect(await listDocuments(AUDIT_EVENTS, {action: call.name})).toMatchObject([
      {memberName: 'Amina Diallo'},
    ]);
  },
);
