import type { LatLng } from './fix';
import { lineLengthM, offsetFrom, pointAtOffset } from './geo';
import type { Offset } from './geo';

export const MIN_HIDDEN_M = 200;
export const MAX_HIDDEN_M = 400;

const ZONE_RADIUS_M = (MIN_HIDDEN_M + MAX_HIDDEN_M) / 2;
/** Covers the flat map's error, and a polyline's rounding. */
const MARGIN_M = 2;
const MAX_SHIFT_M = ZONE_RADIUS_M - MIN_HIDDEN_M - MARGIN_M;
const MIN_PIECE_M = 10;

/** A part of a leg, which runs from 0 to 1. */
type Span = [from: number, to: number];

/**
 * How far the hidden zones lie off a route's ends. Three cuts give away a circle's centre, so the
 * centre must not be the owner's door. Draw it once per route: fresh draws would average out.
 */
export function drawZoneShift(random: () => number): Offset {
  const distanceM = MAX_SHIFT_M * Math.sqrt(random());
  const angle = 2 * Math.PI * random();
  return { x: distanceM * Math.cos(angle), y: distanceM * Math.sin(angle) };
}

/** The pieces of a line outside the zones around its start and finish, wherever it passes them. */
export function hideEnds(line: readonly LatLng[], shift: Offset): LatLng[][] {
  const [start] = line;
  const finish = line.at(-1);
  if (!start || !finish) return [];
  return cutZoneOut(line, start, shift)
    .flatMap((piece) => cutZoneOut(piece, finish, shift))
    .filter((piece) => lineLengthM(piece) >= MIN_PIECE_M);
}

/** Cuts legs, not points, since a long leg can cross the zone with no point inside it. */
function cutZoneOut(line: readonly LatLng[], end: LatLng, shift: Offset): LatLng[][] {
  const pieces: LatLng[][] = [];
  let piece = line.slice(0, 1);
  for (const [index, to] of line.entries()) {
    const from = line[index - 1];
    if (!from) continue;
    const hidden = spanInZone(fromCentre(end, shift, from), fromCentre(end, shift, to));
    if (!hidden) {
      piece.push(to);
      continue;
    }
    const [enters, leaves] = hidden;
    if (enters > 0) piece.push(pointAlong(from, to, enters));
    pieces.push(piece);
    piece = leaves < 1 ? [pointAlong(from, to, leaves), to] : [];
  }
  return [...pieces, piece].filter(({ length }) => length > 1);
}

function fromCentre(end: LatLng, shift: Offset, point: LatLng): Offset {
  const { x, y } = offsetFrom(end, point);
  return { x: x - shift.x, y: y - shift.y };
}

/** Where a leg enters and leaves the zone, which may be before its start and after its end. */
function spanInZone(from: Offset, to: Offset): Span | null {
  const leg = { x: to.x - from.x, y: to.y - from.y };
  const lengthM = Math.hypot(leg.x, leg.y);
  if (lengthM === 0) return Math.hypot(from.x, from.y) < ZONE_RADIUS_M ? [0, 1] : null;

  const nearestM = Math.abs(from.x * leg.y - from.y * leg.x) / lengthM;
  if (nearestM >= ZONE_RADIUS_M) return null;
  const toNearestM = -(from.x * leg.x + from.y * leg.y) / lengthM;
  const halfChordM = Math.sqrt(ZONE_RADIUS_M ** 2 - nearestM ** 2);
  const enters = (toNearestM - halfChordM) / lengthM;
  const leaves = (toNearestM + halfChordM) / lengthM;
  return enters < 1 && leaves > 0 ? [enters, leaves] : null;
}

function pointAlong(from: LatLng, to: LatLng, share: number): LatLng {
  const { x, y } = offsetFrom(from, to);
  return pointAtOffset(from, { x: x * share, y: y * share });
}
