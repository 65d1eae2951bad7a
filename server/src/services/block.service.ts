import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { FROM_NEWEST, instantCursor, type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound, Refusal } from '../lib/refusal';
import type { Block } from '../schemas/block.schema';

const SELECT_MY_BLOCKS = `
  SELECT blocked_id AS userId, users.display_name AS displayName, blocked_at AS blockedAt
  FROM blocks JOIN users ON users.id = blocked_id
  WHERE blocker_id = ?`;

interface BlockRow extends Omit<Block, 'blockedAt'> {
  blockedAt: Date;
}

function toBlock(row: BlockRow): Block {
  return { ...row, blockedAt: row.blockedAt.toISOString() };
}

/** Takes no lock on the blocker: two people who block each other at once would deadlock. */
export async function blockUser(
  { db, clock }: Backend,
  blockerId: string,
  userId: string,
): Promise<Block> {
  if (blockerId === userId) throw new Refusal(400, 'self_block', "You can't block yourself.");
  // IGNORE passes over a repeat, and a user who is unknown or has just been deleted.
  await db.run('INSERT IGNORE INTO blocks (blocker_id, blocked_id, blocked_at) VALUES (?)', [
    [blockerId, userId, new Date(clock.now())],
  ]);
  const row = await db.first<BlockRow>(`${SELECT_MY_BLOCKS} AND blocked_id = ?`, [
    blockerId,
    userId,
  ]);
  if (!row) throw notFound('user');
  return toBlock(row);
}

export async function unblockUser(sql: Sql, blockerId: string, userId: string): Promise<void> {
  await sql.run('DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?', [blockerId, userId]);
}

export async function listBlocks(
  sql: Sql,
  blockerId: string,
  cursor = FROM_NEWEST,
): Promise<Page<Block>> {
  const rows = await sql.all<BlockRow>(
    `${SELECT_MY_BLOCKS} AND (blocked_at, blocked_id) < (?, ?)
     ORDER BY blocked_at DESC, blocked_id DESC LIMIT ${PAGE_SIZE + 1}`,
    [blockerId, cursor.at, cursor.id],
  );
  return toPage(rows.map(toBlock), ({ blockedAt, userId }) => instantCursor(blockedAt, userId));
}

/** The group's members who have blocked the user. */
export async function blockersInGroup(
  sql: Sql,
  userId: string,
  groupId: string,
): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT blocker_id AS id FROM blocks
     JOIN memberships ON memberships.group_id = ? AND memberships.user_id = blocker_id
     WHERE blocked_id = ?`,
    [groupId, userId],
  );
  return rows.map(({ id }) => id);
}
