import { announceLiveEvents } from '@wayfellow/server/services/event-news.service';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { liveEvent, moveClockTo, openEvent } from '../support/events';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const instant = (epochMs) => new Date(epochMs).toISOString();
const pushesAbout = ({ id }) => server.pushes.filter(({ data }) => data.eventId === id);
const edit = async ({ organiser, path }, changes) => (await organiser.patch(path, changes)).body;
const callOff = async ({ organiser, path }) => (await organiser.post(`${path}/cancel`)).body;

describe('editing a published event', () => {
  test('entrants are told of a new distance', async () => {
    const event = await openEvent(server);
    const ana = await event.enter();
    await edit(event, { distanceM: 5000 });
    expect(pushesAbout(event)).toMatchObject([{ userIds: [ana.id] }]);
  });

  test('nobody is disturbed for a mended name', async () => {
    const event = await openEvent(server);
    await event.enter();
    await edit(event, { name: 'Harbour Sprint', distanceM: 2000 });
    expect(pushesAbout(event)).toEqual([]);
  });

  test("a time over the old distance, from a phone with a fast clock, doesn't stand", async () => {
    const event = await openEvent(server);
    await event.run(await event.enter());
    await edit(event, { distanceM: 5000 });
    expect((await event.board()).items).toEqual([]);
  });

  test("the start can't move into the past", async () => {
    const event = await openEvent(server);
    const { error } = await edit(event, { liveStart: instant(server.clock.now() - 1) });
    expect(error.message).toBe('That start has already passed.');
  });

  test('the distance is fixed once the event is live', async () => {
    const { event } = await liveEvent(server);
    expect((await edit(event, { distanceM: 5000 })).error.code).toBe('already_started');
  });

  test('a live event can be renamed by sending every field', async () => {
    const { event, ana } = await liveEvent(server);
    const fields = await event.seenBy(ana);
    expect((await edit(event, { ...fields, name: 'Harbour Sprint' })).name).toBe('Harbour Sprint');
  });

  test("a push sender that hangs doesn't hold up the edit", async () => {
    const event = await openEvent(server);
    await event.enter();
    const send = vi.spyOn(server.backend.push, 'send').mockReturnValue(new Promise(() => {}));
    onTestFinished(() => send.mockRestore());
    expect((await edit(event, { distanceM: 5000 })).distanceM).toBe(5000);
  });

  test('a run in the added time of a lengthened window counts', async () => {
    const { event, ana } = await liveEvent(server);
    await edit(event, { liveEnd: instant(event.liveEnd + 3_600_000) });
    await event.run(ana, { startedAt: event.liveEnd + 1000 });
    expect((await event.board()).items).toMatchObject([{ userId: ana.id }]);
  });

  test('renaming a finished event keeps its results', async () => {
    const { event, ana } = await liveEvent(server);
    await event.run(ana);
    moveClockTo(server, event.liveEnd);
    await edit(event, { name: 'Harbour Sprint' });
    expect(await event.seenBy(ana)).toMatchObject({
      name: 'Harbour Sprint',
      registration: { rank: 1 },
    });
  });
});

describe('calling an event off', () => {
  test('entrants are told once, and not that it went live', async () => {
    const event = await openEvent(server);
    await event.enter();
    await callOff(event);
    await callOff(event);
    moveClockTo(server, event.liveStart);
    await announceLiveEvents(server.backend);
    expect(pushesAbout(event)).toMatchObject([{ body: 'The event has been called off.' }]);
  });

  test('it stays in the list for its entrants alone', async () => {
    const event = await openEvent(server);
    const ana = await event.enter();
    const listedFor = async (user) =>
      (await user.get('/events')).body.items.find(({ id }) => id === event.id);
    await callOff(event);
    expect(await listedFor(ana)).toMatchObject({ state: 'cancelled' });
    expect(await listedFor(await server.signUp())).toBeUndefined();
  });

  test('it has no results, from before or after', async () => {
    const { event, ana, ben } = await liveEvent(server);
    await event.run(ana);
    await callOff(event);
    await event.run(ben);
    expect((await event.board()).items).toEqual([]);
  });

  test("registration can't open again", async () => {
    const event = await openEvent(server);
    await callOff(event);
    expect((await edit(event, { registrationOpen: true })).error.code).toBe('event_cancelled');
  });

  test('it is too late once the event has finished', async () => {
    const { event } = await liveEvent(server);
    moveClockTo(server, event.liveEnd);
    expect((await callOff(event)).error.code).toBe('event_finished');
  });
});
