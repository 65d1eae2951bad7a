-- A challenge's state isn't stored: it follows from these times and from challenge_progress.
CREATE TABLE challenges (
  id CHAR(36) NOT NULL PRIMARY KEY,
  -- Who set it. A group's challenge outlasts their account.
  owner_id CHAR(36),
  -- Who takes part: one mover, or everyone in a group.
  mover_id CHAR(36),
  group_id CHAR(36),
  kind ENUM('distance', 'consistency', 'personalBest') NOT NULL,
  activity_type ENUM('run', 'walk', 'ride') NOT NULL,
  target_value DOUBLE NOT NULL,
  start_at DATETIME(3) NOT NULL,
  deadline DATETIME(3) NOT NULL,
  cancelled_at DATETIME(3),
  ends_at DATETIME(3) AS (COALESCE(cancelled_at, deadline)) STORED,
  -- When its end was announced.
  settled_at DATETIME(3),
  INDEX by_mover (mover_id, ends_at),
  INDEX by_group (group_id, ends_at),
  INDEX to_settle (settled_at, deadline),
  FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE SET NULL,
  FOREIGN KEY (mover_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (group_id) REFERENCES mover_groups (id) ON DELETE CASCADE
) CHARACTER SET ascii;

CREATE TABLE challenge_progress (
  challenge_id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  value DOUBLE NOT NULL,
  share DOUBLE NOT NULL,
  completed_at DATETIME(3),
  week_counts_json VARCHAR(200) NOT NULL,
  seconds_to_beat INT,
  PRIMARY KEY (challenge_id, user_id),
  INDEX by_completion (challenge_id, completed_at),
  FOREIGN KEY (challenge_id) REFERENCES challenges (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;
