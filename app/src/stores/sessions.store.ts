import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ActivityType, Segment } from '@wayfellow/core';
import { useCallback } from 'react';
import { OUTBOX } from '@/database/outbox.table';
import type { SessionTotals, WeekTotals } from '@/database/session-totals.table';
import { SESSIONS } from '@/database/sessions.table';
import type { SavedSession } from '@/database/sessions.table';
import { useAccount } from './account.store';
import { useToday } from './device.store';
import { useLocalPages, useLocalQuery } from './local-query.store';

const FIGURES = [SESSIONS];
const FIGURES_AND_SYNC_STATE = [SESSIONS, OUTBOX];

export function useRecentSessions(count: number): SavedSession[] {
  const { sessions } = useAccount();
  const read = useCallback(() => sessions.page(null, count), [sessions, count]);
  return useLocalQuery(FIGURES_AND_SYNC_STATE, read);
}

export function useSessionPages(type: ActivityType | null): {
  sessions: SavedSession[];
  loadMore: () => void;
} {
  const { sessions } = useAccount();
  const readPage = useCallback(
    (limit: number, after?: SavedSession) => sessions.page(type, limit, after),
    [sessions, type],
  );
  const { rows, loadMore } = useLocalPages(FIGURES_AND_SYNC_STATE, readPage);
  return { sessions: rows, loadMore };
}

export function useSession(id: string): SavedSession | null {
  const { sessions } = useAccount();
  const read = useCallback(() => sessions.find(id), [sessions, id]);
  return useLocalQuery(FIGURES_AND_SYNC_STATE, read);
}

export function useSessionTotals(type: ActivityType | null): SessionTotals {
  const { sessions } = useAccount();
  const read = useCallback(() => sessions.totals(type), [sessions, type]);
  return useLocalQuery(FIGURES, read);
}

export function useWeeklyDistance(type: ActivityType | null, weekCount: number): WeekTotals[] {
  const { sessions } = useAccount();
  const today = useToday();
  const read = useCallback(
    () => sessions.weeks(type, weekCount, today),
    [sessions, type, weekCount, today],
  );
  return useLocalQuery(FIGURES, read);
}

export function useSessionTrack(id: string): UseQueryResult<Segment[]> {
  const { sessions } = useAccount();
  return useQuery({
    queryKey: ['session-track', id],
    queryFn: () => sessions.track(id),
    // A track never changes, can be large, and is already kept in SQLite.
    staleTime: Infinity,
    gcTime: 0,
    persister: undefined,
  });
}
