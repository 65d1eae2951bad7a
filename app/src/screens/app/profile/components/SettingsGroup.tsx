import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="detail" role="heading" className="px-4 font-medium">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
