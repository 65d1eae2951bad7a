import {
  type ActivityType,
  type BadgeCode,
  type BadgeFigures,
  badgeProgress,
  type BadgeRule,
  BADGES,
  distanceIn,
  LONGEST_SESSION_RULE,
} from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import type { Page } from '../lib/page';
import type { UserBadge } from '../schemas/habit.schema';
import type { User } from '../schemas/user.schema';
import { getStreak } from './streak.service';

const { format: figure } = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });
const km = (metres: number): string => `${figure(distanceIn('metric', metres))} km`;

const RULE_TEXTS: Record<BadgeRule, (target: number) => string> = {
  sessionCount: (count) => (count === 1 ? 'Save your first session' : `Save ${count} sessions`),
  totalDistanceM: (metres) => `Cover ${km(metres)} in total`,
  longestRunM: (metres) => `Run ${km(metres)} in one session`,
  longestWalkM: (metres) => `Walk ${km(metres)} in one session`,
  longestRideM: (metres) => `Ride ${km(metres)} in one session`,
  biggestClimbM: (metres) => `Climb ${figure(metres)} m in one session`,
  streakDays: (days) => `Keep a ${days}-day streak`,
  stepsInADay: (steps) => `Take ${figure(steps)} steps in a day`,
};

export async function listBadges(backend: Backend, user: User): Promise<Page<UserBadge>> {
  const { db } = backend;
  const [earned, totals, bests, stepsInADay, streak] = await Promise.all([
    earnedBadges(db, user.id),
    sessionTotals(db, user.id),
    sessionBests(db, user.id),
    mostStepsInADay(db, user.id),
    getStreak(backend, user),
  ]);
  // Only the current streak can still grow into a badge.
  const figures = { ...totals, ...bests, stepsInADay, streakDays: streak.current };

  const items = BADGES.map((badge) => ({
    ...badge,
    ruleText: RULE_TEXTS[badge.rule](badge.target),
    progress: earned.has(badge.code) ? badge.target : badgeProgress(badge, figures),
    earnedAt: earned.get(badge.code)?.toISOString() ?? null,
  }));
  return { items, next: null };
}

export async function earnedBadges(sql: Sql, userId: string): Promise<Map<BadgeCode, Date>> {
  const rows = await sql.all<{ code: BadgeCode; earnedAt: Date }>(
    'SELECT code, earned_at AS earnedAt FROM user_badges WHERE user_id = ?',
    [userId],
  );
  return new Map(rows.map(({ code, earnedAt }) => [code, earnedAt]));
}

export function sessionTotals(sql: Sql, userId: string): Promise<BadgeFigures | undefined> {
  return sql.first(
    `SELECT COUNT(*) AS sessionCount,
       COALESCE(SUM(IF(unranked_reason IS NULL, distance_m, 0)), 0) AS totalDistanceM
     FROM sessions WHERE user_id = ?`,
    [userId],
  );
}

async function sessionBests(sql: Sql, userId: string): Promise<BadgeFigures> {
  const bests = await sql.all<{ type: ActivityType; distanceM: number; climbM: number }>(
    `SELECT type, MAX(distance_m) AS distanceM, MAX(elev_gain_m) AS climbM FROM sessions
     WHERE user_id = ? AND unranked_reason IS NULL GROUP BY type`,
    [userId],
  );
  const figures: BadgeFigures = {
    biggestClimbM: Math.max(0, ...bests.map(({ climbM }) => climbM)),
  };
  for (const { type, distanceM } of bests) figures[LONGEST_SESSION_RULE[type]] = distanceM;
  return figures;
}

async function mostStepsInADay(sql: Sql, userId: string): Promise<number> {
  const best = await sql.first<{ steps: number | null }>(
    'SELECT MAX(steps) AS steps FROM step_days WHERE user_id = ?',
    [userId],
  );
  return best?.steps ?? 0;
}
