import type { PlanPlace, PlanProgress } from '@wayfellow/core';
import type { Backend } from '../backend';
import { lockUser } from './user.service';

export function getPlanProgress({ db }: Backend, userId: string): Promise<PlanProgress | null> {
  return db.transaction(async (tx) => {
    // Keeps another phone's write from falling between the two reads.
    await lockUser(tx, userId);
    const row = await tx.first<PlanPlace & { planId: string }>(
      `SELECT plan_id AS planId, from_week AS week, from_slot AS slot
       FROM plan_progress WHERE user_id = ?`,
      [userId],
    );
    if (!row) return null;

    const { planId, ...from } = row;
    const done = await tx.all<PlanPlace>(
      'SELECT week, slot FROM plan_ticks WHERE user_id = ? ORDER BY week, slot',
      [userId],
    );
    return { planId, from, done };
  });
}

/** Replaces what was stored. Null means that the user follows no plan. */
export function putPlanProgress(
  { db }: Backend,
  userId: string,
  progress: PlanProgress | null,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx.run('DELETE FROM plan_progress WHERE user_id = ?', [userId]);
    if (!progress) return;

    const { planId, from, done } = progress;
    await tx.run('INSERT INTO plan_progress (user_id, plan_id, from_week, from_slot) VALUES (?)', [
      [userId, planId, from.week, from.slot],
    ]);
    if (done.length === 0) return;
    await tx.run(
      'INSERT INTO plan_ticks (user_id, week, slot) VALUES ? ON DUPLICATE KEY UPDATE slot = slot',
      [done.map(({ week, slot }) => [userId, week, slot])],
    );
  });
}
