// A user's progress is only ever written under their lock, and no upload writes a row that other
// members share. So a whole group can upload at once, and nobody waits.
import { countsForChallenge } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import type { Session } from '../schemas/session.schema';
import type { User } from '../schemas/user.schema';
import { recount, recountBefore, recountInside } from './challenge-count.service';
import { type StoredTerms, TERMS_COLUMNS, type TermsRow, toTerms } from './challenge-terms.service';

/** Few enough that their uploads hardly notice the wait. */
const USERS_PER_RECOUNT = 200;
/** A personal best reads each one's history. */
const USERS_PER_BEST_RECOUNT = 10;

/** Call it once a session has been stored or deleted. Challenges that have ended count too. */
export async function recountChallenges(
  tx: Transaction,
  backend: Backend,
  user: User,
  session: Session,
): Promise<void> {
  const startedAt = new Date(session.startedAt);
  const rows = await tx.all<TermsRow>(
    `SELECT ${TERMS_COLUMNS} FROM challenges
     WHERE mover_id = ? AND ends_at >= ? AND cancelled_at IS NULL
     UNION ALL
     SELECT ${TERMS_COLUMNS} FROM memberships JOIN challenges USING (group_id)
     WHERE user_id = ? AND ends_at >= ? AND cancelled_at IS NULL AND ends_at >= joined_at`,
    [user.id, startedAt, user.id, startedAt],
  );

  for (const terms of rows.map(toTerms)) {
    if (countsForChallenge(terms, session)) await recountInside(tx, terms, user.id);
    else if (maySetTimeToBeat(terms, session)) await recountBefore(tx, terms, user.id, session);
    else continue;
    tx.afterCommit(() => announceChallenge(backend, terms));
  }
}

/** What a new member did since a challenge began counts, though they weren't in the group yet. */
export async function enterGroupChallenges(
  tx: Transaction,
  backend: Backend,
  userId: string,
  groupId: string,
): Promise<void> {
  const rows = await tx.all<TermsRow>(
    `SELECT ${TERMS_COLUMNS} FROM challenges WHERE group_id = ? AND ends_at > ?`,
    [groupId, new Date(backend.clock.now())],
  );
  for (const terms of rows.map(toTerms)) {
    await recount(tx, terms, [userId]);
    tx.afterCommit(() => announceChallenge(backend, terms));
  }
}

/** Runs outside any transaction: it takes the users' locks, which come before all others. */
export async function recountEveryone({ db }: Backend, terms: StoredTerms): Promise<void> {
  const userIds = await participantIdsOf(db, terms);
  const batchSize = terms.kind === 'personalBest' ? USERS_PER_BEST_RECOUNT : USERS_PER_RECOUNT;
  for (let from = 0; from < userIds.length; from += batchSize) {
    const batch = userIds.slice(from, from + batchSize);
    await db.transaction(async (tx) => {
      const lockedIds = await holdOffWrites(tx, batch);
      if (lockedIds.length > 0) await recount(tx, terms, lockedIds);
    });
  }
}

export function announceChallenge(
  { realtime }: Backend,
  { id, groupId, moverId }: Pick<StoredTerms, 'id' | 'groupId' | 'moverId'>,
): void {
  realtime.publishMerged(groupId ? `group:${groupId}` : `user:${moverId}`, {
    type: 'challenge.progress',
    data: { challengeId: id, groupId },
  });
}

async function participantIdsOf(sql: Sql, terms: StoredTerms): Promise<string[]> {
  if (terms.moverId) return [terms.moverId];
  const members = await sql.all<{ userId: string }>(
    'SELECT user_id AS userId FROM memberships WHERE group_id = ? AND joined_at <= ?',
    [terms.groupId, new Date(terms.deadline)],
  );
  return members.map(({ userId }) => userId);
}

/** Waits for each user's write that is under way. An account deleted meanwhile is left out. */
async function holdOffWrites(tx: Transaction, userIds: string[]): Promise<string[]> {
  const users = await tx.all<{ id: string }>(
    'SELECT id FROM users FORCE INDEX (PRIMARY) WHERE id IN (?) LOCK IN SHARE MODE',
    [userIds],
  );
  return users.map(({ id }) => id);
}

function maySetTimeToBeat({ kind, activityType, startAt }: StoredTerms, session: Session): boolean {
  return kind === 'personalBest' && session.type === activityType && session.startedAt < startAt;
}
