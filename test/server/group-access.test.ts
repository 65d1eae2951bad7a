import { expect, test } from 'vitest';
import { GROUP_FIELDS, groupWithEveryStanding, seatMembers } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

const CALLS = {
  create: (as) => as.post('/groups', GROUP_FIELDS),
  'list mine': (as) => as.get('/groups'),
  'list nearby': (as) => as.get('/groups/nearby?lat=52.5&lng=13.4'),
  view: (as, { path }) => as.get(path),
  join: (as, { path }) => as.post(`${path}/join`),
  edit: (as, { path }) => as.patch(path, { name: 'Renamed' }),
  delete: (as, { path }) => as.delete(path),
  'see the board': (as, { path }) => as.get(`${path}/leaderboard`),
  'list members': (as, { path }) => as.get(`${path}/members`),
  promote: (as, { path, other }) => as.patch(`${path}/members/${other.id}`, { role: 'admin' }),
  remove: (as, { path, other }) => as.delete(`${path}/members/${other.id}`),
  leave: (as, { path }) => as.delete(`${path}/members/${as.id}`),
  invite: (as, { groupId }) => as.post('/invites', { groupId }),
  'list invites': (as, { groupId }) => as.get(`/invites?groupId=${groupId}`),
  'revoke invite': (as, { code }) => as.delete(`/invites/${code}`),
  'view invite': (as, { code }) => as.get(`/invites/${code}`),
  'use invite': (as, { code }) => as.post(`/invites/${code}/join`),
};

const STANDINGS = ['stranger', 'unverified', 'member', 'removed', 'admin'];

// prettier-ignore
const OUTCOMES = [
  // call            group      stranger      unverified      member       removed               admin
  ['create',        'public',  'ok',         'ok',           'ok',        'ok',                 'ok'],
  ['list mine',     'public',  'ok',         'ok',           'ok',        'ok',                 'ok'],
  ['list nearby',   'public',  'ok',         'ok',           'ok',        'ok',                 'ok'],
  ['view',          'public',  'ok',         'ok',           'ok',        'ok',                 'ok'],
  ['view',          'private', 'not_found',  'ok',           'ok',        'not_found',          'ok'],
  ['join',          'public',  'ok',         'ok',           'ok',        'removed_from_group', 'ok'],
  ['join',          'private', 'not_found',  'ok',           'ok',        'not_found',          'ok'],
  ['edit',          'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'ok'],
  ['delete',        'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'group_not_empty'],
  ['see the board', 'public',  'not_member', 'not_verified', 'ok',        'not_member',         'ok'],
  ['list members',  'public',  'not_member', 'ok',           'ok',        'not_member',         'ok'],
  ['promote',       'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'ok'],
  ['remove',        'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'ok'],
  ['leave',         'public',  'not_member', 'ok',           'ok',        'not_member',         'last_admin'],
  ['invite',        'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'ok'],
  ['list invites',  'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'ok'],
  ['revoke invite', 'public',  'not_member', 'not_admin',    'not_admin', 'not_member',         'ok'],
  ['view invite',   'private', 'ok',         'ok',           'ok',        'ok',                 'ok'],
  ['use invite',    'private', 'ok',         'ok',           'ok',        'removed_from_group', 'ok'],
];

/** The five people, another member to act on, and an invite from before the removal. */
async function scene(visibility) {
  const { group, invite, ...people } = await groupWithEveryStanding(server, { visibility });
  const other = await server.signUp();
  await seatMembers(server, group.id, [other]);
  return { people, other, groupId: group.id, path: `/groups/${group.id}`, code: invite.code };
}

test.each(OUTCOMES)('who may %s (%s group)', async (call, visibility, ...expected) => {
  const { people, ...targets } = await scene(visibility);
  const outcomes = [];
  for (const standing of STANDINGS) {
    const { body } = await CALLS[call](people[standing], targets);
    outcomes.push(body.error?.code ?? 'ok');
  }
  expect(outcomes).toEqual(expected);
});

test('without a token, one can only view an invite', async () => {
  const targets = await scene('public');
  const allowed = [];
  for (const [name, call] of Object.entries(CALLS)) {
    if ((await call(server.guest, targets)).status !== 401) allowed.push(name);
  }
  expect(allowed).toEqual(['view invite']);
});
