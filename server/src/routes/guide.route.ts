import { createRoute, z } from '@hono/zod-openapi';
import { guideSchema, planProgressSchema } from '@wayfellow/core';
import { pageOf } from '../schemas/common.schema';
import { listGuides } from '../services/guide.service';
import { getPlanProgress, putPlanProgress } from '../services/plan-progress.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

const myPlanSchema = z.object({ progress: planProgressSchema.nullable() });

export const guideRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/guides',
      responses: replies('Every guide in full, on one page, for use offline', pageOf(guideSchema)),
    }),
    async (c) => c.json({ items: await listGuides(c.var.backend), next: null }),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/me/plan',
      responses: replies('My progress in the training plan that I follow, if any', myPlanSchema),
    }),
    async (c) => c.json({ progress: await getPlanProgress(c.var.backend, c.var.user.id) }),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/me/plan',
      request: { body: jsonBody(myPlanSchema) },
      responses: replies('The progress, which replaces any before it', myPlanSchema),
    }),
    async (c) => {
      const { progress } = c.req.valid('json');
      await putPlanProgress(c.var.backend, c.var.user.id, progress);
      return c.json({ progress });
    },
  );
