import type { ReportTargetType } from '@wayfellow/core';
import { selectLaneBodies } from '@/database/outbox.table';
import type { RecordKey, SyncStatus } from '@/database/outbox.table';
import type { AccountBase } from './account-base';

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

export interface Reports {
  file(report: ReportContent): void;
  /** Those that the server doesn't have yet, oldest first. */
  queued(): QueuedReport[];
  retry(clientId: string): void;
  discard(clientId: string): void;
}

const recordOf = (clientId: string): RecordKey => ({ kind: KIND, id: clientId });

export function createReports({ database, device, outbox }: AccountBase): Reports {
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
