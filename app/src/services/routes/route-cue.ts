import type { RouteStanding } from '@wayfellow/core';

type RouteCue = 'offRoute' | 'notReached' | 'onRoute' | 'finished' | 'newBest';

/** What is worth saying about a change of standing. */
export function cueBetween(before: RouteStanding, now: RouteStanding): RouteCue | null {
  if (now.stage === 'completed') {
    if (before.stage === 'completed') return null;
    return (now.secondsBehind ?? 0) < 0 ? 'newBest' : 'finished';
  }
  if (now.isOffRoute === before.isOffRoute) return null;
  if (!now.isOffRoute) return 'onRoute';
  return now.stage === 'approaching' ? 'notReached' : 'offRoute';
}
