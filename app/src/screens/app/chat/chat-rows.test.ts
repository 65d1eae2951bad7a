import { expect, test } from 'vitest';
import { messageRows } from './chat-rows';

const NONE_UNREAD = { from: 1, to: 0 };

/** Each entry is an author and a local time in January 2027, such as `['ana', '05T09:00']`. */
function rowsOf(entries, unread = NONE_UNREAD) {
  const messages = entries.map(([authorId, time], index) => ({
    seq: index + 1,
    authorId,
    sentAt: new Date(`2027-01-${time}`).toISOString(),
  }));
  return messageRows(messages, unread, 'me');
}

test("one person's messages within five minutes of each other are a run", () => {
  const rows = rowsOf([
    ['ana', '05T09:00'],
    ['ana', '05T09:05'],
    ['ana', '05T09:10'],
  ]);

  expect(rows).toMatchObject([
    { startsRun: true, endsRun: false },
    { startsRun: false, endsRun: false },
    { startsRun: false, endsRun: true },
  ]);
});

test.each([
  ['another author', ['ana', '05T09:00'], ['ben', '05T09:00']],
  ['a longer pause', ['ana', '05T09:00'], ['ana', '05T09:06']],
  ['midnight', ['ana', '05T23:59'], ['ana', '06T00:00']],
  ['a deleted author, who could be anyone', [null, '05T09:00'], [null, '05T09:00']],
])('a run is ended by %s', (_, first, second) => {
  expect(rowsOf([first, second])).toMatchObject([{ endsRun: true }, { startsRun: true }]);
});

test("each of the phone's days starts once", () => {
  const rows = rowsOf([
    ['ana', '05T00:00'],
    ['ben', '05T23:59'],
    ['ana', '06T00:00'],
  ]);

  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test("the unread messages start at the first one that isn't mine", () => {
  const rows = rowsOf(
    [
      ['ana', '05T09:00'],
      ['me', '05T09:01'],
      ['ana', '05T09:02'],
    ],
    { from: 2, to: 3 },
  );

  expect(rows.map(({ startsUnread }) => startsUnread)).toEqual([false, false, true]);
});

test('a message that arrives while the chat is open is not marked as unread', () => {
  expect(rowsOf([['ana', '05T09:00']], NONE_UNREAD)).toMatchObject([{ startsUnread: false }]);
});
