import { decodeLine } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { boundsOf, fitViewport } from '@/lib/projection';
import { RouteLine } from './map/RouteLine';
import { useToneColor } from './tone';

const PADDING = 10;

interface TrackThumbnailProps {
  /** Encoded, one for each segment. */
  polylines: string[];
  size?: number;
}

/** A route's shape on a small tile. It is decoration, so screen readers skip it. */
export function TrackThumbnail({ polylines, size = 64 }: TrackThumbnailProps): ReactNode {
  const accent = useToneColor('accent');
  const square = { width: size, height: size };
  const lines = polylines.map(decodeLine);
  const bounds = boundsOf(lines.flat());

  return (
    <View aria-hidden className="rounded-2xl bg-surface-secondary" style={square}>
      {bounds && (
        <Svg {...square}>
          <RouteLine
            viewport={fitViewport(bounds, square, PADDING)}
            lines={lines}
            color={accent}
            width={2.5}
          />
        </Svg>
      )}
    </View>
  );
}
