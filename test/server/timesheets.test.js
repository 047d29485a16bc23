import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { clockInAt, march, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

process.env.TZ = 'America/Toronto';
setClock(march(1, '08:00'));
const server = await serverForFile();

const WEEK = { from: '2027-03-01', to: '2027-03-07' };
const officeHours = (company, member) =>
  giveShift(company, member, '09:00', '17:00', { weekdays: [1, 2, 3, 4, 5] });

/** It is Thursday at 10:00. The report worked on Monday, never left on Tuesday, and came late today. */
async function companyOnThursday() {
  setClock(march(1, '08:00'));
  const company = await createCompany(server);
  await officeHours(company, company.report);
  await work(company.report, march(1, '09:00'), march(1, '17:20'));
  await clockInAt(company.report, march(2, '09:00'));
  await clockInAt(company.report, march(4, '09:30'));
  setClock(march(4, '10:00'));
  return company;
}

test("Home gives the member, today's shift and the week's entries in one answer", async () => {
  const { report } = await companyOnThursday();
  const { me, attendance, pendingApprovals } = await report.api.get('/home');
  assert.deepEqual([me.id, pendingApprovals, attendance.missedCount], [report.id, 0, 0]);
  assertHas(attendance.today, {
    date: '2027-03-04',
    state: 'working',
    shift: { start: '09:00', end: '17:00' },
  });
  assert.deepEqual(attendance.entries.map(({ status }) => status).sort(), ['closed', 'missed', 'open']);
});

test("Home still has Sunday night's open entry once the new week has begun", async () => {
  const company = await createCompany(server);
  await giveShift(company, company.report, '22:00', '06:00');
  await clockInAt(company.report, march(7, '22:00'));
  setClock(march(8, '02:00'));
  assertHas((await company.report.api.get('/home')).attendance.today, {
    date: '2027-03-07',
    state: 'working',
  });
});

test("a manager sees each report's week, where a scheduled day with no entry is an absence", async () => {
  const { manager, report } = await companyOnThursday();
  const team = await manager.api.get('/attendance/team');
  assert.deepEqual(idsOf(team), [report.id, manager.id]);
  const [{ days, totalHours }] = team.items;
  assert.equal(days.map(({ state }) => state).join(' '), 'worked missed absent working expected off off');
  assert.equal(totalHours, '8.33');
  const sheet = await manager.api.get('/attendance/timesheet', { ...WEEK, memberId: report.id });
  assertHas(sheet, { totalHours, can: { addEntry: true, ask: false } });
});

test('nobody is late or absent before their account, unless an entry shows that they were there', async () => {
  const company = await companyOnThursday();
  const { manager, hire } = company;
  const { id: memberId } = await hire({ managerId: manager.id });
  await officeHours(company, { id: memberId });
  async function states() {
    const { days } = (await manager.api.get('/attendance/team')).items.find(({ id }) => id === memberId);
    return days.map(({ state }) => state).join(' ');
  }
  assert.equal(await states(), 'off off off expected expected off off');
  const tuesday = { clockIn: march(2, '09:00'), clockOut: march(2, '17:00') };
  await manager.api.post('/attendance/entries', { memberId, ...tuesday, reason: 'First day' });
  assert.equal(await states(), 'off worked absent late expected off off');

  const newcomer = await hire();
  await officeHours(company, newcomer);
  await clockInAt(newcomer, march(4, '10:10'));
  assertHas((await newcomer.api.get('/home')).attendance.today, { state: 'working', lateMinutes: 0 });
});

test('a manager sees who is in, late or absent today', async () => {
  const company = await companyOnThursday();
  const { manager, report, hire } = company;
  setClock(march(4, '05:00'));
  const late = await hire({ name: 'Zoé Tardif', managerId: manager.id });
  const absent = await hire({ managerId: manager.id });
  await officeHours(company, late);
  await giveShift(company, absent, '06:00', '14:00');
  setClock(march(4, '10:00'));

  const presence = (group) => manager.api.get('/attendance/presence', { group });
  assert.deepEqual((await presence('in')).counts, { in: 1, late: 2, absent: 1, out: 1, leave: 0 });
  assert.deepEqual(idsOf(await presence('in')), [report.id]);
  assert.deepEqual(
    (await presence('late')).items.map(({ day }) => day.lateMinutes),
    [30, 60],
  );
  assert.deepEqual(idsOf(await presence('absent')), [absent.id]);
});

test("today and the week follow the workspace's zone and first weekday, as soon as they change", async () => {
  const { admin, manager } = await createCompany(server);
  const todayAndWeekStart = async () => [
    (await manager.api.get('/home')).attendance.today.date,
    (await manager.api.get('/attendance/team')).items[0].days[0].date,
  ];
  setClock(march(8, '00:30'));
  assert.deepEqual(await todayAndWeekStart(), ['2027-03-08', '2027-03-08']);
  await admin.api.patch('/workspace', { timeZone: 'Europe/Lisbon' });
  assert.deepEqual(await todayAndWeekStart(), ['2027-03-07', '2027-03-01']);
  await admin.api.patch('/workspace', { firstWeekday: 6 });
  assert.deepEqual(await todayAndWeekStart(), ['2027-03-07', '2027-03-06']);
});

test('a deactivated member keeps their history, and is absent no more', async () => {
  const { admin, manager, report } = await companyOnThursday();
  await admin.api.post(`/members/${report.id}/deactivate`);
  const sheet = await manager.api.get('/attendance/timesheet', { ...WEEK, memberId: report.id });
  assert.deepEqual([sheet.totalHours, sheet.shifts[0].validTo], ['8.33', '2027-03-03']);
  assert.deepEqual(idsOf(await manager.api.get('/attendance/presence')), [manager.id]);
});

test('a timesheet covers at most 62 days, in order', async () => {
  const { report } = await createCompany(server);
  const until = (to) => report.api.get('/attendance/timesheet', { from: '2027-03-01', to });
  await until('2027-05-01');
  assert.match((await refused(until('2027-05-02'), 422)).fields.to, /62/);
  await refused(until('2027-02-28'), 422, 'to');
});

test('someone who has left stays in the team weeks that they worked, and in no later one', async () => {
  const { admin, manager, report } = await companyOnThursday();
  await admin.api.post(`/members/${report.id}/deactivate`);
  const rowOn = async (date) =>
    (await manager.api.get('/attendance/team', { date })).items.find(({ id }) => id === report.id);
  assertHas(await rowOn(WEEK.from), { totalHours: '8.33' });
  assert.equal(await rowOn('2027-03-08'), undefined);
});
