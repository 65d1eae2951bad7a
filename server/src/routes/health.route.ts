import { createRoute, z } from '@hono/zod-openapi';
import { createRouter, replies } from './router';

export const healthRoutes = createRouter().openapi(
  createRoute({
    method: 'get',
    path: '/health',
    responses: replies('The server reaches its database', z.object({ ok: z.boolean() })),
  }),
  async (c) => {
    await c.var.backend.db.first('SELECT 1');
    return c.json({ ok: true });
  },
);
