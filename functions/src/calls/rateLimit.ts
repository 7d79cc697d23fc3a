import {FieldValue} from 'firebase-admin/firestore';

import type {Call} from '../../../domain/calls/call';
import {Refusal} from '../../../domain/calls/refusal';
import {defineCollection} from '../../../domain/store/collection';
import {floorInstant, MINUTE_MS} from '../../../domain/time/duration';
import type {Dependencies} from '../dependencies';

const RATE_LIMITS = defineCollection('rateLimits');

/** Counts calls per facility in fixed windows. Concurrent calls can overshoot the limit slightly. */
export const enforceRateLimit = async (
  {firestore, clock}: Dependencies,
  {name, rateLimit}: Call,
  facilityId: string,
): Promise<void> => {
  if (!rateLimit) {
    return;
  }
  const windowStart = floorInstant(clock.getNow(), rateLimit.windowMinutes * MINUTE_MS);
  const reference = firestore
    .collection(RATE_LIMITS.path)
    .doc(`${facilityId}_${name}_${windowStart.getTime()}`);
  const callCount = Number((await reference.get()).get('callCount') ?? 0);
  if (callCount >= rateLimit.callCount) {
    throw new Refusal('resource-exhausted', 'rateLimited');
  }
  await reference.set({callCount: FieldValue.increment(1)}, {merge: true});
};
