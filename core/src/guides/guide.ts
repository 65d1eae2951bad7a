import * as z from 'zod';
import { ACTIVITY_TYPES } from '../activity';
import { lineOfText } from '../input/text';
import { MAX_SESSION_MS } from '../limits';

export const GUIDE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
const MAX_WORKOUT_STEPS = 200;
export const MAX_PLAN_WEEKS = 52;
export const MAX_WEEK_WORKOUTS = 14;

export const guideIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,60}$/, 'An id has only small letters, digits and hyphens.');

const cover = {
  id: guideIdSchema,
  title: lineOfText('Title', 1, 60),
  summary: lineOfText('Summary', 1, 400),
};

const training = {
  activityType: z.enum(ACTIVITY_TYPES, 'The activity type must be run, walk or ride.'),
  level: z.enum(GUIDE_LEVELS, 'The level must be beginner, intermediate or advanced.'),
};

const stepSchema = z.object({
  /** Shown, and spoken aloud. */
  label: lineOfText('A step', 1, 80),
  /** Without it, the step lasts until the mover skips it. */
  seconds: z
    .int('A step lasts from a second to 12 hours.')
    .min(1)
    .max(MAX_SESSION_MS / 1000)
    .optional(),
});

const guidedWorkoutSchema = z.object({
  kind: z.literal('workout'),
  ...cover,
  ...training,
  steps: z
    .array(stepSchema, `A workout has from 1 to ${MAX_WORKOUT_STEPS} steps.`)
    .min(1)
    .max(MAX_WORKOUT_STEPS),
});

const daySchema = z.object({
  day: z.int(),
  meals: z.array(lineOfText('A meal', 1, 200)).min(1, 'A day needs a meal.'),
});

const mealPlanSchema = z.object({
  kind: z.literal('mealPlan'),
  ...cover,
  days: z.array(daySchema).min(1, 'A meal plan needs a day.'),
});

const weekSchema = z.object({
  week: z.int().min(1).max(MAX_PLAN_WEEKS, `A plan has at most ${MAX_PLAN_WEEKS} weeks.`),
  focus: lineOfText('A week’s focus', 0, 200),
  /** In the order to do them. The same workout may come more than once. */
  workoutIds: z
    .array(z.string())
    .min(1, 'A week needs a workout.')
    .max(MAX_WEEK_WORKOUTS, `A week has at most ${MAX_WEEK_WORKOUTS} workouts.`),
});

const trainingPlanSchema = z.object({
  kind: z.literal('trainingPlan'),
  ...cover,
  ...training,
  weeks: z.array(weekSchema).min(1, 'A training plan needs a week.'),
});

export const guideSchema = z.discriminatedUnion('kind', [
  guidedWorkoutSchema,
  mealPlanSchema,
  trainingPlanSchema,
]);

export type Guide = z.infer<typeof guideSchema>;
export type GuidedWorkout = z.infer<typeof guidedWorkoutSchema>;
export type WorkoutStep = z.infer<typeof stepSchema>;
export type MealPlan = z.infer<typeof mealPlanSchema>;
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;

/** A meal as staff write it, "Lunch: Lentil soup", in its two parts. The name is optional. */
export function readMeal(meal: string): { name: string | null; food: string } {
  const [, name = null, food = meal] = /^(.{1,30}?): (.+)$/.exec(meal) ?? [];
  return { name, food };
}
