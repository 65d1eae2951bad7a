import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { notFound, Refusal } from '../lib/refusal';
import type { Invite, InvitePreview } from '../schemas/invite.schema';
import { getGroups } from './group.service';
import { findInvite } from './invite.service';
import { type RateLimit, requireTriesLeft, spendTry } from './rate-limit.service';
import { wasRemovedSinceInvite } from './removal.service';

// Only wrong codes count, so a whole club can scan one QR code on one Wi-Fi.
const WRONG_CODES: RateLimit = {
  name: 'wrong-invite-codes',
  tries: 20,
  perSeconds: 600,
  refusal: 'Too many wrong invite codes were tried.',
};

/**
 * Every code from outside comes through here. `asker` is a user's id, or a guest's address. Past
 * the limit a right code is refused too, or the refusals would show which guess was right.
 */
export async function lookUpInvite(backend: Backend, code: string, asker: string): Promise<Invite> {
  const invite = await findInvite(backend.db, backend, code);
  if (!invite) {
    await spendTry(backend, WRONG_CODES, asker);
    throw notFound('invite');
  }
  await requireTriesLeft(backend, WRONG_CODES, asker);
  return invite;
}

/** Until it expires, an invite shows its group to whoever holds it, even a private group. */
export async function previewInvite(
  sql: Sql,
  { clock }: Backend,
  viewerId: string | null,
  invite: Invite,
): Promise<InvitePreview> {
  if (Date.parse(invite.expiresAt) <= clock.now()) {
    throw new Refusal(410, 'invite_expired', 'Invite expired');
  }
  if (!invite.groupId) return { ...invite, group: null };

  const [group] = await getGroups(sql, viewerId, [invite.groupId]);
  if (!group) throw notFound('invite');
  const wasRemoved = viewerId !== null && (await wasRemovedSinceInvite(sql, viewerId, invite.code));
  return { ...invite, group: { ...group, wasRemoved } };
}
