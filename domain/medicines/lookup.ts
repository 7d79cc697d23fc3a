import {compact, intersection, memoize} from 'es-toolkit';

import {type Language, LANGUAGES} from '../text/language';
import {foldText} from '../text/search';
import {CROSS_REACTIONS, DRUG_CLASSES, type DrugClass, type Names} from './drugClasses';
import {INGREDIENTS} from './ingredients';

const MIN_SUGGESTION_PREFIX_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

type Substance = {ingredientKeys: string[]; classes: DrugClass[]};

// A slash before a unit, as in "10 mg/ml", separates nothing. Nor does the و of "من وارفارين".
const SUBSTANCE_SEPARATOR =
  /\s(?:and|or|with|et|ou|avec)\s|(?<!من)\s(?=و)|[+&]|\/(?=\s*[^\s\d]{5})/i;

/** A reaction or another remark: in parentheses, or after a colon or a dash. */
const REMARK = /\(.*?\)|(:|\s[-–]\s).*/g;

/** Drops what Arabic attaches to a word ("and", "the") and plural endings: "وبنسلين", "NSAIDs". */
const getStem = (word: string): string => word.replace(/^(و|ب?ال|لل)+/, '').replace(/(s|ات)$/, '');

/** Returns the word stems between spaces, so that `includes` matches whole words only. */
const buildPhrase = (text: string): string => {
  const words = foldText(text).match(/[a-z]+|[\u0621-\u064A]+|\d+/g) ?? [];
  return ` ${compact(words.map(getStem)).join(' ')} `;
};

const listSpellings = (names: Names): string[] => names.flatMap(name => name.split('|'));

const listPhrases = memoize((names: Names): string[] => listSpellings(names).map(buildPhrase));

/** Finds every ingredient and class that a drug's name or an allergy mentions. */
export const identifySubstance = (text: string): Substance => {
  const phrase = buildPhrase(text);
  const isMentioned = (names: Names): boolean =>
    listPhrases(names).some(name => phrase.includes(name));

  const ingredients = INGREDIENTS.filter(ingredient => isMentioned(ingredient.names));
  const namedClasses = (Object.keys(DRUG_CLASSES) as DrugClass[]).filter(name =>
    isMentioned(DRUG_CLASSES[name]),
  );
  const classes = [...namedClasses, ...ingredients.flatMap(ingredient => ingredient.classes)];
  return {
    ingredientKeys: ingredients.map(ingredient => ingredient.key),
    classes: [...classes, ...classes.flatMap(name => CROSS_REACTIONS[name] ?? [])],
  };
};

const isKnownSubstance = (text: string): boolean => {
  const {ingredientKeys, classes} = identifySubstance(text);
  return ingredientKeys.length > 0 || classes.length > 0;
};

/** Lists the parts of `text` that the table lacks, so that a known part cannot hide a misspelled one. */
export const listUnknownSubstances = (text: string): string[] => {
  if (!isKnownSubstance(text)) {
    return [text];
  }
  const parts = text.replace(REMARK, '').split(SUBSTANCE_SEPARATOR);
  return parts.length > 1
    ? compact(parts.map(part => part.trim())).filter(part => !isKnownSubstance(part))
    : [];
};

/** Names outside the table still match when they are spelled alike. */
export const shareIngredient = (first: string, second: string): boolean =>
  foldText(first) === foldText(second) ||
  intersection(identifySubstance(first).ingredientKeys, identifySubstance(second).ingredientKeys)
    .length > 0;

export const conflictsWithAllergy = (drug: string, allergy: string): boolean =>
  shareIngredient(drug, allergy) ||
  buildPhrase(allergy).includes(buildPhrase(drug)) ||
  buildPhrase(drug).includes(buildPhrase(allergy)) ||
  intersection(identifySubstance(drug).classes, identifySubstance(allergy).classes).length > 0;

/** Suggests ingredient names in `language` that begin with `text` in any of the three. */
export const suggestDrugNames = (text: string, language: Language): string[] => {
  const prefix = foldText(text);
  if (
    prefix.length < MIN_SUGGESTION_PREFIX_LENGTH ||
    identifySubstance(text).ingredientKeys.length > 0
  ) {
    return [];
  }
  return INGREDIENTS.filter(({names}) => names.some(name => foldText(name).startsWith(prefix)))
    .flatMap(({names}) => names[LANGUAGES.indexOf(language)]?.split('|')[0] ?? [])
    .slice(0, MAX_SUGGESTION_COUNT);
};
