import type { AccountDatabase } from './account-database';
import type { SyncStatus } from './outbox.table';

export const ROUTES = 'routes';

/** A route without its line, which can be large. */
export interface StoredRoute {
  id: string;
  name: string;
  distanceM: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** The session that it was saved from. */
  sourceSessionId: string | null;
  thumbnail: string[];
}

export type SavedRoute = StoredRoute & SyncStatus;

interface RouteRow extends Omit<StoredRoute, 'thumbnail'> {
  thumbnail: string;
}

const COLUMNS = `id, name, distance_m AS distanceM, created_at AS createdAt,
  source_session_id AS sourceSessionId, thumbnail`;

const AFTER_EVERY_ROUTE = { createdAt: Number.MAX_SAFE_INTEGER, id: '' };

function toRoute(row: RouteRow): StoredRoute {
  return { ...row, thumbnail: JSON.parse(row.thumbnail) };
}

export function selectRouteBy(
  database: AccountDatabase,
  column: 'id' | 'source_session_id' | 'polyline',
  value: string,
): StoredRoute | null {
  const sql = `SELECT ${COLUMNS} FROM routes WHERE ${column} = ? LIMIT 1`;
  const row = database.first<RouteRow>(sql, [value]);
  return row && toRoute(row);
}

/** Newest first. */
export function selectRoutePage(
  database: AccountDatabase,
  limit: number,
  olderThan = AFTER_EVERY_ROUTE,
): StoredRoute[] {
  return database
    .all<RouteRow>(
      `SELECT ${COLUMNS} FROM routes WHERE (created_at, id) < (?, ?)
       ORDER BY created_at DESC, id DESC LIMIT ?`,
      [olderThan.createdAt, olderThan.id, limit],
    )
    .map(toRoute);
}

export function selectPolyline(database: AccountDatabase, id: string): string | null {
  const sql = 'SELECT polyline FROM routes WHERE id = ?';
  return database.first<{ polyline: string }>(sql, [id])?.polyline ?? null;
}

export function putRoute(database: AccountDatabase, route: StoredRoute, polyline: string): void {
  const { id, name, distanceM, createdAt, sourceSessionId, thumbnail } = route;
  database.run(
    `REPLACE INTO routes (id, name, distance_m, created_at, source_session_id, thumbnail, polyline)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, name, distanceM, createdAt, sourceSessionId, JSON.stringify(thumbnail), polyline],
  );
}

export function updateRouteName(database: AccountDatabase, id: string, name: string): void {
  database.run('UPDATE routes SET name = ? WHERE id = ?', [name, id]);
}

export function deleteRoute(database: AccountDatabase, id: string): void {
  database.run('DELETE FROM routes WHERE id = ?', [id]);
  database.run('DELETE FROM route_runs WHERE route_id = ?', [id]);
}
