-- An administrator's Home counts a whole company's missed clock-outs and pending leave. These answer alone.
DROP INDEX "attendance_entries_workspaceId_status_deadline_idx", "leave_requests_memberId_idx";
CREATE INDEX entries_unsettled ON attendance_entries ("workspaceId", status, deadline) INCLUDE ("memberId")
  WHERE status IN ('open', 'missed');
CREATE INDEX leave_pending ON leave_requests ("memberId") INCLUDE ("workspaceId") WHERE status = 'pending';
