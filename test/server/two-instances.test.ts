import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { SOCKET_CLOSE } from '@wayfellow/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { chatOfTwo, postMessage, readMessages } from '../support/chat';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

const REDIS_URL = process.env.REDIS_URL;

/** A way to Redis that a test can cut, while Redis itself runs on. */
async function openRedisLink() {
  const url = new URL(REDIS_URL);
  const redis = { host: url.hostname, port: Number(url.port || 6379) };
  const streams = new Set();
  let isCut = false;
  const link = createServer((stream) => {
    if (isCut) return stream.destroy();
    streams.add(stream);
    pipeline(stream, connect(redis), stream, () => streams.delete(stream));
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => link.close());
  url.host = `127.0.0.1:${link.address().port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const stream of streams) stream.destroy();
    },
    mend() {
      isCut = false;
    },
  };
}

async function startInstance(env) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.stop());
  return server;
}

/** Ana calls the near instance, whose link can be cut. Ben's socket is on the far one. */
async function chatAcrossInstances() {
  const link = await openRedisLink();
  const near = await startInstance({ REDIS_URL: link.url });
  const far = await startInstance({ REDIS_URL, DATABASE_URL: near.backend.settings.DATABASE_URL });
  for (const { logLines } of [near, far]) {
    await expect.poll(() => logLines.join()).toContain('Connected to Redis');
  }
  const chat = await chatOfTwo(near);
  return { ...chat, link, near, far, socket: await connectSocket(far, chat.ben) };
}

describe.runIf(REDIS_URL)('two instances', () => {
  test('a message reaches sockets on both instances, once', async () => {
    const { ana, group, near, socket } = await chatAcrossInstances();
    const own = await connectSocket(near, ana);
    await own.say(group.id, 'Hi');
    await socket.waitFor('message.new');
    await socket.say(group.id, 'Hello');
    await own.waitFor('message.new', ({ seq }) => seq === 2);
    expect(own.heard('message.new').map(({ text }) => text)).toEqual(['Hi', 'Hello']);
  });

  test('senders on both instances share one run of numbers', async () => {
    const { ana, group, near, socket } = await chatAcrossInstances();
    const sockets = [socket, await connectSocket(near, ana)];
    const seqs = Array.from({ length: 20 }, (_, index) => index + 1);
    await Promise.all(seqs.map((seq) => sockets[seq % 2].say(group.id, 'Hi')));
    expect((await readMessages(ana, group, 'after=0')).map(({ seq }) => seq)).toEqual(seqs);
  });

  test('a member on the other instance gets no push', async () => {
    const { ana, group, near } = await chatAcrossInstances();
    await postMessage(ana, group, 'Hi');
    expect(near.pushes).toEqual([]);
  });

  test('a removal silences a socket on the other instance', async () => {
    const { ana, ben, group, socket } = await chatAcrossInstances();
    await ana.delete(`/groups/${group.id}/members/${ben.id}`);
    await postMessage(ana, group, 'He has gone');
    await ben.post('/auth/sign-out');
    await socket.closed;
    expect(socket.heard('message.new')).toEqual([]);
  });

  test('signing out closes a socket on the other instance', async () => {
    const { ben, socket } = await chatAcrossInstances();
    await ben.post('/auth/sign-out');
    expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
  });

  test('an instance that starts without Redis delivers to its own sockets', async () => {
    const link = await openRedisLink();
    link.cut();
    const server = await startInstance({ REDIS_URL: link.url });
    const { ana, ben, group } = await chatOfTwo(server);
    const socket = await connectSocket(server, ben);
    await postMessage(ana, group, 'Hi');
    expect((await socket.waitFor('message.new')).text).toBe('Hi');
  });

  test("after an outage, the other instance's phones are sent to catch up", async () => {
    const { ana, ben, group, link, socket } = await chatAcrossInstances();
    link.cut();
    await postMessage(ana, group, 'Missed');
    link.mend();
    expect(await socket.closed).toBe(SOCKET_CLOSE.reconnect);
    expect(await readMessages(ben, group, 'after=0')).toMatchObject([{ text: 'Missed' }]);
  });

  test('after an outage, an instance hears the other again', async () => {
    const { ana, ben, group, link, near, far } = await chatAcrossInstances();
    const before = await connectSocket(near, ana);
    link.cut();
    link.mend();
    await before.closed;
    const after = await connectSocket(near, ana);
    await (await connectSocket(far, ben)).say(group.id, 'Back');
    await after.waitFor('message.new');
    await after.settle();
    expect(after.heard('message.new')).toMatchObject([{ text: 'Back' }]);
  });
});
