import type {Role} from '../access/rights';
import type {FacilityScope, Query} from '../store/query';
import {type Member, MEMBERS} from './member';

export const queryMembers = ({facilityId}: FacilityScope): Query<Member> => ({
  collection: MEMBERS,
  filters: [['facilityId', '==', facilityId]],
});

export const queryActiveMembersByRole = ({
  facilityId,
  roles,
}: FacilityScope & {roles: readonly Role[]}): Query<Member> => ({
  collection: MEMBERS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', '==', 'active'],
    ['role', 'in', roles],
  ],
});

export const queryMembersByAccount = ({authUserId}: {authUserId: string}): Query<Member> => ({
  collection: MEMBERS,
  filters: [['authUserId', '==', authUserId]],
});

export const queryMembersByEmail = ({email}: {email: string}): Query<Member> => ({
  collection: MEMBERS,
  filters: [['email', '==', email]],
});
