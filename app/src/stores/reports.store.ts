import { useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { OUTBOX } from '@/database/outbox.table';
import { BY_CURSOR } from '@/services/api/paging';
import { FILED_REPORTS_KEY } from '@/services/reports.service';
import type { FiledReports, QueuedReport } from '@/services/reports.service';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';

const TOPICS = [OUTBOX];

export function useQueuedReports(): QueuedReport[] {
  return useLocalQuery(TOPICS, useAccount().reports.queued);
}

export function useFiledReports(): UseInfiniteQueryResult<FiledReports> {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: FILED_REPORTS_KEY,
    queryFn: ({ pageParam: cursor }) => parseResponse(api.reports.$get({ query: { cursor } })),
  });
}
