import type {Member} from '../members/member';
import {defineCollection} from '../store/collection';
import type {ResultFile} from './resultFile';

/** A result that was filed in error. It is kept, but no client can read it. */
export type WithdrawnResult = ResultFile & {withdrawnBy: string; withdrawnAt: Date};

export const WITHDRAWN_RESULTS = defineCollection<WithdrawnResult>('withdrawnResults');

export const canWithdrawResult = (
  member: Pick<Member, 'id' | 'role'>,
  result: ResultFile,
): boolean => member.role === 'admin' || member.id === result.uploadedBy;
