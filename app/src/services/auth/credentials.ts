import type { Unsubscribe } from '@/device/device';
import type { SecretStore } from '@/device/storage';
import { createListeners } from '@/lib/listeners';
import { ApiError, isApiFailure } from '../api/api-error';
import { withToken } from '../api/transport';
import type { Transport } from '../api/transport';

/** One account's token. The keychain is first read when a call needs it, never for recording. */
export interface Credentials {
  /** Rejects as `unauthorised` from the server's refusal of the token until the next sign-in. */
  token(): Promise<string>;
  /** Notes that the server no longer takes this token. */
  refuse(token: string): void;
  renew(token: string): void;
  onRefused(listener: () => void): Unsubscribe;
  onRenewed(listener: () => void): Unsubscribe;
}

export function tokenKey(accountId: string): string {
  return `token.${accountId}`;
}

export function createCredentials(secrets: SecretStore, accountId: string): Credentials {
  const refused = createListeners<[]>();
  const renewed = createListeners<[]>();
  let known: { token: string | null } | undefined;

  return {
    async token() {
      if (!known) {
        const token = await secrets.read(tokenKey(accountId));
        known ??= { token };
      }
      if (known.token) return known.token;
      refused.emit();
      throw new ApiError('unauthorised');
    },
    refuse(token) {
      if (known?.token !== token) return;
      known = { token: null };
      refused.emit();
    },
    renew(token) {
      known = { token };
      renewed.emit();
    },
    onRefused: refused.add,
    onRenewed: renewed.add,
  };
}

export function signedTransport(transport: Transport, credentials: Credentials): Transport {
  return async (url, init) => {
    const token = await credentials.token();
    try {
      return await transport(url, withToken(init, token));
    } catch (error) {
      if (isApiFailure(error, 'unauthorised')) credentials.refuse(token);
      throw error;
    }
  };
}
