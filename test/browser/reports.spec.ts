import {listDates} from '../../domain/time/localDate';
import {readPdf} from '../support/pdfText';
import {MONDAY} from '../support/time';
import {
  chooseOption,
  clickButton,
  clickTab,
  getButton,
  getText,
  selectFromList,
} from './support/device';
import {captureSharedFile, readPreviewText} from './support/documents';
import {expect, test} from './support/fixtures';

test('acceptance check 11: a weekly report has vitals, a dose log and notes', async ({
  openDevice,
  home,
  setClock,
}) => {
  const prescriptionId = await home.prescribe();
  const submitEntry = entry =>
    home.submitEntry(home.nurse, {residentId: home.residentId, ...entry});
  for (const date of listDates(MONDAY, 7)) {
    setClock(`${date} 08:10`);
    await submitEntry({
      kind: 'dose',
      doseEventId: `${prescriptionId}_${date}_morning`,
      state: 'given',
    });
    await submitEntry({kind: 'vital', type: 'bp', value1: 132, value2: 78});
  }
  await submitEntry({kind: 'note', noteKind: 'care', body: 'Walked in the garden.'});
  const page = await openDevice(home.admin);
  await clickTab(page, 'Manage');
  await clickButton(page, 'Reports');
  await selectFromList(page, 'Resident', 'Fatima');
  await chooseOption(page, 'Week');

  await clickButton(page, 'Create the PDF');

  expect(await readPreviewText(page)).toContain('11 Jan 2027 – 17 Jan 2027');
  const {fileName, content} = await captureSharedFile(page, 'Share');
  const {text} = await readPdf(content.toString('base64'));
  expect(fileName).toMatch(/^Clinical-report_Fatima-.*_2027-01-11\.pdf$/);
  expect(text.match(/Blood pressure 132\/78 mmHg/g)).toHaveLength(7);
  expect(text.match(/Amlodipine 5 mg .* Given 08:10/g)).toHaveLength(7);
  expect(text).toContain('Walked in the garden.');
});

test('a nurse opens the transfer sheet with one tap, and prints it', async ({openDevice, home}) => {
  const page = await openDevice(home.nurse, {path: `/residents/${home.residentId}`});

  await clickButton(page, 'Transfer sheet');

  expect(await readPreviewText(page)).toContain('Hospital transfer sheet Fatima Benaïssa');
  await clickButton(page, 'Print');
  await expect(page.locator('iframe[title^="Hospital-transfer-sheet"]')).toBeAttached();
});

test('a failed build can be retried', async ({openDevice, home}) => {
  const page = await openDevice(home.doctor, {path: '/reports'});
  await page.route('**/buildMedicationChart', route => route.abort(), {times: 1});
  await page.getByRole('radio', {name: 'Medication chart'}).click();
  await clickButton(page, 'Create the PDF');
  await expect(getText(page, 'No answer from the server')).toBeVisible();

  await clickButton(page, 'Try again');

  expect(await readPreviewText(page)).toContain('Medication chart Fatima Benaïssa');
});

test('a report in parts is paged through', async ({openDevice, home}) => {
  await home.addResident({fullName: 'Odette Lemaire'});
  const page = await openDevice(home.admin, {path: '/reports'});
  // The server splits only a large home by itself, so the first request is given a boundary.
  await page.route(
    '**/buildReport',
    route => {
      const {data} = route.request().postDataJSON();
      return route.continue({postData: {data: {...data, partBoundaries: ['m']}}});
    },
    {times: 1},
  );
  await clickButton(page, 'Create the PDF');
  await expect(getText(page, 'Part 1 of 2')).toBeVisible();

  await clickButton(page, 'Next part');

  await expect(getButton(page, 'Next part')).toBeDisabled();
  expect(await readPreviewText(page)).toContain('Odette Lemaire');
});
