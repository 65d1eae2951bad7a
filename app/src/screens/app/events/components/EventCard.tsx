import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/lib/useIsCramped';
import { useEventState } from '@/stores/events.store';
import { useEventText } from '../hooks/useEventText';
import { DateLeaf } from './DateLeaf';
import { EventTags } from './EventTags';
import { canRegister, RegisterButton } from './RegisterButton';

export function EventCard({ event }: { event: EventView }): ReactNode {
  const navigation = useNavigation();
  const state = useEventState(event);
  const text = useEventText(event);
  const isCramped = useIsCramped();

  // Register lies beside the tappable part, since a screen reader can't reach a button in a button.
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        className="-m-4 gap-3 p-4 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          {!isCramped && <DateLeaf instant={event.liveStart} />}
          <View className="flex-1">
            <Text variant="cardTitle" className="leading-6">
              {event.name}
            </Text>
            <Text variant="detail">{`${text.kind} · ${text.entrants}`}</Text>
          </View>
          {!isCramped && <Icon icon={ChevronRight} tone="muted" />}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="detail">{text.when(state)}</Text>
          <EventTags event={event} state={state} />
        </View>
      </Pressable>
      {canRegister(event, state) && (
        <RegisterButton key={event.id} eventId={event.id} variant="secondary" />
      )}
    </Card>
  );
}
