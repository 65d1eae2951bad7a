import { createRoute, z } from '@hono/zod-openapi';
import { challengeDraftSchema } from '@wayfellow/core';
import {
  challengeBoardSchema,
  challengeListQuery,
  challengeSchema,
} from '../schemas/challenge.schema';
import { idParams, numberCursorSchema, pageOf } from '../schemas/common.schema';
import { getChallengeBoard } from '../services/challenge-board.service';
import { cancelChallenge, createChallenge } from '../services/challenge-write.service';
import { getChallenge, listGroupChallenges, listMyChallenges } from '../services/challenge.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const challengeRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/challenges',
      request: { body: jsonBody(challengeDraftSchema) },
      responses: replies('The new challenge', challengeSchema),
    }),
    async (c) => c.json(await createChallenge(c.var.backend, c.var.user.id, c.req.valid('json'))),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/challenges',
      request: { query: challengeListQuery },
      responses: replies("My own challenges and my groups'", pageOf(challengeSchema)),
    }),
    async (c) => c.json(await listMyChallenges(c.var.backend, c.var.user.id, c.req.valid('query'))),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/{id}/challenges',
      request: { params: idParams, query: challengeListQuery },
      responses: replies("The group's challenges", pageOf(challengeSchema)),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id } = c.req.valid('param');
      return c.json(await listGroupChallenges(backend, user.id, id, c.req.valid('query')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/challenges/{id}',
      request: { params: idParams },
      responses: replies('The challenge, with my progress', challengeSchema),
    }),
    async (c) => c.json(await getChallenge(c.var.backend, c.var.user.id, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/challenges/{id}/progress',
      request: { params: idParams, query: z.object({ cursor: numberCursorSchema.optional() }) },
      responses: replies("Every member's progress in a group challenge", challengeBoardSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { cursor = 0 } = c.req.valid('query');
      return c.json(await getChallengeBoard(c.var.backend, c.var.user, id, cursor));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/challenges/{id}/cancel',
      request: { params: idParams },
      responses: replies('The cancelled challenge', challengeSchema),
    }),
    async (c) =>
      c.json(await cancelChallenge(c.var.backend, c.var.user.id, c.req.valid('param').id)),
  );
