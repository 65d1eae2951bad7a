import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type EventAttempt, type EventEntry, judgeAttempt } from './verdict';

const event: EventEntry = {
  activityType: 'run',
  liveStart: '2026-05-04T08:00:00Z',
  liveEnd: '2026-05-04T10:00:00Z',
  registration: { disqualifiedReason: null },
};

/** Minutes count from the window's start. */
function runBetween(startMinute: number, lineMinute: number): EventAttempt {
  const at = (minute: number) => Date.parse(event.liveStart) + minute * 60_000;
  return {
    type: 'run',
    unrankedReason: null,
    startedAt: at(startMinute),
    reachedAt: at(lineMinute),
    syncedAt: at(lineMinute),
  };
}

test("someone who isn't registered is told so", () => {
  const { missReason } = judgeAttempt({ ...event, registration: null }, runBetween(0, 50));
  expect(missReason).toBe('notRegistered');
});

test('both ends of the window are inside it', () => {
  expect(judgeAttempt(event, runBetween(0, 120))).toEqual({
    resultSeconds: 7200,
    missReason: null,
  });
});

test('a run counts exactly when its start and its line lie in the window', () => {
  const start = fc.integer({ min: -60, max: 180 });
  const length = fc.integer({ min: 1, max: 180 });
  const countsInside = fc.property(start, length, (startMinute, minutes) => {
    const isInside = startMinute >= 0 && startMinute + minutes <= 120;
    const { resultSeconds } = judgeAttempt(event, runBetween(startMinute, startMinute + minutes));
    expect(resultSeconds).toBe(isInside ? minutes * 60 : null);
  });
  fc.assert(countsInside, { seed: 1 });
});
