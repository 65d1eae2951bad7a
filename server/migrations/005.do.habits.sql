CREATE TABLE step_days (
  user_id CHAR(36) NOT NULL,
  date DATE NOT NULL,
  steps INT NOT NULL,
  step_goal INT NOT NULL,
  goal_changes INT NOT NULL DEFAULT 0,
  revision BIGINT NOT NULL,
  PRIMARY KEY (user_id, date),
  INDEX by_revision (user_id, revision),
  INDEX by_steps (user_id, steps),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

CREATE TABLE user_badges (
  user_id CHAR(36) NOT NULL,
  code VARCHAR(32) NOT NULL,
  earned_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, code),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;
