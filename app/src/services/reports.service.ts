import type { InfiniteData } from '@tanstack/react-query';
import type { ReportTargetType } from '@wayfellow/core';
import type { InferResponseType } from 'hono/client';
import { selectLaneBodies } from '@/database/outbox.table';
import type { RecordKey, SyncStatus } from '@/database/outbox.table';
import type { AccountBase } from './account-base';
import type { ApiClient } from './api/api-client';
import { refetchAfresh } from './api/refetch-afresh';

export const FILED_REPORTS_KEY = ['reports'];

const KIND = 'report';
const LANE = 'reports';

interface ReportContent {
  targetType: ReportTargetType;
  /** A report to support, of type `other`, has none. */
  targetId?: string;
  text: string;
}

type ReportBody = ReportContent & { clientId: string };

export type QueuedReport = ReportBody & SyncStatus;

export type FiledReport = InferResponseType<ApiClient['reports']['$post'], 200>;
export type FiledReports = InfiniteData<InferResponseType<ApiClient['reports']['$get'], 200>>;

export interface Reports {
  file(report: ReportContent): void;
  /** Those that the server doesn't have yet, oldest first. */
  queued(): QueuedReport[];
  retry(clientId: string): void;
  discard(clientId: string): void;
}

const recordOf = (clientId: string): RecordKey => ({ kind: KIND, id: clientId });

function withNewest(filed: FiledReports, report: FiledReport): FiledReports {
  const pages = filed.pages.map(({ items, next }, index) => {
    const others = items.filter(({ id }) => id !== report.id);
    return { items: index === 0 ? [report, ...others] : others, next };
  });
  return { ...filed, pages };
}

export function createReports({ database, device, outbox, queryClient }: AccountBase): Reports {
  outbox.handleReplies<FiledReport>(KIND, {
    // It joins the filed ones as it leaves the queue, so it never vanishes from the screen.
    onSynced(report) {
      const filed = queryClient.getQueryData<FiledReports>(FILED_REPORTS_KEY);
      if (filed) queryClient.setQueryData(FILED_REPORTS_KEY, withNewest(filed, report));
      void refetchAfresh(queryClient, FILED_REPORTS_KEY);
    },
  });

  return {
    file(report) {
      const body: ReportBody = { ...report, clientId: device.newUuid() };
      const record = recordOf(body.clientId);
      outbox.add({ record, lane: LANE, method: 'POST', path: '/reports', body });
    },
    queued() {
      const statusOf = outbox.statuses(KIND);
      const bodies = selectLaneBodies<ReportBody>(database, LANE);
      return bodies.map((body) => ({ ...body, ...statusOf(body.clientId) }));
    },
    retry: (clientId) => outbox.retry(recordOf(clientId)),
    discard: (clientId) => outbox.remove(recordOf(clientId)),
  };
}
