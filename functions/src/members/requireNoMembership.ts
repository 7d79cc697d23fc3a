import {Refusal} from '../../../domain/calls/refusal';
import {queryMembersByAccount} from '../../../domain/members/queries';
import type {AccountContext} from '../calls/handler';
import {incrementCounter} from '../store/counters';

/** An account belongs to one facility, also when two calls race. */
export const requireNoMembership = async ({changes, caller}: AccountContext): Promise<void> => {
  await incrementCounter(changes, `memberships_${caller.uid}`);
  const memberships = await changes.list(queryMembersByAccount({authUserId: caller.uid}));
  if (memberships.length > 0) {
    throw new Refusal('failed-precondition', 'alreadyInFacility');
  }
};
