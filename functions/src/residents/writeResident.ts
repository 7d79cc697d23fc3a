import {buildFamilySummary, FAMILY_SUMMARIES} from '../../../domain/family/familySummary';
import {
  buildResidentCard,
  type Resident,
  RESIDENT_CARDS,
  RESIDENTS,
} from '../../../domain/residents/resident';
import {foldText} from '../../../domain/text/search';
import type {FacilityOperation} from '../store/operation';

/** The one way to change a resident: it also updates the narrower copies that other roles read. */
export const writeResident = (
  {changes}: FacilityOperation,
  fields: Omit<Resident, 'sortName'>,
): Resident => {
  const resident = {...fields, sortName: foldText(fields.fullName)};
  changes.save(RESIDENTS, resident);
  changes.save(RESIDENT_CARDS, buildResidentCard(resident));
  changes.save(FAMILY_SUMMARIES, buildFamilySummary(resident));
  return resident;
};
