import { beforeEach, test } from 'node:test';
import { REPORT_COLUMNS } from '../../server/features/reports/exports.js';
import { assertHas } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { addHoliday, approve, askForLeave } from '../support/leave.js';
import { serverForFile } from '../support/server.js';

// October 2027 starts on a Friday and has 21 weekdays. Clocks go back on Sunday the 31st.
const BEFORE = '2027-09-20T09:00:00+02:00';
const AFTER = '2027-11-05T09:00:00+01:00';
const WEEKDAYS = { weekdays: [1, 2, 3, 4, 5] };
const at = (day, time) => `2027-10-${day}T${time}:00+02:00`;

setClock(BEFORE);
beforeEach(() => setClock(BEFORE));
const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { admin, hire } = company;
await addHoliday(company, '2027-11-01');

async function hireFor(start = '09:00', end = '17:00', pattern = WEEKDAYS) {
  const member = await hire();
  await giveShift(company, member, start, end, pattern);
  return member;
}

async function work({ api }, start, end) {
  setClock(start);
  const { id: entryId } = await api.post('/attendance/clock-in', {});
  if (end) {
    setClock(end);
    await api.post('/attendance/clock-out', { entryId });
  }
  return entryId;
}

async function rowOf({ id: memberId }, { period = '2027-10', now = AFTER } = {}) {
  setClock(now);
  const csv = await admin.api.get('/reports/attendance/payroll', { period, memberId });
  const cells = csv.split('\r\n')[1].split(',');
  return Object.fromEntries(Object.keys(REPORT_COLUMNS.payroll).map((key, index) => [key, cells[index]]));
}

test('a night belongs to the month in which it starts, and a clock change lengthens it', async () => {
  const member = await hireFor('22:00', '06:00', { weekdays: [6, 7], validFrom: '2027-10-30' });
  await work(member, at(30, '22:00'), '2027-10-31T06:00:00+01:00');
  await work(member, '2027-10-31T22:00:00+01:00', '2027-11-01T06:00:00+01:00');
  assertHas(await rowOf(member), { scheduled: '17.00', worked: '17.00', absences: '0' });
  assertHas(await rowOf(member, { period: '2027-11' }), { worked: '0.00' });
});

test('missing the other half of a half day of leave is half an absence', async () => {
  const member = await hireFor('09:00', '17:00', { validFrom: '2027-10-04', validTo: '2027-10-04' });
  await approve(admin, await askForLeave(member, '2027-10-04', '2027-10-04', { halfDay: true, half: 'am' }));
  assertHas(await rowOf(member), { scheduled: '4.00', absences: '0.5', leave: '0.5' });
});

test('an entry marked absent is an absence only where there was a shift to work', async () => {
  const member = await hireFor('09:00', '17:00', { validFrom: '2027-10-01', validTo: '2027-10-01' });
  const ids = [await work(member, at('01', '09:00')), await work(member, at('02', '09:00'))];
  assertHas(await rowOf(member), { absences: '0', unreviewed: '2' });
  for (const id of ids) await admin.api.post(`/attendance/entries/${id}/review`, { absent: true });
  assertHas(await rowOf(member), { scheduled: '8.00', worked: '0.00', absences: '1', unreviewed: '0' });
});

test('a last day that was worked is scheduled, and so is no overtime', async () => {
  const member = await hireFor();
  await work(member, at('01', '09:00'), at('01', '17:00'));
  await admin.api.post(`/members/${member.id}/deactivate`);
  assertHas(await rowOf(member), { left: '2027-10-01', scheduled: '8.00', worked: '8.00', absences: '0' });
});

test('nobody is absent before they had an account, unless hours were recorded from earlier', async () => {
  setClock(at(28, '15:00'));
  const member = await hireFor();
  await work(member, at(29, '09:00'), at(29, '17:00'));
  assertHas(await rowOf(member), { scheduled: '8.00', worked: '8.00', absences: '0' });

  const hours = { clockIn: at(26, '09:30'), clockOut: at(26, '17:00'), reason: 'First day' };
  await admin.api.post('/attendance/entries', { memberId: member.id, ...hours });
  assertHas(await rowOf(member), { scheduled: '32.00', worked: '15.50', absences: '2' });
});

test('a correction that waits is to review in the month of its day, and each entry counts once', async () => {
  const member = await hireFor('22:00', '06:00', { validFrom: '2027-10-28' });
  const closed = await work(member, at(28, '22:00'), at(29, '02:00'));
  const missed = await work(member, at(29, '22:00'));
  setClock(AFTER);
  const ask = (times) => member.api.post('/attendance/corrections', { ...times, reason: 'Flat battery' });
  const longer = await ask({ entryId: closed, clockOut: at(29, '06:00') });
  await ask({ entryId: missed, clockOut: at(30, '06:00') });
  await ask({ clockIn: at(29, '21:30'), clockOut: at(30, '06:00') });
  await ask({ clockIn: '2027-11-01T00:30:00+01:00', clockOut: '2027-11-01T06:00:00+01:00' });
  assertHas(await rowOf(member), { worked: '4.00', unreviewed: '3' });
  assertHas(await rowOf(member, { period: '2027-11' }), { unreviewed: '0' });

  await admin.api.post(`/attendance/corrections/${longer.id}/approve`);
  assertHas(await rowOf(member), { worked: '8.00', unreviewed: '2' });
});

test('a month under way says what is to come, and a shift is no absence until it ends', async () => {
  const member = await hireFor();
  await work(member, at('01', '09:00'), at('01', '17:00'));
  const soFar = { scheduled: '168.00', worked: '8.00', absences: '0', unreviewed: '0' };
  assertHas(await rowOf(member, { now: at('04', '12:00') }), { ...soFar, toCome: '157.00', open: '0' });
  await work(member, at('04', '13:00'));
  assertHas(await rowOf(member, { now: at('04', '18:00') }), { ...soFar, toCome: '152.00', open: '1' });
  assertHas(await rowOf(member), { absences: '19', unreviewed: '1', toCome: '0.00', open: '0' });
});

test('the days between leaving and coming back are neither scheduled nor absences', async () => {
  const member = await hireFor();
  setClock(at('04', '08:00'));
  await admin.api.post(`/members/${member.id}/deactivate`);
  setClock(at('28', '08:00'));
  await admin.api.post(`/members/${member.id}/reactivate`);
  assertHas(await rowOf(member), { scheduled: '24.00', absences: '3' });
});
