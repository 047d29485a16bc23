import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { clockInAt, clockOutAt, march, queued, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '08:00'));
const company = await createCompany(await serverForFile());
const { manager } = company;

let member;
beforeEach(async () => {
  setClock(march(1, '08:00'));
  member = await company.hire({ managerId: manager.id });
  await giveShift(company, member, '09:00', '17:00');
});

const history = async () => (await member.api.get('/attendance/entries')).items;

test('queued punches keep their device time and their arrival, and are marked offline', async () => {
  const entry = await clockInAt(member, march(1, '18:00'), queued(march(1, '09:00')));
  await clockOutAt(member, entry, march(1, '18:01'), queued(march(1, '17:00')));
  assertHas(await manager.api.get(`/attendance/entries/${entry.id}`), {
    hours: '8.00',
    offline: true,
    clockSkewed: false,
    clockIn: march(1, '09:00'),
    clockInDeviceTime: march(1, '09:00'),
    clockInReceivedAt: march(1, '18:00'),
    clockOut: march(1, '17:00'),
    clockOutDeviceTime: march(1, '17:00'),
    clockOutReceivedAt: march(1, '18:01'),
  });
});

test('a device time in the future counts as the arrival time, and the manager sees the flags', async () => {
  const punch = { ...queued(march(1, '11:00')), sentAt: march(1, '11:01') };
  const entry = await clockInAt(member, march(1, '09:00'), punch);
  assertHas(entry, { clockIn: march(1, '09:00'), clockInDeviceTime: march(1, '11:00') });
  const { items } = await manager.api.get('/attendance/presence', { q: member.name });
  assertHas(items[0].day, { offline: true, clockSkewed: true });
});

test('a clock-out made before the deadline closes its entry however late it arrives', async () => {
  const entry = await clockInAt(member, march(1, '09:00'));
  await work(member, march(2, '09:00'), march(2, '17:00'));
  const closed = await clockOutAt(member, entry, march(20, '12:00'), queued(march(1, '20:59')));
  assertHas(closed, { status: 'closed', hours: '11.98' });
});

test('a clock-out made after the deadline is only a suggestion, and the first one stands', async () => {
  const entry = await clockInAt(member, march(1, '09:00'));
  const suggested = { status: 'missed', clockOut: null, hours: '0.00', suggestedClockOut: march(1, '21:30') };
  assertHas(await clockOutAt(member, entry, march(2, '08:00'), queued(march(1, '21:30'))), suggested);
  assertHas(await clockOutAt(member, entry, march(2, '08:30')), suggested);
});

test("a late clock-out does not undo a manager's review", async () => {
  const entry = await clockInAt(member, march(1, '09:00'));
  setClock(march(2, '09:00'));
  await manager.api.post(`/attendance/entries/${entry.id}/review`, { clockOut: march(1, '16:00') });
  await refused(
    clockOutAt(member, entry, march(2, '10:00'), queued(march(1, '18:00'))),
    409,
    'entry_reviewed',
  );
  assert.equal((await history())[0].hours, '7.00');
});

test('punches whose replies were lost change nothing when the queue sends them again', async () => {
  const [id, morning, evening] = [randomUUID(), march(1, '08:59:58'), march(1, '16:59:58')];
  const entry = await clockInAt(member, march(1, '09:00'), { id, deviceTime: morning });
  assert.deepEqual(await clockInAt(member, march(1, '09:05'), { id, ...queued(morning) }), entry);
  const closed = await clockOutAt(member, entry, march(1, '17:00'), { deviceTime: evening });
  assert.deepEqual(await clockOutAt(member, entry, march(2, '08:00'), queued(evening)), closed);
  assert.deepEqual(await clockInAt(member, march(2, '08:00'), { id }), closed);
  assert.deepEqual(await history(), [closed]);
});

test('a punch that was queued when the sign-in expired goes once after signing in again', async () => {
  const punch = { id: randomUUID(), ...queued(march(1, '09:00')) };
  await refused(clockInAt(member, '2027-05-15T10:00Z', punch), 401);
  await member.api.signIn(member.credentials);
  await Promise.all(times(2, () => member.api.post('/attendance/clock-in', punch)));
  assert.deepEqual(
    (await history()).map(({ clockIn }) => clockIn),
    [march(1, '09:00')],
  );
});

test('a morning held up on one device fits in before an afternoon punched on another', async () => {
  await work(member, march(1, '13:00'), march(1, '17:00'));
  const entry = await clockInAt(member, march(1, '18:00'), queued(march(1, '09:00')));
  await refused(
    clockOutAt(member, entry, march(1, '18:00'), queued(march(1, '13:01'))),
    409,
    'entry_overlap',
  );
  await clockOutAt(member, entry, march(1, '18:00'), queued(march(1, '12:00')));
  assert.deepEqual(
    (await history()).map(({ hours }) => hours),
    ['4.00', '3.00'],
  );
});

test('a held-up clock-in that is sent several times at once is accepted each time, and stored once', async () => {
  await work(member, march(1, '13:00'), march(1, '17:00'));
  const punch = { id: randomUUID(), ...queued(march(1, '09:00')) };
  assert.deepEqual(await outcomesOf(times(24, () => member.api.post('/attendance/clock-in', punch))), {
    ok: 24,
  });
  assert.equal((await history()).length, 2);
});

test('a missed entry does not block a late clock-out, whether or not a job has marked it', async () => {
  const first = await clockInAt(member, march(1, '09:00'));
  await clockInAt(member, march(2, '08:00'), queued(march(1, '09:30')));
  const closed = await clockOutAt(member, first, march(2, '08:00'), queued(march(1, '17:00')));
  assertHas(closed, { status: 'closed', hours: '8.00' });
});

test('a queued punch that contradicts what is recorded is refused, and says why', async () => {
  const entry = await clockInAt(member, march(1, '09:00'));
  await refused(clockInAt(member, march(1, '10:00'), queued(march(1, '08:55'))), 409, 'already_clocked_in');
  await refused(clockInAt(member, march(1, '10:00'), queued(march(1, '09:05'))), 409, 'already_clocked_in');
  await refused(clockOutAt(member, entry, march(1, '10:00'), queued(march(1, '08:00'))), 422, 'clockOut');
  const closed = await clockOutAt(member, entry, march(1, '17:00'));
  await refused(clockInAt(member, march(1, '18:00'), queued(march(1, '12:00'))), 409, 'entry_overlap');
  await refused(
    clockOutAt(member, entry, march(1, '18:00'), queued(march(1, '17:30'))),
    409,
    'already_clocked_out',
  );
  assert.deepEqual(await history(), [closed]);
});

test('a clock-in tapped just after a clock-out that was slow to arrive counts from that clock-out', async () => {
  const report = await company.hire();
  const morning = await clockInAt(report, march(8, '09:00'));
  await clockOutAt(report, morning, march(8, '12:00:09'), { deviceTime: march(8, '12:00:00') });
  await refused(clockInAt(report, march(8, '12:01'), queued(march(8, '11:59:59'))), 409, 'entry_overlap');

  const punch = { id: randomUUID(), ...queued(march(8, '12:00:04')) };
  const entry = await clockInAt(report, march(8, '12:01'), punch);
  assertHas(entry, { status: 'open', clockIn: march(8, '12:00:09') });
  assert.deepEqual(await clockInAt(report, march(8, '12:02'), punch), entry);
});
