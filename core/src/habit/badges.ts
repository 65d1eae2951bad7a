import type { ActivityType } from '../activity';

/** What a badge measures. A name that ends in M is in metres. */
export const BADGE_RULES = [
  'sessionCount',
  'totalDistanceM',
  'longestRunM',
  'longestWalkM',
  'longestRideM',
  'biggestClimbM',
  'streakDays',
  'stepsInADay',
] as const;
export type BadgeRule = (typeof BADGE_RULES)[number];

/** Where a mover stands on each rule. One that is left out counts as zero. */
export type BadgeFigures = Partial<Record<BadgeRule, number>>;

export const LONGEST_SESSION_RULE: Record<ActivityType, BadgeRule> = {
  run: 'longestRunM',
  walk: 'longestWalkM',
  ride: 'longestRideM',
};

/** In the order shown. Awards are stored by code, so a code never changes. */
export const BADGES = [
  { code: 'firstSession', title: 'Out the door', rule: 'sessionCount', target: 1 },
  { code: 'sessions10', title: 'Regular', rule: 'sessionCount', target: 10 },
  { code: 'sessions100', title: 'Old hand', rule: 'sessionCount', target: 100 },
  { code: 'streak3', title: 'On a roll', rule: 'streakDays', target: 3 },
  { code: 'streak7', title: 'Full week', rule: 'streakDays', target: 7 },
  { code: 'streak30', title: 'Rain or shine', rule: 'streakDays', target: 30 },
  { code: 'steps10k', title: 'Five figures', rule: 'stepsInADay', target: 10_000 },
  { code: 'steps20k', title: 'Worn soles', rule: 'stepsInADay', target: 20_000 },
  { code: 'walk5k', title: 'Stroller', rule: 'longestWalkM', target: 5000 },
  { code: 'walk15k', title: 'Rambler', rule: 'longestWalkM', target: 15_000 },
  { code: 'run5k', title: 'High five', rule: 'longestRunM', target: 5000 },
  { code: 'run10k', title: 'Perfect ten', rule: 'longestRunM', target: 10_000 },
  { code: 'runHalf', title: 'Half marathoner', rule: 'longestRunM', target: 21_097 },
  { code: 'runMarathon', title: 'Marathoner', rule: 'longestRunM', target: 42_195 },
  { code: 'ride20k', title: 'In the saddle', rule: 'longestRideM', target: 20_000 },
  { code: 'ride50k', title: 'Day tripper', rule: 'longestRideM', target: 50_000 },
  { code: 'ride100k', title: 'Century', rule: 'longestRideM', target: 100_000 },
  { code: 'climb200', title: 'Hill seeker', rule: 'biggestClimbM', target: 200 },
  { code: 'climb1000', title: 'Mountain goat', rule: 'biggestClimbM', target: 1000 },
  { code: 'total100k', title: 'Wayfarer', rule: 'totalDistanceM', target: 100_000 },
  { code: 'total1000k', title: 'Long hauler', rule: 'totalDistanceM', target: 1_000_000 },
] as const satisfies { code: string; title: string; rule: BadgeRule; target: number }[];

export type Badge = (typeof BADGES)[number];
export type BadgeCode = Badge['code'];

/** From zero to the badge's target. */
export function badgeProgress({ rule, target }: Badge, figures: BadgeFigures): number {
  return Math.min(figures[rule] ?? 0, target);
}

export function deservesBadge(badge: Badge, figures: BadgeFigures): boolean {
  return badgeProgress(badge, figures) === badge.target;
}
