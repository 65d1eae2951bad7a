import { resultsFinalAt } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { PAGE_SIZE, toPage } from '../lib/page';
import type { EventBoard, Finisher } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { getEvent, requireVisible } from './event.service';
import { requireVerified } from './membership.service';

type BoardCursor = Pick<Finisher, 'resultSeconds' | 'userId'>;
type FinisherRow = Omit<Finisher, 'rank'>;

const TOP_OF_BOARD: BoardCursor = { resultSeconds: 0, userId: '' };

interface BoardCounts {
  finishers: number;
  fasterThanCursor: number;
  onEarlierPages: number;
}

const EMPTY_BOARD: BoardCounts = { finishers: 0, fasterThanCursor: 0, onEarlierPages: 0 };

export async function readEventBoard(
  { db, clock }: Backend,
  user: User,
  eventId: string,
  cursor = TOP_OF_BOARD,
): Promise<EventBoard> {
  requireVerified(user);
  const now = clock.now();
  const event = await getEvent(db, eventId, now);
  requireVisible(user, event);

  const [rows, counts, me] = await Promise.all([
    finishersAfter(db, eventId, cursor),
    countFinishers(db, eventId, cursor),
    ownRow(db, eventId, user),
  ]);
  const finalAt = resultsFinalAt(event);
  return {
    ...toPage(withRanks(rows, cursor, counts), (last) => `${last.resultSeconds}_${last.userId}`),
    me,
    finisherCount: counts.finishers,
    state: event.state,
    provisional: now < finalAt,
    finalAt: new Date(finalAt).toISOString(),
  };
}

/** A rank is one more than the number of faster finishers, so a tie shares it across pages too. */
function withRanks(rows: FinisherRow[], cursor: BoardCursor, counts: BoardCounts): Finisher[] {
  return rows.map((row) => {
    const tiesWithCursor = row.resultSeconds === cursor.resultSeconds;
    const fasterEarlier = tiesWithCursor ? counts.fasterThanCursor : counts.onEarlierPages;
    const fasterHere = rows.findIndex(({ resultSeconds }) => resultSeconds === row.resultSeconds);
    return { ...row, rank: fasterEarlier + fasterHere + 1 };
  });
}

function finishersAfter(
  sql: Sql,
  eventId: string,
  { resultSeconds, userId }: BoardCursor,
): Promise<FinisherRow[]> {
  return sql.all<FinisherRow>(
    `SELECT user_id AS userId, display_name AS displayName, ranked_seconds AS resultSeconds
     FROM registrations FORCE INDEX (by_rank) STRAIGHT_JOIN users ON users.id = user_id
     WHERE event_id = ? AND ranked_seconds >= ? AND (ranked_seconds > ? OR user_id > ?)
     ORDER BY ranked_seconds, user_id LIMIT ?`,
    [eventId, resultSeconds, resultSeconds, userId, PAGE_SIZE + 1],
  );
}

async function countFinishers(
  sql: Sql,
  eventId: string,
  { resultSeconds, userId }: BoardCursor,
): Promise<BoardCounts> {
  const counts = await sql.first<BoardCounts>(
    `SELECT COUNT(*) AS finishers, SUM(ranked_seconds < ?) AS fasterThanCursor,
       SUM((ranked_seconds, user_id) <= (?, ?)) AS onEarlierPages
     FROM registrations WHERE event_id = ? AND ranked_seconds IS NOT NULL GROUP BY event_id`,
    [resultSeconds, resultSeconds, userId, eventId],
  );
  return counts ?? EMPTY_BOARD;
}

async function ownRow(sql: Sql, eventId: string, user: User): Promise<Finisher | null> {
  const row = await sql.first<{ resultSeconds: number; faster: number }>(
    `SELECT ranked_seconds AS resultSeconds, (
       SELECT COUNT(*) FROM registrations
       WHERE event_id = mine.event_id AND ranked_seconds < mine.ranked_seconds
     ) AS faster
     FROM registrations mine WHERE event_id = ? AND user_id = ? AND ranked_seconds IS NOT NULL`,
    [eventId, user.id],
  );
  if (!row) return null;
  const { resultSeconds, faster } = row;
  return { userId: user.id, displayName: user.displayName, resultSeconds, rank: faster + 1 };
}
