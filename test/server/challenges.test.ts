import { describe, expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { challengeBuilders, DAY_MS, HOUR_MS, seenBy } from '../support/challenges';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const { fromNow, draft, setChallenge, move } = challengeBuilders(server);

const bestOver = (targetValue) => ({ kind: 'personalBest', targetValue });

const idsIn = async (user, path) => (await user.get(path)).body.items.map(({ id }) => id);

async function moverWithChallenge(fields = {}) {
  const ana = await server.signUp();
  return { ana, challenge: await setChallenge(ana, fields) };
}

describe('setting one', () => {
  test.each([
    ['a past deadline', { deadline: '2020-01-01T00:00:00Z' }, 'That deadline has passed'],
    ['a far deadline', { deadline: '9999-01-01T00:00:00Z' }, 'within a year'],
    ['a start long ago', { startAt: '0001-01-01T00:00:00Z' }, 'a year at most'],
    ['a start after the deadline', { startAt: '2099-01-01T00:00:00Z' }, 'after the start'],
    ['a zero target', { targetValue: 0 }, 'from 0.1 to 20,000 km'],
    ['an absurd target', { targetValue: 1e12 }, 'from 0.1 to 20,000 km'],
    ['half a session a week', { kind: 'consistency', targetValue: 2.5 }, 'sessions a week'],
    ['a best over 600 km', { kind: 'personalBest', targetValue: 600_000 }, 'for one session'],
    ['a group challenge without a group', { scope: 'group' }, 'needs a group'],
  ])('%s is refused with its cause', async (_, fields, cause) => {
    const { status, body } = await (await server.signUp()).post('/challenges', draft(fields));
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  });

  test('a mover has twenty active at most', async () => {
    const ana = await server.signUp();
    for (let count = 0; count < 20; count += 1) await setChallenge(ana);
    expect((await ana.post('/challenges', draft())).body.error.code).toBe('too_many_challenges');
  });

  test('one that began earlier counts the sessions since', async () => {
    const ana = await server.signUp();
    await move(ana, 2000, { afterMs: -DAY_MS });
    const { progress } = await setChallenge(ana, { startAt: fromNow(-2 * DAY_MS) });
    expect(progress.value).toBe(2000);
  });

  test('nobody else can see or cancel a solo one', async () => {
    const { challenge } = await moverWithChallenge();
    const ben = await server.signUp();
    expect((await ben.get(`/challenges/${challenge.id}`)).status).toBe(404);
    expect((await ben.post(`/challenges/${challenge.id}/cancel`)).status).toBe(404);
  });
});

describe('progress', () => {
  test('the session that reaches the target completes it', async () => {
    const { ana, challenge } = await moverWithChallenge({ targetValue: 2500 });
    await move(ana, 2000);
    const { endedAt } = await move(ana, 1000, { afterMs: 2 * HOUR_MS });

    const { progress } = await seenBy(ana, challenge);
    expect(progress).toMatchObject({ value: 3000, share: 1, completedAt: endedAt });
  });

  test.each([
    ['starts before it', { afterMs: -1000 }],
    ['ends after it', { afterMs: 2 * HOUR_MS - 1000 }],
    ['is of another activity', { type: 'ride' }],
    ['is a "run" at 40 km/h', { seconds: 450 }],
  ])('a session that %s does not count', async (_, session) => {
    const { ana, challenge } = await moverWithChallenge({ deadline: fromNow(2 * HOUR_MS) });
    await move(ana, 5000, session);
    expect((await seenBy(ana, challenge)).progress.value).toBe(0);
  });

  test("a busy week doesn't make up for a quiet one", async () => {
    const twoAWeek = { kind: 'consistency', targetValue: 2, startAt: fromNow(-7 * DAY_MS) };
    const { ana, challenge } = await moverWithChallenge(twoAWeek);
    for (const days of [-3, -2, -1, 0]) await move(ana, 1000, { afterMs: days * DAY_MS });

    const { progress } = await seenBy(ana, challenge);
    expect(progress).toMatchObject({ value: 3, weekCounts: [2, 1], completedAt: null });
  });
});

describe.each([
  ['a record distance', 1000],
  ['any other distance', 1050],
])('a personal best over %s', (_, distanceM) => {
  test.each([
    [299, true],
    [300, false],
  ])('%i s against a best of 300 s completes it: %s', async (seconds, isComplete) => {
    const ana = await server.signUp();
    await move(ana, distanceM, { seconds: 300, afterMs: -DAY_MS });
    const challenge = await setChallenge(ana, bestOver(distanceM));
    const { endedAt } = await move(ana, distanceM, { seconds });

    expect((await seenBy(ana, challenge)).progress).toMatchObject({
      value: seconds,
      secondsToBeat: 300,
      completedAt: isComplete ? endedAt : null,
    });
  });

  test('with no earlier best, covering the distance is enough', async () => {
    const { ana, challenge } = await moverWithChallenge(bestOver(distanceM));
    const { endedAt } = await move(ana, distanceM, { seconds: 600 });
    expect((await seenBy(ana, challenge)).progress.completedAt).toBe(endedAt);
  });

  test('an earlier best that syncs late is the one to beat', async () => {
    const { ana, challenge } = await moverWithChallenge(bestOver(distanceM));
    await move(ana, distanceM, { seconds: 300 });
    await move(ana, distanceM, { seconds: 280, afterMs: -DAY_MS });

    const { progress } = await seenBy(ana, challenge);
    expect(progress).toMatchObject({ secondsToBeat: 280, completedAt: null });
  });

  test('deleting the earlier best leaves the next best to beat', async () => {
    const { ana, challenge } = await moverWithChallenge(bestOver(distanceM));
    const { id } = await move(ana, distanceM, { seconds: 280, afterMs: -DAY_MS });
    await move(ana, distanceM, { seconds: 320, afterMs: -2 * DAY_MS });

    await ana.delete(`/sessions/${id}`);

    expect((await seenBy(ana, challenge)).progress.secondsToBeat).toBe(320);
  });

  test('part of a longer session counts', async () => {
    const { ana, challenge } = await moverWithChallenge(bestOver(distanceM));
    await move(ana, 2 * distanceM, { seconds: 600 });
    expect((await seenBy(ana, challenge)).progress.value).toBe(300);
  });

  test('a session that stops 20 m short is no attempt', async () => {
    const { ana, challenge } = await moverWithChallenge(bestOver(distanceM));
    await move(ana, distanceM - 20);
    expect((await seenBy(ana, challenge)).progress).toMatchObject({ value: 0, completedAt: null });
  });
});

describe('the result', () => {
  test('a late sync turns failed into completed', async () => {
    const { ana, challenge } = await moverWithChallenge({ targetValue: 1000 });
    server.clock.advance(8 * DAY_MS);
    expect((await seenBy(ana, challenge)).state).toBe('failed');

    await move(ana, 1000, { afterMs: -2 * DAY_MS });

    expect((await seenBy(ana, challenge)).state).toBe('completed');
  });

  test('a deletion turns completed into failed', async () => {
    const { ana, challenge } = await moverWithChallenge({ targetValue: 1000 });
    const { id } = await move(ana, 1000);
    server.clock.advance(8 * DAY_MS);

    await ana.delete(`/sessions/${id}`);

    expect(await seenBy(ana, challenge)).toMatchObject({ state: 'failed', progress: { value: 0 } });
  });

  test('a cancelled one counts nothing more, and stays cancelled', async () => {
    const { ana, challenge } = await moverWithChallenge({ targetValue: 1000 });
    await ana.post(`/challenges/${challenge.id}/cancel`);
    await move(ana, 1000);
    server.clock.advance(8 * DAY_MS);

    const { state, progress } = await seenBy(ana, challenge);
    expect([state, progress.value]).toEqual(['cancelled', 0]);
  });

  test("one that has ended can't be cancelled", async () => {
    const { ana, challenge } = await moverWithChallenge();
    server.clock.advance(7 * DAY_MS);
    const { body } = await ana.post(`/challenges/${challenge.id}/cancel`);
    expect(body.error.code).toBe('challenge_ended');
  });
});

describe('my list', () => {
  test('the next to end comes first', async () => {
    const { ana, challenge: later } = await moverWithChallenge();
    const sooner = await setChallenge(ana, { deadline: fromNow(DAY_MS) });
    expect(await idsIn(ana, '/challenges')).toEqual([sooner.id, later.id]);
  });

  test('a cancelled one moves to those that have ended', async () => {
    const { ana, challenge } = await moverWithChallenge();
    await ana.post(`/challenges/${challenge.id}/cancel`);
    expect(await idsIn(ana, '/challenges')).toEqual([]);
    expect(await idsIn(ana, '/challenges?show=ended')).toEqual([challenge.id]);
  });

  test('a long one comes in pages, the last to end first', async () => {
    const ana = await server.signUp();
    const ids = [];
    while (ids.length < 52) {
      ids.unshift((await setChallenge(ana, { deadline: fromNow(HOUR_MS) })).id);
      server.clock.advance(HOUR_MS);
    }
    const { next } = (await ana.get('/challenges?show=ended')).body;
    expect(await idsIn(ana, `/challenges?show=ended&cursor=${next}`)).toEqual(ids.slice(50));
  });
});
