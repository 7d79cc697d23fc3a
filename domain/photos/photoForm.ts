import {z} from 'zod';

import {defineText} from '../calls/fields';
import {fileIdField} from '../media/fileField';
import {MAX_CAPTION_LENGTH} from './photo';

export const photoFormSchema = z.object({
  fileId: fileIdField,
  caption: defineText(MAX_CAPTION_LENGTH),
});
