import assert from 'node:assert/strict';
import { test } from 'node:test';
import { iso, MINUTE } from '@cadran/common/time.js';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { queued } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  addTask,
  deleteTask,
  editProject,
  editTask,
  giveTask,
  logTime,
  readTask,
  titlesFor,
} from '../support/work.js';

const server = await serverForFile({ mail: false });

test('a move that waited offline does not undo a later completion, and a reopening is told', async () => {
  const { manager, report } = await createCompany(server);
  const task = await giveTask(manager, report, 'Wiring');
  await editTask(manager, task, { status: 'done' });
  await refused(
    editTask(report, task, { status: 'in_progress', ...queued(iso(Date.now() - MINUTE)) }),
    409,
    'completed_since',
  );
  await editTask(report, task, { status: 'todo' });
  assert.deepEqual(await toldTo(manager), ['Hélène Roux reopened a task']);
});

test("nobody erases a colleague's time with a task, or takes a task out of a project that they can't see", async () => {
  const { admin, report, outsider } = await createCompany(server);
  const task = await addTask(report, 'Wiring');
  await editTask(admin, task, { assigneeId: outsider.id, projectId: (await addProject(admin, [])).id });
  await logTime(outsider, task, { minutes: 300 });
  await editTask(admin, task, { assigneeId: report.id });
  await refused(deleteTask(report, task), 403, 'others_time');
  await refused(editTask(report, task, { projectId: null }), 422, 'projectId');
  assertHas(await readTask(admin, task), { minutes: 300, projectName: 'Hotel lobby' });
});

test("two people who change a project's members at once both keep their change", async () => {
  const { admin, manager, report, outsider, finance } = await createCompany(server);
  const project = await addProject(manager, [outsider]);
  await editProject(admin, project, { addMemberIds: [finance.id], removeMemberIds: [outsider.id] });
  assertHas(await editProject(manager, project, { addMemberIds: [report.id] }), {
    memberIds: [finance.id, report.id],
  });
});

test('a list holds the start of a long description, and a search still reads all of it', async () => {
  const { report } = await createCompany(server);
  const description = `${'é'.repeat(5000)} INV2024-0042`;
  assertHas(await readTask(report, await addTask(report, 'Wiring', { description })), { description });
  assert.equal((await report.api.get('/tasks')).items[0].description, `${'é'.repeat(1000)}…`);
  for (const q of ['inv2024', '2024', '0042']) assert.deepEqual(await titlesFor(report, { q }), ['Wiring']);
});
