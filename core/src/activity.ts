export const ACTIVITY_TYPES = ['run', 'walk', 'ride'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];
