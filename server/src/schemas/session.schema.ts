import { z } from '@hono/zod-openapi';
import {
  ACTIVITY_TYPES,
  EFFORT_NAMES,
  sessionTitleSchema,
  UNRANKED_REASONS,
  weightKgSchema,
} from '@wayfellow/core';
import { dateSchema, idSchema, instantSchema } from './common.schema';

const segmentsSchema = z.array(
  z
    .object({
      polyline: z.string().describe('An encoded polyline with six decimals'),
      offsetsMs: z.array(z.number()).describe('For each point, its time after startedAt'),
      altitudesM: z.array(z.number().nullable()),
    })
    .openapi('Segment'),
);

export const sessionUploadSchema = z.object({
  type: z.enum(ACTIVITY_TYPES),
  startedAt: instantSchema,
  endedAt: instantSchema,
  localDate: dateSchema,
  title: sessionTitleSchema.optional(),
  weightKg: weightKgSchema.nullish().describe("Left out, the profile's weight; null, the default"),
  routeId: idSchema.nullish(),
  segments: segmentsSchema,
});

export const sessionSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(ACTIVITY_TYPES),
    title: z.string().nullable(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    localDate: z.iso.date(),
    weightKg: z.number().nullable(),
    routeId: z.string().nullable(),
    distanceM: z.number(),
    movingSeconds: z.int(),
    elevGainM: z.number(),
    calories: z.int(),
    unrankedReason: z.enum(UNRANKED_REASONS).nullable(),
    bestEfforts: z.partialRecord(z.enum(EFFORT_NAMES), z.number()).describe('Seconds'),
    thumbnail: z.array(z.string()).describe('The track in a few points, as encoded polylines'),
  })
  .openapi('Session');

export const sessionWithTrackSchema = sessionSchema.extend({ segments: segmentsSchema });

export const sessionEditSchema = z.object({ title: sessionTitleSchema });

export type Session = z.infer<typeof sessionSchema>;
export type SessionUpload = z.infer<typeof sessionUploadSchema>;
