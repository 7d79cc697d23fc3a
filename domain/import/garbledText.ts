/** Replacement and control characters, and the question marks that Excel writes for lost letters. */
const LOST_CHARACTERS = /[\uFFFD\u0080-\u009F]|\?{4}/;

/** Such as `Úáí`. A real word of this length has an unaccented letter. */
const ACCENTED_WORD = /(?<!\p{L})[\u00C0-\u00FF]{3,}(?!\p{L})/u;

/** A question mark, or a non-ASCII character that is neither a letter nor a name's punctuation. */
const INVALID_NAME_CHARACTER = /\?|[^ -~\p{L}\p{M}\p{Nd}\p{Pd}\p{Cf}‘’“”«»´·،]/u;

export const isGarbledText = (text: string): boolean =>
  LOST_CHARACTERS.test(text) || ACCENTED_WORD.test(text);

export const isGarbledName = (name: string): boolean =>
  isGarbledText(name) || INVALID_NAME_CHARACTER.test(name);
