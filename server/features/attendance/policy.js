import { addDays } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { definePolicy } from '../../core/access/policy.js';
import { allOf } from '../../core/database/lists.js';
import { Entry } from './models.js';

export const entries = definePolicy({ model: Entry, module: 'attendance', owners: ['memberId'] });

export const overdue = () => ({ status: 'open', deadline: { [Op.lte]: new Date() } });

/** What `statusAt` says of one entry, as a condition. */
export function withStatus(status) {
  if (status === 'missed') return { [Op.or]: [{ status }, overdue()] };
  return status === 'open' ? { status, deadline: { [Op.gt]: new Date() } } : { status };
}

// A clock-in lies within two days of its entry's date in any zone, so the index on it serves dates too.
export const datedWithin = ({ from, to }) =>
  allOf(
    from && { date: { [Op.gte]: from }, clockIn: { [Op.gte]: new Date(addDays(from, -1)) } },
    to && { date: { [Op.lte]: to }, clockIn: { [Op.lt]: new Date(addDays(to, 3)) } },
  );

/** Entries that hold any time from `start` to `end`. A missed or absent one holds only its clock-in. */
export const touching = (start, end) => ({
  clockIn: { [Op.lt]: end },
  [Op.or]: [
    { clockIn: { [Op.gte]: start } },
    { clockOut: { [Op.gt]: start } },
    allOf(withStatus('open'), { deadline: { [Op.gt]: start } }),
  ],
});
