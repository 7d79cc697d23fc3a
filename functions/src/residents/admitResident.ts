import type {ResidentProfile} from '../../../domain/residents/calls';
import {DEFAULT_PROFILE, type Resident, RESIDENTS} from '../../../domain/residents/resident';
import {getLocalDate} from '../../../domain/time/zone';
import {createDoseSummary} from '../doses/doseChart';
import {createCareTeamConversation} from '../messages/createCareTeamConversation';
import type {FacilityOperation} from '../store/operation';
import {createResident} from './writeResident';

/** Stages a new resident with every document that a resident must have. */
export const admitResident = async (
  operation: FacilityOperation,
  profile: ResidentProfile,
): Promise<Resident> => {
  const {changes, facility, now} = operation;
  const resident = createResident(operation, {
    id: changes.createId(RESIDENTS),
    facilityId: facility.id,
    photoKey: null,
    spo2Scale: 1,
    status: 'active',
    admittedAt: getLocalDate(now, facility.timezone),
    leftAt: null,
    awaySince: null,
    revision: 1,
    ...DEFAULT_PROFILE,
    ...profile,
    allergiesAsked: Boolean(profile.allergiesAsked || profile.allergies?.length),
  });
  createDoseSummary(operation, resident);
  await createCareTeamConversation(operation, resident.id);
  return resident;
};
