// What happens while a request waits.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertHas } from '../support/assertions.js';
import { askForCorrection, askForShift, clockInAt, clockOutAt, march, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { rowsIn } from '../support/expenses.js';
import { approve, askForLeave } from '../support/leave.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '08:00'));
const company = await createCompany(await serverForFile({ mail: false }));
const { admin, manager } = company;

let member;
beforeEach(async () => {
  setClock(march(1, '08:00'));
  member = await company.hire({ managerId: manager.id });
  await giveShift(company, member, '09:00', '17:00');
});

const askForHours = (newStart, newEnd) =>
  askForShift(member, { kind: 'one_day', date: '2027-03-01', newStart, newEnd });
const entryOf = ({ id }) => manager.api.get(`/attendance/entries/${id}`);

function approveAt(instant, { id }) {
  setClock(instant);
  return manager.api.post(`/shift-changes/${id}/approve`);
}

test('hours that are approved once they have begun give the entry its deadline', async () => {
  const change = await askForHours('14:00', '22:00');
  const entry = await clockInAt(member, march(1, '14:00'));
  await approveAt(march(1, '14:30'), change);
  assertHas(await clockOutAt(member, entry, march(1, '22:00')), { status: 'closed', hours: '8.00' });
});

test('approved later still, they reopen or close an entry that had been missed, and it is not late', async () => {
  const change = await askForHours('14:00', '22:00');
  const entry = await clockInAt(member, march(1, '14:00'));
  await approveAt(march(1, '21:30'), change);
  assertHas(await entryOf(entry), { status: 'open', deadline: march(2, '02:00') });

  setClock(march(2, '08:00'));
  const next = await askForShift(member, {
    kind: 'one_day',
    date: '2027-03-02',
    newStart: '14:00',
    newEnd: '22:00',
  });
  const missed = await work(member, march(2, '14:00'), march(2, '22:00'));
  assert.equal(missed.status, 'missed');
  await approveAt(march(3, '09:00'), next);
  assertHas(await entryOf(missed), { status: 'closed', hours: '8.00', suggestedClockOut: null });
  const [{ days }] = (await manager.api.get('/attendance/team', { q: member.name })).items;
  assertHas(days[1], { state: 'worked', lateMinutes: 0 });
});

test('a missed entry that another follows stays for review', async () => {
  const change = await askForHours('14:00', '22:00');
  const first = await clockInAt(member, march(1, '14:00'));
  const second = await clockInAt(member, march(1, '21:10'));
  await approveAt(march(1, '21:30'), change);
  assertHas(await entryOf(first), { status: 'missed', scheduledEnd: march(1, '22:00') });
  assertHas(await entryOf(second), { status: 'open', scheduledEnd: march(1, '22:00') });
});

test('an entry keeps its schedule if its member came for the former hours, or asked after coming', async () => {
  const earlier = await askForHours('06:00', '14:00');
  const entry = await clockInAt(member, march(1, '09:00'));
  await approveAt(march(1, '10:00'), earlier);
  await approveAt(march(1, '11:00'), await askForHours('09:00', '20:00'));
  assertHas(await entryOf(entry), { scheduledStart: march(1, '09:00'), scheduledEnd: march(1, '17:00') });
});

test('hours that end sooner make no miss of someone who is still at work', async () => {
  const change = await askForHours('09:00', '12:00');
  const entry = await clockInAt(member, march(1, '09:00'));
  await approveAt(march(1, '16:30'), change);
  assertHas(await entryOf(entry), { status: 'open', scheduledEnd: march(1, '12:00') });
});

for (const [how, naming] of Object.entries({
  'by its id': ({ id }) => ({ entryId: id }),
  'by its hours': ({ clockIn }) => ({ clockIn }),
})) {
  test(`a missed entry leads to a correction that names it ${how}, which shows what a review has set since`, async () => {
    const entry = await clockInAt(member, march(1, '09:00'));
    setClock(march(2, '09:00'));
    assertHas(await entryOf(entry), { correctionId: null });
    const { id } = await askForCorrection(member, { ...naming(entry), clockOut: march(1, '18:30') });
    assertHas((await manager.api.get('/attendance/missed', { q: member.name })).items[0], {
      correctionId: id,
    });

    await manager.api.post(`/attendance/entries/${entry.id}/review`, { clockOut: march(1, '17:00') });
    const [shown] = (await manager.api.get('/approvals', { memberId: member.id })).items;
    assertHas(shown, { id, previousClockOut: march(1, '17:00'), clockOut: march(1, '18:30') });
  });
}

test('payroll counts the requests that would change a month, until they are decided', async () => {
  async function undecidedIn(period) {
    const csv = await admin.api.get('/reports/attendance/payroll', { period, memberId: member.id });
    return rowsIn(csv)[0]['Requests to decide'];
  }
  const leave = await askForLeave(member, '2027-03-30', '2027-04-02', { type: 'sick' });
  await askForHours('14:00', '22:00');
  assert.deepEqual(await Promise.all(['2027-03', '2027-04', '2027-05'].map(undecidedIn)), ['2', '1', '0']);
  await approve(manager, leave);
  assert.equal(await undecidedIn('2027-04'), '0');
});
