// Each generator reads only when the download asks for more. So the server holds one track or one
// page of rows at a time, and no database connection while it waits for a slow phone.
import { makeZip } from 'client-zip';
import type { Sql } from '../lib/database';
import { fileNameOf } from '../lib/file-name';
import type { InstantCursor } from '../lib/page';
import { instantCursorSchema } from '../schemas/common.schema';
import type { Session } from '../schemas/session.schema';
import type { User } from '../schemas/user.schema';
import { EXPORT_LISTS } from './export-lists';
import { findRouteGpx, findSessionGpx } from './gpx.service';
import { listSessions } from './session.service';

const ROWS_PER_READ = 500;

interface ZipEntry {
  name: string;
  input: string;
}

interface StreamedZipEntry {
  name: string;
  input: AsyncIterable<string>;
}

export function accountZip(sql: Sql, user: User): ReadableStream<Uint8Array> {
  return makeZip(accountFiles(sql, user));
}

/** A session or route that is deleted while the download runs is left out. */
async function* accountFiles(sql: Sql, user: User): AsyncGenerator<ZipEntry | StreamedZipEntry> {
  yield { name: 'profile.json', input: JSON.stringify(user, null, 2) };
  yield { name: 'sessions.json', input: jsonArray(everySession(sql, user.id)) };
  for (const [name, query] of Object.entries(EXPORT_LISTS)) {
    yield { name: `${name}.json`, input: jsonArray(everyRow(sql, query, user.id)) };
  }

  for await (const { id, localDate, type } of everySession(sql, user.id)) {
    const file = await findSessionGpx(sql, user.id, id);
    if (file) yield { name: `sessions/${localDate}-${type}-${id}.gpx`, input: file.gpx };
  }
  for await (const { id } of everyRow<{ id: string }>(sql, EXPORT_LISTS.routes, user.id)) {
    const file = await findRouteGpx(sql, user.id, id);
    if (file) yield { name: `routes/${fileNameOf(`${file.title} ${id}`, 'gpx')}`, input: file.gpx };
  }
}

async function* everySession(sql: Sql, userId: string): AsyncGenerator<Omit<Session, 'thumbnail'>> {
  let cursor: InstantCursor | undefined;
  do {
    const { items, next } = await listSessions(sql, userId, cursor);
    yield* items.map(({ thumbnail, ...session }) => session);
    cursor = next ? instantCursorSchema.parse(next) : undefined;
  } while (cursor);
}

async function* everyRow<Row>(sql: Sql, query: string, userId: string): AsyncGenerator<Row> {
  for (let skip = 0; ; skip += ROWS_PER_READ) {
    const rows = await sql.all<Row>(`${query} LIMIT ? OFFSET ?`, [userId, ROWS_PER_READ, skip]);
    yield* rows;
    if (rows.length < ROWS_PER_READ) return;
  }
}

/** One item to a line. */
async function* jsonArray(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n  ${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]\n';
}
