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
