import { randomUUID } from 'node:crypto';
import { challengeBuilders } from '../../support/challenges';
import { postMessage } from '../../support/chat';
import { eventFields, openEvent } from '../../support/events';
import { foundGroup, makeInvite } from '../../support/groups';
import { sessionUpload } from '../../support/uploads';

/** One of everything, so that a generated request finds something behind its ids. */
export async function foundClub(server) {
  const event = await openEvent(server);
  const admin = event.organiser;
  const [member, stranger] = await Promise.all([event.enter(), server.signUp()]);
  const group = await foundGroup(server, admin, [member]);
  const invite = await makeInvite(admin, group);
  const challenge = await challengeBuilders(server).setChallenge(admin, { groupId: group.id });

  const upload = sessionUpload({ distanceM: 2100, seconds: 1200, startedAt: event.liveStart });
  const [{ polyline }] = upload.segments;
  const [sessionId, routeId] = [randomUUID(), randomUUID()];
  await admin.put(`/sessions/${sessionId}`, upload);
  await admin.put(`/routes/${routeId}`, { name: 'Canal', polyline });
  const message = await postMessage(admin, group, 'Try this', { routeId });

  const { body: liveEvent } = await admin.post('/events', eventFields(server));
  await admin.patch(`/events/${liveEvent.id}`, { registrationOpen: true });
  await member.put(`/events/${liveEvent.id}/registration`);
  await admin.put(`/events/${liveEvent.id}/registration`);
  await admin.post(`/events/${liveEvent.id}/start`);

  const userIds = [member.id, admin.id, stranger.id];
  const { liveStart, liveEnd } = eventFields(server);
  return {
    users: [admin, member, stranger],
    /** What `{id}` stands for, by the first part of the path. */
    ids: {
      blocks: userIds,
      challenges: [challenge.id],
      events: [event.id, liveEvent.id],
      groups: [group.id],
      routes: [routeId, randomUUID()],
      sessions: [sessionId, randomUUID()],
    },
    real: {
      code: [invite.code, '000000'],
      contact: [stranger.contact, '+447400123456'],
      date: [upload.localDate],
      deadline: [challenge.deadline],
      endedAt: [upload.endedAt],
      eventId: [event.id],
      groupId: [group.id],
      lat: ['52.52', '90', '-90'],
      liveEnd: [liveEnd],
      liveStart: [liveStart],
      lng: ['13.4', '180', '-180'],
      localDate: [upload.localDate],
      polyline: [polyline],
      routeId: [routeId],
      segments: [upload.segments],
      startAt: [challenge.startAt],
      startedAt: [upload.startedAt],
      targetId: [message.id, member.id, group.id],
      targetValue: [3, 5000],
      timeZone: ['Pacific/Kiritimati', 'etc/gmt+12', '+05:45'],
      token: [member.token],
      userId: userIds,
    },
  };
}
