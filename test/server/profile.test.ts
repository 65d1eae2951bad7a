import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

test('an edit leaves the other fields as they were', async () => {
  const ana = await server.signUp('Ana', { weightKg: 61.5 });
  await ana.patch('/me', { units: 'imperial' });
  expect((await ana.get('/me')).body).toMatchObject({
    displayName: 'Ana',
    weightKg: 61.5,
    units: 'imperial',
  });
});

test('a weight can be unset', async () => {
  const ana = await server.signUp('Ana', { weightKg: 61.5 });
  expect((await ana.patch('/me', { weightKg: null })).body.weightKg).toBeNull();
});

test("users can't make themselves organisers", async () => {
  const ana = await server.signUp('Ana', { isOrganiser: true });
  expect((await ana.get('/me')).body.isOrganiser).toBe(false);
});

test('an unknown time zone is refused by name', async () => {
  const ana = await server.signUp();
  expect((await ana.patch('/me', { timeZone: 'Mars/Olympus' })).body.error.message).toMatch(
    /time zone/,
  );
});
