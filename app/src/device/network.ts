import type { Unsubscribe } from './device';

export interface SocketListener {
  onOpen(): void;
  onText(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  fetch: typeof fetch;
  openSocket(url: string, listener: SocketListener): Socket;
  /** A hint: a phone that says that it is online may still reach nothing. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
