import { ACTIVITY_TYPES, type ActivityType, addLocalDays, weekOf } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { PAGE_SIZE, toPage } from '../lib/page';
import { dateInZone } from '../lib/zone';
import type { Leaderboard, LeaderboardQuery, LeaderboardRow } from '../schemas/group.schema';
import type { Session } from '../schemas/session.schema';
import type { User } from '../schemas/user.schema';
import { groupIdsOf, notMember, requireMember, requireVerified } from './membership.service';

type Total = Omit<LeaderboardRow, 'rank'>;

/** Summed from the week's sessions at each call, so there is no stored total to go stale. */
export async function getLeaderboard(
  { db, clock }: Backend,
  user: User,
  groupId: string,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  requireVerified(user);
  await requireMember(db, user.id, groupId);

  const thisWeek = weekOf(dateInZone(clock.now(), user.timeZone));
  const week = query.week === 'this' ? thisWeek : addLocalDays(thisWeek, -7);
  const totals = await weekTotals(db, groupId, week, query.type);
  const mine = totals.find(({ userId }) => userId === user.id);
  if (!mine) throw notMember();

  const withRank = (total: Total): LeaderboardRow => ({
    ...total,
    rank: totals.findIndex(({ distanceM }) => distanceM === total.distanceM) + 1,
  });
  const skip = query.cursor ?? 0;
  const { items, next } = toPage(totals.slice(skip), () => String(skip + PAGE_SIZE));
  return {
    items: items.map(withRank),
    next,
    week,
    totalDistanceM: totals.reduce((sum, { distanceM }) => sum + distanceM, 0),
    me: withRank(mine),
  };
}

/** For a session that was uploaded or deleted. */
export async function announceToBoards(
  tx: Transaction,
  backend: Backend,
  user: User,
  session: Session,
): Promise<void> {
  if (session.unrankedReason) return;
  for (const groupId of await groupIdsOf(tx, user.id)) announceBoardChange(tx, backend, groupId);
}

export function announceBoardChange(tx: Transaction, { realtime }: Backend, groupId: string): void {
  tx.afterCommit(() => {
    realtime.publishMerged(`group:${groupId}`, { type: 'leaderboard.updated', data: { groupId } });
  });
}

/** Every verified member, farthest first. In whole metres, so that equal distances tie. */
function weekTotals(
  sql: Sql,
  groupId: string,
  week: string,
  type: ActivityType | undefined,
): Promise<Total[]> {
  return sql.all<Total>(
    `SELECT users.id AS userId, users.display_name AS displayName, (
       SELECT ROUND(COALESCE(SUM(distance_m), 0)) FROM sessions FORCE INDEX (by_week)
       WHERE sessions.user_id = users.id AND week = ? AND type IN (?) AND unranked_reason IS NULL
     ) AS distanceM
     FROM memberships JOIN users ON users.id = memberships.user_id
     WHERE memberships.group_id = ? AND users.verified
     ORDER BY distanceM DESC, displayName, userId`,
    [week, type ?? [...ACTIVITY_TYPES], groupId],
  );
}
