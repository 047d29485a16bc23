-- An administrator's Home counts a whole company's missed clock-outs and pending leave. These answer alone.
DROP INDEX "attendance_entries_workspaceId_status_deadline_idx", "leave_requests_memberId_idx";
CREATE INDEX entries_unsettled ON attendance_entries ("workspaceId", status, deadline) INCLUDE ("memberId")
  WHERE status IN ('open', 'missed');
CREATE INDEX leave_pending ON leave_requests ("memberId") INCLUDE ("workspaceId") WHERE status = 'pending';

-- Each member's hours of all time, so that a list with no dates needn't add up every entry.
CREATE TABLE hour_tallies (
  "memberId" uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  hours numeric NOT NULL,
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
INSERT INTO hour_tallies SELECT "memberId", "workspaceId", sum(hours) FROM attendance_entries GROUP BY 1, 2;

CREATE FUNCTION tally_hours() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  INSERT INTO hour_tallies VALUES (coalesce(NEW."memberId", OLD."memberId"), coalesce(NEW."workspaceId", OLD."workspaceId"),
    coalesce(NEW.hours, 0) - coalesce(OLD.hours, 0))
  ON CONFLICT ("memberId") DO UPDATE SET hours = hour_tallies.hours + excluded.hours;
  RETURN NULL;
END';

-- They run at the commit, so a tally is the last thing that a transaction locks.
CREATE CONSTRAINT TRIGGER hours_added AFTER INSERT ON attendance_entries INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW.hours <> 0) EXECUTE FUNCTION tally_hours();
CREATE CONSTRAINT TRIGGER hours_changed AFTER UPDATE ON attendance_entries INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW.hours <> OLD.hours) EXECUTE FUNCTION tally_hours();
CREATE CONSTRAINT TRIGGER hours_removed AFTER DELETE ON attendance_entries INITIALLY DEFERRED
  FOR EACH ROW WHEN (OLD.hours <> 0) EXECUTE FUNCTION tally_hours();
