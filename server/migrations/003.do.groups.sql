-- GROUPS is a reserved word in MySQL.
CREATE TABLE mover_groups (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  name VARCHAR(40) NOT NULL,
  description VARCHAR(300) NOT NULL,
  visibility ENUM('public', 'private') NOT NULL,
  home_lat DOUBLE NOT NULL,
  home_lng DOUBLE NOT NULL,
  -- Who founded the group. Rights come from memberships.role alone.
  owner_id CHAR(36) CHARACTER SET ascii,
  created_at DATETIME(3) NOT NULL,
  home_band TINYINT AS (FLOOR(home_lat)) STORED,
  INDEX by_place (visibility, home_band, home_lng, home_lat),
  FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE memberships (
  group_id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  role ENUM('admin', 'member') NOT NULL,
  joined_at DATETIME(3) NOT NULL,
  PRIMARY KEY (group_id, user_id),
  INDEX by_user (user_id, joined_at),
  INDEX by_standing (group_id, role, joined_at),
  FOREIGN KEY (group_id) REFERENCES mover_groups (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

CREATE TABLE invites (
  -- Tells which invites were made after a removal, whatever the instances' clocks say.
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  code CHAR(8) NOT NULL UNIQUE,
  -- Null for an invitation to the app.
  group_id CHAR(36),
  inviter_id CHAR(36) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  uses INT NOT NULL DEFAULT 0,
  INDEX by_group (group_id, expires_at),
  FOREIGN KEY (group_id) REFERENCES mover_groups (id) ON DELETE CASCADE,
  FOREIGN KEY (inviter_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- People whom an admin removed. Only an invite after last_invite_id brings them back.
CREATE TABLE removals (
  group_id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  last_invite_id BIGINT NOT NULL,
  PRIMARY KEY (group_id, user_id),
  FOREIGN KEY (group_id) REFERENCES mover_groups (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- People who have accepted an invitation to the app, so that each counts as one use.
CREATE TABLE invited_users (
  user_id CHAR(36) NOT NULL PRIMARY KEY,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- Each member's recent weeks, in whole metres so that equal distances tie. A member with no
-- distance has no row.
CREATE TABLE board_totals (
  group_id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  week DATE NOT NULL,
  type ENUM('all', 'run', 'walk', 'ride') NOT NULL,
  distance_m BIGINT NOT NULL,
  PRIMARY KEY (group_id, user_id, week, type),
  INDEX by_rank (group_id, week, type, distance_m, user_id),
  FOREIGN KEY (group_id, user_id) REFERENCES memberships (group_id, user_id) ON DELETE CASCADE
) CHARACTER SET ascii;
