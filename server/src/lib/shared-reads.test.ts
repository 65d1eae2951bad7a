import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { SharedReads } from './shared-reads';

test('callers who ask during a read share the one after it', async () => {
  const reads = new SharedReads();
  let count = 0;
  const get = () => reads.get('board', () => nextTurn(++count));

  const first = get();
  await nextTurn();

  expect(await Promise.all([first, get(), get()])).toEqual([1, 2, 2]);
});

test('a failed read leaves the next one free to succeed', async () => {
  const reads = new SharedReads();
  await Promise.allSettled([reads.get('board', () => Promise.reject(new Error('Down')))]);

  expect(await reads.get('board', async () => 'rows')).toBe('rows');
});
