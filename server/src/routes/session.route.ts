import { createRoute, z } from '@hono/zod-openapi';
import { deletedSchema, idParams, instantCursorSchema, pageOf } from '../schemas/common.schema';
import {
  sessionEditSchema,
  sessionSchema,
  sessionUploadSchema,
  sessionWithTrackSchema,
} from '../schemas/session.schema';
import { deleteSession, renameSession, uploadSession } from '../services/session-write.service';
import { getSession, getTrack, listSessions } from '../services/session.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const sessionRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/sessions',
      request: { query: z.object({ cursor: instantCursorSchema.optional() }) },
      responses: replies('My sessions, newest first', pageOf(sessionSchema)),
    }),
    async (c) => {
      const { cursor } = c.req.valid('query');
      return c.json(await listSessions(c.var.backend.db, c.var.user.id, cursor));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/sessions/{id}',
      request: { params: idParams },
      responses: replies('The session with its track', sessionWithTrackSchema),
    }),
    async (c) => {
      const { db } = c.var.backend;
      const session = await getSession(db, c.var.user.id, c.req.valid('param').id);
      return c.json({ ...session, segments: await getTrack(db, session.id) });
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/sessions/{id}',
      request: { params: idParams, body: jsonBody(sessionUploadSchema) },
      responses: replies('The session, measured. A replay changes nothing.', sessionSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await uploadSession(c.var.backend, c.var.user.id, id, c.req.valid('json')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'patch',
      path: '/sessions/{id}',
      request: { params: idParams, body: jsonBody(sessionEditSchema) },
      responses: replies('The renamed session', sessionSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { title } = c.req.valid('json');
      return c.json(await renameSession(c.var.backend, c.var.user.id, id, title));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/sessions/{id}',
      request: { params: idParams },
      responses: replies('The session is gone for good', deletedSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await deleteSession(c.var.backend, c.var.user.id, id);
      return c.json({ id });
    },
  );
