import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import { ACTIVITY_TYPES } from '../activity';
import { CHALLENGE_KINDS, CHALLENGE_SCOPES, type ChallengeKind } from './terms';

const MIN_TARGET_M = 100;
const MAX_TARGET_M = 20_000_000;
/** For one session, which lasts 12 hours at most. */
const MAX_EFFORT_M = 500_000;
const MAX_SESSIONS_A_WEEK = 21;
const MAX_WEEKS = 52;
/** A leap year, and the rest of the deadline's day. */
const MAX_CHALLENGE_MS = 367 * millisecondsInDay;

const TARGET_RULES: Record<ChallengeKind, { allows(target: number): boolean; message: string }> = {
  distance: {
    allows: (target) => target >= MIN_TARGET_M && target <= MAX_TARGET_M,
    message: 'Enter a target from 0.1 to 20,000 km (0.07 to 12,427 mi).',
  },
  consistency: {
    allows: (target) => Number.isInteger(target) && target >= 1 && target <= MAX_SESSIONS_A_WEEK,
    message: `Enter a whole number of sessions a week, from 1 to ${MAX_SESSIONS_A_WEEK}.`,
  },
  personalBest: {
    allows: (target) => target >= MIN_TARGET_M && target <= MAX_EFFORT_M,
    message: 'Enter a distance for one session, from 0.1 to 500 km (0.07 to 310 mi).',
  },
};

/** A form may ask for a number of weeks in place of a deadline. */
export const challengeWeeksSchema = z
  .int(`Enter a whole number of weeks, from 1 to ${MAX_WEEKS}.`)
  .min(1)
  .max(MAX_WEEKS);

/** The rules that hold at any time. A form uses `challengeDraftSchemaAt`. */
export const challengeDraftSchema = z
  .object({
    scope: z.enum(CHALLENGE_SCOPES, 'Choose a solo or a group challenge.'),
    groupId: z.uuid().toLowerCase().nullish(),
    kind: z.enum(CHALLENGE_KINDS, 'Choose distance, consistency or a personal best.'),
    activityType: z.enum(ACTIVITY_TYPES, 'Choose run, walk or ride.'),
    targetValue: z.number('Enter the target as a number above zero.'),
    startAt: z.iso.datetime({ offset: true, error: 'Choose when it starts.' }).nullish(),
    deadline: z.iso.datetime({ offset: true, error: 'Choose a deadline.' }),
  })
  .refine(({ scope, groupId }) => (scope === 'group') === Boolean(groupId), {
    path: ['groupId'],
    error: 'A group challenge needs a group, and a solo one has none.',
  })
  .superRefine(({ kind, targetValue }, context) => {
    const { allows, message } = TARGET_RULES[kind];
    if (!allows(targetValue)) context.addIssue({ code: 'custom', path: ['targetValue'], message });
  });

export type ChallengeDraft = z.infer<typeof challengeDraftSchema>;

/** Every rule, for a challenge that is set at `now`. Without a `startAt`, it starts then. */
export function challengeDraftSchemaAt(now: number): typeof challengeDraftSchema {
  return challengeDraftSchema.superRefine(({ startAt, deadline }, context) => {
    const message = deadlineFault(now, startAt ? Date.parse(startAt) : now, Date.parse(deadline));
    if (message) context.addIssue({ code: 'custom', path: ['deadline'], message });
  });
}

function deadlineFault(now: number, startMs: number, deadlineMs: number): string | null {
  if (deadlineMs <= now) return 'That deadline has passed. Choose one in the future.';
  if (deadlineMs <= startMs) return 'The deadline must come after the start.';
  if (deadlineMs - now > MAX_CHALLENGE_MS) return 'Choose a deadline within a year from now.';
  if (deadlineMs - startMs > MAX_CHALLENGE_MS) return 'A challenge lasts a year at most.';
  return null;
}
