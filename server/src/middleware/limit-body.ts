import { MAX_BODY_BYTES } from '@wayfellow/core';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { Refusal } from '../lib/refusal';
import type { AppEnv } from './env';

export const limitBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError() {
    throw new Refusal(413, 'too_large', 'A request can be 2 MB at most.');
  },
});

/**
 * A large body that was refused unread blocks its connection, and the next request on it fails.
 * Hono's Node adapter still cuts off a body that goes on for long after the reply.
 */
export const discardUnreadBody = createMiddleware<AppEnv>(async (c, next) => {
  await next();
  const { body } = c.req.raw;
  if (!body || body.locked) return;
  body.pipeTo(new WritableStream()).catch((err: unknown) => {
    c.var.backend.log.debug({ err }, 'A refused body was cut off');
  });
});
