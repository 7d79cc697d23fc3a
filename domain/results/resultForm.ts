import {z} from 'zod';

import {dateField, MAX_NAME_LENGTH, nameField} from '../calls/fields';
import {fileIdField} from '../media/fileField';
import type {LocalDate} from '../time/localDate';
import {RESULT_KINDS} from './resultFile';

export const buildResultFormSchema = (today: LocalDate) =>
  z.object({
    fileId: fileIdField,
    title: nameField,
    kind: z.enum(RESULT_KINDS),
    resultDate: dateField.refine(date => date <= today, {error: 'futureDate'}),
  });

export const suggestResultTitle = (fileName: string): string =>
  fileName
    .replace(/\.pdf$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH);
