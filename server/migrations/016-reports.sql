ALTER TABLE tickets ADD "closedAt" timestamptz;
UPDATE tickets SET "closedAt" = (SELECT max(at) FROM ticket_steps WHERE "ticketId" = tickets.id AND status = 'closed')
  WHERE status = 'closed';
ALTER TABLE tickets ADD CHECK ((status = 'closed') = ("closedAt" IS NOT NULL));
CREATE INDEX ON tickets ("workspaceId", "createdAt");
CREATE INDEX ON tickets ("workspaceId", "closedAt") WHERE "closedAt" IS NOT NULL;

-- A period tests when a task was created, so the indexes that answer alone gain that column.
DROP INDEX tasks_by_workspace, tasks_by_assignee, tasks_by_creator, tasks_by_project;
CREATE INDEX tasks_by_workspace ON tasks ("workspaceId", rank, id)
  INCLUDE (status, priority, "dueDate", "createdAt");
CREATE INDEX tasks_by_assignee ON tasks ("assigneeId", rank, id)
  INCLUDE ("workspaceId", "projectId", status, priority, "dueDate", "createdAt");
CREATE INDEX tasks_by_creator ON tasks ("createdById", rank, id)
  INCLUDE ("workspaceId", "assigneeId", "projectId", status, priority, "dueDate", "createdAt")
  WHERE "assigneeId" IS DISTINCT FROM "createdById";
CREATE INDEX tasks_by_project ON tasks ("projectId", rank, id)
  INCLUDE ("workspaceId", "assigneeId", "createdById", status, priority, "dueDate", "createdAt")
  WHERE "projectId" IS NOT NULL;

-- Sums of hours read this alone. A clock-in writes nothing to it.
CREATE INDEX entries_hours ON attendance_entries ("workspaceId", date) INCLUDE ("memberId", "clockIn", hours)
  WHERE status = 'closed';
ALTER TABLE attendance_entries SET (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);

-- A workspace's tallies also count completions: under the status "completed", with their UTC day as the date.
CREATE FUNCTION tally_completion() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  INSERT INTO task_tallies ("withinId", status, priority, "dueDate", count, minutes)
  SELECT workspace, ''completed'', ''any'', (at AT TIME ZONE ''UTC'')::date, count, 0
  FROM (VALUES (OLD."workspaceId", OLD."completedAt", -1), (NEW."workspaceId", NEW."completedAt", 1))
    AS change (workspace, at, count) WHERE at IS NOT NULL;
  RETURN NULL;
END';
CREATE TRIGGER tally_new_completion AFTER INSERT ON tasks
  FOR EACH ROW WHEN (NEW."completedAt" IS NOT NULL) EXECUTE FUNCTION tally_completion();
CREATE TRIGGER tally_completion AFTER DELETE OR UPDATE OF "completedAt" ON tasks
  FOR EACH ROW EXECUTE FUNCTION tally_completion();
INSERT INTO task_tallies ("withinId", status, priority, "dueDate", count, minutes)
  SELECT "workspaceId", 'completed', 'any', ("completedAt" AT TIME ZONE 'UTC')::date, count(*), 0
  FROM tasks WHERE status = 'done' GROUP BY 1, 4;
