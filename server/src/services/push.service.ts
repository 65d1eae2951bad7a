import type { Backend } from '../backend';
import type { Push } from '../senders/push.sender';

/** Never rejects, so a caller needn't wait: what the push tells of has happened either way. */
export async function sendPush({ push: sender, log }: Backend, push: Push): Promise<void> {
  if (push.userIds.length === 0) return;
  try {
    await sender?.send(push);
  } catch (err) {
    log.error({ err }, 'A push could not be sent');
  }
}
