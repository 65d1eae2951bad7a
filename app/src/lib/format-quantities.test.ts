import { expect, test } from 'vitest';
import { i18n } from '@/locales/i18n';
import { quantityFormats, type Quantity } from './format-quantities';

const t = i18n.getFixedT('en', 'units');
const metric = quantityFormats(t, 'metric');
const imperial = quantityFormats(t, 'imperial');

const written = ({ value, unit }: Quantity) => `${value} ${unit}`;

test('a distance is written in the mover’s units', () => {
  expect([written(metric.distance(5000)), written(imperial.distance(5000))]).toEqual([
    '5.00 km',
    '3.11 mi',
  ]);
});

test('a run has a pace', () => {
  const paces = [metric, imperial].map((format) => written(format.tempo('run', 1000 / 300)));

  expect(paces).toEqual(['5:00 /km', '8:03 /mi']);
});

test('a ride has a speed', () => {
  const speeds = [metric, imperial].map((format) => written(format.tempo('ride', 10)));

  expect(speeds).toEqual(['36.0 km/h', '22.4 mph']);
});

test('a screen reader hears words in place of a pace’s placeholder', () => {
  expect(metric.tempo('run', 0)).toMatchObject({ value: '–:––', spoken: 'not known yet' });
});

test('a height just below sea level has no minus sign', () => {
  expect(written(metric.climb(-0.3))).toBe('0 m');
});

test('a duration that rounds up to the hour carries into it', () => {
  expect(metric.duration(7190)).toBe('2h 0m');
});
