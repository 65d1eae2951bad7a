import { z } from '@hono/zod-openapi';
import { idSchema } from './common.schema';
import { messageDraftSchema } from './message.schema';

export const authFrameSchema = z.object({
  type: z.literal('auth'),
  data: z.object({ token: z.string() }),
});

/** What a phone may send after `auth`. */
export const requestFrameSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('heartbeat') }),
    z.object({
      type: z.literal('message.send'),
      data: messageDraftSchema.safeExtend({ groupId: idSchema }),
    }),
    z.object({
      type: z.enum(['event.watch', 'event.unwatch']),
      data: z.object({ eventId: idSchema }),
    }),
  ],
  'A frame is JSON with a known type, and its data.',
);

/** As much of a `message.send` as it takes to refuse it by its client id. */
export const refusableMessageSchema = z.object({
  type: z.literal('message.send'),
  data: z.object({ clientId: z.string() }),
});

export type RequestFrame = z.infer<typeof requestFrameSchema>;
