import {defineCollection, type FacilityDocument} from '../store/collection';
import type {News2Observations, News2Result} from './news2';

/** A change of one point is common between two sets of a stable resident. */
const MIN_RISE_FOR_REVIEW = 2;

/** One set of observations, stored under its entry's client id. */
export type News2Score = FacilityDocument &
  News2Result &
  Omit<News2Observations, 'readings'> & {
    residentId: string;
    residentName: string;
    /** The readings that were scored. Striking one of them scores the set again without it. */
    readingIds: string[];
    /** Equals `total !== null`, as a field that a query can filter on. */
    isComplete: boolean;
    takenAt: Date;
    byMemberId: string;
    byMemberName: string;
  };

/** A resident's two newest complete scores, under the resident's id. */
export type News2Trend = FacilityDocument & {
  residentId: string;
  latest: News2Score | null;
  previous: News2Score | null;
  /** The time of `latest` if it needs a doctor's review, or else null. */
  flaggedAt: Date | null;
};

export const NEWS2_SCORES = defineCollection<News2Score>('news2Scores', {
  fields: ['total', 'isOnOxygen', 'consciousness'],
  getLabel: score => score.residentName,
});

export const NEWS2_TRENDS = defineCollection<News2Trend>('news2Trends');

type ScorePair = Pick<News2Trend, 'latest' | 'previous'>;

/** Returns the latest total minus the previous one, or null without two totals. */
export const getScoreChange = ({latest, previous}: ScorePair): number | null => {
  const latestTotal = latest?.total ?? null;
  const previousTotal = previous?.total ?? null;
  return latestTotal === null || previousTotal === null ? null : latestTotal - previousTotal;
};

export const getFlaggedTime = (scores: ScorePair): Date | null => {
  const {latest} = scores;
  const isRising = (getScoreChange(scores) ?? 0) >= MIN_RISE_FOR_REVIEW;
  return latest && (isRising || latest.trigger !== null) ? latest.takenAt : null;
};
