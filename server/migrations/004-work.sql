-- The words of a text, whatever their letter case, accents and punctuation.
CREATE FUNCTION words_of(text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN strip(to_tsvector('simple', regexp_replace(folded($1), '[[:punct:]\u00a0\u202f]', ' ', 'g')));

-- What a search looks in. INV2024 is also 2024.
CREATE FUNCTION searchable(text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN words_of($1 || ' ' || array_to_string(ARRAY(SELECT (regexp_matches($1, '[[:alpha:]]([0-9]+)', 'g'))[1]), ' '));

-- Matches a text in which each of these words starts a word.
CREATE FUNCTION starts_of(text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery FROM unnest(words_of($1)));

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  name text NOT NULL,
  "sortName" text NOT NULL GENERATED ALWAYS AS (folded(name)) STORED,
  description text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('planned', 'active', 'on_hold', 'done')),
  budget numeric(16, 4) CHECK (budget >= 0),
  spent numeric(16, 4) NOT NULL DEFAULT 0 CHECK (spent >= 0),
  "memberIds" uuid[] NOT NULL,
  UNIQUE (id, "workspaceId"),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON projects ("workspaceId", "sortName", id);
CREATE INDEX ON projects ("createdById");
CREATE INDEX ON projects USING gin ("memberIds") WITH (fastupdate = off);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "projectId" uuid,
  "parentId" uuid REFERENCES tasks,
  "wasParent" boolean NOT NULL DEFAULT false,
  title text NOT NULL,
  description text NOT NULL,
  "assigneeId" uuid NOT NULL,
  priority text NOT NULL CHECK (priority IN ('low', 'medium', 'high', 'urgent')),
  "dueDate" date,
  status text NOT NULL CHECK (status IN ('todo', 'in_progress', 'done')),
  "completedAt" timestamptz CHECK ((status = 'done') = ("completedAt" IS NOT NULL)),
  "remindOn" date,
  minutes integer NOT NULL DEFAULT 0,
  rank text COLLATE "C" NOT NULL,
  words tsvector NOT NULL GENERATED ALWAYS AS (searchable(title || ' ' || description)) STORED,
  FOREIGN KEY ("assigneeId", "workspaceId") REFERENCES members (id, "workspaceId"),
  CONSTRAINT tasks_project FOREIGN KEY ("projectId", "workspaceId") REFERENCES projects (id, "workspaceId")
  -- An index alone can answer only for the pages that have been vacuumed since they changed.
) WITH (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);

-- Lists and counts read these alone, so each holds every column that a filter tests.
CREATE INDEX tasks_by_workspace ON tasks ("workspaceId", rank, id) INCLUDE (status, priority, "dueDate");
CREATE INDEX tasks_by_assignee ON tasks ("assigneeId", rank, id)
  INCLUDE ("workspaceId", "projectId", status, priority, "dueDate");
CREATE INDEX tasks_by_creator ON tasks ("createdById", rank, id)
  INCLUDE ("workspaceId", "assigneeId", "projectId", status, priority, "dueDate")
  WHERE "assigneeId" IS DISTINCT FROM "createdById";
CREATE INDEX tasks_by_project ON tasks ("projectId", rank, id)
  INCLUDE ("workspaceId", "assigneeId", "createdById", status, priority, "dueDate")
  WHERE "projectId" IS NOT NULL;
CREATE INDEX tasks_done_by_date ON tasks ("workspaceId", "dueDate", rank, id) INCLUDE (status, priority)
  WHERE status = 'done';
CREATE INDEX ON tasks ("parentId") WHERE "parentId" IS NOT NULL;
CREATE INDEX ON tasks ("workspaceId", "remindOn") WHERE "remindOn" IS NOT NULL;
CREATE INDEX ON tasks USING gin (words);

-- Counts that would otherwise read every task. A task counts in its project, and twice in its workspace: under
-- its due date, and under infinity, which stands for any date or none. A change adds rows and updates none, so
-- writers never wait for each other. A job merges them.
CREATE TABLE task_tallies (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  "withinId" uuid NOT NULL,
  status text NOT NULL,
  priority text,
  "dueDate" date,
  count integer NOT NULL,
  minutes bigint NOT NULL
);
CREATE INDEX ON task_tallies ("withinId", status, "dueDate") INCLUDE (priority, count, minutes);

CREATE FUNCTION tally_task() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  INSERT INTO task_tallies ("withinId", status, priority, "dueDate", count, minutes)
  SELECT * FROM (VALUES
    (OLD."workspaceId", OLD.status, OLD.priority, OLD."dueDate", -1, 0),
    (NEW."workspaceId", NEW.status, NEW.priority, NEW."dueDate", 1, 0),
    (OLD."workspaceId", OLD.status, OLD.priority, ''infinity'', -1, 0),
    (NEW."workspaceId", NEW.status, NEW.priority, ''infinity'', 1, 0),
    (OLD."projectId", OLD.status, NULL, NULL, -1, -OLD.minutes),
    (NEW."projectId", NEW.status, NULL, NULL, 1, NEW.minutes)
  ) AS change ("withinId") WHERE "withinId" IS NOT NULL;
  RETURN NULL;
END';
CREATE TRIGGER tally AFTER INSERT OR DELETE OR UPDATE OF "projectId", status, priority, "dueDate", minutes
  ON tasks FOR EACH ROW EXECUTE FUNCTION tally_task();

CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "taskId" uuid NOT NULL CONSTRAINT time_entries_task REFERENCES tasks ON DELETE CASCADE,
  "memberId" uuid NOT NULL,
  start timestamptz NOT NULL,
  "end" timestamptz CHECK ("end" >= start),
  minutes integer NOT NULL GENERATED ALWAYS AS (coalesce(round(extract(epoch FROM "end" - start) / 60), 0)) STORED,
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON time_entries ("taskId", start, id);
CREATE INDEX ON time_entries ("memberId", start);
CREATE UNIQUE INDEX one_timer_each ON time_entries ("memberId") WHERE "end" IS NULL;

CREATE FUNCTION total_task_minutes() RETURNS trigger LANGUAGE plpgsql AS '
DECLARE
  added integer := coalesce(NEW.minutes, 0) - coalesce(OLD.minutes, 0);
BEGIN
  UPDATE tasks SET minutes = minutes + added WHERE id = coalesce(NEW."taskId", OLD."taskId") AND added <> 0;
  RETURN NULL;
END';
CREATE TRIGGER total AFTER INSERT OR UPDATE OR DELETE ON time_entries
  FOR EACH ROW EXECUTE FUNCTION total_task_minutes();

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "targetType" text NOT NULL,
  "targetId" uuid NOT NULL,
  body text NOT NULL,
  "writtenAt" timestamptz NOT NULL,
  offline boolean NOT NULL,
  "editedAt" timestamptz,
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON comments ("targetId", "createdAt", id);
