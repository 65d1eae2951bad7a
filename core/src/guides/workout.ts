import type { WorkoutStep } from './guide';

/** The most steps that one round of a repeat is looked for in. */
const LONGEST_ROUND = 6;

/** A step that began at a known second of the recording. Later steps are timed from it. */
export interface StepAnchor {
  index: number;
  atSeconds: number;
}

export const WORKOUT_START: StepAnchor = { index: 0, atSeconds: 0 };

export interface StepPosition {
  /** The number of steps, once the workout is over. */
  index: number;
  elapsedSeconds: number;
  /** Null in an open step, and once the workout is over. */
  remainingSeconds: number | null;
}

/** Where a workout is after so many unpaused seconds of its recording. */
export function stepAt(steps: WorkoutStep[], anchor: StepAnchor, seconds: number): StepPosition {
  let { index } = anchor;
  // The phone's clock can be set back during a run.
  let elapsedSeconds = Math.max(0, seconds - anchor.atSeconds);
  for (const step of steps.slice(index)) {
    if (step.seconds === undefined) break;
    if (elapsedSeconds < step.seconds) {
      return { index, elapsedSeconds, remainingSeconds: step.seconds - elapsedSeconds };
    }
    elapsedSeconds -= step.seconds;
    index += 1;
  }
  return { index, elapsedSeconds, remainingSeconds: null };
}

export function skipStep(steps: WorkoutStep[], anchor: StepAnchor, seconds: number): StepAnchor {
  const { index } = stepAt(steps, anchor, seconds);
  return { index: Math.min(index + 1, steps.length), atSeconds: seconds };
}

/** The length of a workout, without its open steps. */
export function timedSeconds(steps: WorkoutStep[]): number {
  return steps.reduce((sum, { seconds = 0 }) => sum + seconds, 0);
}

export interface StepBlock {
  rounds: number;
  steps: WorkoutStep[];
}

/** Folds steps that repeat back to back into one block. Any other step is a block of its own. */
export function foldRepeats(steps: WorkoutStep[]): StepBlock[] {
  if (steps.length === 0) return [];
  const block = leadingRepeat(steps) ?? { rounds: 1, steps: steps.slice(0, 1) };
  return [block, ...foldRepeats(steps.slice(block.rounds * block.steps.length))];
}

function leadingRepeat(steps: WorkoutStep[]): StepBlock | null {
  for (let length = 1; length <= LONGEST_ROUND; length++) {
    const firstOdd = steps.findIndex((step, index) => !isSameStep(step, steps[index % length]));
    const rounds = Math.floor((firstOdd < 0 ? steps.length : firstOdd) / length);
    if (rounds > 1) return { rounds, steps: steps.slice(0, length) };
  }
  return null;
}

function isSameStep(step: WorkoutStep, other: WorkoutStep | undefined): boolean {
  return step.label === other?.label && step.seconds === other.seconds;
}
