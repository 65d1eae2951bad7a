import { PROVISIONAL_MS } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { SqlValue } from '../lib/database';
import { FROM_NEWEST, FROM_OLDEST, instantCursor, type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { EventDetail, EventListQuery, EventView } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { judgedAttempts } from './event-result.service';
import { canManage, EVENT_COLUMNS, type EventRow, requireVisible, toEvent } from './event.service';

/** Takes the viewer's id. */
const EVENT_VIEWS = `
  SELECT ${EVENT_COLUMNS}, users.display_name AS organiserName,
    mine.registered_at AS registeredAt, mine.result_seconds AS resultSeconds,
    mine.result_distance_m AS resultDistanceM, mine.disqualified_reason AS disqualifiedReason,
    (SELECT COUNT(*) FROM registrations WHERE event_id = events.id) AS entrantCount,
    IF(mine.ranked_seconds IS NULL, NULL, (
      SELECT COUNT(*) + 1 FROM registrations
      WHERE event_id = events.id AND ranked_seconds < mine.ranked_seconds
    )) AS myRank
  FROM events
  LEFT JOIN users ON users.id = events.organiser_id
  LEFT JOIN registrations mine ON mine.event_id = events.id AND mine.user_id = ?`;

/** An event that was called off stays in its entrants' lists, so that they find out. */
const LISTED = 'published = TRUE AND (NOT cancelled OR mine.user_id IS NOT NULL)';

const SOONEST_FIRST = {
  pastCursor: 'live_start >= ? AND (live_start > ? OR events.id > ?)',
  orderBy: 'live_start, events.id',
  field: 'liveStart',
  start: FROM_OLDEST,
} as const;

const LATEST_FIRST = {
  pastCursor: 'live_end <= ? AND (live_end < ? OR events.id < ?)',
  orderBy: 'live_end DESC, events.id DESC',
  field: 'liveEnd',
  start: FROM_NEWEST,
} as const;

interface EventList {
  where: string;
  params: SqlValue[];
  order: typeof SOONEST_FIRST | typeof LATEST_FIRST;
}

interface EventViewRow extends EventRow {
  organiserName: string | null;
  entrantCount: number;
  registeredAt: Date | null;
  resultSeconds: number | null;
  resultDistanceM: number | null;
  disqualifiedReason: string | null;
  myRank: number | null;
}

export async function viewEvent(
  { db, clock }: Backend,
  user: User,
  id: string,
): Promise<EventDetail> {
  const row = await db.first<EventViewRow>(`${EVENT_VIEWS} WHERE events.id = ?`, [user.id, id]);
  if (!row) throw notFound('event');

  const event = toEventView(row, user, clock.now());
  requireVisible(user, event);
  return { ...event, attempts: await judgedAttempts(db, event, user.id) };
}

export async function listEvents(
  { db, clock }: Backend,
  user: User,
  { list, cursor }: EventListQuery,
): Promise<Page<EventView>> {
  const now = clock.now();
  const { where, params, order } = eventLists(user, new Date(now))[list];
  const { at, id } = cursor ?? order.start;
  const rows = await db.all<EventViewRow>(
    `${EVENT_VIEWS} WHERE ${where} AND ${order.pastCursor} ORDER BY ${order.orderBy} LIMIT ?`,
    [user.id, ...params, at, at, id, PAGE_SIZE + 1],
  );
  const events = rows.map((row) => toEventView(row, user, now));
  return toPage(events, (last) => instantCursor(last[order.field], last.id));
}

function eventLists(user: User, now: Date): Record<EventListQuery['list'], EventList> {
  return {
    current: { where: `${LISTED} AND live_end > ?`, params: [now], order: SOONEST_FIRST },
    upcoming: { where: `${LISTED} AND live_start > ?`, params: [now], order: SOONEST_FIRST },
    live: {
      where: `${LISTED} AND live_start <= ? AND live_end > ?`,
      params: [now, now],
      order: SOONEST_FIRST,
    },
    finished: { where: `${LISTED} AND live_end <= ?`, params: [now], order: LATEST_FIRST },
    entered: {
      where: 'mine.user_id IS NOT NULL AND published = TRUE AND live_end > ?',
      params: [new Date(now.getTime() - PROVISIONAL_MS)],
      order: SOONEST_FIRST,
    },
    organised: { where: 'organiser_id = ?', params: [user.id], order: LATEST_FIRST },
  };
}

function toEventView(row: EventViewRow, user: User, now: number): EventView {
  const {
    organiserName,
    entrantCount,
    registeredAt,
    resultSeconds,
    resultDistanceM,
    disqualifiedReason,
    myRank,
    ...eventRow
  } = row;
  const event = toEvent(eventRow, now);
  const registration = registeredAt && {
    registeredAt: registeredAt.toISOString(),
    resultSeconds,
    resultDistanceM,
    disqualifiedReason,
    rank: myRank,
  };
  return { ...event, organiserName, entrantCount, canManage: canManage(user, event), registration };
}
