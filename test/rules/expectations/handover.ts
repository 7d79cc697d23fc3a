import {buildHandoverReceipt} from '../support/handoverReceipt';
import {CARE_TEAM} from '../support/personas';

export const HANDOVER_EXPECTATIONS = [
  {
    collection: 'handoverReceipts',
    build: owner => ({path: 'handoverReceipts/morning', data: buildHandoverReceipt(owner)}),
    asOwner: {read: CARE_TEAM, create: ['nurse', 'care']},
    asNonOwner: {read: CARE_TEAM},
  },
];
