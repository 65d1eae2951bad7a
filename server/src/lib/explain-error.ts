import { TrackFormatError } from '@wayfellow/core';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { Refusal } from './refusal';

/** How a request fails, over HTTP and over the socket alike. */
export interface Failure {
  status: ContentfulStatusCode;
  error: { code: string; message: string };
}

/** What we didn't foresee is logged, and the caller learns nothing of it. */
export function explainError(error: unknown, log: Logger): Failure {
  if (error instanceof Refusal) return failure(error.status, error.code, error.message);
  if (error instanceof TrackFormatError) return failure(400, 'invalid_track', error.message);
  if (error instanceof HTTPException && error.status < 500) {
    return failure(
      error.status,
      'invalid_request',
      'The body must be valid JSON, sent as application/json.',
    );
  }

  log.error({ err: error }, 'A request failed');
  return failure(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

function failure(status: ContentfulStatusCode, code: string, message: string): Failure {
  return { status, error: { code, message } };
}
