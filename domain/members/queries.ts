import type {FacilityScope, Query} from '../store/query';
import {type Member, MEMBERS} from './member';

export const queryMembers = ({facilityId}: FacilityScope): Query<Member> => ({
  collection: MEMBERS,
  filters: [['facilityId', '==', facilityId]],
});

export const queryActiveAdmins = ({facilityId}: FacilityScope): Query<Member> => ({
  collection: MEMBERS,
  filters: [
    ['facilityId', '==', facilityId],
    ['role', '==', 'admin'],
    ['status', '==', 'active'],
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
