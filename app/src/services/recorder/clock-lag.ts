import type { Fix } from '@wayfellow/core';
import type { Timeline } from './timeline';

/** A smaller step back can't be told from the delay of a batch of fixes. */
const SMALLEST_SET_BACK_MS = 15_000;
const FIX_INTERVAL_MS = 1000;

function latestInstantOf({ stretches, startedAt }: Timeline, lastFixAt: number): number {
  const stretch = stretches.at(-1);
  return Math.max(lastFixAt, stretch?.to ?? stretch?.from ?? startedAt);
}

/** Where the phone's clock has been set back, the recording's time goes on from where it was. */
export function allowForSetBack(
  timeline: Timeline,
  lastFixAt: number,
  phoneNow: number,
  newFixes: Fix[],
): Timeline {
  const reached = latestInstantOf(timeline, lastFixAt);
  if (reached - (phoneNow + timeline.clockLagMs) < SMALLEST_SET_BACK_MS) return timeline;

  const earliestByNewClock = Math.min(phoneNow, ...newFixes.map(({ t }) => t));
  return { ...timeline, clockLagMs: Math.round(reached + FIX_INTERVAL_MS - earliestByNewClock) };
}

/** A clock that has been put right again needs no allowance. */
export function dropNeedlessLag(timeline: Timeline, lastFixAt: number, phoneNow: number): Timeline {
  const hasCaughtUp = phoneNow + FIX_INTERVAL_MS >= latestInstantOf(timeline, lastFixAt);
  return timeline.clockLagMs > 0 && hasCaughtUp ? { ...timeline, clockLagMs: 0 } : timeline;
}

/** A fix from the phone's future was stamped by the satellites, or before the clock was set. */
export function inRecordingTime(fix: Fix, { clockLagMs }: Timeline, phoneNow: number): Fix {
  return fix.t > phoneNow + FIX_INTERVAL_MS ? fix : { ...fix, t: fix.t + clockLagMs };
}
