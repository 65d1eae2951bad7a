import { SOCKET_CLOSE } from '@wayfellow/core';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';
import { logFault } from '@/lib/log-fault';
import type { AccountBase } from '../account-base';
import { isApiFailure } from '../api/api-error';
import { backoffMs } from '../sync/backoff';
import { isFrame } from './frames';
import type { FrameData, FrameType, RequestFrame, ServerFrame } from './frames';
import { openLink } from './link';
import type { Link } from './link';

/** Someone is looking at the app, so the wait stops growing at about half a minute. */
const MAX_COUNTED_FAILURES = 6;

/** It is `closed` in the background and without a token, and `reconnecting` after any failure. */
export type SocketState = 'closed' | 'connecting' | 'reconnecting' | 'ready';

/** The account's one socket, kept open while the app is in front. */
export interface LiveSocket {
  state: StoreApi<SocketState>;
  on<Type extends FrameType>(type: Type, listener: (data: FrameData<Type>) => void): Unsubscribe;
  /** Tells of each connection. Frames may have been missed before it. */
  onReady(listener: () => void): Unsubscribe;
  /** Drops the frame unless the state is `ready`. */
  send(frame: RequestFrame): void;
  /** Replaces a link that has stopped answering. */
  reconnect(): void;
}

export function createSocket({ credentials, device, lifetime }: AccountBase): LiveSocket {
  const state = createStore<SocketState>(() => 'closed');
  const frames = createListeners<[ServerFrame]>();
  let link: Link | null = null;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isWanted = (): boolean => device.lifecycle.isForeground() && !lifetime.hasEnded();

  function dropLink(nextState: SocketState): void {
    clearTimeout(retryTimer);
    link?.close();
    link = null;
    state.setState(nextState);
  }

  function reconnect(): void {
    failures = 0;
    dropLink(isWanted() ? 'connecting' : 'closed');
    if (isWanted()) connect();
  }

  function retryLater(): void {
    failures = Math.min(failures + 1, MAX_COUNTED_FAILURES);
    dropLink('reconnecting');
    retryTimer = setTimeout(connect, backoffMs(failures));
  }

  function connect(): void {
    credentials.token().then(openWith).catch(failToOpen);
  }

  function openWith(token: string): void {
    if (link || !isWanted()) return;
    link = openLink(device, token, {
      onFrame(frame) {
        if (frame.type === 'ready') {
          failures = 0;
          state.setState('ready');
        }
        frames.emit(frame);
      },
      onLost(code) {
        if (code === SOCKET_CLOSE.signedOut) credentials.refuse(token);
        else retryLater();
      },
    });
  }

  function failToOpen(error: unknown): void {
    if (isApiFailure(error, 'unauthorised') || !isWanted()) return dropLink('closed');
    logFault(error);
    retryLater();
  }

  const on: LiveSocket['on'] = (type, listener) =>
    frames.add((frame) => {
      if (isFrame(frame, type)) listener(frame.data);
    });

  lifetime.onEnd(device.lifecycle.onChange(reconnect));
  lifetime.onEnd(device.network.onChange(reconnect));
  lifetime.onEnd(() => dropLink('closed'));
  credentials.onRefused(() => dropLink('closed'));
  credentials.onRenewed(reconnect);
  reconnect();

  return {
    state,
    on,
    onReady: (listener) => on('ready', () => listener()),
    send(frame) {
      if (state.getState() === 'ready') link?.send(frame);
    },
    reconnect,
  };
}
