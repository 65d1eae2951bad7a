import { millisecondsInDay } from 'date-fns/constants';
import type { ActivityType } from '../activity';
import { EFFORT_DISTANCES_M, EFFORT_NAMES, type EffortName } from '../session/efforts';

export const CHALLENGE_SCOPES = ['solo', 'group'] as const;

export const CHALLENGE_KINDS = ['distance', 'consistency', 'personalBest'] as const;
export type ChallengeKind = (typeof CHALLENGE_KINDS)[number];

export const CHALLENGE_STATES = ['active', 'completed', 'failed', 'cancelled'] as const;
export type ChallengeState = (typeof CHALLENGE_STATES)[number];

export interface ChallengeTerms {
  kind: ChallengeKind;
  activityType: ActivityType;
  /** By kind: metres in all, sessions a week, or the metres to cover faster than before. */
  targetValue: number;
  startAt: string;
  deadline: string;
}

/** Worked out, never stored, so that a late sync or a deletion turns a result either way. */
export function challengeStateAt(
  now: number,
  challenge: { deadline: string; cancelledAt: string | null },
  isReached: boolean,
): ChallengeState {
  if (challenge.cancelledAt) return 'cancelled';
  if (now < Date.parse(challenge.deadline)) return 'active';
  return isReached ? 'completed' : 'failed';
}

/** The record distance that is within a metre of this one. */
export function effortAt(distanceM: number): EffortName | undefined {
  return EFFORT_NAMES.find((name) => Math.abs(EFFORT_DISTANCES_M[name] - distanceM) < 1);
}

/**
 * The sessions that each seven-day block of a consistency challenge asks for. Days left over after
 * the last whole week ask for their share, rounded down.
 */
export function weeklyQuotas({ targetValue, startAt, deadline }: ChallengeTerms): number[] {
  const days = Math.ceil((Date.parse(deadline) - Date.parse(startAt)) / millisecondsInDay);
  if (days < 7) return [targetValue];

  const wholeWeeks = Array.from({ length: Math.floor(days / 7) }, () => targetValue);
  const leftOver = Math.floor((targetValue * (days % 7)) / 7);
  return leftOver > 0 ? [...wholeWeeks, leftOver] : wholeWeeks;
}
