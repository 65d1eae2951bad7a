import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTrackLabel } from '@/components/map/useTrackLabel';
import { TrackSketch } from '@/components/TrackSketch';
import { boundsOf } from '@/lib/projection';
import { useIsOnline } from '@/stores/device.store';
import type { TrackMapProps } from '../views';
import { BaseMap, toRegion } from './BaseMap';
import { FollowingMap } from './FollowingMap';
import { TrackShapes } from './TrackShapes';

const LIVE_SPAN_M = 500;

/** It zooms with a pinch, and leaves a drag to the page that it sits in. */
export function GoogleTrackMap(props: TrackMapProps): ReactNode {
  const { lines, tail = [], guide = [], isLive } = props;
  const label = useTrackLabel(props);
  const isOnline = useIsOnline();

  const track = [...lines, ...tail];
  const position = isLive ? track.at(-1)?.at(-1) : undefined;
  const bounds = boundsOf(position ? [position] : [...track, ...guide].flat());
  if (!isOnline || !bounds) return <TrackSketch {...props} />;

  return (
    <View accessible role="img" aria-label={label} className="flex-1 bg-surface">
      {position ? (
        <FollowingMap centre={position} spanM={LIVE_SPAN_M} scrollEnabled={false}>
          <TrackShapes {...props} />
        </FollowingMap>
      ) : (
        <BaseMap region={toRegion(bounds)} scrollEnabled={false}>
          <TrackShapes {...props} />
        </BaseMap>
      )}
    </View>
  );
}
