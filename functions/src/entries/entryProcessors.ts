import {doseEntryProcessor} from '../doses/doseEntryProcessor';
import type {EntryProcessor} from './entryProcessor';

export const ENTRY_PROCESSORS: EntryProcessor[] = [doseEntryProcessor];
