import moment from 'moment';

import type {LocalDate} from './localDate';

/** A calendar month as `YYYY-MM`. */
export type LocalMonth = string;

export const getMonth = (date: LocalDate): LocalMonth => date.slice(0, 7);

export const getFirstDate = (month: LocalMonth): LocalDate => `${month}-01`;

export const addMonths = (month: LocalMonth, monthCount: number): LocalMonth =>
  getMonth(moment.utc(getFirstDate(month)).add(monthCount, 'months').toISOString());

export const countDaysInMonth = (month: LocalMonth): number =>
  moment.utc(getFirstDate(month)).daysInMonth();
