import { describe, expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import type { LatLng } from '../track/fix';
import { lineLengthM } from '../track/geo';
import { linesToDraw, MAX_GUIDE_POINTS, MAX_LINE_POINTS } from './lines';
import type { LiveLine } from './lines';
import { Meter } from './meter';

const HALF_KM = { east: 500, seconds: 150 };

const lengthsM = (lines: LatLng[][]) => lines.map((line) => Math.round(lineLengthM(line)));
const totalM = (lines: LatLng[][]) => lines.reduce((sum, line) => sum + lineLengthM(line), 0);

/** A corner every ten seconds, so thinning has something to lose. */
function staircase(minutes: number): Outing {
  return new Outing().repeat(minutes * 3, (on) =>
    on.go({ east: 30, seconds: 10 }).go({ north: 30, seconds: 10 }),
  );
}

/** The live line after each fix. */
function watch(outing: Outing, onLine: (line: LiveLine) => void = () => {}): LiveLine {
  const meter = new Meter('run');
  for (const segment of outing.segments) {
    meter.startSegment();
    for (const fix of segment) {
      meter.add(fix);
      onLine(meter.liveLine());
    }
  }
  return meter.liveLine();
}

describe('a finished track', () => {
  test('a pause splits the line in two', () => {
    const outing = new Outing().go(HALF_KM).pause({ east: 800, seconds: 120 }).go(HALF_KM);
    expect(lengthsM(linesToDraw(outing.measure()))).toEqual([500, 500]);
  });

  test('a stray first fix is not drawn', () => {
    const outing = new Outing().tunnel({ north: 2000, seconds: 1 }).go(HALF_KM);
    expect(lengthsM(linesToDraw(outing.measure()))).toEqual([500]);
  });

  test('standing still draws nothing', () => {
    expect(linesToDraw(new Outing().stand(60).measure())).toEqual([]);
  });

  test('thinning keeps the corners', () => {
    const outing = new Outing().go(HALF_KM).go({ north: 500, seconds: 150 }).go(HALF_KM);
    expect(lengthsM(linesToDraw(outing.measure(), 4))).toEqual([1500]);
  });

  test('twelve hours fit the limit', () => {
    const lines = linesToDraw(staircase(12 * 60).measure());
    expect(lines.flat().length).toBeLessThanOrEqual(MAX_LINE_POINTS);
  });

  test('with more lines than points to spare, the longest stay', () => {
    const outing = new Outing()
      .repeat(20, (on) => on.go({ east: 20, seconds: 5 }).pause({ seconds: 5 }))
      .go(HALF_KM);
    expect(lengthsM(linesToDraw(outing.measure(), 4))).toEqual([20, 500]);
  });
});

describe('the live line', () => {
  test('history and tail together cover the track, and not its pauses', () => {
    const outing = new Outing().repeat(4, (on) =>
      on.go(HALF_KM).pause({ north: 800, seconds: 120 }),
    );
    const { history, tail } = watch(outing);
    expect(totalM([...history, ...tail])).toBeCloseTo(2000, 0);
  });

  test('the tail begins where the history ends', () => {
    const { history, tail } = watch(staircase(5));
    expect(tail[0]).toContainEqual(history.at(-1)?.at(-1));
  });

  test('the history seldom changes', () => {
    const versions = new Set<LatLng[][]>();
    watch(staircase(10), ({ history }) => versions.add(history));
    expect(versions.size).toBeLessThanOrEqual(7);
  });

  test('it leaves room for a guide at every moment of twelve hours', () => {
    let mostPoints = 0;
    watch(staircase(12 * 60), ({ history, tail }) => {
      const points = [...history, ...tail].reduce((sum, line) => sum + line.length, 0);
      mostPoints = Math.max(mostPoints, points);
    });
    expect(mostPoints + MAX_GUIDE_POINTS).toBeLessThanOrEqual(MAX_LINE_POINTS);
  });
});
