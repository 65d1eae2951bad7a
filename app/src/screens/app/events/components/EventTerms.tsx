import { PROVISIONAL_MS } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Medal from 'lucide-react-native/icons/medal';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';

/** The live window, and how results are ranked. */
export function EventTerms({ event }: { event: EventView }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { activityType, distanceM, liveStart, liveEnd } = event;
  const distance = format.distance(distanceM).text;
  const rules = [
    { icon: ACTIVITY_ICONS[activityType], text: t(`rules.cover.${activityType}`, { distance }) },
    { icon: Timer, text: t('rules.time') },
    { icon: Medal, text: t('rules.rank') },
    { icon: CloudUpload, text: t('rules.sync', { hours: millisecondsToHours(PROVISIONAL_MS) }) },
  ];

  return (
    <>
      <SectionTitle title={t('detail.window')} />
      <RowGroup>
        <Row title={t('detail.starts')} detail={format.dayAndTime(Date.parse(liveStart))} />
        <Row title={t('detail.ends')} detail={format.dayAndTime(Date.parse(liveEnd))} />
        <Text variant="detail" className="p-4">
          {t('detail.yourTime')}
        </Text>
      </RowGroup>
      <SectionTitle title={t('rules.title')} />
      <Card>
        {rules.map(({ icon, text }) => (
          <View key={text} className="flex-row gap-3">
            <Icon icon={icon} tone="accent" />
            <Text className="flex-1 text-sm">{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
