import {formatMoney} from '../../../domain/billing/money';
import type {Currency} from '../../../domain/facility/currencies';
import {useFormat} from '../../features/localisation/useFormat';
import {useLanguage} from '../../shared/hooks/useLanguage';

/** Returns a function that formats minor units, isolated from surrounding right-to-left text. */
export const useFormatMoney = (): ((minorUnits: number, currency: Currency) => string) => {
  const language = useLanguage();
  const {joinParts} = useFormat();
  return (minorUnits, currency) => joinParts(formatMoney(minorUnits, currency, language));
};
