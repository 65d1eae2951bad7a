import { createMiddleware } from 'hono/factory';
import { signedOut } from '../lib/refusal';
import { findUserByToken } from '../services/token.service';
import type { SignedInEnv } from './env';

export const authenticate = createMiddleware<SignedInEnv>(async (c, next) => {
  const token = c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const user = token && (await findUserByToken(c.var.backend.db, token));
  if (!token || !user) throw signedOut();

  c.set('user', user);
  c.set('token', token);
  await next();
});
