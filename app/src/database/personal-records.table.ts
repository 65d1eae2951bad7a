import { EFFORT_NAMES } from '@wayfellow/core';
import type { ActivityType } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';

export const RECORD_NAMES = [...EFFORT_NAMES, 'longest', 'climb'] as const;
export type RecordName = (typeof RECORD_NAMES)[number];

export interface PersonalRecord {
  /** Metres for the longest and the climb, and seconds for the rest. */
  value: number;
  sessionId: string;
  startedAt: number;
}

/** Each of these is spelt as its index is, or SQLite wouldn't use the index. */
function rankingOf(name: RecordName): { value: string; order: 'ASC' | 'DESC' } {
  if (name === 'longest') return { value: 'distance_m', order: 'DESC' };
  if (name === 'climb') return { value: 'elev_gain_m', order: 'DESC' };
  return { value: `best_efforts ->> '${name}'`, order: 'ASC' };
}

/** A tie goes to the earlier session. */
export function selectPersonalRecord(
  database: AccountDatabase,
  type: ActivityType,
  name: RecordName,
): PersonalRecord | null {
  const { value, order } = rankingOf(name);
  return database.first(
    `SELECT ${value} AS value, id AS sessionId, started_at AS startedAt FROM sessions
     WHERE type = ? AND ${value} > 0 AND unranked_reason IS NULL
     ORDER BY ${value} ${order}, started_at, id LIMIT 1`,
    [type],
  );
}
