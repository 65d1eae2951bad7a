import simplify from 'simplify-js';
import type { LatLng } from './fix';
import { metresBetween, offsetFrom } from './geo';
import type { Offset } from './geo';

const FINEST_TOLERANCE_M = 1;
const TOLERANCE_GROWTH = 1.5;
/** Looking at more points than this for each one kept costs time and changes nothing visible. */
const CANDIDATES_PER_POINT = 8;
/** Douglas-Peucker is recursive, and quadratic on a zigzag, so it gets a line in pieces. */
const PIECE_POINTS = 250;
/** A bend smaller than this share of a track's reach is under half a pixel on its thumbnail. */
const THUMBNAIL_DETAIL = 1 / 100;

interface Plotted<Point> extends Offset {
  point: Point;
}

/**
 * Keeps the lines' shape in at most `maxPoints` of their points. Each line keeps its two ends, so
 * where there are too many lines for that, those with the fewest points go.
 */
export function thinLines<Point extends LatLng>(
  lines: readonly (readonly Point[])[],
  maxPoints: number,
): Point[][] {
  const kept = longest(lines, Math.floor(maxPoints / 2));
  const stride = Math.ceil(pointCount(kept) / (maxPoints * CANDIDATES_PER_POINT));
  let plotted = kept.map((line) => plot(everyNth(line, stride)));
  let toleranceM = FINEST_TOLERANCE_M;
  do {
    plotted = plotted.map((line) => simplifyInPieces(line, toleranceM));
    toleranceM *= TOLERANCE_GROWTH;
  } while (pointCount(plotted) > maxPoints);
  return plotted.map((line) => line.map(({ point }) => point));
}

/** Drops the bends that a thumbnail is too small to show, so only a track of many laps stays long. */
export function outlineOf(lines: readonly (readonly LatLng[])[]): LatLng[][] {
  const [start, ...rest] = lines.flat();
  if (!start) return [];
  const reachM = rest.reduce(
    (farthestM, point) => Math.max(farthestM, metresBetween(start, point)),
    0,
  );
  return lines.map((line) =>
    simplifyInPieces(plot(line), reachM * THUMBNAIL_DETAIL).map(({ point }) => point),
  );
}

function longest<Line extends readonly unknown[]>(lines: readonly Line[], count: number): Line[] {
  return lines
    .map((line, index) => ({ line, index }))
    .sort((a, b) => b.line.length - a.line.length)
    .slice(0, count)
    .sort((a, b) => a.index - b.index)
    .map(({ line }) => line);
}

function pointCount(lines: readonly (readonly unknown[])[]): number {
  return lines.reduce((count, line) => count + line.length, 0);
}

function everyNth<Point>(line: readonly Point[], stride: number): Point[] {
  return line.filter((_, index) => index % stride === 0 || index === line.length - 1);
}

function plot<Point extends LatLng>(line: readonly Point[]): Plotted<Point>[] {
  const [origin] = line;
  if (!origin) return [];
  return line.map((point) => {
    const { x, y } = offsetFrom(origin, point);
    return { x, y, point };
  });
}

export function simplifyInPieces<Point extends Offset>(line: Point[], toleranceM: number): Point[] {
  const kept = new Set<Offset>();
  for (let start = 0; start < line.length; start += PIECE_POINTS) {
    const piece = line.slice(start, start + PIECE_POINTS + 1);
    for (const point of simplify(piece, toleranceM, true)) kept.add(point);
  }
  return line.filter((point) => kept.has(point));
}
