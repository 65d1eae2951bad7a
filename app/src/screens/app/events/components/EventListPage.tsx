import type { ReactNode } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { FixedPage } from '@/layouts/FixedPage';
import { useIsOnline } from '@/stores/device.store';
import { useEventPages, type EventListName } from '@/stores/events.store';
import { EventCard } from './EventCard';
import { NoEvents } from './NoEvents';

export function EventListPage({ list }: { list: EventListName }): ReactNode {
  const isOnline = useIsOnline();
  const query = useEventPages(list);
  return (
    <FixedPage>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(event) => <EventCard event={event} />}
        header={isOnline ? undefined : <OfflineNotice />}
        empty={<NoEvents list={list} />}
      />
    </FixedPage>
  );
}
