import {deleteAccountCall} from '../../../domain/account/calls';
import {Refusal} from '../../../domain/calls/refusal';
import type {Member} from '../../../domain/members/member';
import {queryMembersByAccount} from '../../../domain/members/queries';
import {PREFERENCES} from '../../../domain/notifications/preferences';
import {type AccountContext, type Caller, handleAccountCall} from '../calls/handler';
import {requireRemainingAdmin} from '../members/updateMember';
import {writeMember} from '../members/writeMember';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

/** Accepts only an ID token that was issued right after the password was entered. */
const requireRecentSignIn = ({iat, auth_time}: Caller): void => {
  if (!iat || !auth_time || iat - auth_time > MAX_SIGN_IN_AGE_SECONDS) {
    throw new Refusal('unauthenticated', 'signedOut');
  }
};

const detachMember = async (context: AccountContext, member: Member): Promise<void> => {
  context.setActor(member);
  context.changes.remove(PREFERENCES, member.id);
  await writeMember(context, {...member, status: 'deactivated', authUserId: null, email: ''});
  if (member.role === 'admin') {
    await requireRemainingAdmin(context.changes, member.facilityId);
  }
};

export const deleteAccount = handleAccountCall(deleteAccountCall, async (_input, context) => {
  const {caller, changes, dependencies} = context;
  requireRecentSignIn(caller);

  const [member] = await changes.list(queryMembersByAccount({authUserId: caller.uid}));
  if (member) {
    await detachMember(context, member);
  }
  context.runAfterCommit(() => dependencies.auth.deleteUser(caller.uid));
  return {};
});
