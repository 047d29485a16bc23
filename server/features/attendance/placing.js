import { placeEntry } from '@cadran/common/attendance/entries.js';
import { addDays, dateIn } from '@cadran/common/time.js';
import { takeTurn } from '../../core/database/connection.js';
import { indexBy, updateAll } from '../../core/database/records.js';
import { shiftsOf } from '../shifts/schedule.js';
import { Entry } from './models.js';
import { entries, overdue } from './policy.js';

/** For each `{ memberId, clockIn, zone }`, the date, schedule and deadline of an entry that starts then. */
export async function placeAll(arrivals, transaction) {
  const [earliest] = arrivals.map(({ clockIn, zone }) => dateIn(clockIn, zone)).sort();
  const memberIds = arrivals.map(({ memberId }) => memberId);
  const shiftsFor = indexBy(
    await shiftsOf(memberIds, { from: addDays(earliest, -1) }, transaction),
    'memberId',
  );
  return arrivals.map(({ memberId, clockIn, zone }) => placeEntry(clockIn, shiftsFor(memberId), zone));
}

export const placeFor = async ({ workspace }, memberId, clockIn, transaction) =>
  (await placeAll([{ memberId, clockIn, zone: workspace.timeZone }], transaction))[0];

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
