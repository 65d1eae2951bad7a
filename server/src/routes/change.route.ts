import { createRoute, z } from '@hono/zod-openapi';
import { changeSchema } from '../schemas/change.schema';
import { numberCursorSchema, pageOf } from '../schemas/common.schema';
import { listChanges } from '../services/change.service';
import { createRouter, replies, signedIn } from './router';

export const changeRoutes = createRouter().openapi(
  createRoute({
    ...signedIn,
    method: 'get',
    path: '/changes',
    request: { query: z.object({ cursor: numberCursorSchema.optional() }) },
    responses: replies(
      'What changed in my records after the revision in cursor',
      pageOf(changeSchema),
    ),
  }),
  async (c) => {
    const { cursor = 0 } = c.req.valid('query');
    return c.json(await listChanges(c.var.backend, c.var.user.id, cursor));
  },
);
