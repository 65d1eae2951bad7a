import { randomUUID } from 'node:crypto';
import { canEditEvent, liveWindowSchema, windowAheadSchema } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { invalidRequest } from '../lib/invalid-request';
import { Refusal } from '../lib/refusal';
import { dateInZone } from '../lib/zone';
import type { EventDetail, EventDraft, EventEdit, EventFacts } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { announceLiveEvents, pushToEntrants, tellEventWatchers } from './event-news.service';
import { clearResults, settleMovedWindow } from './event-result.service';
import { viewEvent } from './event-view.service';
import {
  getEvent,
  lockEvent,
  refuseIfCancelled,
  refuseIfOver,
  requireManager,
  requireStarted,
} from './event.service';

/** What entrants registered for. */
const TERMS = ['activityType', 'distanceM', 'liveStart', 'liveEnd'] as const;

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
  const hasNewTerms = await asManager(backend, user, id, async (tx, event, now) => {
    refuseIfCancelled(event);
    const edited = await editFields(tx, event, changes, now);
    if (registrationOpen === true) await openRegistration(tx, id, now);
    if (registrationOpen === false) {
      await tx.run('UPDATE events SET registration_open = FALSE WHERE id = ?', [id]);
    }
    if (TERMS.every((term) => edited[term] === event[term])) return false;

    if (event.state === 'live') await settleMovedWindow(tx, backend, edited, now);
    else await clearResults(tx, id);
    return true;
  });

  const event = await viewEvent(backend, user, id);
  if (hasNewTerms) {
    await pushToEntrants(backend, id, event.name, 'The event has changed. Check its details.');
  }
  return event;
}

export function deleteDraft(backend: Backend, user: User, id: string): Promise<void> {
  return asManager(backend, user, id, async (tx, event) => {
    if (event.state !== 'draft') {
      throw new Refusal(
        409,
        'not_draft',
        "A published event can't be deleted. Call it off instead.",
      );
    }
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
    refuseIfOver(event);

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
    refuseIfCancelled(event);
    requireStarted(event);

    await tx.run('UPDATE events SET live_end = ? WHERE id = ?', [new Date(now), id]);
    await settleMovedWindow(tx, backend, await getEvent(tx, id, now), now);
  });
  return viewEvent(backend, user, id);
}

/** A second press changes nothing. */
export async function cancelEvent(backend: Backend, user: User, id: string): Promise<EventDetail> {
  const isNews = await asManager(backend, user, id, async (tx, event) => {
    if (event.state === 'cancelled') return false;
    if (event.state === 'draft') {
      throw new Refusal(409, 'still_draft', 'Nobody has seen this draft. Delete it instead.');
    }
    refuseIfOver(event);

    await tx.run('UPDATE events SET cancelled = TRUE WHERE id = ?', [id]);
    await clearResults(tx, id);
    return true;
  });

  const event = await viewEvent(backend, user, id);
  if (isNews) await pushToEntrants(backend, id, event.name, 'The event has been called off.');
  return event;
}

/** Makes an organiser's change under the event's lock, and tells those who are watching. */
export function asManager<Outcome>(
  backend: Backend,
  user: User,
  id: string,
  change: (tx: Transaction, event: EventFacts, now: number) => Promise<Outcome>,
): Promise<Outcome> {
  return backend.db.transaction(async (tx) => {
    const event = await lockEvent(tx, id, backend.clock);
    requireManager(user, event);
    const outcome = await change(tx, event, backend.clock.now());
    if (event.state !== 'draft') tx.afterCommit(() => tellEventWatchers(backend, id));
    return outcome;
  });
}

async function editFields(
  tx: Transaction,
  event: EventFacts,
  changes: Partial<EventDraft>,
  now: number,
): Promise<EventFacts> {
  if (!Object.keys(changes).every((field) => canEditEvent(event.state, field))) {
    throw new Refusal(409, 'already_started', "That can't change now that the event has started.");
  }
  const { error } = windowAheadSchema(now).safeParse(changes);
  if (error && event.state !== 'draft') throw invalidRequest(error);

  const { name, date, activityType, distanceM } = { ...event, ...changes };
  const { liveStart = new Date(event.liveStart), liveEnd = new Date(event.liveEnd) } = changes;
  if (changes.liveStart ?? changes.liveEnd) checkWindow({ liveStart, liveEnd });
  await tx.run(
    `UPDATE events
     SET name = ?, date = ?, activity_type = ?, distance_m = ?, live_start = ?, live_end = ?
     WHERE id = ?`,
    [name, date, activityType, distanceM, liveStart, liveEnd, event.id],
  );
  return getEvent(tx, event.id, now);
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
