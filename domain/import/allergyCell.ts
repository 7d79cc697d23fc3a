import {uniqBy} from 'es-toolkit';

import {splitAllergies} from '../residents/allergies';
import type {Resident} from '../residents/resident';
import {foldText} from '../text/search';

// Matched against the folded letters of one item, without spaces or punctuation.
const NONE_KNOWN_PATTERNS = [
  /^((no|none|nil)(known)?(drug)?(allergy|allergies)?|nka|nkda)$/,
  /^(non|neant|ras|(aucune?|pasd|sans)(allergies?)?(connue?s?)?)$/,
  /^(لا|بدون)(يوجد|توجد|شيء)?(حساسيه)?(معروفه)?$/,
];

const NOT_ASKED_PATTERNS = [
  /^(|na|null|unknown|notknown|notasked|tbc)$/,
  /^(nc|nr|inconnue?s?|nonrenseignee?s?|averifier)$/,
  /^غير(معروفه?|محدده?)$/,
];

const matchesAny = (patterns: RegExp[], item: string): boolean => {
  const letters = foldText(item).replace(/[\s\d.?!#–—؟]/g, '');
  return patterns.some(pattern => pattern.test(letters));
};

const listAnswers = (cell: string): string[] =>
  splitAllergies(cell).filter(item => !matchesAny(NOT_ASKED_PATTERNS, item));

/** An empty cell, a dash or "unknown" means not asked. None known needs a "none" in every cell. */
export const parseAllergyCells = (
  cells: string[],
): Pick<Resident, 'allergies' | 'allergiesAsked'> => {
  const allergies = cells
    .flatMap(listAnswers)
    .filter(item => !matchesAny(NONE_KNOWN_PATTERNS, item));
  const isEveryCellAnswered = cells.length > 0 && cells.every(cell => listAnswers(cell).length > 0);
  return {
    allergies: uniqBy(allergies, foldText),
    allergiesAsked: allergies.length > 0 || isEveryCellAnswered,
  };
};
