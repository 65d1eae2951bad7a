import { randomUUID } from 'node:crypto';

export const GROUP_FIELDS = {
  name: 'Dawn Patrol',
  description: 'Easy miles before work.',
  visibility: 'public',
  homeLat: 52.52,
  homeLng: 13.4,
};

function accepted({ status, body }) {
  if (status !== 200) throw new Error(`The call was refused: ${body.error.message}`);
  return body;
}

/** Puts users in a group without a call, so sockets that are already open don't hear of it. */
export async function seatMembers(server, groupId, users, role = 'member') {
  const joinedAt = new Date(server.clock.now());
  await server.db.run('INSERT INTO memberships (group_id, user_id, role, joined_at) VALUES ?', [
    users.map(({ id }) => [groupId, id, role, joinedAt]),
  ]);
}

/** Adds members who never sign in. */
export async function seatCrowd(server, groupId, count) {
  const crowd = Array.from({ length: count }, () => ({ id: randomUUID() }));
  await server.db.run(
    'INSERT INTO users (id, contact_type, contact, verified, step_goal, created_at) VALUES ?',
    [crowd.map(({ id }) => [id, 'email', `${id}@wayfellow.test`, true, 8000, new Date()])],
  );
  await seatMembers(server, groupId, crowd);
}

/** A group that `admin` founded and `members` are in. It is public unless `fields` say otherwise. */
export async function foundGroup(server, admin, members = [], fields = {}) {
  const group = accepted(await admin.post('/groups', { ...GROUP_FIELDS, ...fields }));
  if (members.length > 0) await seatMembers(server, group.id, members);
  return group;
}

/** Ana's group, with Ben as its other member. */
export async function groupOfTwo(server, fields = {}) {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const group = await foundGroup(server, ana, [ben], fields);
  return { ana, ben, group, path: `/groups/${group.id}` };
}

/** An invite to the group, or without one to the app. */
export async function makeInvite(inviter, group = undefined) {
  return accepted(await inviter.post('/invites', { groupId: group?.id }));
}

/** A group, and one person in each standing towards it. The unverified one is a member. */
export async function groupWithEveryStanding(server, fields = {}) {
  const [admin, member, unverified, removed, stranger] = await Promise.all(
    ['Admin', 'Member', 'Unverified', 'Removed', 'Stranger'].map((name) => server.signUp(name)),
  );
  const group = await foundGroup(server, admin, [member, unverified, removed], fields);
  const invite = await makeInvite(admin, group);
  accepted(await admin.delete(`/groups/${group.id}/members/${removed.id}`));
  await server.db.run('UPDATE users SET verified = FALSE WHERE id = ?', [unverified.id]);
  return { group, invite, admin, member, unverified, removed, stranger };
}

/** The items of every page of a list. */
export async function everyPage(user, path) {
  const items = [];
  let cursorQuery = '';
  for (;;) {
    const page = accepted(await user.get(path + cursorQuery));
    items.push(...page.items);
    if (!page.next) return items;
    cursorQuery = `${path.includes('?') ? '&' : '?'}cursor=${page.next}`;
  }
}
