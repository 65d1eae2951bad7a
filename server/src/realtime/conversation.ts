import type { WebSocket } from 'ws';
import type { Backend } from '../backend';
import { explainError } from '../lib/explain-error';
import { parseOrRefuse } from '../lib/invalid-request';
import { Refusal } from '../lib/refusal';
import {
  refusableMessageSchema,
  type RequestFrame,
  requestFrameSchema,
} from '../schemas/socket.schema';
import type { User } from '../schemas/user.schema';
import { requireVerified } from '../services/membership.service';
import { sendMessage } from '../services/message-write.service';
import type { ServerFrame } from './frames';
import type { Hub } from './hub';

const MAX_WATCHED_EVENTS = 20;

/** Answers the frames of a socket that has signed in. */
export class Conversation {
  private readonly watchedEventIds = new Set<string>();

  constructor(
    private readonly backend: Backend,
    private readonly hub: Hub,
    private readonly socket: WebSocket,
    private readonly user: Pick<User, 'id' | 'verified'>,
  ) {}

  async answer(frame: unknown): Promise<ServerFrame | null> {
    try {
      return await this.carryOut(parseOrRefuse(requestFrameSchema, frame));
    } catch (error) {
      const failure = explainError(error, this.backend.log);
      const message = refusableMessageSchema.safeParse(frame).data;
      if (!message) return { type: 'frame.refused', data: failure };
      return { type: 'message.refused', data: { clientId: message.data.clientId, ...failure } };
    }
  }

  private async carryOut(frame: RequestFrame): Promise<ServerFrame | null> {
    switch (frame.type) {
      case 'heartbeat':
        return { type: 'heartbeat', data: {} };
      case 'message.send': {
        const { groupId, ...draft } = frame.data;
        const message = await sendMessage(this.backend, this.user.id, groupId, draft);
        return { type: 'message.ack', data: { clientId: draft.clientId, message } };
      }
      case 'event.watch':
        this.watch(frame.data.eventId);
        return null;
      case 'event.unwatch':
        this.unwatch(frame.data.eventId);
        return null;
    }
  }

  private watch(eventId: string): void {
    requireVerified(this.user);
    if (this.watchedEventIds.has(eventId)) return;
    if (this.watchedEventIds.size >= MAX_WATCHED_EVENTS) {
      throw new Refusal(
        409,
        'too_many_events',
        `You can watch ${MAX_WATCHED_EVENTS} events at once.`,
      );
    }
    this.watchedEventIds.add(eventId);
    this.hub.join(this.socket, `event:${eventId}`);
  }

  private unwatch(eventId: string): void {
    this.watchedEventIds.delete(eventId);
    this.hub.leave(this.socket, `event:${eventId}`);
  }
}
