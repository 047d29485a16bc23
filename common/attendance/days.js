import { isWeekday } from '../leave/days.js';
import { dateIn, datesBetween, HOUR, MINUTE, ms } from '../time.js';
import { openEntryAt, statusAt, totalHours } from './entries.js';
import { scheduleAround, scheduleOn } from './shifts.js';
import { stillToWork, timeOffOn } from './timeOff.js';

const LATE_AFTER_MINUTES = 5;
const ABSENT_AFTER = 2 * HOUR;
const DAY_LINGERS = 4 * HOUR;

export const DAY_STATES = [
  'working',
  'worked',
  'missed',
  'late',
  'absent',
  'expected',
  'off',
  'leave',
  'holiday',
];

function minutesLate(start, arrival) {
  const minutes = Math.floor((ms(arrival) - ms(start)) / MINUTE);
  return minutes > LATE_AFTER_MINUTES ? minutes : 0;
}

function withEntries({ joinedAt }, { entries, shift, timeOff }, zone, now) {
  const has = (status) => entries.some((entry) => statusAt(entry, now) === status);
  const state = has('open') ? 'working' : has('missed') ? 'missed' : has('closed') ? 'worked' : 'absent';
  const first = entries.find((entry) => entry.scheduledStart && entry.status !== 'absent');
  const due =
    first && stillToWork({ startsAt: first.scheduledStart, endsAt: first.scheduledEnd }, timeOff, zone);
  const cameOnJoining = due && ms(due.startsAt) < ms(joinedAt) && ms(joinedAt) < ms(first.clockIn);
  if (!due || cameOnJoining) return { state, lateMinutes: 0 };
  // A shift that is put right afterwards can excuse a late arrival, and never makes one.
  const start = Math.max(ms(due.startsAt), ms(shift?.startsAt ?? 0));
  return { state, lateMinutes: minutesLate(start, first.clockIn) };
}

/** A short spell outside the shift, as after the previous night's, doesn't stand for coming to it. */
function areBeside(entries, { startsAt, endsAt }) {
  const isOutside = ({ status, scheduledStart, clockIn, clockOut }) =>
    status === 'closed' && !scheduledStart && (ms(clockOut) <= ms(startsAt) || ms(endsAt) <= ms(clockIn));
  return entries.every(isOutside) && totalHours(entries) * HOUR < (ms(endsAt) - ms(startsAt)) / 2;
}

/** Nobody is late for, or absent from, such a shift. */
export const beganBeforeJoining = (shift, { joinedAt }) => ms(shift.startsAt) < ms(joinedAt);

function withoutEntries(sheet, shift, now) {
  if (!shift) return { state: 'off', lateMinutes: 0 };
  if (beganBeforeJoining(shift, sheet))
    return { state: ms(now) < ms(shift.endsAt) ? 'expected' : 'off', lateMinutes: 0 };
  if (ms(now) >= Math.min(ms(shift.startsAt) + ABSENT_AFTER, ms(shift.endsAt))) {
    return { state: 'absent', lateMinutes: 0 };
  }
  const lateMinutes = minutesLate(shift.startsAt, now);
  return { state: lateMinutes ? 'late' : 'expected', lateMinutes };
}

function excuseFor({ holiday, leave }, date, scheduled) {
  if (holiday) return 'holiday';
  return leave && (scheduled || isWeekday(date)) ? 'leave' : null;
}

/** One member's day, from a sheet: their `{ joinedAt, entries, shifts, leave, holidays }`. */
export function dayOf(sheet, date, zone, now) {
  const timeOff = timeOffOn(sheet, date);
  const scheduled = scheduleOn(sheet.shifts, date, zone);
  const shift = stillToWork(scheduled, timeOff, zone);
  const entries = sheet.entries
    .filter((entry) => entry.date === date)
    .sort((a, b) => ms(a.clockIn) - ms(b.clockIn));
  const hasCome =
    entries.length > 0 && !(shift && !beganBeforeJoining(shift, sheet) && areBeside(entries, shift));
  const { state, lateMinutes } = hasCome
    ? withEntries(sheet, { entries, shift, timeOff }, zone, now)
    : withoutEntries(sheet, shift, now);
  const excuse = !shift && ['off', 'absent'].includes(state) && excuseFor(timeOff, date, scheduled);
  return {
    date,
    shift,
    entries,
    hours: totalHours(entries),
    ...timeOff,
    state: excuse || state,
    lateMinutes,
  };
}

export const daysOf = (sheet, { from, to }, zone, now) =>
  datesBetween(from, to).map((date) => dayOf(sheet, date, zone, now));

const justEnded = (entries, now) =>
  entries
    .filter(({ clockOut }) => clockOut && ms(now) - ms(clockOut) < DAY_LINGERS)
    .sort((a, b) => ms(b.clockOut) - ms(a.clockOut))[0];

/** The working day that a member is in. During a night shift, and just after it, that is yesterday. */
export function currentDay(sheet, zone, now) {
  const running =
    openEntryAt(sheet.entries, now) ??
    scheduleAround(sheet.shifts, now, zone) ??
    justEnded(sheet.entries, now);
  return dayOf(sheet, running?.date ?? dateIn(now, zone), zone, now);
}

/** The groups of a manager's view of today. Someone who came late, or has half the day off, is in two. */
export const PRESENCE_GROUPS = {
  in: (day) => day.state === 'working',
  late: (day) => day.lateMinutes > 0,
  absent: (day) => day.state === 'absent',
  out: (day) => ['worked', 'missed', 'expected', 'off', 'holiday'].includes(day.state),
  leave: (day) => day.state === 'leave' || Boolean(day.shift && day.leave),
};
