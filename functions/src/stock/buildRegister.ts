import {groupBy, uniq} from 'es-toolkit';

import {PRESCRIPTIONS} from '../../../domain/prescriptions/prescription';
import {getPeriod, type Period} from '../../../domain/reports/period';
import {buildRegisterCall} from '../../../domain/stock/calls';
import {
  queryPositiveBalances,
  queryResidentStockEntries,
  queryStockEntriesSince,
} from '../../../domain/stock/queries';
import {
  applyMovement,
  buildRegisterLines,
  isCountMismatch,
  type RegisterLine,
  type StockEntry,
} from '../../../domain/stock/stock';
import {handleMemberCall, type MemberContext} from '../calls/handler';
import {addParagraph} from '../pdf/blocks';
import type {PdfWriter} from '../pdf/pdfWriter';
import type {Cell, Table} from '../pdf/table';
import {addListing, addNothingRecorded} from '../reports/addListing';
import {buildResidentsPdf} from '../reports/buildResidentsPdf';
import {describeAuthor} from '../reports/describeAuthor';
import {readRecords} from '../reports/readRecords';
import {requireDocument} from '../store/operation';
import {readAll} from '../store/reads';
import type {Wording} from '../wording/createWording';

const ESTIMATED_LINES_PER_RESIDENT = 200;

const describeLine = (wording: Wording, line: RegisterLine, heading: string): Cell[] => {
  const {terms, interpolate, joinParts, formatInstant} = wording;
  const isMismatch = isCountMismatch(line);
  const movement = joinParts(
    interpolate(terms.stock.lines[line.movement], {quantity: line.quantity}),
    line.medicineName !== heading && line.medicineName,
    isMismatch && terms.prescriptions.alerts.stockMismatch,
    line.note,
  );
  const witness = line.witnessedAt && joinParts(line.witnessName, formatInstant(line.witnessedAt));
  return [
    formatInstant(line.at),
    isMismatch ? {text: movement, color: 'red'} : movement,
    {text: wording.formatValue(line.balanceAfter), isBold: true},
    describeAuthor(wording, line.memberName, line.firstRecordedByName),
    witness ?? {text: terms.stock.witness.waiting, color: 'amber'},
  ];
};

const buildRegisterTable = (wording: Wording, lines: RegisterLine[], heading: string): Table => {
  const {columns} = wording.terms.pdf;
  return {
    columns: [
      {heading: columns.dateTime, weight: 4},
      {heading: columns.recorded, weight: 6},
      {heading: columns.balance, weight: 2},
      {heading: columns.by, weight: 4},
      {heading: columns.witness, weight: 7},
    ],
    rows: lines.map(line => ({cells: describeLine(wording, line, heading)})),
  };
};

const groupByOrder = <T extends StockEntry>(entries: T[]): T[][] =>
  Object.values(groupBy(entries, entry => entry.prescriptionId));

/** Splits entries, oldest first, into one register per order that was in use. */
const listRegisters = (entries: StockEntry[], period: Period): RegisterLine[][] =>
  groupByOrder(entries)
    .map(orderEntries =>
      buildRegisterLines(
        orderEntries.toReversed(),
        orderEntries.reduce(applyMovement, 0),
      ).reverse(),
    )
    .filter(
      lines => lines.at(-1)?.balanceAfter !== 0 || lines.some(line => line.at >= period.from),
    );

const addRegister = (pdf: PdfWriter, lines: RegisterLine[], period: Period): void => {
  const {wording} = pdf;
  const opening = lines.findLast(line => line.at < period.from)?.balanceAfter ?? 0;
  const {medicineName = '', balanceAfter: closing = 0} = lines.at(-1) ?? {};

  addListing(
    pdf,
    medicineName,
    buildRegisterTable(
      wording,
      lines.filter(line => line.at >= period.from),
      medicineName,
    ),
  );
  addParagraph(pdf, wording.interpolate(wording.terms.pdf.balances, {opening, closing}), {
    isBold: true,
  });
};

/** Stock outlasts a stay: what a former resident left is counted and disposed of afterwards. */
const listResidentIdsWithStock = async (context: MemberContext, since: Date): Promise<string[]> => {
  const {firestore} = context.dependencies;
  const facilityId = context.facility.id;
  const [entries, balances] = await Promise.all([
    readAll(firestore, queryStockEntriesSince({facilityId, since}), ['residentId', 'at']),
    readAll(firestore, queryPositiveBalances({facilityId})),
  ]);
  const stockedOrders = await Promise.all(
    balances.map(({prescriptionId}) => requireDocument(context, PRESCRIPTIONS, prescriptionId)),
  );
  return uniq([...entries, ...stockedOrders].map(({residentId}) => residentId));
};

export const buildRegister = handleMemberCall(buildRegisterCall, (input, context) => {
  const period = getPeriod(input.period, input.startDate, context.facility.timezone);

  return buildResidentsPdf(context, input, {
    getTitle: ({terms}) => terms.reports.kinds.register.title,
    period,
    omitsEmptySections: true,
    listExtraResidentIds: () => listResidentIdsWithStock(context, period.from),
    estimateLineCount: async residentCount => residentCount * ESTIMATED_LINES_PER_RESIDENT,
    loadRecords: async batch => {
      const entries = await readRecords(batch, {queryResident: queryResidentStockEntries});
      return {lines: listRegisters(entries, period).flat()};
    },
    addRecords: (pdf, {lines}) => {
      groupByOrder(lines).forEach(orderLines => addRegister(pdf, orderLines, period));
      if (lines.length === 0) {
        addNothingRecorded(pdf);
      }
    },
  });
});
