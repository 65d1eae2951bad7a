import type { Unsubscribe } from './device';

/** Why an Android phone has no daily totals to give, so that only watched steps are counted. */
export const PARTIAL_ACCESS = ['healthMissing', 'healthUnshared', 'healthEmpty'] as const;

export type StepAccess =
  'noSensor' | 'unasked' | 'denied' | (typeof PARTIAL_ACCESS)[number] | 'allDay';

export interface StepCounter {
  access(): Promise<StepAccess>;
  ask(): Promise<void>;
  /** Opens the page where access that was refused can be given. */
  openSettings(): Promise<void>;
  /** The phone's own total for a local date in the last week. It needs `allDay` access. */
  totalOn(date: string): Promise<number>;
  /** How long a step takes to show in `totalOn`. */
  totalLagMs: number;
  /** Reports a count that starts again with each watch. It is silent while the app is behind. */
  watch(listener: (stepsSoFar: number) => void): Unsubscribe;
}
