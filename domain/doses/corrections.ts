import {hasRight} from '../access/rights';
import {Refusal} from '../calls/refusal';
import type {Member} from '../members/member';
import {DAY_MS, getElapsedMs} from '../time/duration';
import type {DoseEntry} from './dose';

const CORRECTION_WINDOW_MS = DAY_MS;

/** Returns why `member` may not correct `original` at `correctedAt`, or null if they may. */
export const findCorrectionRefusal = (
  original: Pick<DoseEntry, 'memberId' | 'receivedAt'>,
  member: Pick<Member, 'id' | 'role'>,
  correctedAt: Date,
): Refusal | null => {
  if (original.memberId !== member.id && !hasRight(member.role, 'correctOthersDoses')) {
    return new Refusal('permission-denied', 'notRecorder');
  }
  if (
    original.receivedAt &&
    getElapsedMs(original.receivedAt, correctedAt) > CORRECTION_WINDOW_MS
  ) {
    return new Refusal('failed-precondition', 'correctionExpired');
  }
  return null;
};
