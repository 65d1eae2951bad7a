import { createRoute } from '@hono/zod-openapi';
import { deletedSchema } from '../schemas/common.schema';
import { profileEditSchema, profileSchema } from '../schemas/user.schema';
import { deleteAccount } from '../services/account-deletion.service';
import { editProfile } from '../services/user.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const profileRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/me',
      responses: replies('My profile', profileSchema),
    }),
    (c) => c.json(c.var.user),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'patch',
      path: '/me',
      request: { body: jsonBody(profileEditSchema) },
      responses: replies('My changed profile', profileSchema),
    }),
    async (c) => c.json(await editProfile(c.var.backend, c.var.user.id, c.req.valid('json'))),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/me',
      responses: replies('My account is gone', deletedSchema),
    }),
    async (c) => {
      const { id } = c.var.user;
      await deleteAccount(c.var.backend, id);
      return c.json({ id });
    },
  );
