import {
  type ActivityType,
  type Badge,
  type BadgeCode,
  type BadgeFigures,
  badgeProgress,
  type BadgeRule,
  BADGES,
  distanceIn,
} from '@wayfellow/core';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import type { Page } from '../lib/page';
import type { UserBadge } from '../schemas/habit.schema';
import type { User } from '../schemas/user.schema';
import { currentStreakUpTo } from './streak.service';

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
  const earned = await earnedBadges(backend.db, user.id);
  const locked = BADGES.filter(({ code }) => !earned.has(code));
  const figures = await figuresFor(backend, user, locked);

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

/** Totals read the whole history, but their badges are earned before it gets long. */
export async function totalsFor(
  sql: Sql,
  userId: string,
  locked: Badge[],
): Promise<BadgeFigures | undefined> {
  if (!locked.some(({ rule }) => rule === 'sessionCount' || rule === 'totalDistanceM')) return {};
  return sql.first(
    `SELECT COUNT(*) AS sessionCount,
       COALESCE(SUM(IF(unranked_reason IS NULL, distance_m, 0)), 0) AS totalDistanceM
     FROM sessions WHERE user_id = ?`,
    [userId],
  );
}

/** 0 once every streak badge is earned. */
export function longestStreakTarget(locked: Badge[]): number {
  return Math.max(
    0,
    ...locked.filter(({ rule }) => rule === 'streakDays').map(({ target }) => target),
  );
}

async function figuresFor(backend: Backend, user: User, locked: Badge[]): Promise<BadgeFigures> {
  const { db } = backend;
  return {
    ...(await totalsFor(db, user.id, locked)),
    longestRunM: await longestSessionM(db, user.id, 'run'),
    longestWalkM: await longestSessionM(db, user.id, 'walk'),
    longestRideM: await longestSessionM(db, user.id, 'ride'),
    biggestClimbM: await biggestClimbM(db, user.id),
    stepsInADay: await mostStepsInADay(db, user.id),
    // Only the current streak can still grow into a badge.
    streakDays: await currentStreakUpTo(backend, user, longestStreakTarget(locked)),
  };
}

async function longestSessionM(sql: Sql, userId: string, type: ActivityType): Promise<number> {
  const best = await sql.first<{ distanceM: number | null }>(
    `SELECT MAX(distance_m) AS distanceM FROM sessions
     WHERE user_id = ? AND unranked_reason IS NULL AND type = ?`,
    [userId, type],
  );
  return best?.distanceM ?? 0;
}

async function biggestClimbM(sql: Sql, userId: string): Promise<number> {
  const best = await sql.first<{ climbM: number | null }>(
    'SELECT MAX(elev_gain_m) AS climbM FROM sessions WHERE user_id = ? AND unranked_reason IS NULL',
    [userId],
  );
  return best?.climbM ?? 0;
}

async function mostStepsInADay(sql: Sql, userId: string): Promise<number> {
  const best = await sql.first<{ steps: number | null }>(
    'SELECT MAX(steps) AS steps FROM step_days WHERE user_id = ?',
    [userId],
  );
  return best?.steps ?? 0;
}
