import {compact} from 'es-toolkit';

import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Handover, HandoverScope} from './handover';
import type {HandoverItem} from './handoverItem';

/** A member's statement that they have read a handover. Only they create it, and it is immutable. */
export type HandoverReceipt = FacilityDocument &
  HandoverScope & {
    memberId: string;
    memberName: string;
    /** The device's time, which is also the end of the period that was shown. */
    readAt: Date;
    /** The server's time. */
    createdAt: Date;
  };

export const HANDOVER_RECEIPTS = defineCollection<HandoverReceipt>('handoverReceipts');

export const coversUnit = (receipt: HandoverReceipt, unit: string): boolean =>
  !receipt.unit || receipt.unit === unit;

/** An entry made offline reaches the handover some time after its `at`. */
const listArrivalTimes = (item: HandoverItem): (Date | null)[] => {
  switch (item.kind) {
    case 'dosesNotGiven':
      return item.entries.map(entry => entry.receivedAt);
    case 'prn':
      return [item.entry.receivedAt];
    case 'abnormalReading':
      return [item.reading.receivedAt];
    case 'note':
      return [item.note.receivedAt];
    default:
      return [];
  }
};

const wasShownAt = (item: HandoverItem, readAt: Date): boolean =>
  compact([item.at, ...listArrivalTimes(item)]).every(time => time <= readAt);

/** True if the receipt's scope includes `scope` and no item is newer than the receipt. */
export const coversHandover = (
  receipt: HandoverReceipt,
  scope: HandoverScope,
  handover: Handover,
): boolean =>
  coversUnit(receipt, scope.unit) &&
  receipt.periodHours >= scope.periodHours &&
  receipt.readAt >= handover.since &&
  handover.reports.every(report => report.items.every(item => wasShownAt(item, receipt.readAt)));
