import { HEARTBEAT_MS, SOCKET_CLOSE } from '@wayfellow/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { BASE_TIMEOUT_MS } from '@/services/api/transport';
import { numbered, viewChat } from './support/chat-view';
import { GROUP_ID, moverOnEchoServer, socketReaches } from './support/echo-server';

const AN_HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const wait = (ms) => vi.advanceTimersByTimeAsync(ms);
const stateOf = ({ account }) => account.socket.state.getState();

async function secondsUntilNextDial(mover, server) {
  await socketReaches(mover, 'reconnecting');
  const dialsBefore = server.dials;
  let seconds = 0;
  for (; server.dials === dialsBefore; seconds++) await wait(1000);
  return seconds;
}

async function sitOutBackoff(mover, server) {
  await secondsUntilNextDial(mover, server);
  await socketReaches(mover, 'ready');
}

describe('backoff', () => {
  /** The waits before each of so many tries that fail, with the random part at its longest. */
  async function waitsDuringOutage({ mover, server }, tries) {
    vi.spyOn(Math, 'random').mockReturnValue(1);
    const waits = [];
    server.isDown = true;
    server.cutSockets();
    while (waits.length < tries) {
      waits.push(await secondsUntilNextDial(mover, server));
      await server.lastSocketClosed;
    }
    server.isDown = false;
    return waits;
  }

  test('the wait doubles with each failure, up to about half a minute', async () => {
    const waits = await waitsDuringOutage(await moverOnEchoServer(), 8);

    expect(waits).toEqual([1, 2, 4, 8, 16, 32, 32, 32]);
  });

  test('a connection starts the waits afresh', async () => {
    const { mover, server } = await moverOnEchoServer();
    await waitsDuringOutage({ mover, server }, 4);
    await sitOutBackoff(mover, server);

    expect(await waitsDuringOutage({ mover, server }, 2)).toEqual([1, 2]);
  });

  test('a phone that comes back online connects without waiting', async () => {
    const { mover, phone, server } = await moverOnEchoServer();
    phone.set({ isOnline: false });
    await wait(AN_HOUR_MS);

    phone.set({ isOnline: true });
    await socketReaches(mover, 'ready');

    expect(server.dials).toBe(2);
  });

  test('a locked phone keeps no socket', async () => {
    const { mover, phone, server } = await moverOnEchoServer();

    phone.set({ isLocked: true });
    await wait(AN_HOUR_MS);

    expect([stateOf(mover), server.dials]).toEqual(['closed', 1]);
  });

  test('a token that the server has refused is not tried again', async () => {
    const { mover, server } = await moverOnEchoServer();

    server.closeSockets(SOCKET_CLOSE.signedOut);
    await socketReaches(mover, 'closed');
    await wait(AN_HOUR_MS);

    expect(server.dials).toBe(1);
  });
});

describe('heartbeats', () => {
  test('keep a quiet link open', async () => {
    const { mover, server } = await moverOnEchoServer();

    for (let beat = 0; beat < 5; beat++) {
      await wait(HEARTBEAT_MS);
      server.emit('heartbeat');
      await new Promise((resolve) => mover.account.socket.on('heartbeat', resolve));
    }

    expect([stateOf(mover), server.dials]).toEqual(['ready', 1]);
  });

  test('a link that misses two is given up', async () => {
    const { mover } = await moverOnEchoServer();

    await wait(2 * HEARTBEAT_MS);

    expect(stateOf(mover)).toBe('reconnecting');
  });
});

describe('catching up', () => {
  /** An open chat that has message "1". */
  async function chatUnderWay() {
    const { mover, server } = await moverOnEchoServer();
    const chat = viewChat(mover, GROUP_ID);
    server.say('1');
    await chat.caughtUpTo(1);
    return { mover, server, chat };
  }

  test('pages of messages sent during an outage all arrive, once each', async () => {
    const { mover, server, chat } = await chatUnderWay();

    server.cutSockets();
    for (const text of numbered(130).slice(1)) server.store(text);
    await sitOutBackoff(mover, server);
    server.say('131');
    await chat.caughtUpTo(131);

    expect(chat.texts()).toEqual(numbered(131));
  });

  test('a skipped number is fetched', async () => {
    const { server, chat } = await chatUnderWay();

    server.store('2');
    server.say('3');
    await chat.caughtUpTo(3);

    expect(chat.texts()).toEqual(numbered(3));
  });

  test('frames that come twice or out of order show once, in order', async () => {
    const { server, chat } = await chatUnderWay();
    const [second, third, fourth] = ['2', '3', '4'].map((text) => server.store(text));

    for (const message of [third, second, third, fourth]) server.emit('message.new', message);
    await chat.caughtUpTo(4);

    expect(chat.texts()).toEqual(numbered(4));
  });

  test('a chat that is far behind shows its latest page, and scrolls back with no gap', async () => {
    const { mover, server, chat } = await chatUnderWay();
    server.cutSockets();
    for (const text of numbered(620).slice(1)) server.store(text);

    await sitOutBackoff(mover, server);
    await chat.caughtUpTo(620);
    expect(chat.texts()).toEqual(numbered(620).slice(-50));

    while (chat.read().hasOlder) await chat.showOlder();
    expect(chat.texts()).toEqual(numbered(620));
  });
});

describe('unsent messages', () => {
  const textsOn = (server) => server.messages.map(({ text }) => text);

  test('wait while the phone is offline, and then go in order', async () => {
    const { mover, phone, server } = await moverOnEchoServer();
    const chat = viewChat(mover, GROUP_ID);
    phone.set({ isOnline: false });

    for (const text of numbered(3)) chat.send(text);
    await wait(AN_HOUR_MS);
    expect(chat.unsentTexts()).toEqual(numbered(3));

    phone.set({ isOnline: true });
    await chat.caughtUpTo(3);
    expect([textsOn(server), chat.unsentTexts()]).toEqual([numbered(3), []]);
  });

  test('one that is never acknowledged shows once, after the link is replaced', async () => {
    const { mover, server } = await moverOnEchoServer();
    const chat = viewChat(mover, GROUP_ID);
    server.isMute = true;
    chat.send('hi');
    await server.next('message.send');
    server.isMute = false;

    await wait(BASE_TIMEOUT_MS);
    await chat.caughtUpTo(1);
    await mover.sync();

    expect([textsOn(server), chat.texts(), chat.unsentTexts()]).toEqual([['hi'], ['hi'], []]);
  });

  test('one that the app is killed before sending goes after the relaunch', async () => {
    const { mover, server } = await moverOnEchoServer();
    viewChat(mover, GROUP_ID).send('hi');

    mover.relaunch();
    await viewChat(mover, GROUP_ID).caughtUpTo(1);

    expect(textsOn(server)).toEqual(['hi']);
  });

  test('one that the app is killed in the middle of sending is stored and shown once', async () => {
    const { mover, server } = await moverOnEchoServer();
    server.isMute = true;
    viewChat(mover, GROUP_ID).send('hi');
    await server.next('message.send');
    server.isMute = false;

    mover.relaunch();
    const chat = viewChat(mover, GROUP_ID);
    await chat.caughtUpTo(1);
    await mover.sync();

    expect([textsOn(server), chat.texts(), chat.unsentTexts()]).toEqual([['hi'], ['hi'], []]);
  });
});
