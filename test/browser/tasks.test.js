import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn } from '@cadran/common/time.js';
import { times } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { zoneAtMidday } from '../support/midday.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { addProject, addTask, boardCounts, giveTask, readTask } from '../support/work.js';

const server = await serverForFile({ mail: false });
const timeZone = zoneAtMidday();
const company = await createCompany(server, { timeZone });
const today = dateIn(Date.now(), timeZone);

const check = (app, title) => app.page.getByRole('checkbox', { name: `Complete “${title}”` });
const seesCounts = (app, role, ...counts) =>
  until(async () => {
    const texts = await app.page.getByRole(role, { name: /\d$/ }).allInnerTexts();
    return texts.join().replaceAll('\n', ' ') === counts.join();
  }, counts.join());

test('acceptance 3: a completion that is undone within 5 seconds leaves the task to do, and the server sees no write', async (t) => {
  const member = await company.hire();
  const [kept, finished] = [await addTask(member, 'Sand the frame'), await addTask(member, 'Oil the hinges')];
  const row = () => server.sql('SELECT xmin::text, * FROM tasks WHERE id = $1', [kept.id]);
  const before = await row();
  const app = await openAppAs(t, server, member);
  const signedInAt = server.logs.length;
  await app.choose('Tasks', 'tab');
  await check(app, kept.title).click();
  await app.sees('Completed: Sand the frame');
  await app.tap('Undo');
  await until(async () => !(await check(app, kept.title).isChecked()));

  // This one's window closes after the first one's would have.
  await check(app, finished.title).click();
  await seesCounts(app, 'heading', 'To do 1', 'Done 1');
  await app.button('Undo').waitFor({ state: 'detached' });
  const writes = () =>
    server.logs
      .slice(signedInAt)
      .filter(({ memberId, method }) => memberId === member.id && method !== 'GET');
  await until(() => writes().length > 0);
  assert.deepEqual(
    writes().map(({ path }) => path),
    [`/tasks/${finished.id}`],
  );
  assert.deepEqual(await row(), before);
  assert.equal(before[0].status, 'todo');
});

test('a due date is the same day on a phone in Toronto, before and after an edit', async (t) => {
  const { report } = await createCompany(server);
  const task = await addTask(report, 'Renew the lease', { dueDate: '2027-03-01' });
  const app = await openAppAs(t, server, report, { timezoneId: 'America/Toronto' });
  await app.open(`tasks/${task.id}`);
  await app.sees(/Mon 1 Mar/);
  await app.tap('Edit task');
  await app.sees(/Monday 1 March/);
  await app.fill({ Title: 'Renew both leases' });
  await app.tap('Save');
  await app.sees('Renew both leases');
  await app.sees(/Mon 1 Mar/);
  assert.equal((await readTask(report, task)).dueDate, '2027-03-01');
});

test('the five filters and the search combine, and the filters are remembered', async (t) => {
  const { manager, report } = await createCompany(server, { timeZone });
  const project = await addProject(manager, [manager, report]);
  const wanted = {
    assigneeId: report.id,
    priority: 'urgent',
    dueDate: today,
    projectId: project.id,
    status: 'todo',
  };
  const nearMisses = {
    assigneeId: manager.id,
    priority: 'low',
    dueDate: null,
    projectId: null,
    status: 'done',
  };
  for (const [field, value] of Object.entries(nearMisses))
    await addTask(manager, 'Near miss', { ...wanted, [field]: value });
  for (const title of ['Vérifier la façade', 'Order the paint']) await addTask(manager, title, wanted);

  const app = await openAppAs(t, server, manager);
  await app.choose('Tasks', 'tab');
  await seesCounts(app, 'heading', 'To do 6', 'Done 1');
  const choices = [
    ['Assignee', report.name, 'checkbox'],
    ['Due date', /^Today$/, 'radio'],
    ['Project', project.name, 'checkbox'],
    ['Priority', 'Urgent', 'checkbox', 'Done'],
    ['Status', 'To do', 'checkbox', 'Done'],
  ];
  for (const [filter, choice, role, close] of choices) {
    await app.tap(filter);
    await app.choose(choice, role);
    if (close) await app.tap(close);
  }
  await seesCounts(app, 'heading', 'To do 2');
  await app.page.reload();
  await seesCounts(app, 'heading', 'To do 2');
  await app.fill({ 'Search tasks': 'facad' });
  await seesCounts(app, 'heading', 'To do 1');
  await app.fill({ 'Search tasks': 'near' });
  await app.tap('Clear the filters');
  await seesCounts(app, 'heading', 'To do 4', 'Done 1');
});

test('the board counts tasks that it has not loaded, and a card moves without being opened', async (t) => {
  const member = await company.hire();
  await addTask(member, 'The very last', { priority: 'low' });
  await Promise.all(times(59, () => addTask(member, 'Routine check')));
  await addTask(member, 'Sand the frame', { dueDate: today });
  const app = await openAppAs(t, server, member);
  await app.choose('Tasks', 'tab');
  await app.tap('Show as a board');
  await seesCounts(app, 'tab', 'To do 61', 'In progress 0', 'Done 0');
  await app.tap('Move “Sand the frame” to In progress');
  await seesCounts(app, 'tab', 'To do 60', 'In progress 1', 'Done 0');
  await until(async () => (await boardCounts(member)).join() === '60,1,0');

  await until(() => app.page.mouse.wheel(0, 2000).then(() => check(app, 'The very last').isVisible()));
  await app.page.mouse.wheel(390, 0);
  await app.page.getByRole('tab', { name: 'In progress', selected: true }).waitFor();
  await check(app, 'Sand the frame').waitFor();
});

test('with no network, tasks that were never opened can be read, found, commented on and completed', async (t) => {
  const member = await company.hire({ managerId: company.manager.id });
  const fields = { description: 'Level -2, behind the boiler', dueDate: addDays(today, -1) };
  const task = await giveTask(company.manager, member, 'Read the meter', fields);
  await addTask(member, 'Take a photo', { parentId: task.id });
  const app = await openAppAs(t, server, member);
  await app.page.waitForFunction(() => Object.values(localStorage).join().includes('Take a photo'));
  await app.cutOff();

  await app.open('tasks');
  await seesCounts(app, 'heading', 'To do 2');
  await app.fill({ 'Search tasks': 'boiler' });
  await seesCounts(app, 'heading', 'To do 1');
  await app.text('Read the meter').click();
  await app.sees('Level -2, behind the boiler');
  await check(app, 'Take a photo').waitFor();
  await app.fill({ 'Write a comment': 'It reads 40211' });
  await app.tap('Send the comment');
  await app.sees('Waiting to be sent');

  await app.open();
  await check(app, task.title).click();
  await app.button('Undo').waitFor();
  await app.open();
  await app.sees('Nothing is due today');
  await app.sees('Offline · 2 items waiting');
  app.reconnect();
  await app.open(`tasks/${task.id}`);
  await until(async () => (await readTask(member, task)).status === 'done');
  await app.button('Edit the comment').waitFor();
  assert.deepEqual(
    (await member.api.get(`/tasks/${task.id}/comments`)).items.map(({ body }) => body),
    ['It reads 40211'],
  );
});
