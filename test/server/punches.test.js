import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { apiClient, idsOf, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { clockInAt, clockOutAt, march, queued, work } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { serverForFile } from '../support/server.js';

// Eleven hours behind UTC, so that any use of the server's own zone gives a wrong day.
process.env.TZ = 'Pacific/Pago_Pago';
setClock(march(1, '08:00'));
const server = await serverForFile();
const company = await createCompany(server);

let member;
beforeEach(async () => (member = await company.hire()));

const history = (query) => member.api.get('/attendance/entries', query);

test('a clock-in opens an entry, and a clock-out closes it with its hours', async () => {
  const entry = await clockInAt(member, march(1, '09:00'), { lat: 48.8566, lng: 2.3522 });
  assertHas(entry, {
    status: 'open',
    date: '2027-03-01',
    hours: '0.00',
    lat: 48.8566,
    lng: 2.3522,
    offline: false,
  });
  assert.deepEqual((await history({ status: 'open' })).items, [entry]);

  const closed = await clockOutAt(member, entry, march(1, '17:30'));
  assertHas(closed, { id: entry.id, status: 'closed', clockOut: march(1, '17:30'), hours: '8.50' });
  assert.deepEqual(await history(), { items: [closed], nextCursor: null, totalHours: '8.50' });
});

test('with no shift and no location, an entry is still made, and is scheduled to end in 12 hours', async () => {
  assertHas(await clockInAt(member, march(1, '09:00')), {
    lat: null,
    scheduledStart: null,
    scheduledEnd: march(1, '21:00'),
    deadline: march(2, '01:00'),
  });
});

test('a night shift entered early and left late is one entry, on its first date', async () => {
  await giveShift(company, member, '19:00', '07:00');
  const entry = await work(member, march(1, '18:30'), march(2, '07:10'));
  assertHas(entry, { date: '2027-03-01', hours: '12.67' });
  assert.deepEqual(idsOf(await history({ from: '2027-03-01', to: '2027-03-01' })), [entry.id]);
  assert.deepEqual(idsOf(await history({ from: '2027-03-02' })), []);
});

test('a clock-in after midnight belongs to the night shift that began the day before', async () => {
  await giveShift(company, member, '19:00', '07:00');
  const entry = await clockInAt(member, march(2, '03:00'));
  assertHas(entry, { date: '2027-03-01', scheduledEnd: march(2, '07:00') });
  assert.deepEqual(idsOf(await history({ to: '2027-03-01' })), [entry.id]);
});

test("yesterday's unclosed entry is missed, counts nothing and does not block today", async () => {
  await giveShift(company, member, '09:00', '17:00');
  await clockInAt(member, march(1, '09:00'));
  await work(member, march(2, '09:00'), march(2, '17:20'));
  const { items, totalHours } = await history();
  assert.deepEqual(
    items.map(({ date, status, hours }) => `${date} ${status} ${hours}`),
    ['2027-03-02 closed 8.33', '2027-03-01 missed 0.00'],
  );
  assert.equal(totalHours, '8.33');
});

test('an entry is missed exactly 4 hours after its shift ends, before any job has run', async () => {
  await giveShift(company, member, '09:00', '17:00');
  const { id } = await clockInAt(member, march(1, '09:00'));
  await refused(clockInAt(member, march(1, '20:59:59.999')), 409, 'already_clocked_in');
  assert.deepEqual(idsOf(await history({ status: 'missed' })), []);

  setClock(march(1, '21:00'));
  assert.deepEqual(idsOf(await history({ status: 'open' })), []);
  assertHas((await history({ status: 'missed' })).items[0], { id, status: 'missed' });
  assertHas(await clockInAt(member, march(1, '21:00')), { status: 'open' });
});

test('the night on which the clocks go forward is an hour shorter', async () => {
  const entry = await work(member, '2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00');
  assertHas(entry, { date: '2027-03-27', hours: '7.00' });
});

test('clock-ins at the same instant from two devices make one open entry', async () => {
  const devices = [member.api, apiClient(server)];
  await devices[1].signIn(member.credentials);
  const punches = times(24, (n) => devices[n % 2].post('/attendance/clock-in', { id: randomUUID() }));
  assert.deepEqual(await outcomesOf(punches), { ok: 1, already_clocked_in: 23 });
  assert.equal((await history()).items.length, 1);
});

test("a phone in another time zone gets the workspace's day and shift", async () => {
  await giveShift(company, member, '05:00', '13:00', { weekdays: [2] });
  const entry = await clockInAt(member, march(2, '06:00'), queued('2027-03-01T22:55:00-05:00'));
  assertHas(entry, { date: '2027-03-02', clockIn: march(2, '04:55'), scheduledStart: march(2, '05:00') });
});

test("online punches use the server's clock, and flag a device that is over 2 minutes off", async () => {
  const deviceAt = (time) => ({ deviceTime: march(1, time), sentAt: march(1, time) });
  const entry = await clockInAt(member, march(1, '09:00'), deviceAt('08:58'));
  assertHas(entry, { clockIn: march(1, '09:00'), clockSkewed: false });
  const closed = await clockOutAt(member, entry, march(1, '17:00'), deviceAt('17:02:01'));
  assertHas(closed, { clockOut: march(1, '17:00'), clockSkewed: true, offline: false });
});

test('a total is the sum of the rounded entries, on every page', async () => {
  for (const hour of ['09', '10', '11']) await work(member, march(1, `${hour}:00`), march(1, `${hour}:20`));
  const first = await history({ limit: 2 });
  const pages = [await history(), first, await history({ limit: 2, cursor: first.nextCursor })];
  assert.deepEqual(
    pages.map((page) => page.totalHours),
    ['0.99', '0.99', '0.99'],
  );
});

test("nobody clocks out somebody else's entry, not even an administrator", async () => {
  const entry = await clockInAt(member, march(1, '09:00'));
  await refused(clockOutAt(company.admin, entry, march(1, '10:00')), 404);
});
