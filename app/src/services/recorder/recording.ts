import type { ActivityType, Fix, LiveLine } from '@wayfellow/core';

export type GpsSignal = 'searching' | 'weak' | 'good';

/** What a recording was started on, if anything. */
export interface Aim {
  routeId: string | null;
  workoutId: string | null;
  eventId: string | null;
}

/** Where a recording has got to. Instants are epoch milliseconds. */
export interface RecordingProgress extends Aim {
  id: string;
  type: ActivityType;
  weightKg: number | null;
  state: 'recording' | 'paused' | 'finished';
  startedAt: number;
  endedAt: number | null;
  unpausedSeconds: number;
  distanceM: number;
  movingSeconds: number;
  elevGainM: number;
  calories: number;
  /** The speed just now, or null while paused or without a signal. */
  speedMps: number | null;
  lastFix: Fix | null;
  signal: GpsSignal;
  canSave: boolean;
  /** It was ended by the 12-hour stop, not by the user. */
  reachedTimeLimit: boolean;
  /** The newest part is held in memory until there is room for it. */
  isStorageFull: boolean;
}

/** What a screen shows: the progress, with the thinned line so far and its newest part. */
export interface Recording extends RecordingProgress {
  lines: LiveLine['history'];
  tail: LiveLine['tail'];
}
