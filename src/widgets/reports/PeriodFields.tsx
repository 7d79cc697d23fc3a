import {useTranslation} from 'react-i18next';

import {
  getDefaultStartDate,
  PERIOD_LENGTHS,
  type PeriodLength,
} from '../../../domain/reports/period';
import type {LocalDate} from '../../../domain/time/localDate';
import {useToday} from '../../features/session/useSession';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {buildOptions} from '../../shared/ui/option';

type PeriodChoice = {period: PeriodLength; startDate: LocalDate};

type PeriodFieldsProps = {value: PeriodChoice; onChange: (value: PeriodChoice) => void};

export const PeriodFields = ({value, onChange}: PeriodFieldsProps) => {
  const {t} = useTranslation('reports');
  const today = useToday();
  const hasDefaultStart = value.startDate === getDefaultStartDate(value.period, today);

  const handlePeriodChange = (period: PeriodLength) =>
    onChange({
      period,
      startDate: hasDefaultStart ? getDefaultStartDate(period, today) : value.startDate,
    });

  return (
    <>
      <ChoiceField
        label={t('period')}
        options={buildOptions(PERIOD_LENGTHS, period => t(`periods.${period}`))}
        value={value.period}
        onChange={handlePeriodChange}
      />
      <DateTimeField
        label={t('startDate')}
        mode="date"
        initialValue={today}
        value={value.startDate}
        onChange={startDate => onChange({...value, startDate})}
      />
    </>
  );
};
