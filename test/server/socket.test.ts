import { randomUUID } from 'node:crypto';
import { HEARTBEAT_MS, MAX_FRAME_BYTES, SOCKET_CLOSE } from '@wayfellow/core';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { chatOfTwo } from '../support/chat';
import { startTestServer } from '../support/server';
import { connectSocket, openSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

const hint = (groupId) => ({ type: 'group.updated', data: { groupId } });
const newSocket = async () => connectSocket(server, await server.signUp());

function fakeTimers(...toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => vi.useRealTimers());
}

describe('signing in', () => {
  test('a bad token gets its own close code', async () => {
    const socket = await openSocket(server);
    socket.send('auth', { token: 'stale' });
    expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
  });

  test('the first frame must be auth', async () => {
    const socket = await openSocket(server);
    socket.send('heartbeat');
    expect(await socket.closed).toBe(SOCKET_CLOSE.authMissing);
  });

  test('a socket that never signs in is closed', async () => {
    fakeTimers('setTimeout');
    const socket = await openSocket(server);
    vi.advanceTimersByTime(10_000);
    expect(await socket.closed).toBe(SOCKET_CLOSE.authMissing);
  });

  test('a message right behind auth waits for it', async () => {
    const { ana, group } = await chatOfTwo(server);
    const socket = await openSocket(server);
    socket.send('auth', { token: ana.token });
    expect((await socket.say(group.id, 'Hi')).type).toBe('message.ack');
  });

  test("signing out closes that phone's socket, and not the user's other one", async () => {
    const ana = await server.signUp();
    await server.guest.post('/auth/code', { contact: ana.contact });
    const signIn = { contact: ana.contact, code: server.lastCodeFor(ana.contact) };
    const other = await connectSocket(
      server,
      (await server.guest.post('/auth/verify', signIn)).body,
    );
    const socket = await connectSocket(server, ana);
    await ana.post('/auth/sign-out');
    expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
    await expect(other.settle()).resolves.toBeUndefined();
  });
});

describe('limits', () => {
  const flood = (send) => Array.from({ length: 400 }, send);

  test.each([
    [
      'an oversized frame',
      ({ ws }) => ws.send('x'.repeat(MAX_FRAME_BYTES + 1)),
      SOCKET_CLOSE.frameTooLarge,
    ],
    ['a flood of frames', ({ send }) => flood(() => send('heartbeat')), SOCKET_CLOSE.flood],
  ])('%s closes its socket, and others carry on', async (_, misbehave, code) => {
    const { ana, ben, group } = await chatOfTwo(server);
    const [noisy, calm] = await Promise.all([ana, ben].map((user) => connectSocket(server, user)));
    misbehave(noisy);
    expect(await noisy.closed).toBe(code);
    expect((await calm.say(group.id, 'Still here')).type).toBe('message.ack');
  });

  test('any malformed frame is refused, and the socket stays open', async () => {
    const types = fc.constantFrom('auth', 'message.send', 'event.watch', 'nonsense');
    const frames = fc
      .record({ type: types, data: fc.jsonValue() })
      .map((frame) => JSON.stringify(frame));
    const samples = fc.sample(fc.oneof(frames, fc.json(), fc.string(), fc.uint8Array()), {
      seed: 1,
      numRuns: 200,
    });
    const socket = await newSocket();
    for (const sample of samples) socket.ws.send(sample);
    await socket.settle();
    expect(socket.heard('frame.refused').map(({ status }) => status)).toEqual(
      samples.map(() => 400),
    );
  });

  test('a socket watches at most twenty events', async () => {
    const socket = await newSocket();
    for (let n = 0; n < 21; n += 1) socket.send('event.watch', { eventId: randomUUID() });
    await socket.settle();
    expect(socket.heard('frame.refused')).toMatchObject([{ error: { code: 'too_many_events' } }]);
  });

  test('a phone that stops reading is dropped', async () => {
    const ana = await server.signUp();
    const socket = await connectSocket(server, ana);
    onTestFinished(() => socket.ws.terminate());
    socket.ws.pause();
    const megabyte = hint('x'.repeat(2 ** 20));
    for (let n = 0; n < 40; n += 1) server.backend.realtime.publish(`user:${ana.id}`, megabyte);
    const openSockets = () =>
      server.db.all('SELECT id FROM open_sockets WHERE user_id = ?', [ana.id]);
    await expect.poll(openSockets).toEqual([]);
  });
});

describe('publishing', () => {
  test('frames keep their order across more sockets than one chunk holds', async () => {
    const ana = await server.signUp();
    const sockets = await Promise.all(
      Array.from({ length: 260 }, () => connectSocket(server, ana)),
    );
    const last = await connectSocket(server, ana);
    last.send('event.watch', { eventId: ana.id });
    await last.settle();
    server.backend.realtime.publish(`user:${ana.id}`, hint('to all'));
    server.backend.realtime.publish(`event:${ana.id}`, hint('to one'));
    await expect
      .poll(() => last.heard('group.updated'))
      .toEqual([{ groupId: 'to all' }, { groupId: 'to one' }]);
    await Promise.all(sockets.map((socket) => socket.close()));
  });

  test('a burst of equal hints is one at once and one a second later', async () => {
    const ana = await server.signUp();
    const socket = await connectSocket(server, ana);
    async function heardAfter(ms) {
      vi.advanceTimersByTime(ms);
      await socket.settle();
      return socket.heard('group.updated').length;
    }
    fakeTimers('setTimeout');
    for (let n = 0; n < 20; n += 1)
      server.backend.realtime.publishMerged(`user:${ana.id}`, hint('a'));
    expect([await heardAfter(0), await heardAfter(1000), await heardAfter(5000)]).toEqual([
      1, 2, 2,
    ]);
  });

  test('an event that is no longer watched is silent', async () => {
    const socket = await newSocket();
    const eventId = randomUUID();
    socket.send('event.watch', { eventId });
    socket.send('event.unwatch', { eventId });
    await socket.settle();
    server.backend.realtime.publish(`event:${eventId}`, {
      type: 'event.leaderboard',
      data: { eventId },
    });
    await socket.settle();
    expect(socket.heard('event.leaderboard')).toEqual([]);
  });
});

describe('heartbeats', () => {
  async function socketAfterTwoBeats(options) {
    fakeTimers('setInterval', 'clearInterval');
    const own = await startTestServer();
    onTestFinished(() => own.stop());
    const socket = await connectSocket(own, await own.signUp(), options);
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await socket.waitFor('heartbeat');
    await socket.settle();
    vi.advanceTimersByTime(HEARTBEAT_MS);
    return socket;
  }

  test('a phone that answers pings stays connected', async () => {
    const socket = await socketAfterTwoBeats({ autoPong: true });
    await expect(socket.settle()).resolves.toBeUndefined();
  });

  test('a phone that has gone silent is dropped', async () => {
    const socket = await socketAfterTwoBeats({ autoPong: false });
    await expect(socket.settle()).rejects.toThrow('closed');
  });
});

test('a server that stops tells phones to reconnect, without waiting for a dead one', async () => {
  const own = await startTestServer();
  const ana = await own.signUp();
  const [live, dead] = await Promise.all([connectSocket(own, ana), connectSocket(own, ana)]);
  onTestFinished(() => dead.ws.terminate());
  dead.ws.pause();
  await own.stop();
  expect(await live.closed).toBe(SOCKET_CLOSE.reconnect);
});
