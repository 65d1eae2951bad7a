import { parseResponse } from 'hono/client';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import { logFault } from '@/lib/log-fault';
import { openAccount } from '../account';
import type { Account } from '../account';
import { createApiClient } from '../api/api-client';
import { createTransport } from '../api/transport';
import { bestEffort } from '../best-effort';
import type { Lifetime } from '../lifetime';
import type { User } from '../profile.service';
import { onChanceToConnect } from '../sync/chance-to-connect';
import { tokenKey } from './credentials';
import { createDeletion } from './deletion';
import type { Deletion } from './deletion';
import { createRevocations } from './revocations';

// Not in the keychain: the location task must find the account while the phone is locked.
const SIGNED_IN_ID = 'signed-in-account';

export interface SignInState {
  account: Account | null;
  /** The server refused the token. The account stays open, and its queue waits for a sign-in. */
  needsSignIn: boolean;
}

export interface Auth {
  store: StoreApi<SignInState>;
  signInMethods(): Promise<{ phone: boolean }>;
  requestCode(contact: string): Promise<void>;
  verifyCode(contact: string, code: string): Promise<void>;
  /** The account's data, with any unsynced work, stays on the phone for its next sign-in. */
  signOut(): Promise<void>;
  /** Needs the network. Unsynced work and any recording go with the account. */
  deleteAccount(): Promise<void>;
}

export function createAuth(device: Device, lifetime: Lifetime): Auth {
  const transport = createTransport(device.network, lifetime);
  const api = createApiClient(device.apiUrl, transport);
  const revocations = createRevocations(device, transport);
  const store = createStore<SignInState>(() => ({ account: null, needsSignIn: false }));
  let deletion: Deletion | null = null;

  function enter(accountId: string, user?: User): void {
    store.getState().account?.lifetime.end();
    const account = openAccount(device, accountId, user);
    deletion = createDeletion(account, () => leave(account));
    account.credentials.onRefused(() => {
      if (!account.lifetime.hasEnded()) store.setState({ needsSignIn: true });
    });
    store.setState({ account, needsSignIn: false });
  }

  function leave(account: Account): void {
    account.lifetime.end();
    deletion = null;
    device.preferences.removeItem(SIGNED_IN_ID);
    store.setState({ account: null, needsSignIn: false });
  }

  /** A throw here would crash every launch. Instead Welcome shows, until a later try works. */
  function reopenAccount(): void {
    const signedInId = device.preferences.getItem(SIGNED_IN_ID);
    if (signedInId && !store.getState().account) bestEffort(() => enter(signedInId));
  }

  reopenAccount();
  lifetime.onEnd(device.lifecycle.onChange(reopenAccount));
  lifetime.onEnd(() => store.getState().account?.lifetime.end());
  onChanceToConnect(device, lifetime, () => revocations.revokeRetired().catch(logFault));

  return {
    store,
    signInMethods: () => parseResponse(api.auth.methods.$get()),

    async requestCode(contact) {
      await api.auth.code.$post({ json: { contact } });
    },

    async verifyCode(contact, code) {
      const request = api.auth.verify.$post({ json: { contact, code } });
      const { token, user } = await parseResponse(request);
      await device.secrets.write(tokenKey(user.id), token);

      const { account } = store.getState();
      if (account?.id === user.id) {
        store.setState({ needsSignIn: false });
        account.credentials.renew(token);
        return;
      }

      // A contact gets a new id only after its account was deleted, as from another phone.
      const wasDeleted = account?.profile.store.getState().contact === user.contact;
      if (wasDeleted) await deletion?.wipe();
      else account?.recorder.pause();
      enter(user.id, user);
      device.preferences.setItem(SIGNED_IN_ID, user.id);
    },

    async signOut() {
      const { account } = store.getState();
      if (!account) return;
      account.recorder.pause();
      leave(account);
      await Promise.all([device.location.stop(), revocations.retireTokenOf(account.id)]);
      await revocations.revokeRetired();
    },

    deleteAccount: async () => deletion?.request(),
  };
}
