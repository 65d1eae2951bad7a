import { describe, expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import {
  draftEvent,
  eventFields,
  liveEvent,
  moveClockTo,
  openEvent,
  signUpOrganiser,
} from '../support/events';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const nowText = () => new Date(server.clock.now()).toISOString();

async function listsHolding(event, user) {
  const holding = [];
  for (const list of ['current', 'upcoming', 'live', 'finished', 'entered', 'organised']) {
    const { body } = await user.get(`/events?list=${list}`);
    if (body.items.some(({ id }) => id === event.id)) holding.push(list);
  }
  return holding;
}

describe('lists', () => {
  test("a draft is only in its organiser's own list", async () => {
    const event = await draftEvent(server);
    expect(await listsHolding(event, event.organiser)).toEqual(['organised']);
    expect(await listsHolding(event, await signUpOrganiser(server))).toEqual([]);
  });

  test('an event moves from list to list with the clock', async () => {
    const event = await openEvent(server);
    const ana = await event.enter();
    expect(await listsHolding(event, ana)).toEqual(['current', 'upcoming', 'entered']);
    moveClockTo(server, event.liveStart);
    expect(await listsHolding(event, ana)).toEqual(['current', 'live', 'entered']);
    moveClockTo(server, event.liveEnd);
    expect(await listsHolding(event, ana)).toEqual(['finished', 'entered']);
  });

  test.each(['upcoming', 'organised'])('paging the %s list gives each event once', async (list) => {
    await server.db.run('DELETE FROM events');
    const olga = await signUpOrganiser(server);
    await Promise.all(Array.from({ length: 52 }, () => olga.post('/events', eventFields(server))));
    await server.db.run('UPDATE events SET published = TRUE');

    const { body: first } = await olga.get(`/events?list=${list}`);
    const { body: second } = await olga.get(`/events?list=${list}&cursor=${first.next}`);
    expect(second).toMatchObject({ items: { length: 2 }, next: null });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(52);
  });
});

describe('drafts', () => {
  test('only an organiser creates an event', async () => {
    const ana = await server.signUp();
    expect((await ana.post('/events', eventFields(server))).status).toBe(403);
  });

  test('a window that ends before it starts gets a clear message', async () => {
    const olga = await signUpOrganiser(server);
    const { body } = await olga.post('/events', eventFields(server, { liveEnd: nowText() }));
    expect(body.error.message).toBe('The live window must end after it starts.');
  });

  test('an edit of one end of the window is checked against the other', async () => {
    const { organiser, path } = await draftEvent(server);
    const { body } = await organiser.patch(path, { liveEnd: nowText() });
    expect(body.error.message).toBe('The live window must end after it starts.');
  });

  test('an edit keeps the other fields', async () => {
    const { organiser, path } = await draftEvent(server);
    const { body } = await organiser.patch(path, { distanceM: 5000 });
    expect(body).toMatchObject({ ...eventFields(server), distanceM: 5000, state: 'draft' });
  });

  test('a deleted draft is gone', async () => {
    const { organiser, path } = await draftEvent(server);
    await organiser.delete(path);
    expect((await organiser.get(path)).status).toBe(404);
  });

  test('a draft never goes live', async () => {
    const event = await draftEvent(server);
    moveClockTo(server, event.liveStart);
    expect((await event.seenBy(event.organiser)).state).toBe('draft');
  });

  test.each([
    ['get', ''],
    ['get', '/leaderboard'],
    ['put', '/registration'],
    ['delete', '/registration'],
    ['delete', ''],
  ])("another organiser's %s of a draft%s finds nothing", async (method, rest) => {
    const { path } = await draftEvent(server);
    const rival = await signUpOrganiser(server);
    expect((await rival[method](path + rest)).status).toBe(404);
  });

  test("a published event can't be deleted", async () => {
    const { organiser, path } = await openEvent(server);
    expect((await organiser.delete(path)).body.error.code).toBe('not_draft');
  });
});

describe('registration', () => {
  test('answers with the registration', async () => {
    const [event, ana] = await Promise.all([openEvent(server), server.signUp()]);
    const { body } = await ana.put(`${event.path}/registration`);
    expect(body).toMatchObject({ eventId: event.id, userId: ana.id, registeredAt: nowText() });
  });

  test('registering twice makes one entrant', async () => {
    const event = await openEvent(server);
    const ana = await event.enter();
    await ana.put(`${event.path}/registration`);
    const { body } = await ana.get(event.path);
    expect(body).toMatchObject({ entrantCount: 1, registration: { registeredAt: nowText() } });
  });

  test('the organiser closes it', async () => {
    const { organiser, path } = await openEvent(server);
    await organiser.patch(path, { registrationOpen: false });
    const { body } = await (await server.signUp()).put(`${path}/registration`);
    expect(body.error.code).toBe('registration_closed');
  });

  test('it closes by itself at the start', async () => {
    const { liveStart, path } = await openEvent(server);
    moveClockTo(server, liveStart);
    const { body } = await (await server.signUp()).put(`${path}/registration`);
    expect(body.error.code).toBe('registration_closed');
  });

  test("it can't be opened again after the start", async () => {
    const { event } = await liveEvent(server);
    const { body } = await event.organiser.patch(event.path, { registrationOpen: true });
    expect(body.error.code).toBe('start_passed');
  });

  test.each([
    ['put', 'registration'],
    ['get', 'leaderboard'],
  ])("an unverified user can't %s the %s", async (method, part) => {
    const { path } = await openEvent(server);
    const ana = await server.signUp();
    await server.db.run('UPDATE users SET verified = FALSE WHERE id = ?', [ana.id]);
    expect((await ana[method](`${path}/${part}`)).body.error.code).toBe('not_verified');
  });

  test('withdrawing takes the result off the board', async () => {
    const { event, ana } = await liveEvent(server);
    await event.run(ana);
    expect((await ana.delete(`${event.path}/registration`)).body.registration).toBeNull();
    expect((await event.board()).items).toEqual([]);
  });

  test('nobody withdraws from a finished event', async () => {
    const { event, ana } = await liveEvent(server);
    moveClockTo(server, event.liveEnd);
    expect((await ana.delete(`${event.path}/registration`)).body.error.code).toBe('event_finished');
  });
});
