import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve, type ServerType } from '@hono/node-server';
import type { Hono, MiddlewareHandler } from 'hono';
import { createApp } from './app';
import type { Backend, ServerParts } from './backend';
import type { Settings } from './config/settings.config';
import { scheduleJobs } from './jobs';
import { connectDatabase } from './lib/database';
import { SharedReads } from './lib/shared-reads';
import { Turns } from './lib/turns';
import { migrate } from './migrate';
import { serveSockets } from './realtime/gateway';
import { Hub } from './realtime/hub';
import { openRealtime } from './realtime/realtime';

export interface RunningServer {
  port: number;
  backend: Backend;
  /** Lets requests, messages and jobs that are under way finish first. */
  close(): Promise<void>;
}

/** Migrates the database and starts to serve. The extra middleware runs before all of ours. */
export async function launchServer(
  parts: ServerParts,
  extraMiddleware: MiddlewareHandler[] = [],
): Promise<RunningServer> {
  const { settings, log } = parts;
  await migrate(settings.DATABASE_URL);

  const hub = new Hub(log);
  const backend: Backend = {
    ...parts,
    db: connectDatabase(settings.DATABASE_URL),
    realtime: openRealtime(hub, settings, log),
    chatTurns: new Turns(),
    challengeBoards: new SharedReads(),
  };
  const { http, port } = await listen(createApp(backend, extraMiddleware).fetch, settings);
  const closeSockets = serveSockets(http, backend, hub);
  const stopJobs = scheduleJobs(backend);
  log.info({ port }, 'Listening');

  async function close(): Promise<void> {
    await Promise.all([promisify(http.close.bind(http))(), closeSockets(), stopJobs()]);
    backend.realtime.close();
    await backend.db.pool.end();
    log.info('Stopped');
  }

  return { port, backend, close };
}

function listen(
  fetch: Hono['fetch'],
  settings: Settings,
): Promise<{ http: ServerType; port: number }> {
  return new Promise((resolve, reject) => {
    const options = { fetch, port: settings.PORT, hostname: settings.HOST };
    const http = serve(options, ({ port }: AddressInfo) => resolve({ http, port }));
    http.once('error', reject);
  });
}
