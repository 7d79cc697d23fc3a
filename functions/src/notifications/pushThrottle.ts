import {defineCollection} from '../../../domain/store/collection';
import {getElapsedMs} from '../../../domain/time/duration';
import type {Dependencies} from '../dependencies';
import {runOperation} from '../store/operation';

const PUSH_THROTTLES = defineCollection<{id: string; sentAt: Date}>('pushThrottles');

/** Resolves to true at most once per `intervalMs` for a `key`, also among concurrent callers. */
export const acquirePushPermit = (
  dependencies: Dependencies,
  key: string,
  intervalMs: number,
): Promise<boolean> =>
  runOperation(dependencies, {action: 'acquirePushPermit', actor: null}, async ({changes, now}) => {
    const throttle = await changes.get(PUSH_THROTTLES, key);
    if (throttle && Math.abs(getElapsedMs(throttle.sentAt, now)) < intervalMs) {
      return false;
    }
    changes.save(PUSH_THROTTLES, {id: key, sentAt: now});
    return true;
  });
