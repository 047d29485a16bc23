-- A server renews the row of each job that it is still running.
CREATE TABLE job_leases (
  id bigint PRIMARY KEY,
  "renewedAt" timestamptz NOT NULL
);

-- A phone may repeat a create weeks after its reply was lost, and that must not undo a deletion.
CREATE TABLE deleted_records (id uuid PRIMARY KEY);

CREATE FUNCTION note_deleted_records() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  INSERT INTO deleted_records SELECT id FROM gone ON CONFLICT DO NOTHING;
  RETURN NULL;
END';

-- For every table whose rows take their ids from the app.
CREATE PROCEDURE remember_deletions(VARIADIC tables text[]) LANGUAGE plpgsql AS '
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY tables LOOP
    EXECUTE format(''CREATE TRIGGER deletions_are_noted AFTER DELETE ON %I REFERENCING OLD TABLE AS gone
      EXECUTE FUNCTION note_deleted_records()'', name);
  END LOOP;
END';

-- Attachments are left out: the app sends a file again under its id if the server has dropped it.
CALL remember_deletions('articles', 'assets', 'assistant_requests', 'attendance_corrections', 'attendance_entries',
  'comments', 'expenses', 'file_items', 'holidays', 'invoices', 'leave_requests', 'payslips', 'projects',
  'shift_changes', 'shifts', 'tasks', 'time_entries');
