import type { GroupRole } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound, Refusal } from '../lib/refusal';
import type { Member } from '../schemas/group.schema';
import { revokeInvitesBy } from './invite.service';
import { groupIdsOf, lockGroup, lockGroupAsAdmin, requireMember } from './membership.service';
import { rememberRemoval } from './removal.service';
import { announceGroupChange, unseatMember } from './roster.service';
import { lockUser } from './user.service';

const SELECT_MEMBERS = `
  SELECT user_id AS userId, users.display_name AS displayName, role, joined_at AS joinedAt
  FROM memberships JOIN users ON users.id = user_id`;

interface MemberRow extends Omit<Member, 'joinedAt'> {
  joinedAt: Date;
}

function toMember(row: MemberRow): Member {
  return { ...row, joinedAt: row.joinedAt.toISOString() };
}

/** Admins first, and then the longest-standing. */
export async function listMembers(
  sql: Sql,
  userId: string,
  groupId: string,
  skip = 0,
): Promise<Page<Member>> {
  await requireMember(sql, userId, groupId);
  const rows = await sql.all<MemberRow>(
    `${SELECT_MEMBERS} WHERE group_id = ? ORDER BY role, joined_at, user_id LIMIT ? OFFSET ?`,
    [groupId, PAGE_SIZE + 1, skip],
  );
  return toPage(rows.map(toMember), () => String(skip + PAGE_SIZE));
}

export function setMemberRole(
  backend: Backend,
  adminId: string,
  groupId: string,
  userId: string,
  role: GroupRole,
): Promise<Member> {
  return backend.db.transaction(async (tx) => {
    await lockGroupAsAdmin(tx, adminId, groupId);
    const member = await getMember(tx, userId, groupId);
    if (role === 'member') await requireOtherAdmin(tx, userId, groupId);

    await tx.run('UPDATE memberships SET role = ? WHERE group_id = ? AND user_id = ?', [
      role,
      groupId,
      userId,
    ]);
    announceGroupChange(tx, backend, groupId);
    return { ...member, role };
  });
}

export function leaveGroup(backend: Backend, userId: string, groupId: string): Promise<void> {
  return backend.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await lockGroup(tx, groupId);
    await requireMember(tx, userId, groupId);
    await requireOtherAdmin(tx, userId, groupId);
    await unseatMember(tx, backend, userId, groupId);
  });
}

export function removeMember(
  backend: Backend,
  adminId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  return backend.db.transaction(async (tx) => {
    // Not `lockUser`, which would answer an unknown id by signing the admin out.
    await tx.first('SELECT 1 FROM users WHERE id = ? FOR UPDATE', [userId]);
    await lockGroupAsAdmin(tx, adminId, groupId);
    await getMember(tx, userId, groupId);

    await unseatMember(tx, backend, userId, groupId);
    await rememberRemoval(tx, userId, groupId);
    await revokeInvitesBy(tx, backend, userId, groupId);
  });
}

/**
 * For an account that is being deleted, which nothing may block: a last admin's role passes to the
 * longest-standing member, and an empty group goes. The caller holds the user's lock.
 */
export async function leaveEveryGroup(
  tx: Transaction,
  backend: Backend,
  userId: string,
): Promise<void> {
  for (const groupId of await groupIdsOf(tx, userId)) {
    await lockGroup(tx, groupId);
    await unseatMember(tx, backend, userId, groupId);
    if (await hasOtherAdmin(tx, userId, groupId)) continue;
    await tx.run(
      `UPDATE memberships SET role = 'admin' WHERE group_id = ? ORDER BY joined_at, user_id LIMIT 1`,
      [groupId],
    );
  }
}

async function getMember(sql: Sql, userId: string, groupId: string): Promise<Member> {
  const row = await sql.first<MemberRow>(`${SELECT_MEMBERS} WHERE group_id = ? AND user_id = ?`, [
    groupId,
    userId,
  ]);
  if (!row) throw notFound('member');
  return toMember(row);
}

async function hasOtherAdmin(sql: Sql, userId: string, groupId: string): Promise<boolean> {
  const other = await sql.first(
    `SELECT 1 FROM memberships WHERE group_id = ? AND role = 'admin' AND user_id <> ? LIMIT 1`,
    [groupId, userId],
  );
  return other !== undefined;
}

async function requireOtherAdmin(sql: Sql, userId: string, groupId: string): Promise<void> {
  if (await hasOtherAdmin(sql, userId, groupId)) return;
  throw new Refusal(409, 'last_admin', 'You are the last admin. Make someone else an admin first.');
}
