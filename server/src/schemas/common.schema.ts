import { z } from '@hono/zod-openapi';
import type { InstantCursor } from '../lib/page';

const BAD_CURSOR = 'Pass the cursor exactly as the last page gave it.';

function isInThisCentury(text: string): boolean {
  return text.startsWith('20');
}

/** Any UUID's shape will do, whatever version it claims. */
export const idSchema = z.guid().toLowerCase();

export const idParams = z.object({ id: idSchema });
export const idAndUserParams = idParams.extend({ userId: idSchema });

export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isInThisCentury, 'The year must be from 2000 to 2099')
  .transform((text) => new Date(text));

export const dateSchema = z.iso
  .date()
  .refine(isInThisCentury, 'The year must be from 2000 to 2099');

export const instantCursorSchema = z
  .string()
  .regex(/^\d{1,13}_[0-9a-f-]{36}$/, BAD_CURSOR)
  .transform((text): InstantCursor => ({ at: new Date(parseInt(text)), id: text.slice(-36) }));

export const numberCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, BAD_CURSOR)
  .transform(Number);

/** A place in a list that is ordered by a whole number, and then by id. */
export const numberAndIdCursorSchema = z
  .string()
  .transform((text) => text.split('_'))
  .pipe(z.tuple([numberCursorSchema, idSchema], BAD_CURSOR));

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const deletedSchema = z.object({ id: z.string() });

export const refusalSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .openapi('Refusal');
