import { createRoute } from '@hono/zod-openapi';
import { idAndUserParams, idParams, pageOf } from '../schemas/common.schema';
import {
  disqualificationSchema,
  entrantQuery,
  entrantSchema,
  eventDetailSchema,
} from '../schemas/event.schema';
import { listEntrants, setDisqualification } from '../services/entrant.service';
import { registerForEvent, withdrawFromEvent } from '../services/registration.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const entrantRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/events/{id}/registration',
      request: { params: idParams },
      responses: replies('My registration', entrantSchema),
    }),
    async (c) => c.json(await registerForEvent(c.var.backend, c.var.user, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/events/{id}/registration',
      request: { params: idParams },
      responses: replies('The event, without my registration', eventDetailSchema),
    }),
    async (c) =>
      c.json(await withdrawFromEvent(c.var.backend, c.var.user, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/events/{id}/entrants',
      request: { params: idParams, query: entrantQuery },
      responses: replies('The entrants, for the organiser', pageOf(entrantSchema)),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await listEntrants(c.var.backend, c.var.user, id, c.req.valid('query')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/events/{id}/entrants/{userId}/disqualification',
      request: { params: idAndUserParams, body: jsonBody(disqualificationSchema) },
      responses: replies('The disqualified entrant', entrantSchema),
    }),
    async (c) => {
      const { id, userId } = c.req.valid('param');
      const { reason } = c.req.valid('json');
      return c.json(await setDisqualification(c.var.backend, c.var.user, id, userId, reason));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/events/{id}/entrants/{userId}/disqualification',
      request: { params: idAndUserParams },
      responses: replies('The reinstated entrant', entrantSchema),
    }),
    async (c) => {
      const { id, userId } = c.req.valid('param');
      return c.json(await setDisqualification(c.var.backend, c.var.user, id, userId, null));
    },
  );
