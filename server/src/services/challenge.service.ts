import { type ChallengeProgress, challengeStateAt, NO_CHALLENGE_PROGRESS } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { SqlValue } from '../lib/database';
import { instantCursor, type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Challenge, ChallengeListQuery } from '../schemas/challenge.schema';
import { TERMS_COLUMNS, type TermsRow, toTerms } from './challenge-terms.service';
import { requireMember } from './membership.service';

/** Those that a user takes part in. It takes their id twice. */
const OF_A_USER = `
  SELECT * FROM challenges WHERE mover_id = ?
  UNION ALL
  SELECT challenges.* FROM memberships JOIN challenges USING (group_id)
  WHERE user_id = ? AND ends_at >= joined_at`;

/** Both lists lead away from the present: the next to end first, or the last that ended. */
const LIST_ORDERS = {
  active: 'WHERE (ends_at, challenges.id) > (?, ?) ORDER BY ends_at, challenges.id',
  ended: 'WHERE (ends_at, challenges.id) < (?, ?) ORDER BY ends_at DESC, challenges.id DESC',
};
const AFTER_EVERY_ID = 'z';

interface Fragment {
  sql: string;
  params: SqlValue[];
}

interface ChallengeRow extends TermsRow {
  ownerId: string | null;
  cancelledAt: Date | null;
  groupName: string | null;
  role: 'admin' | 'member' | null;
  joinedTooLate: number | null;
  isReached: number;
  value: number;
  share: number;
  completedAt: Date | null;
  /** Null when the user has no progress stored. */
  weekCounts: string | null;
  secondsToBeat: number | null;
}

export async function getChallenge(
  backend: Backend,
  userId: string,
  id: string,
): Promise<Challenge> {
  const [challenge] = await readChallenges(
    backend,
    userId,
    { sql: 'SELECT * FROM challenges WHERE id = ?', params: [id] },
    { sql: 'WHERE mover_id = ? OR me.role IS NOT NULL', params: [userId] },
  );
  if (!challenge) throw notFound('challenge');
  return challenge;
}

export function listMyChallenges(
  backend: Backend,
  userId: string,
  query: ChallengeListQuery,
): Promise<Page<Challenge>> {
  return readPage(backend, userId, { sql: OF_A_USER, params: [userId, userId] }, query);
}

export async function listGroupChallenges(
  backend: Backend,
  userId: string,
  groupId: string,
  query: ChallengeListQuery,
): Promise<Page<Challenge>> {
  await requireMember(backend.db, userId, groupId);
  const source = { sql: 'SELECT * FROM challenges WHERE group_id = ?', params: [groupId] };
  return readPage(backend, userId, source, query);
}

async function readPage(
  backend: Backend,
  userId: string,
  source: Fragment,
  { show, cursor }: ChallengeListQuery,
): Promise<Page<Challenge>> {
  const { at, id } = cursor ?? { at: new Date(backend.clock.now()), id: AFTER_EVERY_ID };
  const challenges = await readChallenges(backend, userId, source, {
    sql: `${LIST_ORDERS[show]} LIMIT ?`,
    params: [at, id, PAGE_SIZE + 1],
  });
  return toPage(challenges, (last) => instantCursor(last.cancelledAt ?? last.deadline, last.id));
}

/** Until settling removes it, the progress of someone who has left mustn't decide the result. */
async function readChallenges(
  backend: Backend,
  userId: string,
  source: Fragment,
  filter: Fragment,
): Promise<Challenge[]> {
  const rows = await backend.db.all<ChallengeRow>(
    `SELECT ${TERMS_COLUMNS}, challenges.owner_id AS ownerId, cancelled_at AS cancelledAt,
       mover_groups.name AS groupName, me.role, me.joined_at > ends_at AS joinedTooLate,
       mine.value, mine.share, mine.completed_at AS completedAt,
       mine.week_counts_json AS weekCounts, mine.seconds_to_beat AS secondsToBeat,
       EXISTS (
         SELECT 1 FROM challenge_progress AS anyones
         WHERE anyones.challenge_id = challenges.id AND anyones.completed_at IS NOT NULL
           AND (anyones.user_id = mover_id OR settled_at IS NOT NULL OR EXISTS (
             SELECT 1 FROM memberships
             WHERE group_id = challenges.group_id AND user_id = anyones.user_id))
       ) AS isReached
     FROM (${source.sql}) AS challenges
     LEFT JOIN mover_groups ON mover_groups.id = challenges.group_id
     LEFT JOIN memberships AS me ON me.group_id = challenges.group_id AND me.user_id = ?
     LEFT JOIN challenge_progress AS mine ON mine.challenge_id = challenges.id AND mine.user_id = ?
     ${filter.sql}`,
    [...source.params, userId, userId, ...filter.params],
  );
  return rows.map((row) => toChallenge(row, userId, backend.clock.now()));
}

function toChallenge(row: ChallengeRow, userId: string, now: number): Challenge {
  const { moverId, ...terms } = toTerms(row);
  const cancelledAt = row.cancelledAt?.toISOString() ?? null;
  const state = challengeStateAt(now, { ...terms, cancelledAt }, Boolean(row.isReached));
  return {
    ...terms,
    scope: moverId ? 'solo' : 'group',
    ownerId: row.ownerId,
    groupName: row.groupName,
    cancelledAt,
    state,
    takesPart: !row.joinedTooLate,
    canCancel: state === 'active' && (moverId === userId || row.role === 'admin'),
    progress: toProgress(row),
  };
}

function toProgress(row: ChallengeRow): ChallengeProgress {
  if (row.weekCounts === null) return NO_CHALLENGE_PROGRESS;
  return {
    value: row.value,
    share: row.share,
    completedAt: row.completedAt?.toISOString() ?? null,
    weekCounts: JSON.parse(row.weekCounts),
    secondsToBeat: row.secondsToBeat,
  };
}
