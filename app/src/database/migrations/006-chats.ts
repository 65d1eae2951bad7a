// A withheld message has no JSON. It keeps its row, so a missing number is always a missed message.
export const createChats = `
  CREATE TABLE chats (
    group_id TEXT PRIMARY KEY,
    caught_up_seq INTEGER NOT NULL DEFAULT 0,
    read_seq INTEGER NOT NULL DEFAULT 0,
    counted_seq INTEGER NOT NULL DEFAULT 0,
    counted_unread INTEGER NOT NULL DEFAULT 0,
    draft TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE messages (
    group_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    author_id TEXT,
    json TEXT,
    PRIMARY KEY (group_id, seq)
  );

  ALTER TABLE outbox ADD COLUMN lane TEXT;
  CREATE INDEX outbox_by_lane ON outbox (lane);
`;
