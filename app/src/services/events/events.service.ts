import type { EventDetail } from '@wayfellow/server/schemas/event.schema';
import { parseResponse } from 'hono/client';
import type { InferRequestType } from 'hono/client';
import type { Unsubscribe } from '@/device/device';
import type { AccountBase } from '../account-base';
import type { ApiClient } from '../api/api-client';
import { refetchAfresh } from '../api/refetch-afresh';
import type { LiveSocket } from '../socket/socket.service';
import { createEnteredEvents } from './entered-events';
import type { EnteredEvents } from './entered-events';
import { createEventWatch } from './event-watch';
import { eventKeys } from './query-keys';

export type EventFields = InferRequestType<ApiClient['events']['$post']>['json'];

/** Writes here aren't queued: each depends on the server's clock, so it needs an answer. */
export interface Events {
  entered: EnteredEvents;
  /** Keeps an event, its board and its entrants live. */
  watch(id: string): Unsubscribe;
  register(id: string): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Answers with the draft's id. */
  create(fields: EventFields): Promise<string>;
  edit(id: string, changes: Partial<EventFields> & { registrationOpen?: boolean }): Promise<void>;
  start(id: string): Promise<void>;
  end(id: string): Promise<void>;
  cancel(id: string): Promise<void>;
  deleteDraft(id: string): Promise<void>;
  disqualify(id: string, userId: string, reason: string): Promise<void>;
  reinstate(id: string, userId: string): Promise<void>;
  /** Hands a short-lived link to the browser. */
  downloadResults(id: string): Promise<void>;
}

export function createEvents(base: AccountBase, socket: LiveSocket): Events {
  const { api, device, outbox, queryClient } = base;
  const eventApi = api.events[':id'];
  const { disqualification } = eventApi.entrants[':userId'];
  const entered = createEnteredEvents(base);
  const watch = createEventWatch(queryClient, socket);

  function refetchAll(): void {
    void refetchAfresh(queryClient, eventKeys.all);
  }

  async function show(reply: Promise<EventDetail>): Promise<void> {
    const event = await reply;
    queryClient.setQueryData(eventKeys.detail(event.id), event);
    entered.refresh();
    refetchAll();
  }

  socket.onReady(entered.refresh);
  socket.onReady(refetchAll);
  outbox.onSent(({ kind }) => {
    if (kind === 'session') refetchAll();
  });

  return {
    entered,
    watch,

    async register(id) {
      await parseResponse(eventApi.registration.$put({ param: { id } }));
      await show(parseResponse(eventApi.$get({ param: { id } })));
    },
    withdraw: (id) => show(parseResponse(eventApi.registration.$delete({ param: { id } }))),

    async create(json) {
      const draft = await parseResponse(api.events.$post({ json }));
      queryClient.setQueryData(eventKeys.detail(draft.id), draft);
      return draft.id;
    },

    edit: (id, json) => show(parseResponse(eventApi.$patch({ param: { id }, json }))),
    start: (id) => show(parseResponse(eventApi.start.$post({ param: { id } }))),
    end: (id) => show(parseResponse(eventApi.end.$post({ param: { id } }))),
    cancel: (id) => show(parseResponse(eventApi.cancel.$post({ param: { id } }))),

    async deleteDraft(id) {
      await eventApi.$delete({ param: { id } });
      await refetchAfresh(queryClient, eventKeys.lists);
    },

    async disqualify(id, userId, reason) {
      await disqualification.$put({ param: { id, userId }, json: { reason } });
      refetchAll();
    },

    async reinstate(id, userId) {
      await disqualification.$delete({ param: { id, userId } });
      refetchAll();
    },

    async downloadResults(id) {
      const { url } = await parseResponse(eventApi['results-link'].$post({ param: { id } }));
      await device.links.openUrl(url);
    },
  };
}
