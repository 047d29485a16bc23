-- A mention holds an id, which is no word.
ALTER TABLE messages ADD words tsvector NOT NULL
  GENERATED ALWAYS AS (words_of(also_joined(regexp_replace(body, '<@[0-9a-f-]+>', ' ', 'g')))) STORED;
-- Each search reads all that is pending.
CREATE INDEX ON messages USING gin (words) WITH (gin_pending_list_limit = 256);
CREATE INDEX messages_latest ON messages ("workspaceId", "createdAt");
CREATE INDEX tasks_latest ON tasks ("workspaceId", "createdAt");

-- Its true cost, so that PostgreSQL reads these indexes instead of working the words out for each row.
ALTER FUNCTION searchable COST 5000;
CREATE INDEX ON members USING gin (searchable(name || ' ' || department || ' ' || email)) WITH (fastupdate = off);
CREATE INDEX ON projects USING gin (searchable(name || ' ' || description)) WITH (fastupdate = off);

-- Stored, because a share rewrites every row beneath it.
ALTER TABLE file_items ADD words tsvector NOT NULL GENERATED ALWAYS AS (searchable(name)) STORED;
CREATE INDEX ON file_items USING gin (words) WITH (gin_pending_list_limit = 256) WHERE "deletedAt" IS NULL;
