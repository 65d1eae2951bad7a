import { addLocalDays, mergeStepDay, type StepDay } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { Refusal } from '../lib/refusal';
import { dateInZone } from '../lib/zone';
import type { Change } from '../schemas/change.schema';
import { awardStepBadges } from './badge-award.service';
import { nextRevision, type RevisionRange } from './revision.service';
import { lockUser } from './user.service';

export function reportSteps(backend: Backend, userId: string, reported: StepDay): Promise<StepDay> {
  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    // A phone that has flown east may report its new day before its new time zone.
    if (reported.date > addLocalDays(dateInZone(backend.clock.now(), user.timeZone), 1)) {
      const message = "That day is in the future. Check the phone's date and time.";
      throw new Refusal(400, 'invalid_time', message);
    }

    const stored = await tx.first<StepDay>(
      'SELECT date, steps, step_goal AS stepGoal FROM step_days WHERE user_id = ? AND date = ?',
      [userId, reported.date],
    );
    const day = mergeStepDay(stored, reported);
    if (day.steps === stored?.steps) return day;

    const revision = await nextRevision(tx, userId);
    await tx.run(
      `INSERT INTO step_days (user_id, date, steps, step_goal, revision) VALUES (?)
       ON DUPLICATE KEY UPDATE steps = ?, revision = ?`,
      [[userId, day.date, day.steps, day.stepGoal, revision], day.steps, revision],
    );
    await awardStepBadges(tx, backend, user, day);
    return day;
  });
}

export async function stepChanges(sql: Sql, range: RevisionRange): Promise<Change[]> {
  const rows = await sql.all<StepDay & { revision: number }>(
    `SELECT date, steps, step_goal AS stepGoal, revision FROM step_days
     WHERE user_id = ? AND revision > ? AND revision <= ?`,
    [range.userId, range.after, range.upTo],
  );
  return rows.map(({ revision, ...stepDay }) => ({ kind: 'stepDay', revision, stepDay }));
}
