import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';

export function RouteHeadline({ name, distanceM }: { name: string; distanceM: number }): ReactNode {
  const distance = useFormat().distance(distanceM);
  return (
    <View className="gap-1 px-1">
      <Text variant="title" role="heading">
        {name}
      </Text>
      <Text variant="cardTitle" tone="muted" aria-label={distance.spoken}>
        {distance.text}
      </Text>
    </View>
  );
}
