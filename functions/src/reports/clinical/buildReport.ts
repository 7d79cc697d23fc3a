import {sortBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import {countDoses} from '../../../../domain/doses/doseSummary';
import type {DisplayState} from '../../../../domain/doses/doseTiming';
import {queryNotesInPeriod} from '../../../../domain/notes/queries';
import {buildReportCall} from '../../../../domain/reports/calls';
import {getPeriod, type Period} from '../../../../domain/reports/period';
import {
  queryFacilityDosesInPeriod,
  queryFacilityNotesInPeriod,
  queryFacilityReadingsInPeriod,
  queryPrnEntriesInPeriod,
} from '../../../../domain/reports/queries';
import type {FacilityScope} from '../../../../domain/store/query';
import {queryReadingsInPeriod} from '../../../../domain/vitals/queries';
import type {VitalReading} from '../../../../domain/vitals/vitalReading';
import {handleMemberCall} from '../../calls/handler';
import {addFigures, addHeading, addParagraph} from '../../pdf/blocks';
import {addCharts} from '../../pdf/chart';
import type {PdfWriter} from '../../pdf/pdfWriter';
import {addTable} from '../../pdf/table';
import {FONT_SIZES} from '../../pdf/theme';
import {countDocuments} from '../../store/reads';
import {addListing, addNothingRecorded} from '../addListing';
import {buildResidentsPdf} from '../buildResidentsPdf';
import {buildDoseTable, buildPrnTable} from '../doses/doseTables';
import {STATE_TONES} from '../doses/doseText';
import {loadDoses, type PrintedDose} from '../doses/loadDoses';
import {readRecords} from '../readRecords';
import {buildNoteTable, buildReadingTable} from './recordTables';
import {buildVitalCharts} from './vitalCharts';

/** Far above a typical note, so that a part of long notes still fits in one answer. */
const ESTIMATED_LINES_PER_NOTE = 20;
const ESTIMATED_LINES_PER_SECTION = 50;

const estimateRecordLines = async (
  firestore: Firestore,
  scope: FacilityScope & Period,
): Promise<number> => {
  const [doseCount, readingCount, noteCount] = await Promise.all([
    countDocuments(firestore, queryFacilityDosesInPeriod(scope)),
    countDocuments(firestore, queryFacilityReadingsInPeriod(scope)),
    countDocuments(firestore, queryFacilityNotesInPeriod(scope)),
  ]);
  return doseCount + readingCount + noteCount * ESTIMATED_LINES_PER_NOTE;
};

const addVitals = (pdf: PdfWriter, readings: VitalReading[], period: Period): void => {
  const {wording} = pdf;
  addHeading(pdf, wording.terms.residents.tabs.vitals);
  if (readings.length === 0) {
    addNothingRecorded(pdf);
    return;
  }
  addCharts(pdf, buildVitalCharts(wording, readings, period));
  addParagraph(pdf, wording.terms.pdf.vitalChartKey, {size: FONT_SIZES.small, color: 'muted'});
  addTable(pdf, buildReadingTable(wording, readings));
};

const addDoseLog = (pdf: PdfWriter, doses: PrintedDose[], now: Date): void => {
  const {terms} = pdf.wording;
  const counts = countDoses(doses, now);
  const stateFigures = (Object.keys(STATE_TONES) as DisplayState[]).map(state => ({
    label: terms.doses.states[state],
    value: String(counts[state]),
    tone: STATE_TONES[state],
  }));
  addHeading(pdf, terms.pdf.doseLog);
  addFigures(pdf, [
    ...stateFigures,
    {label: terms.billing.fields.total, value: String(counts.total), tone: 'violet'},
  ]);
  addTable(pdf, buildDoseTable(pdf.wording, doses, now));
};

export const buildReport = handleMemberCall(buildReportCall, (input, context) => {
  const {facility, now} = context;
  const {firestore} = context.dependencies;
  const period = getPeriod(input.period, input.startDate, facility.timezone);

  return buildResidentsPdf(context, input, {
    getTitle: ({terms}) => terms.reports.kinds.clinicalReport.title,
    period,
    estimateLineCount: async residentCount =>
      residentCount * ESTIMATED_LINES_PER_SECTION +
      (await estimateRecordLines(firestore, {...period, facilityId: facility.id})),
    loadRecords: async batch => {
      const [readings, doses, prnEntries, notes] = await Promise.all([
        readRecords(batch, {
          queryResident: queryReadingsInPeriod,
          queryFacility: queryFacilityReadingsInPeriod,
        }),
        loadDoses(batch),
        readRecords(batch, {queryResident: queryPrnEntriesInPeriod}),
        readRecords(batch, {
          queryResident: queryNotesInPeriod,
          queryFacility: queryFacilityNotesInPeriod,
        }),
      ]);
      return {readings, doses, prnEntries, notes: sortBy(notes, ['createdAt'])};
    },
    addRecords: (pdf, {readings, doses, prnEntries, notes}) => {
      const {wording} = pdf;
      addVitals(pdf, readings, period);
      addDoseLog(pdf, doses, now);
      addListing(pdf, wording.terms.pdf.prnDoses, buildPrnTable(wording, prnEntries));
      addListing(pdf, wording.terms.residents.tabs.notes, buildNoteTable(wording, notes));
    },
  });
});
