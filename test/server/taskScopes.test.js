import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  addTask,
  boardCounts,
  comment,
  deleteTask,
  editTask,
  giveTask,
  logTime,
  readTask,
  startTimer,
  stopTimer,
  timeOn,
  titlesFor,
  workAtHome,
} from '../support/work.js';

const server = await serverForFile({ mail: false });

const READS = [readTask, timeOn, ({ api }, { id }) => api.get(`/tasks/${id}/comments`)];
const WRITES = [
  (member, task) => editTask(member, task, { status: 'done' }),
  (member, task) => comment(member, task, 'Hello'),
  (member, task) => logTime(member, task, { minutes: 5 }),
  startTimer,
  stopTimer,
  deleteTask,
];

test('own is what one made or was given, team adds that of direct reports, and all is the workspace', async () => {
  const { admin, manager, report, outsider, hire } = await createCompany(server);
  const apprentice = await hire({ managerId: report.id });
  const tasks = [
    await giveTask(admin, report, 'Given'),
    await editTask(admin, await addTask(report, 'Handed on'), { assigneeId: outsider.id }),
    await addTask(manager, 'Managing'),
    await addTask(outsider, 'Selling'),
    await addTask(apprentice, 'Training'),
  ];

  for (const [member, titles] of [
    [report, ['Given', 'Handed on']],
    [outsider, ['Handed on', 'Selling']],
    [manager, ['Given', 'Handed on', 'Managing']],
    [admin, ['Given', 'Handed on', 'Managing', 'Selling', 'Training']],
    [(await createCompany(server)).admin, []],
  ]) {
    assert.deepEqual((await titlesFor(member)).sort(), titles);
    assert.deepEqual(await boardCounts(member), [titles.length, 0, 0]);
    for (const task of tasks) {
      if (titles.includes(task.title)) for (const read of READS) await read(member, task);
      else for (const call of [...READS, ...WRITES]) await refused(call(member, task), 404);
    }
  }
});

test('with the scope none, tasks are refused and gone from Home', async () => {
  const { admin, report } = await createCompany(server);
  const task = await addTask(report, 'Mine');
  await admin.api.put('/permissions/employee/tasks', { scope: 'none' });
  assert.equal(await workAtHome(report), null);
  for (const list of [titlesFor, boardCounts]) await refused(list(report), 403);
  for (const call of [...READS, ...WRITES]) await refused(call(report, task), 403);
});

test('without the right to edit one reads a task, and changes nothing on it', async () => {
  const { admin, report } = await createCompany(server);
  const task = await addTask(report, 'Mine');
  const [said, entry] = [await comment(report, task, 'Begun'), await logTime(report, task, { minutes: 5 })];
  await admin.api.put('/permissions/employee/tasks', { canEdit: false });

  const [detail, time, comments] = await Promise.all(READS.map((read) => read(report, task)));
  assert.deepEqual(
    [detail.can, time[0].can, comments.items[0].can],
    [{ edit: false, delete: false }, { edit: false }, { edit: false }],
  );
  // A timer that was running can still be stopped.
  for (const write of WRITES.filter((each) => each !== stopTimer)) await refused(write(report, task), 403);
  for (const path of [`/tasks/comments/${said.id}`, `/time-entries/${entry.id}`])
    await refused(report.api.delete(path), 403);
});

test("a subtask tells nothing of a parent, a sibling or a project that one doesn't see", async () => {
  const { admin, report } = await createCompany(server);
  const project = await addProject(admin, [admin], { name: 'Secret merger' });
  const parent = await addTask(admin, 'Secret audit', { projectId: project.id });
  await addTask(admin, 'Secret list', { parentId: parent.id });
  const subtask = await giveTask(admin, report, 'Book a room', {
    parentId: parent.id,
    dueDate: '2024-03-01',
  });
  assertHas(subtask, { parentTitle: 'Secret audit', projectName: 'Secret merger' });

  const paths = ['/tasks', '/tasks/board', `/tasks/${subtask.id}`, '/projects', '/home', '/notifications'];
  const told = await Promise.all([
    ...paths.map((path) => report.api.get(path)),
    editTask(report, subtask, { status: 'in_progress' }),
  ]);
  assert.doesNotMatch(JSON.stringify(told), /Secret/);
  for (const query of [{ parentId: parent.id }, { projectId: project.id }]) {
    assert.deepEqual(await titlesFor(report, query), ['Book a room']);
    assert.deepEqual(await boardCounts(report, query), [0, 1, 0]);
  }
  assert.deepEqual(await boardCounts(report, { q: 'secret' }), [0, 0, 0]);

  await refused(addTask(report, 'Mine', { parentId: parent.id }), 422, 'parentId');
  await refused(addTask(report, 'Mine', { projectId: project.id }), 422, 'projectId');
  await refused(editTask(report, await addTask(report, 'Mine'), { projectId: project.id }), 422, 'projectId');
});

test('a task counts the subtasks that its reader sees', async () => {
  const { admin, report, outsider } = await createCompany(server);
  const parent = await giveTask(admin, report, 'Parent');
  await giveTask(admin, report, 'Seen', { parentId: parent.id });
  await giveTask(admin, outsider, 'Unseen', { parentId: parent.id, status: 'done' });
  assertHas(await readTask(report, parent), { subtaskCount: 1, subtasksDone: 0 });
  assertHas(await readTask(admin, parent), { subtaskCount: 2, subtasksDone: 1 });
});
