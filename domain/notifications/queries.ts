import type {Role} from '../access/rights';
import {type Member, MEMBERS} from '../members/member';
import type {FacilityScope, Query} from '../store/query';
import {DEVICE_TOKENS, type DeviceToken} from './deviceToken';
import {PREFERENCES, type Preferences} from './preferences';

export const queryDeviceTokens = ({
  facilityId,
  memberIds,
}: FacilityScope & {memberIds: string[]}): Query<DeviceToken> => ({
  collection: DEVICE_TOKENS,
  filters: [
    ['facilityId', '==', facilityId],
    ['memberId', 'in', memberIds],
  ],
});

/** Empty until the member first changes a toggle. */
export const queryPreferences = ({
  facilityId,
  memberId,
}: FacilityScope & {memberId: string}): Query<Preferences> => ({
  collection: PREFERENCES,
  filters: [
    ['facilityId', '==', facilityId],
    ['memberId', '==', memberId],
  ],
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
