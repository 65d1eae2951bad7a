import { z } from '@hono/zod-openapi';
import { displayNameSchema, stepGoalSchema, unitsSchema, weightKgSchema } from '@wayfellow/core';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const profileSchema = z
  .object({
    id: z.string(),
    contactType: z.enum(['email', 'phone']),
    contact: z.string(),
    verified: z.boolean(),
    displayName: z.string().nullable(),
    units: unitsSchema,
    weightKg: z.number().nullable(),
    stepGoal: z.int(),
    timeZone: z.string(),
    isOrganiser: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .openapi('User');

export const profileEditSchema = z
  .object({
    displayName: displayNameSchema,
    units: unitsSchema,
    weightKg: weightKgSchema.nullable(),
    stepGoal: stepGoalSchema,
    timeZone: z
      .string()
      .max(64)
      .refine(isTimeZone, 'The time zone must be one such as Europe/Berlin.'),
  })
  .partial();

export type User = z.infer<typeof profileSchema>;
export type ProfileEdit = z.infer<typeof profileEditSchema>;
