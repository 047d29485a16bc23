import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, iso } from '@cadran/common/time.js';
import { apiClient, everyItem } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { queued } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { spawnServer } from '../support/process.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  addTask,
  comment,
  deleteTask,
  editTask,
  giveTask,
  logTime,
  readProject,
  readTask,
  startTimer,
  stopTimer,
  timeOn,
  workAtHome,
} from '../support/work.js';

const server = await serverForFile({ mail: false });

const hoursAgo = (hours) => queued(iso(Date.now() - hours * HOUR));

/** Runs calls together, a different one first in each round, and fails on any outcome but those `allowed`. */
async function race(round, calls, allowed) {
  const outcomes = await outcomesOf(calls.map((_, index) => calls[(index + round) % calls.length]()));
  assert.deepEqual(
    Object.keys(outcomes).filter((outcome) => !allowed.includes(outcome)),
    [],
  );
}

test('timers started together on two servers leave one running, which outlives its server', async (t) => {
  const { report } = await createCompany(server);
  async function onNewServer() {
    const spawned = await spawnServer(server.env);
    t.after(() => spawned.stop());
    return { ...spawned, api: apiClient(spawned, { tokens: report.api.tokens }) };
  }
  const elsewhere = await onNewServer();
  const tasks = await Promise.all(times(3, () => addTask(report, 'Wiring')));
  const starts = times(18, (n) => startTimer([report, elsewhere][n % 2], tasks[n % 3], { id: randomUUID() }));
  assert.deepEqual(await outcomesOf(starts), { ok: 18 });
  const entries = await Promise.all(tasks.map((task) => timeOn(report, task)));
  assert.equal(entries.flat().filter(({ end }) => end === null).length, 1);

  const { id, start } = await startTimer(elsewhere, tasks[0], { id: randomUUID() });
  await elsewhere.stop('SIGKILL');
  assertHas((await workAtHome(await onNewServer())).timer, { id, start });
});

test('people who work on the same tasks at once are all served, and the totals add up', async () => {
  const { admin, manager, report } = await createCompany(server);
  const projects = [await addProject(manager, [report]), await addProject(manager, [report])];
  const parent = await giveTask(manager, report, 'Parent');
  const subtask = await addTask(manager, 'Subtask', { parentId: parent.id });
  for (let round = 0; round < 10; round++) {
    const calls = [admin, manager, report].flatMap((member, index) => {
      const task = [parent, subtask][(round + index) % 2];
      return [
        () => startTimer(member, task, hoursAgo(10 - round)),
        () => logTime(member, task, { minutes: 7 }),
        () => comment(member, task, 'On it'),
        () => editTask(member, task, { status: ['todo', 'in_progress'][index % 2] }),
        () => editTask(member, parent, { projectId: projects[(round + index) % 2].id }),
        () => addTask(member, 'More', { parentId: parent.id }),
      ];
    });
    await race(round, [...calls, () => runJob('mergeTaskTallies')], ['ok']);
  }
  const { projectId } = await readTask(admin, parent);
  const entries = (await Promise.all([parent, subtask].map((task) => timeOn(admin, task)))).flat();
  const minutes = entries.reduce((sum, entry) => sum + entry.minutes, 0);
  assert.equal(entries.length, 60);
  assertHas(await readProject(admin, { id: projectId }), { taskCount: 32, minutes });
});

test('whatever meets the deletion of its task is served or refused, and leaves nothing behind', async () => {
  const { manager, report, workspace } = await createCompany(server);
  const writesTo = (task, other, entry) => [
    () => stopTimer(report, task),
    () => startTimer(report, task),
    () => startTimer(report, other),
    () => startTimer(report, other, hoursAgo(2)),
    () => logTime(manager, task, { minutes: 5 }),
    () => report.api.patch(`/time-entries/${entry.id}`, { minutes: 9 }),
    () => report.api.delete(`/time-entries/${entry.id}`),
    () => editTask(report, task, { status: 'done' }),
    () => comment(report, task, 'On it'),
    () => addTask(report, 'More', { parentId: task.parentId ?? task.id }),
  ];
  for (let round = 0; round < 30; round++) {
    const parent = await giveTask(manager, report, 'Parent');
    const family = [
      parent,
      ...(await Promise.all(times(2, () => addTask(manager, 'Subtask', { parentId: parent.id })))),
    ];
    const [task, other] = [family[round % 3], family[(round + 1) % 3]];
    const entry = await logTime(report, task, { minutes: 30 });
    await startTimer(report, task, hoursAgo(1));
    const calls = [() => deleteTask(manager, parent), ...writesTo(task, other, entry)];
    await race(round, calls, ['ok', 'not_found', 'invalid']);
  }
  for (const table of ['tasks', 'time_entries', 'comments', 'notifications'])
    assert.deepEqual(
      await server.sql(`SELECT id FROM ${table} WHERE "workspaceId" = $1`, [workspace.id]),
      [],
    );
});

test('a project is either deleted or given its task, never both', async () => {
  const { manager } = await createCompany(server);
  for (let round = 0; round < 12; round++) {
    const [{ id: projectId }, task] = [await addProject(manager, []), await addTask(manager, 'Moved')];
    const calls = [
      () => manager.api.delete(`/projects/${projectId}`),
      () => addTask(manager, 'New', { projectId }),
      () => editTask(manager, task, { projectId }),
    ];
    await race(round, calls, ['ok', 'invalid', 'project_has_tasks']);
  }
  const [projects, tasks] = await Promise.all(
    ['/projects', '/tasks'].map((path) => everyItem(manager.api, path, {})),
  );
  assert.deepEqual(
    new Set(tasks.items.flatMap(({ projectId }) => projectId ?? [])),
    new Set(projects.items.map(({ id }) => id)),
  );
});
