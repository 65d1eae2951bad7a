import type { Finisher } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { LeaderboardRow } from '@/components/LeaderboardRow';
import { nameOf } from '@/lib/name-of';
import { useFormat } from '@/lib/useFormat';
import { useAccount } from '@/stores/account.store';

interface FinisherRowProps {
  finisher: Finisher;
  trailing?: ReactNode;
}

export function FinisherRow({ finisher, trailing }: FinisherRowProps): ReactNode {
  const { id: myId } = useAccount();
  const format = useFormat();
  return (
    <LeaderboardRow
      rank={finisher.rank}
      name={nameOf(finisher)}
      value={format.clock(finisher.resultSeconds).text}
      isMe={finisher.userId === myId}
      trailing={trailing}
    />
  );
}
