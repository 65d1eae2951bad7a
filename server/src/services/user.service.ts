import { randomUUID } from 'node:crypto';
import { DEFAULT_STEP_GOAL } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { signedOut } from '../lib/refusal';
import type { ProfileEdit, User } from '../schemas/user.schema';

export const USER_COLUMNS = `
  users.id, users.contact_type AS contactType, users.contact, users.verified,
  users.display_name AS displayName, users.units, users.weight_kg AS weightKg,
  users.step_goal AS stepGoal, users.time_zone AS timeZone, users.is_organiser AS isOrganiser,
  users.created_at AS createdAt`;

export interface UserRow extends Omit<User, 'verified' | 'isOrganiser' | 'createdAt'> {
  verified: number;
  isOrganiser: number;
  createdAt: Date;
}

export function toUser(row: UserRow): User {
  return {
    ...row,
    verified: Boolean(row.verified),
    isOrganiser: Boolean(row.isOrganiser),
    createdAt: row.createdAt.toISOString(),
  };
}

/** For a contact that has just proved to be the caller's. */
export async function findOrCreateUser(
  { db, clock }: Backend,
  contactType: User['contactType'],
  contact: string,
): Promise<User> {
  await db.run(
    `INSERT INTO users (id, contact_type, contact, verified, step_goal, created_at)
     VALUES (?, ?, ?, TRUE, ?, ?) ON DUPLICATE KEY UPDATE verified = TRUE`,
    [randomUUID(), contactType, contact, DEFAULT_STEP_GOAL, new Date(clock.now())],
  );
  const row = await db.first<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE contact = ?`, [
    contact,
  ]);
  if (!row) throw signedOut();
  return toUser(row);
}

/**
 * Comes first in every transaction that writes a user's records. Their writes then take turns,
 * which rules out deadlocks among them and commits their revisions in order.
 */
export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const row = await tx.first<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = ? FOR UPDATE`, [
    userId,
  ]);
  if (!row) throw signedOut();
  return toUser(row);
}

export function editProfile({ db }: Backend, userId: string, edit: ProfileEdit): Promise<User> {
  return db.transaction(async (tx) => {
    const user = { ...(await lockUser(tx, userId)), ...edit };
    await tx.run(
      `UPDATE users SET display_name = ?, units = ?, weight_kg = ?, step_goal = ?, time_zone = ?
       WHERE id = ?`,
      [user.displayName, user.units, user.weightKg, user.stepGoal, user.timeZone, userId],
    );
    return user;
  });
}
