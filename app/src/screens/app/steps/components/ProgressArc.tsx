import { useThemeColor } from 'heroui-native/hooks';
import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { useToneColor, type Tone } from '@/components/tone';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// A circle is drawn clockwise from three o'clock. These leave its bottom quarter open.
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;
const FILL_MS = 1000;

interface ProgressArcProps {
  /** From 0 to 1. Anything more shows as full. */
  fraction: number;
  size: number;
  strokeWidth: number;
  tone: Tone;
}

export function ProgressArc({ fraction, size, strokeWidth, tone }: ProgressArcProps): ReactNode {
  const trackColor = useThemeColor('default');
  const fillColor = useToneColor(tone);
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const length = (circumference * SWEEP_DEGREES) / 360;

  const filled = useSharedValue(0);
  useEffect(() => {
    filled.set(withTiming(Math.min(fraction, 1), { duration: FILL_MS }));
  }, [filled, fraction]);
  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - filled.get()) }));

  const arc = { cx: centre, cy: centre, r: radius, strokeDasharray: [length, 2 * circumference] };
  return (
    <Svg width={size} height={size} aria-hidden>
      <G
        fill="none"
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        transform={`rotate(${START_DEGREES} ${centre} ${centre})`}
      >
        <Circle {...arc} stroke={trackColor} />
        {fraction > 0 && <AnimatedCircle {...arc} stroke={fillColor} animatedProps={fillProps} />}
      </G>
    </Svg>
  );
}
