import { challengeRemainder, type ChallengeRemainder } from '@wayfellow/core';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Challenge } from '@/stores/challenges.store';

export type Standing = ChallengeRemainder | { kind: 'cancelled' } | { kind: 'beforeJoining' };

/** Where I stand. A group's challenge can be completed though I missed it. */
export function standingIn(challenge: Challenge, now: number): Standing {
  if (challenge.state === 'cancelled') return { kind: 'cancelled' };
  if (!challenge.takesPart) return { kind: 'beforeJoining' };

  // The server's word that it has ended holds, whatever this phone's clock says.
  const at = challenge.state === 'active' ? now : Date.parse(challenge.deadline);
  return challengeRemainder(challenge, challenge.progress, at);
}

/** In the largest unit that fits, rounded down, so that nobody counts on time they don't have. */
export function timeLeft(
  deadline: string,
  now: number,
): { unit: 'days' | 'hours' | 'minutes'; count: number } {
  const ms = Date.parse(deadline) - now;
  if (ms >= millisecondsInDay) return { unit: 'days', count: Math.floor(ms / millisecondsInDay) };
  if (ms >= millisecondsInHour) {
    return { unit: 'hours', count: Math.floor(ms / millisecondsInHour) };
  }
  return { unit: 'minutes', count: Math.max(1, Math.floor(ms / millisecondsInMinute)) };
}
