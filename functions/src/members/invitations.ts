import {Refusal} from '../../../domain/calls/refusal';
import {
  inviteMemberCall,
  resendInviteCall,
  withdrawInviteCall,
} from '../../../domain/members/calls';
import {type Member, MEMBERS} from '../../../domain/members/member';
import {queryMembersByEmail} from '../../../domain/members/queries';
import {handleMemberCall, type MemberContext} from '../calls/handler';
import {incrementCounter} from '../store/counters';
import {requireDocument} from '../store/operation';
import {resolveResidentLinks} from './resolveResidentLinks';
import {writeMember} from './writeMember';

const sendInvitation = async (
  context: MemberContext,
  invitee: Omit<Member, 'invitedAt'>,
): Promise<void> => {
  await writeMember(context, {...invitee, invitedAt: context.now});
  context.runAfterCommit(() =>
    context.dependencies.sendSignInLink(invitee.email, invitee.language),
  );
};

const requireInvitee = async (context: MemberContext, memberId: string): Promise<Member> => {
  const invitee = await requireDocument(context, MEMBERS, memberId);
  if (invitee.status !== 'invited') {
    throw new Refusal('failed-precondition', 'invitationAccepted');
  }
  return invitee;
};

export const inviteMember = handleMemberCall(inviteMemberCall, async (input, context) => {
  const {changes, facility} = context;
  await incrementCounter(changes, `invitations_${facility.id}`);
  const sameEmail = await changes.list(queryMembersByEmail({email: input.email}));
  if (sameEmail.some(member => member.facilityId === facility.id)) {
    throw new Refusal('failed-precondition', 'alreadyInvited', {field: 'email'});
  }

  const memberId = changes.createId(MEMBERS);
  await sendInvitation(context, {
    id: memberId,
    facilityId: facility.id,
    authUserId: null,
    displayName: input.displayName,
    email: input.email,
    role: input.role,
    status: 'invited',
    language: input.language ?? context.member.language,
    residentIds: await resolveResidentLinks(context, input.role, input.residentIds),
  });
  return {memberId};
});

export const resendInvite = handleMemberCall(resendInviteCall, async ({memberId}, context) => {
  await sendInvitation(context, await requireInvitee(context, memberId));
  return {};
});

export const withdrawInvite = handleMemberCall(withdrawInviteCall, async ({memberId}, context) => {
  await requireInvitee(context, memberId);
  context.changes.remove(MEMBERS, memberId);
  return {};
});
