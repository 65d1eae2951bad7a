import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { canEditEvent, EVENT_FIELDS, liveWindowSchema, windowAheadSchema } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { parseOrRefuse } from '../lib/invalid-request';
import { Refusal } from '../lib/refusal';
import type { EventDetail, EventDraft, EventEdit, EventFacts } from '../schemas/event.schema';
import type { User } from '../schemas/user.schema';
import { asManager } from './event-manage.service';
import { pushToEntrants } from './event-news.service';
import { clearResults, settleMovedWindow } from './event-result.service';
import { viewEvent } from './event-view.service';
import { getEvent, refuseIfCancelled } from './event.service';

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
  parseOrRefuse(liveWindowSchema, draft);

  const id = randomUUID();
  const { name, date, activityType, distanceM, liveStart, liveEnd } = draft;
  await backend.db.run(
    `INSERT INTO events (
       id, organiser_id, name, date, activity_type, distance_m, live_start, live_end
     ) VALUES (?)`,
    [[id, user.id, name, date, activityType, distanceM, liveStart, liveEnd]],
  );
  backend.realtime.follow(user.id, `event:${id}`);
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

/** A field that is sent as it stands is no change, so a caller may send them all. */
async function editFields(
  tx: Transaction,
  event: EventFacts,
  changes: Partial<EventDraft>,
  now: number,
): Promise<EventFacts> {
  const before = {
    ...event,
    liveStart: new Date(event.liveStart),
    liveEnd: new Date(event.liveEnd),
  };
  const after = { ...before, ...changes };
  const changed = EVENT_FIELDS.filter((field) => !isDeepStrictEqual(before[field], after[field]));

  for (const field of changed) {
    if (!canEditEvent(event.state, field)) {
      throw new Refusal(
        409,
        'already_started',
        "That can't change now that the event has started.",
      );
    }
    if (event.state !== 'draft') parseOrRefuse(windowAheadSchema(now), { [field]: after[field] });
  }
  if (changed.includes('liveStart') || changed.includes('liveEnd')) {
    parseOrRefuse(liveWindowSchema, after);
  }

  const { name, date, activityType, distanceM, liveStart, liveEnd } = after;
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
