import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { clockInAt, march, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '08:00'));
const company = await createCompany(await serverForFile());
const { admin } = company;

let manager, member, entry;
beforeEach(async () => {
  manager = await company.hire({ role: 'manager' });
  member = await company.hire({ managerId: manager.id });
  await giveShift(company, member, '09:00', '17:00');
  entry = await clockInAt(member, march(1, '09:00'));
  setClock(march(2, '12:00'));
});

const review = ({ id }, body, { api } = manager) => api.post(`/attendance/entries/${id}/review`, body);
const add = ({ id }, clockIn, clockOut) =>
  manager.api.post('/attendance/entries', { memberId: id, clockIn, clockOut, reason: 'On site' });

test('a manager closes a missed clock-out with an end time, which the audit log keeps', async () => {
  const { items } = await manager.api.get('/attendance/missed');
  assertHas(items[0], {
    id: entry.id,
    memberName: member.name,
    can: { review: true, setHours: true, correct: false },
  });
  assert.equal((await manager.api.get('/home')).attendance.missedCount, 1);

  const closed = await review(entry, { clockOut: march(1, '17:15') });
  assertHas(closed, { status: 'closed', hours: '8.25', reviewedByName: manager.name });
  assert.deepEqual(idsOf(await manager.api.get('/attendance/missed')), []);

  const [event] = (await admin.api.get('/audit', { recordId: entry.id })).items;
  assertHas(event, { action: 'entry.reviewed', actorId: manager.id, memberId: member.id });
  assert.deepEqual(event.details, {
    date: '2027-03-01',
    before: { status: 'missed', clockOut: null, hours: '0.00' },
    after: { status: 'closed', clockOut: march(1, '17:15'), hours: '8.25' },
    reason: null,
  });
});

test('an entry that is marked absent counts no hours, even one that had some', async () => {
  const absent = { status: 'absent', clockOut: null, hours: '0.00' };
  assertHas(await review(entry, { absent: true }), absent);
  const { id } = await work(member, march(3, '09:00'), march(3, '17:00'));
  assertHas(await manager.api.patch(`/attendance/entries/${id}`, { absent: true }), absent);
  assert.equal((await member.api.get('/attendance/entries')).totalHours, '0.00');
});

test('a reviewed end lies after the clock-in and not in the future', async () => {
  for (const clockOut of [march(1, '08:00'), march(1, '09:00'), march(2, '12:00:01')]) {
    await refused(review(entry, { clockOut }), 422, 'clockOut');
  }
});

test('reviewed hours never run into the next entry, be it open, missed or closed', async () => {
  const next = await clockInAt(member, march(2, '09:00'));
  const runIntoNext = () => refused(review(entry, { clockOut: march(2, '09:01') }), 409, 'entry_overlap');
  setClock(march(2, '12:00'));
  await runIntoNext();
  setClock(march(3, '12:00'));
  await runIntoNext();
  await review(next, { clockOut: march(2, '17:00') });
  await runIntoNext();
  assertHas(await review(entry, { clockOut: march(2, '09:00') }), { hours: '24.00' });
});

test('of reviews of one entry that arrive together, one counts', async () => {
  await manager.api.get('/me');
  const reviews = times(12, (n) => review(entry, { clockOut: march(1, `17:${10 + n}`) }));
  assert.deepEqual(await outcomesOf(reviews), { ok: 1, entry_settled: 11 });
});

test("several of a member's missed clock-outs can be reviewed at the same moment", async () => {
  const missed = [entry];
  for (const day of [2, 3, 4, 5]) missed.push(await clockInAt(member, march(day, '09:00')));
  setClock(march(8, '09:00'));
  assert.deepEqual(idsOf(await manager.api.get('/attendance/missed')), idsOf({ items: missed }));
  assert.deepEqual(await outcomesOf(missed.map((each) => review(each, { clockOut: each.scheduledEnd }))), {
    ok: 5,
  });
});

test('an approver adds a forgotten day, placed in its shift', async () => {
  assertHas(await add(member, march(2, '08:30'), march(2, '11:00')), {
    memberId: member.id,
    status: 'closed',
    hours: '2.50',
    scheduledEnd: march(2, '17:00'),
    reason: 'On site',
  });
  await refused(add(member, march(2, '10:00'), march(2, '11:30')), 409, 'entry_overlap');
  await refused(add(member, march(2, '11:00'), march(2, '13:00')), 422, 'clockOut');
  await refused(add(company.outsider, march(2, '09:00'), march(2, '10:00')), 404);
});

test('an entry keeps its schedule through a later shift change, unless it is moved to another day', async () => {
  await giveShift(company, member, '06:00', '14:00');
  const change = (day) =>
    manager.api.patch(`/attendance/entries/${entry.id}`, {
      clockIn: march(day, '08:00'),
      clockOut: march(day, '11:00'),
    });
  assertHas(await change(1), { date: '2027-03-01', scheduledEnd: march(1, '17:00') });
  assertHas(await change(2), { date: '2027-03-02', scheduledEnd: march(2, '14:00') });
});

test('nobody sets their own hours while someone else may', async () => {
  await refused(review(entry, { absent: true }, member), 403);
  const own = await clockInAt(manager, march(1, '09:00'));
  setClock(march(2, '12:00'));
  assert.deepEqual(idsOf(await manager.api.get('/attendance/missed')), [entry.id]);
  await refused(review(own, { absent: true }), 403, 'own_decision');
  await refused(manager.api.patch(`/attendance/entries/${own.id}`, { absent: true }), 403, 'own_decision');
  await refused(add(manager, march(2, '09:00'), march(2, '10:00')), 403, 'own_decision');
  assertHas(await review(own, { absent: true }, admin), { status: 'absent' });
});

test('the only administrator sets their own hours, and the audit log says so', async () => {
  const own = await clockInAt(admin, march(1, '09:00'));
  setClock(march(2, '12:00'));
  await review(own, { clockOut: march(1, '17:00') }, admin);
  assert.equal((await admin.api.get('/audit', { recordId: own.id })).items[0].details.selfDecided, true);
});
