import type { Device } from '@/device/device';
import { ApiError } from '../api/api-error';
import { withToken } from '../api/transport';
import type { Transport } from '../api/transport';
import { tokenKey } from './credentials';

const RETIRED_TOKENS = 'retired-tokens';

/** Signing out works offline, so a token waits in the keychain until the server has revoked it. */
interface Revocations {
  retireTokenOf(accountId: string): Promise<void>;
  revokeRetired(): Promise<void>;
}

export function createRevocations({ apiUrl, secrets }: Device, transport: Transport): Revocations {
  async function readRetired(): Promise<string[]> {
    return JSON.parse((await secrets.read(RETIRED_TOKENS)) ?? '[]');
  }

  async function tryToRevoke(token: string): Promise<boolean> {
    try {
      await transport(`${apiUrl}/auth/sign-out`, withToken({ method: 'POST' }, token));
      return true;
    } catch (error) {
      if (error instanceof ApiError) return error.kind === 'unauthorised';
      throw error;
    }
  }

  return {
    async retireTokenOf(accountId) {
      const token = await secrets.read(tokenKey(accountId));
      if (!token) return;
      await secrets.write(RETIRED_TOKENS, JSON.stringify([...(await readRetired()), token]));
      await secrets.remove(tokenKey(accountId));
    },
    async revokeRetired() {
      for (const token of await readRetired()) {
        if (!(await tryToRevoke(token))) return;
        const others = (await readRetired()).filter((retired) => retired !== token);
        await secrets.write(RETIRED_TOKENS, JSON.stringify(others));
      }
    },
  };
}
