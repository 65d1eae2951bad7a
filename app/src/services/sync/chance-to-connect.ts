import type { Device } from '@/device/device';
import type { Lifetime } from '../lifetime';

/**
 * Calls back whenever the app comes to the front or back online, and at once if it is in front.
 * A relaunch for the location task isn't such a chance: its time is rationed.
 */
export function onChanceToConnect(
  { lifecycle, network }: Device,
  lifetime: Lifetime,
  connect: () => void,
): void {
  function connectIf(isWorthTrying: boolean): void {
    if (isWorthTrying) connect();
  }
  lifetime.onEnd(lifecycle.onChange(connectIf));
  lifetime.onEnd(network.onChange(connectIf));
  connectIf(lifecycle.isForeground());
}
