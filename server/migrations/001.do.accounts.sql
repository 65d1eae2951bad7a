CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  contact_type ENUM('email', 'phone') NOT NULL,
  contact VARCHAR(254) COLLATE utf8mb4_bin NOT NULL UNIQUE,
  verified BOOLEAN NOT NULL,
  display_name VARCHAR(30),
  units ENUM('metric', 'imperial') NOT NULL DEFAULT 'metric',
  weight_kg DOUBLE,
  step_goal INT NOT NULL,
  time_zone VARCHAR(64) NOT NULL DEFAULT 'UTC',
  is_organiser BOOLEAN NOT NULL DEFAULT FALSE,
  -- Counts the changes to the user's own records, so that a phone can ask what is new.
  revision BIGINT NOT NULL DEFAULT 0,
  created_at DATETIME(3) NOT NULL,
  -- Boards leave out the few who aren't verified.
  INDEX by_verified (verified)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE sign_in_codes (
  contact VARCHAR(254) NOT NULL PRIMARY KEY,
  code_hash CHAR(64) CHARACTER SET ascii NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  wrong_tries INT NOT NULL DEFAULT 0,
  locked_until DATETIME(3),
  INDEX by_expiry (expires_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE tokens (
  token_hash CHAR(64) NOT NULL PRIMARY KEY,
  user_id CHAR(36) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET ascii;

-- The columns are rate-limiter-flexible's.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) NOT NULL PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED
) CHARACTER SET ascii;
