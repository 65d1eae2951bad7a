import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';
import { createListeners } from '@/lib/listeners';
import { logFault } from '@/lib/log-fault';
import type { Network } from './network';

const listeners = createListeners<[boolean]>();
let isOnline = true;

function noteState({ isConnected = true }: NetworkState): void {
  if (isConnected === isOnline) return;
  isOnline = isConnected;
  listeners.emit(isOnline);
}

addNetworkStateListener(noteState);
getNetworkStateAsync().then(noteState, logFault);

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }) => listener.onText(String(data));
    socket.onclose = ({ code }) => listener.onClose(code);
    return socket;
  },
  isOnline: () => isOnline,
  onChange: listeners.add,
};
