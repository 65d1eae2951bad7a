import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { measureTrack } from '../meter/meter';
import { chartSeries } from './chart';

const EASY = { east: 900, seconds: 300 };

const speedsOf = (outing: Outing, steps: number) =>
  chartSeries(outing.measure(), steps).map(({ speedMps }) => speedMps.toFixed(1));

test('each step has its own speed', () => {
  const outing = new Outing().go(EASY).go({ east: 900, seconds: 180 });
  expect(speedsOf(outing, 2)).toEqual(['3.0', '5.0']);
});

test('a wait at a crossing makes no dip', () => {
  expect(speedsOf(new Outing().go(EASY).stand(90).go(EASY), 3)).toEqual(['3.0', '3.0', '3.0']);
});

test('a crawl shows at its own speed', () => {
  expect(speedsOf(new Outing().go({ east: 120, seconds: 300 }), 1)).toEqual(['0.4']);
});

test('each step has its mean altitude', () => {
  const series = chartSeries(new Outing().go({ ...EASY, up: 40 }).measure(), 2);
  expect(series.map(({ altM }) => altM?.toFixed())).toEqual(['110', '130']);
});

test('a track without altitudes charts none', () => {
  const fixes = new Outing().go(EASY).fixes();
  const run = measureTrack('run', [fixes.map((fix) => ({ ...fix, altM: null }))]);
  expect(chartSeries(run, 2).map(({ altM }) => altM)).toEqual([null, null]);
});

test('a session with no distance has an empty chart', () => {
  expect(chartSeries(new Outing().measure())).toEqual([]);
});
