import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  invitePath,
} from '@wayfellow/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Invite } from '../schemas/invite.schema';
import { lockGroupAsAdmin, requireGroupAdmin } from './membership.service';
import { type RateLimit, spendTry } from './rate-limit.service';
import { lockUser } from './user.service';

const INVITES_MADE: RateLimit = {
  name: 'invites-made',
  tries: 300,
  perSeconds: 3600,
  refusal: 'You have made a lot of invites, and one link serves any number of people.',
};

const SELECT_INVITES = `
  SELECT code, group_id AS groupId, inviter_id AS inviterId, users.display_name AS inviterName,
    expires_at AS expiresAt, uses
  FROM invites JOIN users ON users.id = inviter_id`;

interface InviteRow extends Omit<Invite, 'url' | 'expiresAt'> {
  expiresAt: Date;
}

function toInvite({ settings }: Backend, row: InviteRow): Invite {
  const url = `${settings.PUBLIC_URL}/${invitePath(row.code)}`;
  return { ...row, url, expiresAt: row.expiresAt.toISOString() };
}

export async function findInvite(
  sql: Sql,
  backend: Backend,
  code: string,
): Promise<Invite | undefined> {
  const row = await sql.first<InviteRow>(`${SELECT_INVITES} WHERE code = ?`, [code]);
  return row && toInvite(backend, row);
}

export async function getInvite(sql: Sql, backend: Backend, code: string): Promise<Invite> {
  const invite = await findInvite(sql, backend, code);
  if (!invite) throw notFound('invite');
  return invite;
}

/** A group's invites that still work, or the user's own to the app. Newest first. */
export async function listInvites(
  backend: Backend,
  userId: string,
  groupId: string | undefined,
  skip = 0,
): Promise<Page<Invite>> {
  const { db, clock } = backend;
  if (groupId) await requireGroupAdmin(db, userId, groupId);
  const whose = groupId ? 'group_id = ?' : 'group_id IS NULL AND inviter_id = ?';
  const rows = await db.all<InviteRow>(
    `${SELECT_INVITES} WHERE ${whose} AND expires_at > ? ORDER BY invites.id DESC LIMIT ? OFFSET ?`,
    [groupId ?? userId, new Date(clock.now()), PAGE_SIZE + 1, skip],
  );
  const invites = rows.map((row) => toInvite(backend, row));
  return toPage(invites, () => String(skip + PAGE_SIZE));
}

export async function createInvite(
  backend: Backend,
  userId: string,
  groupId: string | null,
): Promise<Invite> {
  await spendTry(backend, INVITES_MADE, userId);
  const expiresAt = new Date(backend.clock.now() + INVITE_LIFETIME_DAYS * millisecondsInDay);

  return backend.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if (groupId) await lockGroupAsAdmin(tx, userId, groupId);
    for (;;) {
      const code = drawInviteCode();
      const wasFree = await tx.run(
        `INSERT INTO invites (code, group_id, inviter_id, expires_at) VALUES (?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE code = code`,
        [code, groupId, userId, expiresAt],
      );
      if (wasFree) return getInvite(tx, backend, code);
    }
  });
}

/** Ends the invite now, so that whoever holds its link is told that it has expired. */
export function revokeInvite(backend: Backend, userId: string, invite: Invite): Promise<Invite> {
  const { code, groupId, inviterId } = invite;
  const now = new Date(backend.clock.now());

  return backend.db.transaction(async (tx) => {
    if (groupId) await lockGroupAsAdmin(tx, userId, groupId);
    else if (inviterId !== userId) throw notFound('invite');

    await tx.run('UPDATE invites SET expires_at = ? WHERE code = ? AND expires_at > ?', [
      now,
      code,
      now,
    ]);
    return getInvite(tx, backend, code);
  });
}

export async function revokeInvitesBy(
  tx: Transaction,
  { clock }: Backend,
  inviterId: string,
  groupId: string,
): Promise<void> {
  const now = new Date(clock.now());
  await tx.run(
    'UPDATE invites SET expires_at = ? WHERE group_id = ? AND inviter_id = ? AND expires_at > ?',
    [now, groupId, inviterId, now],
  );
}

function drawInviteCode(): string {
  const drawCharacter = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, drawCharacter).join('');
}
