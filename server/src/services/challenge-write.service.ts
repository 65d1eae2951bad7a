import { randomUUID } from 'node:crypto';
import { type ChallengeDraft, challengeDraftSchemaAt, type ChallengeKind } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { parseOrRefuse } from '../lib/invalid-request';
import { Refusal } from '../lib/refusal';
import type { Challenge } from '../schemas/challenge.schema';
import { announceChallenge, recountEveryone } from './challenge-progress.service';
import type { StoredTerms } from './challenge-terms.service';
import { getChallenge } from './challenge.service';
import { lockGroup, memberIdsOf, requireMember } from './membership.service';
import { sendPush } from './push.service';
import { type RateLimit, spendTry } from './rate-limit.service';
import { lockUser } from './user.service';

/** For one mover or one group. Each is work for every upload. */
const MAX_ACTIVE_CHALLENGES = 20;

const NEW_CHALLENGES: RateLimit = {
  name: 'challenge',
  tries: 60,
  perSeconds: 3600,
  refusal: 'You have set a lot of challenges.',
};

const PUSH_TEXTS: Record<ChallengeKind, string> = {
  distance: 'New challenge: cover the distance by the deadline.',
  consistency: 'New challenge: get out every week.',
  personalBest: 'New challenge: beat your personal best.',
};

export async function createChallenge(
  backend: Backend,
  userId: string,
  draft: ChallengeDraft,
): Promise<Challenge> {
  const now = backend.clock.now();
  const terms = termsOfDraft(draft, userId, now);
  await spendTry(backend, NEW_CHALLENGES, userId);

  await backend.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if (terms.groupId) {
      await lockGroup(tx, terms.groupId);
      if ((await requireMember(tx, userId, terms.groupId)) !== 'admin') throw adminsOnly('set');
    }
    await refuseIfTooMany(tx, terms, now);
    await insertChallenge(tx, terms, userId);
  });
  // Uploads see the challenge from here on, so this misses none, whether past or under way.
  await recountEveryone(backend, terms);

  announceChallenge(backend, terms);
  const challenge = await getChallenge(backend, userId, terms.id);
  await pushToOtherMembers(backend, challenge);
  return challenge;
}

/** Cancelling twice changes nothing. */
export async function cancelChallenge(
  backend: Backend,
  userId: string,
  id: string,
): Promise<Challenge> {
  const challenge = await getChallenge(backend, userId, id);
  if (challenge.state === 'cancelled') return challenge;
  if (challenge.state !== 'active') {
    throw new Refusal(
      409,
      'challenge_ended',
      "That challenge has ended, so it can't be cancelled.",
    );
  }
  if (!challenge.canCancel) throw adminsOnly('cancel');

  const now = new Date(backend.clock.now());
  await backend.db.run(
    'UPDATE challenges SET cancelled_at = ?, settled_at = ? WHERE id = ? AND settled_at IS NULL',
    [now, now, id],
  );
  announceChallenge(backend, { id, groupId: challenge.groupId, moverId: userId });
  return getChallenge(backend, userId, id);
}

function termsOfDraft(draft: ChallengeDraft, userId: string, now: number): StoredTerms {
  parseOrRefuse(challengeDraftSchemaAt(now), draft);
  return {
    id: randomUUID(),
    moverId: draft.scope === 'solo' ? userId : null,
    groupId: draft.groupId ?? null,
    kind: draft.kind,
    activityType: draft.activityType,
    targetValue: draft.targetValue,
    startAt: new Date(draft.startAt ?? now).toISOString(),
    deadline: new Date(draft.deadline).toISOString(),
  };
}

function adminsOnly(action: string): Refusal {
  return new Refusal(403, 'not_admin', `Only a group admin can ${action} a group challenge.`);
}

async function refuseIfTooMany(tx: Transaction, terms: StoredTerms, now: number): Promise<void> {
  const active = await tx.all(
    'SELECT 1 FROM challenges WHERE (mover_id = ? OR group_id = ?) AND ends_at > ?',
    [terms.moverId, terms.groupId, new Date(now)],
  );
  if (active.length >= MAX_ACTIVE_CHALLENGES) {
    const message = `${MAX_ACTIVE_CHALLENGES} challenges are active already. Cancel one first.`;
    throw new Refusal(409, 'too_many_challenges', message);
  }
}

async function insertChallenge(
  tx: Transaction,
  terms: StoredTerms,
  ownerId: string,
): Promise<void> {
  const { id, moverId, groupId, kind, activityType, targetValue } = terms;
  const [startAt, deadline] = [new Date(terms.startAt), new Date(terms.deadline)];
  await tx.run(
    `INSERT INTO challenges (
       id, owner_id, mover_id, group_id, kind, activity_type, target_value, start_at, deadline
     ) VALUES (?)`,
    [[id, ownerId, moverId, groupId, kind, activityType, targetValue, startAt, deadline]],
  );
}

async function pushToOtherMembers(backend: Backend, challenge: Challenge): Promise<void> {
  const { id, ownerId, groupId, groupName, kind } = challenge;
  if (!groupId || !groupName) return;

  const memberIds = await memberIdsOf(backend.db, groupId);
  void sendPush(backend, {
    userIds: memberIds.filter((memberId) => memberId !== ownerId),
    title: groupName,
    body: PUSH_TEXTS[kind],
    data: { type: 'challenge', groupId, challengeId: id },
  });
}
