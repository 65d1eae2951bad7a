import {
  type PaceMarks,
  paceMarksOf,
  summariseSession,
  weekOf,
  type WireSegment,
} from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { idTaken } from '../lib/refusal';
import type { Session, SessionUpload } from '../schemas/session.schema';
import { awardSessionBadges } from './badge-award.service';
import { recountBoards } from './board-total.service';
import { recountChallenges } from './challenge-progress.service';
import { dropSessionFromEvents, enterSessionInEvents } from './event-result.service';
import { nextRevision, refuseIfDeleted, rememberDeletion } from './revision.service';
import { ownRouteId } from './route.service';
import { measureUpload } from './session-check.service';
import { findSession, getSession } from './session.service';
import { lockUser } from './user.service';

/** Creates the session once. A replay changes nothing, and answers with the session as it is now. */
export async function uploadSession(
  backend: Backend,
  userId: string,
  id: string,
  upload: SessionUpload,
): Promise<Session> {
  const measurement = measureUpload(upload, backend.clock.now());

  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const existing = await findSession(tx, userId, id);
    if (existing) return existing;
    await refuseIfDeleted(tx, userId, 'session', id);

    const { type, localDate, weightKg = user.weightKg } = upload;
    const session: Session = {
      id,
      userId,
      type,
      title: upload.title ?? null,
      startedAt: upload.startedAt.toISOString(),
      endedAt: upload.endedAt.toISOString(),
      localDate,
      weightKg,
      routeId: upload.routeId ? await ownRouteId(tx, userId, upload.routeId) : null,
      ...summariseSession(type, measurement, weightKg),
    };
    await insertSession(tx, userId, session, upload.segments, paceMarksOf(measurement));
    await awardSessionBadges(tx, backend, user, session);
    await recountChallenges(tx, backend, user, session);
    await enterSessionInEvents(tx, backend, userId, session, measurement);
    if (!session.unrankedReason) await recountBoards(tx, backend, userId);
    return session;
  });
}

export function renameSession(
  { db }: Backend,
  userId: string,
  id: string,
  title: string | null,
): Promise<Session> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await refuseIfDeleted(tx, userId, 'session', id);
    await tx.run('UPDATE sessions SET title = ?, revision = ? WHERE id = ? AND user_id = ?', [
      title,
      await nextRevision(tx, userId),
      id,
      userId,
    ]);
    return getSession(tx, userId, id);
  });
}

/** An id that we haven't seen is remembered too, since its upload may still be on its way. */
export function deleteSession(backend: Backend, userId: string, id: string): Promise<void> {
  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const isOthers = await tx.first('SELECT 1 FROM sessions WHERE id = ? AND user_id <> ?', [
      id,
      userId,
    ]);
    if (isOthers) throw idTaken('session');

    await rememberDeletion(tx, userId, 'session', id);
    const session = await findSession(tx, userId, id);
    if (!session) return;

    await tx.run('DELETE FROM sessions WHERE id = ?', [id]);
    await recountChallenges(tx, backend, user, session);
    await dropSessionFromEvents(tx, backend, userId, session);
    if (!session.unrankedReason) await recountBoards(tx, backend, userId);
  });
}

async function insertSession(
  tx: Transaction,
  userId: string,
  session: Session,
  segments: WireSegment[],
  paceMarks: PaceMarks,
): Promise<void> {
  const inserted = await tx.run(
    `INSERT INTO sessions (
       id, user_id, type, title, started_at, ended_at, local_date, week, weight_kg, route_id,
       distance_m, moving_seconds, elev_gain_m, calories, unranked_reason, best_efforts_json,
       thumbnail_json, revision
     ) VALUES (?) ON DUPLICATE KEY UPDATE id = id`,
    [
      [
        session.id,
        userId,
        session.type,
        session.title,
        new Date(session.startedAt),
        new Date(session.endedAt),
        session.localDate,
        weekOf(session.localDate),
        session.weightKg,
        session.routeId,
        session.distanceM,
        session.movingSeconds,
        session.elevGainM,
        session.calories,
        session.unrankedReason,
        JSON.stringify(session.bestEfforts),
        JSON.stringify(session.thumbnail),
        await nextRevision(tx, userId),
      ],
    ],
  );
  if (!inserted) throw idTaken('session');
  await tx.run('INSERT INTO tracks (session_id, segments_json, pace_marks_json) VALUES (?, ?, ?)', [
    session.id,
    JSON.stringify(segments),
    JSON.stringify(paceMarks),
  ]);
}
