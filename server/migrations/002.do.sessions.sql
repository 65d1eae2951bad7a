CREATE TABLE routes (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  owner_id CHAR(36) CHARACTER SET ascii NOT NULL,
  name VARCHAR(40) NOT NULL,
  polyline MEDIUMTEXT CHARACTER SET ascii NOT NULL,
  distance_m DOUBLE NOT NULL,
  -- No foreign key: a route saved on the summary arrives before its session, which may never come.
  source_session_id CHAR(36) CHARACTER SET ascii,
  revision BIGINT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  INDEX by_revision (owner_id, revision),
  FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE sessions (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  type ENUM('run', 'walk', 'ride') NOT NULL,
  title VARCHAR(80),
  started_at DATETIME(3) NOT NULL,
  ended_at DATETIME(3) NOT NULL,
  local_date DATE NOT NULL,
  -- The Monday of local_date.
  week DATE NOT NULL,
  weight_kg DOUBLE,
  route_id CHAR(36) CHARACTER SET ascii,
  distance_m DOUBLE NOT NULL,
  moving_seconds INT NOT NULL,
  elev_gain_m DOUBLE NOT NULL,
  calories INT NOT NULL,
  -- Null for a session that counts for boards, challenges, events and records.
  unranked_reason ENUM('tooFastOnFoot', 'tooFastRide'),
  best_efforts_json TEXT NOT NULL,
  thumbnail_json TEXT NOT NULL,
  revision BIGINT NOT NULL,
  INDEX by_start (user_id, started_at),
  INDEX by_week (user_id, week, type, unranked_reason, distance_m),
  INDEX by_date (user_id, local_date),
  INDEX by_revision (user_id, revision),
  -- A locked badge's progress is the last entry of one of these two.
  INDEX by_distance (user_id, unranked_reason, type, distance_m),
  INDEX by_climb (user_id, unranked_reason, elev_gain_m),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (route_id) REFERENCES routes (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- Apart from sessions, so that lists and totals never read a track.
CREATE TABLE tracks (
  session_id CHAR(36) NOT NULL PRIMARY KEY,
  segments_json MEDIUMTEXT NOT NULL,
  pace_marks_json MEDIUMTEXT NOT NULL,
  FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- Tells other phones of a deletion, and keeps a replayed upload from undoing it.
CREATE TABLE deletions (
  user_id CHAR(36) NOT NULL,
  kind ENUM('session', 'route') NOT NULL,
  record_id CHAR(36) NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (user_id, kind, record_id),
  INDEX by_revision (user_id, revision),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;
