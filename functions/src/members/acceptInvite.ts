import {Refusal} from '../../../domain/calls/refusal';
import {FACILITIES} from '../../../domain/facility/facility';
import {acceptInviteCall, listInvitesCall} from '../../../domain/members/calls';
import {isInvitationExpired, type Member, MEMBERS} from '../../../domain/members/member';
import {queryMembersByEmail} from '../../../domain/members/queries';
import {type Caller, handleAccountCall} from '../calls/handler';
import {requireNoMembership} from './requireNoMembership';
import {writeMember} from './writeMember';

// Anyone can sign up with an invited address, so only a verified one proves who the caller is.
const requireVerifiedEmail = (caller: Caller): string => {
  if (!caller.email || !caller.email_verified) {
    throw new Refusal('permission-denied', 'emailNotVerified');
  }
  return caller.email.toLowerCase();
};

export const listInvites = handleAccountCall(
  listInvitesCall,
  async (_input, {changes, caller, now}) => {
    const members = await changes.list(queryMembersByEmail({email: requireVerifiedEmail(caller)}));
    const invitees = members.filter(member => member.status === 'invited');
    const invitations = await Promise.all(
      invitees.map(async invitee => ({
        memberId: invitee.id,
        facilityName: (await changes.get(FACILITIES, invitee.facilityId))?.name ?? '',
        displayName: invitee.displayName,
        role: invitee.role,
        isExpired: isInvitationExpired(invitee, now),
      })),
    );
    return {invitations};
  },
);

export const acceptInvite = handleAccountCall(acceptInviteCall, async (input, context) => {
  const {changes, caller, now} = context;
  const email = requireVerifiedEmail(caller);
  const invitee = await changes.get(MEMBERS, input.memberId);
  if (invitee?.status === 'active' && invitee.authUserId === caller.uid) {
    return {facilityId: invitee.facilityId};
  }
  if (invitee?.status !== 'invited' || invitee.email !== email) {
    throw new Refusal('permission-denied', 'invitationNotFound');
  }
  if (isInvitationExpired(invitee, now)) {
    throw new Refusal('failed-precondition', 'invitationExpired');
  }
  await requireNoMembership(context);

  const member: Member = {
    ...invitee,
    authUserId: caller.uid,
    status: 'active',
    displayName: input.displayName ?? (invitee.displayName || email.replace(/@.*/, '')),
    language: input.language ?? invitee.language,
  };
  await writeMember(context, member);
  context.setActor(member);
  return {facilityId: member.facilityId};
});
