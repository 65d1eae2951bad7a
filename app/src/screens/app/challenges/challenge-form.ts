import {
  ACTIVITY_TYPES,
  CHALLENGE_KINDS,
  challengeDraftSchemaAt,
  challengeWeeksSchema,
  distanceToM,
  EFFORT_DISTANCES_M,
  parseDecimal,
} from '@wayfellow/core';
import type { ActivityType, ChallengeDraft, ChallengeKind, Units } from '@wayfellow/core';
import { addDays } from 'date-fns/addDays';
import { millisecondsInWeek } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

export const CUSTOM_DISTANCE = 'custom';

/** What each template puts in the target's field. A personal best starts on a usual distance. */
export const TEMPLATE_TARGETS: Record<ChallengeKind, string> = {
  distance: '50',
  consistency: '3',
  personalBest: '',
};
const TEMPLATE_WEEKS = 4;

/** In kilometres or miles. */
const USUAL_RIDES: Record<Units, number[]> = {
  metric: [10, 20, 40, 50, 100],
  imperial: [5, 10, 25, 50, 100],
};

/** "1,500" is one and a half to some and fifteen hundred to others. "42,195" is no such doubt. */
const LIKE_THOUSANDS = /^\s*[1-9]\d?[.,]\d\d0\s*$/;

const typedSchema = z.object({
  kind: z.enum(CHALLENGE_KINDS),
  activityType: z.enum(ACTIVITY_TYPES),
  targetValue: z.string(),
  /** For a personal best: metres, or CUSTOM_DISTANCE to use the typed target. */
  usualDistance: z.string(),
  weeks: z.string(),
  deadline: z.date(),
});

export type TypedChallenge = z.infer<typeof typedSchema>;

export function templateFor(kind: ChallengeKind, now: number): TypedChallenge {
  return {
    kind,
    activityType: 'run',
    targetValue: TEMPLATE_TARGETS[kind],
    usualDistance: String(EFFORT_DISTANCES_M.fiveKm),
    weeks: String(TEMPLATE_WEEKS),
    deadline: addDays(now, 7 * TEMPLATE_WEEKS),
  };
}

export function usualDistancesM(activityType: ActivityType, units: Units): number[] {
  if (activityType !== 'ride') return Object.values(EFFORT_DISTANCES_M);
  return USUAL_RIDES[units].map((distance) => distanceToM(units, distance));
}

/** Turns what was typed into a draft, which the server's own rules then check. */
export function challengeFormSchema(
  units: Units,
  now: number,
  groupId?: string,
): z.ZodType<ChallengeDraft, TypedChallenge> {
  return typedSchema
    .refine((typed) => !isDistanceTyped(typed) || !LIKE_THOUSANDS.test(typed.targetValue), {
      path: ['targetValue'],
      error: 'That could be read two ways. Write it like 1500, or like 1.5.',
    })
    .superRefine(({ kind, weeks }, context) => {
      const fault = challengeWeeksSchema.safeParse(parseDecimal(weeks)).error?.issues[0];
      if (kind === 'consistency' && fault) {
        context.addIssue({ code: 'custom', path: ['weeks'], message: fault.message });
      }
    })
    .transform((typed): ChallengeDraft => ({
      scope: groupId === undefined ? 'solo' : 'group',
      groupId,
      kind: typed.kind,
      activityType: typed.activityType,
      targetValue: targetOf(typed, units),
      ...periodOf(typed, now),
    }))
    .pipe(challengeDraftSchemaAt(now));
}

export function isDistanceTyped(typed: Pick<TypedChallenge, 'kind' | 'usualDistance'>): boolean {
  const { kind, usualDistance } = typed;
  return kind === 'distance' || (kind === 'personalBest' && usualDistance === CUSTOM_DISTANCE);
}

function targetOf(typed: TypedChallenge, units: Units): number {
  const amount = parseDecimal(typed.targetValue) ?? NaN;
  if (typed.kind === 'consistency') return amount;
  return isDistanceTyped(typed) ? distanceToM(units, amount) : Number(typed.usualDistance);
}

function periodOf(
  { kind, weeks, deadline }: TypedChallenge,
  now: number,
): Pick<ChallengeDraft, 'startAt' | 'deadline'> {
  if (kind !== 'consistency') return { deadline: endOfDay(deadline).toISOString() };

  // Starting at midnight makes each week seven whole days, so none turns over in mid-afternoon.
  const start = startOfDay(now);
  const lengthMs = Number(parseDecimal(weeks)) * millisecondsInWeek;
  const lastInstant = new Date(start.getTime() + lengthMs - 1);
  return { startAt: start.toISOString(), deadline: lastInstant.toISOString() };
}
