import {
  afterClockOut,
  isClockOff,
  isSettled,
  overtakenUntil,
  punchTime,
  STILL_OPEN,
} from '@cadran/common/attendance/entries.js';
import { ms } from '@cadran/common/time.js';
import { batched } from '../../core/database/batches.js';
import { transact } from '../../core/database/connection.js';
import { allOf } from '../../core/database/lists.js';
import { findRepeat, indexBy, insertAll, newRecord, update } from '../../core/database/records.js';
import { conflict } from '../../core/errors.js';
import { takeBackMissed } from './missed.js';
import { Entry } from './models.js';
import { markMissed, placeAll } from './placing.js';
import { announcePunch, entries, ofMembers, touching } from './policy.js';
import { attendanceAuthority, presentEntry } from './reading.js';

const place = batched(placeAll);
const placed = ({ id, workspace }, start) =>
  place({ memberId: id, clockIn: start, zone: workspace.timeZone });

// Simultaneous inserts deadlock on the exclusion constraint, unless they give way and go in the same order.
const insertIfFree = batched(async (rows) => {
  const ordered = rows.toSorted((a, b) => (a.memberId < b.memberId ? -1 : 1));
  const storedFor = indexBy(await insertAll(Entry, ordered, { ignoreDuplicates: true }), 'memberId');
  return rows.map((row) => storedFor(row.memberId).find(({ id }) => id === row.id));
});

const store = async (viewer, entry) => (await insertIfFree(entry)) ?? reconsider(viewer, entry);

/** Finds out why a clock-in was turned away, and stores it after all where that is right. */
async function reconsider(viewer, entry) {
  await markMissed({ memberId: viewer.id });
  const others = await entries.all(viewer, {
    where: allOf(
      { memberId: viewer.id, status: ['open', 'closed'] },
      touching(entry.clockIn, entry.deadline),
    ),
  });
  const start = overtakenUntil(entry, others);
  if (start) return store(viewer, { ...entry, ...(await placed(viewer, start)) });

  const obstacle = others.find(
    (other) =>
      !entry.clockInOffline ||
      ms(other.clockIn) <= ms(entry.clockIn) ||
      (other.status === 'open' && other.date === entry.date),
  );
  // A punch that was held up while later ones arrived can't be the open entry. Its clock-out may yet close it.
  const stored =
    !obstacle && (await insertIfFree({ ...entry, status: others.length > 0 ? 'missed' : 'open' }));
  if (stored) return stored;

  // Asked last, since a twin of this request may have been stored at any point above.
  const repeat = await findRepeat(Entry, viewer, entry.id);
  if (repeat?.memberId === viewer.id) return repeat;
  if (repeat) throw conflict('id_taken');
  throw conflict(obstacle?.status === 'closed' ? 'entry_overlap' : 'already_clocked_in');
}

export async function clockIn(viewer, punch) {
  const record = newRecord(viewer, punch.id);
  const arrivedAt = record.createdAt;
  const entry = {
    ...record,
    ...(await placed(viewer, punchTime(punch, arrivedAt))),
    ...STILL_OPEN,
    memberId: viewer.id,
    lat: punch.lat,
    lng: punch.lng,
    clockInOffline: Boolean(punch.offline),
    clockInDeviceTime: punch.deviceTime,
    clockInReceivedAt: arrivedAt,
    clockSkewed: isClockOff(punch, arrivedAt),
  };
  const stored = await store(viewer, entry);
  announcePunch('clock-in', stored);
  return presentEntry(await attendanceAuthority(viewer), stored);
}

/** Whether the entry already has all that this clock-out could tell it. */
function hasHeard(entry, punch, outcome) {
  if (!entry.clockOutReceivedAt || entry.status === 'open') return false;
  const samePunch = punch.deviceTime && ms(punch.deviceTime) === ms(entry.clockOutDeviceTime);
  return samePunch || !punch.offline || (entry.status === 'missed' && outcome.status === 'missed');
}

export async function clockOut(viewer, punch) {
  const arrivedAt = new Date();
  if (punch.offline) await markMissed({ memberId: viewer.id });
  const stored = await transact(async (transaction) => {
    const entry = await entries.find(viewer, punch.entryId, { only: ofMembers(viewer.id), transaction });
    const outcome = afterClockOut(entry, punchTime(punch, arrivedAt));
    if (hasHeard(entry, punch, outcome)) return entry;
    if (isSettled(entry)) {
      throw conflict(entry.reviewedById ? 'entry_reviewed' : 'already_clocked_out');
    }

    const trace = {
      clockOutOffline: Boolean(punch.offline),
      clockOutDeviceTime: punch.deviceTime ?? null,
      clockOutReceivedAt: arrivedAt,
      clockSkewed: entry.clockSkewed || isClockOff(punch, arrivedAt),
    };
    if (outcome.status === 'closed') await takeBackMissed(entry, transaction);
    announcePunch('clock-out', entry, transaction);
    return update(Entry, entry, { ...outcome, ...trace }, transaction);
  });
  return presentEntry(await attendanceAuthority(viewer), stored);
}
