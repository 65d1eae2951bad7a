import { createRoute, z } from '@hono/zod-openapi';
import { blockSchema } from '../schemas/block.schema';
import { deletedSchema, idParams, instantCursorSchema, pageOf } from '../schemas/common.schema';
import { reportDraftSchema, reportSchema } from '../schemas/report.schema';
import { blockUser, listBlocks, unblockUser } from '../services/block.service';
import { fileReport, listReports } from '../services/report.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

const query = z.object({ cursor: instantCursorSchema.optional() });

export const moderationRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/blocks',
      request: { query },
      responses: replies('The people I have blocked, latest first', pageOf(blockSchema)),
    }),
    async (c) =>
      c.json(await listBlocks(c.var.backend.db, c.var.user.id, c.req.valid('query').cursor)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/blocks/{id}',
      request: { params: idParams },
      responses: replies("That user's messages are withheld from me", blockSchema),
    }),
    async (c) => c.json(await blockUser(c.var.backend, c.var.user.id, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/blocks/{id}',
      request: { params: idParams },
      responses: replies('That user is not blocked', deletedSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await unblockUser(c.var.backend.db, c.var.user.id, id);
      return c.json({ id });
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/reports',
      request: { query },
      responses: replies('My reports, newest first', pageOf(reportSchema)),
    }),
    async (c) =>
      c.json(await listReports(c.var.backend.db, c.var.user.id, c.req.valid('query').cursor)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/reports',
      request: { body: jsonBody(reportDraftSchema) },
      responses: replies('The report, for staff to review', reportSchema),
    }),
    async (c) => c.json(await fileReport(c.var.backend, c.var.user.id, c.req.valid('json'))),
  );
