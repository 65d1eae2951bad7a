import * as z from 'zod';
import { guideIdSchema, MAX_PLAN_WEEKS, MAX_WEEK_WORKOUTS } from './guide';
import type { TrainingPlan } from './guide';

/** Both count from 1. An edit to one week of a plan leaves the places in the others as they were. */
const placeSchema = z.object({
  week: z.int().min(1).max(MAX_PLAN_WEEKS),
  slot: z.int().min(1).max(MAX_WEEK_WORKOUTS),
});

export const planProgressSchema = z.object({
  planId: guideIdSchema,
  /** Whatever is before this place and isn't done was skipped. */
  from: placeSchema,
  done: z.array(placeSchema).max(MAX_PLAN_WEEKS * MAX_WEEK_WORKOUTS),
});

export type PlanPlace = z.infer<typeof placeSchema>;
export type PlanProgress = z.infer<typeof planProgressSchema>;

export interface PlanEntry {
  place: PlanPlace;
  workoutId: string;
  status: 'done' | 'skipped' | 'next' | 'ahead';
}

export function beginPlan(planId: string): PlanProgress {
  return { planId, from: { week: 1, slot: 1 }, done: [] };
}

/** A plan's workouts in order. Without progress, all are ahead. */
export function planEntries(plan: TrainingPlan, progress: PlanProgress | null): PlanEntry[] {
  const entries = plan.weeks.flatMap(({ week, workoutIds }) =>
    workoutIds.map((workoutId, index): PlanEntry => {
      const place = { week, slot: index + 1 };
      return { place, workoutId, status: progress ? statusAt(place, progress) : 'ahead' };
    }),
  );
  const next = entries.find(({ status }) => status === 'ahead');
  if (progress && next) next.status = 'next';
  return entries;
}

/** The week's workouts may be done in any order. One from another week changes nothing. */
export function tickOff(
  plan: TrainingPlan,
  progress: PlanProgress,
  workoutId: string,
): PlanProgress {
  const toDo = planEntries(plan, progress).filter(
    ({ status }) => status === 'next' || status === 'ahead',
  );
  const thisWeek = toDo.filter(({ place }) => place.week === toDo[0]?.place.week);
  const match = thisWeek.find((entry) => entry.workoutId === workoutId);
  return match ? { ...progress, done: [...progress.done, match.place] } : progress;
}

/** Makes a place the next one. Going back to one that is done repeats the plan from there. */
export function continueFrom(progress: PlanProgress, from: PlanPlace): PlanProgress {
  const isRepeat = statusAt(from, progress) === 'done';
  const done = progress.done.filter((place) => !isRepeat || compare(place, from) < 0);
  return { ...progress, from, done };
}

function statusAt(place: PlanPlace, { from, done }: PlanProgress): PlanEntry['status'] {
  if (done.some((other) => compare(other, place) === 0)) return 'done';
  return compare(place, from) < 0 ? 'skipped' : 'ahead';
}

function compare(a: PlanPlace, b: PlanPlace): number {
  return a.week - b.week || a.slot - b.slot;
}
