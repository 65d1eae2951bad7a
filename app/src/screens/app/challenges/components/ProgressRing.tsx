import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useToneColor, type TintTone } from '@/components/tone';

interface ProgressRingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
  thickness: number;
  tone: TintTone;
  children?: ReactNode;
}

/** Only a picture: the text in or beside it tells a screen reader the same. */
export function ProgressRing({
  share,
  size,
  thickness,
  tone,
  children,
}: ProgressRingProps): ReactNode {
  const trackColor = useThemeColor('border');
  const color = useToneColor(tone);
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const length = 2 * Math.PI * radius;
  const ring = { cx: centre, cy: centre, r: radius, strokeWidth: thickness, fill: 'none' };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={trackColor} />
          {share > 0 && (
            <Circle
              {...ring}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[length * share, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
