// Dates are `YYYY-MM-DD`, times `HH:mm`, and instants anything that `new Date` takes.
// Nothing here reads the time zone of the device that it runs on.
import { rulesOf } from './zones.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const ms = (instant) => (typeof instant === 'number' ? instant : new Date(instant).getTime());
export const iso = (instant) => new Date(instant).toISOString();

export const isDate = (text) =>
  /^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;

// Reading and writing dates is slow, and a company's timesheets ask for the same few over and over.
function remembering(work) {
  const known = new Map();
  return (key) => {
    if (known.size > 2000) known.clear();
    return known.get(key) ?? known.set(key, work(key)).get(key);
  };
}

const written = remembering((day) => iso(day * DAY).slice(0, 10));
const read = remembering(ms);
const dateAt = (time) => written(Math.floor(time / DAY));

export const addDays = (date, days) => dateAt(read(date) + days * DAY);
export const daysBetween = (from, to) => (ms(to) - ms(from)) / DAY;
export const minutesBetween = (start, end) => Math.round((ms(end) - ms(start)) / MINUTE);
export const weekdayOf = (date) => new Date(read(date)).getUTCDay() || 7;

export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export function weekOf(date, firstWeekday) {
  const from = addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(date) {
  const from = `${date.slice(0, 8)}01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 8)}01`, -1) };
}

const offsetAt = (zone, time) => -rulesOf(zone).utcOffset(time) * MINUTE;

const wallClock = (instant, zone) => ms(instant) + offsetAt(zone, ms(instant));

export const dateIn = (instant, zone) => dateAt(wallClock(instant, zone));
export const timeIn = (instant, zone) => iso(wallClock(instant, zone)).slice(11, 16);

/** A time that a clock change skips moves forward with the clocks; one that it repeats means the first. */
export function instantAt(date, time, zone) {
  const wall = read(date) + read(`1970-01-01T${time}:00Z`);
  const offsets = [offsetAt(zone, wall - DAY), offsetAt(zone, wall + DAY)];
  const offset = offsets.find((candidate) => offsetAt(zone, wall - candidate) === candidate);
  return new Date(wall - (offset ?? offsets[0]));
}

/** The instants between two times of a day. An end at or before the start is on the next day. */
export function spanOn(date, start, end, zone) {
  const startsAt = instantAt(date, start, zone);
  const endsAt = instantAt(end <= start ? addDays(date, 1) : date, end, zone);
  // A start that a clock change skips can move past the end.
  return { startsAt, endsAt: endsAt < startsAt ? startsAt : endsAt };
}

/** When a queued tap was made, by the server's clock: a device whose clock is off still knows how long ago. */
export function tappedAt({ deviceTime, sentAt, offline }, now = Date.now()) {
  if (!deviceTime || !(sentAt || offline)) return iso(now);
  return iso(now - Math.max(0, ms(sentAt ?? now) - ms(deviceTime)));
}
