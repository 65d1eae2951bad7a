import { z } from '@hono/zod-openapi';
import { messageTextSchema } from '@wayfellow/core';
import { idSchema } from './common.schema';

const attachedRouteSchema = z.object({
  name: z.string(),
  distanceM: z.number().describe('Of the part that the group sees'),
  whole: z.boolean(),
  thumbnail: z.array(z.string()).describe('That part in a few points, as encoded polylines'),
});

export const messageSchema = z
  .object({
    id: z.string(),
    groupId: z.string(),
    seq: z.int().describe("Counts the group's messages from 1, with no gaps"),
    clientId: z.string(),
    authorId: z.string().nullable().describe('Null once the account is deleted'),
    authorName: z.string().nullable(),
    text: z.string(),
    routeId: z.string().nullable(),
    route: attachedRouteSchema.nullable(),
    routeDeleted: z.boolean().describe('It had a route, which its owner has deleted'),
    sentAt: z.iso.datetime(),
    hidden: z.boolean().describe('Staff have hidden it, so it comes without text or route'),
    blocked: z.boolean().describe('I have blocked its author, so it comes without text or route'),
  })
  .openapi('Message');

/** Made by the phone, so that a request which it sends again takes effect once. */
export const clientIdSchema = z
  .string()
  .regex(/^[!-~]{1,64}$/, 'A client id is 1 to 64 ASCII characters, with no spaces.');

export const messageDraftSchema = z
  .object({
    clientId: clientIdSchema,
    text: messageTextSchema,
    routeId: idSchema.nullish(),
    wholeRoute: z.boolean().default(false),
  })
  .refine(({ text, routeId }) => text || routeId, 'A message needs some text or a route.');

export interface MessageRange {
  after?: number;
  before?: number;
}

const seqSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'must be a whole number')
  .transform(Number);

export const messageQuerySchema = z.object({
  after: seqSchema.optional(),
  before: seqSchema.optional(),
  cursor: z
    .string()
    .regex(/^(after|before)_\d{1,15}$/, 'must be as the last page gave it')
    .transform((text): MessageRange => {
      const [side, seq] = text.split('_');
      return side === 'after' ? { after: Number(seq) } : { before: Number(seq) };
    })
    .optional(),
});

export type MessageDraft = z.infer<typeof messageDraftSchema>;
export type Message = z.infer<typeof messageSchema>;
