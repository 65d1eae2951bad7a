import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { BounceIn, ZoomIn } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import type { UserBadge } from '@/services/habits/badges.service';
import { BADGE_STYLES, SPARKLE } from '../artwork';
import { BadgeArt } from './BadgeArt';

const SIZE = 84;
const ENTRANCE_MS = 600;

const SPARKLES = [
  'translate(-40 -33)',
  'translate(-26 -44) scale(0.5)',
  'translate(38 -38) scale(0.75)',
  'translate(42 30) scale(1.1)',
  'translate(28 43) scale(0.5)',
  'translate(-39 35) scale(0.65)',
];

export function SparklingBadge({
  badge,
  delayMs,
}: {
  badge: UserBadge;
  delayMs: number;
}): ReactNode {
  const { light } = BADGE_STYLES[badge.rule];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Animated.View
        entering={ZoomIn.duration(ENTRANCE_MS).delay(delayMs + ENTRANCE_MS / 3)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
          {SPARKLES.map((transform) => (
            <Polygon key={transform} points={SPARKLE} transform={transform} fill={light} />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View entering={BounceIn.duration(ENTRANCE_MS).delay(delayMs)}>
        <BadgeArt badge={badge} size={66} />
      </Animated.View>
    </View>
  );
}
