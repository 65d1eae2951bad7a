import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import type { Message, SeqRange } from '@/database/messages.table';

const LONGEST_PAUSE_IN_RUN_MS = 5 * millisecondsInMinute;

/** Where a message stands among its neighbours. A run is what one person wrote in one go. */
export interface MessageRow {
  message: Message;
  startsDay: boolean;
  startsUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

const timeOf = ({ sentAt }: Message): number => Date.parse(sentAt);

/** Takes and gives the oldest first. `unread` is what was unread as the chat opened. */
export function messageRows(messages: Message[], unread: SeqRange, myId: string): MessageRow[] {
  const firstUnread = messages.find(
    ({ seq, authorId }) => seq >= unread.from && seq <= unread.to && authorId !== myId,
  );

  function areOneRun(earlier?: Message, later?: Message): boolean {
    if (!earlier || !later || later === firstUnread) return false;
    // Two deleted users may be different people.
    if (earlier.authorId === null || earlier.authorId !== later.authorId) return false;
    const pauseMs = timeOf(later) - timeOf(earlier);
    return pauseMs <= LONGEST_PAUSE_IN_RUN_MS && isSameDay(timeOf(earlier), timeOf(later));
  }

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      startsDay: !previous || !isSameDay(timeOf(previous), timeOf(message)),
      startsUnread: message === firstUnread,
      startsRun: !areOneRun(previous, message),
      endsRun: !areOneRun(message, messages[index + 1]),
    };
  });
}
