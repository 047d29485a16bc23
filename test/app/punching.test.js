import assert from 'node:assert/strict';
import { test } from 'node:test';
import { statusAt } from '@cadran/common/attendance/entries.js';
import { countWaiting } from '../../src/store/outbox.js';
import { refusedPunches } from '../../src/store/punches.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany, giveShift } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

setClock(march(1, '08:00'));
const server = await serverForFile();
const company = await createCompany(server);

async function employeeWithPhone(t) {
  setClock(march(1, '09:00'));
  const member = await company.hire({ managerId: company.manager.id });
  await giveShift(company, member, '09:00', '17:00');
  const phone = await openDevice(t, server);
  await phone.signIn(member);
  const tapAt = (instant) => {
    setClock(instant);
    return phone.tap();
  };
  return { member, phone, tapAt, stored: async () => (await member.api.get('/attendance/entries')).items };
}

const isPunch = (config) => config.url.startsWith('/attendance/clock-');
const answer = (status, data) => ({ status, headers: {}, data });
const refusal = (status) => answer(status, { error: { code: 'any', message: 'No.' } });

test('punches made with no network survive a restart, and arrive once with their device times', async (t) => {
  const { phone, tapAt, stored } = await employeeWithPhone(t);
  phone.line.cut();
  await tapAt(march(1, '09:00'));
  await tapAt(march(1, '17:20'));
  await phone.restart();
  assertHas(phone.entries()[0], { status: 'closed', hours: '8.33', waiting: true });

  setClock(march(3, '12:00'));
  phone.reconnect();
  await phone.drained();
  const [entry, ...others] = await stored();
  assert.deepEqual(others, []);
  assertHas(entry, {
    clockIn: march(1, '09:00'),
    clockOut: march(1, '17:20'),
    status: 'closed',
    offline: true,
  });
});

test('offline, an entry past its deadline is missed, and the next tap clocks in', async (t) => {
  const { phone, tapAt, stored } = await employeeWithPhone(t);
  phone.line.cut();
  for (const instant of [march(1, '09:00'), march(2, '09:00'), march(2, '17:20')]) await tapAt(instant);
  const shown = phone.entries().map((entry) => [statusAt(entry, Date.now()), entry.hours]);
  assert.deepEqual(shown, [
    ['missed', '0.00'],
    ['closed', '8.33'],
  ]);

  setClock(march(2, '18:00'));
  phone.reconnect();
  await phone.drained();
  assert.deepEqual(
    (await stored()).reverse().map(({ status, hours }) => [status, hours]),
    shown,
  );
});

test('a punch whose reply is lost is sent again and stored once', async (t) => {
  const { phone, stored } = await employeeWithPhone(t);
  const lost = new Set();
  phone.intercept = async (config, pass) => {
    const reply = await pass();
    if (!isPunch(config) || lost.has(config.url)) return reply;
    lost.add(config.url);
    throw new Error('The reply was lost');
  };
  await phone.tap();
  await phone.tap();
  await phone.drained();
  assert.equal(lost.size, 2);
  assert.deepEqual(
    (await stored()).map(({ status }) => status),
    ['closed'],
  );
  assert.deepEqual(refusedPunches(phone.state().outbox), []);
});

const DELAYS = {
  "a hotel's Wi-Fi page": answer(200, '<html>Welcome</html>'),
  "a proxy's own 404": answer(404, '404 page not found'),
  'a 408': refusal(408),
  'a 429': refusal(429),
  'a 503': refusal(503),
};

for (const [name, reply] of Object.entries(DELAYS)) {
  test(`${name} leaves a punch in the queue`, async (t) => {
    const { phone, stored } = await employeeWithPhone(t);
    let tries = 0;
    phone.intercept = async (config, pass) => (isPunch(config) && ++tries === 1 ? { ...reply } : pass());
    await phone.tap();
    await phone.drained();
    assert.equal(tries, 2);
    assert.equal((await stored()).length, 1);
  });
}

test('a punch carries the place if it is known in time, and never waits long for it', async (t) => {
  const { phone, stored } = await employeeWithPhone(t);
  await phone.tap(async () => ({ lat: 45.76, lng: 4.84 }));
  await phone.tap();
  await phone.drained();

  setClock(march(1, '09:01'));
  await phone.tap(() => new Promise(() => {}));
  assert.equal(countWaiting(phone.state()), 1);
  setClock(march(1, '09:01:03'));
  await phone.drained();
  const places = (await stored()).map(({ lat, lng, offline }) => [lat, lng, offline]);
  assert.deepEqual(places, [
    [null, null, false],
    [45.76, 4.84, false],
  ]);
});

test('a sent punch still shows when Home could not be fetched again, even after a restart', async (t) => {
  const { phone } = await employeeWithPhone(t);
  phone.intercept = (config, pass) => (isPunch(config) ? pass() : Promise.reject(new Error('No signal')));
  await phone.tap();
  await phone.drained();
  await phone.restart();
  assert.deepEqual(phone.home().attendance.entries, []);
  assert.deepEqual(
    phone.entries().map(({ status }) => status),
    ['open'],
  );
});

test("a manager's later change shows in place of the punch that was sent", async (t) => {
  const { phone } = await employeeWithPhone(t);
  await phone.tap();
  await phone.drained();
  await company.manager.api.post(`/attendance/entries/${phone.entries()[0].id}/review`, { absent: true });
  await until(() => phone.entries()[0].status === 'absent');
  assert.equal(phone.entries().length, 1);
});

test('refused punches are kept, hold up no others, and make a correction that recovers the hours', async (t) => {
  const { member, phone, tapAt, stored } = await employeeWithPhone(t);
  phone.line.cut();
  await member.api.post('/attendance/clock-in');
  for (const instant of [march(1, '09:30'), march(1, '12:00')]) await tapAt(instant);
  setClock(march(1, '13:00'));
  phone.reconnect();
  await phone.drained();
  await phone.restart();

  const [{ error, correction }, ...others] = refusedPunches(phone.state().outbox, await stored());
  assert.deepEqual([error.code, others], ['already_clocked_in', []]);
  const request = await member.api.post('/attendance/corrections', { ...correction, reason: error.message });
  await company.manager.api.post(`/attendance/corrections/${request.id}/approve`);
  assertHas((await stored())[0], { clockIn: march(1, '09:00'), clockOut: march(1, '12:00') });
});

test('on a full device the cache makes room for a punch, and one that cannot be stored never shows', async (t) => {
  const { phone } = await employeeWithPhone(t);
  phone.line.cut();
  phone.room = [...phone.stored.values()].join('').length;
  await phone.tap();
  assert.equal([...phone.stored.keys()].filter((key) => key.includes('/outbox/')).length, 1);

  phone.room = 0;
  await assert.rejects(phone.tap(), /full/);
  assert.equal(phone.entries()[0].status, 'open');
});

test('punches keep their order when the clock is set back between them', async (t) => {
  const { phone, tapAt } = await employeeWithPhone(t);
  phone.line.cut();
  await tapAt(march(1, '10:00'));
  setClock(march(1, '09:30'));
  await phone.restart();
  await phone.tap();
  await phone.restart();
  assert.deepEqual(
    phone.state().outbox.map(({ kind }) => kind),
    ['clock-in', 'clock-out'],
  );
});

test('a punch that waits hours for a token still counts at the time of the tap', async (t) => {
  const { phone, tapAt, stored } = await employeeWithPhone(t);
  await phone.tap();
  await phone.drained();
  phone.intercept = async (config, pass) => {
    const reply = await pass();
    if (config.url === '/auth/refresh') setClock(march(1, '19:30'));
    return reply;
  };
  await tapAt(march(1, '17:00'));
  await phone.drained();
  assertHas((await stored())[0], { hours: '8.00', clockOutOffline: true, clockSkewed: false });
});

test('a place that is found after the punch has stopped waiting is not added to it', async (t) => {
  const { phone, stored } = await employeeWithPhone(t);
  let found;
  phone.line.cut();
  await phone.tap(() => new Promise((resolve) => (found = resolve)));
  setClock(march(1, '12:00'));
  found({ lat: 1, lng: 2 });
  phone.reconnect();
  await phone.drained();
  assert.equal((await stored())[0].lat, null);
});

test('a device with no room to note what was sent still sends what follows', async (t) => {
  const { phone, stored } = await employeeWithPhone(t);
  phone.line.cut();
  await phone.tap();
  await phone.tap();
  phone.room = 0;
  phone.reconnect();
  assert.ok(await until(async () => (await stored())[0]?.status === 'closed'));
});

test('a damaged draft or cache costs nothing else', async (t) => {
  const { phone } = await employeeWithPhone(t);
  phone.line.cut();
  await phone.tap();
  for (const key of phone.stored.keys()) if (!/outbox|session/.test(key)) phone.stored.set(key, '{"cut');
  await phone.restart();
  assert.deepEqual([phone.state().status.ready, countWaiting(phone.state())], [true, 1]);
});

test('a slow device that clocks out offline just after clocking in gets the time that it measured', async (t) => {
  const { member } = await employeeWithPhone(t);
  const { id: entryId } = await member.api.post('/attendance/clock-in', { deviceTime: march(1, '08:50') });
  setClock(march(1, '10:00'));
  const entry = await member.api.post('/attendance/clock-out', {
    entryId,
    offline: true,
    deviceTime: march(1, '08:56'),
  });
  assertHas(entry, { clockOut: march(1, '09:06'), hours: '0.10' });
});
