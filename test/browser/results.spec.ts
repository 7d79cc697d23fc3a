import {renderLabReport} from '../../dev/demo/demoFiles';
import {uploadResult} from '../../dev/media/directUploads';
import {MAX_FILE_BYTES} from '../../domain/media/mediaFile';
import {RESULT_DETAILS} from '../support/mediaRecords';
import {clickButton, getText} from './support/device';
import {expect, test} from './support/fixtures';
import {pickFile} from './support/media';

const renderPdf = () =>
  renderLabReport('Blood count', 'Fatima Benaïssa', [['Haemoglobin', '128 g/L', '120 to 160']]);

const addResult = async home => {
  const upload = {uploader: home.nurse, residentId: home.residentId, file: await renderPdf()};
  await uploadResult(home.server, upload, RESULT_DETAILS);
};

const getResultsPath = home => `/residents/${home.residentId}?tab=results`;

const expectPdfOpens = async page => {
  await page.getByRole('button', {name: 'Blood count'}).click();
  await expect(page.locator('canvas')).toHaveAttribute('data-page-text', /Haemoglobin\s+128 g\/L/);
};

test('a PDF that a nurse uploads opens in the doctor’s browser', async ({openDevice, home}) => {
  const doctor = await openDevice(home.doctor, {path: getResultsPath(home)});
  const nurse = await openDevice(home.nurse, {path: getResultsPath(home)});
  await clickButton(nurse, 'Add a result');
  await pickFile(nurse, 'Choose a PDF', {...(await renderPdf()), name: 'Blood_count.pdf'});

  await clickButton(nurse, 'Save result');

  await expectPdfOpens(doctor);
});

test('an oversized file and a wrong type are refused before upload', async ({openDevice, home}) => {
  const page = await openDevice(home.nurse, {path: `/residents/${home.residentId}/add-result`});
  const pickPdf = bytes =>
    pickFile(page, 'Choose a PDF', {bytes, mime: 'application/pdf', name: 'scan.pdf'});

  await pickPdf(Buffer.alloc(MAX_FILE_BYTES + 1, '%PDF-'));
  await expect(page.getByRole('alert')).toContainText('larger than 20 MB');

  await pickPdf(Buffer.from('<html></html>'));
  await expect(page.getByRole('alert')).toContainText('not a PDF');
});

test('family see a result only while the admin shares it', async ({openDevice, home}) => {
  await addResult(home);
  const family = await openDevice(home.family);
  const admin = await openDevice(home.admin, {path: getResultsPath(home)});
  const checkbox = admin.getByRole('checkbox', {name: 'Share with family'});
  await expect(getText(family, 'No photos yet')).toBeVisible();
  await expect(getText(family, 'Blood count')).toHaveCount(0);

  await checkbox.click();
  await expectPdfOpens(family);
  await expect(checkbox).toBeChecked();

  await checkbox.click();
  await expect(getText(family, 'This result is not available')).toBeVisible();
});

test('a nurse withdraws a result that they filed by mistake', async ({openDevice, home}) => {
  await addResult(home);
  const page = await openDevice(home.nurse, {path: getResultsPath(home)});
  await page.getByRole('button', {name: 'Blood count'}).click();

  await clickButton(page, 'Withdraw');
  await clickButton(page.getByRole('dialog'), 'Withdraw');

  await expect(getText(page, 'No results yet')).toBeVisible();
});
