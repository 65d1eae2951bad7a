import { createRoute } from '@hono/zod-openapi';
import { profileEditSchema, profileSchema } from '../schemas/user.schema';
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
  );
