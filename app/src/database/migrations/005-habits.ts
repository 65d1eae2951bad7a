// The checkpoint is the streak as it stood at the start of a past day, so that reading today's
// doesn't go through years of days. Triggers drop it when anything before that day changes.
export const createHabits = `
  CREATE TABLE step_days (
    date TEXT PRIMARY KEY,
    steps INTEGER NOT NULL,
    step_goal INTEGER NOT NULL,
    goal_changes INTEGER NOT NULL,
    reported_steps INTEGER NOT NULL
  );

  CREATE INDEX unreported_step_days ON step_days (date) WHERE steps > reported_steps;
  CREATE INDEX sessions_by_date ON sessions (local_date);

  CREATE TABLE streak_checkpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    date TEXT NOT NULL,
    streak TEXT NOT NULL
  );

  CREATE TRIGGER recount_with_session AFTER INSERT ON sessions BEGIN
    DELETE FROM streak_checkpoint WHERE date > NEW.local_date;
  END;

  CREATE TRIGGER recount_without_session AFTER DELETE ON sessions BEGIN
    DELETE FROM streak_checkpoint WHERE date > OLD.local_date;
  END;

  CREATE TRIGGER recount_with_step_day AFTER INSERT ON step_days BEGIN
    DELETE FROM streak_checkpoint WHERE date > NEW.date;
  END;

  CREATE INDEX record_km ON sessions (type, best_efforts ->> 'km', started_at, id);
  CREATE INDEX record_mile ON sessions (type, best_efforts ->> 'mile', started_at, id);
  CREATE INDEX record_five_km ON sessions (type, best_efforts ->> 'fiveKm', started_at, id);
  CREATE INDEX record_ten_km ON sessions (type, best_efforts ->> 'tenKm', started_at, id);
  CREATE INDEX record_half ON sessions (type, best_efforts ->> 'half', started_at, id);
  CREATE INDEX record_marathon ON sessions (type, best_efforts ->> 'marathon', started_at, id);
  CREATE INDEX record_longest ON sessions (type, distance_m DESC, started_at, id);
  CREATE INDEX record_climb ON sessions (type, elev_gain_m DESC, started_at, id);
`;
