import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { FROM_OLDEST, instantCursor, type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Entrant, EntrantQuery } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { asManager } from './event-manage.service';
import { getManagedEvent, requireStarted } from './event.service';

const ENTRANTS = `
  SELECT event_id AS eventId, user_id AS userId, display_name AS displayName, registered_at AS registeredAt,
    result_seconds AS resultSeconds, result_distance_m AS resultDistanceM,
    disqualified_reason AS disqualifiedReason
  FROM registrations STRAIGHT_JOIN users ON users.id = user_id`;

interface EntrantRow extends Omit<Entrant, 'registeredAt'> {
  registeredAt: Date;
}

function toEntrant(row: EntrantRow): Entrant {
  return { ...row, registeredAt: row.registeredAt.toISOString() };
}

export async function findEntrant(
  sql: Sql,
  eventId: string,
  userId: string,
): Promise<Entrant | undefined> {
  const row = await sql.first<EntrantRow>(`${ENTRANTS} WHERE event_id = ? AND user_id = ?`, [
    eventId,
    userId,
  ]);
  return row && toEntrant(row);
}

export async function getEntrant(sql: Sql, eventId: string, userId: string): Promise<Entrant> {
  const entrant = await findEntrant(sql, eventId, userId);
  if (!entrant) throw notFound('entrant');
  return entrant;
}

/** In the order that they registered. */
export async function listEntrants(
  backend: Backend,
  user: User,
  eventId: string,
  { name, cursor = FROM_OLDEST }: EntrantQuery,
): Promise<Page<Entrant>> {
  await getManagedEvent(backend, user, eventId);
  const namePattern = `%${name.replace(/[\\%_]/g, '\\$&')}%`;
  const rows = await backend.db.all<EntrantRow>(
    `${ENTRANTS}
     WHERE event_id = ? AND COALESCE(display_name, '') LIKE ?
       AND registered_at >= ? AND (registered_at > ? OR user_id > ?)
     ORDER BY registered_at, user_id LIMIT ?`,
    [eventId, namePattern, cursor.at, cursor.at, cursor.id, PAGE_SIZE + 1],
  );
  return toPage(rows.map(toEntrant), (last) => instantCursor(last.registeredAt, last.userId));
}

/** A reason disqualifies the entrant, whatever they upload later. Null reinstates them. */
export async function setDisqualification(
  backend: Backend,
  user: User,
  eventId: string,
  entrantId: string,
  reason: string | null,
): Promise<Entrant> {
  await asManager(backend, user, eventId, async (tx, event) => {
    requireStarted(event);
    await tx.run(
      'UPDATE registrations SET disqualified_reason = ? WHERE event_id = ? AND user_id = ?',
      [reason, eventId, entrantId],
    );
  });
  return getEntrant(backend.db, eventId, entrantId);
}
