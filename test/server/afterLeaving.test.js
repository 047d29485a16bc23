// What would otherwise stay with someone who has left, or who can't see it.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

let admin, finance, manager, report, outsider, hire;
beforeEach(async () => {
  ({ admin, finance, manager, report, outsider, hire } = await createCompany(server));
});

const deactivate = ({ id }, heir) => admin.api.post(`/members/${id}/deactivate`, { heirId: heir?.id });
const titlesFor = async ({ api }) => (await api.get('/notifications')).items.map(({ title }) => title).join();

async function taskFor({ id: assigneeId }) {
  const project = await manager.api.post('/projects', { name: 'Lobby', memberIds: [assigneeId, report.id] });
  return manager.api.post('/tasks', { title: 'Paint', assigneeId, projectId: project.id });
}

test('a leaver leaves their channels, and reads nothing of them on returning', async () => {
  const channel = await manager.api.post('/conversations', {
    kind: 'channel',
    name: 'Pay',
    memberIds: [report.id],
  });
  const path = `/conversations/${channel.id}/messages`;
  await report.api.post(path, { body: 'Goodbye' });
  await deactivate(report);
  await manager.api.post(path, { body: 'Salary bands' });
  await admin.api.post(`/members/${report.id}/reactivate`);
  await report.api.signIn(report.credentials);
  await refused(report.api.get(path), 404);
  assertHas((await manager.api.get(path)).items[1], { body: 'Goodbye', authorName: report.name });
});

test('a reopened ticket goes to the handler if its assignee has left, and a task to whoever reopens it', async () => {
  const path = `/tickets/${(await outsider.api.post('/tickets', { title: 'Leak' })).id}`;
  await admin.api.patch(path, { assigneeId: report.id });
  await outsider.api.patch(path, { status: 'closed' });
  const task = await manager.api.post('/tasks', { title: 'Paint', assigneeId: report.id, status: 'done' });
  await deactivate(report, finance);

  assertHas(await outsider.api.patch(path, { status: 'open' }), { status: 'open', assigneeId: admin.id });
  assert.match(await titlesFor(admin), /assigned/);
  assertHas(await manager.api.patch(`/tasks/${task.id}`, { status: 'todo' }), { assigneeId: manager.id });
});

test('an heir follows the tasks that a leaver gave to another team', async () => {
  const [task, heir] = [await taskFor(outsider), await hire({ role: 'manager' })];
  await deactivate(manager, heir);
  assertHas(await heir.api.get(`/tasks/${task.id}`), { assigneeId: outsider.id });
  await outsider.api.patch(`/tasks/${task.id}`, { status: 'done' });
  assert.match(await titlesFor(heir), /completed/);
});

test('reassigning a task stops the timer of whoever loses it, and no other', async () => {
  const { id } = await taskFor(outsider);
  for (const { api } of [outsider, manager]) await api.post(`/tasks/${id}/timer/start`, {});
  await manager.api.patch(`/tasks/${id}`, { assigneeId: report.id });
  const { items } = await manager.api.get(`/tasks/${id}/time-entries`);
  assert.deepEqual(
    items.filter(({ end }) => !end).map(({ memberId }) => memberId),
    [manager.id],
  );
  assert.equal(items.length, 2);
});

test('a timer can still be stopped once tasks are read-only', async () => {
  const { id } = await report.api.post('/tasks', { title: 'Paint' });
  await report.api.post(`/tasks/${id}/timer/start`, {});
  await admin.api.put('/permissions/employee/tasks', { canEdit: false });
  assert.ok((await report.api.post(`/tasks/${id}/timer/stop`, {})).end);
});

test('an employee does not delete a task of theirs that a colleague has been given', async () => {
  const { id } = await report.api.post('/tasks', { title: 'Paint' });
  await admin.api.patch(`/tasks/${id}`, { assigneeId: outsider.id });
  assertHas(await report.api.get(`/tasks/${id}`), { can: { edit: true, delete: false } });
  await refused(report.api.delete(`/tasks/${id}`), 403, 'taken_over');
});

test('nothing is sent to a colleague whose role would never show it', async () => {
  for (const module of ['tasks', 'chat', 'files'])
    await admin.api.put(`/permissions/employee/${module}`, { scope: 'none' });
  const folder = await manager.api.post('/files', { kind: 'folder', name: 'Plans' });
  await refused(manager.api.post('/tasks', { title: 'Paint', assigneeId: report.id }), 422, 'assigneeId');
  await refused(
    manager.api.post('/conversations', { kind: 'direct', memberIds: [report.id] }),
    422,
    'memberIds',
  );
  await refused(manager.api.put(`/files/${folder.id}/shares/${report.id}`, {}), 422, 'memberId');
  await manager.api.put(`/files/${folder.id}/shares/${finance.id}`, {});
  assert.deepEqual(idsOf(await finance.api.get('/files')), [folder.id]);
});
