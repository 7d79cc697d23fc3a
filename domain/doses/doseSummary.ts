import {countBy, invert, pickBy, uniq, uniqBy} from 'es-toolkit';

import {type Slot, SLOTS} from '../facility/slots';
import {defineCollection, type FacilityDocument} from '../store/collection';
import {MINUTE_MS} from '../time/duration';
import {addDays, type LocalDate} from '../time/localDate';
import type {DoseEvent, DoseState} from './dose';
import {type DisplayState, getDisplayState, isGivenOnTime} from './doseTiming';

export const SUMMARY_HISTORY_DAYS = 28;

/**
 * Each date maps to space-separated groups `<epoch minute>:<round>:<one letter per dose>`, such
 * as `29994180:morning:DGG`. One string a day decodes far faster than nested Firestore maps.
 */
export type SummaryDays = Record<LocalDate, string>;

/** A resident's dose states, under the resident's id. It changes in the same commit as the doses. */
export type DoseSummary = FacilityDocument & {
  isActive: boolean;
  days: SummaryDays;
  /** The last date for which doses exist. Null without a scheduled prescription. */
  generatedThrough: LocalDate | null;
  /** When the scheduled job next has work for this resident. */
  nextJobAt: Date | null;
  /** True from a change of the facility's slot times until the doses follow it. */
  hasStaleSlotTimes: boolean;
  revision: number;
};

export type SummarizedDose = Pick<DoseEvent, 'scheduledAt' | 'round' | 'state'> & {
  isOnTime: boolean;
};

export type DoseCounts = Record<DisplayState, number> & {total: number};

export const DOSE_SUMMARIES = defineCollection<DoseSummary>('doseSummaries');

const LETTER_BY_STATE: Record<DoseState, string> = {
  due: 'D',
  given: 'G',
  refused: 'R',
  held: 'H',
  missed: 'M',
};
const GIVEN_OFF_TIME_LETTER = 'g';
const STATE_BY_LETTER = invert(LETTER_BY_STATE);

const getLetter = (dose: DoseEvent): string =>
  dose.state === 'given' && !isGivenOnTime(dose)
    ? GIVEN_OFF_TIME_LETTER
    : LETTER_BY_STATE[dose.state];

const splitGroups = (encodedDay: string | undefined): string[] =>
  encodedDay ? encodedDay.split(' ') : [];

const updateLetters = (
  days: SummaryDays,
  dose: DoseEvent,
  update: (letters: string) => string,
): SummaryDays => {
  const prefix = `${Math.floor(dose.scheduledAt.getTime() / MINUTE_MS)}:${dose.round}:`;
  const {[dose.localDate]: encodedDay, ...otherDays} = days;
  const groups = splitGroups(encodedDay);
  const ownGroup = groups.find(group => group.startsWith(prefix));
  const letters = [...update(ownGroup?.slice(prefix.length) ?? '')].sort().join('');

  const updatedGroups = groups.filter(group => group !== ownGroup);
  if (letters) {
    updatedGroups.push(prefix + letters);
  }
  if (updatedGroups.length === 0) {
    return otherDays;
  }
  return {...otherDays, [dose.localDate]: updatedGroups.sort().join(' ')};
};

export const addToSummary = (days: SummaryDays, dose: DoseEvent): SummaryDays =>
  updateLetters(days, dose, letters => letters + getLetter(dose));

export const removeFromSummary = (days: SummaryDays, dose: DoseEvent): SummaryDays =>
  updateLetters(days, dose, letters => letters.replace(getLetter(dose), ''));

/** Rebuilds the summary from the doses themselves. */
export const summarizeDoses = (doses: DoseEvent[]): SummaryDays => doses.reduce(addToSummary, {});

export const pruneSummary = (days: SummaryDays, today: LocalDate): SummaryDays => {
  const firstDate = addDays(today, -SUMMARY_HISTORY_DAYS);
  return pickBy(days, (_, date) => date >= firstDate) as SummaryDays;
};

const decodeGroups = (groups: string[]): SummarizedDose[] => {
  const doses: SummarizedDose[] = [];
  for (const group of groups) {
    const [epochMinute, round, letters = ''] = group.split(':');
    const scheduledAt = new Date(Number(epochMinute) * MINUTE_MS);
    for (const letter of letters) {
      const state = letter === GIVEN_OFF_TIME_LETTER ? 'given' : STATE_BY_LETTER[letter];
      if (state) {
        doses.push({
          scheduledAt,
          round: round as Slot,
          state,
          isOnTime: letter === LETTER_BY_STATE.given,
        });
      }
    }
  }
  return doses;
};

export const listSummarizedDoses = (days: SummaryDays, date: LocalDate): SummarizedDose[] =>
  decodeGroups(splitGroups(days[date]));

/** Decodes only the groups that hold `state`, since a large home has 100,000 summarized doses. */
export const listDosesInState = (
  days: SummaryDays,
  date: LocalDate,
  state: Exclude<DoseState, 'given'>,
): SummarizedDose[] => {
  const groups = splitGroups(days[date]).filter(group => group.includes(LETTER_BY_STATE[state]));
  return decodeGroups(groups).filter(dose => dose.state === state);
};

/** Lists when any resident has a due dose on `date`. Equal groups are decoded once. */
export const listDueTimes = (
  summaries: Pick<DoseSummary, 'days'>[],
  date: LocalDate,
): Pick<SummarizedDose, 'round' | 'scheduledAt'>[] => {
  const groups = uniq(summaries.flatMap(({days}) => splitGroups(days[date])));
  const dueDoses = decodeGroups(groups).filter(dose => dose.state === 'due');
  return uniqBy(dueDoses, dose => dose.scheduledAt.getTime());
};

export const countDoses = (
  doses: Pick<DoseEvent, 'state' | 'scheduledAt'>[],
  now: Date,
): DoseCounts => {
  const counts = {due: 0, late: 0, missed: 0, given: 0, refused: 0, held: 0, total: doses.length};
  for (const dose of doses) {
    counts[getDisplayState(dose, now)] += 1;
  }
  return counts;
};

/** Residents share most groups, so each distinct group is decoded once. */
const countGroups = (
  summaries: Pick<DoseSummary, 'days'>[],
  date: LocalDate,
): Record<string, number> =>
  countBy(
    summaries.flatMap(({days}) => splitGroups(days[date])),
    group => group,
  );

export const countFacilityDoses = (
  summaries: Pick<DoseSummary, 'days'>[],
  date: LocalDate,
  now: Date,
): DoseCounts & {onTime: number} => {
  const counts = {...countDoses([], now), onTime: 0};
  for (const [group, residentCount] of Object.entries(countGroups(summaries, date))) {
    for (const dose of decodeGroups([group])) {
      counts[getDisplayState(dose, now)] += residentCount;
      counts.onTime += dose.isOnTime ? residentCount : 0;
      counts.total += residentCount;
    }
  }
  return counts;
};

/** Lists the rounds of `date` in which any resident has a dose that shows as `state`. */
export const listSlotsWithState = (
  summaries: Pick<DoseSummary, 'days'>[],
  date: LocalDate,
  state: DisplayState,
  now: Date,
): Slot[] => {
  const doses = decodeGroups(Object.keys(countGroups(summaries, date)));
  return SLOTS.filter(slot =>
    doses.some(dose => dose.round === slot && getDisplayState(dose, now) === state),
  );
};

export const findEarliestDueTime = (
  days: SummaryDays,
  notBefore: Date | null = null,
): Date | null => {
  for (const date of Object.keys(days).sort()) {
    const dueDose = listDosesInState(days, date, 'due').find(
      dose => notBefore === null || dose.scheduledAt >= notBefore,
    );
    if (dueDose) {
      return dueDose.scheduledAt;
    }
  }
  return null;
};
