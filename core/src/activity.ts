export const ACTIVITY_TYPES = ['run', 'walk', 'ride'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

interface ActivityRules {
  /** A fix that implies more than this is the receiver's mistake. */
  maxSpeedMps: number;
  /** Kilocalories for each kilogram and moving hour. */
  met: number;
  /** How long altitude is averaged over. A rider crosses a hill sooner. */
  altitudeWindowMs: number;
}

export const ACTIVITY_RULES: Record<ActivityType, ActivityRules> = {
  run: { maxSpeedMps: 12, met: 9.8, altitudeWindowMs: 90_000 },
  walk: { maxSpeedMps: 12, met: 3.5, altitudeWindowMs: 90_000 },
  ride: { maxSpeedMps: 25, met: 7.5, altitudeWindowMs: 30_000 },
};
