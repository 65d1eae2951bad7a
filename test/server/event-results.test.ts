import { PROVISIONAL_MS } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { liveEvent, moveClockTo } from '../support/events';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });

/** The user's time on the board, or else why their latest session didn't count. */
async function outcomeFor(event, user) {
  const row = (await event.board()).items.find(({ userId }) => userId === user.id);
  return row?.resultSeconds ?? (await event.seenBy(user)).attempts[0]?.missReason;
}

test('9.98 km is not 10 km', async () => {
  const { event, ana } = await liveEvent(server, { distanceM: 10_000 });
  await event.run(ana, { distanceM: 9980 });
  expect(await outcomeFor(event, ana)).toBe('tooShort');
});

test('exactly the distance counts', async () => {
  const { event, ana } = await liveEvent(server, { distanceM: 10_000 });
  await event.run(ana, { distanceM: 10_000 });
  expect(await outcomeFor(event, ana)).toBe(3000);
});

test('running on past the line costs nothing', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { distanceM: 5000 });
  expect((await event.seenBy(ana)).registration).toMatchObject({
    resultSeconds: 600,
    resultDistanceM: 5000,
    rank: 1,
  });
});

test('the clock runs through a pause', async () => {
  const { event, ana } = await liveEvent(server);
  const legs = [
    { distanceM: 1000, seconds: 300, pauseSeconds: 120 },
    { distanceM: 1100, seconds: 330 },
  ];
  await event.run(ana, { legs });
  expect(await outcomeFor(event, ana)).toBe(720);
});

test("a ride doesn't count in a run", async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { type: 'ride' });
  expect(await outcomeFor(event, ana)).toBe('wrongActivity');
});

test("a car doesn't count", async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { distanceM: 5000, seconds: 450 });
  expect(await outcomeFor(event, ana)).toBe('tooFastOnFoot');
});

test("a start one second before the window doesn't count", async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { startedAt: event.liveStart - 1000 });
  expect(await outcomeFor(event, ana)).toBe('startedEarly');
});

test("a start after the window doesn't count", async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { startedAt: event.liveEnd + 1000 });
  expect(await outcomeFor(event, ana)).toBe('startedLate');
});

test("reaching the line one second after the window doesn't count", async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { startedAt: event.liveEnd - 599_000 });
  expect(await outcomeFor(event, ana)).toBe('finishedLate');
});

test('a session may go on after the window once it has reached the line', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { startedAt: event.liveEnd - 601_000, distanceM: 4000 });
  expect(await outcomeFor(event, ana)).toBe(600);
});

test("someone who isn't registered gets no result", async () => {
  const { event } = await liveEvent(server);
  await event.run(await server.signUp());
  expect((await event.board()).items).toEqual([]);
});

test('a late sync counts while results are provisional', async () => {
  const { event, ana } = await liveEvent(server);
  moveClockTo(server, event.liveEnd + PROVISIONAL_MS - 1);
  await event.run(ana);
  expect(await event.board()).toMatchObject({ provisional: true, items: [{ userId: ana.id }] });
});

test("a sync after results are final doesn't count", async () => {
  const { event, ana } = await liveEvent(server);
  moveClockTo(server, event.liveEnd + PROVISIONAL_MS);
  await event.run(ana);
  expect(await outcomeFor(event, ana)).toBe('syncedLate');
});

test('a final result outlasts a faster sync that came too late', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana);
  moveClockTo(server, event.liveEnd + PROVISIONAL_MS);
  await event.run(ana, { seconds: 525 });
  expect(await event.board()).toMatchObject({
    provisional: false,
    items: [{ resultSeconds: 600 }],
  });
});

test('the fastest of several sessions counts', async () => {
  const { event, ana } = await liveEvent(server);
  for (const seconds of [630, 525, 735]) await event.run(ana, { seconds });
  expect(await outcomeFor(event, ana)).toBe(500);
});

test('deleting the fastest session brings back the next fastest', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana);
  const fastest = await event.run(ana, { seconds: 525 });
  await ana.delete(`/sessions/${fastest.id}`);
  expect(await outcomeFor(event, ana)).toBe(600);
});

test('deleting the only session takes the entrant off the board', async () => {
  const { event, ana } = await liveEvent(server);
  const session = await event.run(ana);
  await ana.delete(`/sessions/${session.id}`);
  expect((await event.board()).items).toEqual([]);
});

test('ending early drops a result whose finish lies after the new end', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana, { startedAt: server.clock.now() - 500_000 });
  await event.organiser.post(`${event.path}/end`);
  expect(await outcomeFor(event, ana)).toBe('finishedLate');
});

test('a disqualification outlasts later uploads', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana);
  await event.disqualify(ana);
  await event.run(ana, { seconds: 525 });
  expect(await outcomeFor(event, ana)).toBe('disqualified');
});

test('a disqualified entrant reads the reason', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana);
  await event.disqualify(ana, 'Cut the course');
  expect((await event.seenBy(ana)).registration).toMatchObject({
    disqualifiedReason: 'Cut the course',
    rank: null,
  });
});

test('a disqualification needs a reason', async () => {
  const { event, ana } = await liveEvent(server);
  expect((await event.disqualify(ana, '  ')).body.error.message).toBe('Reason can’t be empty.');
});

test("withdrawing doesn't wipe a disqualification", async () => {
  const { event, ana } = await liveEvent(server);
  await event.disqualify(ana);
  expect((await ana.delete(`${event.path}/registration`)).body.error.code).toBe('disqualified');
});

test('a reinstated entrant gets their time back', async () => {
  const { event, ana } = await liveEvent(server);
  await event.disqualify(ana);
  await event.run(ana);
  await event.organiser.delete(`${event.path}/entrants/${ana.id}/disqualification`);
  expect(await outcomeFor(event, ana)).toBe(600);
});

test("results outlast the organiser's account", async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana);
  await server.db.run('DELETE FROM users WHERE id = ?', [event.organiser.id]);
  expect(await event.seenBy(ana)).toMatchObject({ organiserId: null, registration: { rank: 1 } });
});
