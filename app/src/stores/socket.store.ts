import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { logFault } from '@/lib/log-fault';
import type { FrameData, FrameType } from '@/services/socket/frames';
import type { SocketState } from '@/services/socket/socket.service';
import { useAccount } from './account.store';

export function useSocketState(): SocketState {
  return useStore(useAccount().socket.state);
}

/**
 * Keeps the queries under a key live: refetches them on each frame of the type that `isAboutIt`,
 * and after each connection, since frames may have been missed.
 */
export function useRefetchOn<Type extends FrameType>(
  type: Type,
  queryKey: QueryKey,
  isAboutIt: (data: FrameData<Type>) => boolean = () => true,
): void {
  const { queryClient, socket } = useAccount();
  const refetch = useEffectEvent(() => {
    queryClient.invalidateQueries({ queryKey }).catch(logFault);
  });
  const onFrame = useEffectEvent((data: FrameData<Type>) => {
    if (isAboutIt(data)) refetch();
  });

  useEffect(() => socket.on(type, (data) => onFrame(data)), [socket, type]);
  useEffect(() => socket.onReady(() => refetch()), [socket]);
}
