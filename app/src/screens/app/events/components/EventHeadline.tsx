import type { EventState } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import { useIsCramped } from '@/lib/useIsCramped';
import { useEventText } from '../hooks/useEventText';
import { DateLeaf } from './DateLeaf';
import { EventTags } from './EventTags';

export function EventHeadline({
  event,
  state,
}: {
  event: EventView;
  state: EventState;
}): ReactNode {
  const { t } = useTranslation(['events', 'activity']);
  const format = useFormat();
  const text = useEventText(event);
  const isCramped = useIsCramped();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isCramped && <DateLeaf instant={event.liveStart} />}
        <View className="flex-1">
          <Text variant="section" role="heading">
            {event.name}
          </Text>
          <Text variant="detail">
            {t('detail.by', { name: event.organiserName ?? t('detail.deletedUser') })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail">{text.when(state)}</Text>
        <EventTags event={{ ...event, registration: null }} state={state} />
      </View>
      <View className="h-px bg-border" />
      <Overview
        columns={[
          { label: t('detail.distance'), value: format.distance(event.distanceM).text },
          { label: t('detail.activity'), value: t(`activity:type.${event.activityType}`) },
          { label: t('detail.entrants'), value: format.count(event.entrantCount) },
        ]}
      />
    </Card>
  );
}
