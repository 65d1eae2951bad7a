import { millisecondsInMinute } from 'date-fns/constants';
import { logFault } from '@/lib/log-fault';
import { databaseNameOf } from '../account-base';
import type { AccountBase } from '../account-base';
import { tokenKey } from './credentials';

/** A request that has had no effect for this long never reached the server. */
const REQUEST_LIFETIME_MS = 5 * millisecondsInMinute;

export interface Deletion {
  /** Deletes the account on the server, and then here. If it rejects, the phone keeps everything. */
  request(): Promise<void>;
  /** Removes from this phone an account that the server no longer has. */
  wipe(): Promise<void>;
}

/**
 * The server's reply can be lost, or the app killed before it comes. So the request is noted first,
 * and a token that is refused after it means that the account is gone.
 */
export function createDeletion(account: AccountBase, closeAccount: () => void): Deletion {
  const { api, credentials, device, id, lifetime, sync } = account;
  const { clock, preferences } = device;
  const requestedAtKey = `deletion-requested-at.${id}`;
  let wiping: Promise<void> | undefined;

  async function removeEverything(): Promise<void> {
    closeAccount();
    try {
      await Promise.all([device.location.stop(), device.secrets.remove(tokenKey(id))]);
    } finally {
      // Last, since the account's screens use the file until they have unmounted.
      device.deleteDatabase(databaseNameOf(id));
      preferences.removeItem(requestedAtKey);
    }
  }

  function wipe(): Promise<void> {
    wiping ??= removeEverything();
    return wiping;
  }

  /** Runs after the other pulls, which have just shown that the account still exists. */
  async function forgetLostRequest(): Promise<void> {
    const requestedAt = preferences.getItem(requestedAtKey);
    if (requestedAt && clock.now() - Number(requestedAt) > REQUEST_LIFETIME_MS) {
      preferences.removeItem(requestedAtKey);
    }
  }

  sync.addPull(forgetLostRequest);
  credentials.onRefused(() => {
    if (!lifetime.hasEnded() && preferences.getItem(requestedAtKey)) wipe().catch(logFault);
  });

  return {
    wipe,
    async request() {
      try {
        // Without this, a token that was already dead would pass for a deletion.
        await api.me.$get();
        preferences.setItem(requestedAtKey, String(clock.now()));
        await api.me.$delete();
      } catch (error) {
        // The socket's closing, or the refusal of a second try, has begun the wipe.
        if (!wiping) throw error;
      }
      await wipe();
    },
  };
}
