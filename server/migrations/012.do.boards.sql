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

-- Boards leave out the few who aren't verified.
ALTER TABLE users ADD INDEX by_verified (verified);
