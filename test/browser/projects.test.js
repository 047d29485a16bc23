import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';
import { giveTask, readTask, titlesFor } from '../support/work.js';

const server = await serverForFile({ mail: false });

async function twoBrowsers(t) {
  const company = await createCompany(server, { timeZone: zoneAtMidday() });
  return {
    ...company,
    marc: await openAppAs(t, server, company.manager),
    helene: await openAppAs(t, server, company.report),
  };
}

async function say(app, words) {
  await app.fill({ 'Write a comment': words });
  await app.tap('Send the comment');
}

test('a member who has left can be unticked from a project', async (t) => {
  const { admin, manager, report } = await createCompany(server);
  const { id } = await manager.api.post('/projects', { name: 'Lobby', memberIds: [manager.id, report.id] });
  await admin.api.post(`/members/${report.id}/deactivate`);
  const app = await openAppAs(t, server, manager);
  await app.open(`projects/${id}/edit`);
  await app.choose(/^Members/, 'button');
  await app.choose(/Hélène Roux/, 'checkbox');
  await app.tap('Done (1)');
  await app.tap('Save');
  await app.sees('Project saved');
  assertHas(await manager.api.get(`/projects/${id}`), { memberIds: [manager.id] });
});

test('a manager runs a project to 100% with a colleague, each seeing the other without a refresh', async (t) => {
  const { manager, report, marc, helene } = await twoBrowsers(t);
  await marc.choose('More', 'tab');
  await marc.tap('Projects');
  await marc.tap('New project');
  await marc.fill({ Name: 'Hotel lobby', Budget: '2,000', Spent: '1 234,56' });
  await marc.choose('Members', 'button');
  await marc.choose(report.name, 'checkbox');
  await marc.tap('Done (2)');
  await marc.tap('Create project');
  await marc.sees('This could mean two amounts. Type 2000 or 2.');
  await marc.fill({ Budget: '2000' });
  await marc.tap('Create project');
  await marc.sees('Budget: €1,234.56 of €2,000.00');
  await marc.sees('62%');
  await marc.sees('0%');

  await marc.tap('New task');
  await marc.fill({ Title: 'Order the lamps' });
  await marc.page.keyboard.press('Enter');
  await marc.sees('Tasks done: 0 of 1');
  await marc.tap('New task');
  await marc.fill({ Title: 'Hang the lamps' });
  await marc.choose('Assignee', 'button');
  await marc.choose(report.name, 'checkbox');
  await marc.tap('Add task');
  await marc.sees('Tasks done: 0 of 2');

  await helene.choose(/2 unread/, 'button');
  await helene.text('Marc Morel assigned you a task').first().click();
  await helene.fill({ 'New subtask': 'Drill the ceiling' });
  await helene.page.keyboard.press('Enter');
  await marc.sees('Tasks done: 0 of 3');
  await helene.tap('Start timer');
  await helene.button('Stop timer').waitFor();
  const address = helene.page.url();
  await helene.open();
  await helene.sees('Hang the lamps');
  await helene.tap('Stop timer');
  await helene.button('Stop timer').waitFor({ state: 'detached' });
  await helene.page.goto(address);
  await helene.choose(/^Hélène Roux.*\d\smin$/, 'button');
  await helene.fill({ 'Start time': '10:00', 'End time': '10:45' });
  await helene.tap('Save');
  await marc.sees(/^45\smin$/);
  await helene.tap('Add time');
  await helene.fill({ 'Start time': '8h', 'End time': '9h30' });
  await helene.tap('Save');
  await marc.sees(/^2\sh\s15\smin$/);

  await say(helene, 'Two are <b>cracked</b>');
  await marc.choose(/^Hang the lamps/, 'button');
  await marc.sees('Two are <b>cracked</b>');
  await say(marc, 'Use the spares');
  await helene.sees('Use the spares');
  await marc.tap('Back');
  await helene.choose('Complete “Drill the ceiling”', 'checkbox');
  await helene.choose('Complete “Hang the lamps”', 'checkbox');
  await helene.choose(/^Project/, 'button');
  await helene.sees('67%');
  assert.equal(await helene.text('Order the lamps').count(), 0);
  await marc.choose('Complete “Order the lamps”', 'checkbox');
  await Promise.all([marc.sees('100%'), helene.sees('100%')]);
  assertHas((await manager.api.get('/projects')).items[0], { progress: 100, minutes: 135, spent: '1234.56' });
});

test('two people who edit different fields of a task both keep their change', async (t) => {
  const { manager, report, marc, helene } = await twoBrowsers(t);
  const task = await giveTask(manager, report, 'Hang the lamps');
  for (const app of [marc, helene]) await app.open(`tasks/${task.id}/edit`);
  await helene.fill({ 'Description (optional)': 'The ladder is in the van' });
  // She hears nothing of his change before she saves.
  await helene.page.route('**/tasks/*', (route) => route.request().method() !== 'GET' && route.continue());
  await marc.fill({ Title: 'Hang six lamps' });
  await marc.choose('Urgent');
  for (const app of [marc, helene]) {
    await app.tap('Save');
    await app.sees('Task saved');
  }
  assertHas(await readTask(manager, task), {
    title: 'Hang six lamps',
    priority: 'urgent',
    description: 'The ladder is in the van',
  });
});

test('a task that is reassigned leaves the screen of whoever had it, and only its giver can delete it', async (t) => {
  const { manager, report, marc, helene } = await twoBrowsers(t);
  const task = await giveTask(manager, report, 'Hang the lamps');
  for (const app of [marc, helene]) {
    app.expectRefusal(404);
    await app.open(`tasks/${task.id}`);
    await app.sees(/^Added by Marc Morel/);
  }
  assert.equal(await helene.button('Delete task').count(), 0);
  await marc.choose(/^Assignee/, 'button');
  await marc.choose(manager.name, 'checkbox');
  await helene.sees('Not available');
  await helene.page.waitForFunction(() => !Object.values(localStorage).join().includes('Hang the lamps'));

  await marc.tap('Delete task');
  await marc.tap('Delete');
  await marc.sees('Task deleted');
  assert.deepEqual(await titlesFor(manager), []);
});
