// Triggers keep the totals, so reading them doesn't add up years of sessions.
export const createSessions = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    title TEXT,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    week TEXT NOT NULL,
    weight_kg REAL,
    route_id TEXT,
    distance_m REAL NOT NULL,
    moving_seconds INTEGER NOT NULL,
    elev_gain_m REAL NOT NULL,
    calories INTEGER NOT NULL,
    unranked_reason TEXT,
    best_efforts TEXT NOT NULL,
    thumbnail TEXT NOT NULL
  );

  CREATE INDEX sessions_by_start ON sessions (started_at, id);
  CREATE INDEX sessions_by_type ON sessions (type, started_at, id);
  CREATE INDEX sessions_by_week ON sessions (week);

  CREATE TABLE session_tracks (
    session_id TEXT PRIMARY KEY,
    segments TEXT NOT NULL
  );

  CREATE TABLE session_totals (
    type TEXT PRIMARY KEY,
    count INTEGER NOT NULL DEFAULT 0,
    distance_m REAL NOT NULL DEFAULT 0,
    moving_seconds INTEGER NOT NULL DEFAULT 0,
    elev_gain_m REAL NOT NULL DEFAULT 0
  );

  CREATE TRIGGER add_to_totals AFTER INSERT ON sessions BEGIN
    INSERT OR IGNORE INTO session_totals (type) VALUES (NEW.type);
    UPDATE session_totals
    SET count = count + 1,
        distance_m = distance_m + NEW.distance_m,
        moving_seconds = moving_seconds + NEW.moving_seconds,
        elev_gain_m = elev_gain_m + NEW.elev_gain_m
    WHERE type = NEW.type;
  END;

  CREATE TRIGGER take_from_totals AFTER DELETE ON sessions BEGIN
    UPDATE session_totals
    SET count = count - 1,
        distance_m = MAX(distance_m - OLD.distance_m, 0),
        moving_seconds = moving_seconds - OLD.moving_seconds,
        elev_gain_m = MAX(elev_gain_m - OLD.elev_gain_m, 0)
    WHERE type = OLD.type;
    DELETE FROM session_totals WHERE count = 0;
  END;
`;
