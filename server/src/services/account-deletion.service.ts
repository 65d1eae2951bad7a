import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import type { User } from '../schemas/user.schema';
import { announceChallenge } from './challenge-progress.service';
import { tellEventWatchers } from './event-news.service';
import { leaveEveryGroup } from './member.service';
import { forgetTriesOf } from './rate-limit.service';
import { lockUser } from './user.service';

/**
 * The foreign keys do most of it: what is the user's alone goes with their row, and their
 * messages, group challenges and published events stay without an author.
 */
export function deleteAccount(backend: Backend, userId: string): Promise<void> {
  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    tx.afterCommit(() => backend.realtime.disconnect(`user:${userId}`));
    await announceToChallenges(tx, backend, userId);
    await announceToEvents(tx, backend, userId);

    await leaveEveryGroup(tx, backend, userId);
    await tx.run('DELETE FROM events WHERE organiser_id = ? AND NOT published', [userId]);
    await tx.run('DELETE FROM users WHERE id = ?', [userId]);
    await forgetMentions(tx, backend, user);
  });
}

/** Those that are running in their groups, and those that hold a result of theirs. */
async function announceToChallenges(
  tx: Transaction,
  backend: Backend,
  userId: string,
): Promise<void> {
  const challenges = await tx.all<{ id: string; groupId: string }>(
    `SELECT id, group_id AS groupId FROM memberships JOIN challenges USING (group_id)
     WHERE user_id = ? AND ends_at > ?
     UNION
     SELECT id, group_id FROM challenge_progress JOIN challenges ON id = challenge_id
     WHERE user_id = ? AND group_id IS NOT NULL`,
    [userId, new Date(backend.clock.now()), userId],
  );
  for (const challenge of challenges) {
    tx.afterCommit(() => announceChallenge(backend, { ...challenge, moverId: null }));
  }
}

async function announceToEvents(tx: Transaction, backend: Backend, userId: string): Promise<void> {
  const events = await tx.all<{ id: string }>(
    `SELECT event_id AS id FROM registrations WHERE user_id = ?
     UNION
     SELECT id FROM events WHERE organiser_id = ? AND published`,
    [userId, userId],
  );
  for (const { id } of events) tx.afterCommit(() => tellEventWatchers(backend, id));
}

/** The places that name a user without a foreign key. */
async function forgetMentions(tx: Transaction, backend: Backend, user: User): Promise<void> {
  await tx.run(`UPDATE reports SET target_id = NULL WHERE target_type = 'user' AND target_id = ?`, [
    user.id,
  ]);
  await tx.run('DELETE FROM sign_in_codes WHERE contact = ?', [user.contact]);
  await forgetTriesOf(tx, backend, user.contact);
  await forgetTriesOf(tx, backend, user.id);
}
