// A row of route_runs with no time is a session that didn't complete the route.
export const createRoutes = `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    distance_m REAL NOT NULL,
    created_at INTEGER NOT NULL,
    source_session_id TEXT,
    thumbnail TEXT NOT NULL,
    polyline TEXT NOT NULL
  );

  CREATE INDEX routes_by_age ON routes (created_at, id);
  CREATE INDEX routes_by_source ON routes (source_session_id);
  CREATE INDEX sessions_by_route ON sessions (route_id);

  CREATE TABLE route_runs (
    route_id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    seconds REAL,
    passings TEXT,
    PRIMARY KEY (route_id, session_id)
  );

  CREATE INDEX route_runs_by_session ON route_runs (session_id);
`;
