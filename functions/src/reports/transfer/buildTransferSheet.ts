import {partition} from 'es-toolkit';

import {BILLING_SETTINGS} from '../../../../domain/billing/billingSettings';
import {FAMILY_SUMMARIES} from '../../../../domain/family/familySummary';
import {buildTransferSheetCall} from '../../../../domain/reports/calls';
import {
  type Resident,
  RESIDENTS,
  type ResuscitationWish,
} from '../../../../domain/residents/resident';
import {getAgeInYears, type LocalDate} from '../../../../domain/time/localDate';
import {getLocalDate} from '../../../../domain/time/zone';
import {type LatestVitals, listLatestVitals} from '../../../../domain/vitals/latestVitals';
import {handleMemberCall} from '../../calls/handler';
import {addFigures, addHeading, addNotice, addParagraph} from '../../pdf/blocks';
import type {PdfWriter} from '../../pdf/pdfWriter';
import type {Tone} from '../../pdf/theme';
import {requireDocument} from '../../store/operation';
import {addListing, addNothingRecorded} from '../addListing';
import {addResidentSection} from '../addResidentSection';
import {createPdf} from '../createPdf';
import {describeMeasurement} from '../describeMeasurement';
import {recordExport} from '../recordExport';
import {buildOrderTable, loadTransferOrders} from './transferOrders';

const WISH_TONES: Record<ResuscitationWish, Tone> = {
  attempt: 'green',
  doNotAttempt: 'red',
  unknown: 'amber',
};

const addIdentity = (pdf: PdfWriter, resident: Resident, today: LocalDate): void => {
  const {terms, formatDate, joinParts} = pdf.wording;
  const {fields} = terms.residents;
  const {resuscitation, birthDate, admittedAt} = resident;
  addNotice(pdf, {
    text: joinParts(fields.resuscitation, terms.residents.resuscitation[resuscitation]),
    tone: WISH_TONES[resuscitation],
  });
  addFigures(pdf, [
    {label: fields.birthDate, value: formatDate(birthDate), tone: 'violet'},
    {label: terms.pdf.transfer.age, value: String(getAgeInYears(birthDate, today)), tone: 'violet'},
    {label: fields.admittedAt, value: formatDate(admittedAt), tone: 'violet'},
  ]);
};

const addFreeText = (pdf: PdfWriter, heading: string, text: string): void => {
  addHeading(pdf, heading);
  if (text) {
    addParagraph(pdf, text);
  } else {
    addNothingRecorded(pdf);
  }
};

const addContacts = (pdf: PdfWriter, {contacts}: Resident): void => {
  const {fields, contacts: columns} = pdf.wording.terms.residents;
  addListing(pdf, fields.contacts, {
    columns: [
      {heading: columns.name, weight: 40},
      {heading: columns.relationship, weight: 38},
      {heading: columns.phone, weight: 22},
    ],
    rows: contacts.map(({name, relationship, phone}) => ({cells: [name, relationship, phone]})),
  });
};

const addLatestVitals = (pdf: PdfWriter, latestVitals: LatestVitals): void => {
  const {terms, formatInstant} = pdf.wording;
  const {columns} = terms.pdf;
  addListing(pdf, terms.vitals.latest, {
    columns: [
      {heading: columns.measurement, weight: 40},
      {heading: columns.value, weight: 38},
      {heading: columns.dateTime, weight: 22},
    ],
    rows: listLatestVitals(latestVitals).map(vital => ({
      cells: [
        terms.vitals.types[vital.type],
        describeMeasurement(pdf.wording, vital),
        formatInstant(vital.takenAt),
      ],
    })),
  });
};

export const buildTransferSheet = handleMemberCall(
  buildTransferSheetCall,
  async ({residentId, language}, context) => {
    const {changes, facility, now} = context;
    const [resident, summary, settings, orders] = await Promise.all([
      requireDocument(context, RESIDENTS, residentId),
      changes.get(FAMILY_SUMMARIES, residentId),
      changes.get(BILLING_SETTINGS, facility.id),
      loadTransferOrders(context, residentId),
    ]);
    const [currentOrders, endedOrders] = partition(orders, order => order.isCurrent);

    const pdf = createPdf(context, language, {
      getTitle: ({terms}) => terms.reports.kinds.transferSheet.title,
      homeAddress: settings?.address,
    });
    const {wording} = pdf;
    const {transfer} = wording.terms.pdf;
    const {fields} = wording.terms.residents;
    const addOrders = (heading: string, listedOrders: typeof orders): void =>
      addListing(pdf, heading, buildOrderTable(wording, listedOrders, facility.slotTimes));

    addResidentSection(pdf, resident, wording.formatInstant(now), () => {
      addIdentity(pdf, resident, getLocalDate(now, facility.timezone));
      addFreeText(pdf, fields.emergencyNotes, resident.emergencyNotes);
      addContacts(pdf, resident);
      addFreeText(pdf, fields.history, resident.history);
      addOrders(transfer.currentMedicines, currentOrders);
      if (endedOrders.length > 0) {
        addOrders(transfer.endedMedicines, endedOrders);
      }
      addLatestVitals(pdf, summary?.latestVitals ?? {});
    });
    recordExport(context, resident, {language});
    return {pdfBase64: await pdf.finish()};
  },
);
