import { coalesce } from '@/lib/coalesce';
import { logFault } from '@/lib/log-fault';
import { ApiError, isApiFailure } from '../api/api-error';
import type { Lifetime } from '../lifetime';
import { backoffMs } from './backoff';
import type { Outbox } from './outbox';

type Pull = () => Promise<void>;

/**
 * Sends the outbox and then pulls, never both at once, so that a slow pull can't undo a write
 * that overtook it. After a failure it tries again with backoff.
 */
export interface SyncLoop {
  addPull(pull: Pull): void;
  /** Sends and pulls now. It resolves when that try is over, however it went. */
  syncNow(): Promise<void>;
}

export function createSyncLoop(outbox: Outbox, lifetime: Lifetime): SyncLoop {
  const pulls: Pull[] = [];
  let isPullDue = false;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const requestRound = coalesce(runRound);

  async function runRound(): Promise<void> {
    clearTimeout(retryTimer);
    const shouldPull = isPullDue;
    isPullDue = false;

    const mustResend = await needsRetry(outbox.sendAll);
    if (shouldPull && (await needsRetry(pullAll))) isPullDue = true;

    failures = mustResend || isPullDue ? failures + 1 : 0;
    if (failures > 0 && !lifetime.hasEnded()) {
      retryTimer = setTimeout(requestRound, backoffMs(failures));
    }
  }

  async function pullAll(): Promise<void> {
    for (const pull of pulls) await pull();
  }

  async function needsRetry(step: () => Promise<void>): Promise<boolean> {
    try {
      if (!lifetime.hasEnded()) await step();
      return false;
    } catch (error) {
      if (!(error instanceof ApiError)) logFault(error);
      // Only signing in mends a refused token, and that starts a round of its own.
      return !isApiFailure(error, 'unauthorised');
    }
  }

  outbox.onWork(requestRound);
  lifetime.onEnd(() => clearTimeout(retryTimer));

  return {
    addPull: (pull) => pulls.push(pull),
    syncNow() {
      isPullDue = true;
      failures = 0;
      return requestRound();
    },
  };
}
