import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

test('a chart follows its records and filters, opens those behind a figure, and exports', async (t) => {
  const { admin, manager, report, outsider } = await createCompany(server);
  await admin.api.put('/permissions/manager/tasks', { scope: 'all' });
  for (const { id: memberId } of [report, outsider]) {
    const hours = { clockIn: '2020-03-02T08:00:00Z', clockOut: '2020-03-02T15:30:00Z' };
    await admin.api.post('/attendance/entries', { memberId, ...hours, reason: 'Forgot' });
  }
  const app = await openAppAs(t, server, manager);
  await app.open('reports');
  await app.sees('Nothing in this period');
  await outsider.api.post('/tasks', { title: 'Outside the team' });
  await report.api.post('/tasks', { title: 'Wire the lamp' });
  await app.tap('1 To do');
  await app.sees('Wire the lamp');
  assert.equal(await app.text('Outside the team').count(), 0);

  await app.tap('Back');
  await app.choose('Attendance');
  await app.choose(/Change period/, 'button');
  await app.fill({ 'First day': '2020-04-01', 'Last day': '2020-04-30' });
  await app.tap('Show');
  await app.tap('Previous period');
  await app.tap('Member');
  await app.choose(/Hélène Roux/, 'checkbox');
  await app.page.getByTestId('column 2020-03-02').click();
  await app.sees('Mon 2 Mar 2020');
  await app.tap('Show as a table');
  await app.tap('Mon 2 Mar 2020 · Hours worked · 7.50\u00a0h');
  await app.sees('09:00 – 16:30');
  await app.tap('Back');

  async function exported(button) {
    await app.tap(button);
    await app.choose('French (12,50)');
    const downloading = app.page.waitForEvent('download');
    await app.tap('Export');
    return String(await buffer(await (await downloading).createReadStream()));
  }
  assert.match(await exported('Export as CSV'), /^\ufeffDu;Au;.*\n2020-03-02;2020-03-02;7,50;0\r/s);
  assert.match(
    await exported('Export a month for payroll'),
    /^\ufeffMembre;.*\r\nHélène Roux;.*;7,50;.*\r\n$/,
  );

  await app.open('reports?report=attendance&from=2019-02-01&to=2020-03-31');
  const firstTick = app.page.locator('svg').getByText('Feb 2019', { exact: true });
  assert.ok(await firstTick.evaluate((tick) => tick.getBBox().x >= 0), 'The first month is cut off.');
});
