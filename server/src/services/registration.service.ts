import type { Backend } from '../backend';
import { Refusal } from '../lib/refusal';
import type { Entrant, EventDetail } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { findEntrant, getEntrant } from './entrant.service';
import { tellEventWatchers } from './event-news.service';
import { viewEvent } from './event-view.service';
import { holdEvent, refuseIfOver, requireVisible } from './event.service';
import { requireVerified } from './membership.service';
import { lockUser } from './user.service';

/** A repeat changes nothing, also once registration has closed. */
export async function registerForEvent(
  backend: Backend,
  user: User,
  eventId: string,
): Promise<Entrant> {
  requireVerified(user);
  await backend.db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const event = await holdEvent(tx, eventId, backend.clock);
    requireVisible(user, event);
    if (await findEntrant(tx, eventId, user.id)) return;
    if (!event.registrationOpen) {
      throw new Refusal(409, 'registration_closed', 'Registration for this event is closed.');
    }

    await tx.run('INSERT INTO registrations (event_id, user_id, registered_at) VALUES (?, ?, ?)', [
      eventId,
      user.id,
      new Date(backend.clock.now()),
    ]);
    tx.afterCommit(() => backend.realtime.follow(user.id, `event:${eventId}`));
    tx.afterCommit(() => tellEventWatchers(backend, eventId));
  });
  return getEntrant(backend.db, eventId, user.id);
}

/** Takes the entrant's result along. */
export async function withdrawFromEvent(
  backend: Backend,
  user: User,
  eventId: string,
): Promise<EventDetail> {
  await backend.db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const event = await holdEvent(tx, eventId, backend.clock);
    const entrant = await findEntrant(tx, eventId, user.id);
    if (!entrant) return;
    refuseIfOver(event);
    if (entrant.disqualifiedReason !== null) {
      throw new Refusal(409, 'disqualified', "You can't withdraw after a disqualification.");
    }

    await tx.run('DELETE FROM registrations WHERE event_id = ? AND user_id = ?', [
      eventId,
      user.id,
    ]);
    tx.afterCommit(() => tellEventWatchers(backend, eventId));
  });
  return viewEvent(backend, user, eventId);
}
