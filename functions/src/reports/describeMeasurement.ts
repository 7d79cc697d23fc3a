import {formatVitalValue} from '../../../domain/vitals/formatVital';
import type {Measurement} from '../../../domain/vitals/vitalReading';
import type {CellText} from '../pdf/table';
import type {Wording} from '../wording/createWording';

/** An abnormal value is marked with a word as well as a colour. */
export const describeMeasurement = (
  {terms, language, joinParts}: Wording,
  measurement: Measurement,
): CellText => {
  const value = formatVitalValue(measurement, language);
  return measurement.abnormal
    ? {text: joinParts(value, terms.vitals.abnormal), color: 'red', isBold: true}
    : value;
};
