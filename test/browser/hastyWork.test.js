import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import {
  addProject,
  addTask,
  boardCounts,
  comment,
  editProject,
  editTask,
  giveTask,
  readProject,
  timeOn,
  titlesFor,
} from '../support/work.js';

const server = await serverForFile({ mail: false });

test('a double tap moves one card, starts one timer and completes once', async (t) => {
  const { report } = await createCompany(server);
  const [second, first] = [await addTask(report, 'Second'), await addTask(report, 'First')];
  const app = await openAppAs(t, server, report);
  // However busy the machine, the two taps then come within a double tap's time.
  const doubleTap = async (locator) => {
    await app.page.evaluate(
      () => void ((window.frozen = performance.now()), (performance.now = () => window.frozen)),
    );
    await locator.dblclick({ delay: 60 });
    await app.page.evaluate(() => delete performance.now);
  };
  await app.open('tasks');
  await app.tap('Show as a board');
  await doubleTap(app.button('Move “First” to In progress'));
  await app.open(`tasks/${first.id}`);
  await doubleTap(app.button('Start timer'));
  await app.open(`tasks/${second.id}`);
  await doubleTap(app.page.getByRole('checkbox'));
  await until(async () => (await boardCounts(report)).join() === '0,1,1');
  assert.deepEqual(
    (await timeOn(report, first)).map(({ end }) => end),
    [null],
  );
});

test('tasks and subtasks are added with no network, and arrive once each', async (t) => {
  const { report } = await createCompany(server);
  const parent = await addTask(report, 'Cellar');
  const app = await openAppAs(t, server, report);
  await app.open('tasks');
  await app.sees('Cellar');
  await app.cutOff();
  await app.tap('New task');
  await app.fill({ Title: 'Buy a torch' });
  await app.choose(/^Today$/);
  await app.tap('Add task');
  await app.choose('Home', 'tab');
  await app.sees('Buy a torch');
  await app.open(`tasks/${parent.id}`);
  for (const title of ['One', 'Two']) {
    await app.fill({ 'New subtask': title });
    await app.page.keyboard.press('Enter');
    await app.sees(title);
  }
  await app.page.getByRole('checkbox', { name: 'Complete “One”' }).press(' ');
  await app.sees('1/2');
  app.reconnect();
  await app.open('tasks');
  await until(async () => (await titlesFor(report)).join() === 'Buy a torch,Two,Cellar,One');
});

test('a task and a project that are taken away leave the device, though no screen shows them', async (t) => {
  const { manager, report } = await createCompany(server);
  const project = await addProject(manager, [report]);
  const task = await giveTask(manager, report, 'Hang the lamps', { projectId: project.id });
  await comment(manager, task, 'The door code is 4711');
  const app = await openAppAs(t, server, report);
  const stored = () => app.page.evaluate(() => Object.values(localStorage).join());
  await app.open(`projects/${project.id}`);
  await app.choose(/^Hang the lamps/, 'button');
  await until(
    async () =>
      (await stored()).includes('"body":"The door code is 4711","createdAt"') &&
      /authorName/.test(await stored()),
  );
  await app.tap('Back');
  await app.tap('Back');

  app.expectRefusal(404);
  await editTask(manager, task, { assigneeId: manager.id });
  await editProject(manager, project, { memberIds: [] });
  await until(async () => !/Hang the lamps|Hotel lobby|door code/.test(await stored()));
});

test('ticking a member keeps what a colleague did to the others meanwhile', async (t) => {
  const { admin, manager, report, outsider, finance } = await createCompany(server);
  const project = await addProject(manager, [outsider]);
  const app = await openAppAs(t, server, manager);
  await app.open(`projects/${project.id}/edit`);
  await app.choose('Members', 'button');
  await app.choose(report.name, 'checkbox');
  await app.tap('Done (2)');
  await editProject(admin, project, { memberIds: [finance.id], name: 'Renamed' });
  await until(async () => (await app.field('Name').inputValue()) === 'Renamed');
  await app.tap('Save');
  await app.sees('Project saved');
  assert.deepEqual((await readProject(admin, project)).memberIds, [finance.id, report.id]);
});
