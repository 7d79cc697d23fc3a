const RIGHT_TO_LEFT_LETTER = /[\u05D0-\u05EA\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB50-\uFDFB]/;
const LEFT_TO_RIGHT_LETTER = /[A-Za-zÀ-ÖØ-öø-\u02AF\u0370-\u0481]/;

/** The direction of the first letter in `text`, or null if it has none. */
export const getTextDirection = (text: string): 'ltr' | 'rtl' | null => {
  for (const character of text) {
    if (RIGHT_TO_LEFT_LETTER.test(character)) {
      return 'rtl';
    }
    if (LEFT_TO_RIGHT_LETTER.test(character)) {
      return 'ltr';
    }
  }
  return null;
};
