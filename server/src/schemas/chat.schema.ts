import { z } from '@hono/zod-openapi';

export const chatSchema = z
  .object({ groupId: z.string(), lastSeq: z.int(), readSeq: z.int(), unread: z.int() })
  .openapi('Chat');

export const readMarkSchema = z.object({ readSeq: z.int().min(0) });

export type Chat = z.infer<typeof chatSchema>;
