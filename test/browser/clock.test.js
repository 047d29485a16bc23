import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, iso, MINUTE, ms, timeIn } from '@cadran/common/time.js';
import { assertHas } from '../support/assertions.js';
import { queued } from '../support/attendance.js';
import { openAppAs } from '../support/browser.js';
import { createCompany, giveShift } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const timeZone = zoneAtMidday();
const company = await createCompany(server, { timeZone });

async function employeeAtHome(t, options) {
  const member = await company.hire({ managerId: company.manager.id });
  await giveShift(company, member, '09:00', '17:00');
  const stored = async () => (await member.api.get('/attendance/entries')).items;
  return { member, stored, app: await openAppAs(t, server, member, options) };
}

test('acceptance 1: one tap clocks in and history shows the entry open; another closes it with its hours', async (t) => {
  const geolocation = { latitude: 45.76, longitude: 4.84 };
  const { app, stored } = await employeeAtHome(t, { geolocation, permissions: ['geolocation'] });
  await app.sees('09:00 – 17:00');
  // However busy the machine, the place is then found in time and the punch leaves as an online one.
  await app.page.clock.setFixedTime(Date.now());
  await app.tap('Clock in');
  await app.sees('Clock out');
  await app.choose('More', 'tab');
  await app.tap('Attendance');
  await app.sees('Open');
  assertHas(await until(async () => (await stored())[0]), {
    status: 'open',
    lat: 45.76,
    lng: 4.84,
    offline: false,
  });

  await app.tap('Back');
  await app.choose('Home', 'tab');
  await app.tap('Clock out');
  await app.sees('Clock in');
  await app.open('attendance');
  await app.sees('Closed');
  await app.sees(/^\d\d:\d\d – \d\d:\d\d · 0\.0\d\sh$/);
  await until(async () => (await stored())[0].status === 'closed');
});

test('without location the punch is still recorded, and a double tap makes one punch', async (t) => {
  const { app, stored } = await employeeAtHome(t);
  await app.button('Clock in').dblclick();
  await app.sees('Clock out');
  await app.stopsSeeing('Waiting to be sent');
  assert.deepEqual(
    (await stored()).map(({ status, lat }) => [status, lat]),
    [['open', null]],
  );
});

test('cut off, clock in, clock out, restart, reconnect: one entry, with both device times', async (t) => {
  const { app, stored } = await employeeAtHome(t);
  const [arrival, departure] = [Date.now() - 3 * HOUR, Date.now() - HOUR];
  await app.cutOff();
  await app.page.clock.setFixedTime(arrival);
  await app.tap('Clock in');
  await app.page.clock.setFixedTime(departure);
  await app.tap('Clock out');
  await app.sees('Offline · 2 items waiting');

  await app.page.clock.setSystemTime(Date.now());
  await app.page.reload();
  await app.sees('Offline · 2 items waiting');
  await app.sees('2.00 h');
  assert.deepEqual(await stored(), []);

  app.reconnect();
  await app.stopsSeeing('Waiting to be sent');
  await app.sees('Made offline');
  const [entry, ...others] = await stored();
  assert.deepEqual(others, []);
  assertHas(entry, {
    clockIn: iso(arrival),
    clockOut: iso(departure),
    hours: '2.00',
    clockInOffline: true,
    clockOutOffline: true,
    clockSkewed: false,
  });
  assert.ok(ms(entry.clockInReceivedAt) > departure);
});

test('a refused punch stays on Home, and one tap sends it as a correction', async (t) => {
  const { app, member } = await employeeAtHome(t);
  const tapped = Date.now() - 30 * MINUTE;
  app.expectRefusal(409);
  await app.cutOff();
  await app.page.clock.setFixedTime(tapped);
  await app.tap('Clock in');
  await app.sees('Clock out');
  await app.page.clock.setSystemTime(Date.now());
  const elsewhere = await member.api.post('/attendance/clock-in');

  app.reconnect();
  await app.sees('A punch was not recorded');
  await app.page.reload();
  await app.tap('Send as a correction');
  await app.stopsSeeing('A punch was not recorded');
  const { items } = await member.api.get('/attendance/corrections');
  assertHas(items[0], { previousClockIn: elsewhere.clockIn, clockIn: iso(tapped), status: 'pending' });
});

test("a device far away shows the workspace's time, and a punch from elsewhere without a refresh", async (t) => {
  const { app, member } = await employeeAtHome(t, { timezoneId: 'Asia/Kathmandu' });
  const entry = await member.api.post('/attendance/clock-in', queued(iso(Date.now() - 2 * HOUR)));
  await app.sees(`Since ${timeIn(entry.clockIn, timeZone)}`);
  await app.sees(/^2:0\d:\d\d$/);
  assert.equal(await app.text('Today’s shift').count(), 1);
});
