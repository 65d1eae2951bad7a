import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { Refusal } from '../lib/refusal';
import type { Group } from '../schemas/group.schema';
import type { Invite, InvitePreview } from '../schemas/invite.schema';
import type { User } from '../schemas/user.schema';
import { getGroup } from './group.service';
import { previewInvite } from './invite-lookup.service';
import { getInvite } from './invite.service';
import { lockGroup } from './membership.service';
import { forgetRemoval } from './removal.service';
import { seatMember } from './roster.service';
import { lockUser } from './user.service';

export function joinPublicGroup(backend: Backend, userId: string, groupId: string): Promise<Group> {
  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    await lockGroup(tx, groupId);
    await admitToGroup(tx, backend, user, await getGroup(tx, userId, groupId));
    return getGroup(tx, userId, groupId);
  });
}

export function joinByInvite(
  backend: Backend,
  userId: string,
  { code, groupId, inviterId }: Invite,
): Promise<InvitePreview> {
  return backend.db.transaction(async (tx) => {
    const currentPreview = async (): Promise<InvitePreview> =>
      previewInvite(tx, backend, userId, await getInvite(tx, backend, code));

    const user = await lockUser(tx, userId);
    if (groupId) await lockGroup(tx, groupId);
    const { group } = await currentPreview();
    const isNewcomer = group
      ? await admitToGroup(tx, backend, user, group)
      : await admitToApp(tx, userId, inviterId);
    if (isNewcomer) await tx.run('UPDATE invites SET uses = uses + 1 WHERE code = ?', [code]);
    return currentPreview();
  });
}

/** Resolves to false for someone who is in the group already. They keep their role. */
async function admitToGroup(
  tx: Transaction,
  backend: Backend,
  user: User,
  group: Group,
): Promise<boolean> {
  if (group.myRole) return false;
  if (group.wasRemoved) {
    throw new Refusal(
      403,
      'removed_from_group',
      'You were removed from this group. Ask an admin for a new invite.',
    );
  }
  await forgetRemoval(tx, user.id, group.id);
  await seatMember(tx, backend, user, group.id, 'member');
  return true;
}

/** Resolves to true only for the first invitation that a user accepts from someone else. */
async function admitToApp(tx: Transaction, userId: string, inviterId: string): Promise<boolean> {
  if (userId === inviterId) return false;
  const inserted = await tx.run(
    'INSERT INTO invited_users (user_id) VALUES (?) ON DUPLICATE KEY UPDATE user_id = user_id',
    [userId],
  );
  return inserted > 0;
}
