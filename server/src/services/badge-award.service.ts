import {
  type Badge,
  type BadgeFigures,
  BADGES,
  deservesBadge,
  LONGEST_SESSION_RULE,
  meetsStepGoal,
  type StepDay,
} from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import type { Session } from '../schemas/session.schema';
import type { User } from '../schemas/user.schema';
import { earnedBadges, longestStreakTarget, totalsFor } from './badge.service';
import { longestStreakNear } from './streak.service';

/** The caller holds the user's lock, and has stored the session. */
export async function awardSessionBadges(
  tx: Transaction,
  backend: Backend,
  user: User,
  session: Session,
): Promise<void> {
  const locked = await lockedBadges(tx, user);
  await award(tx, backend, user, locked, {
    ...(await totalsFor(tx, user.id, locked)),
    ...ownFigures(session),
    streakDays: await streakToJudge(tx, user, locked, session.localDate),
  });
}

/** The caller holds the user's lock, and has stored the day. */
export async function awardStepBadges(
  tx: Transaction,
  backend: Backend,
  user: User,
  day: StepDay,
): Promise<void> {
  const locked = await lockedBadges(tx, user);
  await award(tx, backend, user, locked, {
    stepsInADay: day.steps,
    streakDays: meetsStepGoal(day) ? await streakToJudge(tx, user, locked, day.date) : 0,
  });
}

async function lockedBadges(tx: Transaction, user: User): Promise<Badge[]> {
  const earned = await earnedBadges(tx, user.id);
  return BADGES.filter(({ code }) => !earned.has(code));
}

function ownFigures({ type, distanceM, elevGainM, unrankedReason }: Session): BadgeFigures {
  if (unrankedReason) return {};
  return { [LONGEST_SESSION_RULE[type]]: distanceM, biggestClimbM: elevGainM };
}

/** Only a streak through the new date can earn a badge that is still locked. */
async function streakToJudge(
  tx: Transaction,
  user: User,
  locked: Badge[],
  date: string,
): Promise<number> {
  const days = longestStreakTarget(locked);
  return days > 0 ? longestStreakNear(tx, user.id, date, days) : 0;
}

async function award(
  tx: Transaction,
  { clock }: Backend,
  user: User,
  locked: Badge[],
  figures: BadgeFigures,
): Promise<void> {
  const deserved = locked.filter((badge) => deservesBadge(badge, figures));
  if (deserved.length === 0) return;

  const earnedAt = new Date(clock.now());
  await tx.run('INSERT INTO user_badges (user_id, code, earned_at) VALUES ?', [
    deserved.map(({ code }) => [user.id, code, earnedAt]),
  ]);
}
