import type { Fix } from '@wayfellow/core';

export type LocationAccess =
  'unasked' | 'denied' | 'approximate' | 'switchedOff' | 'whileInUse' | 'always';

/** Receives each batch of fixes, whether or not a screen is mounted. */
export type FixHandler = (fixes: Fix[]) => void;

export interface LocationTracker {
  access(): Promise<LocationAccess>;
  askWhileInUse(): Promise<LocationAccess>;
  askAlways(): Promise<LocationAccess>;
  /** A quick, rough position, or null where the phone can't tell. */
  roughPosition(): Promise<{ lat: number; lng: number } | null>;
  /** Starts the location task, or revives it. Android shows the notice while it runs. */
  start(notice: { title: string; body: string }): Promise<void>;
  /** Does nothing when the task isn't running. */
  stop(): Promise<void>;
}
