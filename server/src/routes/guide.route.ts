import { createRoute } from '@hono/zod-openapi';
import { guideSchema } from '@wayfellow/core';
import { pageOf } from '../schemas/common.schema';
import { listGuides } from '../services/guide.service';
import { createRouter, replies, signedIn } from './router';

export const guideRoutes = createRouter().openapi(
  createRoute({
    ...signedIn,
    method: 'get',
    path: '/guides',
    responses: replies('Every guide in full, on one page, for use offline', pageOf(guideSchema)),
  }),
  async (c) => c.json({ items: await listGuides(c.var.backend), next: null }),
);
