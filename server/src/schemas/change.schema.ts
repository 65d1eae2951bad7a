import { z } from '@hono/zod-openapi';
import { stepDaySchema } from './habit.schema';
import { routeSchema } from './route.schema';
import { sessionSchema } from './session.schema';

const revision = z.int();

export const changeSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('session'), revision, session: sessionSchema }),
    z.object({ kind: z.literal('sessionDeleted'), revision, id: z.string() }),
    z.object({ kind: z.literal('route'), revision, route: routeSchema }),
    z.object({ kind: z.literal('routeDeleted'), revision, id: z.string() }),
    z.object({ kind: z.literal('stepDay'), revision, stepDay: stepDaySchema }),
  ])
  .openapi('Change');

export type Change = z.infer<typeof changeSchema>;
