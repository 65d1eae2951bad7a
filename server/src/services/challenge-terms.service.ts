import { type ChallengeTerms, effortAt } from '@wayfellow/core';
import type { Sql } from '../lib/database';

export const TERMS_COLUMNS = `
  challenges.id, challenges.mover_id AS moverId, challenges.group_id AS groupId, challenges.kind,
  challenges.activity_type AS activityType, challenges.target_value AS targetValue,
  challenges.start_at AS startAt, challenges.deadline`;

/** A challenge as it is for everyone. It has either a mover or a group. */
export interface StoredTerms extends ChallengeTerms {
  id: string;
  moverId: string | null;
  groupId: string | null;
}

export interface TermsRow extends Omit<StoredTerms, 'startAt' | 'deadline'> {
  startAt: Date;
  deadline: Date;
}

export function toTerms(row: TermsRow): StoredTerms {
  return {
    id: row.id,
    moverId: row.moverId,
    groupId: row.groupId,
    kind: row.kind,
    activityType: row.activityType,
    targetValue: row.targetValue,
    startAt: row.startAt.toISOString(),
    deadline: row.deadline.toISOString(),
  };
}

/** Seconds by user id. */
export type TimesToBeat = Map<string, number | null>;

/** For a personal best, this reads each user's whole history from before the start. */
export async function findTimesToBeat(
  sql: Sql,
  terms: ChallengeTerms,
  userIds: string[],
): Promise<TimesToBeat> {
  if (terms.kind !== 'personalBest') return new Map();

  const bests = await sql.all<{ userId: string; seconds: number | null }>(
    `SELECT user_id AS userId, MIN(CAST(JSON_EXTRACT(best_efforts_json, ?) AS UNSIGNED)) AS seconds
     FROM sessions WHERE user_id IN (?) AND started_at < ? AND type = ? GROUP BY user_id`,
    [`$.${effortAt(terms.targetValue)}`, userIds, new Date(terms.startAt), terms.activityType],
  );
  return new Map(bests.map(({ userId, seconds }) => [userId, seconds]));
}
