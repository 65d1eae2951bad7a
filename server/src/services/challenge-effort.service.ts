import { type ChallengeTerms, effortAt, fastestByPaceMarks } from '@wayfellow/core';
import type { Sql } from '../lib/database';

/** A session's fastest time over a personal-best challenge's distance. */
interface Effort {
  sessionId: string;
  userId: string;
  seconds: number;
}

/** Sessions that start at either end are inside it. */
interface Period {
  from: Date;
  to: Date;
}

/** Seconds by user id. */
export type TimesToBeat = Map<string, number | null>;

const LONG_ENOUGH = `user_id IN (?) AND started_at BETWEEN ? AND ?
  AND type = ? AND unranked_reason IS NULL AND distance_m >= FLOOR(?)`;

export async function findEfforts(
  sql: Sql,
  { kind, activityType, targetValue }: ChallengeTerms,
  userIds: string[],
  { from, to }: Period,
): Promise<Effort[]> {
  if (kind !== 'personalBest') return [];
  const filter = [userIds, from, to, activityType, targetValue];

  // A record distance has its time stored, which is also the one that Personal records shows.
  const record = effortAt(targetValue);
  if (record) {
    return sql.all<Effort>(
      `SELECT id AS sessionId, user_id AS userId,
         CAST(JSON_EXTRACT(best_efforts_json, ?) AS UNSIGNED) AS seconds
       FROM sessions FORCE INDEX (by_start) WHERE ${LONG_ENOUGH} HAVING seconds IS NOT NULL`,
      [`$.${record}`, ...filter],
    );
  }

  const rows = await sql.all<{ sessionId: string; userId: string; marks: string }>(
    `SELECT id AS sessionId, user_id AS userId, pace_marks_json AS marks
     FROM sessions FORCE INDEX (by_start) JOIN tracks ON session_id = id WHERE ${LONG_ENOUGH}`,
    filter,
  );
  return rows.map(({ marks, ...ids }) => ({
    ...ids,
    seconds: fastestByPaceMarks(JSON.parse(marks), targetValue),
  }));
}

/** For a personal best, this reads each user's whole history from before the start. */
export async function findTimesToBeat(
  sql: Sql,
  terms: ChallengeTerms,
  userIds: string[],
): Promise<TimesToBeat> {
  const beforeStart = { from: new Date(0), to: new Date(Date.parse(terms.startAt) - 1) };
  const times: TimesToBeat = new Map();
  for (const { userId, seconds } of await findEfforts(sql, terms, userIds, beforeStart)) {
    times.set(userId, Math.min(seconds, times.get(userId) ?? Infinity));
  }
  return times;
}
