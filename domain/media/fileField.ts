import {z} from 'zod';

/** A form's reference to its picked file. The bytes stay outside the form's values. */
export const fileIdField = z.string().min(1, {error: 'mediaRequired'});
