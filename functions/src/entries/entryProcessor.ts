import type {z} from 'zod';

import type {Right} from '../../../domain/access/rights';
import type {BaseEntry} from '../../../domain/entries/entry';
import type {Resident} from '../../../domain/residents/resident';
import type {MemberContext} from '../calls/handler';

export type EntryContext = MemberContext & {
  resident: Resident;
  /** The entry's `at`, capped at the server's time in case the device's clock runs fast. */
  occurredAt: Date;
  firstRecordedByName: string | null;
};

/** How one kind of entry is stored. submitEntries handles rights, parsing and duplicates. */
export type EntryProcessor<Entry extends BaseEntry = BaseEntry> = {
  kind: string;
  right: Right;
  schema: z.ZodType<Entry>;
  findResidentId(entry: NoInfer<Entry>, context: MemberContext): Promise<string>;
  /** Starts the reads that `apply` needs, so that a resident's entries share one round trip. */
  prefetch?(entry: Entry, context: MemberContext, residentId: string): Promise<unknown>[];
  /** Stages the entry's writes. A thrown Refusal rejects this entry alone. */
  apply(entry: Entry, context: EntryContext): Promise<'saved' | 'conflict'>;
};

export const defineEntryProcessor = <Entry extends BaseEntry>(
  processor: EntryProcessor<Entry>,
): EntryProcessor => processor;
