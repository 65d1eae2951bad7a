import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ActivityType, LatLng } from '@wayfellow/core';
import type { Page } from '@wayfellow/server/lib/page';
import type {
  Group,
  Leaderboard,
  LeaderboardQuery,
  Member,
  NearbyGroup,
} from '@wayfellow/server/schemas/group.schema';
import { parseResponse } from 'hono/client';
import { BY_CURSOR, findListed } from '@/services/api/paging';
import { groupKeys } from '@/services/groups/query-keys';
import { useAccount } from './account.store';

export type PagesQuery<OnePage> = UseInfiniteQueryResult<InfiniteData<OnePage>>;

export function useMyGroups(): PagesQuery<Page<Group>> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: groupKeys.mine,
    queryFn: ({ pageParam: cursor }) => parseResponse(api.groups.$get({ query: { cursor } })),
    ...BY_CURSOR,
  });
}

export function useNearbyGroups({ lat, lng }: LatLng): PagesQuery<Page<NearbyGroup>> {
  const { api } = useAccount();
  // To about 100 m. Home points are rougher still, so the server has no use for more.
  const from = { lat: lat.toFixed(3), lng: lng.toFixed(3) };
  return useInfiniteQuery({
    queryKey: [...groupKeys.nearby, from],
    queryFn: ({ pageParam: cursor }) =>
      parseResponse(api.groups.nearby.$get({ query: { ...from, cursor } })),
    ...BY_CURSOR,
    // Stored, it would leave a row for every place that was ever searched from.
    persister: undefined,
  });
}

/** It starts from the group's row in a list, so it opens at once and offline. */
export function useGroup(id: string): UseQueryResult<Group | null> {
  const { groups, queryClient } = useAccount();
  return useQuery({
    queryKey: groupKeys.detail(id),
    queryFn: () => groups.find(id),
    initialData: () => findListed<Group>(queryClient, { queryKey: groupKeys.lists }, id),
  });
}

export function useMembers(id: string): PagesQuery<Page<Member>> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: groupKeys.members(id),
    queryFn: ({ pageParam: cursor }) =>
      parseResponse(api.groups[':id'].members.$get({ param: { id }, query: { cursor } })),
    ...BY_CURSOR,
  });
}

export function useLeaderboard(
  id: string,
  week: LeaderboardQuery['week'],
  type?: ActivityType,
): PagesQuery<Leaderboard> {
  const { leaderboard } = useAccount().api.groups[':id'];
  return useInfiniteQuery({
    queryKey: [...groupKeys.boards(id), { week, type }],
    queryFn: ({ pageParam: cursor }) =>
      parseResponse(leaderboard.$get({ param: { id }, query: { week, type, cursor } })),
    ...BY_CURSOR,
  });
}
