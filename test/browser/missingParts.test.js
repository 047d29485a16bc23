// Screens that have some of their replies. test/screens has them with none.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { draftInvoice } from '../support/billing.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { addFile, addFolder, share } from '../support/drive.js';
import { addExpense } from '../support/expenses.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false });

/** The app, for which the server fails at the addresses that match a `pattern`, until `mend`. */
async function openFailing(t, person, pattern) {
  const app = await openAppAs(t, server, person, { serviceWorkers: 'block' });
  const json = { error: { code: 'internal', message: 'Something went wrong.' } };
  app.expectRefusal(500);
  await app.page.route(
    ({ pathname, search }) => !pathname.startsWith('/app/') && pattern.test(pathname + search),
    (route) => route.fulfill({ status: 500, json }),
  );
  return { ...app, mend: () => app.page.unrouteAll() };
}

test("a task says which of its parts could not be loaded, and one 'Try again' brings them all", async (t) => {
  const { admin } = await createCompany(server);
  const { id } = await admin.api.post('/tasks', { title: 'Hang the chandelier' });
  await admin.api.post('/tasks', { title: 'Hire a scaffold', parentId: id });
  await admin.api.post(`/tasks/${id}/comments`, { body: 'Free until noon.' });
  await admin.api.post(`/tasks/${id}/time-entries`, { minutes: 45 });
  const app = await openFailing(t, admin, /parentId|comments|time-entries/);
  await app.open(`tasks/${id}`);
  for (const part of ['subtasks', 'time entries', 'comments'])
    await app.sees(`The ${part} could not be loaded.`);
  assert.equal(await app.page.getByText('No comments').count(), 0);

  await app.mend();
  await app.tap('Try again');
  await app.sees('Hire a scaffold');
  await app.sees('Free until noon.');
  await app.stopsSeeing('Try again');
});

test('leave whose balances could not be loaded says so', async (t) => {
  const { report } = await createCompany(server);
  const app = await openFailing(t, report, /^\/leave\/overview/);
  await app.open('leave');
  await app.sees('The balances could not be loaded.');
  await app.mend();
  await app.tap('Try again');
  await app.sees('Annual leave');
});

test("a member's new shift waits for that member", async (t) => {
  const { admin, report } = await createCompany(server);
  const app = await openFailing(t, admin, /^\/members\//);
  await app.open(`shifts/new?memberId=${report.id}`);
  await app.sees('This could not be loaded');
  assert.equal(await app.button('Save').count(), 0);
  await app.mend();
  await app.tap('Try again');
  await app.sees(report.name);
});

test('nothing is moved to a folder whose warnings could not be loaded', async (t) => {
  const { report, manager } = await createCompany(server);
  const folder = await addFolder(manager, 'Sites');
  await share(manager, folder, report, { canEdit: true });
  await addFile(report, 'Scan.txt');
  const app = await openFailing(t, report, new RegExp(`^/files/${folder.id}`));
  await app.open('files');
  await app.tap('Actions for “Scan.txt”');
  await app.tap('Move');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sites' }).click();
  await app.sees('This folder could not be loaded.');
  assert.equal(await app.button('Move here').count(), 0);

  await app.mend();
  await app.tap('Try again');
  await app.sees('What you move here becomes Marc Morel’s, and is shared as this folder is.');
  await app.sees('Move here');
});

test("offline, a project whose tasks aren't on the device doesn't claim that there are none", async (t) => {
  const { admin, report } = await createCompany(server);
  const { id } = await admin.api.post('/projects', { name: 'Hotel lobby', memberIds: [report.id] });
  for (let number = 0; number <= LIMITS.page; number += 1)
    await admin.api.post('/tasks', { title: `Chore ${number}`, priority: 'urgent' });
  await admin.api.post('/tasks', { title: 'Wax', priority: 'low', projectId: id, assigneeId: report.id });
  const app = await openFailing(t, admin, /projectId/);
  await app.open(`projects/${id}`);
  await app.sees('Hotel lobby');
  await until(() => app.page.evaluate(() => JSON.stringify(localStorage).includes('board {}')));

  await app.mend();
  app.disconnect();
  await app.sees('Only the tasks saved on this device are shown.');
  await app.sees('This could not be loaded');
});

test('a list says that its totals could not be loaded', async (t) => {
  const { admin } = await createCompany(server);
  await Promise.all([addExpense(admin), draftInvoice(admin)]);
  const app = await openFailing(t, admin, /totals|leave\/calendar/);
  for (const address of ['expenses', 'invoices', 'leave/calendar']) {
    await app.open(address);
    await app.sees('The totals could not be loaded.');
  }
});
