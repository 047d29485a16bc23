import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sendComment } from '../../src/store/comments.js';
import { clockIn } from '../../src/store/punches.js';
import { addTask } from '../../src/store/taskTaps.js';
import { workApi } from '../../src/store/workApi.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { giveTask } from '../support/work.js';

const server = await serverForFile({ mail: false });
const { admin, manager, report, outsider } = await createCompany(server);
const task = await giveTask(manager, report, 'Fit the lobby');

const CREATES = {
  tasks: [(id) => addTask(id, { title: 'Sweep up' }), (id) => admin.api.delete(`/tasks/${id}`)],
  comments: [
    (id) => sendComment(id, { module: 'tasks', id: task.id }, 'Done'),
    (id) => report.api.delete(`/tasks/comments/${id}`),
  ],
  attendance_entries: [
    (id) => clockIn(id, async () => null),
    (id) => admin.api.request('DELETE', `/attendance/entries/${id}`, { body: { reason: 'A slip' } }),
  ],
};

for (const [table, [create, remove]] of Object.entries(CREATES)) {
  test(`a create that is repeated after its deletion leaves ${table} and the outbox without it`, async (t) => {
    const id = randomUUID();
    const stored = () => server.sql(`SELECT id FROM ${table} WHERE id = $1`, [id]);
    const device = await openDevice(t, server);
    await device.signIn(report);
    device.intercept = (config, pass) => pass().then(() => Promise.reject(new Error('The reply is lost')));
    await device.dispatch(create(id));
    await until(async () => (await stored()).length > 0);
    await remove(id);

    device.intercept = (config, pass) => pass();
    device.wake();
    await device.drained();
    assert.deepEqual([await stored(), device.state().outbox], [[], []]);
  });
}

test('a read that fails while the socket stays open is made again', async (t) => {
  const device = await openDevice(t, server);
  await device.signIn(outsider);
  await device.connected();
  device.intercept = () => Promise.reject(new Error('Bad gateway'));
  assert.equal((await device.dispatch(workApi.projects.initiate())).error.code, 'unreachable');
  device.intercept = (config, pass) => pass();
  await until(() => workApi.projects.select()(device.state()).data);
});
