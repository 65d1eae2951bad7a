import type { Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';

/** How long some services live. Each registers the end of its own timers and subscriptions. */
export interface Lifetime {
  hasEnded(): boolean;
  onEnd(cleanUp: () => void): Unsubscribe;
  end(): void;
}

export function createLifetime(): Lifetime {
  const cleanUps = createListeners<[]>();
  let hasEnded = false;
  return {
    hasEnded: () => hasEnded,
    onEnd: cleanUps.add,
    end() {
      if (hasEnded) return;
      hasEnded = true;
      cleanUps.emit();
    },
  };
}
