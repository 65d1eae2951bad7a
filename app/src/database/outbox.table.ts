import type { AccountDatabase } from './account-database';

export const OUTBOX = 'outbox';

export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';

export interface SyncStatus {
  syncState: SyncState;
  /** The server's reason, while the state is `failed`. */
  syncError: string | null;
}

/** The thing that a write changes, such as `{ kind: 'session', id }`. */
export interface RecordKey {
  kind: string;
  id: string;
}

export interface Write {
  record: RecordKey;
  method: 'PUT' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Goes after that record's earlier writes, unless the server has refused one of them. */
  waitsFor?: RecordKey;
  /** Writes in one lane go in order, though of different records. A refused one holds up none. */
  lane?: string;
}

export interface QueuedWrite extends Pick<Write, 'method' | 'path'> {
  id: number;
  kind: string;
  recordId: string;
  body: string | null;
}

export function insertWrite(database: AccountDatabase, write: Write): void {
  const { record, waitsFor, lane, method, path, body } = write;
  database.run(
    `INSERT INTO outbox (kind, record_id, waits_for_kind, waits_for_id, lane, method, path, body)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.kind,
      record.id,
      waitsFor?.kind ?? null,
      waitsFor?.id ?? null,
      lane ?? null,
      method,
      path,
      body ? JSON.stringify(body) : null,
    ],
  );
}

/** The first write after `afterId` that is at the front of its record's line and free to go. */
export function selectNextWrite(database: AccountDatabase, afterId: number): QueuedWrite | null {
  return database.first(
    `SELECT id, kind, record_id AS recordId, method, path, body
     FROM outbox AS candidate
     WHERE id > ? AND refusal IS NULL
       AND NOT EXISTS (
         SELECT 1 FROM outbox
         WHERE kind = candidate.kind AND record_id = candidate.record_id AND id < candidate.id
       )
       AND NOT EXISTS (
         SELECT 1 FROM outbox
         WHERE kind = candidate.waits_for_kind AND record_id = candidate.waits_for_id
           AND id < candidate.id
         GROUP BY record_id HAVING COUNT(refusal) = 0
       )
       AND NOT EXISTS (
         SELECT 1 FROM outbox WHERE lane = candidate.lane AND id < candidate.id AND refusal IS NULL
       )
     ORDER BY id LIMIT 1`,
    [afterId],
  );
}

export function selectQueuedRecords(
  database: AccountDatabase,
  kind: string,
): { id: string; refusal: string | null }[] {
  return database.all(
    'SELECT record_id AS id, MAX(refusal) AS refusal FROM outbox WHERE kind = ? GROUP BY record_id',
    [kind],
  );
}

export function selectLastBody<Body>(database: AccountDatabase, record: RecordKey): Body | null {
  const row = database.first<{ body: string | null }>(
    'SELECT body FROM outbox WHERE kind = ? AND record_id = ? ORDER BY id DESC LIMIT 1',
    [record.kind, record.id],
  );
  return row?.body ? JSON.parse(row.body) : null;
}

export function selectLaneBodies<Body>(database: AccountDatabase, lane: string): Body[] {
  const sql = 'SELECT body FROM outbox WHERE lane = ? ORDER BY id';
  return database.all<{ body: string }>(sql, [lane]).map(({ body }) => JSON.parse(body));
}

export function hasQueuedWrite(database: AccountDatabase, record: RecordKey): boolean {
  const sql = 'SELECT 1 FROM outbox WHERE kind = ? AND record_id = ? LIMIT 1';
  return database.first(sql, [record.kind, record.id]) !== null;
}

export function countQueuedRecords(database: AccountDatabase): number {
  const sql = 'SELECT COUNT(*) AS count FROM (SELECT DISTINCT kind, record_id FROM outbox)';
  return database.first<{ count: number }>(sql)?.count ?? 0;
}

export function markRefused(database: AccountDatabase, id: number, message: string): void {
  database.run('UPDATE outbox SET refusal = ? WHERE id = ?', [message, id]);
}

export function clearRefusal(database: AccountDatabase, record: RecordKey): void {
  const sql = 'UPDATE outbox SET refusal = NULL WHERE kind = ? AND record_id = ?';
  database.run(sql, [record.kind, record.id]);
}

export function deleteWrite(database: AccountDatabase, id: number): void {
  database.run('DELETE FROM outbox WHERE id = ?', [id]);
}

export function deleteWritesTo(database: AccountDatabase, record: RecordKey): void {
  database.run('DELETE FROM outbox WHERE kind = ? AND record_id = ?', [record.kind, record.id]);
}
