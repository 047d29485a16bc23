import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import * as time from '@cadran/common/time.js';
import { fc } from '../support/properties.js';
import {
  always,
  asUtc,
  awkwardDates,
  dateAfter,
  dateWithin,
  DAY,
  HOUR,
  MINUTE,
  moment,
  QUARTER_HOURS,
  timeOfDay,
  wallClock,
} from './arbitraries.js';

const anyDate = dateWithin('2000-01-01', 36_000);
const weekdayNames = new Intl.DateTimeFormat('en', { weekday: 'short', timeZone: 'UTC' });
const WEEKDAY = { Mon: 1, Tue: 2, Wed: 3, Thu: 4, Fri: 5, Sat: 6, Sun: 7 };

// What the clock shows at each quarter of an hour, from the day before each date to the day after.
const watched = awkwardDates.map(({ zone, date }) => {
  const instants = Array.from({ length: 288 }, (_, index) => Date.parse(date) - DAY + index * 15 * MINUTE);
  return { zone, date, ticks: instants.map((instant) => ({ instant, shown: wallClock(instant, zone) })) };
});

function whenClockShows(wall, ticks) {
  const tick = ticks.find(({ shown }) => shown === wall) ?? ticks.findLast(({ shown }) => shown < wall);
  return tick.instant + asUtc(wall) - asUtc(tick.shown);
}

for (const deviceZone of ['UTC', 'America/Toronto', 'Pacific/Kiritimati', 'Australia/Lord_Howe']) {
  describe(`on a device in ${deviceZone}`, () => {
    before(() => {
      process.env.TZ = deviceZone;
      assert.equal(new Intl.DateTimeFormat().resolvedOptions().timeZone, deviceZone);
    });

    test("an instant's date and time are those of a clock in the workspace's zone", () => {
      always(moment, ({ zone, time: instant }) => {
        assert.equal(`${time.dateIn(instant, zone)} ${time.timeIn(instant, zone)}`, wallClock(instant, zone));
      });
    });

    test('a repeated time means the first, and a skipped one moves on with the clocks', () => {
      for (const { zone, date, ticks } of watched) {
        assert.deepEqual(
          QUARTER_HOURS.map((quarter) => time.instantAt(date, quarter, zone).getTime()),
          QUARTER_HOURS.map((quarter) => whenClockShows(`${date} ${quarter}`, ticks)),
          `${date} in ${zone}`,
        );
      }
    });

    test('days are added and counted by the calendar', () => {
      always(anyDate, fc.nat(70), (date, days) => {
        const [year, month, day] = date.split('-').map(Number);
        const later = new Date(Date.UTC(year, month - 1, day + days)).toISOString().slice(0, 10);
        assert.equal(time.addDays(date, days), later);
        assert.equal(time.addDays(later, -days), date);
        assert.equal(time.daysBetween(date, later), days);
        const dates = time.datesBetween(date, later);
        assert.deepEqual([dates[0], dates.at(-1), new Set(dates).size], [date, later, days + 1]);
      });
    });

    test("a week holds its date and runs seven days from the workspace's first weekday", () => {
      always(anyDate, fc.integer({ min: 1, max: 7 }), (date, firstWeekday) => {
        const { from, to } = time.weekOf(date, firstWeekday);
        assert.equal(WEEKDAY[weekdayNames.format(new Date(from))], firstWeekday);
        assert.equal(to, dateAfter(from, 6));
        assert.ok(from <= date && date <= to);
      });
    });
  });
}

test('a span that ends at or before its start runs overnight', () => {
  always(anyDate, timeOfDay, timeOfDay, (date, start, end) => {
    const { startsAt, endsAt } = time.spanOn(date, start, end, 'Asia/Kathmandu');
    assert.equal(wallClock(startsAt, 'Asia/Kathmandu'), `${date} ${start}`);
    assert.equal(wallClock(endsAt, 'Asia/Kathmandu').slice(11), end);
    assert.ok(endsAt > startsAt && endsAt - startsAt <= DAY);
  });
});

test('a night with a clock change is longer or shorter by that change', () => {
  const hoursOf = (date, zone) => {
    const { startsAt, endsAt } = time.spanOn(date, '22:00', '06:00', zone);
    return (endsAt - startsAt) / HOUR;
  };
  assert.equal(hoursOf('2027-03-27', 'Europe/Paris'), 7);
  assert.equal(hoursOf('2027-10-30', 'Europe/Paris'), 9);
  assert.equal(hoursOf('2027-04-03', 'Australia/Lord_Howe'), 8.5);
  assert.equal(hoursOf('2027-10-02', 'Australia/Lord_Howe'), 7.5);
});

test('a span that starts in a skipped hour does not end before it starts', () => {
  const { startsAt, endsAt } = time.spanOn('2027-03-28', '02:30', '03:00', 'Europe/Paris');
  assert.deepEqual([startsAt, endsAt].map(time.iso), [
    '2027-03-28T01:30:00.000Z',
    '2027-03-28T01:30:00.000Z',
  ]);
});

test('a zone follows its latest rules, however old the engine is', () => {
  // British Columbia stopped putting its clocks back in 2026.
  assert.equal(time.timeIn('2027-01-15T16:00:00Z', 'America/Vancouver'), '09:00');
});
