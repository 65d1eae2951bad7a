import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Challenge, ChallengeBoard, Participant } from '../schemas/challenge.schema';
import type { User } from '../schemas/user.schema';
import { getChallenge } from './challenge.service';
import { requireVerified } from './membership.service';

interface ParticipantRow extends Omit<Participant, 'completedAt'> {
  completedAt: Date | null;
}

export async function getChallengeBoard(
  backend: Backend,
  user: User,
  id: string,
  skip: number,
): Promise<ChallengeBoard> {
  requireVerified(user);
  const challenge = await getChallenge(backend, user.id, id);
  if (!challenge.groupId) throw notFound('group challenge');

  // Each `challenge.progress` makes every open board ask at the same moment.
  const everyone = await backend.challengeBoards.get(id, () =>
    rankParticipants(backend.db, challenge),
  );
  return {
    ...toPage(everyone.slice(skip), () => String(skip + PAGE_SIZE)),
    me: everyone.find(({ userId }) => userId === user.id) ?? null,
    participantCount: everyone.length,
    completedCount: everyone.filter(({ completedAt }) => completedAt !== null).length,
  };
}

/** Those who have finished lead, in the order that they did. The rest follow by how near they are. */
async function rankParticipants(
  sql: Sql,
  { id, groupId, cancelledAt, deadline }: Challenge,
): Promise<Participant[]> {
  const rows = await sql.all<ParticipantRow>(
    `SELECT users.id AS userId, display_name AS displayName, COALESCE(progress.value, 0) AS value,
       COALESCE(progress.share, 0) AS share, completed_at AS completedAt,
       RANK() OVER (ORDER BY COALESCE(progress.share, 0) DESC, completed_at) AS \`rank\`
     FROM memberships JOIN users ON users.id = memberships.user_id
     LEFT JOIN challenge_progress AS progress ON challenge_id = ? AND progress.user_id = users.id
     WHERE group_id = ? AND joined_at <= ? ORDER BY \`rank\`, userId`,
    [id, groupId, new Date(cancelledAt ?? deadline)],
  );
  return rows.map((row) => ({ ...row, completedAt: row.completedAt?.toISOString() ?? null }));
}
