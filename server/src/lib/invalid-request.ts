import type { ZodError, ZodType } from 'zod';
import { Refusal } from './refusal';

/** Our own rules refuse in a full sentence. Zod's stock messages need the field's name. */
export function invalidRequest({ issues: [issue] }: ZodError): Refusal {
  const { path = [], message = 'The request is not valid.' } = issue ?? {};
  const standsAlone = message.endsWith('.') || path.length === 0;
  return new Refusal(
    400,
    'invalid_request',
    standsAlone ? message : `${path.join('.')}: ${message}`,
  );
}

/** For input that no route has checked against this schema. */
export function parseOrRefuse<Parsed>(schema: ZodType<Parsed>, input: unknown): Parsed {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidRequest(result.error);
  return result.data;
}
