import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { addProject, addTask, editProject, editTask, giveTask, readTask } from '../support/work.js';

const server = await serverForFile({ mail: false });
const foreigner = (await createCompany(server)).report;

/** The choices offered, a new task and a change of assignee all draw the same line. */
async function assertAssigns(giver, allowed, { admin, manager, report, outsider, finance }) {
  assert.deepEqual(idsOf(await giver.api.get('/tasks/assignees')).sort(), idsOf({ items: allowed }).sort());
  for (const member of [admin, manager, report, outsider, finance, foreigner]) {
    for (const give of [
      () => giveTask(giver, member, 'New'),
      async () => editTask(giver, await addTask(giver, 'Old'), { assigneeId: member.id }),
    ]) {
      if (allowed.includes(member))
        assertHas(await give(), { assigneeId: member.id, assigneeName: member.name });
      else await refused(give(), 422, 'assigneeId');
    }
  }
}

test('with the scope own, tasks go to oneself alone, even within a project', async () => {
  const company = await createCompany(server);
  const { admin, report, outsider } = company;
  await addProject(admin, [report, outsider]);
  await assertAssigns(report, [report], company);
});

test("with the scope team, they also go to direct reports and to the members of one's projects", async () => {
  const company = await createCompany(server);
  const { admin, manager, report, outsider, finance } = company;
  // The manager sees this project through their report, but it isn't theirs.
  await addProject(admin, [report, finance]);
  const project = await addProject(admin, [manager, outsider]);
  await assertAssigns(manager, [manager, report, outsider], company);
  await editProject(admin, project, { memberIds: [manager.id] });
  await assertAssigns(manager, [manager, report], company);
});

test('with the scope all, they go to anyone in the workspace who has not left', async () => {
  const company = await createCompany(server);
  const { admin, manager, report, outsider, finance } = company;
  const task = await giveTask(admin, outsider, 'Left behind');
  await admin.api.post(`/members/${outsider.id}/deactivate`);
  await assertAssigns(admin, [admin, manager, report, finance], company);
  assertHas(await editTask(admin, task, { assigneeId: outsider.id, priority: 'low' }), {
    assigneeName: outsider.name,
    priority: 'low',
  });
});

test("handing a task out of one's scope is answered, and then it is out of sight", async () => {
  const { admin, manager, outsider } = await createCompany(server);
  await addProject(manager, [outsider]);
  const task = await giveTask(admin, manager, 'Passed on');
  assertHas(await editTask(manager, task, { assigneeId: outsider.id }), { assigneeName: outsider.name });
  await refused(readTask(manager, task), 404);
});

test('the directory lists active colleagues by name, within its scope', async () => {
  const { admin, manager, finance } = await createCompany(server);
  const names = async (query) => (await manager.api.get('/directory', query)).items.map(({ name }) => name);
  const narrow = (scope) => admin.api.put('/permissions/manager/directory', { scope });
  await admin.api.post(`/members/${finance.id}/deactivate`);
  assert.deepEqual(await names(), ['Alice Aubert', 'Hélène Roux', 'Marc Morel', 'Omar Oudin']);
  assert.deepEqual(await names({ q: 'helene' }), ['Hélène Roux']);
  await narrow('team');
  assert.deepEqual(await names(), ['Hélène Roux', 'Marc Morel']);
  await narrow('own');
  assert.deepEqual(await names(), ['Marc Morel']);
  await narrow('none');
  await refused(names(), 403);
});
