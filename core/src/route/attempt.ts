import { firstIndexReaching } from '../session/progress';

/** The clock runs from this far after the start to this far before the finish. */
export const GATE_M = 25;

/** Gaining this much more route than ground in one step is more than cutting a corner. */
const LEAP_M = 50;
const PASSING_EVERY_M = 20;

/** How far a mover has come along a route, and how they got there. */
export interface Attempt {
  fromM: number;
  alongM: number;
  /** Unpaused, since `fromM`. */
  seconds: number;
  /** Route since `fromM` that they weren't seen on. */
  missedM: number;
  /** Route since `fromM` that took no time: passed in a pause, or saved by a shortcut. */
  untimedM: number;
  before: Attempt | null;
}

/** What happened between two fixes on the route. */
export interface Step {
  /** In a straight line. */
  groundM: number;
  seconds: number;
  /** They paused or left the route in between, or the receiver jumped. */
  wasAway: boolean;
}

/** A completed run on a route. */
export interface RouteRun {
  /** Whole seconds. */
  seconds: number;
  /** The time so far at places along the route, in order. */
  passings: { distanceM: number; seconds: number }[];
}

/** Being at the start, or further back than where it began, begins the attempt again. */
export function extendAttempt(before: Attempt | null, alongM: number, step: Step): Attempt {
  if (!before || alongM <= Math.max(before.fromM, GATE_M)) {
    return { fromM: alongM, alongM, seconds: 0, missedM: 0, untimedM: 0, before: null };
  }
  const attempt = { ...before, alongM, seconds: before.seconds + step.seconds, before };
  const gainedM = alongM - before.alongM;
  if (!step.wasAway && Math.abs(gainedM) - step.groundM <= LEAP_M) return attempt;

  const atOwnPaceM = before.seconds > 0 ? (step.seconds * timedM(before)) / before.seconds : 0;
  const earnedM = Math.max(0, Math.min(gainedM, atOwnPaceM));
  return {
    ...attempt,
    missedM: Math.max(0, before.missedM + gainedM),
    untimedM: before.untimedM + gainedM - earnedM,
  };
}

/** The run that an attempt has become, if it is complete. What wasn't timed goes at its mean pace. */
export function completedRun(
  attempt: Attempt,
  lengthM: number,
  leastShare: number,
): RouteRun | null {
  const uncoveredM = Math.max(0, attempt.fromM - GATE_M) + attempt.missedM;
  const isComplete =
    attempt.alongM >= lengthM - GATE_M && lengthM - uncoveredM >= lengthM * leastShare;
  if (!isComplete || timedM(attempt) <= 0) return null;

  const secondsPerM = attempt.seconds / timedM(attempt);
  const passings = [{ distanceM: lengthM, seconds: lengthM * secondsPerM }];
  let nextM = lengthM;
  for (let at: Attempt | null = attempt; at; at = at.before) {
    if (nextM - at.alongM < PASSING_EVERY_M) continue;
    const seconds = at.seconds + (at.fromM + at.untimedM) * secondsPerM;
    passings.push({ distanceM: toTenths(at.alongM), seconds: toTenths(seconds) });
    nextM = at.alongM;
  }
  return { seconds: Math.round(lengthM * secondsPerM), passings: passings.reverse() };
}

/** Against the same part of another run. Negative is ahead. */
export function secondsBehind(attempt: Attempt, best: RouteRun, lengthM: number): number {
  const bestSeconds = secondsAt(best, attempt.alongM) - secondsAt(best, attempt.fromM);
  const ownSeconds = attempt.seconds + (attempt.untimedM * best.seconds) / lengthM;
  // Adding zero turns -0 into 0.
  return Math.round(ownSeconds - bestSeconds) + 0;
}

function secondsAt({ passings, seconds }: RouteRun, distanceM: number): number {
  const index = firstIndexReaching(passings, distanceM);
  const from = passings[index - 1] ?? { distanceM: 0, seconds: 0 };
  const to = passings[index];
  if (!to) return seconds;
  const legM = to.distanceM - from.distanceM;
  const share = legM > 0 ? (distanceM - from.distanceM) / legM : 0;
  return from.seconds + share * (to.seconds - from.seconds);
}

function timedM({ fromM, alongM, untimedM }: Attempt): number {
  return alongM - fromM - untimedM;
}

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}
