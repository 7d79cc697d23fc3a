import {useTranslation} from 'react-i18next';

import {isolateText} from '../../../domain/text/isolate';
import {
  formatDecimal,
  formatVitalNumber,
  formatVitalValue,
} from '../../../domain/vitals/formatVital';
import type {Assessment} from '../../../domain/vitals/news2';
import {parseStrikeReason} from '../../../domain/vitals/strikeReasons';
import type {Measurement} from '../../../domain/vitals/vitalReading';
import {VITAL_UNITS} from '../../../domain/vitals/vitalTypes';
import {useDirection, useLanguage} from '../../shared/hooks/useLanguage';
import {useFormat} from '../localisation/useFormat';

/** The phrases that describe a reading, in the reader's language. */
export const useVitalText = () => {
  const {t} = useTranslation('vitals');
  const {joinParts} = useFormat();
  const language = useLanguage();
  const isRightToLeft = useDirection() === 'rtl';

  const isolateValue = (text: string): string => (isRightToLeft ? isolateText(text) : text);

  const translateUnit = (unit: string): string =>
    unit === VITAL_UNITS.pulse ? t('perMinute') : unit;

  const formatUnit = (unit: string): string => isolateValue(translateUnit(unit));

  const formatNumber = (reading: Measurement): string =>
    isolateValue(formatVitalNumber(reading, language));

  /** For example "38.2 °C". */
  const formatValue = (reading: Measurement): string =>
    isolateValue(formatVitalValue({...reading, unit: translateUnit(reading.unit)}, language));

  /** Adds the value as typed, if it was converted: "6.1 mmol/L · 1.1 g/L". */
  const formatFullValue = (reading: Measurement): string =>
    joinParts(
      formatValue(reading),
      reading.enteredAs &&
        `${formatDecimal(reading.enteredAs.value, language)} ${reading.enteredAs.unit}`,
    );

  /** For example "SpO₂ 89 %". */
  const formatReading = (reading: Measurement): string =>
    `${t([`types.${reading.type}`, 'unknownType'])} ${formatValue(reading)}`;

  const formatAssessment = ({isOnOxygen, consciousness}: Assessment): string =>
    joinParts(
      isOnOxygen !== null && t(isOnOxygen ? 'oxygenSupplies.oxygen' : 'oxygenSupplies.air'),
      consciousness && t(`consciousness.${consciousness}`),
    );

  const formatStrikeMark = (reason: string | null): string => {
    const code = parseStrikeReason(reason);
    return t('strike.mark', {reason: code ? t(`strike.reasons.${code}`) : reason});
  };

  return {
    formatUnit,
    formatNumber,
    formatValue,
    formatFullValue,
    formatReading,
    formatAssessment,
    formatStrikeMark,
  };
};
