import { statusAt } from '@cadran/common/attendance/entries.js';
import { dateIn, HOUR, ms } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { allOf } from '../../core/database/lists.js';
import { newRecord } from '../../core/database/records.js';
import { conflict } from '../../core/errors.js';
import { id, instant } from '../../core/http/replies.js';
import { defineRequestType } from '../approvals/types.js';
import { setHours, timesFor } from './hours.js';
import { Correction } from './models.js';
import { withPresentTimes } from './pendingCorrections.js';
import { placeFor, takeHoursTurn } from './placing.js';
import { entries, ofMembers, touching, withStatus } from './policy.js';

// People round their arrival: one at 09:00 is the one that they punched at 08:55 and never closed.
const missedJustBefore = (start) =>
  allOf(withStatus('missed'), { clockIn: { [Op.between]: [new Date(ms(start) - HOUR), new Date(start)] } });

/** The entry that times without an `entryId` fall on. A lone clock-in runs up to the first that it meets. */
async function entryUnder(viewer, { memberId, clockIn, clockOut }, transaction) {
  const end = clockOut ?? (await placeFor(viewer, memberId, clockIn, transaction)).scheduledEnd;
  const where = allOf(
    { memberId },
    { [Op.or]: [touching(new Date(clockIn), new Date(end)), missedJustBefore(clockIn)] },
  );
  const found = await entries.all(viewer, { where, order: ['clockIn'], transaction });
  const [first, second] = found.filter((entry) => !clockOut || statusAt(entry, Date.now()) !== 'missed');
  if (second && clockOut) throw conflict('entry_overlap');
  return (first ?? found[0])?.id;
}

/** Times that name no entry report work that is missing. So they widen the entry under them, and never cut it. */
function widening(entry, asked) {
  const clockIn = ms(asked.clockIn) < ms(entry.clockIn) ? asked.clockIn : null;
  // Hours that mostly come before an entry with no end lead up to it. Hours that mostly lie in it give its end.
  const from = ms(entry.clockIn);
  const mostlyWithin = asked.clockOut && ms(asked.clockOut) - from > from - ms(asked.clockIn);
  const endsLater = entry.clockOut ? asked.clockOut && ms(asked.clockOut) > ms(entry.clockOut) : mostlyWithin;
  if (!clockIn && !endsLater) throw conflict('already_recorded');
  return { clockIn, clockOut: endsLater ? asked.clockOut : null };
}

/** The entry that a correction is about, if any yet, and the correction's columns as things stand now. */
async function resolve(viewer, correction, transaction) {
  const entryId = correction.entryId ?? (await entryUnder(viewer, correction, transaction));
  const only = ofMembers(correction.memberId);
  const entry = entryId && (await entries.find(viewer, entryId, { only, transaction }));
  const { clockIn, clockOut } = entry && !correction.entryId ? widening(entry, correction) : correction;
  const previous = { previousClockIn: entry?.clockIn, previousClockOut: entry?.clockOut };
  return { entry, columns: { entryId, clockIn, clockOut, ...previous } };
}

/** Whether these hours fall on an entry that is about to end before them, as when a day is split around a break. */
async function followsAnother(viewer, correction, transaction) {
  const entryId = !correction.entryId && (await entryUnder(viewer, correction, transaction));
  const where = { entryId, status: 'pending', clockOut: { [Op.lte]: correction.clockIn } };
  return Boolean(entryId) && (await Correction.count({ where, transaction })) > 0;
}

async function prepare(viewer, asked, transaction) {
  const correction = { ...asked, memberId: viewer.id };
  const { entry, columns } = (await followsAnother(viewer, correction, transaction))
    ? { columns: asked }
    : await resolve(viewer, correction, transaction);
  timesFor(entry, columns);
  if (asked.entryId) return columns;
  // The entry may grow while the request waits, so the approval looks for it again, and again only widens it.
  return { ...columns, entryId: null, clockIn: columns.clockIn ?? entry.clockIn };
}

async function apply(authority, correction, transaction) {
  await takeHoursTurn(correction.memberId, transaction);
  const { entry, columns } = await resolve(authority.viewer, correction, transaction);
  const target = entry ?? { ...newRecord(authority.viewer), memberId: correction.memberId };
  await setHours(authority, target, { ...columns, reason: correction.reason }, transaction);
  return { ...columns, entryId: target.id };
}

export const corrections = defineRequestType({
  name: 'correction',
  model: Correction,
  module: 'attendance',
  fields: {
    entryId: id.nullable(),
    clockIn: instant.nullable(),
    clockOut: instant.nullable(),
    previousClockIn: instant.nullable(),
    previousClockOut: instant.nullable(),
  },
  prepare,
  apply,
  extend: withPresentTimes,
  params: ({ clockIn, previousClockIn, reason }, { timeZone }) => ({
    date: dateIn(clockIn ?? previousClockIn, timeZone),
    reason,
  }),
});
