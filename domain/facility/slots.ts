import {z} from 'zod';

import {timeField} from '../calls/fields';
import {getMinuteOfDay, type LocalTime} from '../time/localDate';

export const SLOTS = ['morning', 'afternoon', 'evening'] as const;

export type Slot = (typeof SLOTS)[number];

export type SlotTimes = Record<Slot, LocalTime>;

export const DEFAULT_SLOT_TIMES: SlotTimes = {
  morning: '08:00',
  afternoon: '14:00',
  evening: '20:00',
};

export const slotTimesField = z
  .object({morning: timeField, afternoon: timeField, evening: timeField})
  .refine(times => times.morning < times.afternoon, {error: 'slotOrder', path: ['afternoon']})
  .refine(times => times.afternoon < times.evening, {error: 'slotOrder', path: ['evening']});

/** Returns the slot nearest to `time` on the same day. A tie goes to the earlier slot. */
export const findNearestSlot = (time: LocalTime, slotTimes: SlotTimes): Slot => {
  const getDistance = (slot: Slot): number =>
    Math.abs(getMinuteOfDay(slotTimes[slot]) - getMinuteOfDay(time));
  return SLOTS.reduce((nearest, slot) =>
    getDistance(slot) < getDistance(nearest) ? slot : nearest,
  );
};
