import { createRoute, z } from '@hono/zod-openapi';
import { stepCountSchema } from '@wayfellow/core';
import { dateSchema, pageOf } from '../schemas/common.schema';
import { badgeSchema, stepDaySchema, streakSchema } from '../schemas/habit.schema';
import { listBadges } from '../services/badge.service';
import { reportSteps } from '../services/step.service';
import { getStreak } from '../services/streak.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const habitRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/steps/{date}',
      request: { params: z.object({ date: dateSchema }), body: jsonBody(stepCountSchema) },
      responses: replies('The day, with its highest count and the goal that stands', stepDaySchema),
    }),
    async (c) => {
      const day = { ...c.req.valid('param'), ...c.req.valid('json') };
      return c.json(await reportSteps(c.var.backend, c.var.user.id, day));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/streak',
      responses: replies('My streak, as of today in my time zone', streakSchema),
    }),
    async (c) => c.json(await getStreak(c.var.backend, c.var.user)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/badges',
      responses: replies('Every badge, earned or locked, in one page', pageOf(badgeSchema)),
    }),
    async (c) => c.json(await listBadges(c.var.backend, c.var.user)),
  );
