import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import type { TintTone } from '@/components/tone';

interface PointsCardProps {
  icon: LucideIcon;
  tone?: TintTone;
  words: { title: string; points: readonly string[] };
}

export function PointsCard({ icon, tone, words }: PointsCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} tone={tone} />
        <Text variant="cardTitle" role="heading" className="flex-1">
          {words.title}
        </Text>
      </View>
      {words.points.map((point) => (
        <View key={point} className="flex-row gap-3 pl-1">
          <Text aria-hidden tone="muted">
            •
          </Text>
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </Card>
  );
}
