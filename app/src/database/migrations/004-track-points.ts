// The fixes of the recording under way. Saving moves them, encoded, to session_tracks.
export const createTrackPoints = `
  CREATE TABLE track_points (
    session_id TEXT NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL,
    PRIMARY KEY (session_id, t)
  ) WITHOUT ROWID;
`;
