import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function TopSlab({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-background">
      <View className="rounded-b-3xl bg-surface" style={{ paddingTop: top }}>
        <View className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">{children}</View>
      </View>
    </View>
  );
}
