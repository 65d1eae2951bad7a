import { addLocalDays } from '@wayfellow/core';

/** As many days as Home shows, and as iOS keeps the steps of. */
export const RECENT_DAYS = 7;

/** Oldest first, ending with today. */
export function recentDates(today: string): string[] {
  return Array.from({ length: RECENT_DAYS }, (_, daysAgo) =>
    addLocalDays(today, -daysAgo),
  ).reverse();
}
