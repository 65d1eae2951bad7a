import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';

/** Lies across the top of the map. It is loud because a forgotten pause costs the rest of a run. */
export function PausedBanner(): ReactNode {
  const { t } = useTranslation('record');
  return (
    <View className="absolute inset-x-0 top-0 items-center rounded-t-3xl bg-warning py-2">
      <Text
        variant="section"
        role="alert"
        aria-live="polite"
        className="tracking-widest text-black uppercase"
      >
        {t('live.paused')}
      </Text>
    </View>
  );
}
