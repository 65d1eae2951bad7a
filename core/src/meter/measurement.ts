import type { LatLng } from '../track/fix';

/** How far a session had come at an instant. None of these ever falls along a track. */
export interface Progress {
  /** Epoch milliseconds. */
  t: number;
  distanceM: number;
  movingSeconds: number;
  /** The part of the distance that was covered in moving time. The rest was too slow. */
  movingM: number;
}

/** A fix that counted towards the distance. */
export interface CountedPoint extends LatLng, Progress {
  altM: number | null;
  /** Points with the same number are joined. A pause, a long gap or a jump starts the next. */
  stretch: number;
}

export interface Totals {
  /** Whole metres. */
  distanceM: number;
  /** Whole seconds. */
  movingSeconds: number;
  /** Whole metres. */
  elevGainM: number;
}

export interface Measurement extends Totals {
  points: readonly CountedPoint[];
}
