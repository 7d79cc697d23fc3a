import {z} from 'zod';

// Every validation message is a reason code, so forms and server refusals translate alike.
z.config({
  customError: issue => {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
      return 'required';
    }
    if (issue.code !== 'too_big' && issue.code !== 'too_small') {
      return 'invalid';
    }
    if (issue.origin !== 'string' && issue.origin !== 'array') {
      return 'outOfRange';
    }
    if (issue.code === 'too_small') {
      return 'required';
    }
    return issue.origin === 'string' ? 'tooLong' : 'tooMany';
  },
});

export const MAX_NAME_LENGTH = 120;
export const MAX_REASON_LENGTH = 500;
export const MAX_BODY_LENGTH = 4000;

const isSupportedYear = (isoText: string): boolean => isoText >= '1890' && isoText < '2200';

/** Half of an emoji, as a cut paste leaves it, is not valid UTF-8 and Firestore would refuse it. */
export const replaceLoneSurrogates = (text: string): string =>
  text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, match =>
    match.length === 2 ? match : '\uFFFD',
  );

export const defineText = (maxLength: number) =>
  z.string().trim().max(maxLength).overwrite(replaceLoneSurrogates);

export const defineRequiredText = (maxLength: number) => defineText(maxLength).min(1);

/** A Firestore document id. Excludes path separators and the reserved `__name__` form. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w:-]{0,199}$/);

export const nameField = defineRequiredText(MAX_NAME_LENGTH);

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email('invalidEmail'));

export const dateField = z.iso.date().refine(isSupportedYear, 'outOfRange');

export const monthField = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(isSupportedYear, 'outOfRange');

export const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const instantField = z.iso
  .datetime({offset: true})
  .refine(isSupportedYear, 'outOfRange')
  .transform(text => new Date(text));

export const emptyObject = z.object({});
