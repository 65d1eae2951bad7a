import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { type ChallengeProgress, challengeWeekAt } from './progress';
import { type ChallengeTerms, weeklyQuotas } from './terms';

/** Weeks are numbered from 1, and instants are epoch milliseconds. */
export type ChallengeRemainder =
  | { kind: 'done' }
  | { kind: 'outOfTime' }
  | { kind: 'distance'; distanceM: number; dailyM: number }
  | { kind: 'sessions'; sessions: number; week: number; weeks: number; from: number; until: number }
  | { kind: 'missedWeek'; week: number }
  | { kind: 'effort'; distanceM: number; secondsToBeat: number | null };

/** What it still takes to finish. */
export function challengeRemainder(
  terms: ChallengeTerms,
  progress: ChallengeProgress,
  now: number,
): ChallengeRemainder {
  if (progress.completedAt) return { kind: 'done' };
  if (now >= Date.parse(terms.deadline)) return { kind: 'outOfTime' };

  switch (terms.kind) {
    case 'distance':
      return distanceLeft(terms, progress, now);
    case 'consistency':
      return sessionsLeft(terms, progress, now);
    case 'personalBest':
      return {
        kind: 'effort',
        distanceM: terms.targetValue,
        secondsToBeat: progress.secondsToBeat,
      };
  }
}

function distanceLeft(
  { targetValue, startAt, deadline }: ChallengeTerms,
  { value }: ChallengeProgress,
  now: number,
): ChallengeRemainder {
  const msLeft = Date.parse(deadline) - Math.max(now, Date.parse(startAt));
  const distanceM = targetValue - value;
  return { kind: 'distance', distanceM, dailyM: distanceM / Math.ceil(msLeft / millisecondsInDay) };
}

/** Speaks of the first week that is short of its quota, which may not have begun. */
function sessionsLeft(
  terms: ChallengeTerms,
  { weekCounts }: ChallengeProgress,
  now: number,
): ChallengeRemainder {
  const shortfalls = weeklyQuotas(terms).map((quota, index) => quota - (weekCounts[index] ?? 0));
  const index = shortfalls.findIndex((sessions) => sessions > 0);
  const week = index + 1;
  if (index < challengeWeekAt(terms, now)) return { kind: 'missedWeek', week };

  const from = Date.parse(terms.startAt) + index * millisecondsInWeek;
  const until = Math.min(from + millisecondsInWeek, Date.parse(terms.deadline));
  const sessions = shortfalls[index] ?? 0;
  return { kind: 'sessions', sessions, week, weeks: shortfalls.length, from, until };
}
