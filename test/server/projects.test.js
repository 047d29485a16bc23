import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  addTask,
  boardCounts,
  deleteTask,
  editProject,
  editTask,
  giveTask,
  readProject,
  titlesFor,
} from '../support/work.js';

const server = await serverForFile({ mail: false });

const namesFor = async ({ api }, query) => (await api.get('/projects', query)).items.map(({ name }) => name);

test('a name alone makes a project, at 0% and with no budget use', async () => {
  const { manager } = await createCompany(server);
  assertHas(await manager.api.post('/projects', { name: 'Lobby' }), {
    status: 'active',
    members: [{ id: manager.id, name: manager.name }],
    progress: 0,
    budget: null,
    spent: '0.00',
    budgetUse: null,
  });
});

test('a project is seen by its author, its members, their managers and those with the scope all', async () => {
  const { admin, manager, report, outsider, finance } = await createCompany(server);
  const project = await addProject(admin, [report], { name: 'Été', status: 'planned' });
  await addProject(manager, [], { name: 'fair', status: 'on_hold' });
  await addProject(admin, [outsider], { name: 'Depot' });
  assert.deepEqual(
    await Promise.all([report, outsider, manager, finance].map((member) => namesFor(member))),
    [['Été'], ['Depot'], ['Été', 'fair'], ['Depot', 'Été', 'fair']],
  );
  assert.deepEqual(await namesFor(admin, { status: 'on_hold,active' }), ['Depot', 'fair']);
  assert.deepEqual(await namesFor(admin, { q: 'ete' }), ['Été']);

  await refused(readProject(outsider, project), 404);
  for (const reader of [report, finance]) await refused(editProject(reader, project, { spent: '1' }), 403);
  await editProject(manager, project, { memberIds: [manager.id] });
  await refused(readProject(report, project), 404);
});

test('progress counts subtasks and unseen tasks, while the list follows the scope', async () => {
  const { manager, report } = await createCompany(server);
  const project = await addProject(manager, [report]);
  const parent = await addTask(manager, 'Unseen', { projectId: project.id });
  const subtask = await addTask(manager, 'Unseen too', { parentId: parent.id });
  const own = await giveTask(manager, report, 'Own', { projectId: project.id });
  assert.deepEqual(await titlesFor(report, { projectId: project.id }), ['Own']);

  for (const [task, status, progress] of [
    [own, 'in_progress', 0],
    [own, 'done', 33],
    [parent, 'done', 67],
    [subtask, 'done', 100],
    [parent, 'todo', 67],
  ]) {
    await editTask(manager, task, { status });
    assertHas(await readProject(report, project), { progress, taskCount: 3 });
  }
});

test('progress is not 100 while one task in hundreds is open', async () => {
  const { manager } = await createCompany(server);
  const project = await addProject(manager, []);
  const add = (index) => addTask(manager, 'Task', { projectId: project.id, status: index ? 'done' : 'todo' });
  await Promise.all(times(201, add));
  assertHas(await readProject(manager, project), { tasksDone: 200, taskCount: 201, progress: 99 });
});

test("amounts are exact, and have the decimals of the workspace's currency", async () => {
  for (const [currency, typed, expected, tooFine] of [
    ['EUR', ['999999999999.99', '0.1'], { budget: '999999999999.99', spent: '0.10', budgetUse: 1 }, '1.005'],
    ['JPY', ['1000', '1255.00'], { budget: '1000', spent: '1255', budgetUse: 126 }, '10.5'],
    ['KWD', ['8.2', '1.189'], { budget: '8.200', spent: '1.189', budgetUse: 15 }, '1.00001'],
  ]) {
    const { manager } = await createCompany(server, { currency });
    const project = await addProject(manager, [], { budget: typed[0], spent: typed[1] });
    for (const field of ['budget', 'spent']) {
      for (const wrong of [tooFine, '-1', '1e3', '1,5', '1000000000000', 12.5])
        await refused(editProject(manager, project, { [field]: wrong }), 422, field);
    }
    assertHas(await readProject(manager, project), expected);
  }
});

test('a budget that is taken off or is zero shows no use, and the smallest one still shows its own', async () => {
  const { manager } = await createCompany(server);
  const project = await addProject(manager, [], { budget: '100', spent: '40' });
  const change = (changes) => editProject(manager, project, changes);
  assertHas(await change({ budget: null }), { budget: null, spent: '40.00', budgetUse: null });
  assertHas(await change({ budget: '0' }), { budget: '0.00', budgetUse: null });
  assertHas(await change({ budget: '0.01' }), { budgetUse: 400_000 });
});

test('a member who has left stays in their projects, and joins no other', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const project = await addProject(manager, [outsider]);
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  const { members } = await editProject(manager, project, { memberIds: [outsider.id, report.id, report.id] });
  assert.deepEqual(
    members.map(({ name }) => name),
    [outsider.name, report.name],
  );
  await refused(addProject(manager, [outsider]), 422, 'memberIds');
});

test('only a project with no tasks can be deleted, seen or not', async () => {
  const { admin, manager } = await createCompany(server);
  const project = await addProject(manager, []);
  const task = await addTask(admin, 'Unseen', { projectId: project.id });
  assert.equal((await readProject(manager, project)).can.delete, false);
  await refused(manager.api.delete(`/projects/${project.id}`), 409, 'project_has_tasks');
  await deleteTask(admin, task);
  await manager.api.delete(`/projects/${project.id}`);
  assert.deepEqual(await namesFor(admin), []);
});

test('a project that is given the id of a workspace shares no count with it', async () => {
  const [{ admin }, other] = [await createCompany(server), await createCompany(server)];
  await addTask(other.admin, 'Theirs', { status: 'done' });
  const project = await addProject(admin, [], { id: other.workspace.id });
  await addTask(admin, 'Ours', { projectId: project.id });
  assertHas(await readProject(admin, project), { taskCount: 1, tasksDone: 0 });
  for (const due of [undefined, 'none']) assert.deepEqual(await boardCounts(other.admin, { due }), [0, 0, 1]);
});
