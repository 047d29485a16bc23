import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { openApp, openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { randomSecret, serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const company = await createCompany(server, { timeZone: zoneAtMidday() });
const workspace = company.workspace.name;

const storageOf = (app) => app.page.evaluate(() => JSON.stringify(localStorage) + document.cookie);

test('a wrong workspace or password says so, and a link opened before signing in is followed after', async (t) => {
  const app = await openApp(t, server);
  const { credentials } = company.report;
  [401, 404].forEach(app.expectRefusal);
  await app.open('requests');
  await app.enterWorkspace('Nowhere');
  await app.sees('Workspace not found');
  await app.enterWorkspace(` ${workspace.toUpperCase()} `);
  await app.typePassword({ ...credentials, password: randomSecret() });
  await app.sees('The e-mail address or the password is wrong.');
  await app.typePassword(credentials);
  await app.sees('No requests yet');
  await app.tap('Back');
  await app.choose('Home', 'tab');
  await app.sees('Hello, Hélène');

  const [cookie] = await app.page.context().cookies();
  assert.deepEqual([cookie.httpOnly, cookie.sameSite], [true, 'Strict']);
  assert.ok(!(await storageOf(app)).includes(cookie.value.split('.').at(-1)));
});

test('an invited member signs in with a mailed code, chooses a password and later changes it', async (t) => {
  const email = 'ines@example.com';
  const [first, second] = [randomSecret(), randomSecret()];
  await company.admin.api.post('/members', { name: 'Inès Invitée', email, role: 'employee' });
  await server.mailbox.next(email);

  const app = await openApp(t, server);
  await app.open();
  await app.enterWorkspace(workspace);
  await app.fill({ 'E-mail address': email });
  await app.tap('E-mail me a code');
  await app.sees('6-digit code');
  await app.page.reload();
  await app.fill({ '6-digit code': await server.mailbox.nextCode(email) });
  await app.tap('Sign in');
  await app.fill({ 'New password': 'short' });
  await app.tap('Save');
  await app.sees('Use at least 8 characters.');
  await app.fill({ 'New password': first });
  await app.tap('Save');
  await app.sees('Hello, Inès');

  await app.open('settings');
  await app.tap('Change password');
  await app.fill({ 'Current password': first, 'New password': second });
  await app.tap('Save');
  await app.sees('Password saved');
  assert.equal((await apiClient(server).signIn({ workspace, email, password: second })).email, email);
  await refused(apiClient(server).signIn({ workspace, email, password: first }), 401);
});

test('a sign-in that ends keeps the draft and the queued punch, which then goes once', async (t) => {
  const member = await company.hire();
  const app = await openAppAs(t, server, member);
  app.expectRefusal(401);
  await app.cutOff();
  await app.tap('Clock in');
  await app.sees('Clock out');
  await app.open('shifts/change');
  await app.fill({ Reason: 'School run' });

  const password = randomSecret();
  await member.api.put('/me/password', { password, currentPassword: member.credentials.password });
  app.reconnect();
  await app.sees(/^Your sign-in has ended/);
  await app.typePassword({ email: member.email, password });
  await app.sees('Clock out');
  await app.stopsSeeing('Waiting to be sent');
  await app.open('shifts/change');
  assert.equal(await app.field('Reason').inputValue(), 'School run');
  assert.equal((await member.api.get('/attendance/entries')).items.length, 1);
});

test('signing out warns of what is unsent, and the next member sees nothing of the last, even for a frame', async (t) => {
  const [first, second] = [
    await company.hire({ name: 'Prudence Premier' }),
    await company.hire({ name: 'Sacha Second' }),
  ];
  const app = await openAppAs(t, server, first);
  await app.cutOff();
  await app.tap('Clock in');
  await app.choose('More', 'tab');
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.sees('1 item is only on this device. Signing out deletes it.');
  await app.tap('Sign out anyway');
  await app.field('Password').waitFor();
  await until(async () => !(await storageOf(app)).includes(first.id));

  await app.page.evaluate(() => {
    window.everShown = '';
    const note = () => (window.everShown += document.body.textContent);
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  app.reconnect();
  await app.typePassword(second.credentials);
  await app.sees('Clock in');
  const everShown = await app.page.evaluate(() => window.everShown);
  assert.match(everShown, /Sacha/);
  assert.doesNotMatch(everShown, /Prudence|Clock out|Waiting/);
});

test('two tabs share one sign-in, and a deactivation ends both at once', async (t) => {
  const member = await company.hire();
  const app = await openAppAs(t, server, member);
  app.expectRefusal(401);
  const tab = await app.anotherTab();
  await tab.open();
  await tab.tap('Clock in');
  await app.sees('Clock out');

  await company.admin.api.post(`/members/${member.id}/deactivate`);
  for (const each of [app, tab]) await each.sees(/^Your sign-in has ended/);
  assert.equal(await app.text('Clock out').count(), 0);
});

test('a code into an account that was in use before leads to a new password, now or from Home', async (t) => {
  const member = await company.hire();
  const app = await openApp(t, server);
  await app.open();
  await app.enterWorkspace(workspace);
  await app.fill({ 'E-mail address': member.email });
  await app.tap('E-mail me a code');
  await app.fill({ '6-digit code': await server.mailbox.nextCode(member.email) });
  await app.tap('Sign in');
  await app.sees(/^This account was in use before/);
  await app.tap('Not now');

  await app.tap('Change password');
  await app.fill({ 'New password': randomSecret() });
  await app.tap('Save');
  await app.sees('Password saved');
  await app.button('Change password').waitFor({ state: 'hidden' });
  await refused(member.api.get('/me'), 401);
});
