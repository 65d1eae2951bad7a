import type { ActivityType } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';

export interface SessionTotals {
  count: number;
  distanceM: number;
  movingSeconds: number;
  elevGainM: number;
}

export interface WeekTotals extends SessionTotals {
  /** The week's Monday. */
  week: string;
}

const NO_SESSIONS: SessionTotals = { count: 0, distanceM: 0, movingSeconds: 0, elevGainM: 0 };

export function selectTotals(database: AccountDatabase, type: ActivityType | null): SessionTotals {
  const totals = database.first<SessionTotals>(
    `SELECT TOTAL(count) AS count, TOTAL(distance_m) AS distanceM,
       TOTAL(moving_seconds) AS movingSeconds, TOTAL(elev_gain_m) AS elevGainM
     FROM session_totals WHERE type = COALESCE(?, type)`,
    [type],
  );
  return totals ?? NO_SESSIONS;
}

/** One entry for each of the Mondays, in their order. */
export function selectWeekTotals(
  database: AccountDatabase,
  type: ActivityType | null,
  weeks: string[],
): WeekTotals[] {
  const rows = database.all<WeekTotals>(
    `SELECT week, COUNT(*) AS count, TOTAL(distance_m) AS distanceM,
       TOTAL(moving_seconds) AS movingSeconds, TOTAL(elev_gain_m) AS elevGainM
     FROM sessions
     WHERE week IN (${weeks.map(() => '?').join()}) AND type = COALESCE(?, type)
     GROUP BY week`,
    [...weeks, type],
  );
  return weeks.map((week) => rows.find((row) => row.week === week) ?? { week, ...NO_SESSIONS });
}
