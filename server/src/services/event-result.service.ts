import {
  type ActivityType,
  type EventEntry,
  instantAtDistance,
  judgeAttempt,
  type Measurement,
  type UnrankedReason,
} from '@wayfellow/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import type { EventFacts, JudgedAttempt } from '../schemas/event.schema';
import type { Session } from '../schemas/session.schema';
import { tellEventWatchers } from './event-news.service';
import { holdEvent } from './event.service';

/** A session that starts this close to the window may have been meant for it, so it gets a reason. */
const NEAR_WINDOW_MS = millisecondsInDay;

interface AttemptRow {
  sessionId: string;
  type: ActivityType;
  unrankedReason: UnrankedReason | null;
  distanceM: number;
  startedAt: Date;
  reachedAt: Date | null;
  syncedAt: Date;
}

/** Part of an upload's transaction. */
export async function enterSessionInEvents(
  tx: Transaction,
  backend: Backend,
  userId: string,
  session: Session,
  measurement: Measurement,
): Promise<void> {
  const now = backend.clock.now();
  for (const eventId of await eventIdsAround(tx, userId, session)) {
    const event = await holdEvent(tx, eventId, backend.clock);
    const reachedAt = instantAtDistance(measurement, event.distanceM);
    await tx.run(
      'INSERT INTO event_attempts (event_id, user_id, session_id, reached_at, synced_at) VALUES (?)',
      [
        [
          eventId,
          userId,
          session.id,
          reachedAt === null ? null : new Date(reachedAt),
          new Date(now),
        ],
      ],
    );
    await settleResult(tx, backend, event, userId);
  }
}

/** Part of a deletion's transaction, once the session has gone and taken its attempts along. */
export async function dropSessionFromEvents(
  tx: Transaction,
  backend: Backend,
  userId: string,
  session: Session,
): Promise<void> {
  for (const eventId of await eventIdsAround(tx, userId, session)) {
    await settleResult(tx, backend, await holdEvent(tx, eventId, backend.clock), userId);
  }
}

/**
 * For when one end of the window has moved to now. That changes the verdict only on sessions
 * which end later still, as those from a phone with a fast clock can.
 */
export async function settleMovedWindow(
  tx: Transaction,
  backend: Backend,
  event: EventFacts,
  now: number,
): Promise<void> {
  const entrants = await tx.all<{ userId: string }>(
    `SELECT DISTINCT sessions.user_id AS userId
     FROM event_attempts JOIN sessions ON sessions.id = session_id
     WHERE event_id = ? AND ended_at >= ?`,
    [event.id, new Date(now)],
  );
  for (const { userId } of entrants) await settleResult(tx, backend, event, userId);
}

/** For an event that was called off, or whose terms changed before its start. */
export async function clearResults(tx: Transaction, eventId: string): Promise<void> {
  await tx.run(
    'UPDATE registrations SET result_seconds = NULL, result_distance_m = NULL WHERE event_id = ?',
    [eventId],
  );
  await tx.run('DELETE FROM event_attempts WHERE event_id = ?', [eventId]);
}

/** Newest first. */
export async function judgedAttempts(
  sql: Sql,
  event: EventFacts & EventEntry,
  userId: string,
): Promise<JudgedAttempt[]> {
  const rows = await sql.all<AttemptRow>(
    `SELECT session_id AS sessionId, type, unranked_reason AS unrankedReason,
       distance_m AS distanceM, started_at AS startedAt, reached_at AS reachedAt,
       synced_at AS syncedAt
     FROM event_attempts JOIN sessions ON sessions.id = session_id
     WHERE event_id = ? AND event_attempts.user_id = ? ORDER BY started_at DESC`,
    [event.id, userId],
  );
  return rows.map(({ sessionId, type, distanceM, startedAt, ...row }) => {
    const verdict = judgeAttempt(event, {
      type,
      unrankedReason: row.unrankedReason,
      startedAt: startedAt.getTime(),
      reachedAt: row.reachedAt?.getTime() ?? null,
      syncedAt: row.syncedAt.getTime(),
    });
    return { sessionId, type, distanceM, startedAt: startedAt.toISOString(), ...verdict };
  });
}

async function eventIdsAround(sql: Sql, userId: string, session: Session): Promise<string[]> {
  const startedAt = Date.parse(session.startedAt);
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM registrations JOIN events ON events.id = event_id
     WHERE user_id = ? AND published = TRUE AND live_end >= ? AND live_start <= ? ORDER BY id`,
    [userId, new Date(startedAt - NEAR_WINDOW_MS), new Date(startedAt + NEAR_WINDOW_MS)],
  );
  return rows.map(({ id }) => id);
}

async function settleResult(
  tx: Transaction,
  backend: Backend,
  event: EventFacts,
  userId: string,
): Promise<void> {
  // A disqualified entrant's time is kept up too, off the board, in case they are reinstated.
  const entry = { ...event, registration: { disqualifiedReason: null } };
  const best = fastestOf(await judgedAttempts(tx, entry, userId));
  const changed = await tx.run(
    `UPDATE registrations SET result_seconds = ?, result_distance_m = ?
     WHERE event_id = ? AND user_id = ?`,
    [best?.resultSeconds ?? null, best?.distanceM ?? null, event.id, userId],
  );
  if (changed) tx.afterCommit(() => tellEventWatchers(backend, event.id));
}

function fastestOf(attempts: JudgedAttempt[]): JudgedAttempt | undefined {
  const fastest = Math.min(...attempts.map(({ resultSeconds }) => resultSeconds ?? Infinity));
  return attempts.find(({ resultSeconds }) => resultSeconds === fastest);
}
