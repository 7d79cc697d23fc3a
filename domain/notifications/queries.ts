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
