import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

const FIRST = { week: 1, slot: 1 };
const PROGRESS = { planId: 'first-5k', from: { week: 2, slot: 3 }, done: [FIRST] };

const progressOf = async (user) => (await user.get('/me/plan')).body.progress;

async function follower() {
  const user = await server.signUp();
  await user.put('/me/plan', { progress: PROGRESS });
  return user;
}

test('progress is read back as it was put', async () => {
  expect(await progressOf(await follower())).toEqual(PROGRESS);
});

test("one user's progress is not another's", async () => {
  await follower();
  expect(await progressOf(await server.signUp())).toBeNull();
});

test('a new plan takes none of the ticks of the old one', async () => {
  const ana = await follower();
  const progress = { planId: 'marathon', from: FIRST, done: [] };
  await ana.put('/me/plan', { progress });
  expect(await progressOf(ana)).toEqual(progress);
});

test('a tick that is sent twice counts once', async () => {
  const ana = await server.signUp();
  await ana.put('/me/plan', { progress: { ...PROGRESS, done: [FIRST, FIRST] } });
  expect(await progressOf(ana)).toEqual(PROGRESS);
});

test.each([
  ['an overlong id', { planId: 'a'.repeat(61) }],
  ['a week that no plan can have', { from: { week: 2 ** 40, slot: 1 } }],
])('%s is refused', async (_, mistake) => {
  const ana = await server.signUp();
  const { status } = await ana.put('/me/plan', { progress: { ...PROGRESS, ...mistake } });
  expect(status).toBe(400);
});
