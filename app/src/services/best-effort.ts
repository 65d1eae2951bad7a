import { logFault } from '@/lib/log-fault';

/** For work whose failure, as on a full disk, mustn't stop what the mover is doing. */
export function bestEffort(work: () => void): void {
  try {
    work();
  } catch (error) {
    logFault(error);
  }
}
