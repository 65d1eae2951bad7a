import { MAX_SESSION_MS } from '@wayfellow/core';
import type { RecordingProgress } from './recording';

/** The time between two pauses, in epoch milliseconds. `to` is null while it goes on. */
interface Stretch {
  from: number;
  to: number | null;
}

/** When a recording ran. Fixes are matched to it by timestamp, however late they arrive. */
export interface Timeline {
  startedAt: number;
  stretches: Stretch[];
  endedBy: 'user' | 'timeLimit' | null;
  /** How far the phone's clock has fallen behind these times, by being set back. */
  clockLagMs: number;
}

export function startTimeline(now: number): Timeline {
  return { startedAt: now, stretches: [{ from: now, to: null }], endedBy: null, clockLagMs: 0 };
}

export function stateOf({ stretches, endedBy }: Timeline): RecordingProgress['state'] {
  if (endedBy) return 'finished';
  return stretches.at(-1)?.to === null ? 'recording' : 'paused';
}

function timeLimitOf({ startedAt }: Timeline): number {
  return startedAt + MAX_SESSION_MS;
}

export function pauseAt(timeline: Timeline, now: number): Timeline {
  const stretches = timeline.stretches.map(({ from, to }) => ({
    from,
    // The phone's clock can be set back during a run.
    to: to ?? Math.max(from, now),
  }));
  return { ...timeline, stretches };
}

export function resumeAt(timeline: Timeline, now: number): Timeline {
  if (stateOf(timeline) !== 'paused') return timeline;
  const from = Math.max(now, timeline.stretches.at(-1)?.to ?? now);
  return { ...timeline, stretches: [...timeline.stretches, { from, to: null }] };
}

export function finishAt(timeline: Timeline, now: number): Timeline {
  return { ...pauseAt(timeline, now), endedBy: timeline.endedBy ?? 'user' };
}

export function applyTimeLimit(timeline: Timeline, now: number): Timeline {
  if (timeline.endedBy || now < timeLimitOf(timeline)) return timeline;
  return { ...pauseAt(timeline, timeLimitOf(timeline)), endedBy: 'timeLimit' };
}

/** The index of the stretch that holds an instant, or -1. */
export function stretchAt(timeline: Timeline, t: number): number {
  const limit = timeLimitOf(timeline);
  return timeline.stretches.findIndex(({ from, to }) => from <= t && t <= (to ?? limit));
}

/** A recording that was left to run out of time ends at its last fix. */
export function endOf(timeline: Timeline, lastFixAt: number): number | null {
  if (timeline.endedBy === 'timeLimit') return lastFixAt;
  return timeline.endedBy ? (timeline.stretches.at(-1)?.to ?? null) : null;
}

export function unpausedSecondsAt({ stretches }: Timeline, instant: number): number {
  const lengthsMs = stretches.map(({ from, to }) => Math.min(to ?? instant, instant) - from);
  return Math.floor(lengthsMs.reduce((sum, ms) => sum + Math.max(ms, 0), 0) / 1000);
}
