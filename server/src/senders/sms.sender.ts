const GATEWAY_TIMEOUT_MS = 8000;

export interface SmsSender {
  send(sms: { to: string; text: string }): Promise<void>;
}

export function gatewaySender(gatewayUrl: string): SmsSender {
  return {
    async send(sms) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
