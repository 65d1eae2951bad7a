import { inviteCodeSchema } from '@wayfellow/core';
import type { InvitePreview } from '@wayfellow/server/schemas/invite.schema';
import { parseResponse } from 'hono/client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import { createApiClient } from '../api/api-client';
import { createTransport } from '../api/transport';
import type { Lifetime } from '../lifetime';

// Stored, since the system may kill the app while its user fetches their sign-in code.
const PENDING_CODE = 'pending-invite';

/** The code of the last invite link that was opened, until the join screen has taken it. */
export interface PendingInvite {
  store: StoreApi<{ code: string | null }>;
  readLaunchLink(): Promise<void>;
  previewAsGuest(code: string): Promise<InvitePreview>;
  clear(): void;
}

export function createPendingInvite(device: Device, lifetime: Lifetime): PendingInvite {
  const { links, preferences } = device;
  const api = createApiClient(device.apiUrl, createTransport(device.network, lifetime));
  const store = createStore(() => ({ code: preferences.getItem(PENDING_CODE) }));

  function keepCodeIn(url: string | null): void {
    const { data: code } = inviteCodeSchema.safeParse(url);
    if (!code) return;
    preferences.setItem(PENDING_CODE, code);
    store.setState({ code });
  }

  lifetime.onEnd(links.onUrl(keepCodeIn));

  return {
    store,
    readLaunchLink: () => links.initialUrl().then(keepCodeIn),
    previewAsGuest: (code) => parseResponse(api.invites[':code'].$get({ param: { code } })),
    clear() {
      preferences.removeItem(PENDING_CODE);
      store.setState({ code: null });
    },
  };
}
