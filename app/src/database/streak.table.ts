import type { DatedActivity, Streak } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';
import { selectStepDays } from './step-days.table';
import type { DateRange } from './step-days.table';

/** The streak as it stood at the start of a day. */
interface Checkpoint {
  date: string;
  streak: Streak;
}

export function selectActivity(database: AccountDatabase, range: DateRange): DatedActivity {
  const sessions = database.all<{ date: string }>(
    'SELECT DISTINCT local_date AS date FROM sessions WHERE local_date >= ? AND local_date < ?',
    [range.from, range.until],
  );
  return {
    sessionDates: sessions.map(({ date }) => date),
    stepDays: selectStepDays(database, range),
  };
}

export function selectCheckpoint(database: AccountDatabase, notAfter: string): Checkpoint | null {
  const sql = 'SELECT date, streak FROM streak_checkpoint WHERE date <= ?';
  const row = database.first<{ date: string; streak: string }>(sql, [notAfter]);
  return row && { date: row.date, streak: JSON.parse(row.streak) };
}

export function putCheckpoint(database: AccountDatabase, { date, streak }: Checkpoint): void {
  const sql = 'REPLACE INTO streak_checkpoint (id, date, streak) VALUES (1, ?, ?)';
  database.run(sql, [date, JSON.stringify(streak)]);
}
