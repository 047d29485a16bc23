import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@cadran/common/time.js';
import { filesApi } from '../../src/store/filesApi.js';
import { workApi } from '../../src/store/workApi.js';
import { times } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { addFile, addFolder, share, unshare } from '../support/drive.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { addProject, deleteTask, editProject, giveTask } from '../support/work.js';

setClock('2027-03-01T09:00:00Z');
const server = await serverForFile({ mail: false });

async function withDevice(t) {
  const company = await createCompany(server);
  const device = await openDevice(t, server);
  await device.signIn(company.report);
  return {
    ...company,
    device,
    visit: (endpoint, arg) => device.dispatch(endpoint.initiate(arg, { subscribe: false })),
    savedWith: (text) => device.state().saved.filter((reply) => JSON.stringify(reply).includes(text)),
  };
}

test('a change to a project renews its saved copy, and costs none of its saved tasks', async (t) => {
  const { manager, report, visit, savedWith } = await withDevice(t);
  const project = await addProject(manager, [report]);
  const tasks = await Promise.all(
    times(9, () => giveTask(manager, report, 'Sand', { projectId: project.id })),
  );
  for (const { id } of tasks) await visit(workApi.task, { id });
  await visit(workApi.project, { id: project.id });
  await editProject(manager, project, { description: 'Second floor' });
  await until(() => savedWith('Second floor').length === 1);
  assert.equal(savedWith('createdByName').length, 9);
});

test('a withdrawn share takes all that was saved beneath it', async (t) => {
  const { manager, report, visit, savedWith } = await withDevice(t);
  const top = await addFolder(manager, 'Sites');
  await share(manager, top, report);
  for (const name of times(8, (number) => `Site ${number}`)) {
    const { id } = await addFolder(manager, name, top);
    await addFile(manager, 'Door codes.txt', { id });
    await Promise.all([visit(filesApi.file, { id }), visit(filesApi.files, { parentId: id })]);
  }
  assert.equal(savedWith('Door codes').length, 8);
  await unshare(manager, top, report);
  await until(() => savedWith('Site').length === 0);
});

test('what was deleted while the app was away leaves once its copy is an hour old', async (t) => {
  const { manager, report, device, visit, savedWith } = await withDevice(t);
  const task = await giveTask(manager, report, 'Sand the frame');
  await visit(workApi.task, { id: task.id });
  device.line.cut();
  await device.restart();
  await deleteTask(manager, task);
  setClock(Date.now() + 2 * HOUR);
  device.reconnect();
  await until(() => savedWith('Sand the frame').length === 0);
});
