import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, iso } from '@cadran/common/time.js';
import { attendanceApi } from '../../src/store/attendanceApi.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false, model: false });
const { admin, manager, report } = await createCompany(server);

test("a colleague's punch renews who is in, and a manager's Home only if it is a missed one", async (t) => {
  // Events keep their order, so those of the company's founding have then all gone out.
  const socket = await openSocket(admin.api);
  await socket.hears('attendance', (await admin.api.post('/attendance/clock-in', {})).id);

  const device = await openDevice(t, server);
  await device.signIn(manager);
  await device.connected();
  await device.dispatch(attendanceApi.presence.initiate({}));
  const countIn = () => attendanceApi.presence.select({})(device.state()).data.pages[0].counts.in;
  const before = device.requests.length;

  const { id: entryId } = await report.api.post('/attendance/clock-in', {});
  await until(() => countIn() === 1, 'the clock-in to show');
  await report.api.post('/attendance/clock-out', { entryId });
  await until(() => countIn() === 0, 'the clock-out to show');
  assert.ok(!device.requests.slice(before).includes('GET /home'));

  await report.api.post('/attendance/clock-in', { offline: true, deviceTime: iso(Date.now() - 3 * DAY) });
  await until(() => device.home().attendance.missedCount === 1, 'the missed clock-out to show on Home');
});
