import type { LatLng } from '@wayfellow/core';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { toPathData, type Viewport } from '@/lib/projection';

export const TRACK_WIDTH = 4;
export const GUIDE_WIDTH = 9;
/** A see-through grey that shows on both the light and the dark map. */
export const GUIDE_COLOR = '#8e8e96b3';

interface RouteLineProps {
  viewport: Viewport;
  lines: LatLng[][];
  color: string;
  width: number;
}

export const RouteLine = memo(function RouteLine({
  viewport,
  lines,
  color,
  width,
}: RouteLineProps): ReactNode {
  return (
    <Path
      d={toPathData(viewport, lines)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
