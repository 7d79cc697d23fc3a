import {isEqual} from 'es-toolkit';
import type {User} from 'firebase/auth';

import {syncClaimsCall} from '../../../domain/members/calls';
import type {MemberClaims} from '../../../domain/members/member';
import type {Backend} from '../../shared/ports/services';
import {callFunction} from './callFunction';

const hasClaims = async (
  user: User,
  expected: MemberClaims,
  forceRefresh: boolean,
): Promise<boolean> => {
  const {claims} = await user.getIdTokenResult(forceRefresh);
  return Object.entries(expected).every(([name, value]) => isEqual(claims[name], value));
};

/** Resolves once the user's ID token carries `expected`. */
export const ensureClaims = async (
  backend: Backend,
  user: User,
  expected: MemberClaims,
): Promise<void> => {
  if ((await hasClaims(user, expected, false)) || (await hasClaims(user, expected, true))) {
    return;
  }
  await callFunction(backend, syncClaimsCall, {});
  await user.getIdToken(true);
};
