import { MAX_UNREAD_COUNT } from '@wayfellow/core';
import type { Chat } from '@wayfellow/server/schemas/chat.schema';
import type { AccountDatabase } from './account-database';

/** The topic of both chats and their messages. */
export const CHATS = 'chats';

interface ChatMarks {
  /** Up to here, the stored messages have no gap. */
  caughtUpSeq: number;
  /** The latest message that the phone has heard of. */
  lastSeq: number;
  readSeq: number;
}

export function addChat(database: AccountDatabase, groupId: string): void {
  database.run('INSERT OR IGNORE INTO chats (group_id) VALUES (?)', [groupId]);
}

export function deleteChat(database: AccountDatabase, groupId: string): void {
  database.run('DELETE FROM messages WHERE group_id = ?', [groupId]);
  database.run('DELETE FROM chats WHERE group_id = ?', [groupId]);
}

/** Forgets a chat's messages and marks, and keeps its draft. */
export function resetChat(database: AccountDatabase, groupId: string): void {
  const draft = selectDraft(database, groupId);
  deleteChat(database, groupId);
  database.run('INSERT INTO chats (group_id, draft) VALUES (?, ?)', [groupId, draft]);
}

export function selectChatIds(database: AccountDatabase): string[] {
  return database.all<{ id: string }>('SELECT group_id AS id FROM chats').map(({ id }) => id);
}

export function selectMarks(database: AccountDatabase, groupId: string): ChatMarks | null {
  return database.first(
    `SELECT caught_up_seq AS caughtUpSeq, read_seq AS readSeq,
       MAX(counted_seq, (SELECT IFNULL(MAX(seq), 0) FROM messages WHERE group_id = chats.group_id))
         AS lastSeq
     FROM chats WHERE group_id = ?`,
    [groupId],
  );
}

export function putServerCount(database: AccountDatabase, chat: Chat): void {
  database.run(
    `UPDATE chats SET counted_seq = ?, counted_unread = ?, read_seq = MAX(read_seq, ?)
     WHERE group_id = ?`,
    [chat.lastSeq, chat.unread, chat.readSeq, chat.groupId],
  );
}

/** Moves the caught-up mark on to `seq`, and from there over each stored message up to a gap. */
export function advanceCaughtUp(database: AccountDatabase, groupId: string, seq = 0): void {
  database.run(
    `WITH RECURSIVE run (seq) AS (
       SELECT MAX(caught_up_seq, ?) FROM chats WHERE group_id = ?
       UNION ALL
       SELECT messages.seq FROM run JOIN messages ON group_id = ? AND messages.seq = run.seq + 1
     )
     UPDATE chats SET caught_up_seq = (SELECT MAX(seq) FROM run) WHERE group_id = ?`,
    [seq, groupId, groupId, groupId],
  );
}

export function markCaughtUpAsRead(database: AccountDatabase, groupId: string): void {
  database.run('UPDATE chats SET read_seq = caught_up_seq WHERE group_id = ?', [groupId]);
}

/** What is still unread of the server's last count, plus what has arrived since that count. */
export function selectUnreadCounts(database: AccountDatabase, userId: string): Map<string, number> {
  const rows = database.all<{ groupId: string; unread: number }>(
    `SELECT group_id AS groupId, MIN(counted_unread, MAX(counted_seq - read_seq, 0)) + (
       SELECT COUNT(*) FROM messages
       WHERE group_id = chats.group_id AND seq > MAX(counted_seq, read_seq)
         AND json IS NOT NULL AND author_id IS NOT ?
     ) AS unread
     FROM chats`,
    [userId],
  );
  return new Map(rows.map(({ groupId, unread }) => [groupId, Math.min(unread, MAX_UNREAD_COUNT)]));
}

export function selectDraft(database: AccountDatabase, groupId: string): string {
  const sql = 'SELECT draft FROM chats WHERE group_id = ?';
  return database.first<{ draft: string }>(sql, [groupId])?.draft ?? '';
}

export function putDraft(database: AccountDatabase, groupId: string, draft: string): void {
  database.run('UPDATE chats SET draft = ? WHERE group_id = ?', [draft, groupId]);
}
