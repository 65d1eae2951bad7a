import { createRoute, z } from '@hono/zod-openapi';
import { groupFieldsSchema } from '@wayfellow/core';
import { deletedSchema, idParams, numberCursorSchema, pageOf } from '../schemas/common.schema';
import {
  groupSchema,
  leaderboardQuery,
  leaderboardSchema,
  nearbyGroupSchema,
  nearbyQuery,
  newGroupSchema,
} from '../schemas/group.schema';
import { createGroup, deleteGroup, editGroup } from '../services/group-write.service';
import { getGroup, listMyGroups } from '../services/group.service';
import { getLeaderboard } from '../services/leaderboard.service';
import { listNearbyGroups } from '../services/nearby.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const groupRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups',
      request: { query: z.object({ cursor: numberCursorSchema.optional() }) },
      responses: replies('My groups, by name', pageOf(groupSchema)),
    }),
    async (c) =>
      c.json(await listMyGroups(c.var.backend.db, c.var.user.id, c.req.valid('query').cursor)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/groups',
      request: { body: jsonBody(newGroupSchema) },
      responses: replies('The new group, with me as its admin', groupSchema),
    }),
    async (c) => c.json(await createGroup(c.var.backend, c.var.user.id, c.req.valid('json'))),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/nearby',
      request: { query: nearbyQuery },
      responses: replies('Public groups, nearest first', pageOf(nearbyGroupSchema)),
    }),
    async (c) => {
      const { cursor, ...from } = c.req.valid('query');
      return c.json(await listNearbyGroups(c.var.backend.db, c.var.user.id, from, cursor));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/{id}',
      request: { params: idParams },
      responses: replies('A group of mine, or a public one', groupSchema),
    }),
    async (c) => c.json(await getGroup(c.var.backend.db, c.var.user.id, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'patch',
      path: '/groups/{id}',
      request: { params: idParams, body: jsonBody(groupFieldsSchema.partial()) },
      responses: replies('The changed group', groupSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await editGroup(c.var.backend, c.var.user.id, id, c.req.valid('json')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/groups/{id}',
      request: { params: idParams },
      responses: replies('The group, whose last member I was, is gone', deletedSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await deleteGroup(c.var.backend, c.var.user.id, id);
      return c.json({ id });
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/{id}/leaderboard',
      request: { params: idParams, query: leaderboardQuery },
      responses: replies("A page of a week's board, and my own row", leaderboardSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await getLeaderboard(c.var.backend, c.var.user, id, c.req.valid('query')));
    },
  );
