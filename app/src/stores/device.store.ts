import { localDateOf } from '@wayfellow/core';
import { useSyncExternalStore } from 'react';
import { useWayfellow } from './wayfellow.store';

export function useIsOnline(): boolean {
  const { network } = useWayfellow().device;
  return useSyncExternalStore(network.onChange, network.isOnline);
}

/** The phone's date, read again on each render and each return to the app. */
export function useToday(): string {
  const { clock, lifecycle } = useWayfellow().device;
  return useSyncExternalStore(lifecycle.onChange, () => localDateOf(clock.now()));
}
