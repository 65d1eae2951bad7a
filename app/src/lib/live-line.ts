import type { LatLng } from '@wayfellow/core';

const MAX_TAIL_POINTS = 60;

/**
 * Cuts the newest points off a growing track. The history has a line for each segment, and changes
 * only when the tail is full. The two share a point, so that they join up.
 */
export function splitTail(lines: LatLng[][]): { history: LatLng[][]; tail: LatLng[] } {
  const drawn = lines.filter((line) => line.length > 0);
  const newest = drawn.at(-1);
  if (!newest) return { history: [], tail: [] };

  const joint = Math.floor((newest.length - 1) / MAX_TAIL_POINTS) * MAX_TAIL_POINTS;
  return {
    history: [...drawn.slice(0, -1), newest.slice(0, joint + 1)],
    tail: newest.slice(joint),
  };
}

export function isSameLine(a: LatLng[], b: LatLng[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ lat, lng }, index) => lat === b[index]?.lat && lng === b[index].lng)
  );
}
