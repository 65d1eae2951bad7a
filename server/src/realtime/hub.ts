import { SOCKET_CLOSE } from '@wayfellow/core';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';
import type { ServerFrame, Topic } from './frames';
import { inChunks } from './in-chunks';
import { encodeFrame, sendEncoded } from './send';

/** A frame that some users get in place of everyone else's. */
export interface Substitute {
  userIds: string[];
  frame: ServerFrame;
}

/** What every instance must do with its own sockets. */
export type Order =
  | { kind: 'publish'; topic: Topic; frame: ServerFrame; substitute?: Substitute }
  | { kind: 'follow' | 'unfollow'; userId: string; topic: Topic }
  | { kind: 'disconnect'; topic: Topic }
  | { kind: 'reconnectAll' };

interface Following {
  topics: Set<Topic>;
  unfollowed: Set<Topic>;
}

/** This instance's sockets, by topic. */
export class Hub {
  private readonly sockets = new Map<WebSocket, Following>();
  private readonly followers = new Map<Topic, Set<WebSocket>>();
  private lastOrder = Promise.resolve();

  constructor(private readonly log: Logger) {}

  add(socket: WebSocket): void {
    const topics = new Set<Topic>();
    this.sockets.set(socket, { topics, unfollowed: new Set() });
    socket.on('close', () => {
      for (const topic of topics) this.leave(socket, topic);
      this.sockets.delete(socket);
    });
  }

  join(socket: WebSocket, topic: Topic): void {
    const following = this.sockets.get(socket);
    if (!following) return;
    following.topics.add(topic);
    this.followers.set(topic, (this.followers.get(topic) ?? new Set<WebSocket>()).add(socket));
  }

  /** For a topic read from the database, where a removal may have overtaken the answer. */
  joinUnlessUnfollowed(socket: WebSocket, topic: Topic): void {
    if (!this.sockets.get(socket)?.unfollowed.has(topic)) this.join(socket, topic);
  }

  leave(socket: WebSocket, topic: Topic): void {
    this.sockets.get(socket)?.topics.delete(topic);
    const followers = this.followers.get(topic);
    followers?.delete(socket);
    if (followers?.size === 0) this.followers.delete(topic);
  }

  /** Orders take turns, so every socket hears frames in the order that they were published. */
  take(order: Order): void {
    this.lastOrder = this.lastOrder
      .then(() => this.carryOut(order))
      .catch((err: unknown) => this.log.error({ err }, 'A realtime order failed'));
  }

  private carryOut(order: Order): Promise<void> {
    switch (order.kind) {
      case 'publish':
        return this.deliver(order.topic, order.frame, order.substitute);
      case 'follow':
        return inChunks(this.followersOf(`user:${order.userId}`), (socket) => {
          this.join(socket, order.topic);
        });
      case 'unfollow':
        return inChunks(this.followersOf(`user:${order.userId}`), (socket) => {
          this.leave(socket, order.topic);
          this.sockets.get(socket)?.unfollowed.add(order.topic);
        });
      case 'disconnect':
        return inChunks(this.followersOf(order.topic), (socket) => {
          socket.close(SOCKET_CLOSE.signedOut);
        });
      case 'reconnectAll':
        return inChunks([...this.sockets.keys()], (socket) => {
          socket.close(SOCKET_CLOSE.reconnect);
        });
    }
  }

  private deliver(topic: Topic, frame: ServerFrame, substitute?: Substitute): Promise<void> {
    const usual = encodeFrame(frame);
    const other = substitute ? encodeFrame(substitute.frame) : usual;
    const getsOther = new Set(substitute?.userIds.flatMap((id) => this.followersOf(`user:${id}`)));
    return inChunks(this.followersOf(topic), (socket) => {
      sendEncoded(socket, getsOther.has(socket) ? other : usual);
    });
  }

  private followersOf(topic: Topic): WebSocket[] {
    return [...(this.followers.get(topic) ?? [])];
  }
}
