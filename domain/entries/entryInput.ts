import type {DoseEntryInput} from '../doses/doseEntryInput';
import type {NoteEntryInput} from '../notes/noteEntryInput';
import type {PrnEntryInput} from '../prn/prnEntryInput';
import type {StockEntryInput} from '../stock/stockEntryInput';
import type {VitalEntryInput} from '../vitals/vitalEntryInput';

/** Every kind of entry that the outbox carries, as it travels to `submitEntries`. */
export type EntryInput =
  DoseEntryInput | PrnEntryInput | StockEntryInput | VitalEntryInput | NoteEntryInput;
