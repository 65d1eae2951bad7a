import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { instantAtDistance } from '../session/progress';
import { splits } from '../session/splits';
import { freshSplit } from './split-cue';

const RUN = new Outing()
  .go({ east: 1000, seconds: 300 })
  .go({ east: 1100, seconds: 264 })
  .measure();

test.each([
  [30, { count: 2, splitSeconds: 240, totalSeconds: 540 }],
  [31, null],
])('%i seconds after a kilometre, its cue is %j', (seconds, cue) => {
  const now = instantAtDistance(RUN, 2000) + seconds * 1000 - 1;
  expect(freshSplit(RUN, 1000, now)).toEqual(cue);
});

test('the split that is spoken is the one that History shows', () => {
  const property = fc.property(fc.integer({ min: 100, max: 2000 }), (splitM) => {
    const { count, splitSeconds } = freshSplit(RUN, splitM, RUN.points[0].t);
    expect(splitSeconds).toBe(Math.round(splits(RUN, splitM)[count - 1].movingSeconds));
  });
  fc.assert(property, { seed: 1 });
});
