import type {Role} from '../../../domain/access/rights';
import {Refusal} from '../../../domain/calls/refusal';
import {RESIDENTS} from '../../../domain/residents/resident';
import {type FacilityOperation, requireDocument} from '../store/operation';

/** Returns the links to store: at least one resident of this facility for family, none for staff. */
export const resolveResidentLinks = async (
  operation: FacilityOperation,
  role: Role,
  residentIds: string[],
): Promise<string[]> => {
  if (role !== 'family') {
    return [];
  }
  if (residentIds.length === 0) {
    throw new Refusal('invalid-argument', 'familyNeedsResident', {field: 'residentIds'});
  }
  await Promise.all(residentIds.map(id => requireDocument(operation, RESIDENTS, id)));
  return [...new Set(residentIds)];
};
