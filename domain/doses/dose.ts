import type {Slot} from '../facility/slots';
import {formatMedicineName, type Medicine, type OrderWarnings} from '../prescriptions/prescription';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {LocalDate, LocalTime} from '../time/localDate';

export const RECORDED_STATES = ['given', 'refused', 'held'] as const;

export type RecordedState = (typeof RECORDED_STATES)[number];

export type DoseState = RecordedState | 'due' | 'missed';

/** Why the server held a dose. Stored as the `reason` of its entry. */
export type HoldCause = 'stopped' | 'discharged' | 'deceased' | 'away';

/** Irregularities of an entry that the server saved all the same. */
export type EntryFlag =
  'early' | 'futureTime' | 'noReason' | 'afterStop' | 'restoredDose' | 'versionMismatch';

/** One statement about a dose. Its id is the client id that it was submitted with. */
export type DoseEntry = {
  id: string;
  /** `due` retracts the entry named by `corrects` without replacing it. */
  state: RecordedState | 'due';
  /** When the dose was given, refused or held. */
  at: Date;
  /** Null while the entry is still in the outbox. */
  receivedAt: Date | null;
  /** Null for a hold written by the server. */
  memberId: string | null;
  memberName: string | null;
  /** The colleague who queued the entry, if another member submitted it. */
  firstRecordedByName: string | null;
  reason: string | null;
  corrects: string | null;
  prescriptionVersion: number;
  flags: EntryFlag[];
};

export type DoseEvent = FacilityDocument &
  Medicine &
  OrderWarnings & {
    prescriptionId: string;
    prescriptionVersion: number;
    residentId: string;
    scheduledAt: Date;
    localDate: LocalDate;
    localTime: LocalTime;
    slot: Slot | 'custom';
    /** The slot whose round lists this dose: its own, or the nearest for a custom time. */
    round: Slot;
    state: DoseState;
    recordedBy: string | null;
    recordedByName: string | null;
    recordedAt: Date | null;
    reason: string | null;
    /** A copy of this dose's documents in `doseEntries`, from which the state is derived. */
    entries: DoseEntry[];
    /** Set on the first doses of an order version, and on ungiven doses that it has outdated. */
    orderChange: 'new' | 'edited' | 'superseded' | 'stopped' | null;
    /** Set for a controlled drug. */
    unitsPerDose: number | null;
  };

export type StoredDoseEntry = FacilityDocument &
  DoseEntry & {doseEventId: string; prescriptionId: string; residentId: string};

export const DOSE_EVENTS = defineCollection<DoseEvent>('doseEvents', {
  fields: ['state', 'recordedAt', 'reason', 'entries'],
  contextFields: ['localDate'],
  getLabel: dose => `${formatMedicineName(dose)} · ${dose.localTime}`,
  // Generating or removing a due dose follows from a prescription change, which is audited.
  isAudited: (before, after) => [before, after].some(dose => dose !== null && dose.state !== 'due'),
});

export const DOSE_ENTRIES = defineCollection<StoredDoseEntry>('doseEntries');
