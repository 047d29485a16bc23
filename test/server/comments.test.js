import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { everyItem, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march, queued } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { inboxOf, toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { comment, editTask, giveTask } from '../support/work.js';

setClock(march(1, '09:00'));
const server = await serverForFile({ mail: false });

async function taskAtNine() {
  setClock(march(1, '09:00'));
  const company = await createCompany(server);
  return { ...company, task: await giveTask(company.manager, company.report, 'Wiring') };
}

const threadOf = async ({ api }, { id }, query) =>
  (await everyItem(api, `/tasks/${id}/comments`, { limit: 1, ...query })).items.map(({ body }) => body);

test('a comment written offline keeps its time, and comes after those that arrived before it', async () => {
  const { manager, report, task } = await taskAtNine();
  setClock(march(1, '11:00'));
  await comment(manager, task, 'Any news?');
  setClock(march(1, '12:00'));
  assertHas(await comment(report, task, 'No signal here', queued(march(1, '10:00'))), {
    authorName: report.name,
    writtenAt: march(1, '10:00'),
    createdAt: march(1, '12:00'),
    offline: true,
  });
  assert.deepEqual(await threadOf(manager, task), ['Any news?', 'No signal here']);
  assert.deepEqual(await threadOf(manager, task, { newestFirst: true }), ['No signal here', 'Any news?']);
  await refused(comment(report, task, ' \n '), 422, 'body');
});

test('a comment whose reply was lost is stored and told once, even after the task has been handed on', async () => {
  const { manager, report, task } = await taskAtNine();
  const id = randomUUID();
  const first = await comment(report, task, 'Begun', { id });
  await editTask(manager, task, { assigneeId: manager.id });
  assert.deepEqual(await comment(report, task, 'Begun', { id }), first);
  assert.deepEqual(await threadOf(manager, task), ['Begun']);
  assert.deepEqual(await toldTo(manager), ['Hélène Roux commented on “Wiring”']);
  await refused(report.api.patch(`/tasks/comments/${id}`, { body: 'Changed' }), 404);
});

test('only its author changes or deletes a comment, and the old words leave the notifications', async () => {
  const { admin, manager, report, outsider, task } = await taskAtNine();
  const [changed, deleted] = [await comment(report, task, 'Oops 1'), await comment(report, task, 'Oops 2')];
  for (const [{ api }, status] of [
    [admin, 403],
    [outsider, 404],
  ]) {
    await refused(api.patch(`/tasks/comments/${changed.id}`, { body: 'Forged' }), status);
    await refused(api.delete(`/tasks/comments/${deleted.id}`), status);
  }

  setClock(march(1, '09:05'));
  assertHas(await report.api.patch(`/tasks/comments/${changed.id}`, { body: 'Better' }), {
    createdAt: march(1, '09:00'),
    editedAt: march(1, '09:05'),
  });
  await report.api.delete(`/tasks/comments/${deleted.id}`);
  assert.deepEqual(await threadOf(manager, task), ['Better']);
  assert.deepEqual(
    (await inboxOf(manager)).items.map(({ body }) => body),
    ['Better'],
  );
});

test("a comment is told to the task's author, its assignee and earlier commenters, and not to its own", async () => {
  const { admin, manager, report, outsider, task } = await taskAtNine();
  setClock(march(1, '09:01'));
  await comment(admin, task, 'Is it\nurgent?');
  setClock(march(1, '09:02'));
  await comment(report, task, '🕘'.repeat(500));

  const excerpt = `${'🕘'.repeat(140)}…`;
  const inboxes = await Promise.all([admin, manager, report, outsider].map(inboxOf));
  assert.deepEqual(
    inboxes.map(({ items }) => items.map(({ body }) => body)),
    [[excerpt], [excerpt, 'Is it urgent?'], ['Is it urgent?', 'Wiring'], []],
  );
});
