import {formatMedicineName, type Medicine} from '../prescriptions/prescription';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {LocalDate} from '../time/localDate';

export const PRN_EFFECTS = ['helped', 'helpedPartly', 'didNotHelp'] as const;

export type PrnEffect = (typeof PRN_EFFECTS)[number];

/** One dose of an as-needed order. Its id is the client id that it was submitted with. */
export type PrnEntry = FacilityDocument &
  Medicine & {
    residentId: string;
    prescriptionId: string;
    prescriptionVersion: number;
    /** When the dose was given. */
    at: Date;
    localDate: LocalDate;
    /** Null while the entry is still in the outbox. */
    receivedAt: Date | null;
    memberId: string;
    memberName: string;
    firstRecordedByName: string | null;
    reason: string;
    /** Why it was given past one of the order's limits. */
    overrideReason: string | null;
    effect: PrnEffect | null;
    effectAt: Date | null;
    effectByName: string | null;
    /** Set if the dose was recorded by mistake. It then counts toward no limit. */
    retractedAt: Date | null;
    retractedByName: string | null;
  };

export const PRN_ENTRIES = defineCollection<PrnEntry>('prnEntries', {
  fields: ['at', 'reason', 'overrideReason', 'effect', 'retractedAt'],
  contextFields: ['at'],
  getLabel: formatMedicineName,
});
