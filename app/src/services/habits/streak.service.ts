import { addLocalDays, streakOf } from '@wayfellow/core';
import type { Streak } from '@wayfellow/core';
import { putCheckpoint, selectActivity, selectCheckpoint } from '@/database/streak.table';
import type { AccountBase } from '../account-base';
import { bestEffort } from '../best-effort';
import { RECENT_DAYS } from './recent-dates';

const FIRST_DATE = '0000-01-01';
const LAST_DATE = '9999-12-31';

/** The server's rule, on what this phone holds, so it is right offline too. */
export interface StreakReader {
  asOf(today: string): Streak;
}

export function createStreakReader({ database }: AccountBase): StreakReader {
  function atStartOf(date: string): Streak {
    const checkpoint = selectCheckpoint(database, date);
    if (checkpoint?.date === date) return checkpoint.streak;

    const since = selectActivity(database, { from: checkpoint?.date ?? FIRST_DATE, until: date });
    const streak = streakOf(since, date, checkpoint?.streak);
    bestEffort(() => putCheckpoint(database, { date, streak }));
    return streak;
  }

  return {
    asOf(today) {
      // Recent days still change, so the checkpoint stays behind them.
      const from = addLocalDays(today, -RECENT_DAYS);
      return streakOf(selectActivity(database, { from, until: LAST_DATE }), today, atStartOf(from));
    },
  };
}
