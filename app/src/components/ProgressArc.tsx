import { useThemeColor } from 'heroui-native/hooks';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { useToneColor, type Tone } from './tone';

const FillingCircle = Animated.createAnimatedComponent(Circle);

// In degrees. A circle is drawn clockwise from three o'clock.
const SHAPES = {
  gauge: { start: 135, sweep: 270 },
  ring: { start: -90, sweep: 360 },
};
const FILL_MS = 1000;

interface ProgressArcProps {
  /** From 0 to 1. Anything more shows as full. */
  fraction: number;
  /** A gauge is open at the bottom. A ring reads better when small. */
  shape?: keyof typeof SHAPES;
  size: number;
  strokeWidth: number;
  tone: Tone;
  /** Shown in the middle. */
  children?: ReactNode;
}

/** Only a picture: the text in or beside it tells a screen reader the same. */
export function ProgressArc({
  fraction,
  shape = 'gauge',
  size,
  strokeWidth,
  tone,
  children,
}: ProgressArcProps): ReactNode {
  const trackColor = useThemeColor('border');
  const fillColor = useToneColor(tone);
  const { start, sweep } = SHAPES[shape];
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const length = (circumference * sweep) / 360;

  const filled = useSharedValue(0);
  useEffect(() => {
    filled.set(withTiming(Math.min(fraction, 1), { duration: FILL_MS }));
  }, [filled, fraction]);
  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - filled.get()) }));

  const arc = { cx: centre, cy: centre, r: radius, strokeDasharray: [length, 2 * circumference] };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute">
        <Svg width={size} height={size}>
          <G
            fill="none"
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            transform={`rotate(${start} ${centre} ${centre})`}
          >
            <Circle {...arc} stroke={trackColor} />
            {fraction > 0 && (
              <FillingCircle {...arc} stroke={fillColor} animatedProps={fillProps} />
            )}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
