import {DEMO_PASSWORD} from '../../dev/demo/logins';
import {MAX_IMPORT_ROWS} from '../../domain/import/calls';
import {RESIDENTS} from '../../domain/residents/resident';
import {buildResidentsCsv, buildRowsXml, buildWorkbook} from '../support/spreadsheets';
import {createEmail} from '../support/testHome';
import {
  chooseOption,
  clickButton,
  clickTab,
  fillField,
  getButton,
  getText,
  selectFromList,
} from './support/device';
import {expect, test} from './support/fixtures';
import {chooseImportFile} from './support/importFile';

test('a new home goes from sign-up to 60 imported residents', async ({openDevice}) => {
  const page = await openDevice(null);
  await clickButton(page, 'Set up a new home');
  await fillField(page, 'E-mail', createEmail());
  await fillField(page, 'Choose a password', DEMO_PASSWORD);
  await clickButton(page, 'Create account');
  await fillField(page, 'Name of the home', 'Les Cèdres');
  await fillField(page, 'Your name', 'Claire Morel');
  await selectFromList(page, 'Currency', 'Euro');
  await clickButton(page, 'Create the home');

  await clickButton(page, 'Import from a spreadsheet');
  await chooseImportFile(page, buildResidentsCsv(60));
  await clickButton(page, 'Import 60 residents');

  await expect(getText(page, '60 residents added')).toBeVisible();
  await clickTab(page, 'Home');
  await expect(getButton(page, '60 Residents')).toBeVisible();
});

test('the admin assigns an unknown column and answers the date order before importing', async ({
  openDevice,
  home,
}) => {
  const rows = [
    ['Name', 'Geboren', 'Diet'],
    ['Marcel Dubreuil', '02/11/1941', 'Low salt'],
    ['Fatima Benaïssa', '01/03/1938', ''],
    ['Odette Lemaire', 'unknown', ''],
  ];
  const page = await openDevice(home.admin, {path: '/import'});
  await chooseImportFile(page, buildWorkbook({Residents: buildRowsXml(rows)}));

  await selectFromList(page, /^Geboren/, 'Birth date');
  await chooseOption(page, 'The day');
  await clickButton(page, 'Columns Ignored: Diet');

  await expect(getText(page, 'Row 4 · Odette Lemaire')).toBeVisible();
  await expect(getText(page, 'Already listed: 1')).toBeVisible();
  await clickButton(page, 'Import 1 resident');
  await expect
    .poll(() => home.listDocuments(RESIDENTS, {fullName: 'Marcel Dubreuil'}))
    .toMatchObject([{birthDate: '1941-11-02'}]);
});

test('a file past 2,000 rows is refused with its cause', async ({openDevice, home}) => {
  const page = await openDevice(home.admin, {path: '/import'});

  await chooseImportFile(page, buildResidentsCsv(MAX_IMPORT_ROWS + 1));

  await expect(page.getByRole('alert')).toContainText('more than 2,000 rows');
});
