import {groupBy, orderBy} from 'es-toolkit';

import type {Resident} from '../residents/resident';
import type {ReviewReason} from './reviewReasons';

export type ResidentReview = {id: string; resident: Resident; reasons: ReviewReason[]};

const PRIORITY_BY_KIND: Record<ReviewReason['kind'], number> = {
  news2: 6,
  abnormalVital: 5,
  refusals: 4,
  frequentPrn: 3,
  newResult: 2,
  courseEnding: 1,
};

const getPriority = (reason: ReviewReason): number =>
  PRIORITY_BY_KIND[reason.kind] + (reason.kind === 'news2' ? (reason.latest.total ?? 0) : 0);

/** Returns those of `residents` who have a reason, the most urgent first. */
export const buildReviewList = (
  residents: Resident[],
  reasons: ReviewReason[],
): ResidentReview[] => {
  const reasonsByResident = groupBy(
    orderBy(reasons, [getPriority], ['desc']),
    reason => reason.residentId,
  );
  const reviews = residents
    .map(resident => ({id: resident.id, resident, reasons: reasonsByResident[resident.id] ?? []}))
    .filter(review => review.reasons.length > 0);
  return orderBy(reviews, [review => Math.max(...review.reasons.map(getPriority))], ['desc']);
};
