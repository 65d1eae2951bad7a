import { publishedStateAt } from '@wayfellow/core';
import type { Backend, Clock } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { notFound, Refusal } from '../lib/refusal';
import type { EventFacts } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';

export const EVENT_COLUMNS = `
  events.id, events.organiser_id AS organiserId, events.name, events.date,
  events.activity_type AS activityType, events.distance_m AS distanceM,
  events.live_start AS liveStart, events.live_end AS liveEnd, events.published,
  events.cancelled, events.registration_open AS registrationOpen`;

const EVENT_BY_ID = `SELECT ${EVENT_COLUMNS} FROM events WHERE id = ?`;

export interface EventRow extends Omit<
  EventFacts,
  'liveStart' | 'liveEnd' | 'state' | 'registrationOpen'
> {
  liveStart: Date;
  liveEnd: Date;
  published: number;
  cancelled: number;
  registrationOpen: number;
}

export function toEvent({ published, cancelled, ...row }: EventRow, now: number): EventFacts {
  const window = { liveStart: row.liveStart.toISOString(), liveEnd: row.liveEnd.toISOString() };
  const publishedState = cancelled ? 'cancelled' : publishedStateAt(window, now);
  const state = published ? publishedState : 'draft';
  const registrationOpen = state === 'open' && Boolean(row.registrationOpen);
  return { ...row, ...window, state, registrationOpen };
}

export async function getEvent(sql: Sql, id: string, now: number): Promise<EventFacts> {
  return foundEvent(await sql.first<EventRow>(EVENT_BY_ID, [id]), now);
}

/**
 * For changing the event. Locks are taken in the order user, event, registration. The clock is
 * read after the wait for the lock, during which the organiser may have started the event.
 */
export async function lockEvent(tx: Transaction, id: string, clock: Clock): Promise<EventFacts> {
  return foundEvent(await tx.first<EventRow>(`${EVENT_BY_ID} FOR UPDATE`, [id]), clock.now());
}

/** Keeps the event as it is until the commit, without making entrants wait for each other. */
export async function holdEvent(tx: Transaction, id: string, clock: Clock): Promise<EventFacts> {
  return foundEvent(
    await tx.first<EventRow>(`${EVENT_BY_ID} LOCK IN SHARE MODE`, [id]),
    clock.now(),
  );
}

function foundEvent(row: EventRow | undefined, now: number): EventFacts {
  if (!row) throw notFound('event');
  return toEvent(row, now);
}

export function requireVisible(user: User, event: EventFacts): void {
  if (event.state === 'draft' && event.organiserId !== user.id) throw notFound('event');
}

/** Staff take an organiser's events out of their hands by clearing the flag. */
export function canManage(user: User, event: EventFacts): boolean {
  return user.isOrganiser && event.organiserId === user.id;
}

export function requireManager(user: User, event: EventFacts): void {
  requireVisible(user, event);
  if (!canManage(user, event)) {
    throw new Refusal(403, 'not_organiser', "Only this event's organiser can do that.");
  }
}

export function requireStarted({ state }: EventFacts): void {
  if (state === 'draft' || state === 'open') {
    throw new Refusal(409, 'not_started', "This event hasn't started yet.");
  }
}

export function refuseIfCancelled({ state }: EventFacts): void {
  if (state === 'cancelled')
    throw new Refusal(409, 'event_cancelled', 'This event was called off.');
}

export function refuseIfOver(event: EventFacts): void {
  refuseIfCancelled(event);
  if (event.state === 'finished')
    throw new Refusal(409, 'event_finished', 'This event has finished.');
}

export async function getManagedEvent(
  { db, clock }: Backend,
  user: User,
  id: string,
): Promise<EventFacts> {
  const event = await getEvent(db, id, clock.now());
  requireManager(user, event);
  return event;
}
