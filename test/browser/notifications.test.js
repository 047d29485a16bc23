import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForShift } from '../support/attendance.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { unreadOf } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();

const ASKS = 'Hélène Roux asks for a shift change';
const bannerOf = ({ page }, name) => page.getByRole('alert').getByRole('button', { name });

test('a request and its decision each show as a banner that opens the request', async (t) => {
  const { manager, report } = await createCompany(server);
  const [boss, worker] = [await openAppAs(t, server, manager), await openAppAs(t, server, report)];
  await boss.tap('Notifications');
  await boss.sees('No notifications');

  await askForShift(report);
  await bannerOf(boss, ASKS).click();
  await boss.tap('Approve');
  await bannerOf(worker, 'Marc Morel approved your shift change').click();
  await worker.sees('Approved');
  await worker.tap('Back');
  await worker.button('Notifications').waitFor();
  await until(async () => (await unreadOf(report)) === 0);
});

test('a banner leaves by itself and not for a reload to bring back, and the inbox keeps it', async (t) => {
  const { manager, report } = await createCompany(server);
  const app = await openAppAs(t, server, manager);
  await app.tap('Notifications');
  await app.sees('No notifications');
  await askForShift(report, { reason: 'Evening class' });
  const [banner, back] = [await bannerOf(app, ASKS).boundingBox(), await app.button('Back').boundingBox()];
  assert.ok(banner.y >= back.y + back.height);
  await bannerOf(app, ASKS).waitFor({ state: 'detached' });

  await Promise.all([askForShift(report), askForShift(report)]);
  await app.open();
  await app.button('3 unread notifications').waitFor();
  assert.equal(await bannerOf(app, ASKS).count(), 0);

  await app.tap('3 unread notifications');
  await app.text('Permanently, 10:00 – 18:00 · Evening class').click();
  await app.button('Approve').waitFor();
  await until(async () => (await unreadOf(manager)) === 2);
  await app.tap('Back');
  await app.tap('Mark all as read');
  await app.stopsSeeing(/^Unread/);
  assert.equal(await unreadOf(manager), 0);
});

test('opening a record by its address marks its notifications as read', async (t) => {
  const { manager, report } = await createCompany(server);
  const [{ id }] = [await askForShift(report), await askForShift(report)];
  const app = await openAppAs(t, server, manager);
  await app.open(`requests/shift_change/${id}`);
  await until(async () => (await unreadOf(manager)) === 1);
  await app.tap('Back');
  await app.sees('Approvals');
  await app.tap('Back');
  await app.choose('Home', 'tab');
  await app.button('1 unread notification').waitFor();
});

test('a toggle is kept on the server, and moves back when it cannot be', async (t) => {
  const { report } = await createCompany(server);
  const app = await openAppAs(t, server, report);
  const toggle = (name, checked) => app.page.getByRole('switch', { name, checked });
  await app.open('settings');
  await toggle('E-mail digest').click();
  await app.text('Answers to my requests').click();
  await until(async () => {
    const { digest, decisions } = await report.api.get('/notifications/settings');
    return !digest && !decisions;
  });
  await toggle('E-mail digest', false).waitFor();
  assert.equal(await toggle('Requests to decide').count(), 0);

  await app.cutOff();
  await toggle('Missed clock-outs').click();
  await app.sees(/^The server cannot be reached/);
  await toggle('Missed clock-outs', true).waitFor();
});
