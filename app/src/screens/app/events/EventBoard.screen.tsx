import type { Finisher } from '@wayfellow/server/schemas/event.schema';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { SectionTitle } from '@/components/SectionTitle';
import { FixedPage } from '@/layouts/FixedPage';
import { nameOf } from '@/lib/name-of';
import { useIsCramped } from '@/lib/useIsCramped';
import type { ScreenProps } from '@/navigation/screens';
import { useEvent, useEventBoard } from '@/stores/events.store';
import { BoardStatus } from './components/BoardStatus';
import { FinisherRow } from './components/FinisherRow';
import { DisqualifySheet } from './Disqualify.sheet';

export function EventBoardScreen({ route }: ScreenProps<'EventBoard'>): ReactNode {
  const { t } = useTranslation('events');
  const { id } = route.params;
  const isCramped = useIsCramped();
  const event = useEvent(id).data;
  const query = useEventBoard(id);
  const board = query.data?.pages[0];
  const [accused, setAccused] = useState<Finisher | null>(null);

  const header = board && (
    <>
      <OfflineNotice />
      {event && <SectionTitle title={event.name} />}
      <BoardStatus board={board} />
    </>
  );

  function renderFinisher(finisher: Finisher): ReactElement {
    const disqualify = event?.canManage && (
      <IconButton
        icon={Ban}
        tone="muted"
        label={t('disqualify.title', { name: nameOf(finisher) })}
        onPress={() => setAccused(finisher)}
      />
    );
    return <FinisherRow finisher={finisher} trailing={disqualify} />;
  }

  return (
    <FixedPage footer={!isCramped && board?.me && <FinisherRow finisher={board.me} />}>
      <PagedList
        query={query}
        keyOf={({ userId, resultSeconds }) => `${resultSeconds}_${userId}`}
        header={header}
        renderItem={renderFinisher}
      />
      {accused && (
        <DisqualifySheet eventId={id} entrant={accused} onClose={() => setAccused(null)} />
      )}
    </FixedPage>
  );
}
