import {range} from 'es-toolkit';
import Papa from 'papaparse';

import {AUDIT_EVENTS} from '../../domain/audit/auditEvent';
import {BILLING_SUMMARIES} from '../../domain/billing/billingSummary';
import {
  buildInvoicePdfCall,
  copyInvoicesCall,
  exportInvoicesCall,
  issueInvoicesCall,
  saveBillingSettingsCall,
  setInvoiceStatusCall,
} from '../../domain/billing/calls';
import {INVOICES} from '../../domain/billing/invoice';
import {DEVICE_TOKENS} from '../../domain/notifications/deviceToken';
import {saveResidentCall, setResidentStatusCall} from '../../domain/residents/calls';
import {createInvoice} from '../support/invoices';
import {readPdf} from '../support/pdfText';
import {createEmail, RESIDENT_PROFILE} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';
import {parseParisTime, TIMEZONE} from '../support/time';

const SETTINGS = {
  address: '12 rue des Cèdres',
  taxNumber: 'FR00 123',
  paymentInstructions: 'IBAN FR00 4567',
};

const server = setUpTestServer();
let home;

const callAsAdmin = (call, input) => server.call(home.admin, call, input);
const setStatus = (invoiceId, status) => callAsAdmin(setInvoiceStatusCall, {invoiceId, status});
const getInvoice = invoiceId => server.get(INVOICES, invoiceId);
const createDrafts = count => Promise.all(range(count).map(() => createInvoice(home)));
const issueInvoice = (overrides = {}) => createInvoice(home, {status: 'issued', ...overrides});

const listDocuments = collection =>
  server.list({collection, filters: [['facilityId', '==', home.admin.facilityId]]});

const listNumbers = async () => (await listDocuments(INVOICES)).map(({number}) => number).sort();

const addResident = async fullName =>
  (await callAsAdmin(saveResidentCall, {...RESIDENT_PROFILE, fullName})).residentId;

const dischargeResident = () =>
  callAsAdmin(setResidentStatusCall, {residentId: home.residentId, status: 'discharged'});

const addRelative = (residentId = home.residentId) =>
  server.addMember(home.admin, {
    role: 'family',
    email: createEmail(),
    displayName: 'Karim Benaïssa',
    residentIds: [residentId],
  });

// Numbers and totals belong to a facility, so each test gets its own, with an admin only.
beforeEach(async () => {
  server.setNow(parseParisTime('07:00'));
  const admin = await server.createFacility(createEmail(), {
    name: 'Cedar House',
    displayName: 'Hélène Marchand',
    timezone: TIMEZONE,
    currency: 'EUR',
  });
  home = {server, admin};
  home.residentId = await addResident('Fatima Benaïssa');
});

describe('numbers', () => {
  test('60 drafts issued at once, and then again, get 2027-0001 to 2027-0060 once each', async () => {
    const invoiceIds = await createDrafts(60);
    const issueConcurrently = () => Promise.all(invoiceIds.map(id => setStatus(id, 'issued')));

    await issueConcurrently();
    await issueConcurrently();

    expect(await listNumbers()).toEqual(
      range(1, 61).map(number => `2027-${String(number).padStart(4, '0')}`),
    );
  });

  test('two concurrent "issue all" calls number each draft once, in the given order', async () => {
    const invoiceIds = await createDrafts(3);
    await Promise.all(range(2).map(() => callAsAdmin(issueInvoicesCall, {invoiceIds})));
    const invoices = await Promise.all(invoiceIds.map(getInvoice));
    expect(invoices.map(({number}) => number)).toEqual(['2027-0001', '2027-0002', '2027-0003']);
  });

  test('a voided invoice keeps its number, and the next one continues after it', async () => {
    await setStatus(await issueInvoice(), 'void');
    await issueInvoice();
    expect(await listNumbers()).toEqual(['2027-0001', '2027-0002']);
  });

  test('a voided draft is deleted and uses no number', async () => {
    await setStatus(await createInvoice(home), 'void');
    await issueInvoice();
    expect(await listNumbers()).toEqual(['2027-0001']);
  });

  test('numbering restarts at the new year of the home', async () => {
    await issueInvoice();
    server.setNow(new Date('2027-12-31T23:30Z'));
    await issueInvoice();
    expect(await listNumbers()).toEqual(['2027-0001', '2028-0001']);
  });
});

describe('statuses', () => {
  test('an edit replaces the lines and total of a draft', async () => {
    const invoiceId = await createInvoice(home);
    await createInvoice(home, {invoiceId, lines: [{label: 'Outing', qty: 0.5, unitPrice: 201}]});
    expect(await listDocuments(INVOICES)).toMatchObject([{status: 'draft', total: 101}]);
  });

  test('an issued invoice cannot be edited', async () => {
    await expect(createInvoice(home, {invoiceId: await issueInvoice()})).rejects.toMatchObject({
      reason: 'invoiceIssued',
    });
  });

  test.each([
    ['issued', 'draft'],
    ['paid', 'void'],
    ['void', 'issued'],
  ])('%s cannot become %s', async (from, to) => {
    const invoiceId = await issueInvoice();
    await setStatus(invoiceId, from);
    await expect(setStatus(invoiceId, to)).rejects.toMatchObject({code: 'failed-precondition'});
  });

  test('the history has each status with its time and author', async () => {
    const invoiceId = await issueInvoice();
    server.setNow(parseParisTime('09:00'));
    await setStatus(invoiceId, 'paid');
    expect((await getInvoice(invoiceId)).history).toMatchObject([
      {status: 'draft'},
      {status: 'issued'},
      {status: 'paid', at: parseParisTime('09:00'), memberName: 'Hélène Marchand'},
    ]);
  });

  test('the summary counts issued invoices only', async () => {
    await createInvoice(home);
    await createInvoice(home, {status: 'paid'});
    await setStatus(await issueInvoice(), 'void');
    await setStatus(await issueInvoice(), 'paid');
    await setStatus(await createInvoice(home, {status: 'paid'}), 'issued');
    expect(await listDocuments(BILLING_SUMMARIES)).toMatchObject([
      {unpaidCount: 1, outstandingByCurrency: {EUR: 262198}},
    ]);
  });

  test.each([
    ['a fraction of a minor unit', 100.5, 'lines.0.unitPrice'],
    ['a negative total', -100, 'lines'],
  ])('%s is refused at its field', async (_description, unitPrice, field) => {
    await expect(
      createInvoice(home, {lines: [{label: 'Outing', qty: 1, unitPrice}]}),
    ).rejects.toMatchObject({code: 'invalid-argument', details: {field}});
  });

  test('a former resident can get a final invoice', async () => {
    await dischargeResident();
    expect(await getInvoice(await issueInvoice())).toMatchObject({number: '2027-0001'});
  });
});

describe('copying last month', () => {
  const copyToFebruary = (options = {}) =>
    callAsAdmin(copyInvoicesCall, {month: '2027-02', dueDate: '2027-02-15', ...options});

  const listDrafts = async () =>
    (await listDocuments(INVOICES)).filter(invoice => invoice.status === 'draft');

  test('drafts one copy, however many calls race', async () => {
    await issueInvoice();
    await Promise.all(range(3).map(() => copyToFebruary()));
    expect(await listDrafts()).toMatchObject([
      {month: '2027-02', dueDate: '2027-02-15', total: 262198, number: null},
    ]);
  });

  test('adjusts only the quantities that equal the days of the month', async () => {
    const lines = [31, 2].map(qty => ({label: 'Service', qty, unitPrice: 100}));
    await issueInvoice({lines});
    await copyToFebruary({adjustsDayCounts: true});
    expect(await listDrafts()).toMatchObject([{lines: [{qty: 28}, {qty: 2}], total: 3000}]);
  });

  test('skips a former resident', async () => {
    await issueInvoice();
    await dischargeResident();
    expect(await copyToFebruary()).toMatchObject({draftedCount: 0, unbilledNames: []});
  });

  test('names a resident whose only invoice is void as unbilled', async () => {
    await setStatus(await issueInvoice(), 'void');
    expect(await copyToFebruary()).toMatchObject({
      draftedCount: 0,
      unbilledNames: ['Fatima Benaïssa'],
    });
  });
});

describe('the PDF', () => {
  const buildPdf = (invoiceId, caller = home.admin) =>
    server.call(caller, buildInvoicePdfCall, {invoiceId, language: 'fr'});

  const readLines = async invoiceId => (await readPdf((await buildPdf(invoiceId)).pdfBase64)).lines;

  test('has the number, lines, total and the details of the home', async () => {
    await callAsAdmin(saveBillingSettingsCall, SETTINGS);
    expect(await readLines(await issueInvoice())).toEqual(
      expect.arrayContaining([
        'Facture 2027-0001',
        '12 rue des Cèdres',
        'Numéro fiscal : FR00 123',
        'Accommodation 31 78,45 € 2 431,95 €',
        'Total 2 621,98 €',
        'IBAN FR00 4567',
      ]),
    );
  });

  test('keeps the address that it was issued with', async () => {
    await callAsAdmin(saveBillingSettingsCall, SETTINGS);
    const invoiceId = await issueInvoice();
    await callAsAdmin(saveBillingSettingsCall, {...SETTINGS, address: '3 quai Neuf'});
    expect(await readLines(invoiceId)).toContain('12 rue des Cèdres');
  });

  test('of a void invoice asks for no payment', async () => {
    await callAsAdmin(saveBillingSettingsCall, SETTINGS);
    const invoiceId = await issueInvoice();
    await setStatus(invoiceId, 'void');
    const lines = await readLines(invoiceId);
    expect(lines).toContain('Annulée. Aucune somme n’est due sur cette facture.');
    expect(lines).not.toContain('IBAN FR00 4567');
  });

  test('of a draft is refused to family', async () => {
    await expect(buildPdf(await createInvoice(home), await addRelative())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('is refused to the family of another resident', async () => {
    const otherRelative = await addRelative(await addResident('Marcel Dubreuil'));
    await expect(buildPdf(await issueInvoice(), otherRelative)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('is audited', async () => {
    const invoiceId = await issueInvoice();
    await buildPdf(invoiceId);
    expect(await listDocuments(AUDIT_EVENTS)).toContainEqual(
      expect.objectContaining({action: 'buildInvoicePdf', documentId: invoiceId}),
    );
  });
});

describe('the CSV export', () => {
  const exportCsv = async language => {
    const input = {fromDate: '2027-01-01', toDate: '2027-01-11', language};
    const {csvBase64} = await callAsAdmin(exportInvoicesCall, input);
    return Buffer.from(csvBase64, 'base64').toString();
  };

  test('in French has a byte order mark, semicolons and decimal commas', async () => {
    await createInvoice(home, {status: 'paid'});
    expect((await exportCsv('fr')).split('\r\n')).toEqual([
      expect.stringMatching(/^\uFEFFNuméro;/),
      '2027-0001;2027-01-11;Fatima Benaïssa;2027-01;2027-01-25;Payée;2027-01-11;2621,98;EUR',
    ]);
  });

  test.each(['=1+1', '@SUM(1)\nx'])('keeps the name %j as text', async name => {
    await issueInvoice({residentId: await addResident(name)});
    const {data} = Papa.parse(await exportCsv('en'), {header: true});
    expect(data).toMatchObject([{Resident: `'${name}`}]);
  });

  test('leaves out drafts', async () => {
    await createInvoice(home);
    await expect(exportCsv('en')).rejects.toMatchObject({reason: 'noInvoicesToExport'});
  });
});

test('only the linked family is notified, once, when an invoice is issued', async () => {
  const sendEach = jest.fn(async () => ({responses: []}));
  server.dependencies.pushSender = {sendEach};
  const relatives = {
    linked: await addRelative(),
    unlinked: await addRelative(await addResident('Marcel Dubreuil')),
  };
  for (const [token, {facilityId, memberId}] of Object.entries(relatives)) {
    const device = {facilityId, memberId, token, language: 'en'};
    await server.dependencies.firestore.collection(DEVICE_TOKENS.path).add(device);
  }

  const invoiceId = await createInvoice(home);
  for (const status of ['issued', 'issued', 'paid', 'issued']) {
    await setStatus(invoiceId, status);
  }

  expect(sendEach.mock.calls.flat(2)).toMatchObject([
    {
      token: 'linked',
      notification: {title: 'New invoice'},
      data: {link: `laylak://invoices/${invoiceId}`},
    },
  ]);
});
