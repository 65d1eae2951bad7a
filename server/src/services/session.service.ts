import type { WireSegment } from '@wayfellow/core';
import type { Sql } from '../lib/database';
import { FROM_NEWEST, instantCursor, type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Change } from '../schemas/change.schema';
import type { Session } from '../schemas/session.schema';
import type { RevisionRange } from './revision.service';

const SESSION_COLUMNS = `
  id, user_id AS userId, type, title, started_at AS startedAt, ended_at AS endedAt,
  local_date AS localDate, weight_kg AS weightKg, route_id AS routeId, distance_m AS distanceM,
  moving_seconds AS movingSeconds, elev_gain_m AS elevGainM, calories,
  unranked_reason AS unrankedReason, best_efforts_json AS bestEfforts, thumbnail_json AS thumbnail`;

interface SessionRow extends Omit<Session, 'startedAt' | 'endedAt' | 'bestEfforts' | 'thumbnail'> {
  startedAt: Date;
  endedAt: Date;
  bestEfforts: string;
  thumbnail: string;
}

function toSession(row: SessionRow): Session {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    bestEfforts: JSON.parse(row.bestEfforts),
    thumbnail: JSON.parse(row.thumbnail),
  };
}

export async function findSession(
  sql: Sql,
  userId: string,
  id: string,
): Promise<Session | undefined> {
  const row = await sql.first<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ? AND user_id = ?`,
    [id, userId],
  );
  return row && toSession(row);
}

export async function getSession(sql: Sql, userId: string, id: string): Promise<Session> {
  const session = await findSession(sql, userId, id);
  if (!session) throw notFound('session');
  return session;
}

/** The caller has checked whose session it is. */
export async function getTrack(sql: Sql, sessionId: string): Promise<WireSegment[]> {
  const track = await sql.first<{ json: string }>(
    'SELECT segments_json AS json FROM tracks WHERE session_id = ?',
    [sessionId],
  );
  if (!track) throw notFound('session');
  return JSON.parse(track.json);
}

/** Newest first. */
export async function listSessions(
  sql: Sql,
  userId: string,
  before = FROM_NEWEST,
): Promise<Page<Session>> {
  const rows = await sql.all<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions FORCE INDEX (by_start)
     WHERE user_id = ? AND started_at <= ? AND (started_at < ? OR id < ?)
     ORDER BY started_at DESC, id DESC LIMIT ?`,
    [userId, before.at, before.at, before.id, PAGE_SIZE + 1],
  );
  return toPage(rows.map(toSession), (last) => instantCursor(last.startedAt, last.id));
}

export async function sessionChanges(sql: Sql, range: RevisionRange): Promise<Change[]> {
  const rows = await sql.all<SessionRow & { revision: number }>(
    `SELECT ${SESSION_COLUMNS}, revision FROM sessions
     WHERE user_id = ? AND revision > ? AND revision <= ?`,
    [range.userId, range.after, range.upTo],
  );
  return rows.map(({ revision, ...row }) => ({
    kind: 'session',
    revision,
    session: toSession(row),
  }));
}
