import { createRoute } from '@hono/zod-openapi';
import { deletedSchema, idParams, pageOf } from '../schemas/common.schema';
import {
  eventDetailSchema,
  eventDraftSchema,
  eventEditSchema,
  eventListQuery,
  eventSchema,
} from '../schemas/event.schema';
import { createEvent, editEvent } from '../services/event-edit.service';
import { cancelEvent, deleteDraft, endEvent, startEvent } from '../services/event-manage.service';
import { listEvents, viewEvent } from '../services/event-view.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const eventRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/events',
      request: { query: eventListQuery },
      responses: replies('One list of events, each with my registration', pageOf(eventSchema)),
    }),
    async (c) => c.json(await listEvents(c.var.backend, c.var.user, c.req.valid('query'))),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/events',
      request: { body: jsonBody(eventDraftSchema) },
      responses: replies('The new draft', eventDetailSchema),
    }),
    async (c) => c.json(await createEvent(c.var.backend, c.var.user, c.req.valid('json'))),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/events/{id}',
      request: { params: idParams },
      responses: replies('The event, with my registration and attempts', eventDetailSchema),
    }),
    async (c) => c.json(await viewEvent(c.var.backend, c.var.user, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'patch',
      path: '/events/{id}',
      request: { params: idParams, body: jsonBody(eventEditSchema) },
      responses: replies('The changed event', eventDetailSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await editEvent(c.var.backend, c.var.user, id, c.req.valid('json')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/events/{id}',
      request: { params: idParams },
      responses: replies('The draft is gone', deletedSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await deleteDraft(c.var.backend, c.var.user, id);
      return c.json({ id });
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/events/{id}/start',
      request: { params: idParams },
      responses: replies('The event, live from now', eventDetailSchema),
    }),
    async (c) => c.json(await startEvent(c.var.backend, c.var.user, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/events/{id}/end',
      request: { params: idParams },
      responses: replies('The event, finished as of now', eventDetailSchema),
    }),
    async (c) => c.json(await endEvent(c.var.backend, c.var.user, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/events/{id}/cancel',
      request: { params: idParams },
      responses: replies('The event, called off', eventDetailSchema),
    }),
    async (c) => c.json(await cancelEvent(c.var.backend, c.var.user, c.req.valid('param').id)),
  );
