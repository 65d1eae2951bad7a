import type { Sql } from '../lib/database';
import { type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Group } from '../schemas/group.schema';

/** Takes the viewer's id twice. */
const SELECT_GROUPS = `
  SELECT g.id, g.name, g.description, g.visibility, g.home_lat AS homeLat, g.home_lng AS homeLng,
    g.owner_id AS ownerId, g.created_at AS createdAt, mine.role AS myRole,
    removals.user_id IS NOT NULL AS wasRemoved,
    (SELECT COUNT(*) FROM memberships WHERE group_id = g.id) AS memberCount
  FROM mover_groups g
  LEFT JOIN memberships mine ON mine.group_id = g.id AND mine.user_id = ?
  LEFT JOIN removals ON removals.group_id = g.id AND removals.user_id = ?`;

interface GroupRow extends Omit<Group, 'createdAt' | 'wasRemoved'> {
  createdAt: Date;
  wasRemoved: number;
}

function toGroup(row: GroupRow): Group {
  return { ...row, createdAt: row.createdAt.toISOString(), wasRemoved: Boolean(row.wasRemoved) };
}

/** In no order. The caller has checked that the viewer may see them. */
export async function getGroups(
  sql: Sql,
  viewerId: string | null,
  ids: string[],
): Promise<Group[]> {
  if (ids.length === 0) return [];
  const rows = await sql.all<GroupRow>(`${SELECT_GROUPS} WHERE g.id IN (?)`, [
    viewerId,
    viewerId,
    ids,
  ]);
  return rows.map(toGroup);
}

/** Anyone can see a public group. A private one exists only for its members. */
export async function getGroup(sql: Sql, viewerId: string, id: string): Promise<Group> {
  const [group] = await getGroups(sql, viewerId, [id]);
  if (!group || (group.visibility === 'private' && !group.myRole)) throw notFound('group');
  return group;
}

/** By name. */
export async function listMyGroups(sql: Sql, userId: string, skip = 0): Promise<Page<Group>> {
  const rows = await sql.all<GroupRow>(
    `${SELECT_GROUPS} WHERE mine.role IS NOT NULL ORDER BY g.name, g.id LIMIT ? OFFSET ?`,
    [userId, userId, PAGE_SIZE + 1, skip],
  );
  return toPage(rows.map(toGroup), () => String(skip + PAGE_SIZE));
}
