import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { decodeLine, MAX_LINE_POINTS, thinLines } from '@wayfellow/core';
import type { LatLng } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import type { InferResponseType } from 'hono/client';
import { useCallback } from 'react';
import { OUTBOX } from '@/database/outbox.table';
import { ROUTES } from '@/database/routes.table';
import type { SavedRoute } from '@/database/routes.table';
import type { ApiClient } from '@/services/api/api-client';
import { isApiFailure } from '@/services/api/api-error';
import { useAccount } from './account.store';
import { useLocalPages, useLocalQuery } from './local-query.store';

const LINES = [ROUTES];
const ROUTES_AND_SYNC_STATE = [ROUTES, OUTBOX];

export type SharedRoute = InferResponseType<ApiClient['routes'][':id']['$get'], 200>;

export function useRoutePages(): { rows: SavedRoute[]; loadMore: () => void } {
  return useLocalPages(ROUTES_AND_SYNC_STATE, useAccount().routes.page);
}

export function useNewestRoutes(count: number): SavedRoute[] {
  const { routes } = useAccount();
  const read = useCallback(() => routes.page(count), [routes, count]);
  return useLocalQuery(ROUTES_AND_SYNC_STATE, read);
}

export function useSavedRoute(id: string | null): SavedRoute | null {
  const { routes } = useAccount();
  const read = useCallback(() => (id === null ? null : routes.find(id)), [routes, id]);
  return useLocalQuery(ROUTES_AND_SYNC_STATE, read);
}

export function useRouteSavedFrom(sessionId: string): SavedRoute | null {
  const { routes } = useAccount();
  const read = useCallback(() => routes.findSavedFrom(sessionId), [routes, sessionId]);
  return useLocalQuery(ROUTES_AND_SYNC_STATE, read);
}

export function useRouteWithPolyline(polyline: string): SavedRoute | null {
  const { routes } = useAccount();
  const read = useCallback(() => routes.findByPolyline(polyline), [routes, polyline]);
  return useLocalQuery(ROUTES_AND_SYNC_STATE, read);
}

/** A saved route as a map takes it. No route is no lines. */
export function useRouteLines(id: string | null, maxPoints = MAX_LINE_POINTS): LatLng[][] {
  const { routes } = useAccount();
  const read = useCallback(() => {
    const polyline = id && routes.polyline(id);
    return polyline ? thinLines([decodeLine(polyline)], maxPoints) : [];
  }, [routes, id, maxPoints]);
  return useLocalQuery(LINES, read);
}

/** Null once the route is no longer shared with the mover, which also clears the cached copy. */
export function useSharedRoute(id: string): UseQueryResult<SharedRoute | null> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['shared-route', id],
    async queryFn() {
      try {
        return await parseResponse(api.routes[':id'].$get({ param: { id } }));
      } catch (error) {
        if (isApiFailure(error, 'refused')) return null;
        throw error;
      }
    },
  });
}
