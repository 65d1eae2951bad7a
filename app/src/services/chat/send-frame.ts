import type { MessageDraft } from '@wayfellow/server/schemas/message.schema';
import type { Message } from '@/database/messages.table';
import { ApiError, failureKindOf } from '../api/api-error';
import { BASE_TIMEOUT_MS } from '../api/transport';
import { createLifetime } from '../lifetime';
import type { LiveSocket } from '../socket/socket.service';

export type OutgoingMessage = MessageDraft & { groupId: string };

/** Sends `message.send`. It resolves and fails as the same request over HTTP would. */
export function sendAsFrame(socket: LiveSocket, outgoing: OutgoingMessage): Promise<Message> {
  const wait = createLifetime();
  const answer = new Promise<Message>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout'));
      socket.reconnect();
    }, BASE_TIMEOUT_MS);

    wait.onEnd(() => clearTimeout(timer));
    wait.onEnd(socket.state.subscribe(() => reject(new ApiError('unreachable'))));
    wait.onEnd(
      socket.on('message.ack', ({ clientId, message }) => {
        if (clientId === outgoing.clientId) resolve(message);
      }),
    );
    wait.onEnd(
      socket.on('message.refused', ({ clientId, status, error }) => {
        if (clientId !== outgoing.clientId) return;
        reject(new ApiError(failureKindOf(status), { status, ...error }));
      }),
    );
    socket.send({ type: 'message.send', data: outgoing });
  });
  return answer.finally(wait.end);
}
