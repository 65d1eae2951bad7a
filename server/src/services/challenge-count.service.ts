// Counts one challenge's progress and stores it. Callers hold the users' locks.
import { challengeProgress, type ChallengeSession } from '@wayfellow/core';
import type { Sql, Transaction } from '../lib/database';
import type { Session } from '../schemas/session.schema';
import { findEfforts, findTimesToBeat, type TimesToBeat } from './challenge-effort.service';
import type { StoredTerms } from './challenge-terms.service';

interface SessionRow extends Omit<ChallengeSession, 'startedAt' | 'endedAt' | 'effortSeconds'> {
  id: string;
  userId: string;
  startedAt: Date;
  endedAt: Date;
}

export async function recount(
  tx: Transaction,
  terms: StoredTerms,
  userIds: string[],
): Promise<void> {
  await storeProgress(tx, terms, userIds, await findTimesToBeat(tx, terms, userIds));
}

/** Keeps the stored time to beat, which spares reading the history from before the start. */
export async function recountInside(
  tx: Transaction,
  terms: StoredTerms,
  userId: string,
): Promise<void> {
  const stored = terms.kind === 'personalBest' && (await storedTimeToBeat(tx, terms, userId));
  if (stored) await storeProgress(tx, terms, [userId], new Map([[userId, stored.seconds]]));
  else await recount(tx, terms, [userId]);
}

/** An upload from before the start can only lower the time to beat. A deletion needs the history. */
export async function recountBefore(
  tx: Transaction,
  terms: StoredTerms,
  userId: string,
  session: Session,
): Promise<void> {
  const stored = await storedTimeToBeat(tx, terms, userId);
  const isDeleted = !(await tx.first('SELECT 1 FROM sessions WHERE id = ?', [session.id]));
  if (!stored || isDeleted) return recount(tx, terms, [userId]);

  const startedAt = new Date(session.startedAt);
  const efforts = await findEfforts(tx, terms, [userId], { from: startedAt, to: startedAt });
  const effort = efforts.find(({ sessionId }) => sessionId === session.id);
  if (effort && effort.seconds < (stored.seconds ?? Infinity)) {
    await storeProgress(tx, terms, [userId], new Map([[userId, effort.seconds]]));
  }
}

function storedTimeToBeat(
  sql: Sql,
  terms: StoredTerms,
  userId: string,
): Promise<{ seconds: number | null } | undefined> {
  return sql.first(
    `SELECT seconds_to_beat AS seconds FROM challenge_progress
     WHERE challenge_id = ? AND user_id = ?`,
    [terms.id, userId],
  );
}

async function storeProgress(
  tx: Transaction,
  terms: StoredTerms,
  userIds: string[],
  timesToBeat: TimesToBeat,
): Promise<void> {
  const sessionsByUser = await sessionsDuring(tx, terms, userIds);
  const rows = [...sessionsByUser].map(([userId, sessions]) => {
    const progress = challengeProgress(terms, sessions, timesToBeat.get(userId) ?? null);
    return [
      terms.id,
      userId,
      progress.value,
      progress.share,
      progress.completedAt && new Date(progress.completedAt),
      JSON.stringify(progress.weekCounts),
      progress.secondsToBeat,
    ];
  });
  await tx.run(
    `INSERT INTO challenge_progress (
       challenge_id, user_id, value, share, completed_at, week_counts_json, seconds_to_beat
     ) VALUES ? ON DUPLICATE KEY UPDATE
       value = VALUES(value), share = VALUES(share), completed_at = VALUES(completed_at),
       week_counts_json = VALUES(week_counts_json), seconds_to_beat = VALUES(seconds_to_beat)`,
    [rows],
  );
}

async function sessionsDuring(
  sql: Sql,
  terms: StoredTerms,
  userIds: string[],
): Promise<Map<string, ChallengeSession[]>> {
  const period = { from: new Date(terms.startAt), to: new Date(terms.deadline) };
  const efforts = await findEfforts(sql, terms, userIds, period);
  const secondsBySession = new Map(efforts.map(({ sessionId, seconds }) => [sessionId, seconds]));
  const rows = await sql.all<SessionRow>(
    `SELECT id, user_id AS userId, type, started_at AS startedAt, ended_at AS endedAt,
       distance_m AS distanceM, unranked_reason AS unrankedReason
     FROM sessions FORCE INDEX (by_start) WHERE user_id IN (?) AND started_at BETWEEN ? AND ?`,
    [userIds, period.from, period.to],
  );

  const sessionsByUser = new Map<string, ChallengeSession[]>(userIds.map((id) => [id, []]));
  for (const { id, userId, startedAt, endedAt, ...figures } of rows) {
    sessionsByUser.get(userId)?.push({
      ...figures,
      startedAt: startedAt.toISOString(),
      endedAt: endedAt.toISOString(),
      effortSeconds: secondsBySession.get(id) ?? null,
    });
  }
  return sessionsByUser;
}
