import { decodeLine, runOnRoute } from '@wayfellow/core';
import type { ActivityType, RouteRun } from '@wayfellow/core';
import {
  putRouteRun,
  ROUTE_RUNS,
  selectBestRun,
  selectRouteTimes,
  selectUntimedSessionIds,
} from '@/database/route-runs.table';
import type { RouteTime } from '@/database/route-runs.table';
import type { AccountBase } from '../account-base';
import type { Sessions } from '../sessions.service';
import type { Routes } from './routes.service';

/** The mover's times on their routes, worked out on the phone once for each session. */
export interface RouteTimes {
  untimedSessionIds(routeId: string): string[];
  /** Times those sessions. One that came from another phone needs the network. */
  update(routeId: string): Promise<void>;
  fastest(routeId: string, type: ActivityType, limit: number): RouteTime[];
  bestRun(routeId: string, type: ActivityType): RouteRun | null;
}

export function createRouteTimes(
  { database }: AccountBase,
  routes: Routes,
  sessions: Sessions,
): RouteTimes {
  return {
    untimedSessionIds: (routeId) => selectUntimedSessionIds(database, routeId),
    async update(routeId) {
      const polyline = routes.polyline(routeId);
      if (polyline === null) return;
      const line = decodeLine(polyline);
      const sourceId = routes.find(routeId)?.sourceSessionId;
      for (const sessionId of selectUntimedSessionIds(database, routeId)) {
        const track = await sessions.track(sessionId);
        const run = runOnRoute(line, track, { isSource: sessionId === sourceId });
        database.write(ROUTE_RUNS, () => putRouteRun(database, routeId, sessionId, run));
      }
    },
    fastest: (routeId, type, limit) => selectRouteTimes(database, routeId, type, limit),
    bestRun: (routeId, type) => selectBestRun(database, routeId, type),
  };
}
