import { z } from '@hono/zod-openapi';
import {
  ACTIVITY_TYPES,
  groupFieldsSchema,
  groupRoleSchema,
  latitudeSchema,
  longitudeSchema,
} from '@wayfellow/core';
import { numberAndIdCursorSchema, numberCursorSchema, pageOf } from './common.schema';

const groupShape = {
  id: z.string(),
  name: z.string(),
  description: z.string(),
  visibility: groupFieldsSchema.shape.visibility,
  homeLat: z.number(),
  homeLng: z.number(),
  ownerId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  memberCount: z.int(),
  myRole: groupRoleSchema.nullable(),
  wasRemoved: z.boolean().describe('The caller needs a newer invite to come back'),
};

export const groupSchema = z.object(groupShape).openapi('Group');

export const nearbyGroupSchema = z
  .object({ ...groupShape, distanceM: z.number() })
  .openapi('NearbyGroup');

export const newGroupSchema = groupFieldsSchema.extend({
  description: groupFieldsSchema.shape.description.default(''),
});

/** Coercion would read a blank as zero, which is a real place. */
const degreesText = z.string().trim().min(1).transform(Number);

export const nearbyQuery = z.object({
  lat: degreesText.pipe(latitudeSchema),
  lng: degreesText.pipe(longitudeSchema),
  cursor: numberAndIdCursorSchema.transform(([distanceM, id]) => ({ distanceM, id })).optional(),
});

export const memberSchema = z
  .object({
    userId: z.string(),
    displayName: z.string().nullable(),
    role: groupRoleSchema,
    joinedAt: z.iso.datetime(),
  })
  .openapi('Member');

export const leaderboardQuery = z.object({
  week: z.enum(['this', 'last']).default('this'),
  type: z.enum(ACTIVITY_TYPES).optional(),
  cursor: numberCursorSchema.optional(),
});

const leaderboardRowSchema = z
  .object({
    userId: z.string(),
    displayName: z.string().nullable(),
    distanceM: z.number(),
    rank: z.int(),
  })
  .openapi('LeaderboardRow');

export const leaderboardSchema = pageOf(leaderboardRowSchema).extend({
  week: z.iso.date().describe("The week's Monday"),
  totalDistanceM: z.number(),
  me: leaderboardRowSchema,
});

export type Group = z.infer<typeof groupSchema>;
export type NearbyGroup = z.infer<typeof nearbyGroupSchema>;
export type Member = z.infer<typeof memberSchema>;
export type LeaderboardQuery = z.infer<typeof leaderboardQuery>;
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;
