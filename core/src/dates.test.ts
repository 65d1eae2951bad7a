import { afterEach, expect, test, vi } from 'vitest';
import { addLocalDays, localDateOf, weekOf } from './dates';

afterEach(() => vi.unstubAllEnvs());

test('Monday 06:00 in Brisbane opens the new week, though it is Sunday in UTC', () => {
  vi.stubEnv('TZ', 'Australia/Brisbane');
  expect(weekOf(localDateOf(Date.parse('2026-05-03T20:00:00Z')))).toBe('2026-05-04');
});

test.each([
  ['2026-05-04', '2026-05-04'],
  ['2026-05-10', '2026-05-04'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s opens on %s, also west of UTC', (date, monday) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(weekOf(date)).toBe(monday);
});

test.each([
  ['2026-03-28', '2026-03-30'],
  ['2026-10-24', '2026-10-26'],
])('two days after %s is %s, though the clocks change', (date, later) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(addLocalDays(date, 2)).toBe(later);
});

test('counting back finds the leap day', () => {
  expect(addLocalDays('2028-03-01', -1)).toBe('2028-02-29');
});
