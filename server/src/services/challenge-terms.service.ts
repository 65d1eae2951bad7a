import type { ChallengeTerms } from '@wayfellow/core';

export const TERMS_COLUMNS = `
  challenges.id, challenges.mover_id AS moverId, challenges.group_id AS groupId, challenges.kind,
  challenges.activity_type AS activityType, challenges.target_value AS targetValue,
  challenges.start_at AS startAt, challenges.deadline`;

/** A challenge as it is for everyone. It has either a mover or a group. */
export interface StoredTerms extends ChallengeTerms {
  id: string;
  moverId: string | null;
  groupId: string | null;
}

export interface TermsRow extends Omit<StoredTerms, 'startAt' | 'deadline'> {
  startAt: Date;
  deadline: Date;
}

export function toTerms(row: TermsRow): StoredTerms {
  return {
    id: row.id,
    moverId: row.moverId,
    groupId: row.groupId,
    kind: row.kind,
    activityType: row.activityType,
    targetValue: row.targetValue,
    startAt: row.startAt.toISOString(),
    deadline: row.deadline.toISOString(),
  };
}
