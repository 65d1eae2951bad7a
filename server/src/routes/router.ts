import { OpenAPIHono, type z } from '@hono/zod-openapi';
import { invalidRequest } from '../lib/invalid-request';
import { authenticate } from '../middleware/authenticate';
import type { AppEnv } from '../middleware/env';
import { refusalSchema } from '../schemas/common.schema';

interface Json<Schema> {
  content: { 'application/json': { schema: Schema } };
}

type Replies<Schema> = {
  200: Json<Schema> & { description: string };
};

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) throw invalidRequest(result.error);
    },
  });
}

/** Spread into a route that needs a token. Its handler then has `c.var.user`. */
export const signedIn = { middleware: authenticate, security: [{ token: [] }] };

export function jsonBody<Schema extends z.ZodType>(
  schema: Schema,
): Json<Schema> & { required: true } {
  // Unless it is required, a request without a body skips validation.
  return { ...json(schema), required: true };
}

/** Refusals are thrown, so they are in the OpenAPI document but not in the handler's type. */
export function replies<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): Replies<Schema> {
  const refusals = { default: { description: 'A refusal', ...json(refusalSchema) } };
  return { ...refusals, 200: { description, ...json(schema) } };
}

function json<Schema>(schema: Schema): Json<Schema> {
  return { content: { 'application/json': { schema } } };
}
