import type { WebSocket } from 'ws';
import type { ServerFrame } from './frames';

const MAX_UNSENT_BYTES = 256 * 1024;

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** Drops a phone that doesn't keep up. It reconnects, and catches up over HTTP. */
export function sendEncoded(socket: WebSocket, frame: Buffer): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendEncoded(socket, encodeFrame(frame));
}
