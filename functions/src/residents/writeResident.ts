import {buildFamilySummary, FAMILY_SUMMARIES} from '../../../domain/family/familySummary';
import {
  buildResidentCard,
  type Resident,
  RESIDENT_CARDS,
  RESIDENTS,
} from '../../../domain/residents/resident';
import {foldText} from '../../../domain/text/search';
import type {LatestVitals} from '../../../domain/vitals/latestVitals';
import {type FacilityOperation, requireDocument} from '../store/operation';

type ResidentFields = Omit<Resident, 'sortName'>;

const stageResidentDocuments = (
  {changes}: FacilityOperation,
  fields: ResidentFields,
  latestVitals: LatestVitals,
): Resident => {
  const resident = {...fields, sortName: foldText(fields.fullName)};
  changes.save(RESIDENTS, resident);
  changes.save(RESIDENT_CARDS, buildResidentCard(resident));
  changes.save(FAMILY_SUMMARIES, buildFamilySummary(resident, latestVitals));
  return resident;
};

export const createResident = (operation: FacilityOperation, fields: ResidentFields): Resident =>
  stageResidentDocuments(operation, fields, {});

/** The one way to change a resident: it also updates the narrower copies that other roles read. */
export const writeResident = async (
  operation: FacilityOperation,
  fields: ResidentFields,
): Promise<Resident> => {
  const {latestVitals} = await requireDocument(operation, FAMILY_SUMMARIES, fields.id);
  return stageResidentDocuments(operation, fields, latestVitals);
};
