import type { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '@/device/device';
import { coalesceByKey } from '@/lib/coalesce';
import type { LiveSocket } from '../socket/socket.service';
import { eventKeys } from './query-keys';

/** Has the server send hints about an event for as long as any screen watches it. */
export function createEventWatch(
  queryClient: QueryClient,
  socket: LiveSocket,
): (eventId: string) => Unsubscribe {
  /** An id is here once for each of its watchers. */
  const watched: string[] = [];

  // Hints can come faster than a slow link answers. If each cancelled the load before it, the
  // board would never change, so a load under way finishes first.
  const refetchInTurn = coalesceByKey(async (eventId) => {
    const queryKey = eventKeys.event(eventId);
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries({ queryKey });
  });

  function askForHints(eventId: string): void {
    socket.send({ type: 'event.watch', data: { eventId } });
  }

  function declineHints(eventId: string): void {
    socket.send({ type: 'event.unwatch', data: { eventId } });
  }

  // Hints about the mover's own events come unasked, and a busy board sends one a second.
  socket.on('event.leaderboard', ({ eventId }) => {
    if (watched.includes(eventId)) void refetchInTurn(eventId);
    else declineHints(eventId);
  });
  socket.onReady(() => watched.forEach(askForHints));

  return (eventId) => {
    if (!watched.includes(eventId)) {
      askForHints(eventId);
      void refetchInTurn(eventId);
    }
    watched.push(eventId);

    return () => {
      watched.splice(watched.indexOf(eventId), 1);
      if (!watched.includes(eventId)) declineHints(eventId);
    };
  };
}
