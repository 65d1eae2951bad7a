import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { useAttempt } from '@/lib/useAttempt';
import { useIsCramped } from '@/lib/useIsCramped';
import { useAccount } from '@/stores/account.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { useShortFinishCheck } from '../../events/hooks/useShortFinishCheck';
import { FinishButton } from './FinishButton';

export function RecordControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation('record');
  const { voice } = useWayfellow().device;
  const { recorder } = useAccount();
  const attempt = useAttempt();
  const isCramped = useIsCramped();
  const shouldFinish = useShortFinishCheck();

  function togglePause(): void {
    if (isPaused) recorder.resume();
    else recorder.pause();
  }

  async function finish(): Promise<void> {
    if (!(await shouldFinish())) return;
    recorder.finish();
    voice.vibrate();
  }

  return (
    <View className="flex-row gap-3">
      <Pressable
        role="button"
        onPress={() => attempt(togglePause)}
        className="min-h-18 flex-1 flex-row items-center justify-center gap-2 rounded-full bg-accent active:opacity-70"
      >
        {!isCramped && <Icon icon={isPaused ? Play : Pause} tone="onFill" isFilled />}
        <Text variant="section" tone="onFill" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          {isPaused ? t('live.resume') : t('live.pause')}
        </Text>
      </Pressable>
      <FinishButton onFinish={() => attempt(finish)} />
    </View>
  );
}
