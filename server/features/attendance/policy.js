import { statusAt } from '@cadran/common/attendance/entries.js';
import { addDays } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import sql, { raw } from 'sql-template-tag';
import { definePolicy } from '../../core/access/policy.js';
import { quoted } from '../../core/database/connection.js';
import { allOf } from '../../core/database/lists.js';
import { columnsOf } from '../../core/database/records.js';
import { every, isAmong, rowsOf, unseen } from '../../core/database/statements.js';
import { publish } from '../../core/events/publish.js';
import { Entry, HourTally } from './models.js';

export const entries = definePolicy({ model: Entry, module: 'attendance', owners: ['memberId'] });
export const tallies = definePolicy({ model: HourTally, module: 'attendance', owners: ['memberId'] });

/** A punch that is made in time is no reason to fetch Home again, and its event lets the app know. */
export function announcePunch(kind, entry, transaction) {
  const { workspaceId, id, memberId } = entry;
  const more = statusAt(entry, Date.now()) === 'open' ? { punch: kind, memberId } : undefined;
  publish({ workspaceId, module: entries.module, id, ownerIds: [memberId], more }, transaction);
}

export const overdue = () => ({ status: 'open', deadline: { [Op.lte]: new Date() } });

/** What `statusAt` says of one entry, as a condition. */
export function withStatus(status) {
  if (status === 'missed') return { [Op.or]: [{ status }, overdue()] };
  return status === 'open' ? { status, deadline: { [Op.gt]: new Date() } } : { status };
}

// A clock-in lies within two days of its entry's date in any zone, so the index on it serves dates too.
const earliestOn = (date) => new Date(addDays(date, -1));
const latestOn = (date) => new Date(addDays(date, 3));

export const datedWithin = ({ from, to }) =>
  allOf(
    from && { date: { [Op.gte]: from }, clockIn: { [Op.gte]: earliestOn(from) } },
    to && { date: { [Op.lte]: to }, clockIn: { [Op.lt]: latestOn(to) } },
  );

export const ofMembers = (...ids) => isAmong(sql`"memberId"`, ids.flat());

/** These members' entries from one date on, and up to another if given. Home reads them, so it is prepared. */
export const entriesOver = (viewer, memberId, { from, to }, attributes) =>
  rowsOf(sql`SELECT ${raw(attributes ? quoted(attributes) : columnsOf(Entry))} FROM attendance_entries AS entry
    WHERE ${every(
      entries.shows(viewer, 'entry'),
      ofMembers(memberId),
      sql`date >= ${unseen(from, 'date')} AND "clockIn" >= ${unseen(earliestOn(from), 'timestamptz')}`,
      to && sql`date <= ${unseen(to, 'date')} AND "clockIn" < ${unseen(latestOn(to), 'timestamptz')}`,
    )}`);

/** Entries that hold any time from `start` to `end`. A missed or absent one holds only its clock-in. */
export const touching = (start, end) => ({
  clockIn: { [Op.lt]: end },
  [Op.or]: [
    { clockIn: { [Op.gte]: start } },
    { clockOut: { [Op.gt]: start } },
    allOf(withStatus('open'), { deadline: { [Op.gt]: start } }),
  ],
});
