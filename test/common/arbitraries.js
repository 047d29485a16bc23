// Inputs for the property tests, and a reading of the clock that owes nothing to the code under test.
import { fc } from '../support/properties.js';

export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 86_400_000;

/** Asserts a property, on the same inputs at every run. */
export const always = (...property) => fc.assert(fc.property(...property), { numRuns: 500 });

const ZONES = [
  'Europe/Paris',
  'America/Toronto',
  'America/St_Johns', // half an hour off
  'Australia/Lord_Howe', // changes by half an hour
  'Pacific/Chatham', // three quarters off
  'America/Santiago', // skips midnight
  'America/Havana', // repeats midnight
  'America/Nuuk', // skips the day's last hour
  'Africa/Casablanca', // goes back for a month
  'Antarctica/Troll', // changes by two hours
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const clocks = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

/** What a clock in the zone shows, as `YYYY-MM-DD HH:mm`. */
export const wallClock = (time, zone) => clocks.get(zone).format(time);

export const asUtc = (wall) => Date.parse(`${wall.replace(' ', 'T')}Z`);
export const dateAfter = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

// Past years, on which every edition of the time zones agrees.
const NEW_YEAR = Date.UTC(2024, 0, 1);

function clockChanges(zone) {
  const days = Array.from({ length: 730 }, (_, index) => NEW_YEAR + index * DAY);
  return days.filter((day) => wallClock(day, zone).slice(11) !== wallClock(day + DAY, zone).slice(11));
}

const landmarks = ZONES.flatMap((zone) => [NEW_YEAR, ...clockChanges(zone)].map((day) => ({ zone, day })));

/** Every `{ zone, date }` on or beside a clock change or a new year. */
export const awkwardDates = landmarks.flatMap(({ zone, day }) =>
  [0, DAY].map((later) => ({ zone, date: wallClock(day + later, zone).slice(0, 10) })),
);

/** A `{ zone, time }`, most often within a day or so of a clock change. */
export const moment = fc
  .tuple(
    fc.constantFrom(...landmarks),
    fc.oneof(
      { weight: 3, arbitrary: fc.integer({ min: -96, max: 192 }).map((quarters) => quarters * 15 * MINUTE) },
      { weight: 1, arbitrary: fc.integer({ min: -1e7, max: 0 }).map((minutes) => minutes * MINUTE) },
    ),
    fc.constantFrom(-1, 0, 1),
  )
  .map(([{ zone, day }, away, nudge]) => ({ zone, time: day + away + nudge }));

export const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) =>
  new Date(index * 15 * MINUTE).toISOString().slice(11, 16),
);

export const timeOfDay = fc.constantFrom(...QUARTER_HOURS);
export const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
export const dateWithin = (first, days) => fc.nat(days).map((count) => dateAfter(first, count));

export const shift = (start, end, pattern) => ({
  start,
  end,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  validFrom: '2000-01-01',
  validTo: null,
  oneDay: false,
  ...pattern,
});
