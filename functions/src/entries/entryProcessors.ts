import {doseEntryProcessor} from '../doses/doseEntryProcessor';
import {prnEntryProcessor} from '../prn/prnEntryProcessor';
import {prnEffectProcessor, prnRetractionProcessor} from '../prn/prnFollowUpProcessors';
import {stockEntryProcessor, witnessEntryProcessor} from '../stock/stockProcessors';
import type {EntryProcessor} from './entryProcessor';

export const ENTRY_PROCESSORS: EntryProcessor[] = [
  doseEntryProcessor,
  prnEntryProcessor,
  prnEffectProcessor,
  prnRetractionProcessor,
  stockEntryProcessor,
  witnessEntryProcessor,
];
