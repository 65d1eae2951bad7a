import { PROVISIONAL_MS } from '@wayfellow/core';
import type { Backend } from '../backend';
import { sendPush } from './push.service';

export function tellEventWatchers({ realtime }: Backend, eventId: string): void {
  realtime.publishMerged(`event:${eventId}`, { type: 'event.leaderboard', data: { eventId } });
}

/** The events that a user hears of unasked: those they entered or organise, until results are final. */
export async function ownEventIds({ db, clock }: Backend, userId: string): Promise<string[]> {
  const endedAfter = new Date(clock.now() - PROVISIONAL_MS);
  const events = await db.all<{ id: string }>(
    `SELECT id FROM registrations JOIN events ON id = event_id WHERE user_id = ? AND live_end > ?
     UNION ALL
     SELECT id FROM events WHERE organiser_id = ? AND live_end > ?`,
    [userId, endedAfter, userId, endedAfter],
  );
  return events.map(({ id }) => id);
}

export async function announceLiveEvents(backend: Backend): Promise<void> {
  const now = new Date(backend.clock.now());
  const events = await backend.db.all<{ id: string; name: string }>(
    `SELECT id, name FROM events
     WHERE published = TRUE AND live_end > ? AND live_start <= ? AND NOT announced AND NOT cancelled`,
    [now, now],
  );
  for (const { id, name } of events) await announce(backend, id, name);
}

async function announce(backend: Backend, eventId: string, name: string): Promise<void> {
  const { db } = backend;
  // The row changes for one instance only, however many try.
  const isFirst = await db.run('UPDATE events SET announced = TRUE WHERE id = ?', [eventId]);
  if (!isFirst) return;

  tellEventWatchers(backend, eventId);
  await pushToEntrants(backend, eventId, name, 'The event is live. Start when you are ready.');
}

export async function pushToEntrants(
  backend: Backend,
  eventId: string,
  title: string,
  body: string,
): Promise<void> {
  const entrants = await backend.db.all<{ id: string }>(
    'SELECT user_id AS id FROM registrations WHERE event_id = ?',
    [eventId],
  );
  const userIds = entrants.map(({ id }) => id);
  void sendPush(backend, { userIds, title, body, data: { type: 'event', eventId } });
}
