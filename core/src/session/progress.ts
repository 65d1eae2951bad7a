import type { Measurement, Progress } from '../meter/measurement';

const NO_PROGRESS: Progress = { t: 0, distanceM: 0, movingSeconds: 0, movingM: 0 };

/** When a session first reached a distance, in epoch milliseconds, or null if it never did. */
export function instantAtDistance(measurement: Measurement, distanceM: number): number | null {
  if (!covers(measurement, distanceM)) return null;
  return Math.round(progressAt(measurement.points, distanceM).t);
}

/** To the whole metre, like the session's own distance. */
export function covers(measurement: Measurement, distanceM: number): boolean {
  return distanceM >= 1 && measurement.distanceM >= Math.floor(distanceM);
}

/** The progress on first reaching a distance, or the track's whole distance if that is less. */
export function progressAt(points: readonly Progress[], distanceM: number): Progress {
  const reachedM = Math.min(distanceM, points.at(-1)?.distanceM ?? 0);
  const index = firstIndexReaching(points, reachedM);
  const to = points[index] ?? NO_PROGRESS;
  return interpolate(points[index - 1] ?? to, to, reachedM);
}

export function firstIndexReaching(
  points: readonly { distanceM: number }[],
  distanceM: number,
): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((points[middle] ?? NO_PROGRESS).distanceM < distanceM) low = middle + 1;
    else high = middle;
  }
  return low;
}

function interpolate(from: Progress, to: Progress, distanceM: number): Progress {
  const legM = to.distanceM - from.distanceM;
  const share = legM > 0 ? (distanceM - from.distanceM) / legM : 0;
  return {
    t: from.t + share * (to.t - from.t),
    distanceM,
    movingSeconds: from.movingSeconds + share * (to.movingSeconds - from.movingSeconds),
    movingM: from.movingM + share * (to.movingM - from.movingM),
  };
}
