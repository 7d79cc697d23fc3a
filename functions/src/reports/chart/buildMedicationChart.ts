import {queryActivePrescriptions} from '../../../../domain/prescriptions/queries';
import {buildMedicationChartCall} from '../../../../domain/reports/calls';
import {getPeriod} from '../../../../domain/reports/period';
import {queryPrnEntriesInPeriod} from '../../../../domain/reports/queries';
import {getFirstDate} from '../../../../domain/time/localMonth';
import {handleMemberCall} from '../../calls/handler';
import {addParagraph} from '../../pdf/blocks';
import type {PdfWriter} from '../../pdf/pdfWriter';
import {addTable} from '../../pdf/table';
import {FONT_SIZES} from '../../pdf/theme';
import type {Wording} from '../../wording/createWording';
import {addListing} from '../addListing';
import {buildResidentsPdf} from '../buildResidentsPdf';
import {buildDoseTable, buildPrnTable} from '../doses/doseTables';
import {loadDoses} from '../doses/loadDoses';
import {readRecords} from '../readRecords';
import {EXCEPTION_MARK, isException} from './chartCodes';
import {buildChartGrid, NO_DOSE_MARK} from './chartGrid';
import {
  buildChartLines,
  type ChartContext,
  type ChartRecords,
  selectCurrentOrders,
} from './chartLines';
import {assignInitials, type Signer} from './initials';

/** Gives 100 residents to a part. */
const ESTIMATED_LINES_PER_RESIDENT = 800;

const listSigners = ({doses, prnEntries}: ChartRecords): Signer[] =>
  [...doses.flatMap(dose => dose.entries), ...prnEntries].flatMap(({memberId, memberName}) =>
    memberId === null ? [] : {memberId, memberName: memberName ?? ''},
  );

const describeKey = (
  {terms, interpolate, joinParts}: Wording,
  signers: ReturnType<typeof assignInitials>,
): string => {
  const {chart} = terms.pdf;
  const {states, reasons} = terms.doses;
  const defineSymbol = (symbol: string, meaning: string): string =>
    interpolate('{{symbol}} = {{meaning}}', {symbol, meaning});

  const symbols = joinParts(
    defineSymbol(chart.initials, states.given),
    defineSymbol(chart.codes.refused, states.refused),
    defineSymbol(chart.codes.held, states.held),
    defineSymbol(chart.codes.away, reasons.away),
    defineSymbol(chart.codes.missed, states.missed),
    defineSymbol(EXCEPTION_MARK, chart.seeExceptions),
    defineSymbol(NO_DOSE_MARK, chart.noDose),
    defineSymbol(chart.blank, chart.notYetRecorded),
  );
  const names = joinParts(
    ...signers.map(signer => defineSymbol(signer.initials, signer.memberName)),
  );
  return `${interpolate(chart.key, {symbols})}\n${names}`.trim();
};

const addChart = (pdf: PdfWriter, records: ChartRecords, context: ChartContext): void => {
  const {wording} = pdf;
  const {chart, prnDoses} = wording.terms.pdf;
  const lines = buildChartLines(records, context);
  const signers = assignInitials(listSigners(records));
  const initialsByMemberId = new Map(signers.map(signer => [signer.memberId, signer.initials]));
  const exceptions = records.doses.filter(dose => isException(dose, context.now));

  if (lines.length === 0) {
    addParagraph(pdf, chart.noMedicines);
  } else {
    addTable(pdf, buildChartGrid(lines, {...context, wording, initialsByMemberId}));
    addParagraph(pdf, describeKey(wording, signers), {size: FONT_SIZES.table});
  }
  addListing(pdf, prnDoses, buildPrnTable(wording, records.prnEntries));
  addListing(pdf, chart.exceptions, buildDoseTable(wording, exceptions, context.now));
};

export const buildMedicationChart = handleMemberCall(buildMedicationChartCall, (input, context) => {
  const {facility, now} = context;
  const period = getPeriod('month', getFirstDate(input.month), facility.timezone);
  const chartContext = {facility, period, now};

  return buildResidentsPdf(context, input, {
    getTitle: ({terms}) => terms.reports.kinds.medicationChart.title,
    isLandscape: true,
    period,
    estimateLineCount: async residentCount => residentCount * ESTIMATED_LINES_PER_RESIDENT,
    loadRecords: async batch => {
      const [doses, prnEntries, orders] = await Promise.all([
        loadDoses(batch),
        readRecords(batch, {queryResident: queryPrnEntriesInPeriod}),
        readRecords(batch, {queryResident: queryActivePrescriptions}),
      ]);
      return {doses, prnEntries, orders: selectCurrentOrders(orders, chartContext)};
    },
    addRecords: (pdf, records) => addChart(pdf, records, chartContext),
  });
});
