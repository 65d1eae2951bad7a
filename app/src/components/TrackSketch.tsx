import type { LatLng } from '@wayfellow/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrackMapProps } from '@/device/views';
import { toPixel } from '@/lib/projection';
import { useSize } from '@/lib/useSize';
import { IconDisc } from './IconDisc';
import { MapMark } from './map/MapMark';
import { GUIDE_COLOR, GUIDE_WIDTH, RouteLine, TRACK_WIDTH } from './map/RouteLine';
import { ScaleGrid } from './map/ScaleGrid';
import { useSteadyViewport } from './map/useSteadyViewport';
import { useTrackLabel } from './map/useTrackLabel';
import { Text } from './Text';
import { useToneColor } from './tone';

const MAX_PADDING = 32;
const NO_LINES: LatLng[][] = [];

/** A route drawn to scale on a blank ground, for when there are no map tiles to draw it on. */
export function TrackSketch(props: TrackMapProps): ReactNode {
  const { lines, tail = NO_LINES, guide = NO_LINES, isLive = false } = props;
  const label = useTrackLabel(props);
  const accent = useToneColor('accent');
  const [size, onLayout] = useSize();

  const track = [...lines, ...tail];
  const start = track[0]?.[0];
  const end = track.at(-1)?.at(-1);
  // In a shallow card, the full padding would leave the route a dot.
  const padding = Math.min(MAX_PADDING, (size?.height ?? 0) / 6);
  const viewport = useSteadyViewport({ lines, tail, guide }, size, padding);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 bg-surface"
      onLayout={onLayout}
    >
      {!start && guide.length === 0 && <NoRoute isLive={isLive} />}
      {viewport && (
        <ScaleGrid viewport={viewport}>
          <RouteLine viewport={viewport} lines={guide} color={GUIDE_COLOR} width={GUIDE_WIDTH} />
          <RouteLine viewport={viewport} lines={lines} color={accent} width={TRACK_WIDTH} />
          <RouteLine viewport={viewport} lines={tail} color={accent} width={TRACK_WIDTH} />
          {start && <MapMark kind="start" at={toPixel(viewport, start)} />}
          {end && <MapMark kind={isLive ? 'position' : 'finish'} at={toPixel(viewport, end)} />}
        </ScaleGrid>
      )}
    </View>
  );
}

function NoRoute({ isLive }: { isLive: boolean }): ReactNode {
  const { t } = useTranslation('map');
  return (
    <View className="flex-1 items-center justify-center gap-3 p-4">
      <IconDisc icon={isLive ? Navigation : MapPinOff} tone={isLive ? 'accent' : 'muted'} />
      <Text variant="detail" className="text-center">
        {isLive ? t('waiting') : t('empty')}
      </Text>
    </View>
  );
}
