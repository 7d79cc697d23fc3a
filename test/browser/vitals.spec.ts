import {VITAL_READINGS} from '../../domain/vitals/vitalReading';
import {colors} from '../../src/shared/theme/colors';
import {parseParisTime} from '../support/time';
import {submitFullSet} from '../support/vitalEntries';
import {
  chooseOption,
  clickButton,
  fillField,
  getText,
  pickDateTime,
  setOffline,
} from './support/device';
import {expect, test} from './support/fixtures';

const getVitalsPath = home => `/residents/${home.residentId}?tab=vitals`;

const recordReading = (home, type, value1, time = '07:00') =>
  home.submitEntry(home.nurse, {
    kind: 'vital',
    residentId: home.residentId,
    type,
    value1,
    at: parseParisTime(time),
  });

test('acceptance check 6: SpO₂ 89 is flagged, and its chart point is highlighted', async ({
  openDevice,
  home,
}) => {
  await recordReading(home, 'spo2', 96, '2027-01-06 09:00');
  const page = await openDevice(home.nurse, {path: getVitalsPath(home)});
  await clickButton(page, 'Add vitals');
  await fillField(page, 'SpO₂', '89');

  await clickButton(page, 'Save vitals');

  await expect(page.getByRole('row').filter({hasText: '89 %'})).toContainText('Abnormal');
  const chart = page.getByRole('img', {name: /Oxygen saturation.*Readings: 2\. Abnormal: 1\./});
  await expect(chart.locator(`path[fill="${colors.red}"]`)).toHaveCount(1);
  await expect
    .poll(() => home.listDocuments(VITAL_READINGS, {abnormal: true}))
    .toMatchObject([{type: 'spo2', value1: 89}]);
});

test('a touch shows the nearest value, with time running left to right in Arabic', async ({
  openDevice,
  home,
}) => {
  await recordReading(home, 'temp', 38.2, '2027-01-05 09:15');
  await recordReading(home, 'temp', 36.5);
  const page = await openDevice(home.nurse, {path: getVitalsPath(home), language: 'ar'});

  await page.getByRole('img', {name: 'درجة الحرارة'}).click({position: {x: 60, y: 100}});

  await expect(getText(page, /\u206638\.2 °C\u2069.*·.*09:15/)).toBeVisible();
});

test('a backdated reading entered offline shows at once and syncs with its time', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.care, {path: getVitalsPath(home), hasDevBar: true});
  await clickButton(page, 'Add vitals');
  await setOffline(page, true);
  await fillField(page, 'Temperature', '٣٨٫٥');
  await page.getByRole('checkbox', {name: 'Taken earlier'}).click();
  await pickDateTime(page, /^Time/, '06:15');
  await expect(getText(page, 'nobody is alerted yet')).toBeVisible();
  await clickButton(page, 'Save vitals');
  await expect(page.getByRole('row')).toContainText('38.5 °C');
  await expect(getText(page, 'Offline – 1 pending')).toBeVisible();

  await setOffline(page, false);

  await expect
    .poll(() => home.listDocuments(VITAL_READINGS))
    .toMatchObject([{value1: 38.5, takenAt: parseParisTime('06:15')}]);
});

test('each invalid value is explained at its field', async ({openDevice, home}) => {
  const page = await openDevice(home.nurse, {path: `/residents/${home.residentId}/add-vitals`});
  await fillField(page, 'Systolic', '80');
  await fillField(page, 'Diastolic', '120');
  await fillField(page, 'Pulse', '700');
  await fillField(page, 'Temperature', '38,5x');

  await clickButton(page, 'Save vitals');

  await expect(page.getByRole('alert')).toHaveText([
    'The numbers look swapped. Systolic is the higher one.',
    'Enter a value from 20 to 250.',
    'Enter one number, such as 72 or 37.5.',
  ]);
});

test('a struck reading leaves the chart and stays in the table', async ({openDevice, home}) => {
  await recordReading(home, 'pulse', 72, '06:00');
  await recordReading(home, 'pulse', 172);
  const page = await openDevice(home.nurse, {path: getVitalsPath(home)});
  await clickButton(page, 'Strike 172 /min, today 07:00');
  await chooseOption(page, 'Typing mistake');

  await clickButton(page, 'Strike reading');

  await expect(page.getByRole('row').first()).toContainText('Struck: Typing mistake');
  await expect(page.getByRole('img', {name: 'Readings: 1. Abnormal: 0.'})).toBeVisible();
});

test('a doctor goes from a rising NEWS2 to its chart in one tap', async ({openDevice, home}) => {
  await submitFullSet(home, {at: parseParisTime('2027-01-10 09:00'), resp: 22});
  await submitFullSet(home, {resp: 22, pulse: 96, spo2: 89});
  const page = await openDevice(home.doctor);

  await clickButton(
    page.getByRole('group', {name: 'Fatima Benaïssa'}),
    'NEWS2 is 6 Up from 2, yesterday 09:00',
  );

  await expect(page.getByRole('img', {name: 'Chart of Oxygen saturation'})).toBeVisible();
  await expect(getText(page, 'SpO₂: 3 pts')).toBeVisible();
});

test('a doctor sees an ending course and frequent PRN for review', async ({openDevice, home}) => {
  await home.prescribe({drug: 'Doxycycline', strength: '100 mg', doseCount: 2});
  await home.prescribe({drug: 'Prednisolone', endDate: '2027-01-13'});
  await home.prescribe({drug: 'Ramipril', endDate: '2027-01-14'});
  const prescriptionId = await home.prescribe({
    drug: 'Paracetamol',
    strength: '500 mg',
    slots: [],
    prn: true,
  });
  for (let index = 0; index < 3; index += 1) {
    await home.submitEntry(home.nurse, {kind: 'prn', prescriptionId, reason: 'Pain'});
  }

  const page = await openDevice(home.doctor);

  await expect(
    page.getByRole('group', {name: 'Fatima Benaïssa'}).getByRole('button', {name: 'mg'}),
  ).toHaveText([/Paracetamol.*3 times in 3 days/, /Prednisolone.*13 Jan/, /Doxycycline.*tomorrow/]);
});
