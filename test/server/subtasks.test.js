import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { everyRow } from '../support/database.js';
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
  titlesFor,
} from '../support/work.js';

const server = await serverForFile({ mail: false });

test('subtasks go one level deep, and a task keeps its place', async () => {
  const { report } = await createCompany(server);
  const [parent, other] = [await addTask(report, 'Parent'), await addTask(report, 'Other')];
  const subtask = await addTask(report, 'Subtask', { parentId: parent.id });
  await refused(addTask(report, 'Deeper', { parentId: subtask.id }), 422, 'parentId');
  for (const [task, parentId] of [
    [parent, parent.id],
    [parent, other.id],
    [other, subtask.id],
    [subtask, null],
  ])
    await refused(editTask(report, task, { parentId }), 422, 'parentId');
});

test("a new subtask goes to its parent's assignee, if its author could have chosen them", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const parent = await addTask(report, 'Parent');
  const assigneeOf = async (author, fields) =>
    (await addTask(author, 'Subtask', { parentId: parent.id, ...fields })).assigneeName;
  assert.equal(await assigneeOf(manager), report.name);
  assert.equal(await assigneeOf(manager, { assigneeId: manager.id }), manager.name);
  await editTask(admin, parent, { assigneeId: outsider.id });
  assert.equal(await assigneeOf(report), report.name);
});

test("subtasks are in their parent's project, and follow it with their time", async () => {
  const { admin, manager, outsider } = await createCompany(server);
  const [first, second] = [await addProject(manager, []), await addProject(manager, [])];
  const parent = await addTask(manager, 'Parent', { projectId: first.id });
  const unseen = await giveTask(admin, outsider, 'Unseen', { parentId: parent.id });
  await logTime(outsider, unseen, { minutes: 30 });
  assertHas(await readProject(manager, first), { taskCount: 2, minutes: 30 });
  await refused(addTask(manager, 'Astray', { parentId: parent.id, projectId: second.id }), 422, 'projectId');
  await refused(editTask(admin, unseen, { projectId: second.id }), 422, 'projectId');

  await editTask(manager, parent, { projectId: second.id });
  assertHas(await readProject(manager, first), { taskCount: 0, minutes: 0 });
  assertHas(await readProject(manager, second), { taskCount: 2, minutes: 30 });
  await editTask(manager, parent, { projectId: null });
  assert.equal((await readTask(admin, unseen)).projectId, null);
});

test('a new assignee takes over the open subtasks of the last one, and no others', async () => {
  const { admin, report, outsider, finance } = await createCompany(server);
  const parent = await giveTask(admin, report, 'Parent');
  await giveTask(admin, report, 'Open', { parentId: parent.id });
  await giveTask(admin, report, 'Done', { parentId: parent.id, status: 'done' });
  await giveTask(admin, finance, 'Delegated', { parentId: parent.id });
  await editTask(admin, parent, { assigneeId: outsider.id });
  assert.deepEqual((await titlesFor(outsider)).sort(), ['Open', 'Parent']);
  assert.deepEqual([await titlesFor(report), await titlesFor(finance)], [['Done'], ['Delegated']]);
});

test('deleting a task leaves nothing of it or of its subtasks but their ids', async () => {
  const { manager, report } = await createCompany(server);
  const project = await addProject(manager, []);
  const parent = await giveTask(manager, report, 'Parent', { projectId: project.id });
  const subtask = await addTask(report, 'Subtask', { parentId: parent.id });
  for (const task of [parent, subtask]) {
    await comment(manager, task, 'Any news?');
    await logTime(report, task, { minutes: 30 });
  }
  await deleteTask(manager, parent);
  const left = (await everyRow(server)).filter((row) => row.includes(parent.id) || row.includes(subtask.id));
  assert.deepEqual(left, [parent, subtask].map(({ id }) => `deleted_records {"id":"${id}"}`).sort());
  assertHas(await readProject(manager, project), { taskCount: 0, minutes: 0 });
});

test("a subtask that isn't one's to delete outlives its parent", async () => {
  const { admin, report, outsider } = await createCompany(server);
  const parent = await addTask(report, 'Parent');
  const kept = [
    await giveTask(admin, outsider, 'Unseen', { parentId: parent.id }),
    await giveTask(admin, report, 'Given', { parentId: parent.id }),
  ];
  await deleteTask(report, parent);
  for (const task of kept) assertHas(await readTask(admin, task), { parentId: null, parentTitle: null });
});
