import {
  buildConversation,
  CONVERSATIONS,
  getCareTeamConversationId,
} from '../../../domain/messages/conversation';
import type {FacilityOperation} from '../store/operation';
import {lockRoster} from './roster';

/** Reads one document per operation, however many residents the operation admits. */
export const createCareTeamConversation = async (
  {changes, facility}: FacilityOperation,
  residentId: string,
): Promise<void> => {
  const {staffIds} = await lockRoster(changes, facility.id);
  changes.save(
    CONVERSATIONS,
    buildConversation({
      id: getCareTeamConversationId(residentId),
      facilityId: facility.id,
      kind: 'careTeam',
      residentId,
      memberIds: staffIds,
      participantIds: [],
      familyIds: [],
    }),
  );
};
