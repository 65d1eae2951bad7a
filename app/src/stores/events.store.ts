import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { eventStateAt } from '@wayfellow/core';
import type { EventState } from '@wayfellow/core';
import type { Page } from '@wayfellow/server/lib/page';
import type {
  Entrant,
  EventBoard,
  EventDetail,
  EventView,
} from '@wayfellow/server/schemas/event.schema';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { parseResponse } from 'hono/client';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '@/device/device';
import { isApiFailure } from '@/services/api/api-error';
import { BY_CURSOR, findListed } from '@/services/api/paging';
import { eventKeys } from '@/services/events/query-keys';
import { useAccount } from './account.store';
import type { PagesQuery } from './groups.store';
import { useWayfellow } from './wayfellow.store';

export type EventListName = 'current' | 'finished' | 'organised';

type EventQuery = Pick<UseQueryResult<EventDetail>, 'data' | 'error' | 'isFetching' | 'refetch'>;

/** No hint tells of a new event, so a list is read again each time it comes into view. */
export function useEventPages(list: EventListName): PagesQuery<Page<EventView>> {
  const { api, queryClient } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [...eventKeys.lists, list],
    queryFn: ({ pageParam: cursor }) => parseResponse(api.events.$get({ query: { list, cursor } })),
    ...BY_CURSOR,
  });
  useFocusEffect(
    useCallback(() => {
      const queryKey = [...eventKeys.lists, list];
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, list]),
  );
  return query;
}

/** Live while its screen is in view. Its row in a list stands in until it loads, and offline. */
export function useEvent(id: string): EventQuery {
  const { api, events, queryClient } = useAccount();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: eventKeys.detail(id),
    queryFn: () => parseResponse(api.events[':id'].$get({ param: { id } })),
  });
  useFocusEffect(useCallback(() => events.watch(id), [events, id]));

  const isGone = isApiFailure(error, 'refused');
  const event = isGone ? undefined : (data ?? detailFromList(queryClient, id));
  return { data: event, error, isFetching, refetch };
}

export function useEventBoard(id: string): PagesQuery<EventBoard> {
  const { leaderboard } = useAccount().api.events[':id'];
  return useInfiniteQuery({
    queryKey: eventKeys.board(id),
    queryFn: ({ pageParam: cursor }) =>
      parseResponse(leaderboard.$get({ param: { id }, query: { cursor } })),
    ...BY_CURSOR,
    // No hint tells of results turning final.
    refetchInterval({ state }) {
      const board = state.data?.pages[0];
      return board?.state === 'finished' && board.provisional ? millisecondsInMinute : false;
    },
  });
}

export function useEntrants(id: string, name: string): PagesQuery<Page<Entrant>> {
  const { entrants } = useAccount().api.events[':id'];
  return useInfiniteQuery({
    queryKey: [...eventKeys.entrants(id), name],
    queryFn: ({ pageParam: cursor }) =>
      parseResponse(entrants.$get({ param: { id }, query: { name, cursor } })),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
    // Stored, it would leave a row for every letter that was ever typed.
    persister: undefined,
  });
}

/** Read from the phone, and brought up to date if there is a connection. */
export function useEnteredEvents(): EventView[] {
  const { database, events } = useAccount();
  useEffect(() => events.entered.refresh(), [events]);
  return useSyncExternalStore(database.watch, events.entered.all);
}

/** Moves on at the very second that the window opens or closes, also offline. */
export function useEventState(event: EventView): EventState {
  return useByTheClock((now) => eventStateAt(event, now));
}

/** Renders its caller again only when the answer changes. */
export function useByTheClock<Answer extends string | number>(
  ask: (now: number) => Answer,
): Answer {
  const { clock } = useWayfellow().device;
  return useSyncExternalStore(everySecond, () => ask(clock.now()));
}

function everySecond(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

function detailFromList(queryClient: QueryClient, id: string): EventDetail | undefined {
  const row = findListed<EventView>(queryClient, { queryKey: eventKeys.lists, type: 'active' }, id);
  return row && { ...row, attempts: [] };
}
