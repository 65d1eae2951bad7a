import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Invite, InvitePreview } from '@wayfellow/server/schemas/invite.schema';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { logFault } from '@/lib/log-fault';
import { BY_CURSOR } from '@/services/api/paging';
import { inviteKeys } from '@/services/groups/query-keys';
import { useAccount } from './account.store';
import type { PagesQuery } from './groups.store';
import { useWayfellow } from './wayfellow.store';

/** Those that have expired since the list was stored are left out. */
export function useLiveInvites(groupId?: string): PagesQuery<{ items: Invite[] }> {
  const { invites, device } = useAccount();
  const isLive = ({ expiresAt }: Invite): boolean => Date.parse(expiresAt) > device.clock.now();
  return useInfiniteQuery({
    queryKey: inviteKeys.live(groupId),
    queryFn: ({ pageParam: cursor }) => invites.page(groupId, cursor),
    ...BY_CURSOR,
    select: ({ pages, pageParams }) => ({
      pages: pages.map(({ items }) => ({ items: items.filter(isLive) })),
      pageParams,
    }),
  });
}

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  const { invites } = useAccount();
  return useQuery({
    queryKey: inviteKeys.preview(code),
    queryFn: () => invites.preview(code),
    // An old answer would offer an invite that may have been revoked since.
    gcTime: 0,
    persister: undefined,
  });
}

export function usePendingInviteCode(): string | null {
  return useStore(useWayfellow().pendingInvite.store).code;
}

/**
 * Read when the screens mount, and not when the app's code loads: Android can open a link in a new
 * activity of a process that a recording kept alive, and sends no event for it.
 */
export function useLaunchLink(): void {
  const { pendingInvite } = useWayfellow();
  useEffect(() => {
    pendingInvite.readLaunchLink().catch(logFault);
  }, [pendingInvite]);
}
