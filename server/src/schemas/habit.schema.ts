import { z } from '@hono/zod-openapi';
import { BADGE_RULES, BADGES } from '@wayfellow/core';

export const stepDaySchema = z
  .object({ date: z.iso.date(), steps: z.int(), stepGoal: z.int(), goalChanges: z.int() })
  .openapi('StepDay');

export const streakSchema = z
  .object({ current: z.int(), longest: z.int(), lastActiveDate: z.iso.date().nullable() })
  .openapi('Streak');

export const badgeSchema = z
  .object({
    code: z.enum(BADGES.map(({ code }) => code)),
    title: z.string(),
    rule: z.enum(BADGE_RULES),
    ruleText: z.string().describe('In English and metric units'),
    target: z.number(),
    progress: z.number().describe('From 0 to the target'),
    earnedAt: z.iso.datetime().nullable().describe('Null while it is locked'),
  })
  .openapi('Badge');

export type UserBadge = z.infer<typeof badgeSchema>;
