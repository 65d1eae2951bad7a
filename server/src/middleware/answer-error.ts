import type { Context } from 'hono';
import { explainError } from '../lib/explain-error';
import type { AppEnv } from './env';

export function answerError(thrown: Error, c: Context<AppEnv>): Response {
  const { status, error } = explainError(thrown, c.var.backend.log);
  return c.json({ error }, status);
}
