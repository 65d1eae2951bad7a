import { z } from '@hono/zod-openapi';
import { routeNameSchema } from '@wayfellow/core';
import { idSchema } from './common.schema';

export const routeSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    polyline: z.string(),
    distanceM: z.number(),
    createdAt: z.iso.datetime(),
    sourceSessionId: z.string().nullable().describe('The session that it was saved from'),
  })
  .openapi('Route');

export const routeViewSchema = routeSchema
  .omit({ sourceSessionId: true })
  .extend({
    pieces: z.array(z.string()).describe('All that the reader may see. `polyline` is the longest.'),
    whole: z.boolean().describe('False where the ends are hidden'),
  })
  .openapi('RouteView');

export const routeEditSchema = z.object({ name: routeNameSchema });

export const routeUploadSchema = routeEditSchema.extend({
  polyline: z.string(),
  sourceSessionId: idSchema.nullish(),
});

export type Route = z.infer<typeof routeSchema>;
export type RouteView = z.infer<typeof routeViewSchema>;
export type RouteUpload = z.infer<typeof routeUploadSchema>;
