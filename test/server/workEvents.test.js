import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { times } from '../support/assertions.js';
import { createCompany, giveShift } from '../support/company.js';
import { pushedTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import {
  addProject,
  addTask,
  comment,
  deleteTask,
  editProject,
  editTask,
  giveTask,
  logTime,
  startTimer,
  stopTimer,
} from '../support/work.js';

const server = await serverForFile({ mail: false });
const PEOPLE = ['admin', 'manager', 'report', 'outsider', 'finance'];

/** A company with `whoHears(module, record, act)`, which names those who are told of a record during `act`. */
async function listeningCompany() {
  const company = await createCompany(server);
  const sockets = await Promise.all(PEOPLE.map((who) => openSocket(company[who].api)));

  // Events keep their order, so a socket that has heard of a later shift has heard all that came before.
  const catchUp = () =>
    Promise.all(
      PEOPLE.map(async (who, index) => {
        const { id } = await giveShift(company, company[who], '09:00', '17:00');
        await sockets[index].hears('shifts', id);
      }),
    );

  async function whoHears(module, { id }, act) {
    await catchUp();
    for (const { frames } of sockets) frames.length = 0;
    await act();
    await catchUp();
    return PEOPLE.filter((_, index) => sockets[index].heard(module, id)).join(' ');
  }
  return { ...company, whoHears };
}

test('all that happens to a task is told to those who see it, and to nobody else', async () => {
  const { report, whoHears } = await listeningCompany();
  const task = { id: randomUUID() };
  for (const act of [
    () => addTask(report, 'Wiring', task),
    () => editTask(report, task, { priority: 'high' }),
    () => comment(report, task, 'Begun'),
    () => startTimer(report, task),
    () => stopTimer(report, task),
    () => logTime(report, task, { minutes: 5 }),
    () => deleteTask(report, task),
  ])
    assert.equal(await whoHears('tasks', task, act), 'admin manager report', String(act));
});

test('with the scope none, an open socket hears no more of tasks', async () => {
  const { admin, report, whoHears } = await listeningCompany();
  const task = await addTask(report, 'Wiring');
  await admin.api.put('/permissions/employee/tasks', { scope: 'none' });
  assert.equal(
    await whoHears('tasks', task, () => editTask(admin, task, { status: 'done' })),
    'admin manager',
  );
});

test('those who lose a task hear of it, and of each subtask that goes with it', async () => {
  const { admin, report, outsider, whoHears } = await listeningCompany();
  for (const watched of ['parent', 'subtask']) {
    const parent = await giveTask(admin, report, 'Parent');
    const subtask = await addTask(admin, 'Subtask', { parentId: parent.id });
    const handOn = () => editTask(admin, parent, { assigneeId: outsider.id });
    assert.equal(
      await whoHears('tasks', { parent, subtask }[watched], handOn),
      'admin manager report outsider',
    );
  }
});

test("a project's members hear of its figures, and not of the unseen task that moved them", async () => {
  const { admin, outsider, whoHears } = await listeningCompany();
  const project = await addProject(admin, [outsider]);
  const task = { id: randomUUID(), projectId: project.id };
  assert.equal(await whoHears('tasks', task, () => addTask(admin, 'Unseen', task)), 'admin');
  for (const act of [
    () => addTask(admin, 'Another', { projectId: project.id }),
    () => addTask(admin, 'Subtask', { parentId: task.id }),
    () => editTask(admin, task, { status: 'done' }),
    () => logTime(admin, task, { minutes: 5 }),
    () => editTask(admin, task, { projectId: null }),
    () => editTask(admin, task, { projectId: project.id }),
    () => deleteTask(admin, task),
    () => editProject(admin, project, { memberIds: [] }),
  ])
    assert.equal(await whoHears('projects', project, act), 'admin outsider finance', String(act));
});

test('a project of 500 members is announced to the first and to the last of them', async () => {
  const { admin, report, outsider } = await createCompany(server);
  const crowd = [];
  for (const name of times(498, (index) => `member${index}`))
    crowd.push(await admin.api.post('/members', { name, email: `${name}@example.com`, role: 'employee' }));
  const sockets = [await openSocket(report.api), await openSocket(outsider.api)];
  const project = await addProject(admin, [report, ...crowd, outsider]);
  assert.equal(project.members.length, 500);
  for (const socket of sockets) {
    await socket.hears('projects', project.id);
    await until(() => pushedTo(socket).some(({ recordId }) => recordId === project.id));
  }
});
