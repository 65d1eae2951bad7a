import { logFault } from '@/lib/log-fault';
import { ApiError } from './api-error';

/** For calls that no screen waits on, and that the next connection makes again if they fail. */
export function inBackground(calls: Promise<unknown>): void {
  calls.catch((error: unknown) => {
    if (!(error instanceof ApiError)) logFault(error);
  });
}
