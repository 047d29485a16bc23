import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zonesInUse } from '@cadran/common/zones.js';
import { CITIES } from '../../src/i18n/cities.js';
import { formatsFor } from '../../src/i18n/formats.js';
import { translators } from '../../src/i18n/index.js';
import { instantsOf, valuesOf } from '../../src/screens/attendance/hoursValues.js';
import { readTime } from '../../src/utils/typedTime.js';

process.env.TZ = 'America/Toronto';

const PARIS = 'Europe/Paris';
const [en, fr] = ['en', 'fr'].map((language) => formatsFor(language, { timeZone: PARIS, firstWeekday: 1 }));
const plain = (text) => text.replace(/\s/g, ' ');

test("dates and times are the workspace's, in each language's own way", () => {
  assert.deepEqual(
    [en.longDay('2021-03-01'), fr.longDay('2021-03-01')],
    ['Monday 1 March 2021', 'Lundi 1er mars 2021'],
  );
  assert.equal(plain(fr.moment('2021-02-01T23:30:00Z')), '2 févr. 2021 à 00:30');
  assert.equal(plain(en.span('2021-03-01T17:30:00Z', '2021-03-02T06:10:00Z')), '18:30 – 07:10 (+1 d)');
});

test('a range over two years names both', (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2028-01-10T12:00:00Z') });
  assert.equal(en.dates('2027-12-29', '2028-01-04'), '29 Dec 2027 – 4 Jan 2028');
  assert.equal(fr.dates('2028-12-29', '2029-01-01'), '29 déc. 2028 – 1er janv. 2029');
  assert.equal(en.dates('2028-01-03', '2028-01-09'), '3 Jan – 9 Jan');
  assert.equal(en.dates('2027-12-20', '2027-12-26'), '20 Dec – 26 Dec 2027');
  assert.equal(en.days('2027-12-29', '2028-01-04'), 'Wed 29 Dec 2027 – Tue 4 Jan 2028');
});

test('numbers and plurals follow the language', () => {
  assert.deepEqual([en.hours('1234.50'), fr.hours('1234.50')].map(plain), ['1,234.50 h', '1 234,50 h']);
  const absences = (language) =>
    [0, 1, 2].map((count) => translators[language]('attendance.absences', { count }));
  assert.deepEqual(absences('en'), ['Absences', 'Absence', 'Absences']);
  assert.deepEqual(absences('fr'), ['Absence', 'Absence', 'Absences']);
});

test("weekdays are listed from the workspace's first", () => {
  const fromSunday = formatsFor('en', { timeZone: PARIS, firstWeekday: 7 });
  assert.equal(fromSunday.weekdays([1, 2, 3, 4, 7]), 'Sun – Thu');
  assert.equal(fr.weekdays([1, 2, 3, 4, 7]), 'Lun, Mar, Mer, Jeu, Dim');
});

test('a form keeps the exact instant of a time that was not touched, and puts an early end on the next day', () => {
  const times = { clockIn: '2027-03-27T21:00:42.500Z', clockOut: '2027-03-27T22:30:10.000Z' };
  const before = { ...times, date: '2027-03-27' };
  const values = valuesOf(before, PARIS);
  assert.deepEqual(values, { date: '2027-03-27', start: '22:00', end: '23:30' });
  assert.deepEqual(instantsOf(values, PARIS, { before }), times);
  assert.equal(
    instantsOf({ ...values, end: '06:00' }, PARIS, { before }).clockOut,
    '2027-03-28T04:00:00.000Z',
  );
});

test("moving a night entry's start across midnight keeps it in its night", () => {
  const night = {
    date: '2027-03-03',
    scheduledStart: '2027-03-03T21:00:00.000Z',
    scheduledEnd: '2027-03-04T05:00:00.000Z',
  };
  const moved = (clockIn, start) => {
    const before = { ...night, clockIn, clockOut: night.scheduledEnd };
    return Object.values(instantsOf({ ...valuesOf(before, PARIS), start }, PARIS, { before }));
  };
  assert.deepEqual(moved('2027-03-03T22:50:00.000Z', '00:10'), [
    '2027-03-03T23:10:00.000Z',
    night.scheduledEnd,
  ]);
  assert.deepEqual(moved('2027-03-03T23:30:00.000Z', '22:00'), [night.scheduledStart, night.scheduledEnd]);
});

test("hours that start in a night shift's small hours are after its midnight", () => {
  const shifts = [{ start: '22:00', end: '06:00', weekdays: [3], validFrom: '2027-01-01' }];
  assert.deepEqual(instantsOf({ date: '2027-03-03', start: '00:30', end: '06:00' }, PARIS, { shifts }), {
    clockIn: '2027-03-03T23:30:00.000Z',
    clockOut: '2027-03-04T05:00:00.000Z',
  });
});

test('a time is read as people type it, and anything else is no time', () => {
  const typed = {
    830: '08:30',
    2200: '22:00',
    '8:30': '08:30',
    '8 h 30': '08:30',
    '17h': '17:00',
    9: '09:00',
    '5.15 PM': '17:15',
    '12am': '00:00',
  };
  for (const [text, time] of Object.entries(typed)) assert.equal(readTime(text), time);
  for (const text of ['', '24:01', '8:3', '860', '13pm', 'noon']) assert.equal(readTime(text), null);
});

test('a time zone goes by its city, as the language spells it', () => {
  const zones = ['Europe/Brussels', 'America/Argentina/Buenos_Aires', 'UTC'];
  const citiesIn = (language) => zones.map(formatsFor(language, { timeZone: 'UTC', firstWeekday: 1 }).city);
  assert.deepEqual(citiesIn('en'), ['Brussels', 'Buenos Aires', 'UTC']);
  assert.deepEqual(citiesIn('fr'), ['Bruxelles', 'Buenos Aires', 'UTC']);
  const isUnused = (name) => !zonesInUse().some((zone) => zone.endsWith(`/${name}`));
  assert.deepEqual(Object.values(CITIES).flatMap(Object.keys).filter(isUnused), []);
});
