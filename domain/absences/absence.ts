import {defineCollection, type FacilityDocument} from '../store/collection';

export const ABSENCE_REASONS = ['hospital', 'leave'] as const;

export type Absence = FacilityDocument & {
  residentId: string;
  reason: (typeof ABSENCE_REASONS)[number];
  startedAt: Date;
  endedAt: Date | null;
  /** The later of `startedAt` and `endedAt`. */
  changedAt: Date;
};

export const ABSENCES = defineCollection<Absence>('absences');

export const buildAbsenceId = (residentId: string, startedAt: Date): string =>
  `${residentId}_${startedAt.getTime()}`;
