import { HEARTBEAT_MS } from '@wayfellow/core';
import type { Device } from '@/device/device';
import type { RequestFrame, ServerFrame } from './frames';

const FIRST_FRAME_TIMEOUT_MS = 10_000;
const LONGEST_SILENCE_MS = 2 * HEARTBEAT_MS;

interface LinkListener {
  onFrame(frame: ServerFrame): void;
  /** The code is null when the link went silent. */
  onLost(code: number | null): void;
}

/** One WebSocket, from its `auth` frame to its end. */
export interface Link {
  send(frame: RequestFrame): void;
  /** The listener hears nothing more. */
  close(): void;
}

export function openLink({ apiUrl, network }: Device, token: string, listener: LinkListener): Link {
  let isClosed = false;
  let silenceTimer = setTimeout(() => lose(null), FIRST_FRAME_TIMEOUT_MS);

  const socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, {
    onOpen() {
      if (!isClosed) socket.send(JSON.stringify({ type: 'auth', data: { token } }));
    },
    onText(text) {
      if (isClosed) return;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(() => lose(null), LONGEST_SILENCE_MS);
      listener.onFrame(JSON.parse(text));
    },
    onClose: lose,
  });

  function close(): void {
    isClosed = true;
    clearTimeout(silenceTimer);
    socket.close();
  }

  /** A dead link may never report its close, so nothing waits for that. */
  function lose(code: number | null): void {
    if (isClosed) return;
    close();
    listener.onLost(code);
  }

  return { send: (frame) => socket.send(JSON.stringify(frame)), close };
}
