import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { createClient } from 'redis';
import type { Hub, Order } from './hub';

const RETRY_MS = 1000;
const PING_MS = 5000;
const SILENCE_MS = 3 * PING_MS;
const OUTAGE_CATCH_UP_MS = 60_000;

export interface Relay {
  /** Passes the order to the other instances. It never throws. */
  pass(order: Order): void;
  close(): void;
}

interface Envelope {
  from: string;
  order: Order;
}

/**
 * Redis keeps nothing for an instance that is cut off, so an outage loses messages, removals and
 * sign-outs alike. Reconnecting mends them all: a phone's token and groups are read afresh, and it
 * catches up over HTTP. So phones reconnect when an outage ends, and now and then while it lasts.
 */
export function openRelay(url: string, channel: string, hub: Hub, log: Logger): Relay {
  const instanceId = randomUUID();
  const redis = createClient({
    url,
    // Version 3 of the protocol lets one connection both subscribe and publish.
    RESP: 3,
    disableOfflineQueue: true,
    pingInterval: PING_MS,
    socket: { socketTimeout: SILENCE_MS, reconnectStrategy: RETRY_MS },
  });
  let othersMissedOrders = false;

  function pass(order: Order): void {
    const envelope: Envelope = { from: instanceId, order };
    redis.publish(channel, JSON.stringify(envelope)).catch((err: unknown) => {
      othersMissedOrders = true;
      log.debug({ err }, 'An order did not reach the other instances');
    });
  }

  function receive(text: string): void {
    try {
      const { from, order }: Envelope = JSON.parse(text);
      if (from !== instanceId) hub.take(order);
    } catch (err) {
      log.error({ err }, 'Something other than an order came through Redis');
    }
  }

  function catchOthersUp(): void {
    if (!othersMissedOrders) return;
    othersMissedOrders = false;
    pass({ kind: 'reconnectAll' });
  }

  async function resume(): Promise<void> {
    await redis.subscribe(channel, receive);
    hub.take({ kind: 'reconnectAll' });
    catchOthersUp();
    log.info('Connected to Redis');
  }

  function warn(err: unknown): void {
    log.warn({ err }, 'Redis is out of reach');
  }

  redis.on('error', warn);
  redis.on('ready', () => resume().catch(warn));
  redis.connect().catch(warn);
  const outageCheck = setInterval(() => {
    if (redis.isReady) catchOthersUp();
    else hub.take({ kind: 'reconnectAll' });
  }, OUTAGE_CATCH_UP_MS);

  function close(): void {
    clearInterval(outageCheck);
    redis.destroy();
  }

  return { pass, close };
}
