import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test('initials come from the first and last words', () => {
  expect(initialsOf(' maria de  souza ')).toBe('MS');
});

test('one word gives one initial', () => {
  expect(initialsOf('美咲')).toBe('美');
});

test('an initial keeps its combining accent', () => {
  expect(initialsOf('e\u0301mile')).toBe('E\u0301');
});

test('emoji and punctuation are passed over', () => {
  expect(initialsOf('🏃 "Sam" Lee 🇬🇧')).toBe('SL');
});
