import { addLocalDays, mergeStepDay, type StepReport } from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { Refusal } from '../lib/refusal';
import { dateInZone } from '../lib/zone';
import type { Change } from '../schemas/change.schema';
import { awardStepBadges } from './badge-award.service';
import { nextRevision, type RevisionRange } from './revision.service';
import { lockUser } from './user.service';

const COLUMNS = 'date, steps, step_goal AS stepGoal, goal_changes AS goalChanges';

export function reportSteps(
  backend: Backend,
  userId: string,
  reported: StepReport,
): Promise<StepReport> {
  return backend.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    // A phone that has flown east may report its new day before its new time zone.
    if (reported.date > addLocalDays(dateInZone(backend.clock.now(), user.timeZone), 1)) {
      const message = "That day is in the future. Check the phone's date and time.";
      throw new Refusal(400, 'invalid_time', message);
    }

    const stored = await tx.first<StepReport>(
      `SELECT ${COLUMNS} FROM step_days WHERE user_id = ? AND date = ?`,
      [userId, reported.date],
    );
    const day = mergeStepDay(stored, reported);
    if (day.steps === stored?.steps && day.goalChanges === stored.goalChanges) return day;

    const revision = await nextRevision(tx, userId);
    await tx.run(
      `INSERT INTO step_days (user_id, date, steps, step_goal, goal_changes, revision) VALUES (?)
       ON DUPLICATE KEY UPDATE steps = VALUES(steps), step_goal = VALUES(step_goal),
         goal_changes = VALUES(goal_changes), revision = VALUES(revision)`,
      [[userId, day.date, day.steps, day.stepGoal, day.goalChanges, revision]],
    );
    await awardStepBadges(tx, backend, user, day);
    return day;
  });
}

export async function stepChanges(sql: Sql, range: RevisionRange): Promise<Change[]> {
  const rows = await sql.all<StepReport & { revision: number }>(
    `SELECT ${COLUMNS}, revision FROM step_days
     WHERE user_id = ? AND revision > ? AND revision <= ?`,
    [range.userId, range.after, range.upTo],
  );
  return rows.map(({ revision, ...stepDay }) => ({ kind: 'stepDay', revision, stepDay }));
}
