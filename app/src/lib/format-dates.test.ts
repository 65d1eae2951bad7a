import { expect, test } from 'vitest';
import { i18n } from '@/locales/i18n';
import { dateFormats } from './format-dates';

const local = (dateTime: string) => new Date(dateTime).getTime();
const format = dateFormats(i18n.getFixedT('en', 'units'), { now: () => local('2026-03-10T00:05') });

test('ten minutes ago is yesterday once midnight has passed', () => {
  expect(format.day(local('2026-03-09T23:55'))).toBe('Yesterday');
});

test('a day in this year leaves the year out', () => {
  expect(format.day(local('2026-01-05T12:00'))).not.toContain('2026');
});

test('a day in another year names it', () => {
  expect(format.day(local('2025-12-31T12:00'))).toContain('2025');
});
