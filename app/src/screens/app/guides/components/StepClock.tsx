import { durationText, type StepPosition } from '@wayfellow/core';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Text } from '@/components/Text';
import { useToneColor } from '@/components/tone';
import { spokenDuration } from '@/lib/spoken-duration';

/** The theme's colours are hex, which the circle's types ask to see. */
const hex = (color: string): ColorFormat => `#${color.slice(1)}`;

/** Counts a timed step down, and an open one up. */
export function StepClock({ position, size }: { position: StepPosition; size: number }): ReactNode {
  const { t } = useTranslation('guides');
  const color = useToneColor('accent');
  const trailColor = useThemeColor('border');
  const { elapsedSeconds, remainingSeconds } = position;
  const seconds = remainingSeconds ?? elapsedSeconds;
  const digits = durationText(seconds);
  const fontSize = Math.round((size * 1.15) / digits.length);
  const time = spokenDuration(seconds);

  return (
    <View
      accessible
      role="timer"
      aria-label={t(remainingSeconds === null ? 'live.elapsed' : 'live.left', { time })}
    >
      {/* The circle's own timer stalls on a locked phone, so the key sets it afresh each second. */}
      <CountdownCircleTimer
        key={`${elapsedSeconds}/${remainingSeconds}`}
        duration={elapsedSeconds + (remainingSeconds ?? 0)}
        initialRemainingTime={remainingSeconds ?? 0}
        size={size}
        strokeWidth={size / 12}
        colors={hex(color)}
        trailColor={hex(trailColor)}
      >
        {() => (
          <Text
            allowFontScaling={false}
            className="font-bold tracking-tight tabular-nums"
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {digits}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
