import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { march, queued } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  addTask,
  boardCounts,
  deleteTask,
  editProject,
  editTask,
  giveTask,
  readTask,
  titlesFor,
  workAtHome,
} from '../support/work.js';

// Behind UTC, where a date that passed through midnight UTC would come back as the day before.
process.env.TZ = 'America/Toronto';
setClock(march(1, '08:00'));
const server = await serverForFile({ mail: false });

function companyAtEight(settings) {
  setClock(march(1, '08:00'));
  return createCompany(server, settings);
}

test("a title alone makes a task, which is one's own", async () => {
  const { report } = await companyAtEight();
  assertHas(await addTask(report, '  Wire the lamp '), {
    title: 'Wire the lamp',
    assigneeId: report.id,
    createdByName: report.name,
    status: 'todo',
    priority: 'medium',
    dueDate: null,
    completedAt: null,
    projectId: null,
    minutes: 0,
  });
  await refused(addTask(report, '  '), 422, 'title');
});

test('a due date is the same day before and after an edit, and can be taken off', async () => {
  const { report } = await companyAtEight();
  const task = await addTask(report, 'Wire', { dueDate: '2027-03-01' });
  const seen = [task, await editTask(report, task, { title: 'Rewire' }), (await workAtHome(report)).items[0]];
  for (const { dueDate } of seen) assert.equal(dueDate, '2027-03-01');
  assertHas(await editTask(report, task, { dueDate: null }), { title: 'Rewire', dueDate: null });
});

test("today ends at the workspace's midnight, for the filters, the board and Home", async () => {
  for (const [timeZone, midnight] of [
    ['Pacific/Auckland', '2027-03-02T11:00:00Z'],
    ['America/Los_Angeles', '2027-03-03T08:00:00Z'],
  ]) {
    const { admin } = await companyAtEight({ timeZone });
    for (const day of ['02', '03', '09']) await addTask(admin, day, { dueDate: `2027-03-${day}` });
    const seenAt = async (instant) => {
      setClock(instant);
      const lists = await Promise.all(['overdue', 'today', 'week'].map((due) => titlesFor(admin, { due })));
      return [
        ...lists,
        (await boardCounts(admin, { due: 'overdue' }))[0],
        (await workAtHome(admin)).dueCount,
      ];
    };
    assert.deepEqual(await seenAt(Date.parse(midnight) - 1), [[], ['02'], ['02', '03'], 0, 1]);
    assert.deepEqual(await seenAt(midnight), [['02'], ['03'], ['03', '09'], 1, 2]);
  }
});

test("Home holds one's own open tasks that are due, whatever one's scope, and counts them all", async () => {
  const { admin, manager, report } = await companyAtEight();
  const late = { dueDate: '2027-02-20' };
  await Promise.all(times(30, () => giveTask(manager, report, 'Late', late)));
  await addTask(manager, 'Today', { dueDate: '2027-03-01', status: 'in_progress' });
  await addTask(manager, 'Done', { ...late, status: 'done' });
  await addTask(manager, 'Far off', { dueDate: '2027-04-01' });
  await addTask(manager, 'Undated');
  await addTask(report, 'Today', { dueDate: '2027-03-01' });

  const homes = await Promise.all([admin, manager, report].map(workAtHome));
  assert.deepEqual(
    homes.map(({ items, dueCount }) => [dueCount, ...new Set(items.map(({ title }) => title))]),
    [[0], [1, 'Today'], [31, 'Late', 'Today']],
  );
});

test('a completion dates from its tap, keeps that time when repeated, and loses it when undone', async () => {
  const { report } = await companyAtEight();
  const task = await addTask(report, 'Wire');
  const move = async (status, tap) => (await editTask(report, task, { status, ...tap })).completedAt;
  setClock(march(1, '12:00'));
  assert.equal(await move('done', queued(march(1, '10:00'))), march(1, '10:00'));
  assert.equal(await move('done'), march(1, '10:00'));
  assert.equal(await move('in_progress'), null);
  assert.equal(await move('done', queued(march(1, '06:00'))), task.createdAt);
});

test('people who edit different fields at once all keep their change', async () => {
  const { admin, manager, report } = await companyAtEight();
  for (const title of times(8, (round) => `Round ${round}`)) {
    const task = await giveTask(manager, report, 'Wire');
    const changes = [{ title, priority: 'urgent' }, { dueDate: '2027-03-01' }, { status: 'in_progress' }];
    await Promise.all(
      [admin, manager, report].map((member, index) => editTask(member, task, changes[index])),
    );
    assertHas(await readTask(report, task), Object.assign({}, ...changes));
  }
  assert.equal((await titlesFor(report, { due: 'today', status: 'in_progress' })).length, 8);
});

test('a create that is sent again makes one task and one notification, even if it would now be refused', async () => {
  const { manager, outsider } = await companyAtEight();
  const project = await addProject(manager, [outsider]);
  const fields = { id: randomUUID(), projectId: project.id };
  const send = () => giveTask(manager, outsider, 'Wire', fields);
  const replies = await Promise.all(times(12, send));
  await editProject(manager, project, { memberIds: [] });
  for (const reply of [...replies, await send()]) assert.deepEqual(reply, replies[0]);
  assert.deepEqual(await toldTo(outsider), ['Marc Morel assigned you a task']);
  assert.deepEqual(await boardCounts(manager), [1, 0, 0]);
});

test("a task that one was given is its giver's to delete", async () => {
  const { manager, report } = await companyAtEight();
  const task = await giveTask(manager, report, 'Wire');
  assert.deepEqual((await readTask(report, task)).can, { edit: true, delete: false });
  await refused(deleteTask(report, task), 403, 'given_task');
  await deleteTask(manager, task);
  await refused(editTask(report, task, { status: 'done' }), 404);
});
