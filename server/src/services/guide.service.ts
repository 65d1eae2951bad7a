import { type Guide, guideSchema } from '@wayfellow/core';
import type { Logger } from 'pino';
import { prettifyError } from 'zod';
import type { Backend } from '../backend';
import { GuideTextError, readDays, readSteps, readWeeks } from '../lib/guide-text';

/** As staff typed it, and not yet checked. */
interface GuideRow {
  id: string;
  kind: string;
  title: string;
  summary: string;
  activityType: string | null;
  level: string | null;
  body: string;
}

/** A guide with a mistake in it is logged and left out, so that the others still load. */
export async function listGuides({ db, log }: Backend): Promise<Guide[]> {
  const rows = await db.all<GuideRow>(
    `SELECT id, kind, title, summary, activity_type AS activityType, level, body
     FROM guides WHERE published ORDER BY sort_order, id`,
  );
  const guides = rows.flatMap((row) => {
    try {
      return [readGuide(row)];
    } catch (error) {
      if (!(error instanceof GuideTextError)) throw error;
      logSkipped(log, row.id, error.message);
      return [];
    }
  });
  return withoutBrokenPlans(guides, log);
}

function readGuide({ body, ...cover }: GuideRow): Guide {
  const { data, error } = guideSchema.safeParse({ ...cover, ...readBody(cover.kind, body) });
  if (error) throw new GuideTextError(prettifyError(error));
  return data;
}

function readBody(kind: string, body: string): object {
  if (kind === 'workout') return { steps: readSteps(body) };
  return kind === 'mealPlan' ? { days: readDays(body) } : { weeks: readWeeks(body) };
}

function withoutBrokenPlans(guides: Guide[], log: Logger): Guide[] {
  const workoutIds = new Set(guides.filter(({ kind }) => kind === 'workout').map(({ id }) => id));
  return guides.filter((guide) => {
    if (guide.kind !== 'trainingPlan') return true;

    const missing = guide.weeks
      .flatMap((week) => week.workoutIds)
      .find((id) => !workoutIds.has(id));
    if (missing) logSkipped(log, guide.id, `There is no workout "${missing}".`);
    return !missing;
  });
}

function logSkipped(log: Logger, guideId: string, mistake: string): void {
  log.warn({ guideId, mistake }, 'A guide was skipped');
}
