import { messageTextSchema } from '@wayfellow/core';
import { selectLaneBodies } from '@/database/outbox.table';
import type { RecordKey } from '@/database/outbox.table';
import type { AccountBase } from '../account-base';
import type { OutgoingMessage } from './send-frame';

export const MESSAGE_KIND = 'message';

export interface Attachment {
  routeId: string;
  /** False hides its start and finish. */
  wholeRoute: boolean;
}

export interface MessageContent extends Partial<Attachment> {
  text: string;
}

export interface UnsentMessage extends OutgoingMessage {
  /** The server's reason for refusing it. Null while it waits to be sent. */
  refusal: string | null;
}

/** My messages that the server doesn't have yet. They are stored in the outbox and nowhere else. */
export interface Unsent {
  add(groupId: string, content: MessageContent): void;
  inChat(groupId: string): UnsentMessage[];
  retry(clientId: string): void;
  remove(clientId: string): void;
}

const recordOf = (clientId: string): RecordKey => ({ kind: MESSAGE_KIND, id: clientId });
const laneOf = (groupId: string): string => `chat:${groupId}`;

export function createUnsent({ database, device, outbox }: AccountBase): Unsent {
  return {
    add(groupId, { text, routeId, wholeRoute = false }) {
      const clientId = device.newUuid();
      outbox.add({
        record: recordOf(clientId),
        lane: laneOf(groupId),
        waitsFor: routeId ? { kind: 'route', id: routeId } : undefined,
        method: 'POST',
        path: `/groups/${groupId}/messages`,
        body: { clientId, groupId, text: messageTextSchema.parse(text), routeId, wholeRoute },
      });
    },
    inChat(groupId) {
      const statusOf = outbox.statuses(MESSAGE_KIND);
      return selectLaneBodies<OutgoingMessage>(database, laneOf(groupId)).map((message) => ({
        ...message,
        refusal: statusOf(message.clientId).syncError,
      }));
    },
    retry: (clientId) => outbox.retry(recordOf(clientId)),
    remove: (clientId) => outbox.remove(recordOf(clientId)),
  };
}
