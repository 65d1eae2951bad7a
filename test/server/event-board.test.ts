import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { liveEvent, moveClockTo, openEvent } from '../support/events';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

async function crowdedEvent(size) {
  const event = await openEvent(server);
  const entrants = await Promise.all(Array.from({ length: size }, () => event.enter()));
  moveClockTo(server, event.liveStart + millisecondsInHour);
  return { event, entrants };
}

async function everyItem(user, path) {
  let { body } = await user.get(path);
  const items = [...body.items];
  while (body.next) {
    ({ body } = await user.get(`${path}?cursor=${body.next}`));
    items.push(...body.items);
  }
  return items;
}

async function watch(event) {
  const socket = await connectSocket(server, event.organiser);
  socket.send('event.watch', { eventId: event.id });
  await socket.settle();
  return socket;
}

/** 110 finishers in ties of four: one tie spans pages one and two, and one ends with page two. */
const crowd = await crowdedEvent(110);
for (const [index, { id }] of crowd.entrants.entries()) {
  await server.db.run('UPDATE registrations SET result_seconds = ? WHERE user_id = ?', [
    600 + Math.floor(index / 4),
    id,
  ]);
}

test('a tie shares a rank, and the next rank is skipped', async () => {
  const { event, ana, ben, cleo } = await liveEvent(server);
  await Promise.all([event.run(ana), event.run(ben), event.run(cleo, { seconds: 700 })]);
  expect((await event.board()).items).toMatchObject([
    { rank: 1 },
    { rank: 1 },
    { rank: 3, displayName: 'Cleo' },
  ]);
});

test('ranks carry on across pages', async () => {
  const rows = await everyItem(crowd.event.organiser, `${crowd.event.path}/leaderboard`);
  expect(rows.map(({ rank }) => rank)).toEqual(
    crowd.entrants.map((_, index) => index - (index % 4) + 1),
  );
});

test('my row comes with the first page, however far down it is', async () => {
  const last = crowd.entrants.at(-1);
  expect(await crowd.event.board(last)).toMatchObject({
    me: { userId: last.id, resultSeconds: 627, rank: 109 },
    finisherCount: 110,
  });
});

test('paging the entrants gives each once', async () => {
  const rows = await everyItem(crowd.event.organiser, `${crowd.event.path}/entrants`);
  expect(rows.map(({ userId }) => userId).sort()).toEqual(
    crowd.entrants.map(({ id }) => id).sort(),
  );
});

test('a made-up cursor is refused', async () => {
  const { organiser, path } = crowd.event;
  expect((await organiser.get(`${path}/leaderboard?cursor=top`)).status).toBe(400);
});

test('those behind a disqualified entrant move up', async () => {
  const { event, ana, ben } = await liveEvent(server);
  await Promise.all([event.run(ana), event.run(ben, { seconds: 700 })]);
  await event.disqualify(ana);
  expect((await event.board()).items).toMatchObject([{ userId: ben.id, rank: 1 }]);
});

test('a finish reaches those who watch the board', async () => {
  // Entered and made live without a call, so that the finish is the only news there is.
  const event = await openEvent(server);
  const ana = await server.signUp();
  await server.db.run(
    'INSERT INTO registrations (event_id, user_id, registered_at) VALUES (?, ?, NOW())',
    [event.id, ana.id],
  );
  await server.db.run('UPDATE events SET announced = TRUE WHERE id = ?', [event.id]);
  moveClockTo(server, event.liveStart + millisecondsInHour);
  const socket = await watch(event);

  await event.run(ana);
  expect(await socket.waitFor('event.leaderboard')).toEqual({ eventId: event.id });
});

test('a burst of finishes is merged into fewer updates', async () => {
  const { event, entrants } = await crowdedEvent(30);
  const socket = await watch(event);
  await Promise.all(entrants.map((entrant) => event.run(entrant)));
  await socket.waitFor('event.leaderboard');
  await socket.settle();
  expect(socket.heard('event.leaderboard').length).toBeLessThan(entrants.length);
});

test('finishes that arrive while the organiser ends the event all count', async () => {
  const { event, entrants } = await crowdedEvent(30);
  const uploads = entrants.map((entrant) => event.run(entrant));
  await Promise.race(uploads);
  await Promise.all([event.organiser.post(`${event.path}/end`), ...uploads]);
  expect(await event.board()).toMatchObject({ state: 'finished', finisherCount: 30 });
});
