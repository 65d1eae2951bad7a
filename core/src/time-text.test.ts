import { expect, test } from 'vitest';
import { durationText, PACE_PLACEHOLDER, paceText } from './time-text';

test.each([
  [299.6, '5:00'],
  [243, '4:03'],
  [3725, '62:05'],
])('a pace of %d s reads %s', (seconds, text) => {
  expect(paceText(seconds)).toBe(text);
});

test.each([null, 0, 6000, Infinity, NaN])('a pace of %s reads as the placeholder', (seconds) => {
  expect(paceText(seconds)).toBe(PACE_PLACEHOLDER);
});

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599.6, '1:00:00'],
  [43_205, '12:00:05'],
])('a duration of %d s reads %s', (seconds, text) => {
  expect(durationText(seconds)).toBe(text);
});
