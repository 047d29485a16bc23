import { costOf, daysIn, LEAVE_TYPES } from '../leave/days.js';
import { daysOf } from './days.js';
import { hoursBetween, statusAt, totalHours } from './entries.js';

/**
 * What payroll needs of one member's sheet over some dates, from the days that their timesheet shows.
 * Leave that was approved for after the day on which they `left` was never taken.
 */
export function payrollOf(sheet, { from, to, left }, zone, now) {
  const days = daysOf(sheet, { from, to }, zone, now);
  const shifts = days.map(({ shift }) => shift).filter(Boolean);
  const wasTaken = ({ date }) => from <= date && date <= to && !(left && date > left);
  const taken = (leave) => daysIn(leave.flatMap((each) => costOf(each, sheet.holidays)).filter(wasTaken));
  const ofType = (type) => [type, taken(sheet.leave.filter((each) => each.type === type))];
  return {
    scheduled: totalHours(shifts.map(({ startsAt, endsAt }) => ({ hours: hoursBetween(startsAt, endsAt) }))),
    worked: totalHours(days),
    absences: days.filter(({ state }) => state === 'absent').length,
    leave: taken(sheet.leave),
    leaveByType: Object.fromEntries(LEAVE_TYPES.map(ofType)),
    unreviewed: days.flatMap(({ entries }) => entries).filter((entry) => statusAt(entry, now) === 'missed')
      .length,
  };
}
