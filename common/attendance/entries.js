import Big from 'big.js';
import { dateIn, HOUR, MINUTE, ms } from '../time.js';
import { scheduleAround } from './shifts.js';

const UNSCHEDULED_DAY = 12 * HOUR;
const CLOCK_OUT_GRACE = 4 * HOUR;
const CLOCK_TOLERANCE = 2 * MINUTE;

export const ENTRY_STATUSES = ['open', 'closed', 'missed', 'absent'];
export const NO_HOURS = '0.00';

export const hoursBetween = (start, end) =>
  Big(Math.max(0, ms(end) - ms(start)))
    .div(HOUR)
    .toFixed(2, Big.roundHalfUp);

export const totalHours = (entries) => entries.reduce((sum, { hours }) => sum.plus(hours), Big(0)).toFixed(2);

/** An entry is missed from its deadline on, whatever was last stored. */
export const statusAt = (entry, now) =>
  entry.status === 'open' && ms(entry.deadline) <= ms(now) ? 'missed' : entry.status;

export const isSettled = ({ status }) => status === 'closed' || status === 'absent';

export const openEntryAt = (entries, now) => entries.find((entry) => statusAt(entry, now) === 'open') ?? null;

/** The day and the deadline of an entry that starts at `clockIn`. The entry keeps them. */
export function placeEntry(clockIn, shifts, zone) {
  const scheduled = scheduleAround(shifts, clockIn, zone);
  const scheduledEnd = scheduled?.endsAt ?? new Date(ms(clockIn) + UNSCHEDULED_DAY);
  return {
    clockIn: new Date(clockIn),
    date: scheduled?.date ?? dateIn(clockIn, zone),
    scheduledStart: scheduled?.startsAt ?? null,
    scheduledEnd,
    deadline: new Date(ms(scheduledEnd) + CLOCK_OUT_GRACE),
  };
}

export const STILL_OPEN = { status: 'open', clockOut: null, hours: NO_HOURS };

export const closedAt = (entry, clockOut) => ({
  status: 'closed',
  clockOut: new Date(clockOut),
  hours: hoursBetween(entry.clockIn, clockOut),
});

/** What a clock-out changes: before the deadline it closes the entry, after it it is a suggestion. */
export function afterClockOut(entry, punchedAt) {
  const { clockIn, clockInDeviceTime } = entry;
  // A slow device's time can fall before a clock-in that took the server's. It still knows how long it was.
  const lags = ms(punchedAt) < ms(clockIn) && clockInDeviceTime;
  const time = lags ? ms(clockIn) + ms(punchedAt) - ms(clockInDeviceTime) : ms(punchedAt);
  return time < ms(entry.deadline)
    ? closedAt(entry, time)
    : { status: 'missed', suggestedClockOut: new Date(time) };
}

/**
 * What changes in an entry when the hours that its member had asked for are approved afterwards, and give it this
 * `place`. Null if they came for their former hours. `next` is their following entry, if any.
 */
export function rescheduled(entry, place, next, now) {
  const offBy = ({ scheduledStart }) =>
    scheduledStart ? Math.abs(ms(scheduledStart) - ms(entry.clockIn)) : Infinity;
  if (!place.scheduledStart || offBy(place) > offBy(entry)) return null;
  // Hours that end sooner must not make a miss of someone who is still at work.
  const moved = { ...place, deadline: new Date(Math.max(ms(place.deadline), ms(entry.deadline))) };
  if (isSettled(entry)) return moved;
  const end = entry.suggestedClockOut;
  const isFree = !next || ms(end ?? moved.deadline) <= ms(next.clockIn);
  if (!isFree || ms(end ?? now) >= ms(moved.deadline)) return { ...moved, status: 'missed' };
  return { ...moved, ...(end ? closedAt(entry, end) : STILL_OPEN), suggestedClockOut: null };
}

/** A correction that names no entry is about the one that it would widen. */
export const isCorrectedBy = (entry, { memberId, entryId, previousClockIn }) =>
  entryId ? entry.id === entryId : entry.memberId === memberId && entry.clockIn === previousClockIn;

/** When a punch counts: by the server's clock if online, else by the device's, but never in the future. */
export const punchTime = ({ offline, deviceTime }, arrivedAt) =>
  new Date(offline ? Math.min(ms(deviceTime), ms(arrivedAt)) : arrivedAt);

/**
 * A clock-out that took the server's time can fall a moment after a clock-in that was tapped later, and kept the
 * device's. Gives the end of the last such entry among `others`, from which the clock-in then counts.
 */
export function overtakenUntil({ clockIn, clockInDeviceTime }, others) {
  const ends = others
    .filter(({ clockOut, clockOutDeviceTime }) => clockOut && clockOutDeviceTime && clockInDeviceTime)
    .filter(({ clockOutDeviceTime }) => ms(clockOutDeviceTime) <= ms(clockInDeviceTime))
    .map(({ clockOut }) => ms(clockOut))
    .filter((end) => end > ms(clockIn) && end - ms(clockIn) <= CLOCK_TOLERANCE);
  return ends.length > 0 ? new Date(Math.max(...ends)) : null;
}

export const isClockOff = ({ sentAt }, arrivedAt) =>
  Boolean(sentAt) && Math.abs(ms(sentAt) - ms(arrivedAt)) > CLOCK_TOLERANCE;
