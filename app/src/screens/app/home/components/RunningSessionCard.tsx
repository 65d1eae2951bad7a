import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import { recordingScreenFor } from '@/navigation/recording-screen';
import { useRecording } from '@/stores/recorder.store';

export function RunningSessionCard(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();
  const recording = useRecording();
  if (!recording) return null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(recordingScreenFor(recording.state))}
      className="flex-row items-center gap-3 rounded-3xl border-2 border-accent/40 bg-accent/10 p-4 active:opacity-70"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={ACTIVITY_ICONS[recording.type]} size={16} tone="accent" />
          <Text variant="label" tone="accent" className="flex-1">
            {t(`running.${recording.state}`)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="title" className="tabular-nums">
            {format.clock(recording.unpausedSeconds).value}
          </Text>
          <Text variant="cardTitle" tone="muted" className="tabular-nums">
            {format.distance(recording.distanceM).text}
          </Text>
        </View>
      </View>
      <View className="size-14 items-center justify-center rounded-full bg-accent">
        <Icon icon={ArrowRight} size={24} tone="onFill" />
      </View>
    </Pressable>
  );
}
