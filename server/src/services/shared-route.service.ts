import { randomInt } from 'node:crypto';
import {
  decodeLine,
  drawZoneShift,
  encodeLine,
  hideEnds,
  type LatLng,
  lineLengthM,
  thinLines,
} from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { notFound, Refusal } from '../lib/refusal';
import type { Route, RouteView } from '../schemas/route.schema';
import type { User } from '../schemas/user.schema';
import { findRoute, getRoute } from './route.service';
import { lockUser } from './user.service';

const CHAT_THUMBNAIL_POINTS = 80;

/** The owner's own route, or as much of it as a message shows to one of the reader's groups. */
export async function viewRoute(sql: Sql, reader: User, id: string): Promise<RouteView> {
  const own = await findRoute(sql, reader.id, id);
  if (own) return wholeView(own);

  // Starts from the route's few messages, never from the whole history of the reader's groups.
  const share = await sql.first<{ ownerId: string; whole: number }>(
    `SELECT messages.author_id AS ownerId, messages.whole_route AS whole FROM messages
     STRAIGHT_JOIN memberships
       ON memberships.group_id = messages.group_id AND memberships.user_id = ?
     WHERE messages.route_id = ? AND NOT messages.hidden
     ORDER BY messages.whole_route DESC LIMIT 1`,
    [reader.id, id],
  );
  if (!share || !reader.verified) throw notFound('route');
  const route = await getRoute(sql, share.ownerId, id);
  return share.whole ? wholeView(route) : trimmedView(sql, route);
}

/** Exactly what a group gets when the route is shared with its ends hidden. */
export function previewRoute({ db }: Backend, ownerId: string, id: string): Promise<RouteView> {
  return db.transaction(async (tx) => {
    await lockUser(tx, ownerId);
    return trimOnce(tx, ownerId, id);
  });
}

/** The caller holds the owner's lock. */
export async function prepareToShare(
  tx: Transaction,
  ownerId: string,
  id: string,
  whole: boolean,
): Promise<void> {
  const { pieces } = await trimOnce(tx, ownerId, id);
  if (!whole && pieces.length === 0) {
    throw new Refusal(
      422,
      'route_all_hidden',
      'Nothing is left of this route once its ends are hidden. It can only be shared whole.',
    );
  }
}

async function trimOnce(tx: Transaction, ownerId: string, id: string): Promise<RouteView> {
  const route = await getRoute(tx, ownerId, id);
  const isTrimmed = await tx.first('SELECT 1 FROM trimmed_routes WHERE route_id = ?', [id]);
  if (!isTrimmed) await insertTrimmed(tx, route);
  return trimmedView(tx, route);
}

async function insertTrimmed(tx: Transaction, route: Route): Promise<void> {
  const line = decodeLine(route.polyline);
  const pieces = hideEnds(line, drawZoneShift(secureRandom));
  await tx.run(
    `INSERT INTO trimmed_routes (route_id, distance_m, thumbnail_json, whole_thumbnail_json, pieces_json)
     VALUES (?, ?, ?, ?, ?)`,
    [
      route.id,
      pieces.reduce((sumM, piece) => sumM + lineLengthM(piece), 0),
      thumbnailJson(pieces),
      thumbnailJson([line]),
      JSON.stringify(pieces.map(encodeLine)),
    ],
  );
}

function wholeView({ id, ownerId, name, createdAt, distanceM, polyline }: Route): RouteView {
  return { id, ownerId, name, createdAt, distanceM, polyline, pieces: [polyline], whole: true };
}

/** It leaves out the whole distance too, which would tell how far the ends lie from the cuts. */
async function trimmedView(sql: Sql, { id, ownerId, name, createdAt }: Route): Promise<RouteView> {
  const row = await sql.first<{ distanceM: number; piecesJson: string }>(
    'SELECT distance_m AS distanceM, pieces_json AS piecesJson FROM trimmed_routes WHERE route_id = ?',
    [id],
  );
  if (!row) throw notFound('route');
  const pieces: string[] = JSON.parse(row.piecesJson);
  return {
    id,
    ownerId,
    name,
    createdAt,
    distanceM: row.distanceM,
    polyline: longestOf(pieces),
    pieces,
    whole: false,
  };
}

function longestOf(pieces: string[]): string {
  const measured = pieces.map((piece) => ({ piece, lengthM: lineLengthM(decodeLine(piece)) }));
  return measured.sort((a, b) => b.lengthM - a.lengthM)[0]?.piece ?? '';
}

function thumbnailJson(lines: LatLng[][]): string {
  return JSON.stringify(thinLines(lines, CHAT_THUMBNAIL_POINTS).map(encodeLine));
}

/** Math.random can be predicted from its earlier draws, which anyone sees on their own routes. */
function secureRandom(): number {
  return randomInt(2 ** 32) / 2 ** 32;
}
