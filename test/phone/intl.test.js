// Here the rules run on the polyfills, as on a phone. Those from `outside` run on Node's own Intl.
import '../../src/platform/phone/intl.js';
import * as time from '@cadran/common/time.js';
import { formatsFor } from '../../src/i18n/formats.js';

const { outside } = globalThis;

const ZONES = [
  'UTC',
  'Europe/Paris',
  'Europe/London',
  'Europe/Dublin',
  'America/Toronto',
  'America/St_Johns',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
// Node and the polyfill each carry an edition of the zones, and editions differ on what is to come.
const SETTLED_YEARS = [2000, 2021, 2024];
const CASES = [...ZONES.map((zone) => [zone, SETTLED_YEARS]), ['Europe/Paris', [2027, 2040, 2099]]];
const TIMES = ['00:00', '00:30', '01:00', '01:59', '02:00', '02:30', '03:00', '03:45', '23:30'];

test('the polyfills are in place of the engine’s own', () => {
  expect([Intl.DateTimeFormat.polyfilled, Intl.NumberFormat.polyfilled]).toEqual([true, true]);
  expect(outside.Intl.DateTimeFormat.polyfilled).toBeUndefined();
});

test.each(CASES)('the rules of time agree with the server’s in %s, in %j', (zone, years) => {
  const noonOn = (date) => outside.time.timeIn(`${date}T12:00:00Z`, zone);
  const isAwkward = (date) =>
    date.endsWith('01-01') || noonOn(time.addDays(date, -1)) !== noonOn(time.addDays(date, 1));
  const dates = years
    .flatMap((year) => time.datesBetween(`${year}-01-01`, `${year}-12-31`))
    .filter(isAwkward);

  const resultsOf = ({ spanOn, dateIn, timeIn, iso }) =>
    dates.flatMap((date) =>
      TIMES.map((start) => {
        const { startsAt, endsAt } = spanOn(date, start, '06:00', zone);
        return `${iso(startsAt)} ${iso(endsAt)} ${dateIn(startsAt, zone)} ${timeIn(startsAt - 1, zone)}`;
      }),
    );
  expect(resultsOf(time)).toEqual(resultsOf(outside.time));
});

test('every zone that a workspace can have tells the server’s time', () => {
  const clocksOf = ({ timeIn }) =>
    [...outside.Intl.supportedValuesOf('timeZone')].map(
      (zone) => `${zone} ${timeIn('2021-01-15', zone)} ${timeIn('2021-07-15', zone)}`,
    );
  expect(clocksOf(time)).toEqual(clocksOf(outside.time));
});

test.each([
  ['en', ['0.00 h', '12.67 h', '1,234.50 h']],
  ['fr', ['0,00 h', '12,67 h', '1 234,50 h']],
])('hours are written as in a browser, in %s', (language, expected) => {
  const { hours } = formatsFor(language, { timeZone: 'Europe/Paris', firstWeekday: 1 });
  expect(['0.00', '12.67', '1234.50'].map((value) => hours(value).replace(/\s/g, ' '))).toEqual(expected);
});
