import {compact, groupBy} from 'es-toolkit';

import type {ResidentProfile} from '../residents/calls';
import type {Resident} from '../residents/resident';
import {foldText} from '../text/search';
import type {ImportProblem, ImportRow} from './calls';
import {buildExcerpt, type ParsedRow} from './residentRow';

export type Identity = Pick<Resident, 'fullName' | 'birthDate'>;

/** Equal for the same birth date and name, whatever the name's case, accents or word order. */
export const buildIdentityKey = ({fullName, birthDate}: Identity): string => {
  const words = compact(foldText(fullName).split(/[\s,.،]+/));
  return [birthDate, ...words.sort()].join(' ');
};

export const markDuplicates = (parsedRows: ParsedRow[], residents: Identity[]): ImportRow[] => {
  const statusByKey = new Map<string, ImportRow['status']>(
    residents.map(resident => [buildIdentityKey(resident), 'existing']),
  );
  return parsedRows.flatMap(({rowNumber, profile}) => {
    if (!profile) {
      return [];
    }
    const key = buildIdentityKey(profile);
    const status = statusByKey.get(key) ?? 'new';
    if (status === 'new') {
      statusByKey.set(key, 'repeated');
    }
    return [{...profile, rowNumber, status}];
  });
};

const listFoldedAllergies = ({allergies = []}: ResidentProfile): string[] =>
  allergies.map(foldText);

/** Takes the rows of one person, of which an import saves only the first. */
const dropsAllergy = ([firstRow, ...laterRows]: ImportRow[]): boolean => {
  if (firstRow?.status !== 'new') {
    return false;
  }
  const savedAllergies = listFoldedAllergies(firstRow);
  return laterRows.flatMap(listFoldedAllergies).some(name => !savedAllergies.includes(name));
};

/** Returns a problem for every row of a person whose later row names a further allergy. */
export const listAllergyConflicts = (rows: ImportRow[]): ImportProblem[] =>
  Object.values(groupBy(rows, buildIdentityKey))
    .filter(dropsAllergy)
    .flat()
    .map(({rowNumber, fullName, allergies = []}) => ({
      rowNumber,
      fullName: buildExcerpt(fullName),
      field: 'allergies',
      value: buildExcerpt(allergies.join(', ')),
      reason: 'conflictingAllergies',
    }));
