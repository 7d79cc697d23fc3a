import {compact} from 'es-toolkit';

/** Anything but digits and Latin or Arabic letters, such as a path or URL separator. */
const UNSAFE_CHARACTERS = /[^0-9A-Za-z\u00C0-\u024F\u0621-\u064A]+/g;

/** File systems allow 255 bytes, and each of these characters takes at most 2. */
const MAX_PART_LENGTH = 30;

/** For example `Invoice_2027-0001.pdf`. */
export const buildFileName = (parts: (string | null | undefined)[], extension: string): string => {
  const safeParts = compact(parts).map(part =>
    part.normalize().replace(UNSAFE_CHARACTERS, ' ').trim().replace(/ /g, '-'),
  );
  return `${safeParts.map(part => part.slice(0, MAX_PART_LENGTH)).join('_')}.${extension}`;
};
