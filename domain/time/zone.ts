// The only source of zone rules. They are bundled because the Intl data of phones and servers ages.
import moment from 'moment-timezone/moment-timezone.js';

import {addMilliseconds, MINUTE_MS} from './duration';
import type {LocalDate, LocalTime} from './localDate';
import zoneData from './zoneData.json';

moment.tz.load(zoneData);

const getZone = (timezone: string): moment.MomentZone => {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`Unknown timezone: ${timezone}`);
  }
  return zone;
};

const formatWallClock = (instant: Date, timezone: string): string => {
  const minutesBehindUtc = getZone(timezone).utcOffset(instant.getTime());
  return addMilliseconds(instant, -minutesBehindUtc * MINUTE_MS).toISOString();
};

export const isKnownTimezone = (timezone: string): boolean => moment.tz.names().includes(timezone);

/** Lists the zones that belong to a country, which leaves out legacy aliases. */
export const listTimezones = (): string[] => {
  const timezones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(timezones)].sort();
};

export const getLocalDate = (instant: Date, timezone: string): LocalDate =>
  formatWallClock(instant, timezone).slice(0, 10);

export const getLocalTime = (instant: Date, timezone: string): LocalTime =>
  formatWallClock(instant, timezone).slice(11, 16);

/** A skipped local time moves forward by the gap. A repeated one takes its first occurrence. */
export const getInstant = (date: LocalDate, time: LocalTime, timezone: string): Date => {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const minutesBehindUtc = getZone(timezone).parse(wallClock.getTime());
  return addMilliseconds(wallClock, minutesBehindUtc * MINUTE_MS);
};

export const getStartOfDay = (date: LocalDate, timezone: string): Date =>
  getInstant(date, '00:00', timezone);
