import type { StepDay, StepReport } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';

export const STEP_DAYS = 'step-days';

export interface StoredStepDay extends StepReport {
  /** The highest count that the server has, or that is queued for it. */
  reportedSteps: number;
}

/** Local dates from `from` up to, but not including, `until`. */
export interface DateRange {
  from: string;
  until: string;
}

const COLUMNS = `date, steps, step_goal AS stepGoal, goal_changes AS goalChanges,
  reported_steps AS reportedSteps`;

export function selectStepDay(database: AccountDatabase, date: string): StoredStepDay | undefined {
  const sql = `SELECT ${COLUMNS} FROM step_days WHERE date = ?`;
  return database.first<StoredStepDay>(sql, [date]) ?? undefined;
}

export function selectStepDays(database: AccountDatabase, { from, until }: DateRange): StepDay[] {
  const sql =
    'SELECT date, steps, step_goal AS stepGoal FROM step_days WHERE date >= ? AND date < ?';
  return database.all(sql, [from, until]);
}

export function selectUnreportedStepDays(database: AccountDatabase): StoredStepDay[] {
  return database.all(
    `SELECT ${COLUMNS} FROM step_days WHERE steps > reported_steps ORDER BY date`,
  );
}

export function putStepDay(database: AccountDatabase, day: StoredStepDay): void {
  database.run(
    `REPLACE INTO step_days (date, steps, step_goal, goal_changes, reported_steps)
     VALUES (?, ?, ?, ?, ?)`,
    [day.date, day.steps, day.stepGoal, day.goalChanges, day.reportedSteps],
  );
}
