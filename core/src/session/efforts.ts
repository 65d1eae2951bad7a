import type { Measurement } from '../meter/measurement';
import { secondsBetween } from '../track/geo';
import { DISTANCE_UNIT_M } from '../units';
import { covers } from './progress';

export const EFFORT_NAMES = ['km', 'mile', 'fiveKm', 'tenKm', 'half', 'marathon'] as const;
export type EffortName = (typeof EFFORT_NAMES)[number];

export const EFFORT_DISTANCES_M: Record<EffortName, number> = {
  km: DISTANCE_UNIT_M.metric,
  mile: DISTANCE_UNIT_M.imperial,
  fiveKm: 5000,
  tenKm: 10_000,
  half: 21_097.5,
  marathon: 42_195,
};

/** Whole seconds for each distance that the session covered. */
export type BestEfforts = Partial<Record<EffortName, number>>;

interface Mark {
  metres: number;
  seconds: number;
}

export function bestEfforts(measurement: Measurement): BestEfforts {
  const efforts: BestEfforts = {};
  for (const name of EFFORT_NAMES) {
    const seconds = fastestSeconds(measurement, EFFORT_DISTANCES_M[name]);
    if (seconds !== null) efforts[name] = seconds;
  }
  return efforts;
}

/**
 * The least time, in whole seconds, in which any part of a session covered a distance, or null if
 * the session is shorter. The clock runs through stops and pauses, so resting never buys a record;
 * `maxPauseSeconds` limits what each pause adds.
 */
export function fastestSeconds(
  measurement: Measurement,
  distanceM: number,
  maxPauseSeconds = Infinity,
): number | null {
  if (!covers(measurement, distanceM)) return null;
  const marks = marksOf(measurement, maxPauseSeconds);
  const spanM = Math.min(distanceM, marks.at(-1)?.metres ?? 0);
  if (spanM <= 0) return null;

  // The fastest span either ends at a mark or begins at one, which is to end at one in reverse.
  const reversed = marks.map(({ metres, seconds }) => ({ metres: -metres, seconds: -seconds }));
  reversed.reverse();
  return Math.round(Math.min(fastestToAMark(marks, spanM), fastestToAMark(reversed, spanM)));
}

function marksOf({ points }: Measurement, maxPauseSeconds: number): Mark[] {
  let [previous] = points;
  let seconds = 0;
  return points.map((point) => {
    const legSeconds = secondsBetween(previous ?? point, point);
    const isPause = previous?.stretch !== point.stretch;
    seconds += isPause ? Math.min(legSeconds, maxPauseSeconds) : legSeconds;
    previous = point;
    return { metres: point.distanceM, seconds };
  });
}

function fastestToAMark(marks: readonly Mark[], spanM: number): number {
  let fastest = Infinity;
  let startIndex = 0;
  for (const end of marks) {
    const startM = end.metres - spanM;
    while ((marks[startIndex + 1]?.metres ?? Infinity) <= startM) startIndex += 1;
    const before = marks[startIndex];
    const after = marks[startIndex + 1];
    if (!before || !after || startM < before.metres) continue;

    const share = (startM - before.metres) / (after.metres - before.metres);
    const startSeconds = before.seconds + share * (after.seconds - before.seconds);
    fastest = Math.min(fastest, end.seconds - startSeconds);
  }
  return fastest;
}
