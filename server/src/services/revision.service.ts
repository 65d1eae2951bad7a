import type { Sql, Transaction } from '../lib/database';
import { Refusal, signedOut } from '../lib/refusal';
import type { Change } from '../schemas/change.schema';

type RecordKind = 'session' | 'route';

/** The revisions after one and up to another. */
export interface RevisionRange {
  userId: string;
  after: number;
  upTo: number;
}

/** The caller holds the user's lock. */
export async function nextRevision(tx: Transaction, userId: string): Promise<number> {
  await tx.run('UPDATE users SET revision = revision + 1 WHERE id = ?', [userId]);
  return latestRevision(tx, userId);
}

export async function latestRevision(sql: Sql, userId: string): Promise<number> {
  const user = await sql.first<{ revision: number }>('SELECT revision FROM users WHERE id = ?', [
    userId,
  ]);
  if (!user) throw signedOut();
  return user.revision;
}

export async function rememberDeletion(
  tx: Transaction,
  userId: string,
  kind: RecordKind,
  id: string,
): Promise<void> {
  await tx.run(
    `INSERT INTO deletions (user_id, kind, record_id, revision) VALUES (?, ?, ?, ?)
     ON DUPLICATE KEY UPDATE revision = revision`,
    [userId, kind, id, await nextRevision(tx, userId)],
  );
}

export async function refuseIfDeleted(
  sql: Sql,
  userId: string,
  kind: RecordKind,
  id: string,
): Promise<void> {
  const deletion = await sql.first(
    'SELECT 1 FROM deletions WHERE user_id = ? AND kind = ? AND record_id = ?',
    [userId, kind, id],
  );
  if (deletion) throw new Refusal(410, `${kind}_deleted`, `That ${kind} was deleted.`);
}

export async function deletionChanges(sql: Sql, range: RevisionRange): Promise<Change[]> {
  const rows = await sql.all<{ kind: RecordKind; id: string; revision: number }>(
    `SELECT kind, record_id AS id, revision FROM deletions
     WHERE user_id = ? AND revision > ? AND revision <= ?`,
    [range.userId, range.after, range.upTo],
  );
  return rows.map(({ kind, id, revision }) => ({ kind: `${kind}Deleted`, id, revision }));
}
