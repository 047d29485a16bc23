-- The notifications of shift changes and corrections give their date, so the stored ones need it too.
UPDATE notifications SET params = params || jsonb_build_object(
    'date', change.date,
    'start', change."newStart",
    'end', change."newEnd",
    'when', jsonb_build_object('key', CASE
      WHEN change.kind = 'one_day' THEN 'shiftChange.on'
      WHEN change.date IS NULL THEN 'shiftChange.forGood'
      ELSE 'shiftChange.from' END))
  FROM shift_changes AS change WHERE change.id = "recordId";

UPDATE notifications SET params = params || jsonb_build_object(
    'date', (coalesce("clockIn", "previousClockIn") AT TIME ZONE "timeZone")::date)
  FROM attendance_corrections AS correction JOIN workspaces ON workspaces.id = correction."workspaceId"
  WHERE correction.id = "recordId";
