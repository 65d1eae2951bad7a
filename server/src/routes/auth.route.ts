import { createRoute, z } from '@hono/zod-openapi';
import { contactSchema, signInCodeSchema } from '@wayfellow/core';
import { clientAddress } from '../middleware/client-address';
import { profileSchema } from '../schemas/user.schema';
import { sendCode, signInWithCode } from '../services/sign-in.service';
import { revokeToken } from '../services/token.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const authRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/auth/methods',
      responses: replies('Whether codes can go to a phone', z.object({ phone: z.boolean() })),
    }),
    (c) => c.json({ phone: c.var.backend.sms !== null }),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/code',
      request: { body: jsonBody(z.object({ contact: contactSchema })) },
      responses: replies('Where the code went', z.object({ contact: z.string() })),
    }),
    async (c) => {
      const { backend } = c.var;
      const { contact } = c.req.valid('json');
      await sendCode(backend, contact, clientAddress(c, backend.settings));
      return c.json({ contact });
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/auth/verify',
      request: { body: jsonBody(z.object({ contact: contactSchema, code: signInCodeSchema })) },
      responses: replies(
        'Signed in, or signed up',
        z.object({ token: z.string(), user: profileSchema }),
      ),
    }),
    async (c) => {
      const { contact, code } = c.req.valid('json');
      return c.json(await signInWithCode(c.var.backend, contact, code));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/auth/sign-out',
      responses: replies('The token is revoked', z.object({ ok: z.boolean() })),
    }),
    async (c) => {
      await revokeToken(c.var.backend, c.var.token);
      return c.json({ ok: true });
    },
  );
