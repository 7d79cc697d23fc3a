import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {defineText} from '../calls/fields';
import {Refusal} from '../calls/refusal';
import {residentProfileSchema} from '../residents/calls';
import {IMPORT_FIELDS} from './columns';
import {DATE_ORDERS} from './dateCell';
import {MAX_COLUMN_COUNT} from './sheet';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 2000;

const MAX_BASE64_LENGTH = Math.ceil(MAX_IMPORT_BYTES / 3) * 4;
const MAX_FILE_NAME_LENGTH = 255;

const assignedFieldSchema = z.enum(IMPORT_FIELDS).nullable();

const importRowSchema = residentProfileSchema.extend({
  rowNumber: z.int(),
  /** `existing` matches a stored resident, and `repeated` an earlier row of the file. */
  status: z.enum(['new', 'existing', 'repeated']),
});

const importProblemSchema = z.object({
  /** Null for a problem of the whole file, which blocks the import. */
  rowNumber: z.int().nullable(),
  fullName: z.string(),
  field: assignedFieldSchema,
  value: z.string(),
  reason: z.string(),
});

const importOptionsSchema = z.object({
  /** The field of each column by index. Null ignores the column. */
  columns: z.array(assignedFieldSchema).max(MAX_COLUMN_COUNT).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  sheetName: z.string().max(MAX_FILE_NAME_LENGTH).optional(),
});

const importPreviewSchema = z.object({
  rows: z.array(importRowSchema),
  problems: z.array(importProblemSchema),
  columns: z.array(
    z.object({heading: z.string(), example: z.string(), field: assignedFieldSchema}),
  ),
  /** Set if the file's dates do not settle their own order, even when `dateOrder` is given. */
  ambiguousDate: z.string().nullable(),
  sheetName: z.string(),
  sheetNames: z.array(z.string()),
});

export type ImportRow = z.output<typeof importRowSchema>;
export type ImportProblem = z.output<typeof importProblemSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importResidentsCall = defineMemberCall({
  name: 'importResidents',
  right: 'admitResidents',
  rateLimit: {callCount: 120, windowMinutes: 60},
  isLongRunning: true,
  input: importOptionsSchema.extend({
    fileBase64: z.string().max(MAX_BASE64_LENGTH, {error: 'importTooLarge'}),
    fileName: defineText(MAX_FILE_NAME_LENGTH),
    commit: z.boolean(),
  }),
  output: importPreviewSchema.extend({added: z.int()}),
});

export const requireImportableSize = (byteCount: number): void => {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new Refusal('invalid-argument', 'importTooLarge', {field: 'fileBase64'});
  }
};

export const hasFileProblem = ({problems}: ImportPreview): boolean =>
  problems.some(problem => problem.rowNumber === null);

/** Returns the rows that a commit adds: none while the whole file has a problem. */
export const listImportableRows = (preview: ImportPreview): ImportRow[] =>
  hasFileProblem(preview) ? [] : preview.rows.filter(row => row.status === 'new');
