import type { Measurement } from '../meter/measurement';
import { secondsBetween } from '../track/geo';
import { simplifyInPieces } from '../track/thin';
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

/** The places where a session's pace changed: enough to time any distance without its track. */
export type PaceMarks = [metres: number, seconds: number][];

/** At each end of a span, so that its time is right to a second. */
const PACE_TOLERANCE_SECONDS = 0.4;

export function bestEfforts(measurement: Measurement): BestEfforts {
  const marks = marksOf(measurement, Infinity);
  const efforts: BestEfforts = {};
  for (const name of EFFORT_NAMES) {
    const distanceM = EFFORT_DISTANCES_M[name];
    if (covers(measurement, distanceM)) efforts[name] = fastestSpanSeconds(marks, distanceM);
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
  return fastestSpanSeconds(marksOf(measurement, maxPauseSeconds), distanceM);
}

export function paceMarksOf(measurement: Measurement): PaceMarks {
  const toTenths = (value: number): number => Math.round(value * 10) / 10;
  const curve = marksOf(measurement, Infinity).map((mark) => ({ x: mark.metres, y: mark.seconds }));
  const corners = simplifyInPieces(curve, PACE_TOLERANCE_SECONDS);
  return corners.map(({ x, y }) => [toTenths(x), toTenths(y)]);
}

/** As `fastestSeconds`, for a session that is known to cover the distance. */
export function fastestByPaceMarks(paceMarks: PaceMarks, distanceM: number): number {
  const marks = paceMarks.map(([metres, seconds]) => ({ metres, seconds }));
  return fastestSpanSeconds(marks, distanceM);
}

function marksOf({ points }: Measurement, maxPauseSeconds: number): Mark[] {
  let seconds = 0;
  return points.map((point, index) => {
    const previous = points[Math.max(0, index - 1)] ?? point;
    const legSeconds = secondsBetween(previous, point);
    const isPause = previous.stretch !== point.stretch;
    seconds += isPause ? Math.min(legSeconds, maxPauseSeconds) : legSeconds;
    return { metres: point.distanceM, seconds };
  });
}

/** Slides a span along the track. It is fastest at a place where one of its ends meets a mark. */
function fastestSpanSeconds(marks: readonly Mark[], distanceM: number): number {
  const spanM = Math.min(distanceM, marks.at(-1)?.metres ?? 0);
  let fastest = Infinity;
  let behind = 0;
  let ahead = 0;
  for (const mark of marks) {
    const startM = mark.metres - spanM;
    const endM = mark.metres + spanM;
    // Marks share a distance during a rest. A span begins at the last of them and ends at the first.
    while ((marks[behind + 1]?.metres ?? Infinity) <= startM) behind += 1;
    while ((marks[ahead + 1]?.metres ?? Infinity) < endM) ahead += 1;

    const startSeconds = secondsAt(startM, marks[behind], marks[behind + 1]);
    const endSeconds = secondsAt(endM, marks[ahead], marks[ahead + 1]);
    if (startSeconds !== null) fastest = Math.min(fastest, mark.seconds - startSeconds);
    if (endSeconds !== null) fastest = Math.min(fastest, endSeconds - mark.seconds);
  }
  return Math.round(fastest);
}

/** Null before the track's start and past its end. */
function secondsAt(metres: number, from: Mark | undefined, to: Mark | undefined): number | null {
  if (!from || !to || metres < from.metres) return null;
  const share = (metres - from.metres) / (to.metres - from.metres);
  return from.seconds + share * (to.seconds - from.seconds);
}
