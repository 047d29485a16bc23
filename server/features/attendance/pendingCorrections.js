// An entry and a correction that waits on it, each as whoever decides on the other needs to see it.
import { isCorrectedBy } from '@cadran/common/attendance/entries.js';
import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';

const columnOf = (rows, column) => rows.map((row) => row[column]);

/** Gives a function from one of these entries to the id of its pending correction, or null. */
export async function correctionsOf(entries) {
  if (entries.length === 0) return () => null;
  const pending =
    await rowsOf(sql`SELECT id, "memberId", "entryId", "previousClockIn" FROM attendance_corrections
    WHERE "memberId" = ANY(${columnOf(entries, 'memberId')}) AND status = 'pending' ORDER BY "createdAt"`);
  return (entry) => pending.find((correction) => isCorrectedBy(entry, correction))?.id ?? null;
}

/** An approval replaces the times that the entry has by then, which a review or a late punch may have changed. */
export async function withPresentTimes(viewer, corrections) {
  const pending = corrections.filter(
    ({ status, previousClockIn }) => status === 'pending' && previousClockIn,
  );
  if (pending.length === 0) return () => null;
  const entries = await rowsOf(sql`SELECT entry.id, entry."memberId", entry."clockIn", entry."clockOut"
    FROM attendance_corrections AS asked JOIN attendance_entries AS entry ON entry.id = coalesce(asked."entryId",
      (SELECT id FROM attendance_entries WHERE "memberId" = asked."memberId" AND "clockIn" = asked."previousClockIn" LIMIT 1))
    WHERE asked.id = ANY(${columnOf(pending, 'id')})`);
  return (correction) => {
    const entry = pending.includes(correction) && entries.find((each) => isCorrectedBy(each, correction));
    return entry ? { previousClockIn: entry.clockIn, previousClockOut: entry.clockOut } : null;
  };
}
