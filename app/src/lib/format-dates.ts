import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Clock } from '@/device/device';

export interface DateFormats {
  /** "Today", "Tue, Jan 5" or "Jan 5, 2024" */
  day(epochMs: number): string;
  /** "7:05 AM" */
  time(epochMs: number): string;
  /** "Today at 7:05 AM" */
  dayAndTime(epochMs: number): string;
  /** "Jan 5" */
  shortDate(localDate: string): string;
  /** "January 2027" */
  month(localDate: string): string;
}

// These follow the device's locale and its present time zone, which a kept Intl.DateTimeFormat
// would not: it stays in the zone where it was built.
export function dateFormats(t: TFunction<'units'>, clock: Clock): DateFormats {
  function day(epochMs: number): string {
    const daysAhead = differenceInCalendarDays(epochMs, clock.now());
    if (daysAhead === -1) return t('yesterday');
    if (daysAhead === 0) return t('today');
    if (daysAhead === 1) return t('tomorrow');

    const date = new Date(epochMs);
    return isSameYear(date, clock.now())
      ? date.toLocaleDateString(undefined, { weekday: 'short', day: 'numeric', month: 'short' })
      : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  function time(epochMs: number): string {
    return new Date(epochMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  }

  return {
    day,
    time,
    dayAndTime: (epochMs) => t('dayAndTime', { day: day(epochMs), time: time(epochMs) }),
    shortDate: (localDate) =>
      parseISO(localDate).toLocaleDateString(undefined, { day: 'numeric', month: 'short' }),
    month: (localDate) =>
      parseISO(localDate).toLocaleDateString(undefined, { month: 'long', year: 'numeric' }),
  };
}
