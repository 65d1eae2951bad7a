import { randomUUID } from 'node:crypto';
import { encodeLine } from '@wayfellow/core';
import { COURSES } from '../../dev/stand-ins/courses';
import { challengeBuilders } from './challenges';
import { postMessage } from './chat';
import { eventFields } from './events';
import { foundGroup, makeInvite } from './groups';
import { connectSocket } from './socket';
import { logSession } from './uploads';

/** Ana, who has used every feature, and Ben, who is in her group. A new table gets a row here. */
export async function fullAccount(server) {
  const ana = await server.signUp(`Ana ${randomUUID().slice(0, 8)}`, { weightKg: 61 });
  const ben = await server.signUp('Ben');
  const group = await foundGroup(server, ana, [ben]);
  const contests = await enterContests(server, ana, group);
  const records = await keepRecords(server, ana, contests.event);
  const message = await postMessage(ana, group, 'Sunday?', { routeId: records.route.id });
  await ana.put(`/groups/${group.id}/read-mark`, { readSeq: message.seq });
  await makeInvite(ana, group);
  await ana.post(`/invites/${(await makeInvite(ben)).code}/join`);
  await fallOut(server, ana, ben);
  await server.guest.post('/auth/code', { contact: ana.contact });
  const socket = await connectSocket(server, ana);
  return { ana, ben, group, socket, ...contests, ...records };
}

async function enterContests(server, ana, group) {
  const { setChallenge } = challengeBuilders(server);
  const soloChallenge = await setChallenge(ana);
  const groupChallenge = await setChallenge(ana, { groupId: group.id });

  await server.db.run('UPDATE users SET is_organiser = TRUE WHERE id = ?', [ana.id]);
  const { body: draftEvent } = await ana.post('/events', eventFields(server));
  const { body: event } = await ana.post('/events', eventFields(server));
  await ana.patch(`/events/${event.id}`, { registrationOpen: true });
  await ana.put(`/events/${event.id}/registration`);
  return { soloChallenge, groupChallenge, draftEvent, event };
}

async function keepRecords(server, ana, event) {
  const session = await logSession(ana, { distanceM: 2100, startedAt: event.liveStart });
  const polyline = encodeLine([0, 500, 1000, 1500, 2000].map(COURSES.straight));
  const { body: route } = await ana.put(`/routes/${randomUUID()}`, { name: 'Canal', polyline });
  const today = new Date(server.clock.now()).toISOString().slice(0, 10);
  await ana.put(`/steps/${today}`, { steps: 4321, stepGoal: 8000 });
  const first = { week: 1, slot: 1 };
  await ana.put('/me/plan', { progress: { planId: 'first-5k', from: first, done: [first] } });
  await ana.delete(`/sessions/${randomUUID()}`);
  return { session, route };
}

/** They block and report each other, and Ben removes Ana from a group of his. */
async function fallOut(server, ana, ben) {
  for (const [one, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    await one.post('/reports', { targetType: 'user', targetId: other.id, text: 'Rude' });
    await one.put(`/blocks/${other.id}`);
  }
  const his = await foundGroup(server, ben, [ana]);
  await ben.delete(`/groups/${his.id}/members/${ana.id}`);
}
