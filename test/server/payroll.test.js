import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysOf } from '@cadran/common/attendance/days.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { addHoliday } from '../support/leave.js';
import { serverForFile } from '../support/server.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const WEEKDAYS = { weekdays: [1, 2, 3, 4, 5] };

setClock('2027-02-20T09:00:00+01:00');
const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { admin, manager, report, outsider, hire } = company;
const [gone, leaver] = [await hire({ name: 'Gil Gone' }), await hire({ name: '=1+1', department: '-12.50' })];
await admin.api.post(`/members/${gone.id}/deactivate`);

await addHoliday(company, '2027-03-29');
await giveShift(company, report, '09:00', '17:00', WEEKDAYS);
await giveShift(company, leaver, '09:00', '13:00', WEEKDAYS);
await giveShift(company, outsider, '22:00', '06:00', { weekdays: [6] });
for (const [{ api }, request] of [
  [report, { type: 'annual', start: '2027-03-26', end: '2027-04-02' }],
  [report, { type: 'sick', start: '2027-03-03', end: '2027-03-03', halfDay: true, half: 'am' }],
  [leaver, { type: 'annual', start: '2027-03-22', end: '2027-03-23' }],
])
  await admin.api.post(`/leave/requests/${(await api.post('/leave/requests', request)).id}/approve`);

async function work({ api }, day, start, end) {
  setClock(`2027-03-${day}T${start}:00+01:00`);
  const { id: entryId } = await api.post('/attendance/clock-in', {});
  if (!end) return;
  setClock(`2027-03-${day}T${end}:00+01:00`);
  await api.post('/attendance/clock-out', { entryId });
}
await work(report, '01', '09:00', '17:20');
await work(report, '02', '09:00');
await work(report, '03', '13:00', '17:00');
await work(leaver, '04', '09:00', '13:00');
setClock('2027-03-08T08:00:00+01:00');
await admin.api.post(`/members/${leaver.id}/deactivate`);
setClock('2027-04-05T09:00:00+02:00');
await hire({ name: 'Nina New' });

async function payrollFor({ api }, query) {
  const csv = await api.get('/reports/attendance/payroll', { period: '2027-03', ...query });
  return csv.split('\r\n').slice(1, -1);
}
const namesIn = (lines) => lines.map((line) => line.split(',')[0]);

// 23 weekdays, less a holiday, 3 days of annual leave and a morning off sick.
const OF_REPORT = `Hélène Roux,${report.email},Workshop,,148.00,12.33,16,3.5,3,0.5,0,0,1,0,0.00`;

test('an employee’s export has only their own row', async () => {
  assert.deepEqual(await payrollFor(report), [OF_REPORT]);
});

test('it has the month’s leavers, and nobody who left before or came after', async () => {
  assert.deepEqual(namesIn(await payrollFor(admin)).sort(), [
    ...["'=1+1", 'Alice Aubert', 'Fanny Faure', 'Hélène Roux', 'Marc Morel', 'Omar Oudin'],
  ]);
  assert.deepEqual(namesIn(await payrollFor(admin, { department: 'Workshop' })), [
    'Hélène Roux',
    'Marc Morel',
  ]);
});

test('a leaver’s days stop when they leave, text stays text, and hours are numbers', async () => {
  assert.deepEqual(await payrollFor(admin, { memberId: leaver.id, locale: 'fr' }), [
    `'=1+1;${leaver.email};'-12.50;2027-03-08;20,00;4,00;4;0;0;0;0;0;0;0;0,00`,
  ]);
});

test('a night over a clock change is scheduled an hour short', async () => {
  assert.match((await payrollFor(outsider))[0], /,31\.00,0\.00,4,/);
});

test('hours and absences are those of the timesheet', async () => {
  for (const { id: memberId } of [report, leaver, outsider, manager]) {
    const sheet = await admin.api.get('/attendance/timesheet', { ...MARCH, memberId });
    const absent = daysOf(sheet, MARCH, 'Europe/Paris', Date.now()).filter(({ state }) => state === 'absent');
    const [line] = await payrollFor(admin, { memberId });
    assert.deepEqual(line.split(',').slice(5, 7), [sheet.totalHours, String(absent.length)]);
  }
});

test('types of leave and addresses stay within their own scopes, and rows within that of reports', async () => {
  assert.deepEqual((await payrollFor(manager))[0], OF_REPORT);
  for (const module of ['leave', 'directory'])
    await admin.api.put(`/permissions/manager/${module}`, { scope: 'own' });
  assert.equal((await payrollFor(manager))[0], 'Hélène Roux,,Workshop,,148.00,12.33,16,3.5,,,,,1,0,0.00');
  await admin.api.put('/permissions/manager/reports', { scope: 'own' });
  assert.deepEqual(namesIn(await payrollFor(manager)), ['Marc Morel']);
});
