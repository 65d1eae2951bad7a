import type { Sql, Transaction } from '../lib/database';

/** The caller holds the group's lock, so none of the group's invites is still being made. */
export async function rememberRemoval(
  tx: Transaction,
  userId: string,
  groupId: string,
): Promise<void> {
  const latest = await tx.first<{ id: number }>('SELECT id FROM invites ORDER BY id DESC LIMIT 1');
  await tx.run('INSERT INTO removals (group_id, user_id, last_invite_id) VALUES (?)', [
    [groupId, userId, latest?.id ?? 0],
  ]);
}

export async function forgetRemoval(
  tx: Transaction,
  userId: string,
  groupId: string,
): Promise<void> {
  await tx.run('DELETE FROM removals WHERE group_id = ? AND user_id = ?', [groupId, userId]);
}

export async function wasRemovedSinceInvite(
  sql: Sql,
  userId: string,
  code: string,
): Promise<boolean> {
  const removal = await sql.first(
    `SELECT 1 FROM invites JOIN removals USING (group_id)
     WHERE invites.code = ? AND removals.user_id = ? AND removals.last_invite_id >= invites.id`,
    [code, userId],
  );
  return removal !== undefined;
}
