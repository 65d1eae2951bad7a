import type { ServerType } from '@hono/node-server';
import { HEARTBEAT_MS, MAX_FRAME_BYTES, SOCKET_CLOSE } from '@wayfellow/core';
import { WebSocketServer } from 'ws';
import type { Backend } from '../backend';
import { renewPresence } from '../services/presence.service';
import { Connection } from './connection';
import type { Hub } from './hub';
import { inChunks } from './in-chunks';

const GOODBYE_MS = 1000;

/**
 * Serves `GET /socket`, straight on `ws`: Hono's helper would keep each socket's request in memory.
 * Returns a function that closes every socket, and waits for the work under way.
 */
export function serveSockets(http: ServerType, backend: Backend, hub: Hub): () => Promise<void> {
  const server = new WebSocketServer({
    noServer: true,
    path: '/socket',
    maxPayload: MAX_FRAME_BYTES,
  });
  const connections = new Set<Connection>();

  http.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection(backend, hub, socket);
      connections.add(connection);
      void connection.ended.then(() => connections.delete(connection));
    });
  });

  async function beat(): Promise<void> {
    await inChunks([...connections], (connection) => connection.beat());
    await renewPresence(
      backend.db,
      [...connections].map(({ id }) => id),
    );
  }

  const heartbeat = setInterval(() => {
    beat().catch((err: unknown) => backend.log.error({ err }, 'A heartbeat failed'));
  }, HEARTBEAT_MS);

  return async () => {
    clearInterval(heartbeat);
    server.close();
    for (const socket of server.clients) socket.close(SOCKET_CLOSE.reconnect);
    const cutOff = setTimeout(() => {
      for (const socket of server.clients) socket.terminate();
    }, GOODBYE_MS);
    await Promise.all([...connections].map(({ ended }) => ended));
    clearTimeout(cutOff);
  };
}
