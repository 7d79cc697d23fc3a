import type {Resident} from '../residents/resident';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {LatestVitals} from '../vitals/latestVitals';

/**
 * What linked family may know of a resident, under the resident's id. It has no status.
 * The care team reads its `latestVitals` too.
 */
export type FamilySummary = FacilityDocument &
  Pick<
    Resident,
    'fullName' | 'photoKey' | 'birthDate' | 'room' | 'allergies' | 'allergiesAsked'
  > & {latestVitals: LatestVitals};

export const FAMILY_SUMMARIES = defineCollection<FamilySummary>('familySummaries');

export const buildFamilySummary = (
  resident: Resident,
  latestVitals: LatestVitals,
): FamilySummary => ({
  id: resident.id,
  facilityId: resident.facilityId,
  fullName: resident.fullName,
  photoKey: resident.photoKey,
  birthDate: resident.birthDate,
  room: resident.room,
  allergies: resident.allergies,
  allergiesAsked: resident.allergiesAsked,
  latestVitals,
});
