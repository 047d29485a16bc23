import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { randomSecret } from '../support/server.js';
import { newInstallation } from '../support/shipped.js';

const { server, founder } = await newInstallation();
const newcomer = { email: 'noe@example.com', password: randomSecret() };

test('the shipped server, with an empty database and no mail, takes a company to its first punch', async (t) => {
  const admin = await openApp(t, server);
  await admin.signIn({ credentials: founder });
  await admin.choose('More', 'tab');
  await admin.tap('Administration');
  await admin.tap('Members');
  await admin.tap('Add a member');
  await admin.fill({ 'Full name': 'Noé Nouveau', 'E-mail address': founder.email });
  await admin.tap('Save');
  await admin.sees('This is required.');
  await admin.fill({ 'First password': newcomer.password });
  assert.ok(!(await admin.page.evaluate(() => JSON.stringify(localStorage))).includes(newcomer.password));
  admin.expectRefusal(409);
  await admin.tap('Save');
  await admin.sees('Another member already has this e-mail address.');
  await admin.fill({ 'E-mail address': newcomer.email });
  await admin.tap('Reports to (optional)');
  await admin.choose('Ada Dupré', 'checkbox');
  await admin.tap('Save');
  await admin.sees('Noé Nouveau was added');

  await admin.tap('Back');
  await admin.tap('Shifts');
  await admin.tap('Set a shift');
  await admin.tap('Members');
  await admin.choose('Everyone', 'checkbox');
  await admin.tap('Done (2)');
  await admin.fill({ 'Start time': '08:00', 'End time': '16:00' });
  for (const weekday of ['Sat', 'Sun']) await admin.choose(weekday, 'checkbox');
  await admin.tap('Save');
  await admin.sees('Shift set for 2 members');

  const employee = await openApp(t, server);
  await employee.open();
  await employee.enterWorkspace('forge-dupre');
  await employee.sees(/Your administrator can give you a new one/);
  assert.equal(await employee.button('E-mail me a code').count(), 0);
  await employee.typePassword(newcomer);
  await employee.tap('Not now');
  await employee.tap('Change password');
  await employee.fill({ 'New password': randomSecret() });
  await employee.tap('Save');
  await employee.sees('08:00 – 16:00');
  await employee.stopsSeeing('Change password');
  await employee.tap('Clock in');

  await admin.open('team');
  await admin.sees(/^In at /);
  await admin.open('members');
  await admin.tap(/^Noé Nouveau/);
  await admin.fill({ 'Department (optional)': 'Forge' });
  await admin.tap('Save');
  await admin.tap('Noé Nouveau Employee · Forge');
  employee.expectRefusal(401);
  await admin.tap('Deactivate');
  await admin.sees('Deactivate Noé Nouveau?');
  await admin.tap('Deactivate');
  await employee.sees(/^Your sign-in has ended/);
});
