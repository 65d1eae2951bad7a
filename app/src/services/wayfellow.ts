import type { Device } from '@/device/device';
import type { FixHandler } from '@/device/location';
import { logFault } from '@/lib/log-fault';
import { refetchWithDevice } from './api/query-client';
import { createAuth } from './auth/auth.service';
import type { Auth } from './auth/auth.service';
import { createPendingInvite } from './groups/pending-invite';
import type { PendingInvite } from './groups/pending-invite';
import { createLifetime } from './lifetime';

/** The whole app but its screens. It also runs alone, when only the location task was launched. */
export interface Wayfellow {
  device: Device;
  auth: Auth;
  pendingInvite: PendingInvite;
  onFixes: FixHandler;
  /** Stops every timer, request and subscription. It writes nothing, just as a killed app can't. */
  close(): void;
}

export function createWayfellow(device: Device): Wayfellow {
  const lifetime = createLifetime();
  refetchWithDevice(device, lifetime);
  const auth = createAuth(device, lifetime);

  return {
    device,
    auth,
    pendingInvite: createPendingInvite(device, lifetime),
    onFixes(fixes) {
      if (lifetime.hasEnded()) return;
      const { account } = auth.store.getState();
      if (account) account.recorder.onFixes(fixes);
      else device.location.stop().catch(logFault);
    },
    close: lifetime.end,
  };
}
