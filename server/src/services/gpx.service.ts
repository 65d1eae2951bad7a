import { type ActivityType, decodeLine, decodeSegments, usableInTimeOrder } from '@wayfellow/core';
import type { Sql } from '../lib/database';
import { lineGpx, trackGpx } from '../lib/gpx';
import { findRoute } from './route.service';

const UNTITLED: Record<ActivityType, string> = { run: 'Run', walk: 'Walk', ride: 'Ride' };

interface GpxFile {
  /** What to call the file. */
  title: string;
  gpx: string;
}

interface TrackRow {
  type: ActivityType;
  title: string | null;
  startedAt: Date;
  localDate: string;
  segmentsJson: string;
}

export async function findSessionGpx(
  sql: Sql,
  userId: string,
  id: string,
): Promise<GpxFile | undefined> {
  const row = await sql.first<TrackRow>(
    `SELECT type, title, started_at AS startedAt, local_date AS localDate,
       segments_json AS segmentsJson
     FROM sessions JOIN tracks ON session_id = id WHERE id = ? AND user_id = ?`,
    [id, userId],
  );
  if (!row) return undefined;

  const name = row.title ?? UNTITLED[row.type];
  const segments = decodeSegments(JSON.parse(row.segmentsJson), row.startedAt.getTime());
  return {
    title: `${row.localDate} ${name}`,
    gpx: trackGpx(name, row.type, segments.map(usableInTimeOrder)),
  };
}

export async function findRouteGpx(
  sql: Sql,
  ownerId: string,
  id: string,
): Promise<GpxFile | undefined> {
  const route = await findRoute(sql, ownerId, id);
  return route && { title: route.name, gpx: lineGpx(route.name, decodeLine(route.polyline)) };
}
