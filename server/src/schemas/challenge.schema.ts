import { z } from '@hono/zod-openapi';
import {
  ACTIVITY_TYPES,
  CHALLENGE_KINDS,
  CHALLENGE_SCOPES,
  CHALLENGE_STATES,
} from '@wayfellow/core';
import { instantCursorSchema, pageOf } from './common.schema';

const progressSchema = z
  .object({
    value: z.number().describe('By kind: metres, sessions, or the fastest seconds (0 for none)'),
    share: z.number().describe('From 0 to 1'),
    completedAt: z.iso.datetime().nullable(),
    weekCounts: z.array(z.int()).describe('Consistency: sessions by week; one left out had none'),
    secondsToBeat: z.int().nullable().describe('Personal best: the best from before the start'),
  })
  .openapi('ChallengeProgress');

export const challengeSchema = z
  .object({
    id: z.string(),
    scope: z.enum(CHALLENGE_SCOPES),
    ownerId: z.string().nullable(),
    groupId: z.string().nullable(),
    groupName: z.string().nullable(),
    kind: z.enum(CHALLENGE_KINDS),
    activityType: z.enum(ACTIVITY_TYPES),
    targetValue: z.number(),
    startAt: z.iso.datetime(),
    deadline: z.iso.datetime(),
    cancelledAt: z.iso.datetime().nullable(),
    state: z.enum(CHALLENGE_STATES).describe('Completed at the deadline if anyone reached it'),
    takesPart: z.boolean().describe('False if I joined the group after it ended'),
    canCancel: z.boolean(),
    progress: progressSchema,
  })
  .openapi('Challenge');

export const challengeListQuery = z.object({
  show: z.enum(['active', 'ended']).default('active'),
  cursor: instantCursorSchema.optional(),
});

const participantSchema = z
  .object({
    userId: z.string(),
    displayName: z.string().nullable(),
    rank: z.int(),
    ...progressSchema.pick({ value: true, share: true, completedAt: true }).shape,
  })
  .openapi('ChallengeParticipant');

export const challengeBoardSchema = pageOf(participantSchema).extend({
  me: participantSchema.nullable(),
  participantCount: z.int(),
  completedCount: z.int(),
});

export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeListQuery = z.infer<typeof challengeListQuery>;
export type ChallengeBoard = z.infer<typeof challengeBoardSchema>;
export type Participant = z.infer<typeof participantSchema>;
