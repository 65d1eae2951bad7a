import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** The calendar date of an instant in a user's time zone. */
export function dateInZone(epochMs: number, timeZone: string): string {
  return formatISO(epochMs, { representation: 'date', in: tz(timeZone) });
}
