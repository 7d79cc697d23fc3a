import {isolateValue} from './isolate';
import type {Language} from './language';
import {localizeDecimal} from './numbers';

/** Formats the value of a `{{placeholder}}`, on screen and in documents. */
export const formatPlaceholder = (value: string | number, language: Language): string =>
  isolateValue(typeof value === 'number' ? localizeDecimal(value, language) : value, language);
