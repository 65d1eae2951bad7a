import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import type { Backend } from './backend';
import { notFound } from './lib/refusal';
import { answerError } from './middleware/answer-error';
import type { AppEnv } from './middleware/env';
import { discardUnreadBody, limitBody } from './middleware/limit-body';
import { logRequest } from './middleware/log-request';
import { api } from './routes/index.route';
import { linkRoutes } from './routes/link.route';
import { createRouter } from './routes/router';

export function createApp(
  backend: Backend,
  extraMiddleware: MiddlewareHandler[],
): OpenAPIHono<AppEnv> {
  const app = createRouter();

  for (const middleware of extraMiddleware) app.use(middleware);
  app.use((c, next) => {
    c.set('backend', backend);
    // A phone tells our replies from a hotel's Wi-Fi page by this header.
    c.header('Wayfellow-Api', '1');
    c.header('Cache-Control', 'no-store');
    return next();
  });
  app.use(logRequest);
  app.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', discardUnreadBody, limitBody);

  app.route('/', api);
  app.route('/', linkRoutes);
  app.openAPIRegistry.registerComponent('securitySchemes', 'token', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Wayfellow', version: '1' } });

  app.notFound((c) => answerError(notFound('address'), c));
  app.onError(answerError);
  return app;
}
