import { MAX_UNREAD_COUNT } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { notFound } from '../lib/refusal';
import type { Chat } from '../schemas/chat.schema';
import type { User } from '../schemas/user.schema';
import { requireMember, requireVerified } from './membership.service';
import { lockUser } from './user.service';

const SELECT_MY_CHATS = `
  SELECT memberships.group_id AS groupId, memberships.joined_at AS joinedAt,
    COALESCE(chats.last_seq, 0) AS lastSeq, COALESCE(read_marks.read_seq, 0) AS readSeq
  FROM memberships
  LEFT JOIN chats ON chats.group_id = memberships.group_id
  LEFT JOIN read_marks
    ON read_marks.user_id = memberships.user_id AND read_marks.group_id = memberships.group_id
  WHERE memberships.user_id = ?`;

interface ChatRow extends Omit<Chat, 'unread'> {
  joinedAt: Date;
}

export async function requireChatAccess(sql: Sql, user: User, groupId: string): Promise<void> {
  requireVerified(user);
  await requireMember(sql, user.id, groupId);
}

export async function listChats(sql: Sql, user: User): Promise<Chat[]> {
  requireVerified(user);
  return withUnread(sql, user.id, await sql.all<ChatRow>(SELECT_MY_CHATS, [user.id]));
}

/** The mark only moves forward, and never past the latest message. */
export function markRead(
  { db }: Backend,
  userId: string,
  groupId: string,
  readSeq: number,
): Promise<Chat> {
  return db.transaction(async (tx) => {
    await requireChatAccess(tx, await lockUser(tx, userId), groupId);
    await tx.run(
      `INSERT INTO read_marks (user_id, group_id, read_seq)
       SELECT ?, group_id, LEAST(?, last_seq) FROM chats WHERE group_id = ?
       ON DUPLICATE KEY UPDATE read_seq = GREATEST(read_seq, VALUES(read_seq))`,
      [userId, readSeq, groupId],
    );
    const rows = await tx.all<ChatRow>(`${SELECT_MY_CHATS} AND memberships.group_id = ?`, [
      userId,
      groupId,
    ]);
    const [chat] = await withUnread(tx, userId, rows);
    if (!chat) throw notFound('group');
    return chat;
  });
}

async function withUnread(sql: Sql, userId: string, rows: ChatRow[]): Promise<Chat[]> {
  const behind = rows.filter(({ lastSeq, readSeq }) => lastSeq > readSeq);
  const counts = await countUnread(sql, userId, behind);
  return rows.map(({ groupId, lastSeq, readSeq }) => ({
    groupId,
    lastSeq,
    readSeq,
    unread: counts.get(groupId) ?? 0,
  }));
}

/** Each chat's range is spelt out, since a join on a range would read the group's whole history. */
async function countUnread(
  sql: Sql,
  userId: string,
  chats: ChatRow[],
): Promise<Map<string, number>> {
  if (chats.length === 0) return new Map();
  const ranges = chats.map(({ groupId, lastSeq, readSeq, joinedAt }) => [
    groupId,
    Math.max(readSeq, lastSeq - MAX_UNREAD_COUNT),
    joinedAt,
  ]);
  const rows = await sql.all<{ groupId: string; unread: number }>(
    `SELECT group_id AS groupId, COUNT(*) AS unread FROM messages
     LEFT JOIN blocks ON blocker_id = ? AND blocked_id = author_id
     WHERE blocked_id IS NULL AND NOT hidden AND NOT author_id <=> ?
       AND (${ranges.map(() => '(group_id = ? AND seq > ? AND sent_at >= ?)').join(' OR ')})
     GROUP BY group_id`,
    [userId, userId, ...ranges.flat()],
  );
  return new Map(rows.map(({ groupId, unread }) => [groupId, unread]));
}
