import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { MIB } from '@cadran/common/limits.js';
import { DAY, HOUR } from '@cadran/common/time.js';
import { transact } from '../../server/core/database/connection.js';
import { defineHolder } from '../../server/features/attachments/holders.js';
import { attach, detach } from '../../server/features/attachments/service.js';
import { pathOf } from '../../server/features/attachments/storage.js';
import { tasks } from '../../server/features/work/policy.js';
import { refused } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { download, sendChunk, upload } from '../support/uploads.js';

setClock('2027-03-01T01:00:00Z');
const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { admin, manager, report, outsider } = company;

const holder = defineHolder({ name: 'task', policy: tasks });
const receipts = defineHolder({
  name: 'receipt',
  policy: tasks,
  accepts: { types: ['application/pdf'], bytes: MIB },
});

const note = (member = report) => upload(member, 'Note.txt', 'Notes');
const newTask = () => report.api.post('/tasks', { title: 'Wire the lobby' });
const statusOf = async (link) => (await download(server, link)).status;
const isOnDisk = ({ id }) => existsSync(pathOf(id));
const wait = (time) => setClock(Date.now() + time);
const refusal = (...message) => ({ status: 422, fields: { ids: message } });

const attachTo = (record, files, { to = holder, meanwhile } = {}) =>
  transact(async (transaction) => {
    const rows = await attach(
      report,
      { holder: to, record, ids: files.map(({ id }) => id), field: 'ids' },
      transaction,
    );
    await meanwhile?.();
    return rows;
  });

test("an upload is its uploader's alone, and then is visible exactly when its record is", async () => {
  const file = await note();
  const seenBy = ({ api }) => api.get(`/attachments/${file.id}`);
  await refused(seenBy(admin), 404);
  await attachTo(await newTask(), [file]);
  await refused(seenBy(outsider), 404);
  const { url } = await seenBy(manager);
  assert.equal(await statusOf(url), 200);
  await admin.api.patch(`/members/${report.id}`, { managerId: null });
  assert.equal(await statusOf(url), 404);
});

test('an uploader who no longer sees the record is told nothing of its attachment', async () => {
  const file = await note();
  await attachTo(await outsider.api.post('/tasks', { title: 'Call back' }), [file]);
  await refused(report.api.get(`/uploads/${file.id}`), 404);
  await refused(report.api.post('/uploads', file), 404);
  assert.equal((await sendChunk(report, file.id, file.size, '')).status, 404);
  assert.equal(await statusOf(file.url), 404);
});

test('a link stays the same for hours, then expires, and no log shows it', async () => {
  const { id, url } = await note();
  wait(HOUR);
  assert.equal((await report.api.get(`/attachments/${id}`)).url, url);
  wait(11 * HOUR);
  assert.equal(await statusOf(url), 200);
  wait(12 * HOUR);
  assert.equal(await statusOf(url), 404);
  assert.equal(JSON.stringify(server.logs).includes(url.slice(-32)), false);
});

test('a link is for one attachment, and ends with its sign-in', async () => {
  const member = await company.hire();
  const [file, other] = [await note(member), await note(member)];
  assert.equal(await statusOf(file.url.replace(file.id, other.id)), 404);
  await member.api.post('/auth/logout');
  assert.equal(await statusOf(file.url), 404);
});

test('only its uploader attaches an upload, once it is complete, and only once', async () => {
  const [task, file] = [await newTask(), await note()];
  const unfinished = await report.api.post('/uploads', { name: 'Half', size: 2 });
  for (const files of [[await note(await company.hire())], [file, unfinished], [file, file]])
    await assert.rejects(attachTo(task, files), refusal('invalid.upload'));
  const rivals = await Promise.all(times(4, newTask));
  assert.deepEqual(await outcomesOf(rivals.map((rival) => attachTo(rival, [file]))), { ok: 1, invalid: 3 });
  await refused(report.api.delete(`/uploads/${file.id}`), 404);
  assert.equal(isOnDisk(file), true);
});

test('a record holds twenty attachments, even when they come at once', async () => {
  const [task, ...files] = await Promise.all([newTask(), ...times(22, () => note())]);
  assert.deepEqual(await outcomesOf(files.map((file) => attachTo(task, [file]))), { ok: 20, invalid: 2 });
});

test('a use can narrow the types and the size, and goes by the content', async () => {
  const task = await newTask();
  const offer = async (content) =>
    attachTo(task, [await upload(report, 'Receipt.pdf', content)], { to: receipts });
  await assert.rejects(offer('Only words'), refusal('invalid.fileType'));
  await assert.rejects(offer('%PDF-1.4'.padEnd(MIB + 1)), refusal('invalid.fileSize', { limit: 1 }));
  assert.equal((await offer('%PDF-1.4'.padEnd(MIB))).length, 1);
});

test('abandoned, detached and orphaned files are cleaned up, and no other', async () => {
  const [task, doomed] = [await newTask(), await newTask()];
  const [kept, detached, orphaned, unused] = await Promise.all(times(4, () => note()));
  const half = await report.api.post('/uploads', { name: 'Half', size: 2 });
  await sendChunk(report, half.id, 0, 'x');
  await attachTo(task, [kept, detached]);
  await attachTo(doomed, [orphaned]);
  await detach(holder, [task.id], undefined, [detached.id]);
  await report.api.delete(`/tasks/${doomed.id}`);
  wait(6 * DAY);
  const recent = await note();
  wait(2 * DAY);

  await Promise.all(times(2, () => runJob('cleanUpAttachments')));
  const gone = [detached, orphaned, unused, half];
  assert.deepEqual([kept, recent, ...gone].filter(isOnDisk), [kept, recent]);
  assert.deepEqual(
    await server.sql('SELECT FROM attachments WHERE id = ANY($1)', [gone.map(({ id }) => id)]),
    [],
  );
});

test('an old upload that is being attached escapes the clean-up', async () => {
  const [task, file] = [await newTask(), await note()];
  let cleaning;
  async function meanwhile() {
    wait(8 * DAY);
    cleaning = runJob('cleanUpAttachments');
    const waiting =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await until(async () => (await server.sql(waiting)).length > 0);
  }
  await attachTo(task, [file], { meanwhile });
  await cleaning;
  assert.equal(await statusOf((await report.api.get(`/attachments/${file.id}`)).url), 200);
});
