import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { logSession } from '../support/uploads';

const server = await suiteServer();

const changesOf = async (user, cursor = 0) => (await user.get(`/changes?cursor=${cursor}`)).body;

test('a pull brings only what changed after its cursor', async () => {
  const ana = await server.signUp();
  const [renamed, deleted] = [await logSession(ana), await logSession(ana), await logSession(ana)];
  const cursor = (await changesOf(ana)).items.at(-1).revision;
  await ana.patch(`/sessions/${renamed.id}`, { title: 'Hills' });
  await ana.delete(`/sessions/${deleted.id}`);

  expect((await changesOf(ana, cursor)).items).toMatchObject([
    { kind: 'session', session: { id: renamed.id, title: 'Hills' } },
    { kind: 'sessionDeleted', id: deleted.id },
  ]);
});

test("a pull brings nothing of another user's", async () => {
  await logSession(await server.signUp());
  expect(await changesOf(await server.signUp())).toEqual({ items: [], next: null });
});

test('a long pull comes in pages that hold each change once', async () => {
  const ana = await server.signUp();
  const ids = Array.from({ length: 210 }, () => randomUUID());
  await Promise.all(ids.map((id) => ana.delete(`/sessions/${id}`)));

  const first = await changesOf(ana);
  const second = await changesOf(ana, first.next);

  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});
