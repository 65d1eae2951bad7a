import type { Guide } from '@wayfellow/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';

export function GuideHeading({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation(['guides', 'activity']);
  return (
    <View className="gap-2 px-1">
      <Text variant="title" role="heading">
        {guide.title}
      </Text>
      {guide.kind === 'mealPlan' ? (
        <Tag tone="accent" icon={Info} label={t('meals.guidance')} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Tag
            tone="accent"
            icon={ACTIVITY_ICONS[guide.activityType]}
            label={t(`activity:type.${guide.activityType}`)}
          />
          <Tag label={t(`level.${guide.level}`)} />
        </View>
      )}
      <Text variant="detail">{guide.summary}</Text>
    </View>
  );
}
