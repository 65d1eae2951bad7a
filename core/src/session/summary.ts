import { ACTIVITY_RULES } from '../activity';
import type { ActivityType } from '../activity';
import { DEFAULT_WEIGHT_KG, MIN_SESSION_M, MIN_SESSION_SECONDS } from '../limits';
import { linesToDraw } from '../meter/lines';
import type { Measurement, Totals } from '../meter/measurement';
import { outlineOf } from '../track/thin';
import { encodeLine } from '../track/wire';
import { averageSpeedMps, speedIn } from '../units';
import { bestEfforts, EFFORT_DISTANCES_M, fastestSeconds } from './efforts';
import type { BestEfforts } from './efforts';

/** 2:10, just inside the world record. */
const FASTEST_KM_ON_FOOT_SECONDS = 130;
/** Enough that sprints with rests aren't one impossible kilometre, too little to hide a drive. */
const PAUSE_ALLOWANCE_SECONDS = 5;
const FASTEST_RIDE_KMH = 60;
/** Enough for 25 laps of a track to stay round. */
export const MAX_THUMBNAIL_POINTS = 300;

export const UNRANKED_REASONS = ['tooFastOnFoot', 'tooFastRide'] as const;
export type UnrankedReason = (typeof UNRANKED_REASONS)[number];

export interface SessionFigures extends Totals {
  calories: number;
  unrankedReason: UnrankedReason | null;
  bestEfforts: BestEfforts;
  /** An encoded polyline for each line. */
  thumbnail: string[];
}

export function summariseSession(
  type: ActivityType,
  measurement: Measurement,
  weightKg?: number | null,
): SessionFigures {
  const { distanceM, movingSeconds, elevGainM } = measurement;
  const unrankedReason = unrankedReasonOf(type, measurement);
  return {
    distanceM,
    movingSeconds,
    elevGainM,
    calories: estimateCalories(type, movingSeconds, weightKg),
    unrankedReason,
    bestEfforts: unrankedReason ? {} : bestEfforts(measurement),
    thumbnail: outlineOf(linesToDraw(measurement, MAX_THUMBNAIL_POINTS)).map(encodeLine),
  };
}

export function estimateCalories(
  type: ActivityType,
  movingSeconds: number,
  weightKg?: number | null,
): number {
  const hours = movingSeconds / 3600;
  return Math.round(ACTIVITY_RULES[type].met * (weightKg ?? DEFAULT_WEIGHT_KG) * hours);
}

export function isLongEnough(session: { unpausedSeconds: number; distanceM: number }): boolean {
  return session.unpausedSeconds >= MIN_SESSION_SECONDS && session.distanceM >= MIN_SESSION_M;
}

export function unrankedReasonOf(
  type: ActivityType,
  measurement: Measurement,
): UnrankedReason | null {
  if (type === 'ride') return isTooFastForARide(measurement) ? 'tooFastRide' : null;
  return isTooFastOnFoot(measurement) ? 'tooFastOnFoot' : null;
}

function isTooFastOnFoot(measurement: Measurement): boolean {
  const seconds = fastestSeconds(measurement, EFFORT_DISTANCES_M.km, PAUSE_ALLOWANCE_SECONDS);
  return seconds !== null && seconds < FASTEST_KM_ON_FOOT_SECONDS;
}

/** Pushing the bike at a crawl adds distance but no moving time, so that distance is left out. */
function isTooFastForARide({ points, movingSeconds }: Measurement): boolean {
  const speedMps = averageSpeedMps({ distanceM: points.at(-1)?.movingM ?? 0, movingSeconds });
  return speedIn('metric', speedMps) > FASTEST_RIDE_KMH;
}
