import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Signal from 'lucide-react-native/icons/signal';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import type { Recording } from '@/services/recorder/recording';

const SIGNAL_TAGS = {
  searching: { tone: 'muted', icon: SatelliteDish },
  weak: { tone: 'warning', icon: SignalMedium },
  good: { tone: 'success', icon: Signal },
} as const;

/** Stands in for the header, and is slimmer, to leave the room to the map and the figures. */
export function RecordStatus({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation(['record', 'activity', 'common']);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { type, state, signal } = recording;
  return (
    <View className="flex-row items-center gap-3 px-4 py-2" style={{ marginTop: top }}>
      <IconButton icon={ArrowLeft} label={t('common:back')} onPress={navigation.goBack} />
      {state === 'paused' ? (
        <PausedBanner />
      ) : (
        <>
          <Text
            variant="section"
            role="heading"
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
            className="grow"
          >
            {t(`activity:type.${type}`)}
          </Text>
          <Tag {...SIGNAL_TAGS[signal]} label={t(`live.signal.${signal}`)} />
        </>
      )}
    </View>
  );
}

/** It is loud because a forgotten pause costs the rest of a run. */
function PausedBanner(): ReactNode {
  const { t } = useTranslation('record');
  return (
    <View className="h-11 flex-1 items-center justify-center rounded-full bg-warning">
      <Text
        variant="section"
        role="alert"
        aria-live="polite"
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="tracking-widest text-warning-foreground uppercase"
      >
        {t('live.paused')}
      </Text>
    </View>
  );
}
