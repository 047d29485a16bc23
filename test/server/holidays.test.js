import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { giveShift } from '../support/company.js';
import { importAs, previewAs, problemsIn, valuesIn } from '../support/imports.js';
import {
  addHoliday,
  approve,
  askForLeave,
  cancel,
  figuresOf,
  setTotal,
  takeLeave,
} from '../support/leave.js';
import { onMarchFirst } from '../support/march.js';
import { toldTo } from '../support/notifications.js';
import { openSocket } from '../support/socket.js';

const daysOf = async ({ api }, { id }) => (await api.get(`/leave/requests/${id}`)).days;

test('administrators keep the holidays, one a date, and everyone hears of them', async () => {
  const company = await onMarchFirst();
  const { manager, outsider } = company;
  const socket = await openSocket(outsider.api);
  const [may, easter] = [await addHoliday(company, '2027-05-01'), await addHoliday(company, '2027-03-29')];
  await socket.hears('leave', may.id);
  await refused(addHoliday(company, '2027-05-01'), 409, 'date');
  await refused(manager.api.delete(`/holidays/${may.id}`), 403);
  assert.deepEqual(idsOf(await outsider.api.get('/holidays')), [easter.id, may.id]);
  assert.deepEqual(idsOf(await outsider.api.get('/holidays', { from: '2027-04-01' })), [may.id]);
});

test('a holiday that is added within leave gives the day back, and a cancellation only the rest', async () => {
  const company = await onMarchFirst();
  const { admin, report, outsider } = company;
  await takeLeave(company, '2027-03-02');
  const week = await takeLeave(company, '2027-03-08', '2027-03-15');
  const pending = await askForLeave(outsider, '2027-03-09', '2027-03-10');
  await addHoliday(company, '2027-03-10');
  await addHoliday(company, '2027-03-13');

  assert.deepEqual([await daysOf(report, week), await daysOf(outsider, pending)], ['5.00', '1.00']);
  assert.deepEqual(
    [await figuresOf(report), await figuresOf(outsider)],
    [
      [25, 6],
      [25, 0],
    ],
  );
  assert.equal((await toldTo(report)).filter((title) => /public holiday falls/.test(title)).length, 1);
  await cancel(report, week);
  await approve(admin, pending);
  assert.deepEqual(
    [await figuresOf(report), await figuresOf(outsider)],
    [
      [25, 1],
      [25, 1],
    ],
  );
});

test('a holiday that is removed is charged again, unless that would overdraw someone', async () => {
  const company = await onMarchFirst();
  const { admin, report } = company;
  const path = `/holidays/${(await addHoliday(company, '2027-03-10')).id}`;
  await setTotal(company, report, '4');
  const week = await takeLeave(company, '2027-03-08', '2027-03-12');

  assert.match((await refused(admin.api.delete(path), 409, 'holiday_in_use')).message, /^Hélène Roux/);
  await refused(admin.api.patch(path, { date: '2027-03-17' }), 409, 'holiday_in_use');
  await admin.api.patch(path, { date: '2027-03-11' });
  assert.deepEqual([await daysOf(report, week), await figuresOf(report)], ['4.00', [4, 4]]);

  await setTotal(company, report, '5');
  await admin.api.delete(path);
  assert.deepEqual([await daysOf(report, week), await figuresOf(report)], ['5.00', [5, 5]]);
});

test('approved leave and holidays are no absence in the week, and a morning off moves the start', async () => {
  const company = await onMarchFirst();
  const { manager, report } = company;
  await giveShift(company, report, '09:00', '17:00', { weekdays: [1, 2, 3, 4, 5] });
  await takeLeave(company, '2027-03-01');
  await addHoliday(company, '2027-03-02');
  await takeLeave(company, '2027-03-03', '2027-03-03', { half: 'am' });
  await askForLeave(report, '2027-03-04');
  await takeLeave(company, '2027-03-05', '2027-03-08');

  setClock(march(1, '12:00'));
  const { today } = (await report.api.get('/home')).attendance;
  assertHas(today, { state: 'leave', shift: null, leave: { type: 'annual', half: null } });
  assertHas((await manager.api.get('/attendance/presence')).counts, { absent: 0, leave: 1 });

  await work(report, march(3, '13:10'), march(3, '17:00'));
  setClock(march(7, '20:00'));
  const [{ days }] = (await manager.api.get('/attendance/team', { q: 'helene' })).items;
  assert.deepEqual(
    days.map(({ state }) => state),
    ['leave', 'holiday', 'worked', 'absent', 'leave', 'off', 'off'],
  );
  assertHas(days[2], { lateMinutes: 10, shift: { start: '13:00', end: '17:00' } });
});

test("whoever sees a member's attendance but not their leave is not told that they are sick", async () => {
  const company = await onMarchFirst();
  const { admin, manager, report } = company;
  await takeLeave(company, '2027-03-01', '2027-03-01', { type: 'sick' });
  await admin.api.put('/permissions/manager/leave', { scope: 'own' });
  const sheet = await manager.api.get('/attendance/timesheet', {
    memberId: report.id,
    from: '2027-03-01',
    to: '2027-03-07',
  });
  assert.deepEqual(sheet.leave, [{ start: '2027-03-01', end: '2027-03-01', half: null, type: null }]);
  for (const path of ['/attendance/team', '/attendance/presence'])
    assert.doesNotMatch(JSON.stringify(await manager.api.get(path)), /sick/);
});

test('a year is imported at once, and each of its days within leave is given back once', async () => {
  const company = await onMarchFirst();
  const { admin, manager, report } = company;
  await addHoliday(company, '2027-05-06');
  const may = await takeLeave(company, '2027-04-26', '2027-05-18');
  const file = `Date;Jour;Jour férié
1er mai 2027;samedi;Fête du Travail
06/05/2027;jeudi;Ascension
07/05/2027;vendredi;Pont
17/05/2027;lundi;Lundi de Pentecôte`;
  await refused(importAs(manager, 'holidays', file), 403);
  const both = await Promise.all([importAs(admin, 'holidays', file), importAs(admin, 'holidays', file)]);

  assert.deepEqual(both.map(({ created }) => created).sort(), [0, 3]);
  assert.deepEqual(
    (await report.api.get('/holidays')).items.map(({ date }) => date),
    ['2027-05-01', '2027-05-06', '2027-05-07', '2027-05-17'],
  );
  assert.deepEqual([await daysOf(report, may), await figuresOf(report)], ['14.00', [25, 14]]);
  await cancel(report, may);
  assert.deepEqual(await figuresOf(report), [25, 0]);
});

test('an imported date is never guessed', async () => {
  const { admin } = await onMarchFirst();
  const file = 'Name,Date\nA,01/05/2027\nB,25 December\nC,\nD,2027-11-11\nE,11 Nov 2027\nF,25-26 Dec 2027';
  assert.deepEqual(problemsIn(await previewAs(admin, 'holidays', file)), [
    '2 date',
    '3 date',
    '4 date',
    '6 row',
    '7 date',
  ]);
});

test('mar. before a whole date is a Tuesday, and before a span of days it is not', async () => {
  const { admin } = await onMarchFirst();
  const file = 'Nom;Date\nA;Mar 3-4 2029\nB;mar. 1er mai 2029\nC;mar 25/12/2029\nD;Mar 17 2029';
  assert.deepEqual(
    valuesIn(await previewAs(admin, 'holidays', file)).map(({ date }) => date),
    ['Mar 3-4 2029', '2029-05-01', '2029-12-25', '2029-03-17'],
  );
});
