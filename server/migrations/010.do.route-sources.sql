-- No foreign key: a route saved on the summary arrives before its session, which may never come.
ALTER TABLE routes ADD COLUMN source_session_id CHAR(36) CHARACTER SET ascii;
