import type { ActivityType, RouteRun } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';

export const ROUTE_RUNS = 'route-runs';

export interface RouteTime {
  sessionId: string;
  startedAt: number;
  seconds: number;
}

/** Those that need no network come first. */
export function selectUntimedSessionIds(database: AccountDatabase, routeId: string): string[] {
  return database
    .all<{ id: string }>(
      `SELECT id FROM sessions
       WHERE (route_id = ? OR id = (SELECT source_session_id FROM routes WHERE id = ?))
         AND unranked_reason IS NULL
         AND id NOT IN (SELECT session_id FROM route_runs WHERE route_id = ?)
       ORDER BY EXISTS (SELECT 1 FROM session_tracks WHERE session_id = sessions.id) DESC,
         moving_seconds`,
      [routeId, routeId, routeId],
    )
    .map(({ id }) => id);
}

/** Does nothing where the route or the session has been deleted. */
export function putRouteRun(
  database: AccountDatabase,
  routeId: string,
  sessionId: string,
  run: RouteRun | null,
): void {
  database.run(
    `REPLACE INTO route_runs (route_id, session_id, seconds, passings)
     SELECT routes.id, sessions.id, ?, ? FROM routes, sessions
     WHERE routes.id = ? AND sessions.id = ?`,
    [run && run.seconds, run && JSON.stringify(run.passings), routeId, sessionId],
  );
}

/** Fastest first. */
export function selectRouteTimes(
  database: AccountDatabase,
  routeId: string,
  type: ActivityType,
  limit: number,
): RouteTime[] {
  return database.all(
    `SELECT session_id AS sessionId, started_at AS startedAt, seconds
     FROM route_runs CROSS JOIN sessions ON sessions.id = session_id
     WHERE route_runs.route_id = ? AND type = ? AND seconds IS NOT NULL
     ORDER BY seconds, started_at LIMIT ?`,
    [routeId, type, limit],
  );
}

export function selectBestRun(
  database: AccountDatabase,
  routeId: string,
  type: ActivityType,
): RouteRun | null {
  const [best] = selectRouteTimes(database, routeId, type, 1);
  if (!best) return null;
  const sql = 'SELECT passings FROM route_runs WHERE route_id = ? AND session_id = ?';
  const row = database.first<{ passings: string }>(sql, [routeId, best.sessionId]);
  return row && { seconds: best.seconds, passings: JSON.parse(row.passings) };
}
