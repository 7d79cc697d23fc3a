import {syncClaimsCall} from '../../../domain/members/calls';
import {buildClaims, type Member} from '../../../domain/members/member';
import {queryMembersByAccount} from '../../../domain/members/queries';
import {handleAccountCall} from '../calls/handler';
import type {Dependencies} from '../dependencies';

export const writeClaims = async ({auth}: Dependencies, member: Member): Promise<void> => {
  if (member.authUserId === null) {
    return;
  }
  if (member.status === 'active') {
    await auth.setCustomUserClaims(member.authUserId, buildClaims(member));
    return;
  }
  await auth.setCustomUserClaims(member.authUserId, null);
  await auth.revokeRefreshTokens(member.authUserId);
};

// Claims are written after the member's commit, so the app can see the member before its claims.
export const syncClaims = handleAccountCall(
  syncClaimsCall,
  async (_input, {changes, caller, dependencies}) => {
    const [member] = await changes.list(queryMembersByAccount({authUserId: caller.uid}));
    if (member) {
      await writeClaims(dependencies, member);
    }
    return {};
  },
);
