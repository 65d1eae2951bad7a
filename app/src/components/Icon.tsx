import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToneColor, type Tone } from './tone';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} fill={isFilled ? color : 'none'} />
    </View>
  );
}
