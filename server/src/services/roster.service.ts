// Every way into or out of a group ends here, so that open sockets always follow the table.
// Callers hold the group's lock.
import type { GroupRole } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import type { User } from '../schemas/user.schema';
import { announceBoardChange, storeBoardTotals } from './board-total.service';
import { enterGroupChallenges } from './challenge-progress.service';

export async function seatMember(
  tx: Transaction,
  backend: Backend,
  user: User,
  groupId: string,
  role: GroupRole,
): Promise<void> {
  await tx.run('INSERT INTO memberships (group_id, user_id, role, joined_at) VALUES (?)', [
    [groupId, user.id, role, new Date(backend.clock.now())],
  ]);
  await storeBoardTotals(tx, user.id, [groupId], backend.clock.now());
  await enterGroupChallenges(tx, backend, user.id, groupId);
  if (user.verified) tx.afterCommit(() => backend.realtime.follow(user.id, `group:${groupId}`));
  announceRosterChange(tx, backend, user.id, groupId);
}

/** A group goes with its last member. */
export async function unseatMember(
  tx: Transaction,
  backend: Backend,
  userId: string,
  groupId: string,
): Promise<void> {
  await tx.run('DELETE FROM memberships WHERE group_id = ? AND user_id = ?', [groupId, userId]);
  const hasMembers = await tx.first('SELECT 1 FROM memberships WHERE group_id = ? LIMIT 1', [
    groupId,
  ]);
  if (!hasMembers) await tx.run('DELETE FROM mover_groups WHERE id = ?', [groupId]);

  tx.afterCommit(() => backend.realtime.unfollow(userId, `group:${groupId}`));
  announceRosterChange(tx, backend, userId, groupId);
}

export function announceGroupChange(tx: Transaction, { realtime }: Backend, groupId: string): void {
  tx.afterCommit(() => {
    realtime.publishMerged(`group:${groupId}`, { type: 'group.updated', data: { groupId } });
  });
}

function announceRosterChange(
  tx: Transaction,
  backend: Backend,
  userId: string,
  groupId: string,
): void {
  announceGroupChange(tx, backend, groupId);
  announceBoardChange(tx, backend, groupId);
  // Someone who is out no longer hears the group, so their phones are told directly.
  tx.afterCommit(() => {
    backend.realtime.publish(`user:${userId}`, { type: 'group.updated', data: { groupId } });
  });
}
