import { TrackFormatError } from '@wayfellow/core';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { Refusal } from '../lib/refusal';
import type { AppEnv } from './env';

/** Gives every error the one shape. What we didn't foresee is logged, and the caller learns nothing of it. */
export function answerError(error: Error, c: Context<AppEnv>): Response {
  const answer = (status: ContentfulStatusCode, code: string, message: string): Response =>
    c.json({ error: { code, message } }, status);

  if (error instanceof Refusal) return answer(error.status, error.code, error.message);
  if (error instanceof TrackFormatError) return answer(400, 'invalid_track', error.message);
  if (error instanceof HTTPException && error.status < 500) {
    return answer(
      error.status,
      'invalid_request',
      'The body must be valid JSON, sent as application/json.',
    );
  }

  c.var.backend.log.error({ err: error }, 'A request failed');
  return answer(500, 'server_error', 'Something went wrong on our side. Please try again.');
}
