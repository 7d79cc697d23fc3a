import {buildMemberCard, type Member, MEMBER_CARDS, MEMBERS} from '../../../domain/members/member';
import type {Dependencies} from '../dependencies';
import {syncConversationMembers} from '../messages/syncConversationMembers';
import {removeDeviceTokens} from '../notifications/removeDeviceTokens';
import type {Operation} from '../store/operation';
import {writeClaims} from './syncClaims';

/** The one way to change a member: it also updates everything that is derived from them. */
export const writeMember = async (
  context: Operation & {dependencies: Dependencies},
  member: Member,
): Promise<void> => {
  const previous = await context.changes.get(MEMBERS, member.id);
  context.changes.save(MEMBERS, member);
  if (member.status === 'invited') {
    return;
  }
  context.changes.save(MEMBER_CARDS, buildMemberCard(member));
  await syncConversationMembers(context.changes, previous, member);
  if (member.status === 'deactivated') {
    await removeDeviceTokens(context.changes, member);
  }
  context.runAfterCommit(() => writeClaims(context.dependencies, member));
};
