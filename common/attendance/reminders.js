import { addDays, dateIn, MINUTE, ms } from '../time.js';
import { dayOf, daysOf } from './days.js';
import { openEntryAt } from './entries.js';

const BEFORE_START = 5 * MINUTE;
// Outlasts a long holiday. At one a day, it is well within the 64 notifications that iOS keeps waiting.
const DAYS_AHEAD = 28;

function toClockIn({ shift, entries }, now) {
  if (!shift || ms(shift.endsAt) <= ms(now)) return [];
  const at = ms(shift.startsAt) - BEFORE_START;
  // A call-out or a stray tap that is over by then still leaves the shift to clock in for.
  const done = entries.some((entry) => ms(entry.clockOut ?? entry.deadline) > at);
  return done ? [] : [{ kind: 'start', at, about: ms(shift.startsAt) }];
}

function toClockOut(entry, { shift }) {
  const runsIntoShift =
    shift && ms(entry.clockIn) < ms(shift.endsAt) && ms(shift.endsAt) < ms(entry.deadline);
  // Whatever becomes of the shift, the entry's own end comes in time for its deadline.
  const at = ms(runsIntoShift ? shift.endsAt : entry.scheduledEnd);
  return runsIntoShift ? { kind: 'end', at, about: at } : { kind: 'stillIn', at, about: ms(entry.clockIn) };
}

/**
 * The punches that a member has yet to make, soonest first. Each is reminded of `at` an instant, which may
 * have passed, and is `about` another: the shift's `start`, its `end`, or the clock-in of someone `stillIn`.
 */
export function remindersOf(sheet, zone, now) {
  const today = dateIn(now, zone);
  const days = daysOf(sheet, { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) }, zone, now);
  const reminders = days.flatMap((day) => toClockIn(day, now));
  const open = openEntryAt(sheet.entries, now);
  if (open) reminders.push(toClockOut(open, dayOf(sheet, open.date, zone, now)));
  return reminders.sort((a, b) => a.at - b.at);
}
