import {round} from 'es-toolkit';

import type {Language} from '../text/language';
import {localizeDecimal} from '../text/numbers';
import type {Measurement} from './vitalReading';
import type {VitalType} from './vitalTypes';

const MAX_DECIMAL_COUNT = 2;
const DECIMAL_TYPES: VitalType[] = ['temp', 'glucose', 'weight'];

type VitalValues = Pick<Measurement, 'type' | 'value1' | 'value2'>;

/** Uses Latin digits in every language, and a decimal comma in French. */
export const formatDecimal = (value: number, language: Language, minDecimalCount = 0): string => {
  const rounded = round(value, MAX_DECIMAL_COUNT);
  const padded = rounded.toFixed(minDecimalCount);
  return localizeDecimal(Number(padded) === rounded ? padded : rounded, language);
};

/** For example `132/78` or `38.0`. */
export const formatVitalNumber = (
  {type, value1, value2}: VitalValues,
  language: Language,
): string =>
  (value2 === null ? [value1] : [value1, value2])
    .map(value => formatDecimal(value, language, DECIMAL_TYPES.includes(type) ? 1 : 0))
    .join('/');

/** For example `132/78 mmHg`. Isolate the result before placing it in right-to-left text. */
export const formatVitalValue = (
  reading: VitalValues & {unit: string},
  language: Language,
): string => `${formatVitalNumber(reading, language)} ${reading.unit}`;
