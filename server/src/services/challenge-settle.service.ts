import type { Backend } from '../backend';
import { announceChallenge, recountEveryone } from './challenge-progress.service';
import { type StoredTerms, TERMS_COLUMNS, type TermsRow, toTerms } from './challenge-terms.service';

/** Keeps a run short when many challenges end at one midnight. The next run takes the rest. */
const CHALLENGES_PER_RUN = 500;

/** Takes every deadline that has passed, however long ago, so downtime loses none. */
export async function settleChallenges(backend: Backend): Promise<void> {
  const due = await backend.db.all<TermsRow>(
    `SELECT ${TERMS_COLUMNS} FROM challenges
     WHERE settled_at IS NULL AND deadline <= ? ORDER BY deadline LIMIT ?`,
    [new Date(backend.clock.now()), CHALLENGES_PER_RUN],
  );
  for (const terms of due.map(toTerms)) await settle(backend, terms);
}

async function settle(backend: Backend, terms: StoredTerms): Promise<void> {
  // The first count follows the challenge's commit, so a crash can have cut it short.
  await recountEveryone(backend, terms);
  if (terms.groupId) await dropThoseWhoLeft(backend, terms);

  const isFirstToSettle = await backend.db.run(
    'UPDATE challenges SET settled_at = ? WHERE id = ? AND settled_at IS NULL',
    [new Date(backend.clock.now()), terms.id],
  );
  if (isFirstToSettle) announceChallenge(backend, terms);
}

/** Whoever leaves after this has still taken part, and their leaving changes no result. */
async function dropThoseWhoLeft({ db }: Backend, { id, groupId }: StoredTerms): Promise<void> {
  await db.run(
    `DELETE FROM challenge_progress WHERE challenge_id = ?
     AND user_id NOT IN (SELECT user_id FROM memberships WHERE group_id = ?)`,
    [id, groupId],
  );
}
