import type { EventView } from '@wayfellow/server/schemas/event.schema';
import { parseResponse } from 'hono/client';
import { documentNamed } from '@/database/documents.table';
import { cacheUntilChanged } from '@/database/live-query';
import { coalesce } from '@/lib/coalesce';
import type { AccountBase } from '../account-base';
import { inBackground } from '../api/in-background';

const ENTERED_EVENTS = 'enteredEvents';

/** The events that I am in, kept on the phone so that a recording can be judged offline. */
export interface EnteredEvents {
  all(): EventView[];
  find(id: string | null): EventView | undefined;
  /** Makes sure of the event that a recording is about to start on. */
  keep(event: EventView): void;
  refresh(): void;
}

export function createEnteredEvents({ api, database }: AccountBase): EnteredEvents {
  const stored = documentNamed<EventView[]>(database, ENTERED_EVENTS);
  const all = cacheUntilChanged(database, [ENTERED_EVENTS], () => stored.read() ?? []);

  async function fetchFrom(cursor?: string): Promise<EventView[]> {
    const { items, next } = await parseResponse(
      api.events.$get({ query: { list: 'entered', cursor } }),
    );
    return next === null ? items : [...items, ...(await fetchFrom(next))];
  }

  const pull = coalesce(async () => stored.write(await fetchFrom()));

  return {
    all,
    find: (id) => all().find((event) => event.id === id),
    keep: (event) => stored.write([event, ...all().filter(({ id }) => id !== event.id)]),
    refresh: () => inBackground(pull()),
  };
}
