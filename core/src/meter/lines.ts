import type { LatLng } from '../track/fix';
import { thinLines } from '../track/thin';
import type { CountedPoint, Measurement } from './measurement';

/** The most points that a map is asked to draw. */
export const MAX_LINE_POINTS = 2000;
/** The part of them that a live map keeps for the route being followed. */
export const MAX_GUIDE_POINTS = 1000;

const TAIL_POINTS = 100;
/** Leaves room for the guide, the tail and the points that aren't final yet. */
const MAX_HISTORY_POINTS = MAX_LINE_POINTS - MAX_GUIDE_POINTS - 2 * TAIL_POINTS;

export interface LiveLine {
  /** Thinned, and the same array until the tail next joins it, so a map need not redraw it. */
  history: LatLng[][];
  /** The newest points, unthinned, from where the history ends. A pause splits it like any line. */
  tail: LatLng[][];
}

/** A finished track's lines, one for each stretch. */
export function linesToDraw({ points }: Measurement, maxPoints = MAX_LINE_POINTS): LatLng[][] {
  return thinLines(byStretch(points).filter(goesSomewhere), maxPoints).map(coordinatesOf);
}

export class LiveLineBuilder {
  private historyPoints: CountedPoint[] = [];
  private history: LatLng[][] = [];
  /** The index of the point that the history ends with and the tail begins with. */
  private joint = 0;

  /** `finalPoints` only ever grows from one call to the next. */
  build(finalPoints: readonly CountedPoint[], closingPoints: readonly CountedPoint[]): LiveLine {
    if (finalPoints.length - this.joint > TAIL_POINTS) {
      this.extendHistory(finalPoints.slice(this.joint));
      this.joint = finalPoints.length - 1;
    }
    const tail = drawable([...finalPoints.slice(this.joint), ...closingPoints]);
    return { history: this.history, tail };
  }

  private extendHistory(tail: readonly CountedPoint[]): void {
    const joined = [...this.historyPoints.slice(0, -1), ...thinForHistory(tail)];
    this.historyPoints = joined.length > MAX_HISTORY_POINTS ? thinForHistory(joined) : joined;
    this.history = drawable(this.historyPoints);
  }
}

function thinForHistory(points: readonly CountedPoint[]): CountedPoint[] {
  return thinLines(byStretch(points), MAX_HISTORY_POINTS).flat();
}

function drawable(points: readonly CountedPoint[]): LatLng[][] {
  return byStretch(points).filter(goesSomewhere).map(coordinatesOf);
}

function byStretch(points: readonly CountedPoint[]): CountedPoint[][] {
  const lines: CountedPoint[][] = [];
  for (const point of points) {
    const line = lines.at(-1);
    if (line?.[0]?.stretch === point.stretch) line.push(point);
    else lines.push([point]);
  }
  return lines;
}

function goesSomewhere(line: readonly CountedPoint[]): boolean {
  return line[0]?.distanceM !== line.at(-1)?.distanceM;
}

function coordinatesOf(line: readonly CountedPoint[]): LatLng[] {
  return line.map(({ lat, lng }) => ({ lat, lng }));
}
