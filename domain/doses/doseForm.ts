import {z} from 'zod';

import {dateField, defineText, MAX_REASON_LENGTH, timeField} from '../calls/fields';
import {needsReasonToGive} from '../round/round';
import {getElapsedMs, HOUR_MS} from '../time/duration';
import {getInstant} from '../time/zone';
import {type DoseEntry, type DoseEvent, RECORDED_STATES} from './dose';
import {getDisplayState} from './doseTiming';

/** A time further ahead of its dose is most likely a time after midnight with the wrong date. */
const MAX_STATED_LEAD_MS = 12 * HOUR_MS;

export type DoseFormContext = {dose: DoseEvent; isCorrection: boolean; now: Date; timezone: string};

export const isReasonRequired = (
  state: DoseEntry['state'],
  {dose, isCorrection, now}: DoseFormContext,
): boolean => (state === 'given' ? !isCorrection && needsReasonToGive(dose, now) : state !== 'due');

/** A missed dose or a correction is recorded after the fact, so its real time must be stated. */
export const isTimeRequired = (
  state: DoseEntry['state'],
  {dose, isCorrection, now}: DoseFormContext,
): boolean => state !== 'due' && (isCorrection || getDisplayState(dose, now) === 'missed');

export const buildDoseFormSchema = (context: DoseFormContext) =>
  z
    .object({
      state: z.enum([...RECORDED_STATES, 'due']),
      reason: defineText(MAX_REASON_LENGTH),
      date: dateField,
      time: timeField.or(z.literal('')),
    })
    .superRefine(({state, reason, date, time}, refinement) => {
      if (reason === '' && isReasonRequired(state, context)) {
        refinement.addIssue({code: 'custom', message: 'reasonRequired', path: ['reason']});
      }
      if (!isTimeRequired(state, context)) {
        return;
      }
      if (time === '') {
        refinement.addIssue({code: 'custom', message: 'required', path: ['time']});
        return;
      }
      const statedAt = getInstant(date, time, context.timezone);
      if (statedAt > context.now) {
        refinement.addIssue({code: 'custom', message: 'futureTime', path: ['time']});
      }
      const leadMs = getElapsedMs(statedAt, context.dose.scheduledAt);
      if (!context.isCorrection && leadMs > MAX_STATED_LEAD_MS) {
        refinement.addIssue({code: 'custom', message: 'longBeforeDose', path: ['date']});
      }
    });
