import type { ActivityType } from '../activity';
import { UNRANKED_REASONS, type UnrankedReason } from '../session/summary';
import { type EventState, type LiveWindow, resultsFinalAt } from './state';

export const MISS_REASONS = [
  'cancelled',
  'notRegistered',
  'wrongActivity',
  'startedEarly',
  'startedLate',
  ...UNRANKED_REASONS,
  'tooShort',
  'finishedLate',
  'syncedLate',
  'disqualified',
] as const;
export type MissReason = (typeof MISS_REASONS)[number];

/** An event as the API gives it to one user. */
export interface EventEntry extends LiveWindow {
  state: EventState;
  activityType: ActivityType;
  registration: { disqualifiedReason: string | null } | null;
}

/** A session, as far as an event cares. Instants are epoch milliseconds. */
export interface EventAttempt {
  type: ActivityType;
  unrankedReason: UnrankedReason | null;
  startedAt: number;
  /** What `instantAtDistance` gives for the event's distance. */
  reachedAt: number | null;
  /** When the server got the session. For one that still awaits sync, now. */
  syncedAt: number;
}

export type EventVerdict =
  { resultSeconds: number; missReason: null } | { resultSeconds: null; missReason: MissReason };

/** A session's result in an event, pauses included, or the first reason why it has none. */
export function judgeAttempt(event: EventEntry, attempt: EventAttempt): EventVerdict {
  const { startedAt, reachedAt } = attempt;
  const liveEnd = Date.parse(event.liveEnd);

  if (event.state === 'cancelled') return miss('cancelled');
  if (!event.registration) return miss('notRegistered');
  if (attempt.type !== event.activityType) return miss('wrongActivity');
  if (startedAt < Date.parse(event.liveStart)) return miss('startedEarly');
  if (startedAt > liveEnd) return miss('startedLate');
  if (attempt.unrankedReason) return miss(attempt.unrankedReason);
  if (reachedAt === null) return miss('tooShort');
  if (reachedAt > liveEnd) return miss('finishedLate');
  if (attempt.syncedAt >= resultsFinalAt(event)) return miss('syncedLate');
  if (event.registration.disqualifiedReason !== null) return miss('disqualified');
  return { resultSeconds: Math.round((reachedAt - startedAt) / 1000), missReason: null };
}

function miss(missReason: MissReason): EventVerdict {
  return { resultSeconds: null, missReason };
}
