import { unescape } from 'node:querystring';

const GATEWAY_TIMEOUT_MS = 8000;

export interface SmsSender {
  send(sms: { to: string; text: string }): Promise<void>;
}

export function gatewaySender(gatewayUrl: string): SmsSender {
  // fetch refuses an address that holds a password, and quotes it in the error.
  const { origin, pathname, search, username, password } = new URL(gatewayUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (username || password) {
    const login = Buffer.from(unescape(`${username}:${password}`));
    headers.set('Authorization', `Basic ${login.toString('base64')}`);
  }

  return {
    async send(sms) {
      const response = await fetch(origin + pathname + search, {
        method: 'POST',
        headers,
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
