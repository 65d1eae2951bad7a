-- Staff write guides by hand. docs/guides.md shows how a body of each kind is laid out.
CREATE TABLE guides (
  id VARCHAR(60) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  kind ENUM('workout', 'mealPlan', 'trainingPlan') NOT NULL,
  -- A meal plan has neither an activity type nor a level.
  activity_type ENUM('run', 'walk', 'ride'),
  level ENUM('beginner', 'intermediate', 'advanced'),
  sort_order INT NOT NULL DEFAULT 1000,
  title VARCHAR(60) NOT NULL,
  summary VARCHAR(400) NOT NULL,
  body TEXT NOT NULL,
  published BOOLEAN NOT NULL DEFAULT TRUE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- The one training plan that a user follows.
CREATE TABLE plan_progress (
  user_id CHAR(36) NOT NULL PRIMARY KEY,
  -- No foreign key, so that progress outlasts staff deleting a plan to write it again.
  plan_id VARCHAR(60) NOT NULL,
  from_week INT NOT NULL,
  from_slot INT NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- The workouts of that plan that are done.
CREATE TABLE plan_ticks (
  user_id CHAR(36) NOT NULL,
  week INT NOT NULL,
  slot INT NOT NULL,
  PRIMARY KEY (user_id, week, slot),
  FOREIGN KEY (user_id) REFERENCES plan_progress (user_id) ON DELETE CASCADE
) CHARACTER SET ascii;
