import type { MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import type { User } from '../schemas/user.schema';
import { authenticate } from './authenticate';

/** Lets a call without a token through, with no `c.var.user`. A token that is sent must be good. */
export const welcomeGuests: MiddlewareHandler<{ Variables: { user?: User } }> = except(
  (c) => !c.req.header('Authorization'),
  authenticate,
);
