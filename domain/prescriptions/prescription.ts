import {MISSED_AFTER_MS} from '../doses/doseTiming';
import type {Slot} from '../facility/slots';
import {defineCollection, type FacilityDocument} from '../store/collection';
import {addMilliseconds} from '../time/duration';
import type {LocalDate, LocalTime} from '../time/localDate';
import {getLocalDate} from '../time/zone';

export const MAX_PRN_INTERVAL_HOURS = 72;

/** Routes that the app offers and translates. Any other `route` is shown as stored. */
export const ROUTES = [
  'oral',
  'sublingual',
  'inhaled',
  'topical',
  'transdermal',
  'subcutaneous',
  'intramuscular',
  'eye',
  'ear',
  'nasal',
  'rectal',
  'feedingTube',
] as const;

export type Medicine = {
  drug: string;
  strength: string;
  dose: string;
  route: string;
  instructions: string;
};

export type Regimen = {
  slots: (Slot | 'custom')[];
  customTimes: LocalTime[];
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate | null;
  /** ISO weekdays, 1 = Monday. Null means every weekday. */
  weekdays: number[] | null;
  /** Interval in days, counted from `startDate`. */
  everyDays: number | null;
  doseCount: number | null;
  /** The time of a "first dose now". */
  firstDoseAt: Date | null;
  prn: boolean;
};

export type PrnLimits = {minIntervalHours: number | null; maxPerDay: number | null};

/** What a doctor orders. */
export type Order = Medicine &
  Regimen &
  PrnLimits & {
    residentId: string;
    /** What a PRN order is for. */
    indication: string;
    /** The stock units that one dose uses. Null unless the order is a controlled drug. */
    unitsPerDose: number | null;
  };

export type OrderWarning =
  | {kind: 'allergy'; allergy: string}
  | {kind: 'duplicate'; medicineName: string}
  | {kind: 'tooSoon'; lastGivenAt: Date}
  | {kind: 'weeklyOnly'};

/** Safety warnings, and the doctor's reason for going ahead despite them. */
export type OrderWarnings = {warnings: OrderWarning[]; overrideReason: string | null};

export type PrescriptionScope = {facilityId: string; prescriptionId: string};

export type Prescription = FacilityDocument &
  Order &
  OrderWarnings & {
    status: 'active' | 'stopped';
    version: number;
    prescribedBy: string;
    prescribedByName: string;
    /** When this version was saved. */
    orderedAt: Date;
    /** The time of the last dose of a course limited by `doseCount`. */
    lastDoseAt: Date | null;
    stoppedAt: Date | null;
    stoppedByName: string | null;
    stopReason: string | null;
  };

/** An immutable copy of a prescription as it was ordered. */
export type PrescriptionVersion = Prescription & {prescriptionId: string};

export const formatMedicineName = (medicine: Pick<Medicine, 'drug' | 'strength'>): string =>
  `${medicine.drug} ${medicine.strength}`.trim();

/** A course counts as running until its last dose is missed. */
export const hasCourseEnded = (
  {endDate, lastDoseAt}: Prescription,
  now: Date,
  timezone: string,
): boolean =>
  (endDate !== null && endDate < getLocalDate(now, timezone)) ||
  (lastDoseAt !== null && addMilliseconds(lastDoseAt, MISSED_AFTER_MS) < now);

export const PRESCRIPTIONS = defineCollection<Prescription>('prescriptions', {
  fields: [
    'drug',
    'strength',
    'dose',
    'route',
    'instructions',
    'slots',
    'customTimes',
    'startDate',
    'endDate',
    'weekdays',
    'everyDays',
    'doseCount',
    'prn',
    'indication',
    'minIntervalHours',
    'maxPerDay',
    'unitsPerDose',
    'overrideReason',
    'status',
    'stopReason',
  ],
  getLabel: formatMedicineName,
});

export const PRESCRIPTION_VERSIONS = defineCollection<PrescriptionVersion>('prescriptionVersions');

export const buildVersionId = (prescriptionId: string, version: number): string =>
  `${prescriptionId}_${version}`;

export const pickMedicine = ({drug, strength, dose, route, instructions}: Medicine): Medicine => ({
  drug,
  strength,
  dose,
  route,
  instructions,
});
