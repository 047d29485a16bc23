import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@cadran/common/time.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { inboxOf, toldTo, unreadOf } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  addTask,
  comment,
  deleteTask,
  editProject,
  editTask,
  giveTask,
} from '../support/work.js';

setClock(march(1, '09:00'));
const server = await serverForFile({ mail: false });

const ASSIGNED = 'Marc Morel assigned you a task';
const DUE = 'A task is due on 3 March';
const OVERDUE = 'A task is overdue';

function companyOnMonday(settings) {
  setClock(march(1, '09:00'));
  return createCompany(server, settings);
}

function editLater(...edit) {
  setClock(Date.now() + SECOND);
  return editTask(...edit);
}

async function toldAt(instant, member) {
  setClock(instant);
  await Promise.all([runJob('remindOfDueDates'), runJob('remindOfDueDates')]);
  return toldTo(member);
}

test('an assignment is told to the assignee, for as long as they see the task', async () => {
  const { admin, manager, report, outsider } = await companyOnMonday();
  await addTask(report, 'My own');
  const task = await giveTask(manager, report, 'Wiring');
  const { items } = await inboxOf(report);
  assert.equal(items.length, 1);
  assertHas(items[0], { title: ASSIGNED, body: 'Wiring', recordId: task.id });

  await editLater(admin, task, { assigneeId: outsider.id, dueDate: '2027-03-03' });
  await outsider.api.patch('/me', { locale: 'fr' });
  assert.deepEqual(await toldTo(outsider), ['Alice Aubert vous a confié une tâche']);
  assert.deepEqual(await Promise.all([admin, manager, report].map(unreadOf)), [0, 0, 0]);
});

test('a new due date is told to the assignee and a completion to the giver, once each', async () => {
  const { manager, report } = await companyOnMonday();
  const task = await giveTask(manager, report, 'Wiring');
  for (const priority of ['high', 'low']) await editLater(manager, task, { dueDate: '2027-03-03', priority });
  for (const status of ['in_progress', 'done', 'done']) await editLater(report, task, { status });
  assert.deepEqual(await toldTo(report), ['Marc Morel changed a due date', ASSIGNED]);
  assert.deepEqual(await toldTo(manager), ['Hélène Roux completed a task']);
});

test('joining a project is told to those who join, and to nobody who was there', async () => {
  const { manager, report, outsider } = await companyOnMonday();
  const project = await addProject(manager, [manager, report]);
  await editProject(manager, project, { memberIds: [manager.id, report.id, outsider.id] });
  const joined = ['Marc Morel added you to a project'];
  assert.deepEqual(await Promise.all([manager, report, outsider].map(toldTo)), [[], joined, joined]);
});

test('each toggle silences its own kind', async () => {
  const kinds = { assignments: ASSIGNED, comments: 'Marc Morel commented on “Wiring”', due_dates: DUE };
  for (const [kind, silenced] of Object.entries(kinds)) {
    const { manager, report } = await companyOnMonday();
    await report.api.patch('/notifications/settings', { [kind]: false });
    await comment(manager, await giveTask(manager, report, 'Wiring', { dueDate: '2027-03-03' }), 'Soon');
    const others = Object.values(kinds).filter((title) => title !== silenced);
    assert.deepEqual((await toldAt(march(3, '08:00'), report)).sort(), others.sort());
  }
});

test('a due date is told once from 08:00 that day, and once more the next morning', async () => {
  const { manager, report } = await companyOnMonday();
  const task = await addTask(report, 'Wiring', { dueDate: '2027-03-03' });
  assert.deepEqual(await toldAt(march(2, '23:45'), report), []);
  assert.deepEqual(await toldAt(march(3, '07:59'), report), []);
  assert.deepEqual(await toldAt(march(3, '08:00'), report), [DUE]);
  await editLater(report, task, { status: 'in_progress', dueDate: '2027-03-03' });
  assert.deepEqual(await toldAt(march(4, '07:59'), report), [DUE]);
  assert.deepEqual(await toldAt(march(4, '08:00'), report), [OVERDUE, DUE]);
  assert.deepEqual(await toldAt(march(5, '08:00'), report), [OVERDUE, DUE]);
  assert.deepEqual(await toldTo(manager), []);
});

test("the morning is the workspace's", async () => {
  const { report } = await companyOnMonday({ timeZone: 'Asia/Kathmandu' });
  await addTask(report, 'Wiring', { dueDate: '2027-03-03' });
  assert.deepEqual(await toldAt('2027-03-03T02:14:00Z', report), []);
  assert.deepEqual(await toldAt('2027-03-03T02:15:00Z', report), [DUE]);
});

test('after days of downtime, a task is told as overdue and no longer as due', async () => {
  const { report } = await companyOnMonday();
  await addTask(report, 'Wiring', { dueDate: '2027-03-03' });
  for (const day of [9, 10]) assert.deepEqual(await toldAt(march(day, '15:00'), report), [OVERDUE]);
});

test('a reminder follows its task as it is completed, reopened, put off, handed on or deleted', async () => {
  const { manager, report } = await companyOnMonday();
  const add = (title) => addTask(report, title, { dueDate: '2027-03-03' });
  await editTask(report, await add('Done'), { status: 'done' });
  await editTask(report, await editTask(report, await add('Reopened'), { status: 'done' }), {
    status: 'todo',
  });
  await editTask(report, await add('Put off'), { dueDate: '2027-03-20' });
  await editTask(report, await add('Undated'), { dueDate: null });
  await editTask(manager, await add('Handed on'), { assigneeId: manager.id });
  await deleteTask(report, await add('Deleted'));

  await toldAt(march(3, '08:00'), report);
  const remindedOf = async (member) => (await inboxOf(member)).items.map(({ body }) => body);
  assert.deepEqual([await remindedOf(report), await remindedOf(manager)], [['Reopened'], ['Handed on']]);
});

test('deleting a task takes back nothing about another kind of record with the same id', async () => {
  const { manager, report, outsider } = await companyOnMonday();
  const { id } = await addProject(manager, [report, outsider]);
  await deleteTask(outsider, await addTask(outsider, 'Namesake', { id }));
  assert.deepEqual(await toldTo(report), ['Marc Morel added you to a project']);
});

test('completing a task leaves nothing unread about its due date', async () => {
  const { report } = await companyOnMonday();
  const task = await addTask(report, 'Wiring', { dueDate: '2027-03-03' });
  assert.deepEqual(await toldAt(march(3, '08:00'), report), [DUE]);
  await editTask(report, task, { status: 'done' });
  assert.equal(await unreadOf(report), 0);
});
