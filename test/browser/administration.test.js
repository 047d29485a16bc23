import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { apiClient } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { openApp, openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { rowsIn } from '../support/expenses.js';
import { randomSecret, serverForFile } from '../support/server.js';

const server = await serverForFile({ settings: { PUBLIC_URL: 'https://cadran.example.com' } });

test('an administrator follows the first steps, changes settings and permissions, and reads it in the log', async (t) => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const app = await openAppAs(t, server, admin);
  await app.tap(/^Set up your workspace/);
  await app.tap(/^Give them shifts/);
  await app.choose('Workshop');
  await app.sees('Hélène Roux, Marc Morel');
  await app.tap('Save');
  await app.sees('Steps done: 3 of 5');
  await app.tap('Hide');
  await app.stopsSeeing('First steps');

  await app.tap('Workspace settings');
  await app.tap(/^Time zone/);
  await app.fill({ 'City, or the time there': 'new york' });
  await app.choose(/^New York/);
  await app.sees(/will start at 09:00, New York time/);
  await app.tap('Save');

  await app.tap('Permissions');
  await app.tap(/^Tickets/);
  await app.choose(/^Everyone’s/);
  await app.tap('Save');
  await app.sees('Changed');
  const scope = async () => (await report.api.get('/me')).permissions.tickets.scope;
  assert.equal(await scope(), 'all');
  await app.tap('Restore the starting permissions');
  await app.tap('Restore');
  await app.stopsSeeing('Changed');
  assert.equal(await scope(), 'own');

  await app.open(`members/${manager.id}`);
  await app.tap('Deactivate');
  await app.tap('Hand over to');
  await app.choose(outsider.name, 'checkbox');
  await app.sees(/^Omar Oudin becomes their manager/);
  await app.tap('Deactivate');
  await app.sees('Reactivate');

  await app.open('administration/audit');
  await app.sees('Reports to: Marc Morel → Omar Oudin');
  await app.tap('Kind');
  await app.choose('Settings', 'checkbox');
  await app.tap('Done');
  await app.stopsSeeing('Alice Aubert deactivated Marc Morel');
  await app.sees('Time zone: Paris → New York');
});

test('an invitee opens the link, only asks for the code, and later accepts a new address', async (t) => {
  const { admin } = await createCompany(server);
  const { id, email } = await admin.api.post('/members', {
    name: 'Inès Petit',
    email: 'ines+work@example.com',
    role: 'employee',
  });
  const [link] = (await server.mailbox.next(email)).text.match(/join\?\S+/);
  const app = await openApp(t, server);
  await app.open(link);
  await app.tap('E-mail me a code');
  await app.fill({ '6-digit code': await server.mailbox.nextCode(email) });
  await app.tap('Sign in');
  await app.tap('Not now');
  await app.sees('Hello, Inès');

  await app.open(link.replace('ines', 'other'));
  await app.sees(/^This invitation is for another account/);
  await app.sees('Hello, Inès');

  await admin.api.patch(`/members/${id}`, { email: 'other+work@example.com' });
  await app.sees(/^An administrator proposes other\+work@example.com/);
  await app.tap('Accept');
  await app.stopsSeeing('A new e-mail address for you');
  assertHas(await admin.api.get(`/members/${id}`), { email: 'other+work@example.com', proposedEmail: null });
});

test('first passwords for more than one call make one list, even when a reply is lost', async (t) => {
  const { admin, workspace } = await createCompany(server);
  const count = LIMITS.passwordsAtOnce + 2;
  for (const number of times(count, (index) => index + 10))
    await admin.api.post('/members', {
      name: `Member ${number}`,
      email: `m${number}@example.com`,
      role: 'employee',
    });
  const app = await openAppAs(t, server, admin);
  await app.open('members');
  await app.choose('Not yet in');
  await app.tap('Give first passwords');

  let calls = 0;
  app.expectProblem(/net::ERR_/);
  await app.page.route(
    ({ pathname }) => pathname === '/members/first-passwords',
    (route) => ((calls += 1) === 2 ? route.fetch().then(() => route.abort()) : route.continue()),
  );
  await app.tap('Create the passwords');
  await app.sees(/^The server cannot be reached/);
  await app.tap('Continue');
  await app.sees(`${count} passwords created`);
  await app.tap('Back');
  await app.sees('Leave without saving the list?');
  await app.tap('Cancel');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Save the list')]);
  const rows = rowsIn(await readFile(await download.path()));
  assert.equal(rows.length, count);
  const stored = await app.page.evaluate(() => JSON.stringify(localStorage));
  for (const { Name: name, 'E-mail address': email, 'First password': password } of [rows[0], rows.at(-1)]) {
    assertHas(await apiClient(server).signIn({ workspace: workspace.name, email, password }), { name });
    assert.ok(!stored.includes(password));
  }
});

test('a member who is corrected after a lost reply is added once', async (t) => {
  const { admin, workspace } = await createCompany(server);
  const [email, password] = ['ines@example.com', randomSecret()];
  const app = await openAppAs(t, server, admin);
  await app.open('members/new');
  await app.fill({
    'Full name': 'Inès Petit',
    'E-mail address': 'ines@example.org',
    'First password': password,
  });

  let posts = 0;
  app.expectProblem(/net::ERR_/);
  await app.page.route(
    ({ pathname }) => pathname === '/members',
    (route) =>
      route.request().method() === 'POST' && (posts += 1) === 1
        ? route.fetch().then(() => route.abort())
        : route.continue(),
  );
  await app.tap('Save');
  await app.sees(/^The server cannot be reached/);
  await app.fill({ 'E-mail address': email });
  await app.tap('Save');
  await app.sees('Inès Petit was added');
  assert.equal((await admin.api.get('/members', { q: 'petit' })).items.length, 1);
  assertHas(await apiClient(server).signIn({ workspace: workspace.name, email, password }), { email });
});

test('two administrators who change one permission at once both keep their change', async (t) => {
  const { admin, report } = await createCompany(server);
  const app = await openAppAs(t, server, admin);
  await app.open('administration/permissions');
  await app.tap(/^Tickets/);
  await app.choose(/^Everyone’s/);
  await admin.api.put('/permissions/employee/tickets', { canEdit: false });
  await app.tap('Save');
  await app.sees('Saved, and applied at once');
  assertHas((await report.api.get('/me')).permissions.tickets, { scope: 'all', canEdit: false });
});
