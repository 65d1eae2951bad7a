import { randomUUID } from 'node:crypto';
import { liveWindowSchema } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { invalidRequest } from '../lib/invalid-request';
import { Refusal } from '../lib/refusal';
import { dateInZone } from '../lib/zone';
import type { EventDetail, EventDraft, EventEdit, EventFacts } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { announceLiveEvents, tellEventWatchers } from './event-news.service';
import { settleMovedWindow } from './event-result.service';
import { viewEvent } from './event-view.service';
import {
  getEvent,
  lockEvent,
  refuseIfFinished,
  requireManager,
  requireStarted,
} from './event.service';

export async function createEvent(
  backend: Backend,
  user: User,
  draft: EventDraft,
): Promise<EventDetail> {
  if (!user.isOrganiser) {
    throw new Refusal(403, 'not_organiser', 'Only organisers can create events.');
  }
  checkWindow(draft);

  const id = randomUUID();
  const { name, date, activityType, distanceM, liveStart, liveEnd } = draft;
  await backend.db.run(
    `INSERT INTO events (
       id, organiser_id, name, date, activity_type, distance_m, live_start, live_end
     ) VALUES (?)`,
    [[id, user.id, name, date, activityType, distanceM, liveStart, liveEnd]],
  );
  return viewEvent(backend, user, id);
}

export async function editEvent(
  backend: Backend,
  user: User,
  id: string,
  { registrationOpen, ...changes }: EventEdit,
): Promise<EventDetail> {
  await asManager(backend, user, id, async (tx, event, now) => {
    if (Object.keys(changes).length > 0) await editDraft(tx, event, changes);
    if (registrationOpen === true) await openRegistration(tx, id, now);
    if (registrationOpen === false) {
      await tx.run('UPDATE events SET registration_open = FALSE WHERE id = ?', [id]);
    }
  });
  return viewEvent(backend, user, id);
}

export function deleteDraft(backend: Backend, user: User, id: string): Promise<void> {
  return asManager(backend, user, id, async (tx, event) => {
    requireDraft(event);
    await tx.run('DELETE FROM events WHERE id = ?', [id]);
  });
}

/** The event's date moves along, to the organiser's today. A second press changes nothing. */
export async function startEvent(backend: Backend, user: User, id: string): Promise<EventDetail> {
  await asManager(backend, user, id, async (tx, event, now) => {
    if (event.state === 'live') return;
    if (event.state === 'draft') {
      throw new Refusal(409, 'still_draft', 'Open registration before you start the event.');
    }
    refuseIfFinished(event);

    const today = dateInZone(now, user.timeZone);
    await tx.run('UPDATE events SET live_start = ?, date = ? WHERE id = ?', [
      new Date(now),
      today,
      id,
    ]);
    await settleMovedWindow(tx, backend, await getEvent(tx, id, now), now);
  });
  await announceLiveEvents(backend);
  return viewEvent(backend, user, id);
}

/** A second press changes nothing. */
export async function endEvent(backend: Backend, user: User, id: string): Promise<EventDetail> {
  await asManager(backend, user, id, async (tx, event, now) => {
    if (event.state === 'finished') return;
    requireStarted(event);

    await tx.run('UPDATE events SET live_end = ? WHERE id = ?', [new Date(now), id]);
    await settleMovedWindow(tx, backend, await getEvent(tx, id, now), now);
  });
  return viewEvent(backend, user, id);
}

/** Makes an organiser's change under the event's lock, and tells those who are watching. */
export function asManager(
  backend: Backend,
  user: User,
  id: string,
  change: (tx: Transaction, event: EventFacts, now: number) => Promise<void>,
): Promise<void> {
  return backend.db.transaction(async (tx) => {
    const event = await lockEvent(tx, id, backend.clock);
    requireManager(user, event);
    await change(tx, event, backend.clock.now());
    if (event.state !== 'draft') tx.afterCommit(() => tellEventWatchers(backend, id));
  });
}

async function editDraft(
  tx: Transaction,
  event: EventFacts,
  changes: Partial<EventDraft>,
): Promise<void> {
  requireDraft(event);
  const { name, date, activityType, distanceM } = { ...event, ...changes };
  const { liveStart = new Date(event.liveStart), liveEnd = new Date(event.liveEnd) } = changes;
  checkWindow({ liveStart, liveEnd });
  await tx.run(
    `UPDATE events
     SET name = ?, date = ?, activity_type = ?, distance_m = ?, live_start = ?, live_end = ?
     WHERE id = ?`,
    [name, date, activityType, distanceM, liveStart, liveEnd, event.id],
  );
}

async function openRegistration(tx: Transaction, id: string, now: number): Promise<void> {
  const { liveStart } = await getEvent(tx, id, now);
  if (Date.parse(liveStart) <= now) {
    throw new Refusal(
      409,
      'start_passed',
      "Registration can't open after the live window's start.",
    );
  }
  await tx.run('UPDATE events SET published = TRUE, registration_open = TRUE WHERE id = ?', [id]);
}

function checkWindow(window: Pick<EventDraft, 'liveStart' | 'liveEnd'>): void {
  const { error } = liveWindowSchema.safeParse(window);
  if (error) throw invalidRequest(error);
}

function requireDraft({ state }: EventFacts): void {
  if (state !== 'draft') {
    throw new Refusal(409, 'not_draft', "A published event can't be edited or deleted.");
  }
}
