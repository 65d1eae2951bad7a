-- Senders take turns on this row, so a group's messages are numbered in commit order.
CREATE TABLE chats (
  group_id CHAR(36) NOT NULL PRIMARY KEY,
  last_seq BIGINT NOT NULL,
  FOREIGN KEY (group_id) REFERENCES mover_groups (id) ON DELETE CASCADE
) CHARACTER SET ascii;

CREATE TABLE messages (
  group_id CHAR(36) CHARACTER SET ascii NOT NULL,
  seq BIGINT NOT NULL,
  id CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
  author_id CHAR(36) CHARACTER SET ascii,
  client_id VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  text VARCHAR(1000) NOT NULL,
  route_id CHAR(36) CHARACTER SET ascii,
  -- Null without a route. It outlasts a deleted one.
  whole_route BOOLEAN,
  sent_at DATETIME(3) NOT NULL,
  hidden BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (group_id, seq),
  UNIQUE by_client_id (author_id, group_id, client_id),
  INDEX by_hidden (hidden, group_id),
  FOREIGN KEY (group_id) REFERENCES chats (group_id) ON DELETE CASCADE,
  FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE SET NULL,
  FOREIGN KEY (route_id) REFERENCES routes (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE read_marks (
  user_id CHAR(36) NOT NULL,
  group_id CHAR(36) NOT NULL,
  read_seq BIGINT NOT NULL,
  PRIMARY KEY (user_id, group_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (group_id) REFERENCES mover_groups (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- A route with its ends hidden, worked out once so that everyone always gets the same cuts.
CREATE TABLE trimmed_routes (
  route_id CHAR(36) NOT NULL PRIMARY KEY,
  distance_m DOUBLE NOT NULL,
  thumbnail_json TEXT NOT NULL,
  whole_thumbnail_json TEXT NOT NULL,
  pieces_json MEDIUMTEXT NOT NULL,
  FOREIGN KEY (route_id) REFERENCES routes (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- Who is connected, on any instance. Rows that a crashed instance leaves behind expire.
CREATE TABLE open_sockets (
  id CHAR(36) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

CREATE TABLE blocks (
  blocker_id CHAR(36) NOT NULL,
  blocked_id CHAR(36) NOT NULL,
  blocked_at DATETIME(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  FOREIGN KEY (blocker_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (blocked_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

CREATE TABLE reports (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  reporter_id CHAR(36) CHARACTER SET ascii NOT NULL,
  client_id VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin,
  target_type ENUM('message', 'user', 'group', 'other') NOT NULL,
  target_id CHAR(36) CHARACTER SET ascii,
  text VARCHAR(1000) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  status ENUM('open', 'closed') NOT NULL DEFAULT 'open',
  UNIQUE by_client_id (reporter_id, client_id),
  INDEX by_reporter (reporter_id, created_at),
  INDEX by_status (status, created_at),
  FOREIGN KEY (reporter_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
