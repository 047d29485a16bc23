import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn, DAY } from '@cadran/common/time.js';
import { askForShift } from '../support/attendance.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const timeZone = zoneAtMidday();
const company = await createCompany(server, { timeZone });
const today = dateIn(Date.now(), timeZone);

test('after a lost reply, sending again makes one request, and sending something else makes another', async (t) => {
  const member = await company.hire();
  const app = await openAppAs(t, server, member, { serviceWorkers: 'block' });
  const count = async () => (await member.api.get('/requests')).items.length;
  app.expectProblem(/net::ERR_FAILED/);
  await app.open('attendance/correction');
  await app.page.route('**/attendance/corrections', (route) => route.fetch().then(() => route.abort()), {
    times: 2,
  });
  await app.fill({ Date: addDays(today, -3), 'Start time': '09:00', 'End time': '17:00', Reason: 'Forgot' });
  for (let tries = 0; tries < 2; tries += 1) {
    await Promise.all([app.page.waitForEvent('requestfailed'), app.tap('Send request')]);
    await app.sees(/^The server cannot be reached/);
  }
  assert.equal(await count(), 1);

  await app.fill({ Date: addDays(today, -2) });
  await app.tap('Send request');
  await app.sees('My requests');
  assert.equal(await count(), 2);
});

test('times are typed on the 24-hour clock in any browser, and a half-typed one is an error', async (t) => {
  const app = await openAppAs(t, server, await company.hire(), { locale: 'en-US' });
  await app.open(`attendance/correction?date=${addDays(today, -2)}`);
  await app.field('Start time').pressSequentially('2200');
  await app.field('End time').pressSequentially('6:0');
  await app.fill({ Reason: 'Night work' });
  await app.tap('Send request');
  await app.sees('Enter a time, such as 17:30.');
  await app.field('End time').click();
  await app.page.keyboard.type('600');
  await app.tap('Send request');
  await app.sees('22:00 – 06:00 (+1 d) · 8.00 h');
  assert.equal(await app.text('Pending').count(), 1);
});

test('a draft says that it is one, keeps its day, and can be discarded', async (t) => {
  const app = await openAppAs(t, server, company.admin);
  await app.open('attendance/correction');
  await app.fill({ Reason: 'Forgot' });
  const tab = await app.anotherTab();
  await tab.open(`members/${company.report.id}`);
  await tab.choose('Administrator');
  await tab.page.reload();
  await tab.tap('Discard the draft');
  await tab.page.getByRole('radio', { name: 'Employee', checked: true }).waitFor();

  await app.page.clock.setSystemTime(Date.now() + 3 * DAY);
  await app.page.reload();
  await app.sees('This is a draft from earlier. It has not been saved.');
  assert.deepEqual(
    [await app.field('Date').inputValue(), await app.field('Reason').inputValue()],
    [today, 'Forgot'],
  );
});

test('the request that moves up after a decision cannot be approved by the same double tap', async (t) => {
  for (const reason of ['First', 'Second']) await askForShift(company.report, { reason });
  const app = await openAppAs(t, server, company.manager);
  await app.tap('Pending approvals 2');
  await app.sees('First');
  await app.page.evaluate(() => {
    window.asItMovedUp = new Promise((resolve) => {
      const approve = () =>
        [...document.querySelectorAll('button')].find((button) => button.textContent === 'Approve');
      const look = () =>
        document.body.textContent.includes('First') || resolve({ disabled: approve().disabled });
      new MutationObserver(look).observe(document.body, { subtree: true, childList: true });
    });
  });
  await app.button('Approve').first().click();
  assert.deepEqual(await app.page.evaluate('asItMovedUp'), { disabled: true });
});

test('Enter submits from a date, a time and an invoice line, but never drops a half-typed date', async (t) => {
  const member = await company.hire({ role: 'finance' });
  const app = await openAppAs(t, server, member);
  await app.open('attendance/correction');
  await app.fill({ Date: addDays(today, -3), 'Start time': '09:00', Reason: 'Forgot' });
  await app.field('End time').pressSequentially('1715\n');
  await app.sees(/09:00 – 17:15/);

  await app.open('tasks/new');
  await app.fill({ Title: 'Count the stock' });
  await app.field('Due date').pressSequentially('12\n');
  await app.page.getByRole('alert').first().waitFor();
  assert.deepEqual((await member.api.get('/tasks')).items, []);
  await app.fill({ 'Due date': today });
  await app.field('Due date').press('Enter');
  await until(async () => (await member.api.get('/tasks')).items[0]?.dueDate === today);

  await app.open('invoices/new');
  await app.fill({ Client: 'Acme', Description: 'Lamps', Quantity: '2', 'Unit price': '50' });
  await app.field('Unit price').press('Enter');
  await until(async () => (await member.api.get('/invoices')).items[0]?.total === '100.00');
});

test('a form shows what a colleague wrote meanwhile in a field that is being changed, and keeps what was typed', async (t) => {
  const { manager, report } = await createCompany(server);
  const { id } = await report.api.post('/tasks', { title: 'Paint', description: 'Two coats' });
  const app = await openAppAs(t, server, report);
  await app.open(`tasks/${id}/edit`);
  await app.fill({ 'Description (optional)': 'Three coats' });
  await manager.api.patch(`/tasks/${id}`, { description: 'Two coats, in blue' });
  await app.sees(/^Someone has changed this meanwhile/);
  await app.sees('Two coats, in blue');
  assert.equal(await app.field('Description (optional)').inputValue(), 'Three coats');

  await app.open('');
  await manager.api.patch(`/tasks/${id}`, { description: 'Two coats, in red' });
  await app.open(`tasks/${id}/edit`);
  await app.sees('Two coats, in red');
  await app.fill({ 'Description (optional)': 'Two coats, in red' });
  await app.stopsSeeing(/^Someone has changed/);
});
