import { createRoute, z } from '@hono/zod-openapi';
import { clientAddress } from '../middleware/client-address';
import { welcomeGuests } from '../middleware/welcome-guests';
import { idSchema, numberCursorSchema, pageOf } from '../schemas/common.schema';
import { inviteParams, invitePreviewSchema, inviteSchema } from '../schemas/invite.schema';
import { lookUpInvite, previewInvite } from '../services/invite-lookup.service';
import { createInvite, listInvites, revokeInvite } from '../services/invite.service';
import { joinByInvite } from '../services/join.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const inviteRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/invites',
      request: { body: jsonBody(z.object({ groupId: idSchema.nullable().default(null) })) },
      responses: replies('A new invite to the group, or without one to the app', inviteSchema),
    }),
    async (c) =>
      c.json(await createInvite(c.var.backend, c.var.user.id, c.req.valid('json').groupId)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/invites',
      request: { query: z.object({ groupId: idSchema, cursor: numberCursorSchema }).partial() },
      responses: replies("The group's live invites, or mine to the app", pageOf(inviteSchema)),
    }),
    async (c) => {
      const { groupId, cursor } = c.req.valid('query');
      return c.json(await listInvites(c.var.backend, c.var.user.id, groupId, cursor));
    },
  )
  .openapi(
    createRoute({
      middleware: welcomeGuests,
      security: [...signedIn.security, {}],
      method: 'get',
      path: '/invites/{code}',
      request: { params: inviteParams },
      responses: replies('What the invite leads to, also before sign-up', invitePreviewSchema),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const asker = user?.id ?? clientAddress(c, backend.settings);
      const invite = await lookUpInvite(backend, c.req.valid('param').code, asker);
      return c.json(await previewInvite(backend.db, backend, user?.id ?? null, invite));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/invites/{code}/join',
      request: { params: inviteParams },
      responses: replies('The invite, and its group with me in it', invitePreviewSchema),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const invite = await lookUpInvite(backend, c.req.valid('param').code, user.id);
      return c.json(await joinByInvite(backend, user.id, invite));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/invites/{code}',
      request: { params: inviteParams },
      responses: replies('The invite, which has now expired', inviteSchema),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const invite = await lookUpInvite(backend, c.req.valid('param').code, user.id);
      return c.json(await revokeInvite(backend, user.id, invite));
    },
  );
