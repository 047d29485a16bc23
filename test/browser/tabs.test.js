import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { report, outsider } = await createCompany(server);

test("with no network, a tab knows of another's punch, and follows it out and in as someone else", async (t) => {
  const app = await openAppAs(t, server, report);
  const tab = await app.anotherTab();
  await tab.open();
  await app.open('settings');
  await app.cutOff();
  await tab.tap('Clock in');
  await app.sees('Offline · 1 item waiting');
  await app.tap('Sign out');
  await app.tap('Sign out anyway');

  assert.equal(await tab.field('E-mail address').inputValue(), '');
  await until(async () => !(await tab.page.evaluate(() => JSON.stringify(localStorage))).includes(report.id));
  app.reconnect();
  await app.typePassword(outsider.credentials);
  await tab.sees('Hello, Omar');
});

test('neither the clock button nor a dialog shows from another tab of the app', async (t) => {
  const app = await openAppAs(t, server, outsider);
  await app.page.getByRole('tab', { name: 'More' }).press('Space');
  await app.sees('Settings');
  assert.equal(await app.text('Clock in').count(), 0);

  await app.choose('Tasks', 'tab');
  await app.tap('Priority');
  await app.sees('Urgent');
  await app.page.goBack();
  await app.sees('Settings');
  await app.stopsSeeing('Urgent');
});
