import {createInvoice} from '../support/invoices';
import {
  chooseOption,
  clickButton,
  clickTab,
  fillField,
  getText,
  selectFromList,
} from './support/device';
import {captureSharedFile, readPreviewText} from './support/documents';
import {expect, test} from './support/fixtures';

const getInvoiceRows = page => page.getByRole('button', {name: '€'});

test('an admin types and issues an invoice, after correcting a price', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.admin, {path: '/billing'});
  await expect(getText(page, /^No invoices$/)).toBeVisible();
  await clickButton(page, 'New invoice');
  await selectFromList(page, 'Resident', 'Fatima');
  await fillField(page, 'Description', 'Accommodation');
  await fillField(page, 'Quantity', '31');
  await fillField(page, 'Unit price (EUR)', '78,455');
  await chooseOption(page, 'Issued');
  await clickButton(page, 'Issue the invoice');
  await expect(getText(page, 'more decimals than the currency allows')).toBeVisible();

  await fillField(page, 'Unit price (EUR)', '78,45');
  await clickButton(page, 'Issue the invoice');

  await expect(getInvoiceRows(page)).toHaveText([/Fatima Benaïssa.*€2,431\.95.*2027-0001.*Issued/]);
});

test('a draft whose deductions exceed its charges is refused with the cause', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.admin, {path: `/invoices/${await createInvoice(home)}`});
  await clickButton(page, 'Edit');
  await clickButton(page, 'Add a line');
  const newLine = page.getByRole('group', {name: 'Line 3'});
  await fillField(newLine, 'Description', 'Deposit');
  await fillField(newLine, 'Unit price (EUR)', '-3000');
  await clickButton(page, 'Save the draft');
  await expect(getText(page, 'The deductions are larger than the charges.')).toBeVisible();

  await fillField(newLine, 'Unit price (EUR)', '-300');
  await clickButton(page, 'Save the draft');

  await expect(getText(page, '1 × -€300.00')).toBeVisible();
});

test('a month is billed by copying last month and issuing all', async ({openDevice, home}) => {
  await createInvoice(home, {month: '2026-12', dueDate: '2026-12-15', status: 'paid'});
  const page = await openDevice(home.admin, {path: '/billing'});

  await clickButton(page, 'Copy last month');
  await clickButton(page, 'Create the drafts');
  await clickButton(page, 'Done');
  await clickButton(page, 'Issue all (1)');
  await clickButton(page.getByRole('dialog'), 'Issue all (1)');

  await expect(getInvoiceRows(page).filter({hasText: 'January 2027'})).toHaveText([
    /€2,621\.98.*2027-0002.*Issued/,
  ]);
});

test('the unpaid tile opens a list of its length, which a payment shortens', async ({
  openDevice,
  home,
}) => {
  for (const status of ['issued', 'issued', 'paid', 'draft']) {
    await createInvoice(home, {status});
  }
  const page = await openDevice(home.admin);
  await clickButton(page, '2 Unpaid invoices');
  await expect(getInvoiceRows(page)).toHaveCount(2);

  await getInvoiceRows(page).first().click();
  await clickButton(page, 'Mark as paid');
  await clickButton(page, 'Back');

  await expect(getInvoiceRows(page)).toHaveCount(1);
  await expect(getText(page, 'Outstanding · 1 invoice')).toBeVisible();
});

test('the overdue filter keeps the issued invoices past their due date', async ({
  openDevice,
  home,
}) => {
  await createInvoice(home, {status: 'issued', dueDate: '2027-01-10'});
  await createInvoice(home, {status: 'issued', dueDate: '2027-01-11'});
  const page = await openDevice(home.admin, {path: '/billing'});

  await selectFromList(page, 'Status', 'Overdue');

  await expect(getInvoiceRows(page)).toHaveText([/2027-0001.*Overdue/]);
});

test('an admin exports the invoices as CSV', async ({openDevice, home}) => {
  await createInvoice(home, {status: 'issued'});
  const page = await openDevice(home.admin, {path: '/billing'});
  await clickButton(page, 'Export for the accountant');

  const {fileName, content} = await captureSharedFile(page, 'Export as CSV');

  expect(fileName).toBe('Invoices_2026-12-01_2027-01-11.csv');
  expect(content.toString()).toContain('2027-0001,2027-01-11,Fatima Benaïssa');
});

test('family see issued invoices but no draft, and open the PDF', async ({openDevice, home}) => {
  await createInvoice(home);
  await createInvoice(home, {status: 'issued'});
  const page = await openDevice(home.family);
  await clickTab(page, 'Billing');
  await expect(getInvoiceRows(page)).toHaveText([/2027-0001/]);

  await getInvoiceRows(page).click();
  await clickButton(page, 'Open the PDF');

  expect(await readPreviewText(page)).toContain('Invoice 2027-0001');
});
