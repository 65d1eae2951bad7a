-- The state is not stored: once an event is published, it follows from the clock.
CREATE TABLE events (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  organiser_id CHAR(36) CHARACTER SET ascii,
  name VARCHAR(60) NOT NULL,
  date DATE NOT NULL,
  activity_type ENUM('run', 'walk', 'ride') NOT NULL,
  distance_m DOUBLE NOT NULL,
  live_start DATETIME(3) NOT NULL,
  live_end DATETIME(3) NOT NULL,
  published BOOLEAN NOT NULL DEFAULT FALSE,
  cancelled BOOLEAN NOT NULL DEFAULT FALSE,
  -- The organiser's switch. Registration closes at live_start whatever it says.
  registration_open BOOLEAN NOT NULL DEFAULT FALSE,
  -- Whether entrants have been told that the event is live.
  announced BOOLEAN NOT NULL DEFAULT FALSE,
  INDEX by_start (published, live_start),
  INDEX by_end (published, live_end),
  INDEX by_organiser (organiser_id, live_end),
  FOREIGN KEY (organiser_id) REFERENCES users (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE registrations (
  event_id CHAR(36) CHARACTER SET ascii NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  registered_at DATETIME(3) NOT NULL,
  -- The entrant's fastest attempt, and the whole distance of that session.
  result_seconds INT,
  result_distance_m DOUBLE,
  disqualified_reason VARCHAR(200),
  -- Null for everyone who is not on the board.
  ranked_seconds INT AS (IF(disqualified_reason IS NULL, result_seconds, NULL)) STORED,
  PRIMARY KEY (event_id, user_id),
  INDEX by_rank (event_id, ranked_seconds, user_id),
  INDEX by_arrival (event_id, registered_at, user_id),
  INDEX by_user (user_id),
  FOREIGN KEY (event_id) REFERENCES events (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

-- An entrant's sessions in or near the live window, with what it takes to judge one again
-- without reading its track.
CREATE TABLE event_attempts (
  event_id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  session_id CHAR(36) NOT NULL,
  -- When the session reached the event's distance. Null if it never did.
  reached_at DATETIME(3),
  synced_at DATETIME(3) NOT NULL,
  PRIMARY KEY (event_id, user_id, session_id),
  FOREIGN KEY (event_id, user_id) REFERENCES registrations (event_id, user_id) ON DELETE CASCADE,
  FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) CHARACTER SET ascii;
