export const createDocuments = `
  CREATE TABLE documents (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE query_cache (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
