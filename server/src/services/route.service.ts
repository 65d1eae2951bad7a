import { decodeLine, lineLengthM, MAX_ROUTE_POINTS } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { idTaken, notFound, Refusal } from '../lib/refusal';
import type { Change } from '../schemas/change.schema';
import type { Route, RouteUpload } from '../schemas/route.schema';
import {
  nextRevision,
  refuseIfDeleted,
  rememberDeletion,
  type RevisionRange,
} from './revision.service';
import { lockUser } from './user.service';

const ROUTE_COLUMNS = `id, owner_id AS ownerId, name, polyline, distance_m AS distanceM,
  created_at AS createdAt, source_session_id AS sourceSessionId`;

interface RouteRow extends Omit<Route, 'createdAt'> {
  createdAt: Date;
}

function toRoute(row: RouteRow): Route {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findRoute(sql: Sql, ownerId: string, id: string): Promise<Route | undefined> {
  const row = await sql.first<RouteRow>(
    `SELECT ${ROUTE_COLUMNS} FROM routes WHERE id = ? AND owner_id = ?`,
    [id, ownerId],
  );
  return row && toRoute(row);
}

export async function getRoute(sql: Sql, ownerId: string, id: string): Promise<Route> {
  const route = await findRoute(sql, ownerId, id);
  if (!route) throw notFound('route');
  return route;
}

/** The id where it names one of the user's routes, and otherwise null. */
export async function ownRouteId(sql: Sql, ownerId: string, id: string): Promise<string | null> {
  const isOwn = await sql.first('SELECT 1 FROM routes WHERE id = ? AND owner_id = ?', [
    id,
    ownerId,
  ]);
  return isOwn ? id : null;
}

/** Creates the route once. A replay changes nothing. */
export async function uploadRoute(
  { db, clock }: Backend,
  ownerId: string,
  id: string,
  { name, polyline, sourceSessionId = null }: RouteUpload,
): Promise<Route> {
  const points = decodeLine(polyline);
  if (points.length < 2 || points.length > MAX_ROUTE_POINTS) {
    throw new Refusal(400, 'invalid_track', `A route has from 2 to ${MAX_ROUTE_POINTS} points.`);
  }

  return db.transaction(async (tx) => {
    await lockUser(tx, ownerId);
    const existing = await findRoute(tx, ownerId, id);
    if (existing) return existing;
    await refuseIfDeleted(tx, ownerId, 'route', id);

    const revision = await nextRevision(tx, ownerId);
    const now = new Date(clock.now());
    const inserted = await tx.run(
      `INSERT INTO routes
         (id, owner_id, name, polyline, distance_m, source_session_id, revision, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON DUPLICATE KEY UPDATE id = id`,
      [id, ownerId, name, polyline, lineLengthM(points), sourceSessionId, revision, now],
    );
    if (!inserted) throw idTaken('route');
    return getRoute(tx, ownerId, id);
  });
}

export function renameRoute(
  { db }: Backend,
  ownerId: string,
  id: string,
  name: string,
): Promise<Route> {
  return db.transaction(async (tx) => {
    await lockUser(tx, ownerId);
    await refuseIfDeleted(tx, ownerId, 'route', id);
    await tx.run('UPDATE routes SET name = ?, revision = ? WHERE id = ? AND owner_id = ?', [
      name,
      await nextRevision(tx, ownerId),
      id,
      ownerId,
    ]);
    return getRoute(tx, ownerId, id);
  });
}

export function deleteRoute({ db }: Backend, ownerId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, ownerId);
    const isOthers = await tx.first('SELECT 1 FROM routes WHERE id = ? AND owner_id <> ?', [
      id,
      ownerId,
    ]);
    if (isOthers) throw idTaken('route');

    await rememberDeletion(tx, ownerId, 'route', id);
    await tx.run('DELETE FROM routes WHERE id = ? AND owner_id = ?', [id, ownerId]);
  });
}

export async function routeChanges(sql: Sql, range: RevisionRange): Promise<Change[]> {
  const rows = await sql.all<RouteRow & { revision: number }>(
    `SELECT ${ROUTE_COLUMNS}, revision FROM routes
     WHERE owner_id = ? AND revision > ? AND revision <= ?`,
    [range.userId, range.after, range.upTo],
  );
  return rows.map(({ revision, ...row }) => ({ kind: 'route', revision, route: toRoute(row) }));
}
