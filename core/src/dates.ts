// A local date is yyyy-mm-dd on the mover's own calendar. Sums on one are done in UTC, where every
// day has 24 hours, so they come out the same whatever zone the phone or the server is in.
import { formatISO } from 'date-fns/formatISO';

/** The calendar date of an instant in this device's time zone. */
export function localDateOf(epochMs: number): string {
  return formatISO(epochMs, { representation: 'date' });
}

export function addLocalDays(localDate: string, days: number): string {
  const date = utcMidnightOf(localDate);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

/** The Monday that opens a date's week. */
export function weekOf(localDate: string): string {
  const daysSinceMonday = (utcMidnightOf(localDate).getUTCDay() + 6) % 7;
  return addLocalDays(localDate, -daysSinceMonday);
}

function utcMidnightOf(localDate: string): Date {
  return new Date(`${localDate}T00:00:00Z`);
}
