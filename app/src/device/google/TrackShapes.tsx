import type { LatLng } from '@wayfellow/core';
import { memo, type ReactNode } from 'react';
import { Marker, Polyline } from 'react-native-maps';
import Svg from 'react-native-svg';
import { MapMark, MARK_RADIUS, type MarkKind } from '@/components/map/MapMark';
import { GUIDE_COLOR, GUIDE_WIDTH, TRACK_WIDTH } from '@/components/map/RouteLine';
import { useToneColor } from '@/components/tone';
import { isSameLine, splitTail } from '@/lib/live-line';
import type { TrackMapProps } from '../views';
import { toCoordinate } from './BaseMap';

/**
 * The lines and marks of a track. The map rebuilds a whole polyline for any change to it, so only a
 * short tail changes with each fix. A new segment adds its polyline last, and none is ever removed.
 */
export function TrackShapes({ lines, guide = [], isLive }: TrackMapProps): ReactNode {
  const accent = useToneColor('accent');
  const { history, tail } = splitTail(lines);
  const start = history[0]?.[0];
  const end = tail.at(-1);

  return (
    <>
      {guide.map((line, index) => (
        <SteadyLine key={index} points={line} color={GUIDE_COLOR} width={GUIDE_WIDTH} layer={0} />
      ))}
      {start && <Mark kind="start" point={start} />}
      {end && <Mark kind={isLive ? 'position' : 'finish'} point={end} />}
      {end && <SteadyLine points={tail} color={accent} width={TRACK_WIDTH} layer={1} />}
      {history.map((line, index) => (
        <SteadyLine key={index} points={line} color={accent} width={TRACK_WIDTH} layer={1} />
      ))}
    </>
  );
}

interface LineProps {
  points: LatLng[];
  color: string;
  width: number;
  layer: number;
}

function Line({ points, color, width, layer }: LineProps): ReactNode {
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={layer}
    />
  );
}

const SteadyLine = memo(
  Line,
  (before, after) => before.color === after.color && isSameLine(before.points, after.points),
);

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
