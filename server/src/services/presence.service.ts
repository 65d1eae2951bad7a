import { HEARTBEAT_MS } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';

// Heartbeats keep the system's time, not our clock's.
function nextExpiry(): Date {
  return new Date(Date.now() + 2 * HEARTBEAT_MS);
}

export async function addPresence(sql: Sql, socketId: string, userId: string): Promise<void> {
  await sql.run('INSERT INTO open_sockets (id, user_id, expires_at) VALUES (?, ?, ?)', [
    socketId,
    userId,
    nextExpiry(),
  ]);
}

export async function removePresence(sql: Sql, socketId: string): Promise<void> {
  await sql.run('DELETE FROM open_sockets WHERE id = ?', [socketId]);
}

export async function renewPresence(sql: Sql, socketIds: string[]): Promise<void> {
  if (socketIds.length === 0) return;
  await sql.run('UPDATE open_sockets SET expires_at = ? WHERE id IN (?)', [
    nextExpiry(),
    socketIds,
  ]);
}

/** Leaves a day's grace, so that sockets which outlast a database outage can still be renewed. */
export async function forgetOldPresence({ db }: Backend): Promise<void> {
  await db.run('DELETE FROM open_sockets WHERE expires_at < ? - INTERVAL 1 DAY', [new Date()]);
}

/** The verified members who have no socket open on any instance. */
export async function absentMemberIds(sql: Sql, groupId: string): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT users.id FROM memberships
     JOIN users ON users.id = memberships.user_id
     LEFT JOIN open_sockets ON open_sockets.user_id = users.id AND open_sockets.expires_at > ?
     WHERE memberships.group_id = ? AND users.verified AND open_sockets.id IS NULL`,
    [new Date(), groupId],
  );
  return rows.map(({ id }) => id);
}
