import * as z from 'zod';
import { stepGoalSchema } from '../input/fields';

/** Well above what anyone has covered on foot in 24 hours. */
const MAX_STEPS_A_DAY = 500_000;

export const stepCountSchema = z.object({
  steps: z
    .int(`A day has from 0 to ${MAX_STEPS_A_DAY.toLocaleString('en')} steps.`)
    .min(0)
    .max(MAX_STEPS_A_DAY),
  stepGoal: stepGoalSchema,
  goalChanges: z.int32('The number of goal changes must be 0 or more.').min(0).default(0),
});

export interface StepDay {
  date: string;
  steps: number;
  stepGoal: number;
}

export interface StepReport extends StepDay {
  /** How often the mover changed their goal on that day. */
  goalChanges: number;
}

/**
 * Two sources count the same steps, so the larger count stands. A day keeps its goal unless the
 * mover changed it on that day, so a phone that fills in last week can't give it today's goal.
 */
export function mergeStepDay(stored: StepReport | undefined, reported: StepReport): StepReport {
  if (!stored) return reported;
  const { date, stepGoal, goalChanges } =
    reported.goalChanges > stored.goalChanges ? reported : stored;
  return { date, steps: Math.max(stored.steps, reported.steps), stepGoal, goalChanges };
}

export function meetsStepGoal({ steps, stepGoal }: StepDay): boolean {
  return steps >= stepGoal;
}
