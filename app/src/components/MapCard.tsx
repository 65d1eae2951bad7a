import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TrackMapProps } from '@/device/views';
import { useWayfellow } from '@/stores/wayfellow.store';

interface MapCardProps extends TrackMapProps {
  /** Sets the card's height. */
  className?: string;
}

/** The device's route map, in a card's rounded frame. */
export function MapCard({ className = 'h-64', ...map }: MapCardProps): ReactNode {
  const { TrackMap } = useWayfellow().device.views;
  return (
    <View className={clsx('overflow-hidden rounded-3xl', className)}>
      <TrackMap {...map} />
    </View>
  );
}
