import type { LatLng } from '@wayfellow/core';
import { useMemo, useState } from 'react';
import { boundsOf, cornersOf, fitViewport, pixelsApart } from '@/lib/projection';
import type { Size, Viewport } from '@/lib/projection';

/**
 * A view that fits all the lines. It is the same object until the fit has shifted by a pixel, so
 * most fixes of a long run redraw only the tail.
 */
export function useSteadyViewport(
  { lines, tail, guide }: Record<'lines' | 'tail' | 'guide', LatLng[][]>,
  size: Size | null,
  padding: number,
): Viewport | null {
  const corners = useMemo(() => cornersOf([...lines, ...guide].flat()), [lines, guide]);
  const bounds = boundsOf(corners.concat(...tail));
  const fitted = bounds && size && fitViewport(bounds, size, padding);

  const [held, setHeld] = useState(fitted);
  const hasShifted = held && fitted ? pixelsApart(held, fitted) >= 1 : held !== fitted;
  if (hasShifted) setHeld(fitted);
  return held;
}
