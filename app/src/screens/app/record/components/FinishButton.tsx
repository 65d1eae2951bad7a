import Square from 'lucide-react-native/icons/square';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';

const HOLD_MS = 1000;
/** A thumb wanders after a hard run. */
const MAX_DRIFT = 60;
/** The fill tells how long is left, so it runs even where the phone asks for less motion. */
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const DRAINING = { duration: 200 };

/** Fills while it is held, so that a brush in a pocket can't end a session. */
export function FinishButton({ onFinish }: { onFinish(): void }): ReactNode {
  const { t } = useTranslation('record');
  const danger = useThemeColor('danger');
  const progress = useSharedValue(0);
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  const hold = Gesture.LongPress()
    .withTestId('finish')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(MAX_DRIFT)
    .onBegin(() => progress.set(withTiming(1, FILLING)))
    .onStart(() => onFinish())
    .onFinalize(() => progress.set(withTiming(0, DRAINING)));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={t('live.finish')}
        accessibilityActions={[{ name: 'activate', label: t('live.finish') }]}
        onAccessibilityAction={() => onFinish()}
        onAccessibilityTap={() => onFinish()}
        className="min-h-18 flex-1 items-center justify-center overflow-hidden rounded-full bg-default"
      >
        <Animated.View style={[styles.fill, { backgroundColor: danger }, filled]} />
        <View className="flex-row items-center gap-2">
          <Icon icon={Square} size={16} isFilled />
          <Text variant="section" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
            {t('live.finish')}
          </Text>
        </View>
        <Text variant="caption" tone="default" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          {t('live.hold')}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, opacity: 0.7, transformOrigin: 'left' },
});
