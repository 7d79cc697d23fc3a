import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {defineRequiredText, emptyObject, idField} from '../calls/fields';

const MAX_KEY_LENGTH = 500;

export const withdrawPhotoCall = defineMemberCall({
  name: 'withdrawPhoto',
  right: 'withdrawPhotos',
  input: z.object({photoId: idField}),
  output: emptyObject,
});

export const setResidentPhotoCall = defineMemberCall({
  name: 'setResidentPhoto',
  right: 'editResidents',
  input: z.object({residentId: idField, photoKey: defineRequiredText(MAX_KEY_LENGTH).nullable()}),
  output: emptyObject,
});
