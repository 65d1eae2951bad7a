import {
  addLocalDays,
  type DatedActivity,
  type StepDay,
  type Streak,
  streakOf,
} from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { dateInZone } from '../lib/zone';
import type { User } from '../schemas/user.schema';

const ALL_TIME = { from: '1000-01-01', to: '9999-12-31' };

export async function getStreak({ db, clock }: Backend, user: User): Promise<Streak> {
  const today = dateInZone(clock.now(), user.timeZone);
  return streakOf(await datedActivity(db, user.id, ALL_TIME), today);
}

/** Reads only the last `days`, so a longer streak comes out as at least that. */
export async function currentStreakUpTo(
  { db, clock }: Backend,
  user: User,
  days: number,
): Promise<number> {
  const today = dateInZone(clock.now(), user.timeZone);
  const span = { from: addLocalDays(today, -days), to: ALL_TIME.to };
  return streakOf(await datedActivity(db, user.id, span), today).current;
}

/** Reads only as far from a date as a streak of `days` through it could reach. */
export async function longestStreakNear(
  sql: Sql,
  userId: string,
  date: string,
  days: number,
): Promise<number> {
  const span = { from: addLocalDays(date, 1 - days), to: addLocalDays(date, days - 1) };
  return streakOf(await datedActivity(sql, userId, span), date).longest;
}

async function datedActivity(
  sql: Sql,
  userId: string,
  { from, to }: { from: string; to: string },
): Promise<DatedActivity> {
  const sessions = await sql.all<{ date: string }>(
    `SELECT DISTINCT local_date AS date FROM sessions
     WHERE user_id = ? AND local_date BETWEEN ? AND ?`,
    [userId, from, to],
  );
  const stepDays = await sql.all<StepDay>(
    `SELECT date, steps, step_goal AS stepGoal FROM step_days
     WHERE user_id = ? AND date BETWEEN ? AND ?`,
    [userId, from, to],
  );
  return { sessionDates: sessions.map(({ date }) => date), stepDays };
}
