import { useThemeColor } from 'heroui-native/hooks';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { useToneColor } from '@/components/tone';
import { isEarned, type UserBadge } from '@/services/habits/badges.service';
import { BADGE_ICONS, BADGE_STYLES } from '../artwork';

/** In colour once it is earned, and grey until then. */
export function BadgeArt({ badge, size }: { badge: UserBadge; size: number }): ReactNode {
  const gradientId = useId();
  const [lightGrey, darkGrey] = useThemeColor(['default', 'border']);
  const { outline, ...colours } = BADGE_STYLES[badge.rule];
  const { light, dark } = isEarned(badge) ? colours : { light: lightGrey, dark: darkGrey };
  const tone = isEarned(badge) ? 'onFill' : 'muted';
  const ink = useToneColor(tone);
  const paint = `url(#${gradientId})`;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0.2} y1={0} x2={0.8} y2={1}>
            <Stop offset={0} stopColor={light} />
            <Stop offset={1} stopColor={dark} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={outline}
          fill={paint}
          stroke={paint}
          strokeWidth={11}
          strokeLinejoin="round"
        />
        <Circle
          r={31}
          fill={dark}
          fillOpacity={0.6}
          stroke={ink}
          strokeOpacity={0.45}
          strokeWidth={1.5}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={BADGE_ICONS[badge.code]} size={size * 0.36} tone={tone} />
      </View>
    </View>
  );
}
