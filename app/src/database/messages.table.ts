import type { Message } from '@wayfellow/server/schemas/message.schema';
import type { AccountDatabase } from './account-database';

export type { Message };

/** Both ends are included. */
export interface SeqRange {
  from: number;
  to: number;
}

export function putMessage(database: AccountDatabase, message: Message): void {
  const isWithheld = message.hidden || message.blocked;
  database.run('REPLACE INTO messages (group_id, seq, author_id, json) VALUES (?, ?, ?, ?)', [
    message.groupId,
    message.seq,
    message.authorId,
    isWithheld ? null : JSON.stringify(message),
  ]);
}

export function withholdMessage(database: AccountDatabase, groupId: string, seq: number): void {
  database.run('UPDATE messages SET json = NULL WHERE group_id = ? AND seq = ?', [groupId, seq]);
}

export function deleteMessagesBefore(
  database: AccountDatabase,
  groupId: string,
  seq: number,
): void {
  database.run('DELETE FROM messages WHERE group_id = ? AND seq < ?', [groupId, seq]);
}

/** Oldest first, without the withheld ones. */
export function selectMessagesFrom(
  database: AccountDatabase,
  groupId: string,
  seq: number,
): Message[] {
  const rows = database.all<{ json: string }>(
    'SELECT json FROM messages WHERE group_id = ? AND seq >= ? AND json IS NOT NULL ORDER BY seq',
    [groupId, seq],
  );
  return rows.map(({ json }) => JSON.parse(json));
}

/** Each end is looked up in the index. For MIN and MAX together, SQLite would scan the chat. */
export function selectStoredRange(database: AccountDatabase, groupId: string): SeqRange | null {
  return database.first(
    `SELECT (SELECT MIN(seq) FROM messages WHERE group_id = ?) AS "from", seq AS "to"
     FROM messages WHERE group_id = ? ORDER BY seq DESC LIMIT 1`,
    [groupId, groupId],
  );
}
