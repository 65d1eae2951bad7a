import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { CHATS } from '@/database/chats.table';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';
import { useSavedRoute } from './routes.store';

const TOPICS = [CHATS];

function useUnreadCounts(): Map<string, number> {
  return useLocalQuery(TOPICS, useAccount().chat.unreadCounts);
}

export function useUnreadCount(groupId: string): number {
  return useUnreadCounts().get(groupId) ?? 0;
}

export function useUnreadTotal(): number {
  return [...useUnreadCounts().values()].reduce((sum, count) => sum + count, 0);
}

/** The pieces of my route that are left once its ends are hidden. It waits for the route's upload. */
export function useRoutePreview(id: string): UseQueryResult<string[]> {
  const { api } = useAccount();
  const isUploaded = useSavedRoute(id)?.syncState === 'synced';
  return useQuery({
    queryKey: ['route-preview', id],
    queryFn: () => parseResponse(api.routes[':id'].preview.$get({ param: { id } })),
    select: ({ pieces }) => pieces,
    enabled: isUploaded,
  });
}
