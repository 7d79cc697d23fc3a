import type {LocalDate} from '../time/localDate';

export type DoseIdParts = {prescriptionId: string; localDate: LocalDate; key: string};

export const DOSE_ID_PATTERN = /^[A-Za-z0-9-]{1,100}_\d{4}-\d{2}-\d{2}_[a-z0-9]{1,20}$/;

/** The id is deterministic, so generating the same dose twice writes one document. */
export const buildDoseId = ({prescriptionId, localDate, key}: DoseIdParts): string =>
  `${prescriptionId}_${localDate}_${key}`;

export const parseDoseId = (doseId: string): DoseIdParts => {
  const [prescriptionId = '', localDate = '', key = ''] = doseId.split('_');
  return {prescriptionId, localDate, key};
};
