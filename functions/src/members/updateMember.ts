import {Refusal} from '../../../domain/calls/refusal';
import {updateMemberCall} from '../../../domain/members/calls';
import {type Member, MEMBERS} from '../../../domain/members/member';
import {queryActiveMembersByRole} from '../../../domain/members/queries';
import {handleMemberCall} from '../calls/handler';
import type {ChangeSet} from '../store/changeSet';
import {incrementCounter} from '../store/counters';
import {requireDocument} from '../store/operation';
import {resolveResidentLinks} from './resolveResidentLinks';
import {writeMember} from './writeMember';

/** Call it after staging a member change. It refuses a change that leaves no active admin. */
export const requireRemainingAdmin = async (
  changes: ChangeSet,
  facilityId: string,
): Promise<void> => {
  await incrementCounter(changes, `admins_${facilityId}`);
  const admins = await changes.list(queryActiveMembersByRole({facilityId, roles: ['admin']}));
  if (admins.length === 0) {
    throw new Refusal('failed-precondition', 'lastAdmin');
  }
};

export const updateMember = handleMemberCall(updateMemberCall, async (input, context) => {
  const current = await requireDocument(context, MEMBERS, input.memberId);
  if (input.status !== undefined && current.authUserId === null) {
    throw new Refusal('failed-precondition', 'noAccount');
  }

  const role = input.role ?? current.role;
  const updated: Member = {
    ...current,
    role,
    status: input.status ?? current.status,
    residentIds: await resolveResidentLinks(
      context,
      role,
      input.residentIds ?? current.residentIds,
    ),
  };
  await writeMember(context, updated);
  if (current.role === 'admin') {
    await requireRemainingAdmin(context.changes, current.facilityId);
  }
  return {};
});
