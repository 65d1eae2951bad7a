import { z } from '@hono/zod-openapi';
import {
  ACTIVITY_TYPES,
  disqualificationReasonSchema,
  EVENT_STATES,
  eventDistanceSchema,
  eventNameSchema,
  lineOfText,
  MAX_DISPLAY_NAME_LENGTH,
  MISS_REASONS,
} from '@wayfellow/core';
import {
  dateSchema,
  instantCursorSchema,
  instantSchema,
  numberAndIdCursorSchema,
  pageOf,
} from './common.schema';

export const eventDraftSchema = z.object({
  name: eventNameSchema,
  date: dateSchema,
  activityType: z.enum(ACTIVITY_TYPES),
  distanceM: eventDistanceSchema,
  liveStart: instantSchema,
  liveEnd: instantSchema,
});

export const eventEditSchema = eventDraftSchema
  .extend({ registrationOpen: z.boolean().describe('Opening it publishes a draft') })
  .partial();

export const eventListQuery = z.object({
  list: z
    .enum(['current', 'upcoming', 'live', 'finished', 'entered', 'organised'])
    .default('current'),
  cursor: instantCursorSchema.optional(),
});

const registrationSchema = z.object({
  registeredAt: z.iso.datetime(),
  resultSeconds: z.int().nullable(),
  resultDistanceM: z.number().nullable().describe('The whole distance of the session that counts'),
  disqualifiedReason: z.string().nullable(),
});

const eventFactsSchema = z.object({
  id: z.string(),
  organiserId: z.string().nullable().describe('Null once the account is deleted'),
  name: z.string(),
  date: z.iso.date(),
  activityType: z.enum(ACTIVITY_TYPES),
  distanceM: z.number(),
  liveStart: z.iso.datetime(),
  liveEnd: z.iso.datetime(),
  state: z.enum(EVENT_STATES),
  registrationOpen: z.boolean().describe('Whether someone can register right now'),
});

export const eventSchema = eventFactsSchema
  .extend({
    organiserName: z.string().nullable(),
    entrantCount: z.int(),
    canManage: z.boolean(),
    registration: registrationSchema.extend({ rank: z.int().nullable() }).nullable(),
  })
  .openapi('Event');

const attemptSchema = z.object({
  sessionId: z.string(),
  type: z.enum(ACTIVITY_TYPES),
  startedAt: z.iso.datetime(),
  distanceM: z.number(),
  resultSeconds: z.int().nullable(),
  missReason: z.enum(MISS_REASONS).nullable().describe("Why the session didn't count"),
});

export const eventDetailSchema = eventSchema.extend({
  attempts: z.array(attemptSchema).describe('My sessions in or near the window, newest first'),
});

export const entrantQuery = z.object({
  name: lineOfText('Name', 0, MAX_DISPLAY_NAME_LENGTH).default('').describe('A part of the name'),
  cursor: instantCursorSchema.optional(),
});

export const entrantSchema = registrationSchema
  .extend({ eventId: z.string(), userId: z.string(), displayName: z.string().nullable() })
  .openapi('Entrant');

export const disqualificationSchema = z.object({ reason: disqualificationReasonSchema });

const boardCursorSchema = numberAndIdCursorSchema.transform(([resultSeconds, userId]) => ({
  resultSeconds,
  userId,
}));

export const eventBoardQuery = z.object({ cursor: boardCursorSchema.optional() });

const finisherSchema = z
  .object({
    userId: z.string(),
    displayName: z.string().nullable(),
    resultSeconds: z.int(),
    rank: z.int(),
  })
  .openapi('Finisher');

export const eventBoardSchema = pageOf(finisherSchema).extend({
  me: finisherSchema.nullable().describe('My row, whichever page it is on'),
  finisherCount: z.int(),
  state: z.enum(EVENT_STATES),
  provisional: z.boolean(),
  finalAt: z.iso.datetime(),
});

export type EventDraft = z.infer<typeof eventDraftSchema>;
export type EventEdit = z.infer<typeof eventEditSchema>;
export type EventListQuery = z.infer<typeof eventListQuery>;
/** What is the same for everyone who looks at an event. */
export type EventFacts = z.infer<typeof eventFactsSchema>;
export type EventView = z.infer<typeof eventSchema>;
export type EventDetail = z.infer<typeof eventDetailSchema>;
export type JudgedAttempt = z.infer<typeof attemptSchema>;
export type Entrant = z.infer<typeof entrantSchema>;
export type EntrantQuery = z.infer<typeof entrantQuery>;
export type Finisher = z.infer<typeof finisherSchema>;
export type EventBoard = z.infer<typeof eventBoardSchema>;
