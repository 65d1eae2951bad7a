import type { Unsubscribe } from '@/device/device';
import type { Network, Socket, SocketListener } from '@/device/network';
import type { AppProcess } from './state';

/** What the browser's WebSocket and the `ws` package have in common. */
interface StandardSocket extends Socket {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void;
}

export interface Transport {
  fetch: typeof fetch;
  WebSocket: new (url: string) => StandardSocket;
}

const ABNORMAL_CLOSURE = 1006;

/** Real requests and sockets, behind the phone's network switch. */
export class SimulatedNetwork implements Network {
  private readonly sockets = new Map<StandardSocket, SocketListener>();

  constructor(
    private readonly process: AppProcess,
    private readonly transport: Transport,
  ) {
    this.onChange((isOnline) => {
      if (!isOnline) this.cutSockets();
    });
  }

  isOnline = (): boolean => this.process.phone.getState().isOnline;

  onChange = (listener: (isOnline: boolean) => void): Unsubscribe =>
    this.process.watch('isOnline', listener);

  /** Going offline or being killed mid-request loses the reply, though the server has acted. */
  fetch: typeof fetch = async (input, init) => {
    const { fetch } = this.transport;
    this.requireSignal();
    try {
      return await fetch(input, init);
    } finally {
      this.requireSignal();
    }
  };

  openSocket = (url: string, listener: SocketListener): Socket => {
    if (this.isCutOff()) return this.refuseSocket(listener);

    const socket = new this.transport.WebSocket(url);
    this.sockets.set(socket, listener);
    socket.addEventListener('open', () => this.sockets.get(socket)?.onOpen());
    socket.addEventListener('message', ({ data }) =>
      this.sockets.get(socket)?.onText(String(data)),
    );
    socket.addEventListener('error', () => this.reportClosed(socket, ABNORMAL_CLOSURE));
    socket.addEventListener('close', ({ code }) => this.reportClosed(socket, code));
    return socket;
  };

  cutSockets(): void {
    for (const socket of [...this.sockets.keys()]) {
      this.reportClosed(socket, ABNORMAL_CLOSURE);
      socket.close();
    }
  }

  private isCutOff(): boolean {
    return !this.process.isAlive || !this.isOnline();
  }

  private requireSignal(): void {
    if (this.isCutOff()) throw new TypeError('Network request failed');
  }

  private refuseSocket(listener: SocketListener): Socket {
    setTimeout(() => {
      if (this.process.isAlive) listener.onClose(ABNORMAL_CLOSURE);
    });
    return { send: () => undefined, close: () => undefined };
  }

  private reportClosed(socket: StandardSocket, code: number): void {
    const listener = this.sockets.get(socket);
    this.sockets.delete(socket);
    if (this.process.isAlive) listener?.onClose(code);
  }
}
