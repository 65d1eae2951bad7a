import { millisecondsInWeek } from 'date-fns/constants';
import type { ActivityType } from '../activity';
import type { SessionFigures } from '../session/summary';
import { type ChallengeTerms, weeklyQuotas } from './terms';

export interface ChallengeSession extends Pick<SessionFigures, 'distanceM' | 'unrankedReason'> {
  type: ActivityType;
  startedAt: string;
  endedAt: string;
  /** Personal best: its fastest time over the target, or null if it is shorter. */
  effortSeconds: number | null;
}

export interface ChallengeProgress {
  /** By kind: metres, sessions within their week's quota, or the fastest seconds (0 for none). */
  value: number;
  /** From 0 to 1, and 1 only when complete. */
  share: number;
  /** The end of the session that reached the target. */
  completedAt: string | null;
  /** Consistency: the sessions that counted in each week. A week that is left out had none. */
  weekCounts: number[];
  /** Personal best: the best from before the start, if there is one. */
  secondsToBeat: number | null;
}

export const NO_CHALLENGE_PROGRESS: ChallengeProgress = {
  value: 0,
  share: 0,
  completedAt: null,
  weekCounts: [],
  secondsToBeat: null,
};

export function countsForChallenge(
  terms: ChallengeTerms,
  session: Omit<ChallengeSession, 'effortSeconds'>,
): boolean {
  return (
    session.type === terms.activityType &&
    session.unrankedReason === null &&
    Date.parse(session.startedAt) >= Date.parse(terms.startAt) &&
    Date.parse(session.endedAt) <= Date.parse(terms.deadline)
  );
}

/** Takes one mover's sessions in any order, and leaves out those that don't count. */
export function challengeProgress(
  terms: ChallengeTerms,
  sessions: readonly ChallengeSession[],
  secondsToBeat: number | null,
): ChallengeProgress {
  const counted = sessions
    .filter((session) => countsForChallenge(terms, session))
    .sort((a, b) => Date.parse(a.endedAt) - Date.parse(b.endedAt));

  switch (terms.kind) {
    case 'distance':
      return distanceProgress(terms, counted);
    case 'consistency':
      return consistencyProgress(terms, counted);
    case 'personalBest':
      return personalBestProgress(counted, secondsToBeat);
  }
}

function distanceProgress(terms: ChallengeTerms, sessions: ChallengeSession[]): ChallengeProgress {
  // Sessions are measured in whole metres, and a target typed in miles isn't.
  const targetM = Math.floor(terms.targetValue);
  let value = 0;
  let completedAt: string | null = null;
  for (const { distanceM, endedAt } of sessions) {
    value += distanceM;
    if (value >= targetM) completedAt ??= endedAt;
  }
  return { ...NO_CHALLENGE_PROGRESS, value, share: Math.min(value / targetM, 1), completedAt };
}

function consistencyProgress(
  terms: ChallengeTerms,
  sessions: ChallengeSession[],
): ChallengeProgress {
  const quotas = weeklyQuotas(terms);
  const needed = quotas.reduce((sum, quota) => sum + quota);
  const weekCounts = quotas.map(() => 0);
  let value = 0;
  let completedAt: string | null = null;
  for (const { startedAt, endedAt } of sessions) {
    const week = challengeWeekAt(terms, Date.parse(startedAt));
    const count = weekCounts[week] ?? 0;
    if (count >= (quotas[week] ?? 0)) continue;

    weekCounts[week] = count + 1;
    value += 1;
    if (value === needed) completedAt = endedAt;
  }
  return { ...NO_CHALLENGE_PROGRESS, value, share: value / needed, completedAt, weekCounts };
}

function personalBestProgress(
  sessions: ChallengeSession[],
  secondsToBeat: number | null,
): ChallengeProgress {
  const attempts = sessions.flatMap(({ effortSeconds: seconds, endedAt }) =>
    seconds === null ? [] : [{ seconds, endedAt }],
  );
  if (attempts.length === 0) return { ...NO_CHALLENGE_PROGRESS, secondsToBeat };

  const slowestWin = secondsToBeat === null ? Infinity : secondsToBeat - 1;
  const value = Math.min(...attempts.map(({ seconds }) => seconds));
  return {
    ...NO_CHALLENGE_PROGRESS,
    value,
    share: Math.min(slowestWin / value, 1),
    completedAt: attempts.find(({ seconds }) => seconds <= slowestWin)?.endedAt ?? null,
    secondsToBeat,
  };
}

/** Which seven-day block an instant is in, from 0. */
export function challengeWeekAt({ startAt }: ChallengeTerms, epochMs: number): number {
  return Math.floor((epochMs - Date.parse(startAt)) / millisecondsInWeek);
}
