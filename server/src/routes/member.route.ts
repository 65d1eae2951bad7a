import { createRoute, z } from '@hono/zod-openapi';
import { groupRoleSchema } from '@wayfellow/core';
import {
  deletedSchema,
  idAndUserParams,
  idParams,
  numberCursorSchema,
  pageOf,
} from '../schemas/common.schema';
import { groupSchema, memberSchema } from '../schemas/group.schema';
import { joinPublicGroup } from '../services/join.service';
import { leaveGroup, listMembers, removeMember, setMemberRole } from '../services/member.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const memberRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/groups/{id}/join',
      request: { params: idParams },
      responses: replies('The public group, with me in it', groupSchema),
    }),
    async (c) =>
      c.json(await joinPublicGroup(c.var.backend, c.var.user.id, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/{id}/members',
      request: { params: idParams, query: z.object({ cursor: numberCursorSchema.optional() }) },
      responses: replies('Admins first, and then the longest-standing', pageOf(memberSchema)),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { cursor } = c.req.valid('query');
      return c.json(await listMembers(c.var.backend.db, c.var.user.id, id, cursor));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'patch',
      path: '/groups/{id}/members/{userId}',
      request: { params: idAndUserParams, body: jsonBody(z.object({ role: groupRoleSchema })) },
      responses: replies('The member in their new role', memberSchema),
    }),
    async (c) => {
      const { id, userId } = c.req.valid('param');
      const { role } = c.req.valid('json');
      return c.json(await setMemberRole(c.var.backend, c.var.user.id, id, userId, role));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/groups/{id}/members/{userId}',
      request: { params: idAndUserParams },
      responses: replies('I have left, or the member is removed', deletedSchema),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id, userId } = c.req.valid('param');
      if (userId === user.id) await leaveGroup(backend, userId, id);
      else await removeMember(backend, user.id, id, userId);
      return c.json({ id: userId });
    },
  );
