import type { Backend } from '../backend';
import { PAGE_SIZE } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { ChallengeBoard, Participant } from '../schemas/challenge.schema';
import type { User } from '../schemas/user.schema';
import { getChallenge } from './challenge.service';
import { requireVerified } from './membership.service';

interface ParticipantRow extends Omit<Participant, 'completedAt'> {
  completedAt: Date | null;
  /** Unlike a rank, it is never shared. */
  place: number;
  participantCount: number;
  completedCount: number;
}

/** Those who have finished lead, in the order that they did. The rest follow by how near they are. */
export async function getChallengeBoard(
  backend: Backend,
  user: User,
  id: string,
  after: number,
): Promise<ChallengeBoard> {
  requireVerified(user);
  const { groupId, cancelledAt, deadline } = await getChallenge(backend, user.id, id);
  if (!groupId) throw notFound('group challenge');

  const upTo = after + PAGE_SIZE;
  const rows = await backend.db.all<ParticipantRow>(
    `SELECT ranked.*, users.display_name AS displayName FROM (
       SELECT memberships.user_id AS userId, COALESCE(progress.value, 0) AS value,
         COALESCE(progress.share, 0) AS share, completed_at AS completedAt,
         RANK() OVER (ORDER BY COALESCE(progress.share, 0) DESC, completed_at) AS \`rank\`,
         ROW_NUMBER() OVER (
           ORDER BY COALESCE(progress.share, 0) DESC, completed_at, memberships.user_id
         ) AS place,
         COUNT(*) OVER () AS participantCount, COUNT(completed_at) OVER () AS completedCount
       FROM memberships LEFT JOIN challenge_progress AS progress
         ON progress.challenge_id = ? AND progress.user_id = memberships.user_id
       WHERE group_id = ? AND joined_at <= ?
     ) AS ranked JOIN users ON users.id = userId
     WHERE (place > ? AND place <= ?) OR userId = ? ORDER BY place`,
    [id, groupId, new Date(cancelledAt ?? deadline), after, upTo, user.id],
  );

  const me = rows.find(({ userId }) => userId === user.id);
  const { participantCount = 0, completedCount = 0 } = rows[0] ?? {};
  return {
    items: rows.filter(({ place }) => place > after && place <= upTo).map(toParticipant),
    next: upTo < participantCount ? String(upTo) : null,
    me: me ? toParticipant(me) : null,
    participantCount,
    completedCount,
  };
}

function toParticipant(row: ParticipantRow): Participant {
  const { userId, displayName, rank, value, share } = row;
  const completedAt = row.completedAt?.toISOString() ?? null;
  return { userId, displayName, rank, value, share, completedAt };
}
