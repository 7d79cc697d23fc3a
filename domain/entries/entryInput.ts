import type {DoseEntryInput} from '../doses/doseEntryInput';

/** Every kind of entry that the outbox carries, as it travels to `submitEntries`. */
export type EntryInput = DoseEntryInput;
