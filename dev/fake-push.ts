import type { Push, PushSender } from '@wayfellow/server/senders/push.sender';

export function fakePushSender(): PushSender & { sent: Push[] } {
  const sent: Push[] = [];
  return {
    sent,
    async send(push) {
      sent.push(push);
    },
  };
}
