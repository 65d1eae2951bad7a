import type { ActivityType } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/lib/useFormat';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';

interface SessionHeadlineProps {
  name: string;
  type: ActivityType;
  startedAt: number;
}

export function SessionHeadline({ name, type, startedAt }: SessionHeadlineProps): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={ACTIVITY_ICONS[type]} size={48} />
      <View className="flex-1">
        <Text variant="section" role="heading">
          {name}
        </Text>
        <Text variant="detail">{format.dayAndTime(startedAt)}</Text>
      </View>
    </View>
  );
}
