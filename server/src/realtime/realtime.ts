import type { Logger } from 'pino';
import type { Settings } from '../config/settings.config';
import type { Hint, ServerFrame, Topic } from './frames';
import type { Hub, Order, Substitute } from './hub';
import { openRelay } from './relay';

const MERGE_MS = 1000;

/** Reaches the sockets of every instance, and never throws. Call it after the commit. */
export interface Realtime {
  publish(topic: Topic, frame: ServerFrame, substitute?: Substitute): void;
  /** The first hint goes at once. Equal ones that follow are merged into one a second. */
  publishMerged(topic: Topic, hint: Hint): void;
  follow(userId: string, topic: Topic): void;
  unfollow(userId: string, topic: Topic): void;
  /** Closes a user's sockets, or one token's, as signed out. */
  disconnect(topic: `${'user' | 'token'}:${string}`): void;
  close(): void;
}

export function openRealtime(hub: Hub, settings: Settings, log: Logger): Realtime {
  // Named for the database, so that staging and production can share a Redis.
  const channel = `wayfellow${new URL(settings.DATABASE_URL).pathname}`;
  const relay = settings.REDIS_URL ? openRelay(settings.REDIS_URL, channel, hub, log) : null;
  const recentHints = new Set<string>();
  const heldHints = new Set<string>();

  function giveOrder(order: Order): void {
    hub.take(order);
    relay?.pass(order);
  }

  function publish(topic: Topic, frame: ServerFrame, substitute?: Substitute): void {
    giveOrder({ kind: 'publish', topic, frame, substitute });
  }

  function publishMerged(topic: Topic, hint: Hint): void {
    const key = JSON.stringify([topic, hint]);
    if (recentHints.has(key)) {
      heldHints.add(key);
      return;
    }
    publish(topic, hint);
    recentHints.add(key);
    setTimeout(() => {
      recentHints.delete(key);
      if (heldHints.delete(key)) publishMerged(topic, hint);
    }, MERGE_MS).unref();
  }

  return {
    publish,
    publishMerged,
    follow: (userId, topic) => giveOrder({ kind: 'follow', userId, topic }),
    unfollow: (userId, topic) => giveOrder({ kind: 'unfollow', userId, topic }),
    disconnect: (topic) => giveOrder({ kind: 'disconnect', topic }),
    close: () => relay?.close(),
  };
}
