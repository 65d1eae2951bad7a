import type { CountedPoint, Measurement, Progress } from '../meter/measurement';
import { secondsBetween } from '../track/geo';
import { firstIndexReaching, progressAt } from './progress';

const DEFAULT_CHART_POINTS = 60;
/** Over less than this, speed is mostly the receiver's noise. */
const SHORTEST_STEP_M = 25;

/** The averages over one step of a session. All steps are equally long. */
export interface ChartPoint {
  /** Where the step ends. */
  distanceM: number;
  /** Always above zero, so it always has a pace. */
  speedMps: number;
  altM: number | null;
}

export function chartSeries(
  { points }: Measurement,
  maxPoints = DEFAULT_CHART_POINTS,
): ChartPoint[] {
  const totalM = points.at(-1)?.distanceM ?? 0;
  const count = Math.min(maxPoints, Math.round(totalM / SHORTEST_STEP_M));
  return Array.from({ length: count }, (_, index) => {
    const from = progressAt(points, (totalM * index) / count);
    const to = progressAt(points, (totalM * (index + 1)) / count);
    return {
      distanceM: to.distanceM,
      speedMps: stepSpeedMps(from, to),
      altM: meanAltitudeM(points, from, to),
    };
  });
}

/** A wait at a crossing is left out, but a step too slow to count as moving shows as it was. */
function stepSpeedMps(from: Progress, to: Progress): number {
  const stepM = to.distanceM - from.distanceM;
  const movingM = to.movingM - from.movingM;
  return movingM > stepM / 2
    ? movingM / (to.movingSeconds - from.movingSeconds)
    : stepM / secondsBetween(from, to);
}

function meanAltitudeM(
  points: readonly CountedPoint[],
  from: Progress,
  to: Progress,
): number | null {
  const altitudes = points
    .slice(firstIndexReaching(points, from.distanceM), firstIndexReaching(points, to.distanceM) + 1)
    .flatMap(({ altM }) => altM ?? []);
  if (altitudes.length === 0) return null;
  return altitudes.reduce((sum, altM) => sum + altM) / altitudes.length;
}
