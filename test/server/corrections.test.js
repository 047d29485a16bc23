import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { askForCorrection, clockInAt, clockOutAt, march, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '08:00'));
const company = await createCompany(await serverForFile());
const { admin, manager } = company;

let member, monday;
beforeEach(async () => {
  member = await company.hire({ managerId: manager.id });
  await giveShift(company, member, '09:00', '17:00');
  monday = await work(member, march(1, '10:00'), march(1, '17:00'));
  setClock(march(3, '12:00'));
});

const ask = (asked) => askForCorrection(member, asked);
const approve = ({ id }) => manager.api.post(`/attendance/corrections/${id}/approve`);
const entryOf = ({ entryId }) => member.api.get(`/attendance/entries/${entryId}`);
const corrected = async (asked) => entryOf(await approve(await ask(asked)));

test('a wrong punch changes once the correction is approved, and both go to the audit log', async () => {
  const request = await ask({ entryId: monday.id, clockIn: march(1, '09:00') });
  assertHas(request, { status: 'pending', previousClockIn: march(1, '10:00'), clockOut: null });
  assert.equal((await entryOf(request)).hours, '7.00');

  await approve(request);
  assertHas(await entryOf(request), { clockOut: march(1, '17:00'), hours: '8.00', reason: 'Flat battery' });
  const { items } = await admin.api.get('/audit', { memberId: member.id, actorId: manager.id });
  assert.deepEqual(items.map(({ action }) => action).sort(), ['correction.approved', 'entry.reviewed']);
});

test('a rejected correction leaves the entry as it was', async () => {
  const request = await ask({ entryId: monday.id, clockOut: march(1, '19:00') });
  await manager.api.post(`/attendance/corrections/${request.id}/reject`);
  assert.deepEqual(await entryOf(request), monday);
});

test('a forgotten day becomes a new entry in its shift', async () => {
  assertHas(await corrected({ clockIn: march(2, '09:00'), clockOut: march(2, '16:30') }), {
    status: 'closed',
    date: '2027-03-02',
    hours: '7.50',
    scheduledStart: march(2, '09:00'),
  });
});

test("today's forgotten clock-in opens an entry that the member then closes", async () => {
  const entry = await corrected({ clockIn: march(3, '09:00') });
  assertHas(await clockOutAt(member, entry, march(3, '17:00')), { status: 'closed', hours: '8.00' });
});

test('a forgotten clock-in joins the entry that was opened while it waited', async () => {
  const request = await ask({ clockIn: march(3, '09:00') });
  const { id } = await clockInAt(member, march(3, '12:05'));
  assertHas(await entryOf(await approve(request)), { id, status: 'open', clockIn: march(3, '09:00') });
});

test('a missed clock-out is closed by a correction', async () => {
  const { id } = await clockInAt(member, march(2, '09:00'));
  setClock(march(3, '12:00'));
  assertHas(await corrected({ entryId: id, clockOut: march(2, '22:00') }), {
    status: 'closed',
    hours: '13.00',
  });
});

test('refused punches widen the entry that they fall on, and never cut it', async () => {
  const entry = await corrected({ clockIn: march(1, '11:00'), clockOut: march(1, '18:00') });
  assertHas(entry, { id: monday.id, clockIn: march(1, '10:00'), clockOut: march(1, '18:00') });
  await refused(ask({ clockIn: march(1, '11:00'), clockOut: march(1, '12:00') }), 409, 'already_recorded');
});

test('refused punches do not cut an entry that grew while they waited for approval', async () => {
  const open = await clockInAt(member, march(3, '09:00'));
  setClock(march(3, '12:30'));
  const request = await ask({ clockIn: march(3, '08:50'), clockOut: march(3, '12:00') });
  await clockOutAt(member, open, march(3, '17:00'));
  assertHas(await entryOf(await approve(request)), {
    clockIn: march(3, '08:50'),
    clockOut: march(3, '17:00'),
  });
});

test('a correction that makes no sense is refused when it is asked for', async () => {
  await refused(ask({ entryId: monday.id }), 422, 'clockIn');
  await refused(ask({ entryId: monday.id, clockOut: march(1, '09:30') }), 422, 'clockOut');
  await refused(ask({ clockIn: march(3, '12:01') }), 422, 'clockIn');
  await refused(ask({ clockIn: march(2, '09:00'), reason: ' ' }), 422, 'reason');
  await refused(askForCorrection(manager, { entryId: monday.id, clockIn: march(1, '09:00') }), 404);
});

test('an approval that would make entries overlap is refused, and the request still waits', async () => {
  const request = await ask({ entryId: monday.id, clockOut: march(1, '19:00') });
  await corrected({ clockIn: march(1, '18:00'), clockOut: march(1, '20:00') });
  await refused(approve(request), 409, 'entry_overlap');
  assert.deepEqual(await member.api.get(`/attendance/corrections/${request.id}`), request);
  assert.deepEqual((await admin.api.get('/audit', { recordId: request.id })).items, []);
});

test('one forgotten clock-in, asked for several times and approved all at once, makes one entry', async () => {
  await Promise.all([member.api.get('/me'), manager.api.get('/me')]);
  const requests = await Promise.all(times(6, () => ask({ clockIn: march(2, '09:00') })));
  assert.deepEqual(await outcomesOf(requests.map(approve)), { ok: 1, already_recorded: 5 });
});

test('forgotten hours that reach into a running entry move its start, and leave it running', async () => {
  const running = await clockInAt(member, march(4, '12:58'));
  setClock(march(4, '16:30'));
  assertHas(await corrected({ clockIn: march(4, '09:00'), clockOut: march(4, '13:00') }), { status: 'open' });
  assert.equal((await clockOutAt(member, running, march(4, '17:00'))).hours, '8.00');
});

test('a forgotten break is asked for in one go, as two requests', async () => {
  const morning = await ask({ entryId: monday.id, clockOut: march(1, '12:00') });
  const afternoon = await ask({ clockIn: march(1, '13:00'), clockOut: march(1, '17:00') });
  for (const request of [morning, afternoon]) await approve(request);
  assert.equal((await member.api.get('/attendance/entries')).totalHours, '6.00');
});

test('a day punched on two devices is corrected into one entry', async () => {
  await member.api.post('/attendance/clock-in', { offline: true, deviceTime: march(1, '09:55') });
  await corrected({ clockIn: march(1, '09:55'), clockOut: march(1, '17:10') });
  const { items } = await member.api.get('/attendance/entries');
  assert.deepEqual(
    items.map(({ id, hours }) => [id, hours]),
    [[monday.id, '7.25']],
  );
});

test('an entry that a correction has reopened can be clocked out of again', async () => {
  const entry = await work(member, march(4, '09:00'), march(4, '09:01'));
  await manager.api.patch(`/attendance/entries/${entry.id}`, { absent: true });
  await corrected({ entryId: entry.id, clockIn: march(4, '08:30') });
  assertHas(await clockOutAt(member, entry, march(4, '17:00')), { status: 'closed', hours: '8.50' });
});

test('a manager deletes a stray punch, of which the audit log keeps the times', async () => {
  const request = await ask({ entryId: monday.id, clockOut: march(1, '12:00') });
  await refused(member.api.delete(`/attendance/entries/${monday.id}`), 403);
  await refused(manager.api.delete(`/attendance/entries/${monday.id}`), 409, 'correction_pending');
  await manager.api.post(`/attendance/corrections/${request.id}/reject`);
  await manager.api.delete(`/attendance/entries/${monday.id}`);
  assert.deepEqual((await member.api.get('/attendance/entries')).items, []);
  const [event] = (await admin.api.get('/audit', { recordId: monday.id })).items;
  assert.deepEqual([event.action, event.details.before.hours], ['entry.deleted', '7.00']);
});

for (const [state, askedAt] of [
  ['running', march(4, '18:00')],
  ['missed', march(5, '08:00')],
]) {
  test(`a whole day reported over a ${state} entry gives that entry its end`, async () => {
    const { id } = await clockInAt(member, march(4, '08:55'));
    setClock(askedAt);
    assertHas(await corrected({ clockIn: march(4, '09:00'), clockOut: march(4, '17:00') }), {
      id,
      hours: '8.08',
    });
  });
}
