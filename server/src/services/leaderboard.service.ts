import { type ActivityType, addLocalDays, weekOf } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { PAGE_SIZE, toPage } from '../lib/page';
import { dateInZone } from '../lib/zone';
import type { Leaderboard, LeaderboardQuery, LeaderboardRow } from '../schemas/group.schema';
import type { User } from '../schemas/user.schema';
import { requireMember, requireVerified } from './membership.service';

type Board = [groupId: string, week: string, type: ActivityType | 'all'];
type Total = Omit<LeaderboardRow, 'rank'>;

interface Tally {
  movers: number;
  totalDistanceM: number;
  /** How many have gone farther than a given distance. */
  ahead: number;
}

const EMPTY_TALLY: Tally = { movers: 0, totalDistanceM: 0, ahead: 0 };

/** Those who have moved, farthest first, and then the other members. */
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
  const board: Board = [groupId, week, query.type ?? 'all'];
  const skip = query.cursor ?? 0;

  const distanceM = await distanceOf(db, board, user.id);
  const [totals, { movers, totalDistanceM, ahead }] = await Promise.all([
    moversOn(db, board, skip),
    tallyOf(db, board, distanceM),
  ]);
  if (totals.length <= PAGE_SIZE) {
    totals.push(...(await membersAtRest(db, board, Math.max(0, skip - movers))));
  }

  return {
    ...toPage(await withRanks(db, board, totals, skip), () => String(skip + PAGE_SIZE)),
    week,
    totalDistanceM,
    me: { userId: user.id, displayName: user.displayName, distanceM, rank: ahead + 1 },
  };
}

/** Equal distances share the rank of the first of them, which may be on an earlier page. */
async function withRanks(
  sql: Sql,
  board: Board,
  totals: Total[],
  skip: number,
): Promise<LeaderboardRow[]> {
  const [top] = totals;
  const aheadOfTop = top && skip > 0 ? (await tallyOf(sql, board, top.distanceM)).ahead : 0;
  return totals.map((total) => {
    const aheadOnPage = totals.findIndex(({ distanceM }) => distanceM === total.distanceM);
    return { ...total, rank: (aheadOnPage === 0 ? aheadOfTop : skip + aheadOnPage) + 1 };
  });
}

async function distanceOf(sql: Sql, board: Board, userId: string): Promise<number> {
  const total = await sql.first<{ distanceM: number }>(
    `SELECT distance_m AS distanceM FROM board_totals
     WHERE group_id = ? AND week = ? AND type = ? AND user_id = ?`,
    [...board, userId],
  );
  return total?.distanceM ?? 0;
}

async function tallyOf(sql: Sql, board: Board, distanceM: number): Promise<Tally> {
  const tally = await sql.first<Tally>(
    `SELECT COUNT(*) AS movers, SUM(distance_m) AS totalDistanceM, SUM(distance_m > ?) AS ahead
     FROM board_totals FORCE INDEX (by_rank) WHERE group_id = ? AND week = ? AND type = ?
       AND user_id NOT IN (SELECT id FROM users FORCE INDEX (by_verified) WHERE verified = FALSE)
     HAVING movers > 0`,
    [distanceM, ...board],
  );
  return tally ?? EMPTY_TALLY;
}

function moversOn(sql: Sql, board: Board, skip: number): Promise<Total[]> {
  return sql.all<Total>(
    `SELECT user_id AS userId, display_name AS displayName, distance_m AS distanceM
     FROM board_totals FORCE INDEX (by_rank) STRAIGHT_JOIN users ON users.id = user_id
     WHERE group_id = ? AND week = ? AND type = ? AND verified
     ORDER BY distance_m DESC, user_id DESC LIMIT ? OFFSET ?`,
    [...board, PAGE_SIZE + 1, skip],
  );
}

/** In the member list's order. */
function membersAtRest(sql: Sql, board: Board, skip: number): Promise<Total[]> {
  return sql.all<Total>(
    `SELECT user_id AS userId, display_name AS displayName, 0 AS distanceM
     FROM memberships seat FORCE INDEX (by_standing) STRAIGHT_JOIN users ON users.id = user_id
     WHERE group_id = ? AND verified AND NOT EXISTS (
       SELECT 1 FROM board_totals
       WHERE group_id = seat.group_id AND user_id = seat.user_id AND week = ? AND type = ?
     )
     ORDER BY role, joined_at, user_id LIMIT ? OFFSET ?`,
    [...board, PAGE_SIZE + 1, skip],
  );
}
