import { useMutation } from '@tanstack/react-query';
import type { Guide, GuidedWorkout, PlanProgress } from '@wayfellow/core';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { GUIDES } from '@/services/coach/guides.service';
import { MY_PLAN } from '@/services/coach/plan.service';
import type { LiveWorkout } from '@/services/coach/workout.service';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';

const GUIDE_TOPICS = [GUIDES];
const PLAN_TOPICS = [MY_PLAN];

interface GuidesQuery {
  data: Guide[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): void;
}

/** The guides on the phone, which are fetched afresh as the screen opens. */
export function useGuides(): GuidesQuery {
  const { guides } = useAccount().coach;
  const data = useLocalQuery(GUIDE_TOPICS, guides.all) ?? undefined;
  const { mutate: refetch, error, isPending } = useMutation({ mutationFn: guides.refresh });
  useEffect(() => refetch(), [refetch]);
  return { data, error, isFetching: isPending, refetch };
}

export function useGuide(id: string): Guide | null {
  const { guides } = useAccount().coach;
  const read = useCallback(() => guides.find(id), [guides, id]);
  return useLocalQuery(GUIDE_TOPICS, read);
}

export function useWorkout(id: string): GuidedWorkout | null {
  const guide = useGuide(id);
  return guide?.kind === 'workout' ? guide : null;
}

export function usePlanProgress(): PlanProgress | null {
  return useLocalQuery(PLAN_TOPICS, useAccount().coach.plan.progress);
}

export function useLiveWorkout(recordingId: string): LiveWorkout | null {
  const workout = useStore(useAccount().coach.workout.store);
  return workout?.recordingId === recordingId ? workout : null;
}
