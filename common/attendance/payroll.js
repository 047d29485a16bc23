import { costOf, daysIn, LEAVE_TYPES } from '../leave/days.js';
import { ms } from '../time.js';
import { beganBeforeJoining, daysOf } from './days.js';
import { hoursBetween, isCorrectedBy, placeEntry, statusAt, totalHours } from './entries.js';
import { stillToWork } from './timeOff.js';

/** What was to be worked on a day. Where its shift is gone, as on a leaver's last, an entry still has it. */
function dueOn(day, zone) {
  const kept = day.entries.find(({ scheduledStart }) => scheduledStart);
  if (day.shift || !kept) return day.shift;
  return stillToWork({ startsAt: kept.scheduledStart, endsAt: kept.scheduledEnd }, day, zone);
}

const scheduledDays = (days, sheet, zone) =>
  days
    .map((day) => ({ ...day, shift: dueOn(day, zone) }))
    .filter(({ shift, entries }) => shift && (entries.length > 0 || !beganBeforeJoining(shift, sheet)));

const hoursFrom = (days, instant) =>
  totalHours(
    days.map(({ shift }) => ({
      hours: hoursBetween(Math.max(ms(shift.startsAt), ms(instant)), shift.endsAt),
    })),
  );

function absencesIn(days, now) {
  // Someone who hasn't come may yet, until the shift ends.
  const isSure = ({ entries, shift }) =>
    entries.some(({ status }) => status === 'absent') || ms(shift.endsAt) <= ms(now);
  const absent = days.filter((day) => day.state === 'absent' && isSure(day));
  return daysIn(absent.map(({ leave }) => ({ days: leave ? 0.5 : 1 })));
}

/** For each pending correction of these dates, its entry, or itself if it would add one. */
function contested({ corrections, entries, shifts }, { from, to }, zone) {
  return corrections.flatMap((correction) => {
    const { clockIn } = correction;
    const entry = entries.find((each) => isCorrectedBy(each, correction));
    const date = clockIn && placeEntry(clockIn, shifts, zone).date;
    return entry ?? (date && from <= date && date <= to ? correction : []);
  });
}

/**
 * What payroll needs of one member's sheet over some dates, which here also has their pending `corrections`.
 * Leave that was approved for after the day on which they `left` was never taken.
 */
export function payrollOf(sheet, { from, to, left }, zone, now) {
  const days = daysOf(sheet, { from, to }, zone, now);
  const scheduled = scheduledDays(days, sheet, zone);
  const withStatus = (status) => sheet.entries.filter((entry) => statusAt(entry, now) === status);
  const wasTaken = ({ date }) => from <= date && date <= to && !(left && date > left);
  const taken = (leave) => daysIn(leave.flatMap((each) => costOf(each, sheet.holidays)).filter(wasTaken));
  const ofType = (type) => [type, taken(sheet.leave.filter((each) => each.type === type))];
  return {
    scheduled: hoursFrom(scheduled, 0),
    toCome: hoursFrom(scheduled, now),
    worked: totalHours(days),
    absences: absencesIn(scheduled, now),
    leave: taken(sheet.leave),
    leaveByType: Object.fromEntries(LEAVE_TYPES.map(ofType)),
    unreviewed: new Set([...withStatus('missed'), ...contested(sheet, { from, to }, zone)]).size,
    open: withStatus('open').length,
  };
}
