import { logFault } from '@/lib/log-fault';
import type { Lifetime } from '../lifetime';

/** Gives a way to ask for `work`. It runs `waitMs` later, once for all who ask in that time. */
export function batched(lifetime: Lifetime, waitMs: number, work: () => unknown): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  lifetime.onEnd(() => clearTimeout(timer));

  async function run(): Promise<void> {
    timer = undefined;
    await work();
  }

  return () => {
    if (!lifetime.hasEnded()) timer ??= setTimeout(() => run().catch(logFault), waitMs);
  };
}
