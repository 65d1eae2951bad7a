import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { SectionTitle } from '@/components/SectionTitle';
import { useUser } from '@/stores/account.store';
import { useByTheClock, useEventPages } from '@/stores/events.store';
import { EventCard } from './EventCard';
import { NoEvents } from './NoEvents';

/** One list in order of start, which the clock divides into the live and the upcoming. */
export function CurrentEvents(): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { isOrganiser } = useUser();
  const query = useEventPages('current');
  const events = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const startedCount = useByTheClock(
    (now) => events.filter(({ liveStart }) => Date.parse(liveStart) <= now).length,
  );

  const header = (
    <>
      <OfflineNotice />
      {isOrganiser && <OrganiserButtons />}
      <SectionTitle
        title={t(startedCount > 0 ? 'list.live' : 'list.upcoming')}
        action={{
          label: t('list.seeFinished'),
          onPress: () => navigation.navigate('FinishedEvents'),
        }}
      />
    </>
  );

  function renderEvent(event: EventView): ReactElement {
    const followsTheLive = startedCount > 0 && event.id === events[startedCount]?.id;
    return (
      <View className="gap-4">
        {followsTheLive && <SectionTitle title={t('list.upcoming')} />}
        <EventCard event={event} />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      renderItem={renderEvent}
      header={header}
      empty={<NoEvents list="current" />}
    />
  );
}

function OrganiserButtons(): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={t('list.create')}
        icon={Plus}
        onPress={() => navigation.navigate('NewEvent')}
        className="grow"
      />
      <Button
        label={t('list.manage')}
        variant="secondary"
        icon={SlidersHorizontal}
        onPress={() => navigation.navigate('OrganisedEvents')}
        className="grow"
      />
    </View>
  );
}
