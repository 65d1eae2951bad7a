import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { AppEnv } from './env';

/** Logs the route's pattern, since the address itself may hold coordinates or a secret link. */
export const logRequest = createMiddleware<AppEnv>(async (c, next) => {
  const startedAt = performance.now();
  await next();
  const ms = Math.round(performance.now() - startedAt);
  c.var.backend.log.info(
    { method: c.req.method, route: routePath(c), status: c.res.status, ms },
    'Request',
  );
});
