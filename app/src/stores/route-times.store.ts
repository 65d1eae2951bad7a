import { useQuery } from '@tanstack/react-query';
import { ACTIVITY_TYPES } from '@wayfellow/core';
import type { ActivityType, RouteStanding } from '@wayfellow/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ROUTE_RUNS } from '@/database/route-runs.table';
import type { RouteTime } from '@/database/route-runs.table';
import { SESSIONS } from '@/database/sessions.table';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';

const SESSIONS_ALONE = [SESSIONS];
const RUNS_AND_SESSIONS = [ROUTE_RUNS, SESSIONS];
const TIMES_OF_EACH_TYPE = 5;

interface MyRouteTimes {
  /** The activities that have a time, each fastest first. */
  rankings: { type: ActivityType; best: RouteTime; others: RouteTime[] }[];
  /** Of timing the sessions that are new on this route. */
  status: 'pending' | 'error' | 'success';
  retry(): void;
}

export function useRouteTimes(routeId: string): MyRouteTimes {
  const { routeTimes } = useAccount();

  const readUntimed = useCallback(
    () => routeTimes.untimedSessionIds(routeId),
    [routeTimes, routeId],
  );
  const untimedIds = useLocalQuery(SESSIONS_ALONE, readUntimed);
  const { status, refetch } = useQuery({
    queryKey: ['route-times', routeId, untimedIds],
    queryFn: () => routeTimes.update(routeId).then(() => null),
    // The times themselves are kept in SQLite.
    gcTime: 0,
    persister: undefined,
  });

  const readRankings = useCallback(
    () =>
      ACTIVITY_TYPES.flatMap((type) => {
        const [best, ...others] = routeTimes.fastest(routeId, type, TIMES_OF_EACH_TYPE);
        return best ? [{ type, best, others }] : [];
      }),
    [routeTimes, routeId],
  );
  return { rankings: useLocalQuery(RUNS_AND_SESSIONS, readRankings), status, retry: refetch };
}

/** Where the recording stands on its route. */
export function useRouteStanding(): RouteStanding | null {
  return useStore(useAccount().routeGuide.store, ({ standing }) => standing);
}
