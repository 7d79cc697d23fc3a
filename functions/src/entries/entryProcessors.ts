import {doseEntryProcessor} from '../doses/doseEntryProcessor';
import {NOTE_ENTRY_PROCESSORS} from '../notes/noteEntryProcessors';
import {prnEntryProcessor} from '../prn/prnEntryProcessor';
import {prnEffectProcessor, prnRetractionProcessor} from '../prn/prnFollowUpProcessors';
import {stockEntryProcessor, witnessEntryProcessor} from '../stock/stockProcessors';
import {VITAL_ENTRY_PROCESSORS} from '../vitals/vitalEntryProcessors';
import type {EntryProcessor} from './entryProcessor';

export const ENTRY_PROCESSORS: EntryProcessor[] = [
  doseEntryProcessor,
  prnEntryProcessor,
  prnEffectProcessor,
  prnRetractionProcessor,
  stockEntryProcessor,
  witnessEntryProcessor,
  ...VITAL_ENTRY_PROCESSORS,
  ...NOTE_ENTRY_PROCESSORS,
];
