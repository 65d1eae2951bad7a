import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from './Text';
import { useToneColor } from './tone';

/** The mark is a W drawn as a track, with the mover's dot just ahead of it. */
export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const color = useToneColor('accent');
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg width={38} height={28} viewBox="4 16 95 70">
        <Path
          d="M13 36 31 76 49 44 67 76 79 50"
          fill="none"
          stroke={color}
          strokeWidth={14}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={89} cy={27} r={9.5} fill={color} />
      </Svg>
      <Text variant="title" allowFontScaling={false} className="text-[26px] leading-8">
        {t('appName')}
      </Text>
    </View>
  );
}
