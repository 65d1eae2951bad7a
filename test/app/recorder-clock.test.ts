import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { recordingUnderWay } from './support/recording';

const LEG = { distanceM: 600, seconds: 200 };

describe.each([
  ['a minute', millisecondsInMinute],
  ['an hour, to before Start', millisecondsInHour],
])('when the clock is set back by %s', (_, setBackMs) => {
  async function afterOneLeg(switches = {}) {
    const run = await recordingUnderWay();
    run.phone.set(switches);
    run.phone.travel(LEG);
    return { ...run, setClockBack: () => run.phone.clock.advance(-setBackMs) };
  }

  function expectBothLegsSaved(mover) {
    mover.recorder.finish();
    const { distanceM, startedAt, endedAt } = mover.sessions.find(mover.recorder.save(null));
    expect(distanceM).toBe(2 * LEG.distanceM);
    expect((endedAt - startedAt) / 1000).toBeCloseTo(2 * LEG.seconds, -1);
  }

  test.each([false, true])('the run goes on (locked: %s)', async (isLocked) => {
    const { mover, phone, setClockBack } = await afterOneLeg({ isLocked });

    setClockBack();
    phone.travel(LEG);

    expectBothLegsSaved(mover);
  });

  test('putting it right again adds no time', async () => {
    const { mover, phone, setClockBack } = await afterOneLeg();
    const halfLeg = { distanceM: LEG.distanceM / 2, seconds: LEG.seconds / 2 };
    setClockBack();
    phone.travel(halfLeg);

    phone.clock.advance(setBackMs);
    phone.travel(halfLeg);

    expectBothLegsSaved(mover);
  });

  test('a paused run resumes', async () => {
    const { mover, phone, setClockBack } = await afterOneLeg();
    mover.recorder.pause();

    setClockBack();
    mover.recorder.resume();
    phone.travel(LEG);

    expectBothLegsSaved(mover);
  });

  test('a run that was killed goes on', async () => {
    const { mover, phone, setClockBack } = await afterOneLeg();
    phone.kill();

    setClockBack();
    mover.relaunch();
    phone.travel(LEG);

    expectBothLegsSaved(mover);
  });

  test("fixes that keep the satellites' time aren't moved", async () => {
    const { mover, phone, fixAt, setClockBack } = await afterOneLeg();

    setClockBack();
    for (let second = 1; second <= LEG.seconds; second++) {
      phone.clock.advance(1000);
      phone.deliver([fixAt(LEG.seconds + second)]);
    }

    expectBothLegsSaved(mover);
  });
});
