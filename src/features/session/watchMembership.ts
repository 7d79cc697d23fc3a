import {omit} from 'es-toolkit';
import type {User} from 'firebase/auth';

import {FACILITIES} from '../../../domain/facility/facility';
import {buildClaims, type Member} from '../../../domain/members/member';
import {queryMembersByAccount} from '../../../domain/members/queries';
import type {Backend} from '../../shared/ports/services';
import {ensureClaims} from '../api/claimsApi';
import {listenToTarget} from '../api/live/listen';
import type {Membership} from '../redux/sessionSlice';

type MembershipObserver = {
  /** Called with the live member document, before its claims are checked. */
  onMember: (member: Member | null) => void;
  /** Called once the ID token matches an active member, and again on every later change. */
  onMembership: (membership: Membership) => void;
  onDisconnected: () => void;
  onError: () => void;
};

/** Follows an account's member document and facility. Returns a function that stops. */
export const watchMembership = (
  backend: Backend,
  user: User,
  observer: MembershipObserver,
): (() => void) => {
  const {firestore} = backend;
  let latestMember: Member | null = null;
  let stopFacilityListener: (() => void) | undefined;

  const watchFacility = async (member: Member): Promise<void> => {
    await ensureClaims(backend, user, buildClaims(member));
    if (member !== latestMember) {
      return;
    }
    stopFacilityListener = listenToTarget(
      firestore,
      {collection: FACILITIES, id: member.facilityId},
      {
        onDocuments: ([facility]) => {
          if (facility) {
            observer.onMembership({
              member: omit(member, ['invitedAt']),
              facility: omit(facility, ['createdAt']),
            });
          }
        },
        onError: observer.onError,
      },
    );
  };

  const stopMemberListener = listenToTarget(
    firestore,
    queryMembersByAccount({authUserId: user.uid}),
    {
      onDocuments: ([member = null]) => {
        latestMember = member;
        stopFacilityListener?.();
        observer.onMember(member);
        if (member?.status === 'active') {
          watchFacility(member).catch(() => member === latestMember && observer.onError());
        }
      },
      onCacheOnly: isEmpty => isEmpty && observer.onDisconnected(),
      onError: observer.onError,
    },
  );

  return () => {
    latestMember = null;
    stopMemberListener();
    stopFacilityListener?.();
  };
};
