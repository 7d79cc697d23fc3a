import {getInstant} from '../../domain/time/zone';

export const TIMEZONE = 'Europe/Paris';
export const MONDAY = '2027-01-11';

/** Takes `HH:mm` on Monday 11 January 2027, or `YYYY-MM-DD HH:mm`, in Paris. */
export const parseParisTime = text => {
  const [time, date = MONDAY] = text.split(' ').reverse();
  return getInstant(date, time, TIMEZONE);
};
