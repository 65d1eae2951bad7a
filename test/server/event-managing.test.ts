import { announceLiveEvents } from '@wayfellow/server/services/event-news.service';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { liveEvent, moveClockTo, openEvent, signUpOrganiser } from '../support/events';
import { startTestServer } from '../support/server';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const nowText = () => new Date(server.clock.now()).toISOString();

describe('managing', () => {
  test('starting now opens the window and closes registration', async () => {
    const { organiser, path } = await openEvent(server, { date: '2099-01-01' });
    expect((await organiser.post(`${path}/start`)).body).toMatchObject({
      state: 'live',
      liveStart: nowText(),
      date: nowText().slice(0, 10),
      registrationOpen: false,
    });
  });

  test('starting a live event keeps its start', async () => {
    const { event } = await liveEvent(server);
    const { body } = await event.organiser.post(`${event.path}/start`);
    expect(Date.parse(body.liveStart)).toBe(event.liveStart);
  });

  test('ending now finishes the event', async () => {
    const { event } = await liveEvent(server);
    const { body } = await event.organiser.post(`${event.path}/end`);
    expect(body).toMatchObject({ state: 'finished', liveEnd: nowText() });
  });

  test("an event can't end before it has started", async () => {
    const { organiser, path } = await openEvent(server);
    expect((await organiser.post(`${path}/end`)).body.error.code).toBe('not_started');
  });

  test.each([
    ['patch', '', { registrationOpen: false }],
    ['post', '/start'],
    ['post', '/end'],
    ['post', '/cancel'],
    ['get', '/entrants'],
    ['post', '/results-link'],
    ['put', '/entrants/:ana/disqualification', { reason: 'A rival' }],
    ['delete', '/entrants/:ana/disqualification'],
  ])("another organiser can't %s the event%s", async (method, rest, body = undefined) => {
    const { event, ana } = await liveEvent(server);
    const rival = await signUpOrganiser(server);
    const reply = await rival[method](event.path + rest.replace(':ana', ana.id), body);
    expect(reply.body.error.code).toBe('not_organiser');
  });

  test('an organiser who loses the flag no longer manages', async () => {
    const { organiser, path } = await openEvent(server);
    await server.db.run('UPDATE users SET is_organiser = FALSE WHERE id = ?', [organiser.id]);
    expect((await organiser.post(`${path}/start`)).status).toBe(403);
  });

  test('an entrant is found by a part of their name, and shown without a contact', async () => {
    const event = await openEvent(server);
    const [ines] = await Promise.all(['Inês Carvalho', 'Ben'].map(event.enter));
    const { body } = await event.organiser.get(`${event.path}/entrants?name=%20INES`);
    expect(body.items).toEqual([
      {
        eventId: event.id,
        userId: ines.id,
        displayName: 'Inês Carvalho',
        registeredAt: nowText(),
        resultSeconds: null,
        resultDistanceM: null,
        disqualifiedReason: null,
      },
    ]);
  });
});

describe('going live', () => {
  const pushesAbout = ({ id }, ...servers) =>
    servers.flatMap(({ pushes }) => pushes).filter(({ data }) => data.eventId === id);

  test('nobody is told before the start', async () => {
    const event = await openEvent(server);
    await event.enter();
    await announceLiveEvents(server.backend);
    expect(pushesAbout(event, server)).toEqual([]);
  });

  test('entrants are told with nobody pressing anything', async () => {
    const event = await openEvent(server);
    const ana = await event.enter();
    moveClockTo(server, event.liveStart);
    await expect
      .poll(() => pushesAbout(event, server))
      .toMatchObject([{ userIds: [ana.id], title: 'Harbour Dash' }]);
  });

  test('two servers tell entrants once', async () => {
    const { DATABASE_URL } = server.backend.settings;
    const second = await startTestServer({ env: { DATABASE_URL }, clock: server.clock });
    onTestFinished(second.stop);
    const { event } = await liveEvent(server);

    await Promise.all(
      [server, second, server, second].map(({ backend }) => announceLiveEvents(backend)),
    );
    await expect.poll(() => pushesAbout(event, server, second)).toHaveLength(1);
  });
});
