import {range} from 'es-toolkit';
import {useMemo} from 'react';

import {formatLocalDate} from '../../../../domain/time/formatDate';
import type {LocalDate} from '../../../../domain/time/localDate';
import {
  addMonths,
  getFirstDate,
  getMonth,
  type LocalMonth,
} from '../../../../domain/time/localMonth';
import {useLanguage} from '../../hooks/useLanguage';
import {buildOptions} from '../option';
import type {FieldProps} from './FieldFrame';
import {SelectField} from './SelectField';

const MONTH_COUNT = 120;

type MonthFieldProps = FieldProps<LocalMonth> & {today: LocalDate};

/** Offers ten years of months, starting from the one after `today`. */
export const MonthField = ({today, ...fieldProps}: MonthFieldProps) => {
  const language = useLanguage();
  const options = useMemo(() => {
    const months = range(MONTH_COUNT).map(index => addMonths(getMonth(today), 1 - index));
    return buildOptions(months, month =>
      formatLocalDate(getFirstDate(month), language, 'monthYear'),
    );
  }, [language, today]);
  return <SelectField {...fieldProps} options={options} />;
};
