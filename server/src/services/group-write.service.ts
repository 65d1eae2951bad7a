import { randomUUID } from 'node:crypto';
import type { GroupFields } from '@wayfellow/core';
import type { Backend } from '../backend';
import { Refusal } from '../lib/refusal';
import type { Group } from '../schemas/group.schema';
import { getGroup } from './group.service';
import { lockGroupAsAdmin } from './membership.service';
import { announceGroupChange, seatMember, unseatMember } from './roster.service';
import { lockUser } from './user.service';

export function createGroup(backend: Backend, userId: string, fields: GroupFields): Promise<Group> {
  const id = randomUUID();
  const { name, description, visibility, homeLat, homeLng } = fields;

  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    await tx.run(
      `INSERT INTO mover_groups (
         id, name, description, visibility, home_lat, home_lng, owner_id, created_at
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, name, description, visibility, homeLat, homeLng, userId, new Date(backend.clock.now())],
    );
    await seatMember(tx, backend, user, id, 'admin');
    return getGroup(tx, userId, id);
  });
}

export function editGroup(
  backend: Backend,
  userId: string,
  id: string,
  edit: Partial<GroupFields>,
): Promise<Group> {
  return backend.db.transaction(async (tx) => {
    await lockGroupAsAdmin(tx, userId, id);
    const group = { ...(await getGroup(tx, userId, id)), ...edit };
    await tx.run(
      `UPDATE mover_groups SET name = ?, description = ?, visibility = ?, home_lat = ?, home_lng = ?
       WHERE id = ?`,
      [group.name, group.description, group.visibility, group.homeLat, group.homeLng, id],
    );
    announceGroupChange(tx, backend, id);
    return group;
  });
}

/** The way out for an admin with nobody left to promote. */
export function deleteGroup(backend: Backend, userId: string, id: string): Promise<void> {
  return backend.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await lockGroupAsAdmin(tx, userId, id);
    const { memberCount } = await getGroup(tx, userId, id);
    if (memberCount > 1) {
      throw new Refusal(409, 'group_not_empty', 'Only its last member can delete a group.');
    }
    await unseatMember(tx, backend, userId, id);
  });
}
