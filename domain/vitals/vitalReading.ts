import {defineCollection, type FacilityDocument} from '../store/collection';
import type {VitalType} from './vitalTypes';

export type Measurement = {
  type: VitalType;
  value1: number;
  /** The diastolic pressure. Null for every other type. */
  value2: number | null;
  unit: string;
  /** The value as typed, if it was converted to `unit`. */
  enteredAs: {value: number; unit: string} | null;
  abnormal: boolean;
};

/** Stored under its entry's client id. */
export type VitalReading = FacilityDocument &
  Measurement & {
    residentId: string;
    residentName: string;
    takenAt: Date;
    receivedAt: Date;
    byMemberId: string;
    byMemberName: string;
    firstRecordedByName: string | null;
    /** A struck reading stays in tables, and is excluded from charts, counts and scores. */
    isStruck: boolean;
    strikeReason: string | null;
  };

export const VITAL_READINGS = defineCollection<VitalReading>('vitalReadings', {
  fields: ['type', 'value1', 'value2', 'unit', 'takenAt', 'strikeReason'],
  contextFields: ['type', 'value1', 'value2', 'unit', 'takenAt'],
  getLabel: reading => reading.residentName,
});
