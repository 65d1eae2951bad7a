import { useThemeColor } from 'heroui-native/hooks';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToneColor } from '@/components/tone';

/** Filled with amber, since the ink that outlines it is brown in the light theme. */
export function StreakFlame({ size }: { size: number }): ReactNode {
  const ink = useToneColor('warning');
  const amber = useThemeColor('warning');
  return (
    <View aria-hidden>
      <Flame size={size} color={ink} fill={amber} strokeWidth={1.5} />
    </View>
  );
}
