import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { Refusal } from '../lib/refusal';
import { dateInZone } from '../lib/zone';
import type { EventDetail, EventFacts } from '../schemas/event.schema';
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
