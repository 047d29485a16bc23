import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { actOn, addExpense, approvedExpense } from '../support/expenses.js';
import { runJob } from '../support/jobs.js';
import { inboxOf } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { DOT_PNG, upload } from '../support/uploads.js';

const START = '2027-01-31T12:00:00+01:00';
setClock(START);
const server = await serverForFile({ mail: false });

const MONTHLY = { date: '2027-01-31', recurrence: 'monthly' };
const WEEKLY = { date: '2027-01-31', recurrence: 'weekly' };

const draftDatesOf = async ({ id }) =>
  (await server.sql('SELECT date::text FROM expenses WHERE "originId" = $1 ORDER BY date', [id])).map(
    ({ date }) => date,
  );

// The clock goes back afterwards, or the scheduler would work through every minute in between.
function runAt(instant) {
  setClock(instant);
  return runJob('makeDueDrafts').finally(() => setClock(START));
}

test('monthly from 31 January gives drafts on 28 February, 31 March and 30 April, once each, after downtime too', async () => {
  const { report } = await createCompany(server);
  const origin = await addExpense(report, MONTHLY);
  assert.equal(origin.nextDate, '2027-02-28');
  await runAt('2027-05-02T10:00:00+02:00');
  await runAt('2027-05-02T10:15:00+02:00');
  assert.deepEqual(await draftDatesOf(origin), ['2027-02-28', '2027-03-31', '2027-04-30']);
});

test("a draft comes at the workspace's midnight, without the receipt, and only its owner is told", async () => {
  const { manager, report } = await createCompany(server, { timeZone: 'America/Toronto' });
  const receiptId = (await upload(report, 'Pass.png', DOT_PNG)).id;
  const origin = await addExpense(report, { ...WEEKLY, reason: 'Bus pass', receiptId });
  await runAt('2027-02-06T23:59:00-05:00');
  assert.deepEqual(await draftDatesOf(origin), []);

  await runAt('2027-02-07T00:00:00-05:00');
  const [draft, first] = (await report.api.get('/expenses')).items;
  assertHas(draft, {
    status: 'draft',
    date: '2027-02-07',
    amount: '12.50',
    reason: 'Bus pass',
    receiptId: null,
    recurrence: 'none',
    originId: origin.id,
  });
  assert.equal(first.nextDate, '2027-02-14');
  assertHas((await inboxOf(report)).items[0], {
    title: 'A recurring expense is ready to submit',
    body: '€12.50 on 7 February',
    recordId: draft.id,
  });
  assert.deepEqual((await inboxOf(manager)).items, []);

  await actOn(report, draft, 'submit');
  assertHas(await manager.api.get(`/expenses/${draft.id}`), { originId: null });
});

test('a deleted draft does not come back, and an approved expense can stop recurring', async () => {
  const { manager, report } = await createCompany(server);
  const origin = await approvedExpense(report, manager, WEEKLY);
  await runAt('2027-02-08T09:00:00+01:00');
  await report.api.delete(`/expenses/${(await report.api.get('/expenses')).items[0].id}`);
  await runAt('2027-02-14T09:00:00+01:00');

  const stop = ({ api }) => api.patch(`/expenses/${origin.id}`, { recurrence: 'none' });
  await refused(stop(manager), 403);
  assertHas(await stop(report), { status: 'approved', nextDate: null });
  await runAt('2027-03-20T09:00:00+01:00');
  assert.deepEqual(await draftDatesOf(origin), ['2027-02-14']);
});

test('a corrected first date moves the drafts to come, and repeats no month', async () => {
  const { report } = await createCompany(server);
  const origin = await addExpense(report, { ...MONTHLY, date: '2027-01-15' });
  await runAt('2027-02-15T09:00:00+01:00');
  await report.api.patch(`/expenses/${origin.id}`, { date: '2027-01-17' });
  await runAt('2027-03-20T09:00:00+01:00');
  assert.deepEqual(await draftDatesOf(origin), ['2027-02-15', '2027-03-17']);
});

test('a member gets no drafts for the time that they were deactivated', async () => {
  const { admin, report } = await createCompany(server);
  const origin = await addExpense(report, WEEKLY);
  await admin.api.post(`/members/${report.id}/deactivate`);
  await runAt('2027-02-15T09:00:00+01:00');
  await admin.api.post(`/members/${report.id}/reactivate`);
  await runAt('2027-02-22T09:00:00+01:00');
  assert.deepEqual(await draftDatesOf(origin), ['2027-02-21']);
});

test('one that starts in the past catches up at once, by up to a year', async () => {
  const { report } = await createCompany(server);
  await refused(addExpense(report, { ...WEEKLY, date: '2025-01-31' }), 422, 'recurrence');
  const origin = await addExpense(report, { ...MONTHLY, date: '2026-11-30' });
  await until(async () => (await draftDatesOf(origin)).length === 2);
  assert.deepEqual(await draftDatesOf(origin), ['2026-12-30', '2027-01-30']);
  assert.deepEqual(
    (await inboxOf(report)).items.map(({ title, body }) => [title, body]),
    [['2 recurring expenses are ready to submit', '€12.50 each, the last on 30 January']],
  );
});

test('one of its drafts stops a recurrence, and starts no second one', async () => {
  const { report } = await createCompany(server);
  const origin = await addExpense(report, WEEKLY);
  await runAt('2027-02-08T09:00:00+01:00');
  const path = `/expenses/${(await report.api.get('/expenses')).items[0].id}`;
  await refused(report.api.patch(path, { recurrence: 'weekly' }), 422, 'recurrence');
  await report.api.patch(path, { amount: '13' });
  await runAt('2027-02-15T09:00:00+01:00');
  await report.api.patch(path, { recurrence: 'none' });
  await runAt('2027-03-20T09:00:00+01:00');
  assert.deepEqual(await draftDatesOf(origin), ['2027-02-07', '2027-02-14']);
});

test('whoever has left a project neither submits to it nor gets drafts on it', async () => {
  const { manager, report } = await createCompany(server);
  const { id: projectId } = await manager.api.post('/projects', { name: 'Lobby', memberIds: [report.id] });
  await addExpense(report, { ...WEEKLY, projectId });
  await runAt('2027-02-08T09:00:00+01:00');
  await manager.api.patch(`/projects/${projectId}`, { memberIds: [] });
  await runAt('2027-02-15T09:00:00+01:00');
  const [after, before] = (await report.api.get('/expenses')).items;
  assert.deepEqual([before.projectId, after.projectId], [projectId, null]);
  await refused(actOn(report, before, 'submit'), 422, 'projectId');
  await refused(report.api.patch(`/expenses/${before.id}`, { submit: true }), 422, 'projectId');
  assertHas(await report.api.patch(`/expenses/${before.id}`, { projectId: null, submit: true }), {
    status: 'submitted',
  });
});
