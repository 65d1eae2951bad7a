import type { Measurement } from '../meter/measurement';
import { progressAt } from '../session/progress';

/** A kilometre or mile that was passed longer ago than this is old news. */
const FRESH_FOR_MS = 30_000;

export interface SplitCue {
  /** Whole kilometres or miles so far. */
  count: number;
  /** The moving time of the last of them, and of them all. */
  splitSeconds: number;
  totalSeconds: number;
}

/** The last whole kilometre or mile of a track, if it was passed just now. */
export function freshSplit(measurement: Measurement, splitM: number, now: number): SplitCue | null {
  const count = Math.floor(measurement.distanceM / splitM);
  const end = progressAt(measurement.points, count * splitM);
  if (count === 0 || now - end.t > FRESH_FOR_MS) return null;

  const start = progressAt(measurement.points, (count - 1) * splitM);
  return {
    count,
    splitSeconds: Math.round(end.movingSeconds - start.movingSeconds),
    totalSeconds: Math.round(end.movingSeconds),
  };
}
