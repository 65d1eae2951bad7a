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
});

export interface StepDay extends z.infer<typeof stepCountSchema> {
  date: string;
}

/** A day keeps its first goal. Two sources count the same steps, so the larger count stands. */
export function mergeStepDay(stored: StepDay | undefined, reported: StepDay): StepDay {
  return stored ? { ...stored, steps: Math.max(stored.steps, reported.steps) } : reported;
}

export function meetsStepGoal({ steps, stepGoal }: StepDay): boolean {
  return steps >= stepGoal;
}
