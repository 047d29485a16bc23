import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSING_TYPE } from '@cadran/common/schemas/notifications.js';
import { localPushChannel } from '../../dev/pushChannel.js';
import { notificationTypes } from '../../server/features/notifications/types.js';
import { NOTIFICATION_TYPES } from '../../src/screens/notifications/notificationTypes.js';
import { bannersDismissed } from '../../src/store/banners.js';
import { notificationsApi } from '../../src/store/notificationsApi.js';
import { signOut } from '../../src/store/signIn.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false });

/** The reason that each gives. */
const bannersOn = (device) => device.state().banners.queue.map(({ body }) => body.split(' · ').at(-1));
const badgeShows = (device, count) =>
  until(() => device.home().notifications.unreadCount === count, `a badge of ${count}`);
const devicesOf = ({ id }) => server.sql('SELECT platform FROM devices WHERE "memberId" = $1', [id]);

/** The manager's device, once its socket is open. */
async function managerAtWork(t, openPushChannel) {
  const company = await createCompany(server);
  const device = await openDevice(t, server, { openPushChannel });
  await device.signIn(company.manager);
  await device.connected();
  return { ...company, device, ask: (reason) => askForShift(company.report, { reason }) };
}

test('the app can open every type of notification that the server sends', () => {
  assert.deepEqual(
    Object.keys(NOTIFICATION_TYPES).sort(),
    [...notificationTypes.keys(), PASSING_TYPE].sort(),
  );
});

test('with no PushChannel, the badge and a banner follow by themselves', async (t) => {
  const { device, manager, ask } = await managerAtWork(t);
  await ask('First');
  await badgeShows(device, 1);
  assert.deepEqual([bannersOn(device), await devicesOf(manager)], [['First'], []]);
  await manager.api.post('/notifications/read');
  await badgeShows(device, 0);
});

test('what a PushChannel brings first shows once, though Home and the inbox bring it too', async (t) => {
  const { device, ask } = await managerAtWork(t, localPushChannel('ios'));
  const pushed = until(() => bannersOn(device).length > 0);
  device.intercept = (config, pass) => pushed.then(pass);
  const { id } = await ask('First');
  await pushed;
  device.dispatch(bannersDismissed(id));

  await badgeShows(device, 1);
  await device.dispatch(notificationsApi.inbox.initiate({})).unwrap();
  assert.deepEqual(bannersOn(device), []);
});

test('what Home brings first shows once, though a slow PushChannel brings it too', async (t) => {
  let push;
  const slow = () => ({
    register: async () => 'slow',
    onNotification: (listener) => (push = listener) && (() => null),
  });
  const { device, ask } = await managerAtWork(t, slow);
  await ask('First');
  await badgeShows(device, 1);
  push(device.home().notifications.newest[0]);
  assert.deepEqual(bannersOn(device), ['First']);
});

test('what was there at start-up shows no banner, and what came while offline does', async (t) => {
  const { device, ask } = await managerAtWork(t);
  device.line.cut();
  for (const reason of ['One', 'Two', 'Three', 'Four']) await ask(reason);
  await device.restart();
  device.reconnect();
  await badgeShows(device, 4);
  await device.dispatch(notificationsApi.inbox.initiate({})).unwrap();
  assert.deepEqual(bannersOn(device), []);

  device.line.cut();
  await ask('In a tunnel');
  device.reconnect();
  await badgeShows(device, 5);
  assert.deepEqual(bannersOn(device), ['In a tunnel']);
});

test('a burst keeps the banner that is showing and the latest two, and signing out drops them', async (t) => {
  const { device, ask } = await managerAtWork(t, localPushChannel('ios'));
  await ask('One');
  await badgeShows(device, 1);
  for (const reason of ['Two', 'Three', 'Four', 'Five']) await ask(reason);
  await badgeShows(device, 5);
  assert.deepEqual(bannersOn(device), ['One', 'Four', 'Five']);
  await device.dispatch(signOut());
  assert.deepEqual(bannersOn(device), []);
});

test('a PushChannel that starts offline registers once the network is back', async (t) => {
  const { device, manager } = await managerAtWork(t, localPushChannel('ios'));
  const registered = () => until(async () => (await devicesOf(manager))[0]);
  await registered();
  device.line.cut();
  await server.sql('DELETE FROM devices WHERE "memberId" = $1', [manager.id]);
  await device.restart();
  await until(() => !device.state().status.online);
  device.reconnect();
  assert.deepEqual(await registered(), { platform: 'ios' });
});
