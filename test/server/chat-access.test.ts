import { randomUUID } from 'node:crypto';
import { encodeLine } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { postMessage } from '../support/chat';
import { groupWithEveryStanding, seatMembers } from '../support/groups';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();
const { group, stranger, unverified, member, admin } = await groupWithEveryStanding(server);
const path = `/groups/${group.id}`;

// Removed with a socket open, which must fall silent at once.
const removed = await server.signUp();
await seatMembers(server, group.id, [removed]);
const people = [stranger, unverified, member, removed, admin];
const sockets = await Promise.all(people.map((user) => connectSocket(server, user)));
await admin.delete(`${path}/members/${removed.id}`);

const routeId = randomUUID();
const polyline = encodeLine([0, 2000].map(COURSES.straight));
await admin.put(`/routes/${routeId}`, { name: 'Canal', polyline });
const message = await postMessage(admin, group, 'This one?', { routeId });

const report = (targetType, { id }) => ({ targetType, targetId: id, text: 'Spam' });

// Each row's answers are for: stranger, unverified user, member, removed member, admin.
// prettier-ignore
test.each([
  ['read messages',    [403, 403, 200, 403, 200], 'get',  `${path}/messages`],
  ['catch up',         [403, 403, 200, 403, 200], 'get',  `${path}/messages?after=0`],
  ['list hidden ones', [403, 403, 200, 403, 200], 'get',  `${path}/messages/hidden`],
  ['post a message',   [403, 403, 200, 403, 200], 'post', `${path}/messages`, { clientId: 'a', text: 'Hi' }],
  ['mark as read',     [403, 403, 200, 403, 200], 'put',  `${path}/read-mark`, { readSeq: 1 }],
  ['open a route',     [404, 404, 200, 404, 200], 'get',  `/routes/${routeId}`],
  ['report a message', [404, 404, 200, 404, 200], 'post', '/reports', report('message', message)],
  ['report a member',  [200, 200, 200, 200, 200], 'post', '/reports', report('user', member)],
  ['report the group', [200, 200, 200, 200, 200], 'post', '/reports', report('group', group)],
])('who may %s', async (_, statuses, method, address, body = undefined) => {
  const replies = await Promise.all(people.map((user) => user[method](address, body)));
  expect(replies.map(({ status }) => status)).toEqual(statuses);
});

test('who gets an unread count', async () => {
  const replies = await Promise.all(people.map((user) => user.get('/chats')));
  expect(replies.map(({ body }) => body.error?.code ?? body.items.length)).toEqual([
    0,
    'not_verified',
    1,
    0,
    1,
  ]);
});

test('who may send message.send', async () => {
  const answers = await Promise.all(sockets.map((socket) => socket.say(group.id, 'Hi')));
  expect(answers.map(({ type, data }) => data.error?.code ?? type)).toEqual([
    'not_member',
    'not_verified',
    'message.ack',
    'not_member',
    'message.ack',
  ]);
});

async function whoHeard(type, matches) {
  await Promise.all(sockets.map((socket) => socket.settle()));
  return sockets.map((socket) => socket.heard(type).some(matches));
}

test('who hears message.new', async () => {
  expect(await whoHeard('message.new', ({ id }) => id === message.id)).toEqual([
    false,
    false,
    true,
    false,
    true,
  ]);
});

test.each(['leaderboard.updated', 'group.updated', 'challenge.progress'])(
  'who hears %s',
  async (type) => {
    server.backend.realtime.publish(`group:${group.id}`, { type, data: { groupId: 'marked' } });
    expect(await whoHeard(type, ({ groupId }) => groupId === 'marked')).toEqual([
      false,
      false,
      true,
      false,
      true,
    ]);
  },
);

test('who is refused event.watch', async () => {
  for (const socket of sockets) socket.send('event.watch', { eventId: randomUUID() });
  expect(await whoHeard('frame.refused', ({ status }) => status === 403)).toEqual([
    false,
    true,
    false,
    false,
    false,
  ]);
});

test('only verified members get a push', async () => {
  const away = await groupWithEveryStanding(server);
  await postMessage(away.admin, away.group, 'Hi');
  expect(server.pushes.at(-1).userIds).toEqual([away.member.id]);
});
