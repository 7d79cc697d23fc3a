import {createHash} from 'node:crypto';

import {uniq, without} from 'es-toolkit';

import {Refusal} from '../../../domain/calls/refusal';
import {MEMBERS} from '../../../domain/members/member';
import {openConversationCall} from '../../../domain/messages/calls';
import {buildConversation, CONVERSATIONS} from '../../../domain/messages/conversation';
import {
  type ConversationTerms,
  resolveConversationTerms,
} from '../../../domain/messages/membership';
import {handleMemberCall} from '../calls/handler';
import {requireDocument} from '../store/operation';
import {requireVisibleResident} from './requireVisibleResident';
import {lockRoster} from './roster';

const CONVERSATION_ID_LENGTH = 32;

/** A member who moves between staff and family gets new threads, not those of their old role. */
const getConversationId = (memberIds: string[], terms: ConversationTerms): string =>
  createHash('sha256')
    .update(JSON.stringify([terms.residentId, [...memberIds].sort(), [...terms.familyIds].sort()]))
    .digest('hex')
    .slice(0, CONVERSATION_ID_LENGTH);

export const openConversation = handleMemberCall(openConversationCall, async (input, context) => {
  const {changes, facility, member} = context;
  const otherIds = without(uniq(input.memberIds), member.id);
  if (otherIds.length === 0) {
    throw new Refusal('invalid-argument', 'recipientRequired', {field: 'memberIds'});
  }
  await requireVisibleResident(context, input.residentId);

  await lockRoster(changes, facility.id);
  // `context.member` was read before the lock, so the opener is read again.
  const [opener, ...others] = await Promise.all([
    requireDocument(context, MEMBERS, member.id),
    ...otherIds.map(id => requireDocument(context, MEMBERS, id)),
  ]);
  const terms = resolveConversationTerms(opener, others, input.residentId);

  const memberIds = [opener.id, ...otherIds].sort();
  const conversationId = getConversationId(memberIds, terms);
  if (!(await changes.get(CONVERSATIONS, conversationId))) {
    changes.save(
      CONVERSATIONS,
      buildConversation({
        ...terms,
        id: conversationId,
        facilityId: facility.id,
        kind: others.length === 1 ? 'direct' : 'group',
        memberIds,
        participantIds: memberIds,
      }),
    );
  }
  return {conversationId};
});
