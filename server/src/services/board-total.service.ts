import { addLocalDays, weekOf } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { dateInZone } from '../lib/zone';
import { groupIdsOf } from './membership.service';

/** Back to the week that is still "last" in the zones behind UTC. */
const DAYS_KEPT = 14;

/** Call it, under the user's lock, once a session has been stored or deleted. */
export async function recountBoards(
  tx: Transaction,
  backend: Backend,
  userId: string,
): Promise<void> {
  const groupIds = await groupIdsOf(tx, userId);
  if (groupIds.length === 0) return;

  await storeBoardTotals(tx, userId, groupIds, backend.clock.now());
  for (const groupId of groupIds) announceBoardChange(tx, backend, groupId);
}

/** Sums the user's recent weeks afresh, so a total can't drift and old weeks drop out. */
export async function storeBoardTotals(
  sql: Sql,
  userId: string,
  groupIds: string[],
  now: number,
): Promise<void> {
  const firstWeek = addLocalDays(weekOf(dateInZone(now, 'UTC')), -DAYS_KEPT);
  await sql.run('DELETE FROM board_totals WHERE group_id IN (?) AND user_id = ?', [
    groupIds,
    userId,
  ]);
  await sql.run(
    `INSERT INTO board_totals (group_id, user_id, week, type, distance_m)
     WITH recent AS (
       SELECT week, type, distance_m FROM sessions FORCE INDEX (by_week)
       WHERE user_id = ? AND week >= ? AND unranked_reason IS NULL
     ), totals AS (
       SELECT week, type, SUM(distance_m) AS distance_m FROM recent GROUP BY week, type
       UNION ALL
       SELECT week, 'all', SUM(distance_m) FROM recent GROUP BY week
     )
     SELECT group_id, user_id, week, type, ROUND(distance_m) FROM memberships JOIN totals
     WHERE group_id IN (?) AND user_id = ?`,
    [userId, firstWeek, groupIds, userId],
  );
}

export function announceBoardChange(tx: Transaction, { realtime }: Backend, groupId: string): void {
  tx.afterCommit(() => {
    realtime.publishMerged(`group:${groupId}`, { type: 'leaderboard.updated', data: { groupId } });
  });
}
