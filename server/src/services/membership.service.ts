import type { GroupRole } from '@wayfellow/core';
import type { Sql, Transaction } from '../lib/database';
import { Refusal } from '../lib/refusal';
import type { User } from '../schemas/user.schema';

/**
 * Changes to a group and to who is in it take turns on this lock. It comes after `lockUser`, and
 * before the check of the caller's role, which then holds until the commit.
 */
export async function lockGroup(tx: Transaction, groupId: string): Promise<void> {
  await tx.first('SELECT 1 FROM mover_groups WHERE id = ? FOR UPDATE', [groupId]);
}

export async function roleOf(sql: Sql, userId: string, groupId: string): Promise<GroupRole | null> {
  const membership = await sql.first<{ role: GroupRole }>(
    'SELECT role FROM memberships WHERE group_id = ? AND user_id = ?',
    [groupId, userId],
  );
  return membership?.role ?? null;
}

/** The same whether or not the group exists. */
export function notMember(): Refusal {
  return new Refusal(403, 'not_member', 'You are not a member of this group.');
}

export async function requireMember(sql: Sql, userId: string, groupId: string): Promise<GroupRole> {
  const role = await roleOf(sql, userId, groupId);
  if (!role) throw notMember();
  return role;
}

export async function requireGroupAdmin(sql: Sql, userId: string, groupId: string): Promise<void> {
  const role = await requireMember(sql, userId, groupId);
  if (role !== 'admin') throw new Refusal(403, 'not_admin', 'Only a group admin can do that.');
}

export async function lockGroupAsAdmin(
  tx: Transaction,
  userId: string,
  groupId: string,
): Promise<void> {
  await lockGroup(tx, groupId);
  await requireGroupAdmin(tx, userId, groupId);
}

export function requireVerified({ verified }: Pick<User, 'verified'>): void {
  if (!verified) {
    throw new Refusal(403, 'not_verified', 'Sign in again to verify your email or phone number.');
  }
}

/** By id, so that two transactions that lock them all take them in the same order. */
export async function groupIdsOf(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    'SELECT group_id AS id FROM memberships WHERE user_id = ? ORDER BY group_id',
    [userId],
  );
  return rows.map(({ id }) => id);
}

export async function memberIdsOf(sql: Sql, groupId: string): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    'SELECT user_id AS id FROM memberships WHERE group_id = ?',
    [groupId],
  );
  return rows.map(({ id }) => id);
}
