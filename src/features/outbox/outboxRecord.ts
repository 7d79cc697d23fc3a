import type {EntryInput} from '../../../domain/entries/entryInput';
import type {Medicine} from '../../../domain/prescriptions/prescription';

export const OUTBOX_FORMAT_VERSION = 1;

export type OutboxAuthor = {facilityId: string; memberId: string; memberName: string};

export type OutboxItem = {
  entry: EntryInput;
  residentId: string;
  /** Describes the entry to the user if it needs attention. */
  label: string;
  /** Set for a PRN dose, which counts toward its ingredient's limits even if its order is stopped. */
  medicine?: Medicine;
};

export type OutboxRecord = OutboxItem &
  OutboxAuthor & {
    formatVersion: typeof OUTBOX_FORMAT_VERSION;
    /** Orders the queue. The device's clock can move backwards, so `createdAt` cannot. */
    sequence: number;
    createdAt: string;
    /** A sent record is kept for some hours, until listeners and the offline copy have caught up. */
    status: 'pending' | 'sent' | 'rejected';
    sentAt?: string;
    rejectionReason?: string;
  };

export type OutboxState = {
  records: OutboxRecord[];
  /** True after a failed attempt to send, until one succeeds. */
  isRetrying: boolean;
  /** True if stored records could not be read. They stay on the device untouched. */
  hasUnreadableRecords: boolean;
};

export const EMPTY_OUTBOX_STATE: OutboxState = {
  records: [],
  isRetrying: false,
  hasUnreadableRecords: false,
};
