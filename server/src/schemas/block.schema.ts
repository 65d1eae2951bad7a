import { z } from '@hono/zod-openapi';

export const blockSchema = z
  .object({ userId: z.string(), displayName: z.string().nullable(), blockedAt: z.iso.datetime() })
  .openapi('Block');

export type Block = z.infer<typeof blockSchema>;
