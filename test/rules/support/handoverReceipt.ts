import {serverTimestamp} from 'firebase/firestore';

import {FACILITY_ID} from './personas';

export const buildHandoverReceipt = owner => ({
  facilityId: FACILITY_ID,
  memberId: owner.id,
  memberName: owner.displayName,
  periodHours: 12,
  unit: '',
  readAt: new Date(0),
  createdAt: serverTimestamp(),
});
