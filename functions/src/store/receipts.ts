import {defineCollection} from '../../../domain/store/collection';

/** Proof that a request or an entry was applied. It is written in the same commit. */
export type Receipt = {id: string; result: unknown; createdAt: Date};

export const RECEIPTS = defineCollection<Receipt>('receipts');
