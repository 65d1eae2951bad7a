import { PROVISIONAL_MS } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { eventFields, moveClockTo, openEvent, signUpOrganiser } from '../support/events';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

/** Whether the next hint about an event reaches the socket. */
async function hears(socket, { id: eventId }) {
  await socket.settle();
  const before = socket.heard('event.leaderboard').length;
  server.backend.realtime.publish(`event:${eventId}`, {
    type: 'event.leaderboard',
    data: { eventId },
  });
  await socket.settle();
  return socket.heard('event.leaderboard').length > before;
}

test('an entrant hears of their event without asking', async () => {
  const event = await openEvent(server);
  expect(await hears(await connectSocket(server, await event.enter()), event)).toBe(true);
});

test('an organiser hears of their event without asking', async () => {
  const event = await openEvent(server);
  expect(await hears(await connectSocket(server, event.organiser), event)).toBe(true);
});

test('an open socket hears of an event once its user registers', async () => {
  const event = await openEvent(server);
  const ana = await server.signUp();
  const socket = await connectSocket(server, ana);
  await ana.put(`${event.path}/registration`);
  expect(await hears(socket, event)).toBe(true);
});

test('an open socket hears of an event once its user creates it', async () => {
  const olga = await signUpOrganiser(server);
  const socket = await connectSocket(server, olga);
  const { body: event } = await olga.post('/events', eventFields(server));
  expect(await hears(socket, event)).toBe(true);
});

test("an onlooker who hasn't asked hears nothing", async () => {
  const event = await openEvent(server);
  expect(await hears(await connectSocket(server, await server.signUp()), event)).toBe(false);
});

test('an onlooker who watches hears of it', async () => {
  const event = await openEvent(server);
  const socket = await connectSocket(server, await server.signUp());
  socket.send('event.watch', { eventId: event.id });
  expect(await hears(socket, event)).toBe(true);
});

test('an entrant can turn the hints off', async () => {
  const event = await openEvent(server);
  const socket = await connectSocket(server, await event.enter());
  socket.send('event.unwatch', { eventId: event.id });
  expect(await hears(socket, event)).toBe(false);
});

test('an event with final results is no longer followed', async () => {
  const event = await openEvent(server);
  const ana = await event.enter();
  moveClockTo(server, event.liveEnd + PROVISIONAL_MS);
  expect(await hears(await connectSocket(server, ana), event)).toBe(false);
});
