import { z } from '@hono/zod-openapi';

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

export type Message = z.infer<typeof messageSchema>;
