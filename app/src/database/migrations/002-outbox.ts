// AUTOINCREMENT never reuses an id, so a late acknowledgement can't remove a newer write.
export const createOutbox = `
  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    waits_for_kind TEXT,
    waits_for_id TEXT,
    refusal TEXT,
    method TEXT NOT NULL,
    path TEXT NOT NULL,
    body TEXT
  );

  CREATE INDEX outbox_by_record ON outbox (kind, record_id, refusal);
`;
