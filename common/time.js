// Dates are `YYYY-MM-DD`, times `HH:mm`, and instants anything that `new Date` takes.
// Nothing here reads the time zone of the device that it runs on.
import moment from 'moment-timezone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const ms = (instant) => (typeof instant === 'number' ? instant : new Date(instant).getTime());
export const iso = (instant) => new Date(instant).toISOString();

export const isDate = (text) =>
  /^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;

export const addDays = (date, days) => iso(ms(date) + days * DAY).slice(0, 10);
export const daysBetween = (from, to) => (ms(to) - ms(from)) / DAY;
export const minutesBetween = (start, end) => Math.round((ms(end) - ms(start)) / MINUTE);
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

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

// Zones come from this package and not from Intl, whose edition differs between Node, browsers and phones.
const zones = {};
const offsetAt = (zone, time) => -(zones[zone] ??= moment.tz.zone(zone)).utcOffset(time) * MINUTE;

/** The zones that countries use, without their older names. */
export const zonesInUse = () => [
  ...new Set(moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code))),
  'UTC',
];

/** A zone's name as it is properly written, or nothing if there is no such zone. */
export const zoneNamed = (name) =>
  moment.tz.names().find((zone) => zone.toLowerCase() === name.toLowerCase());

const wallClock = (instant, zone) => iso(ms(instant) + offsetAt(zone, ms(instant)));

export const dateIn = (instant, zone) => wallClock(instant, zone).slice(0, 10);
export const timeIn = (instant, zone) => wallClock(instant, zone).slice(11, 16);

/** A time that a clock change skips moves forward with the clocks; one that it repeats means the first. */
export function instantAt(date, time, zone) {
  const wall = ms(`${date}T${time}:00Z`);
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
