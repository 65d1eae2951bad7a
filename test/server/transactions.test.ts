import { lockUser } from '@wayfellow/server/services/user.service';
import { expect, test, vi } from 'vitest';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

test('two transactions that deadlock both commit, and each tells of it once', async () => {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const locked = new Set();
  const told = [];
  const lockInTurn = (first, second) =>
    server.db.transaction(async (tx) => {
      tx.afterCommit(() => told.push(first.displayName));
      await lockUser(tx, first.id);
      locked.add(first);
      await expect.poll(() => locked.size).toBe(2);
      await lockUser(tx, second.id);
    });

  await Promise.all([lockInTurn(ana, ben), lockInTurn(ben, ana)]);

  expect(told.sort()).toEqual(['Ana', 'Ben']);
});

test("any other failure isn't tried again", async () => {
  const work = vi.fn().mockRejectedValue(new Error('Broken'));
  await expect(server.db.transaction(work)).rejects.toThrow('Broken');
  expect(work).toHaveBeenCalledOnce();
});
