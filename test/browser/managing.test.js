import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn, instantAt, iso } from '@cadran/common/time.js';
import { assertHas } from '../support/assertions.js';
import { queued } from '../support/attendance.js';
import { openAppAs } from '../support/browser.js';
import { createCompany, giveShift } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();
const timeZone = zoneAtMidday();

const day = (offset) => addDays(dateIn(Date.now(), timeZone), offset);
const at = (offset, time) => iso(instantAt(day(offset), time, timeZone));
const clockIn = (member, instant) => member.api.post('/attendance/clock-in', queued(instant));

async function team() {
  const company = await createCompany(server, { timeZone });
  await giveShift(company, company.report, '09:00', '17:00');
  return company;
}

test('acceptance 2: a manager closes one missed clock-out with an end time, and marks another absent', async (t) => {
  const { manager, report } = await team();
  const [older, newer] = [await clockIn(report, at(-2, '09:00')), await clockIn(report, at(-1, '09:00'))];
  const app = await openAppAs(t, server, manager);
  await app.tap('Missed clock-outs 2');
  await app.tap('Set end time');
  await app.fill({ 'End time': '17:20' });
  await app.sees('That comes to 8.33 h.');
  await app.tap('Save');
  await app.sees('Hours saved');
  await app.button('Set end time').nth(1).waitFor({ state: 'detached' });

  await app.tap('Mark absent');
  await app.sees('Mark as an absence?');
  await app.tap('Mark absent');
  await app.sees('Nothing to review');
  const stored = (entry) => report.api.get(`/attendance/entries/${entry.id}`);
  assertHas(await stored(newer), { status: 'closed', clockOut: at(-1, '17:20'), hours: '8.33' });
  assertHas(await stored(older), { status: 'absent', hours: '0.00' });
});

test('shift changes of both kinds are asked for and decided, each side seeing the other at once', async (t) => {
  const { manager, report } = await team();
  const [asker, decider] = [await openAppAs(t, server, report), await openAppAs(t, server, manager)];
  for (const [kind, start] of [
    ['Single day', '11:00'],
    ['Permanent', '10:00'],
  ]) {
    await asker.open('attendance');
    await asker.tap('Shift change');
    await asker.choose(kind);
    await asker.fill({ 'Start time': start, Reason: `<b>${kind}</b>` });
    await asker.tap('Send request');
    await asker.sees('My requests');
  }

  await decider.tap('Pending approvals 2');
  await decider.sees('<b>Permanent</b>');
  await decider.tap('Approve');
  await decider.stopsSeeing('<b>Permanent</b>');
  await decider.tap('Reject');
  await decider.fill({ 'Note (optional)': 'Stocktaking that day' });
  await decider.tap('Reject');
  await decider.sees('You are all caught up');

  for (const words of ['Approved', 'Rejected', 'Stocktaking that day']) await asker.sees(words);
  await asker.open(`attendance?date=${day(1)}`);
  await asker.sees('Shift 10:00 – 17:00');
  assert.equal(await asker.text('Shift 11:00 – 17:00').count(), 0);
});

test('a wrong punch and a forgotten day are corrected through requests', async (t) => {
  const { manager, report } = await team();
  const entry = await clockIn(report, at(-1, '10:00'));
  await report.api.post('/attendance/clock-out', { entryId: entry.id, ...queued(at(-1, '17:00')) });

  const app = await openAppAs(t, server, report);
  await app.open(`attendance/entries/${entry.id}`);
  await app.tap('Request a correction');
  await app.tap('Send request');
  await app.sees('Change at least one of the times.');
  await app.fill({ 'Start time': '09:00', Reason: 'Delivery first' });
  await app.tap('Send request');
  await app.sees('09:00 – 17:00 · 8.00 h');
  await app.tap('New request');
  await app.tap('Forgotten punch');
  await app.fill({ Date: day(-3), 'Start time': '18:30', 'End time': '07:10', Reason: 'Phone at home' });
  await app.tap('Send request');
  await app.sees('18:30 – 07:10 (+1 d) · 12.67 h');

  for (const { id } of (await manager.api.get('/approvals')).items)
    await manager.api.post(`/attendance/corrections/${id}/approve`);
  assert.deepEqual(
    (await report.api.get('/attendance/entries')).items.map(({ hours }) => hours),
    ['8.00', '12.67'],
  );
});

test("a manager sees who is in, late or absent, opens a report's week and adds an entry", async (t) => {
  const company = await team();
  const { manager, report } = company;
  const absentee = await company.hire({ name: 'Abel Ailleurs', managerId: manager.id });
  await server.sql('UPDATE members SET "createdAt" = $1 WHERE id = $2', [at(-9, '08:00'), absentee.id]);
  await giveShift(company, absentee, '06:00', '11:00');
  await clockIn(report, at(0, '09:25'));

  const app = await openAppAs(t, server, manager);
  await app.open('team');
  await app.sees('25 min late');
  assert.equal(await app.text('Omar Oudin').count(), 0);
  await app.choose('1 Absent', 'checkbox');
  await app.stopsSeeing('Hélène Roux');
  await app.tap(/^Abel Ailleurs/);
  await app.tap('Add an entry');
  await app.fill({ Reason: 'On a site with no phone' });
  await app.tap('Save');
  await app.sees('06:00 – 11:00 · 5.00 h');
  await app.open('team/week');
  await app.sees('5.00 h');
});

test("an employee is offered no one else's screens, and their addresses show nothing", async (t) => {
  const { report, outsider } = await team();
  const entry = await clockIn(report, at(0, '09:00'));
  const app = await openAppAs(t, server, outsider);
  app.expectRefusal(404);
  await app.choose('More', 'tab');
  await app.sees('Settings');
  assert.equal(await app.text(/^(My team|Administration)$/).count(), 0);
  for (const address of [
    'members',
    'team',
    `attendance?memberId=${report.id}`,
    `attendance/entries/${entry.id}`,
  ]) {
    await app.open(address);
    await app.sees('Not available');
  }
});
