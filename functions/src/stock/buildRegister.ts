import {groupBy} from 'es-toolkit';

import {getPeriod, type Period} from '../../../domain/reports/period';
import {buildRegisterCall} from '../../../domain/stock/calls';
import {queryResidentStockEntries} from '../../../domain/stock/queries';
import {
  applyMovement,
  buildRegisterLines,
  type RegisterLine,
  type StockEntry,
} from '../../../domain/stock/stock';
import {handleMemberCall} from '../calls/handler';
import {addParagraph} from '../pdf/blocks';
import type {PdfWriter} from '../pdf/pdfWriter';
import type {Cell, Table} from '../pdf/table';
import {addListing, addNothingRecorded} from '../reports/addListing';
import {buildResidentsPdf} from '../reports/buildResidentsPdf';
import {readAll} from '../store/reads';
import type {Wording} from '../wording/createWording';

const ESTIMATED_LINES_PER_RESIDENT = 100;

const describeLine = (
  {terms, interpolate, joinParts, formatInstant}: Wording,
  line: RegisterLine,
): Cell[] => {
  const isMismatch = line.movement === 'count' && line.quantity !== line.balanceAfter;
  const movement = joinParts(
    interpolate(terms.stock.lines[line.movement], {quantity: line.quantity}),
    isMismatch && terms.prescriptions.alerts.stockMismatch,
    line.note,
  );
  const witness = line.witnessedAt && joinParts(line.witnessName, formatInstant(line.witnessedAt));
  return [
    formatInstant(line.at),
    isMismatch ? {text: movement, color: 'red'} : movement,
    {text: joinParts(String(line.balanceAfter)), isBold: true},
    line.memberName,
    witness ?? {text: terms.stock.witness.waiting, color: 'amber'},
  ];
};

const buildRegisterTable = (wording: Wording, lines: RegisterLine[]): Table => {
  const {columns} = wording.terms.pdf;
  return {
    columns: [
      {heading: columns.dateTime, weight: 4},
      {heading: columns.recorded, weight: 6},
      {heading: columns.balance, weight: 2},
      {heading: columns.by, weight: 4},
      {heading: columns.witness, weight: 7},
    ],
    rows: lines.map(line => ({cells: describeLine(wording, line)})),
  };
};

/** Splits a resident's entries, oldest first, into one register per order that was in use. */
const listRegisters = (entries: StockEntry[], period: Period): RegisterLine[][] =>
  Object.values(groupBy(entries, entry => entry.prescriptionId))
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
    ),
  );
  addParagraph(pdf, wording.interpolate(wording.terms.pdf.balances, {opening, closing}), {
    isBold: true,
  });
};

export const buildRegister = handleMemberCall(buildRegisterCall, (input, context) => {
  const period = getPeriod(input.period, input.startDate, context.facility.timezone);

  return buildResidentsPdf(context, input, {
    getTitle: ({terms}) => terms.reports.kinds.register.title,
    period,
    omitsEmptySections: true,
    estimateLineCount: async residentCount => residentCount * ESTIMATED_LINES_PER_RESIDENT,
    loadRecords: async scope => {
      const entries = await readAll(
        context.dependencies.firestore,
        queryResidentStockEntries(scope),
      );
      return {registers: listRegisters(entries, period)};
    },
    addRecords: (pdf, {registers}) => {
      registers.forEach(lines => addRegister(pdf, lines, period));
      if (registers.length === 0) {
        addNothingRecorded(pdf);
      }
    },
  });
});
