import type {OutboxRecord} from './outboxRecord';
import {useOutboxRecords} from './useOutbox';

/** A resident's queued entries that the server has accepted or may still accept. */
export const useResidentRecords = (residentId: string): OutboxRecord[] =>
  useOutboxRecords(record => record.residentId === residentId && record.status !== 'rejected');
