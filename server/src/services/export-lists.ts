/** The lists in an account's export, by file name. Each query takes the user's id. */
export const EXPORT_LISTS = {
  routes: `
    SELECT id, name, distance_m AS distanceM, created_at AS createdAt
    FROM routes WHERE owner_id = ? ORDER BY created_at, id`,
  steps: `
    SELECT date, steps, step_goal AS stepGoal FROM step_days WHERE user_id = ? ORDER BY date`,
  'training-plan': `
    SELECT plan_id AS planId, from_week AS fromWeek, from_slot AS fromSlot
    FROM plan_progress WHERE user_id = ? ORDER BY plan_id`,
  'training-plan-done': `
    SELECT week, slot FROM plan_ticks WHERE user_id = ? ORDER BY week, slot`,
  badges: `
    SELECT code, earned_at AS earnedAt FROM user_badges WHERE user_id = ? ORDER BY earned_at, code`,
  groups: `
    SELECT id, name, role, joined_at AS joinedAt
    FROM memberships JOIN mover_groups ON id = group_id WHERE user_id = ? ORDER BY joined_at, id`,
  messages: `
    SELECT id, group_id AS groupId, text, route_id AS routeId, sent_at AS sentAt
    FROM messages WHERE author_id = ? ORDER BY sent_at, group_id, seq`,
  invites: `
    SELECT code, group_id AS groupId, expires_at AS expiresAt, uses
    FROM invites WHERE inviter_id = ? ORDER BY id`,
  challenges: `
    SELECT id, group_id AS groupId, kind, activity_type AS activityType,
      target_value AS targetValue, start_at AS startAt, deadline, cancelled_at AS cancelledAt,
      value, completed_at AS completedAt
    FROM challenge_progress JOIN challenges ON id = challenge_id
    WHERE user_id = ? ORDER BY start_at, id`,
  'events-entered': `
    SELECT id, name, date, distance_m AS distanceM, registered_at AS registeredAt,
      result_seconds AS resultSeconds, disqualified_reason AS disqualifiedReason
    FROM registrations JOIN events ON id = event_id WHERE user_id = ? ORDER BY registered_at, id`,
  'events-organised': `
    SELECT id, name, date, activity_type AS activityType, distance_m AS distanceM,
      live_start AS liveStart, live_end AS liveEnd
    FROM events WHERE organiser_id = ? ORDER BY live_end, id`,
  blocks: `
    SELECT id AS userId, display_name AS displayName, blocked_at AS blockedAt
    FROM blocks JOIN users ON id = blocked_id WHERE blocker_id = ? ORDER BY blocked_at, id`,
  reports: `
    SELECT id, target_type AS targetType, target_id AS targetId, text, created_at AS createdAt,
      status
    FROM reports WHERE reporter_id = ? ORDER BY created_at, id`,
};
