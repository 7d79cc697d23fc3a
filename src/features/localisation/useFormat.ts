import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {isolateRanges, isolateValue} from '../../../domain/text/isolate';
import {type DateStyle, formatLocalDate} from '../../../domain/time/formatDate';
import {countDaysBetween, type LocalDate} from '../../../domain/time/localDate';
import {getLocalDate, getLocalTime, isKnownTimezone} from '../../../domain/time/zone';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {useServices} from '../../shared/ports/services';
import {useFacility, useToday} from '../session/useSession';

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

type TextPart = string | false | null | undefined;

/** Formats dates and times in the reader's language and the facility's zone. */
export type Formatter = {
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  /** "today", "yesterday", "tomorrow", or the date. */
  formatDay: (date: LocalDate) => string;
  formatTime: (instant: Date) => string;
  /** For example "yesterday 08:09". */
  formatDayTime: (instant: Date) => string;
  /** The time for an instant of today, otherwise its day. */
  formatTimeOrDay: (instant: Date) => string;
  /** Appends "home time" to `text` if the device's clock differs from the facility's. */
  addHomeTimeLabel: (text: string) => string;
  /** Joins the non-empty parts with a middle dot. Each keeps its own direction. */
  joinParts: (...parts: TextPart[]) => string;
  joinList: (items: string[]) => string;
};

export const useFormat = (): Formatter => {
  const {t} = useTranslation();
  const {locale, clock} = useServices();
  const {timezone} = useFacility();
  const language = useLanguage();
  const today = useToday();

  return useMemo(() => {
    const formatTime = (instant: Date): string => getLocalTime(instant, timezone);

    const formatDay = (date: LocalDate): string => {
      const relativeKey = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return relativeKey
        ? t(relativeKey)
        : formatLocalDate(date, language, isThisYear ? 'dayMonth' : 'full');
    };

    const isDeviceElsewhere = (): boolean => {
      const deviceTimezone = locale.getTimezone();
      const now = clock.getNow();
      return (
        !isKnownTimezone(deviceTimezone) || getLocalTime(now, deviceTimezone) !== formatTime(now)
      );
    };

    const joinIsolated = (parts: TextPart[], separator: string): string => {
      const texts = parts.filter((part): part is string => Boolean(part));
      return texts.map(text => isolateValue(isolateRanges(text), language)).join(separator);
    };

    return {
      formatDate: (date, style) => formatLocalDate(date, language, style),
      formatDay,
      formatTime,
      formatDayTime: instant =>
        `${formatDay(getLocalDate(instant, timezone))} ${formatTime(instant)}`,
      formatTimeOrDay: instant => {
        const date = getLocalDate(instant, timezone);
        return date === today ? formatTime(instant) : formatDay(date);
      },
      addHomeTimeLabel: text => (isDeviceElsewhere() ? t('homeTime', {time: text}) : text),
      joinParts: (...parts) => joinIsolated(parts, ' · '),
      joinList: items => joinIsolated(items, language === 'ar' ? '، ' : ', '),
    };
  }, [clock, language, locale, t, timezone, today]);
};
