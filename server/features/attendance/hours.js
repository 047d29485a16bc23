// Hours that an approver sets. Reviews, added entries and approved corrections all end in `setHours`.
import { closedAt, isSettled, NO_HOURS, statusAt, STILL_OPEN } from '@cadran/common/attendance/entries.js';
import { holds } from '@cadran/common/attendance/shifts.js';
import { ms } from '@cadran/common/time.js';
import { transact } from '../../core/database/connection.js';
import { allOf } from '../../core/database/lists.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { conflict, invalid } from '../../core/errors.js';
import { difference } from '../audit/service.js';
import { peopleIn } from '../members/people.js';
import { settleMissed, takeBackMissed } from './missed.js';
import { Correction, Entry } from './models.js';
import { placeFor, takeHoursTurn } from './placing.js';
import { entries, touching } from './policy.js';
import { attendanceAuthority, presentEntry } from './reading.js';

const people = peopleIn('attendance');

const AUDITED = ['status', 'clockIn', 'clockOut', 'hours'];
const ABSENT = { status: 'absent', clockOut: null, hours: NO_HOURS };

/** The entry's times with those asked for laid over them, if that makes sense. */
export function timesFor(entry, asked) {
  for (const field of ['clockIn', 'clockOut']) {
    if (asked[field] && ms(asked[field]) > Date.now()) throw invalid(field, 'invalid.future');
  }
  const clockIn = asked.clockIn ?? entry.clockIn;
  const clockOut = asked.clockOut ?? entry?.clockOut;
  if (clockOut && !asked.absent && ms(clockOut) <= ms(clockIn))
    throw invalid('clockOut', 'invalid.endBeforeStart');
  return { clockIn, clockOut };
}

/** An entry keeps the schedule that it was made under, for as long as its clock-in fits it. */
function keepsItsPlace(entry, clockIn) {
  const schedule = { startsAt: entry.scheduledStart, endsAt: entry.scheduledEnd };
  return ms(entry.clockIn) === ms(clockIn) || (entry.scheduledStart && holds(schedule, clockIn));
}

async function remove(authority, entry, transaction) {
  const { id, memberId } = entry;
  const awaited = await Correction.count({ where: { entryId: id, status: 'pending' }, transaction });
  if (awaited > 0) throw conflict('correction_pending');
  await Entry.destroy({ where: { id }, transaction });
  await takeBackMissed(entry, transaction);
  await authority.log(
    { action: 'entry.deleted', recordId: id, memberId, details: { before: pick(entry, AUDITED) } },
    transaction,
  );
  entries.announce(entry, transaction);
}

/**
 * The constraint on overlaps leaves out missed entries, which have no end. One that starts with these hours is
 * the same punch, and they take its place. Any other is for the approver to settle first.
 */
async function absorbMissed(authority, { memberId, clockIn, clockOut }, transaction) {
  const where = allOf({ memberId, status: 'missed' }, touching(clockIn, clockOut));
  for (const missed of await entries.all(authority.viewer, { where, transaction })) {
    if (missed.clockIn !== clockIn) throw conflict('entry_overlap');
    await remove(authority, missed, transaction);
  }
}

/**
 * Sets an entry's hours and logs it, once `takeHoursTurn` has run.
 * An `entry` that is only a `newRecord` with a `memberId` is added.
 */
export async function setHours(authority, entry, asked, transaction) {
  const { viewer } = authority;
  const { id, memberId } = entry;
  const isNew = !entry.clockIn;
  authority.demand(memberId);
  const { clockIn, clockOut } = timesFor(entry, asked);

  const changes = {
    ...(keepsItsPlace(entry, clockIn) ? { clockIn } : await placeFor(viewer, memberId, clockIn, transaction)),
    ...(asked.absent ? ABSENT : clockOut ? closedAt({ clockIn }, clockOut) : STILL_OPEN),
    reviewedById: viewer.id,
    reviewedAt: new Date(),
    reason: asked.reason || null,
  };
  changes.status = statusAt({ ...entry, ...changes }, Date.now());
  const stored = isNew
    ? await insert(Entry, { ...entry, ...changes }, { transaction })
    : await update(Entry, entry, changes, transaction);
  if (stored.clockOut) await absorbMissed(authority, stored, transaction);

  const details = {
    date: stored.date,
    ...difference(entry, stored, AUDITED),
    reason: stored.reason,
  };
  await Promise.all([
    stored.status !== 'missed' && settleMissed(stored, transaction),
    authority.log(
      { action: isNew ? 'entry.added' : 'entry.reviewed', recordId: id, memberId, details },
      transaction,
    ),
  ]);
  entries.announce(stored, transaction);
  return stored;
}

export async function addEntry(viewer, { id, memberId, ...asked }) {
  const authority = await attendanceAuthority(viewer);
  await people.find(viewer, memberId);
  const entry = await createOnce(Entry, viewer, id, async (record, transaction) => {
    await takeHoursTurn(memberId, transaction);
    return setHours(authority, { ...record, memberId }, asked, transaction);
  });
  if (entry.memberId !== memberId) throw conflict('id_taken');
  return presentEntry(authority, entry);
}

async function withEntry(authority, id, work) {
  const { memberId } = await entries.find(authority.viewer, id, { attributes: ['memberId'] });
  authority.demand(memberId);
  return transact(async (transaction) => {
    await takeHoursTurn(memberId, transaction);
    return work(await entries.find(authority.viewer, id, { transaction }), transaction);
  });
}

/** With `awaitingReview`, an entry that has been settled meanwhile is refused, not overwritten. */
export async function changeEntry(viewer, id, asked, { awaitingReview = false } = {}) {
  const authority = await attendanceAuthority(viewer);
  const stored = await withEntry(authority, id, (entry, transaction) => {
    if (awaitingReview && isSettled(entry)) throw conflict('entry_settled');
    return setHours(authority, entry, asked, transaction);
  });
  return presentEntry(authority, stored);
}

export async function deleteEntry(viewer, id) {
  const authority = await attendanceAuthority(viewer);
  await withEntry(authority, id, (entry, transaction) => remove(authority, entry, transaction));
}
