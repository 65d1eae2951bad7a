import { randomUUID } from 'node:crypto';

/** Puts users in a group without a call, so sockets that are already open don't hear of it. */
export async function seatMembers(server, groupId, users, role = 'member') {
  const joinedAt = new Date(server.clock.now());
  await server.db.run('INSERT INTO memberships (group_id, user_id, role, joined_at) VALUES ?', [
    users.map(({ id }) => [groupId, id, role, joinedAt]),
  ]);
}

/** A public group that `admin` founded and `members` joined. */
export async function foundGroup(server, admin, members = [], { name = 'Dawn Patrol' } = {}) {
  const id = randomUUID();
  await server.db.run(
    `INSERT INTO mover_groups (id, name, description, visibility, home_lat, home_lng, owner_id, created_at) VALUES (?, ?, '', 'public', 52.52, 13.4, ?, ?)`,
    [id, name, admin.id, new Date(server.clock.now())],
  );
  await seatMembers(server, id, [admin], 'admin');
  for (const member of members) await seatMembers(server, id, [member]);
  return { id, name };
}

/** A group, and one person in each standing towards it. The unverified one is a member. */
export async function groupWithEveryStanding(server, fields = {}) {
  const [admin, member, unverified, removed, stranger] = await Promise.all(
    ['Admin', 'Member', 'Unverified', 'Removed', 'Stranger'].map((name) => server.signUp(name)),
  );
  const group = await foundGroup(server, admin, [member, unverified], fields);
  await server.db.run('UPDATE users SET verified = FALSE WHERE id = ?', [unverified.id]);
  return { group, admin, member, unverified, removed, stranger };
}
