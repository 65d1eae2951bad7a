import { expect, test, vi } from 'vitest';
import { chatOfTwo, postMessage } from '../support/chat';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

async function pushesForMessage(author, group) {
  const before = server.pushes.length;
  await postMessage(author, group, '7am?');
  return server.pushes.slice(before);
}

test("a member who isn't connected gets a push", async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  expect(await pushesForMessage(ana, group)).toEqual([
    {
      userIds: [ben.id],
      title: group.name,
      body: 'Ana: 7am?',
      data: { type: 'message', groupId: group.id },
    },
  ]);
});

test('a connected member gets no push', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  await connectSocket(server, ben);
  expect(await pushesForMessage(ana, group)).toEqual([]);
});

test('pushes resume once the socket closes', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  await (await connectSocket(server, ben)).close();
  await expect.poll(() => pushesForMessage(ana, group)).toHaveLength(1);
});

test('pushes resume for a socket that its instance has stopped vouching for', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  await connectSocket(server, ben);
  await server.db.run("UPDATE open_sockets SET expires_at = '2020-01-01'");
  expect(await pushesForMessage(ana, group)).toHaveLength(1);
});

test('a member who has blocked the author gets no push', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  await ben.put(`/blocks/${ana.id}`);
  expect(await pushesForMessage(ana, group)).toEqual([]);
});

test("a failing sender doesn't cost the message", async () => {
  const { ana, group } = await chatOfTwo(server);
  vi.spyOn(server.backend.push, 'send').mockRejectedValueOnce(new Error('Down'));
  expect((await postMessage(ana, group, '7am?')).seq).toBe(1);
});
