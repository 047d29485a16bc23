import { placeEntry } from '@cadran/common/attendance/entries.js';
import { addDays, dateIn } from '@cadran/common/time.js';
import { takeTurn } from '../../core/database/connection.js';
import { updateAll } from '../../core/database/records.js';
import { shiftsOf } from '../shifts/schedule.js';
import { Entry } from './models.js';
import { entries, overdue } from './policy.js';

/** The date, schedule and deadline of a member's entry that starts at `clockIn`. */
export async function placeFor({ workspace }, memberId, clockIn, transaction) {
  const shifts = await shiftsOf(
    memberId,
    { from: addDays(dateIn(clockIn, workspace.timeZone), -1) },
    transaction,
  );
  return placeEntry(clockIn, shifts, workspace.timeZone);
}

/** Stores as missed the entries that already count as such, which frees the time that they held. */
export async function markMissed(where, transaction) {
  const marked = await updateAll(Entry, { ...where, ...overdue() }, { status: 'missed' }, transaction);
  for (const entry of marked) entries.announce(entry, transaction);
}

/** Changes to a member's hours take turns. Take it before reading or locking an entry, or two can deadlock. */
export async function takeHoursTurn(memberId, transaction) {
  await takeTurn(`hours ${memberId}`, transaction);
  await markMissed({ memberId }, transaction);
}
