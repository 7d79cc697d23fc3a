import {compact} from 'es-toolkit';

import {type ResidentProfile, residentProfileSchema} from '../residents/calls';
import {normalizeDigits} from '../text/numbers';
import type {LocalDate} from '../time/localDate';
import {parseAllergyCells} from './allergyCell';
import type {ImportProblem} from './calls';
import type {ColumnFields, ImportField} from './columns';
import {type DateOrder, parseDateCell} from './dateCell';
import {isGarbledName, isGarbledText} from './garbledText';
import type {SheetRow} from './sheet';

/** Makes a two-digit birth year of 26 mean 1926, not 2026. */
const MIN_RESIDENT_AGE = 18;
const MAX_EXCERPT_LENGTH = 60;

export type RowContext = {
  columns: ColumnFields;
  /** 0 if the sheet has no header row. */
  headingCount: number;
  dateOrder: DateOrder | null;
  today: LocalDate;
};

/** `profile` is null if and only if `problems` is not empty. */
export type ParsedRow = {
  rowNumber: number;
  profile: ResidentProfile | null;
  problems: ImportProblem[];
};

type DateResult = {date?: LocalDate; reason?: string};

export const buildExcerpt = (text: string): string =>
  text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;

const listFieldCells = (row: SheetRow, columns: ColumnFields, field: ImportField): string[] =>
  columns.flatMap((column, index) => (column === field ? (row.cells[index] ?? '') : []));

export const getFieldText = (row: SheetRow, columns: ColumnFields, field: ImportField): string =>
  compact(listFieldCells(row, columns, field)).join('\n');

/** Keeps leading zeros, and drops the `.0` that numeric exports append. */
const normalizeRoom = (cell: string): string =>
  normalizeDigits(cell.normalize('NFKC')).replace(/^(\d+)\.0$/, '$1');

const resolveDate = (cell: string, minAge: number, {dateOrder, today}: RowContext): DateResult => {
  if (!cell) {
    return {};
  }
  const candidates = parseDateCell(cell, Number(today.slice(0, 4)) - minAge);
  const dependsOnOrder = candidates.dmy !== candidates.mdy;
  if (dependsOnOrder && !dateOrder) {
    return {reason: 'ambiguousDate'};
  }
  const date = candidates[dateOrder ?? 'dmy'];
  if (!date) {
    return {reason: dependsOnOrder ? 'dateOrderMismatch' : 'unreadableDate'};
  }
  return date > today ? {reason: 'futureDate'} : {date};
};

/** A stray quote or separator shifts cells, so no field of such a row can be trusted. */
const findStructuralReason = (row: SheetRow, {headingCount}: RowContext): string | null => {
  if (row.hasQuoteError) {
    return 'unclosedQuote';
  }
  return headingCount > 0 && row.cells.slice(headingCount).some(Boolean) ? 'extraCells' : null;
};

export const parseResidentRow = (row: SheetRow, context: RowContext): ParsedRow => {
  const {rowNumber} = row;
  const getText = (field: ImportField): string => getFieldText(row, context.columns, field);
  const getLine = (field: ImportField): string => getText(field).replace(/\s+/g, ' ');
  const fullName =
    getLine('fullName') || compact([getLine('firstName'), getLine('lastName')]).join(' ');

  const buildProblem = (field: ImportField | null, reason: string): ImportProblem => ({
    rowNumber,
    fullName: buildExcerpt(fullName),
    field,
    value: field ? buildExcerpt(getLine(field)) : '',
    reason,
  });

  const structuralReason = findStructuralReason(row, context);
  if (structuralReason) {
    return {rowNumber, profile: null, problems: [buildProblem(null, structuralReason)]};
  }

  const garbledField = isGarbledName(fullName)
    ? 'fullName'
    : compact(context.columns).find(field => isGarbledText(getText(field)));
  if (garbledField) {
    return {rowNumber, profile: null, problems: [buildProblem(garbledField, 'garbledText')]};
  }

  const birth = resolveDate(getLine('birthDate'), MIN_RESIDENT_AGE, context);
  const admission = resolveDate(getLine('admittedAt'), 0, context);
  const {data: profile, error} = residentProfileSchema.safeParse({
    fullName,
    birthDate: birth.date,
    room: normalizeRoom(getLine('room')),
    unit: getLine('unit'),
    ...parseAllergyCells(listFieldCells(row, context.columns, 'allergies')),
    history: getText('history'),
    emergencyNotes: getText('emergencyNotes'),
    admittedAt: admission.date ?? context.today,
  });

  const reasonByField = new Map(
    error?.issues.map(issue => [issue.path[0] as ImportField, issue.message]),
  );
  if (birth.reason) {
    reasonByField.set('birthDate', birth.reason);
  }
  if (admission.reason) {
    reasonByField.set('admittedAt', admission.reason);
  }
  const problems = [...reasonByField].map(([field, reason]) => buildProblem(field, reason));
  return {rowNumber, profile: profile && problems.length === 0 ? profile : null, problems};
};
