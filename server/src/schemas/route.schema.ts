import { z } from '@hono/zod-openapi';
import { routeNameSchema } from '@wayfellow/core';

export const routeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    polyline: z.string(),
    distanceM: z.number(),
    createdAt: z.iso.datetime(),
  })
  .openapi('Route');

export const routeViewSchema = routeSchema
  .extend({
    pieces: z.array(z.string()).describe('All that the reader may see. `polyline` is the longest.'),
    whole: z.boolean().describe('False where the ends are hidden'),
  })
  .openapi('RouteView');

export const routeEditSchema = z.object({ name: routeNameSchema });

export const routeUploadSchema = routeEditSchema.extend({ polyline: z.string() });

export type Route = z.infer<typeof routeSchema>;
export type RouteView = z.infer<typeof routeViewSchema>;
export type RouteUpload = z.infer<typeof routeUploadSchema>;
