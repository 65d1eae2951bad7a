import { weekOf } from '@wayfellow/core';
import type { ActivityType, SessionFigures, WireSegment } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';
import type { SyncStatus } from './outbox.table';

export const SESSIONS = 'sessions';

export interface StoredSession extends SessionFigures {
  id: string;
  type: ActivityType;
  title: string | null;
  /** Epoch milliseconds, as is `endedAt`. */
  startedAt: number;
  endedAt: number;
  localDate: string;
  weightKg: number | null;
  routeId: string | null;
}

export type SavedSession = StoredSession & SyncStatus;

interface SessionRow extends Omit<StoredSession, 'bestEfforts' | 'thumbnail'> {
  bestEfforts: string;
  thumbnail: string;
}

const COLUMNS = `id, type, title, started_at AS startedAt, ended_at AS endedAt,
  local_date AS localDate, weight_kg AS weightKg, route_id AS routeId, distance_m AS distanceM,
  moving_seconds AS movingSeconds, elev_gain_m AS elevGainM, calories,
  unranked_reason AS unrankedReason, best_efforts AS bestEfforts, thumbnail`;

const AFTER_EVERY_SESSION = { startedAt: Number.MAX_SAFE_INTEGER, id: '' };

function toSession(row: SessionRow): StoredSession {
  return { ...row, bestEfforts: JSON.parse(row.bestEfforts), thumbnail: JSON.parse(row.thumbnail) };
}

export function selectSession(database: AccountDatabase, id: string): StoredSession | null {
  const row = database.first<SessionRow>(`SELECT ${COLUMNS} FROM sessions WHERE id = ?`, [id]);
  return row && toSession(row);
}

/** Newest first. */
export function selectSessionPage(
  database: AccountDatabase,
  type: ActivityType | null,
  limit: number,
  olderThan = AFTER_EVERY_SESSION,
): StoredSession[] {
  return database
    .all<SessionRow>(
      `SELECT ${COLUMNS} FROM sessions
       WHERE (started_at, id) < (?, ?) ${type ? 'AND type = ?' : ''}
       ORDER BY started_at DESC, id DESC LIMIT ?`,
      [olderThan.startedAt, olderThan.id, ...(type ? [type] : []), limit],
    )
    .map(toSession);
}

export function putSession(database: AccountDatabase, session: StoredSession): void {
  // REPLACE would skip the trigger that takes the old row out of the totals.
  database.run('DELETE FROM sessions WHERE id = ?', [session.id]);
  database.run(
    `INSERT INTO sessions (id, type, title, started_at, ended_at, local_date, week, weight_kg,
       route_id, distance_m, moving_seconds, elev_gain_m, calories, unranked_reason, best_efforts,
       thumbnail)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      session.id,
      session.type,
      session.title,
      session.startedAt,
      session.endedAt,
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
    ],
  );
}

export function deleteSession(database: AccountDatabase, id: string): void {
  database.run('DELETE FROM sessions WHERE id = ?', [id]);
  database.run('DELETE FROM session_tracks WHERE session_id = ?', [id]);
  database.run('DELETE FROM route_runs WHERE session_id = ?', [id]);
}

export function selectTrack(database: AccountDatabase, id: string): WireSegment[] | null {
  const sql = 'SELECT segments FROM session_tracks WHERE session_id = ?';
  const row = database.first<{ segments: string }>(sql, [id]);
  return row && JSON.parse(row.segments);
}

/** Does nothing for a session that has been deleted. */
export function putTrack(database: AccountDatabase, id: string, segments: WireSegment[]): void {
  database.run(
    'REPLACE INTO session_tracks (session_id, segments) SELECT id, ? FROM sessions WHERE id = ?',
    [JSON.stringify(segments), id],
  );
}
