import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transact } from '../../server/core/database/connection.js';
import { notify, retract } from '../../server/features/notifications/service.js';
import { notificationTypes } from '../../server/features/notifications/types.js';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { askForCorrection, askForShift, march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { runJob } from '../support/jobs.js';
import { inboxOf, toldTo, unreadOf } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '22:00'));
const server = await serverForFile({ mail: false });

const ASKS = 'Hélène Roux asks for a shift change';
const HOURS = 'Permanently, 10:00 – 18:00';

/** A request of the report's, and a way to send more about it as a job would. */
async function subjectIn({ report, workspace }) {
  const record = { ...(await askForShift(report)), workspaceId: workspace.id };
  const usual = { type: 'shift_change_approved', record, to: [report.id], params: { reason: 'Why not' } };
  return { record, say: (given, transaction) => notify(null, { ...usual, ...given }, transaction) };
}

const storedFor = async ({ id }) =>
  (await server.sql('SELECT FROM notifications WHERE "memberId" = $1', [id])).length;

test("a request goes to the member's manager alone, and the decision to the member", async () => {
  const { admin, manager, report } = await createCompany(server);
  const { id } = await askForShift(report);
  const [asked] = (await inboxOf(manager)).items;
  assertHas(asked, {
    type: 'shift_change_requested',
    recordId: id,
    title: ASKS,
    body: `${HOURS} · School run`,
    readAt: null,
  });
  assert.deepEqual([await toldTo(admin), await toldTo(report)], [[], []]);

  await admin.api.post(`/shift-changes/${id}/approve`);
  assert.deepEqual(await toldTo(report), ['Alice Aubert approved your shift change']);
  assert.deepEqual([await unreadOf(report), await unreadOf(manager)], [1, 0]);
});

test('a shift change and a correction give their date, in the language of the reader', async () => {
  const { manager, report } = await createCompany(server);
  const bodiesFor = async (member) => (await inboxOf(member)).items.map(({ body }) => body).sort();
  await askForShift(report, { kind: 'one_day', date: '2027-04-01' });
  await askForCorrection(report, { clockIn: march(1, '00:30'), clockOut: march(1, '06:00') });
  await manager.api.patch('/me', { locale: 'fr' });
  assert.deepEqual(await bodiesFor(manager), [
    'Heures du 1er mars · Flat battery',
    'Le 1er avril, 10:00 – 18:00 · School run',
  ]);

  await manager.api.post(`/shift-changes/${(await askForShift(report)).id}/approve`);
  assert.deepEqual(await bodiesFor(report), ['From 2 March, 10:00 – 18:00 · School run']);
});

test('with no manager who may approve, a request goes to all who may', async () => {
  const { admin, manager, outsider, hire } = await createCompany(server);
  const [second, junior] = [
    await hire({ role: 'admin' }),
    await hire({ name: 'Jo', managerId: outsider.id }),
  ];
  const { id } = await askForCorrection(junior, { clockIn: march(1, '09:00'), clockOut: march(1, '17:00') });
  assert.deepEqual(await Promise.all([admin, second, manager, outsider].map(unreadOf)), [1, 1, 0, 0]);

  await admin.api.post(`/attendance/corrections/${id}/reject`);
  await junior.api.patch('/me', { locale: 'fr' });
  assert.deepEqual(await toldTo(junior), ['Alice Aubert a refusé votre correction']);
});

test('nobody is told of their own action', async () => {
  const { admin } = await createCompany(server);
  await admin.api.post(`/shift-changes/${(await askForShift(admin)).id}/approve`);
  assert.equal(await storedFor(admin), 0);
});

test("a withdrawn request's notification goes", async () => {
  const { manager, report } = await createCompany(server);
  await report.api.delete(`/shift-changes/${(await askForShift(report)).id}`);
  assert.equal(await storedFor(manager), 0);
});

test('a notification shows and counts exactly while its record does', async () => {
  const { admin, manager, report } = await createCompany(server);
  await askForShift(report);
  const [{ id }] = (await inboxOf(manager)).items;

  await admin.api.patch(`/members/${report.id}`, { managerId: null });
  assertHas(await inboxOf(manager), { items: [], unreadCount: 0 });
  assertHas((await manager.api.get('/home')).notifications, { newest: [], recordIds: [], unreadCount: 0 });
  await refused(manager.api.post(`/notifications/${id}/read`), 404);

  await admin.api.patch(`/members/${report.id}`, { managerId: manager.id });
  assert.deepEqual([await toldTo(manager), await unreadOf(manager)], [[ASKS], 1]);
  await admin.api.put('/permissions/manager/attendance', {
    scope: 'none',
    canEdit: false,
    canApprove: false,
  });
  assert.deepEqual(await toldTo(manager), []);
});

test('repeats, blanks, those who left and those who cannot see the record are dropped', async () => {
  const [company, rival] = [await createCompany(server), await createCompany(server)];
  const { admin, report, outsider } = company;
  const gone = await company.hire({ role: 'admin' });
  await admin.api.post(`/members/${gone.id}/deactivate`);
  const members = [report, outsider, gone, rival.admin];
  await (await subjectIn(company)).say({ to: [null, report.id, ...members.map(({ id }) => id)] });
  assert.deepEqual(await Promise.all(members.map(storedFor)), [1, 0, 0, 0]);
});

test('what is sent once is stored once, and can be retracted alone', async () => {
  const company = await createCompany(server);
  const { record, say } = await subjectIn(company);
  // More than the pool has connections, so taking a second one would get stuck.
  await Promise.all(times(12, (n) => transact((transaction) => say({ once: `day ${n % 2}` }, transaction))));
  assert.equal(await storedFor(company.report), 2);
  await retract(notificationTypes.get('shift_change_approved').policy, [record.id], undefined, 'day 0');
  assert.equal(await storedFor(company.report), 1);
});

test('a notification is rolled back with its change', async () => {
  const company = await createCompany(server);
  const { say } = await subjectIn(company);
  await assert.rejects(
    transact((transaction) => say({}, transaction).then(() => assert.fail('Undone'))),
    /Undone/,
  );
  assert.equal(await storedFor(company.report), 0);
});

test("a member's text stays text, and a long one is cut between characters", async () => {
  const { manager, report } = await createCompany(server);
  await askForShift(report, { reason: `%{actor} $& '${'🙂'.repeat(5000)}` });
  assert.equal((await inboxOf(manager)).items[0].body, `${HOURS} · %{actor} $& '${'🙂'.repeat(242)}…`);
});

test('one, those of a record, or all are marked as read', async () => {
  const { manager, report } = await createCompany(server);
  await Promise.all(times(4, () => askForShift(report)));
  const [first, second] = (await inboxOf(manager)).items;
  await refused(report.api.post(`/notifications/${first.id}/read`), 404);

  assert.deepEqual(await manager.api.post(`/notifications/${first.id}/read`), {
    ...first,
    readAt: march(1, '22:00'),
  });
  await manager.api.post('/notifications/read', { recordId: second.recordId });
  await report.api.post('/notifications/read');
  assert.equal((await inboxOf(manager)).unreadCount, 2);
  await manager.api.post('/notifications/read');
  assert.equal(await unreadOf(manager), 0);
});

test('a long inbox pages without a gap, and counts up to a hundred', async () => {
  const { manager, report } = await createCompany(server);
  await Promise.all(times(103, () => askForShift(report)));
  assert.equal(new Set(idsOf(await everyItem(manager.api, '/notifications', { limit: 40 }))).size, 103);
  assert.deepEqual([(await inboxOf(manager)).unreadCount, await unreadOf(manager)], [100, 100]);
});

test('a member has the toggles that can apply to them, and each stops only its kind', async () => {
  const { admin, manager, report } = await createCompany(server);
  assertHas(await report.api.get('/notifications/settings'), {
    decisions: true,
    requests: undefined,
    digest: undefined,
  });
  assertHas(await manager.api.patch('/notifications/settings', { requests: false }), {
    requests: false,
    decisions: true,
  });

  await askForShift(report);
  await admin.api.post(`/shift-changes/${(await askForShift(manager)).id}/reject`);
  assert.deepEqual(await toldTo(manager), ['Alice Aubert rejected your shift change']);
  await manager.api.patch('/notifications/settings', { requests: true });
  await askForShift(report);
  assert.equal(await unreadOf(manager), 2);
});

test('notifications are forgotten after 90 days', async () => {
  const { manager, report } = await createCompany(server);
  for (const days of [89, 91]) {
    const { id } = await askForShift(report, { reason: `${days} days` });
    await server.sql(
      'UPDATE notifications SET "createdAt" = "createdAt" - $2::interval WHERE "recordId" = $1',
      [id, `${days} days`],
    );
  }
  await runJob('forgetOldNotifications');
  assert.deepEqual(
    (await inboxOf(manager)).items.map(({ body }) => body),
    [`${HOURS} · 89 days`],
  );
});
