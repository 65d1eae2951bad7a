import { offsetFrom, pointAtOffset, type LatLng } from '@wayfellow/core';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Bounds {
  centre: LatLng;
  widthM: number;
  heightM: number;
}

/** A flat, north-up view of the ground, which is true enough over the reach of a day's ride. */
export interface Viewport extends Size {
  centre: LatLng;
  metresPerPixel: number;
}

/** Keeps a few steps from being zoomed until they look like a journey. */
const MIN_SPAN_M = 150;

/** The south-west and north-east of some points, going the short way across the antimeridian. */
export function cornersOf(points: LatLng[]): LatLng[] {
  const [origin] = points;
  if (!origin) return [];

  let [west, east, south, north] = [0, 0, 0, 0];
  for (const point of points) {
    const { x, y } = offsetFrom(origin, point);
    west = Math.min(west, x);
    east = Math.max(east, x);
    south = Math.min(south, y);
    north = Math.max(north, y);
  }
  return [
    pointAtOffset(origin, { x: west, y: south }),
    pointAtOffset(origin, { x: east, y: north }),
  ];
}

/** The box to show around some points. */
export function boundsOf(points: LatLng[]): Bounds | null {
  const [southWest, northEast] = cornersOf(points);
  if (!southWest || !northEast) return null;

  const diagonal = offsetFrom(southWest, northEast);
  const centre = pointAtOffset(southWest, { x: diagonal.x / 2, y: diagonal.y / 2 });
  // A degree of longitude has another width at the centre than in the south.
  const corner = offsetFrom(centre, northEast);
  return {
    centre,
    widthM: Math.max(2 * corner.x, MIN_SPAN_M),
    heightM: Math.max(2 * corner.y, MIN_SPAN_M),
  };
}

export function fitViewport(bounds: Bounds, size: Size, padding: number): Viewport {
  const metresPerPixel = Math.max(
    bounds.widthM / Math.max(size.width - 2 * padding, 1),
    bounds.heightM / Math.max(size.height - 2 * padding, 1),
  );
  return { ...size, centre: bounds.centre, metresPerPixel };
}

export function toPixel(viewport: Viewport, point: LatLng): Pixel {
  const { centre, metresPerPixel, width, height } = viewport;
  const { x, y } = offsetFrom(centre, point);
  return { x: width / 2 + x / metresPerPixel, y: height / 2 - y / metresPerPixel };
}

export function toLatLng(viewport: Viewport, { x, y }: Pixel): LatLng {
  const { centre, metresPerPixel, width, height } = viewport;
  return pointAtOffset(centre, {
    x: (x - width / 2) * metresPerPixel,
    y: (height / 2 - y) * metresPerPixel,
  });
}

/** No point in view moves further than this, across or down, from one viewport to the other. */
export function pixelsApart(from: Viewport, to: Viewport): number {
  const shift = offsetFrom(from.centre, to.centre);
  const panned = Math.max(Math.abs(shift.x), Math.abs(shift.y)) / to.metresPerPixel;
  const zoomed =
    (Math.abs(from.metresPerPixel / to.metresPerPixel - 1) * Math.max(from.width, from.height)) / 2;
  const resized = Math.max(Math.abs(to.width - from.width), Math.abs(to.height - from.height));
  return panned + zoomed + resized;
}

/** SVG path data. The pen lifts between lines, so a pause is never drawn. */
export function toPathData(viewport: Viewport, lines: LatLng[][]): string {
  const steps = lines.flatMap((line) =>
    line.map((point, index) => {
      const { x, y } = toPixel(viewport, point);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    }),
  );
  return steps.join('');
}
