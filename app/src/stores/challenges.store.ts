import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type { ChallengeDraft } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import type { InferResponseType } from 'hono/client';
import { useEffect, useEffectEvent } from 'react';
import type { RecordKey } from '@/database/outbox.table';
import { logFault } from '@/lib/log-fault';
import type { ApiClient } from '@/services/api/api-client';
import { BY_CURSOR, findListed } from '@/services/api/paging';
import type { FrameData } from '@/services/socket/frames';
import { useAccount } from './account.store';
import { useRefetchOn } from './socket.store';

type Calls = ApiClient['challenges'];
type ChallengePage = InferResponseType<Calls['$get'], 200>;
export type Challenge = ChallengePage['items'][number];
export type ChallengeBoard = InferResponseType<Calls[':id']['progress']['$get'], 200>;
export type Participant = ChallengeBoard['items'][number];

const LISTS = ['challenges', 'list'];

const keyOf = (id: string): QueryKey => ['challenges', 'one', id];

/** One group's challenges or, without a group, all that I take part in. */
export function useChallengePages(
  show: 'active' | 'ended',
  groupId?: string,
): UseInfiniteQueryResult<InfiniteData<ChallengePage>> {
  const { api } = useAccount();
  const queryKey = [...LISTS, show, groupId ?? 'mine'];
  useLiveProgress(queryKey, (news) => groupId === undefined || news.groupId === groupId);

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }): Promise<ChallengePage> => {
      const query = { show, cursor };
      return groupId === undefined
        ? parseResponse(api.challenges.$get({ query }))
        : parseResponse(api.groups[':id'].challenges.$get({ param: { id: groupId }, query }));
    },
    ...BY_CURSOR,
  });
}

/** Starts from the copy in a list, so it opens at once, and offline. */
export function useChallenge(id: string): UseQueryResult<Challenge> {
  const { api, queryClient } = useAccount();
  useLiveProgress(keyOf(id), ({ challengeId }) => challengeId === id);

  return useQuery({
    queryKey: keyOf(id),
    queryFn: () => parseResponse(api.challenges[':id'].$get({ param: { id } })),
    initialData: () => findListed<Challenge>(queryClient, { queryKey: LISTS, type: 'active' }, id),
  });
}

export function useChallengeBoard(
  id: string,
): UseInfiniteQueryResult<InfiniteData<ChallengeBoard>> {
  const { api } = useAccount();
  const queryKey = ['challenges', 'board', id];
  useLiveProgress(queryKey, ({ challengeId }) => challengeId === id);

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      parseResponse(api.challenges[':id'].progress.$get({ param: { id }, query: { cursor } })),
    ...BY_CURSOR,
  });
}

export function useSetChallenge(): UseMutationResult<Challenge, Error, ChallengeDraft> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (json) => parseResponse(api.challenges.$post({ json })),
    onSuccess: (challenge) => keep(queryClient, challenge),
  });
}

export function useCancelChallenge(): UseMutationResult<Challenge, Error, string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (id) => parseResponse(api.challenges[':id'].cancel.$post({ param: { id } })),
    onSuccess: (challenge) => keep(queryClient, challenge),
  });
}

/** Refetches on the socket's news, and once my own session syncs, since the socket may be down. */
function useLiveProgress(
  queryKey: QueryKey,
  isAboutIt: (news: FrameData<'challenge.progress'>) => boolean,
): void {
  const { outbox, queryClient } = useAccount();
  const onSent = useEffectEvent(({ kind }: RecordKey) => {
    if (kind === 'session') queryClient.invalidateQueries({ queryKey }).catch(logFault);
  });

  useRefetchOn('challenge.progress', queryKey, isAboutIt);
  useEffect(() => outbox.onSent((record) => onSent(record)), [outbox]);
}

function keep(queryClient: QueryClient, challenge: Challenge): void {
  queryClient.setQueryData(keyOf(challenge.id), challenge);
  queryClient.invalidateQueries({ queryKey: LISTS }).catch(logFault);
}
