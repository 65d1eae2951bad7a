import { millisecondsInHour } from 'date-fns/constants';
import { logSession } from './uploads';

export async function signUpOrganiser(server, displayName = 'Olga') {
  const organiser = await server.signUp(displayName);
  await server.db.run('UPDATE users SET is_organiser = TRUE WHERE id = ?', [organiser.id]);
  return organiser;
}

/** A 2 km run that goes live in an hour, for four hours. */
export function eventFields(server, fields = {}) {
  const inHours = (hours) =>
    new Date(server.clock.now() + hours * millisecondsInHour).toISOString();
  return {
    name: 'Harbour Dash',
    date: inHours(1).slice(0, 10),
    activityType: 'run',
    distanceM: 2000,
    liveStart: inHours(1),
    liveEnd: inHours(5),
    ...fields,
  };
}

/** A draft, with its organiser and the things that people do to an event. */
export async function draftEvent(server, fields = {}) {
  const organiser = await signUpOrganiser(server);
  const { body } = await organiser.post('/events', eventFields(server, fields));
  const path = `/events/${body.id}`;
  const liveStart = Date.parse(body.liveStart);

  async function enter(displayName = 'Ana') {
    const user = await server.signUp(displayName);
    await user.put(`${path}/registration`);
    return user;
  }

  return {
    id: body.id,
    path,
    organiser,
    liveStart,
    liveEnd: Date.parse(body.liveEnd),
    enter,
    /** Unless told, 100 m more than the distance at 5:00 /km, from the window's first moment. */
    run: (user, options = {}) =>
      logSession(user, { distanceM: body.distanceM + 100, startedAt: liveStart, ...options }),
    seenBy: async (user) => (await user.get(path)).body,
    board: async (user = organiser) => (await user.get(`${path}/leaderboard`)).body,
    disqualify: (user, reason = 'Took the tram') =>
      organiser.put(`${path}/entrants/${user.id}/disqualification`, { reason }),
  };
}

export async function openEvent(server, fields = {}) {
  const event = await draftEvent(server, fields);
  await event.organiser.patch(event.path, { registrationOpen: true });
  return event;
}

/** An event that has been live for two hours, with three entrants. */
export async function liveEvent(server, fields = {}) {
  const event = await openEvent(server, fields);
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map(event.enter));
  moveClockTo(server, event.liveStart + 2 * millisecondsInHour);
  return { event, ana, ben, cleo };
}

export function moveClockTo({ clock }, epochMs) {
  clock.advance(epochMs - clock.now());
}
