import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { fastestByPaceMarks, fastestSeconds, paceMarksOf } from './efforts';

const aLeg = fc.record({
  speedMps: fc.double({ min: 1, max: 6, noNaN: true }),
  seconds: fc.integer({ min: 5, max: 120 }),
  then: fc.constantFrom('go on', 'stand', 'pause'),
});

function runOf(legs) {
  const outing = new Outing();
  for (const { speedMps, seconds, then } of legs) {
    outing.go({ east: speedMps * seconds, seconds });
    if (then === 'stand') outing.stand(30);
    if (then === 'pause') outing.pause({ seconds: 90 });
  }
  return outing.measure();
}

test('an even pace needs only a few marks', () => {
  const run = new Outing().go({ east: 5000, seconds: 1500 }).measure();
  expect(paceMarksOf(run).length).toBeLessThan(20);
});

test('the marks time any distance to within a second of the whole track', () => {
  const share = fc.double({ min: 0.1, max: 1, noNaN: true });
  const property = fc.property(fc.array(aLeg, { minLength: 8 }), share, (legs, share) => {
    const run = runOf(legs);
    const distanceM = share * run.distanceM;

    const error = fastestByPaceMarks(paceMarksOf(run), distanceM) - fastestSeconds(run, distanceM);

    expect(Math.abs(error)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
