import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ActivityType, Streak } from '@wayfellow/core';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { OUTBOX } from '@/database/outbox.table';
import { SESSIONS } from '@/database/sessions.table';
import { STEP_DAYS } from '@/database/step-days.table';
import { BADGES_QUERY_KEY, CELEBRATED_BADGES } from '@/services/habits/badges.service';
import type { UserBadge } from '@/services/habits/badges.service';
import type { PedometerStatus } from '@/services/habits/pedometer.service';
import type { RecordBook } from '@/services/habits/records.service';
import type { RecentDay } from '@/services/habits/step-days.service';
import { useAccount, useUser } from './account.store';
import { useToday } from './device.store';
import { useLocalQuery } from './local-query.store';

const ACTIVITY = [SESSIONS, STEP_DAYS];
const CELEBRATIONS = [CELEBRATED_BADGES];
const RECORDS = [SESSIONS];
const SYNC_STATE = [OUTBOX];

/** Counts steps for as long as the component is mounted. */
export function useStepCounting(): void {
  const { pedometer } = useAccount().habits;
  useEffect(() => {
    pedometer.start();
    return pedometer.stop;
  }, [pedometer]);
}

export function usePedometerStatus(): PedometerStatus {
  return useStore(useAccount().habits.pedometer.store, ({ status }) => status);
}

/** The last seven days, oldest first, and the streak that they lead up to. */
export function useRecentActivity(): { days: RecentDay[]; streak: Streak } {
  const { stepDays, streak } = useAccount().habits;
  const { stepGoal } = useUser();
  const today = useToday();
  const read = useCallback(
    () => ({ days: stepDays.recent(today, stepGoal), streak: streak.asOf(today) }),
    [stepDays, streak, today, stepGoal],
  );
  return useLocalQuery(ACTIVITY, read);
}

export function useStepSyncError(date: string): string | null {
  const { stepDays } = useAccount().habits;
  const read = useCallback(() => stepDays.syncError(date), [stepDays, date]);
  return useLocalQuery(SYNC_STATE, read);
}

export function useBadges(): UseQueryResult<UserBadge[]> {
  const { badges } = useAccount().habits;
  return useQuery({ queryKey: BADGES_QUERY_KEY, queryFn: badges.fetch });
}

export function useUncelebratedBadges(): UserBadge[] {
  const { badges } = useAccount().habits;
  const { data } = useBadges();
  const read = useCallback(() => badges.uncelebrated(data ?? []), [badges, data]);
  return useLocalQuery(CELEBRATIONS, read);
}

export function usePersonalRecords(type: ActivityType): RecordBook {
  const { records } = useAccount().habits;
  const read = useCallback(() => records.of(type), [records, type]);
  return useLocalQuery(RECORDS, read);
}
