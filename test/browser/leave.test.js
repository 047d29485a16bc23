import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn, monthOf, weekOf } from '@cadran/common/time.js';
import { formatsFor } from '../../src/i18n/formats.js';
import { assertHas } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { createCompany, giveShift } from '../support/company.js';
import { addHoliday, approve, askForLeave, figuresOf, setTotal, takeLeave } from '../support/leave.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();
const timeZone = zoneAtMidday();
const format = formatsFor('en', { timeZone, firstWeekday: 1 });
const today = dateIn(Date.now(), timeZone);

/** A day of a week that lies within next month, from 0 for its Monday. */
const day = (offset) => addDays(weekOf(addDays(monthOf(today).to, 14), 1).from, offset);
const tapDay = (app, date) => app.choose(new RegExp(`^${format.longDay(date)}`), 'checkbox');
const team = () => createCompany(server, { timeZone });

async function seesBalance(app, name, ...figures) {
  for (const figure of figures)
    await app.page.getByRole('group', { name }).getByLabel(figure, { exact: true }).waitFor();
}

test('acceptance 4: with 2 annual days left, a request for 3 shows an error and is not saved', async (t) => {
  const company = await team();
  const { report } = company;
  await setTotal(company, report, '2');
  const app = await openAppAs(t, server, report);
  app.expectRefusal(422);
  await app.open('leave');
  await seesBalance(app, 'Annual leave', 'Left 2');
  await app.tap('Request leave');
  await app.fill({ 'First day': day(0), 'Last day': day(2) });
  await app.sees('That is more than the 2 days left.');
  await app.tap('Send request');
  await app.sees('This leave needs more days than are left in the balance.');
  assert.deepEqual((await report.api.get('/leave/requests')).items, []);

  await app.choose('Afternoon');
  await app.sees('This takes 0.5 days');
  await app.tap('Send request');
  await seesBalance(app, 'Annual leave', 'Pending 0.5', 'Left 2');
  assertHas((await report.api.get('/leave/requests')).items[0], { start: day(0), end: day(0), half: 'pm' });
});

test('leave is picked on the month, approved with the team in view and cancelled, each side seeing the other', async (t) => {
  const company = await team();
  const { manager, report, hire } = company;
  await addHoliday(company, day(4));
  await approve(
    manager,
    await askForLeave(await hire({ name: 'Théo Garnier', managerId: manager.id }), day(3)),
  );
  const [asker, decider] = [await openAppAs(t, server, report), await openAppAs(t, server, manager)];
  await asker.open('leave');
  await asker.tap('Request leave');
  await asker.tap('Next month');
  await tapDay(asker, day(3));
  await asker.sees('This takes 1 day');
  await tapDay(asker, day(8));
  await asker.sees('This takes 3 days');
  await asker.sees(/Not counted: Founders’ Day/);
  await asker.tap('Send request');

  await decider.tap('Pending approvals 1');
  await decider.sees('25 days left, 22 once approved');
  await decider.sees('Théo Garnier');
  await decider.tap('Approve');
  await asker.sees('Marc Morel approved your leave');
  await seesBalance(asker, 'Annual leave', 'Used 3', 'Pending 0', 'Left 22');

  await decider.open(`leave/calendar?date=${day(0)}`);
  await decider.page.getByLabel(`${format.longDay(day(3))} · 2 on leave`).waitFor();
  await decider.sees('Théo Garnier');
  await tapDay(decider, day(7));
  await decider.stopsSeeing('Théo Garnier');
  await decider.sees('Hélène Roux');

  await asker.text('Annual leave · 3 days').click();
  await asker.tap('Cancel leave');
  await asker.sees('Its days go back to the balance.');
  await asker.tap('Cancel leave');
  await decider.sees('Nobody is away');
  assert.deepEqual(await figuresOf(report), [25, 0]);
});

test('on a small phone, Home shows both halves of a date and the cost stays in view as dates are picked', async (t) => {
  const company = await team();
  await takeLeave(company, day(4), day(4), { half: 'am' });
  await takeLeave(company, day(4), day(4), { half: 'pm', type: 'sick' });
  const app = await openAppAs(t, server, company.report, { viewport: { width: 320, height: 640 } });
  for (const type of ['Annual leave', 'Sick leave']) await app.sees(type);
  await app.open('leave');
  await app.tap('Request leave');
  await app.tap('Next month');
  await tapDay(app, day(0));
  const { y, height } = await app.text('This takes 1 day').boundingBox();
  assert.ok(y > 0 && y + height < 640);
});

test('a manager records sick leave, which shows on the member’s Home and in their week', async (t) => {
  const company = await team();
  const { manager, report } = company;
  await giveShift(company, report, '06:00', '14:00');
  const [member, recorder] = [await openAppAs(t, server, report), await openAppAs(t, server, manager)];
  await recorder.open('leave/calendar');
  await recorder.tap('Record leave');
  await recorder.choose(/Hélène Roux/, 'checkbox');
  await recorder.fill({ 'Last day': addDays(today, 6) });
  await recorder.sees('This takes 5 days');
  await recorder.tap('Record leave');
  await recorder.sees('Leave recorded');

  await member.sees('No need to clock in today');
  await member.open('attendance');
  await member.sees('Sick leave');
  assert.deepEqual(await figuresOf(report, 'sick'), [10, 5]);
});

test('an administrator keeps holidays, changes an allowance and adjusts a balance', async (t) => {
  const company = await team();
  const { admin, report } = company;
  await takeLeave(company, day(0), day(1));
  const app = await openAppAs(t, server, admin);
  await app.open('holidays');
  await app.tap('Add a public holiday');
  await app.fill({ Name: 'Town fair', Date: day(1) });
  await app.tap('Save');
  await app.sees('Town fair');
  assert.deepEqual(await figuresOf(report), [25, 1]);
  await app.tap('Delete “Town fair”');
  await app.tap('Delete');
  await app.sees('Public holiday deleted');

  await app.open('leave/settings');
  await app.fill({ 'Annual leave': 'many', 'Most annual days carried over': '5' });
  await app.choose('Now');
  await app.tap('Save');
  await app.sees('Enter from 0 to 999 days, such as 12.5.');
  await app.fill({ 'Annual leave': '27,5' });
  await app.choose(today.endsWith('06-01') ? 'Jul' : 'Jun');
  app.expectRefusal(409);
  await app.tap('Save');
  await app.sees(/^On 1 Ju\w+ \d+ everyone would get a full new allowance/);
  await app.tap('Cut it short');
  await app.sees('Leave settings saved');

  await app.open('leave/members');
  await app.text('Hélène Roux').click();
  await seesBalance(app, 'Annual leave', 'Total 27.5', 'Used 2');
  await app.tap('Adjust · Annual leave');
  await app.fill({ 'Total days this leave year': '30', Reason: 'Ten years with us' });
  await app.tap('Save');
  await seesBalance(app, 'Annual leave', 'Left 28');
  await app.tap('Balance history');
  for (const text of ['Ten years with us', 'Allowance changed', 'Public holiday removed'])
    await app.sees(text);
});
