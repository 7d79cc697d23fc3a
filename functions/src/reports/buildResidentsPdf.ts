import {chunk, groupBy, mapValues, sortBy, uniqBy} from 'es-toolkit';
import type {z} from 'zod';

import {Refusal} from '../../../domain/calls/refusal';
import {queryRecentDepartures} from '../../../domain/handover/queries';
import type {residentsPdfInput, residentsPdfOutput} from '../../../domain/reports/calls';
import {getPartNumber, getSortKey, planPartBoundaries} from '../../../domain/reports/parts';
import type {Period} from '../../../domain/reports/period';
import {queryActiveResidents} from '../../../domain/residents/queries';
import {type Resident, RESIDENTS} from '../../../domain/residents/resident';
import {MAX_IN_FILTER_SIZE} from '../../../domain/store/query';
import type {MemberContext} from '../calls/handler';
import type {PdfWriter} from '../pdf/pdfWriter';
import {requireDocument} from '../store/operation';
import type {Wording} from '../wording/createWording';
import {addNothingRecorded} from './addListing';
import {addResidentSection} from './addResidentSection';
import {createPdf, type DocumentOptions} from './createPdf';
import type {ResidentBatch} from './readRecords';
import {recordExport} from './recordExport';

type Records = Record<string, {residentId: string}[]>;

/** A document with one section for each resident. */
export type ResidentsDocument<T extends Records> = DocumentOptions & {
  period: Period;
  /** Leaves residents without records out of a document for all residents. */
  omitsEmptySections?: boolean;
  /** Adds residents to a document for all residents, even if they left before `period`. */
  listExtraResidentIds?: () => Promise<string[]>;
  /** Estimates the size of the document for all residents, which decides the number of parts. */
  estimateLineCount: (residentCount: number) => Promise<number>;
  loadRecords: (batch: ResidentBatch) => Promise<T>;
  /** Lays out one resident's share of what `loadRecords` returned. */
  addRecords: (pdf: PdfWriter, records: T) => void;
};

type Input = z.output<typeof residentsPdfInput>;

const selectResidents = async (
  context: MemberContext,
  {residentId, partBoundaries}: Input,
  {period, estimateLineCount, listExtraResidentIds}: Omit<ResidentsDocument<Records>, 'addRecords'>,
): Promise<{residents: Resident[]; boundaries: string[]}> => {
  if (residentId) {
    return {residents: [await requireDocument(context, RESIDENTS, residentId)], boundaries: []};
  }
  const facilityId = context.facility.id;
  const extraIds = (await listExtraResidentIds?.()) ?? [];
  const lists = await Promise.all([
    Promise.all(extraIds.map(id => requireDocument(context, RESIDENTS, id))),
    context.changes.list(queryActiveResidents({facilityId})),
    context.changes.list(queryRecentDepartures({facilityId, since: period.from})),
  ]);
  const residents = sortBy(uniqBy(lists.flat(), getSortKey), [getSortKey]);
  const boundaries =
    partBoundaries ?? planPartBoundaries(residents, await estimateLineCount(residents.length));
  return {residents, boundaries};
};

const formatPeriod = ({formatDate}: Wording, {firstDate, lastDate}: Period): string =>
  firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;

const isEmpty = (records: Records): boolean =>
  Object.values(records).every(list => list.length === 0);

/** Returns a function that selects one resident's share of `records`. */
const indexByResident = <T extends Records>(records: T): ((residentId: string) => T) => {
  const groups = mapValues(records, list => groupBy(list, record => record.residentId));
  return residentId => mapValues(groups, group => group[residentId] ?? []) as T;
};

/** Builds and audits the requested part. */
export const buildResidentsPdf = async <T extends Records>(
  context: MemberContext,
  input: Input,
  document: ResidentsDocument<T>,
): Promise<z.output<typeof residentsPdfOutput>> => {
  const {period, loadRecords, addRecords} = document;
  const {residents, boundaries} = await selectResidents(context, input, document);
  const partCount = boundaries.length + 1;
  if (input.part > partCount) {
    throw new Refusal('invalid-argument', 'outOfRange', {field: 'part'});
  }

  const pdf = createPdf(context, input.language, document);
  const periodText = formatPeriod(pdf.wording, period);
  const partResidents = residents.filter(
    resident => getPartNumber(resident, boundaries) === input.part,
  );
  // Only a size estimated in this call shows that the facility's records fit in memory.
  const isWholeFacility = partCount === 1 && !input.residentId && !input.partBoundaries;
  const batches = isWholeFacility ? [partResidents] : chunk(partResidents, MAX_IN_FILTER_SIZE);

  let sectionCount = 0;
  for (const batchResidents of batches) {
    const batchRecords = await loadRecords({
      firestore: context.dependencies.firestore,
      scope: {...period, facilityId: context.facility.id},
      residentIds: batchResidents.map(resident => resident.id),
      isWholeFacility,
    });
    const selectRecords = indexByResident(batchRecords);
    for (const resident of batchResidents) {
      const records = selectRecords(resident.id);
      const isOptional = document.omitsEmptySections || resident.admittedAt > period.lastDate;
      if (input.residentId || !isOptional || !isEmpty(records)) {
        addResidentSection(pdf, resident, periodText, () => addRecords(pdf, records));
        sectionCount += 1;
      }
    }
  }
  if (sectionCount === 0) {
    const subject = pdf.wording.terms.billing.allResidents;
    pdf.addSection({subject, period: periodText}, () => addNothingRecorded(pdf));
  }

  recordExport(context, residents.find(({id}) => id === input.residentId) ?? null, {
    startDate: period.firstDate,
    endDate: period.lastDate,
    language: input.language,
  });
  return {pdfBase64: await pdf.finish(), parts: partCount, partBoundaries: boundaries};
};
