import type { Measurement } from '../meter/measurement';
import { averageSpeedMps } from '../units';
import { progressAt } from './progress';

/** A shorter remainder would read 0.00, with a pace that is mostly noise. */
const SHORTEST_SPLIT_M = 10;

export interface Split {
  /** The split's own length. Only the last can be short. */
  distanceM: number;
  movingSeconds: number;
  speedMps: number;
}

export function splits({ points, distanceM: totalM }: Measurement, splitM: number): Split[] {
  const count = Math.floor((totalM - SHORTEST_SPLIT_M) / splitM) + 1;
  return Array.from({ length: count }, (_, index) => {
    const startM = index * splitM;
    const distanceM = Math.min(splitM, totalM - startM);
    const movingSeconds =
      progressAt(points, startM + distanceM).movingSeconds -
      progressAt(points, startM).movingSeconds;
    return { distanceM, movingSeconds, speedMps: averageSpeedMps({ distanceM, movingSeconds }) };
  });
}
