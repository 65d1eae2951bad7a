import type { LatLng } from '@wayfellow/core';
import { memo, type ReactNode } from 'react';
import { Marker, Polyline } from 'react-native-maps';
import Svg from 'react-native-svg';
import { MapMark, MARK_RADIUS, type MarkKind } from '@/components/map/MapMark';
import { GUIDE_COLOR, GUIDE_WIDTH, TRACK_WIDTH } from '@/components/map/RouteLine';
import { useToneColor } from '@/components/tone';
import type { TrackMapProps } from '../views';
import { toCoordinate } from './BaseMap';

/** The lines and marks of a track, to go inside a Google map. */
export function TrackShapes({ lines, tail = [], guide, isLive }: TrackMapProps): ReactNode {
  const accent = useToneColor('accent');
  const track = [...lines, ...tail];
  const start = track[0]?.[0];
  const end = track.at(-1)?.at(-1);

  return (
    <>
      {guide && <Polylines lines={guide} color={GUIDE_COLOR} width={GUIDE_WIDTH} layer={0} />}
      {start && <Mark kind="start" point={start} />}
      {end && <Mark kind={isLive ? 'position' : 'finish'} point={end} />}
      <Polylines lines={lines} color={accent} width={TRACK_WIDTH} layer={1} />
      <Polylines lines={tail} color={accent} width={TRACK_WIDTH} layer={1} />
    </>
  );
}

interface PolylinesProps {
  lines: LatLng[][];
  color: string;
  width: number;
  layer: number;
}

/** The native map rebuilds a whole polyline whenever it is sent one, so the same lines aren't resent. */
const Polylines = memo(function Polylines({ lines, color, width, layer }: PolylinesProps) {
  return lines.map((line, index) => (
    <Polyline
      key={index}
      coordinates={line.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={layer}
    />
  ));
});

function Mark({ kind, point }: { kind: MarkKind; point: LatLng }): ReactNode {
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={kind === 'start' ? 0 : 1}
    >
      <Svg width={2 * MARK_RADIUS} height={2 * MARK_RADIUS}>
        <MapMark kind={kind} at={{ x: MARK_RADIUS, y: MARK_RADIUS }} />
      </Svg>
    </Marker>
  );
}
