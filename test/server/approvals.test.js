import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { askForCorrection, askForShift, march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

setClock(march(2, '12:00'));
const server = await serverForFile();

const decide = ({ api }, verb, { id }, body) => api.post(`/shift-changes/${id}/${verb}`, body);
const auditOf = async ({ api }, { id }) => (await api.get('/audit', { recordId: id })).items;

async function assertWaiting({ api }, items) {
  assert.deepEqual(idsOf(await api.get('/approvals')), idsOf({ items }));
  assert.equal((await api.get('/home')).pendingApprovals, items.length);
}

test("one queue holds the team's requests of every type, oldest first, page after page", async () => {
  const { manager, report, outsider, finance } = await createCompany(server);
  const items = [];
  for (const minute of [0, 1, 2, 3, 4]) {
    setClock(march(2, `12:0${minute}`));
    items.push(
      await (minute % 2 ? askForCorrection(report, { clockIn: march(1, '09:00') }) : askForShift(report)),
    );
  }
  await askForShift(outsider);
  await assertWaiting(manager, items);
  await assertWaiting(report, []);
  await assertWaiting(finance, []);
  assert.deepEqual(idsOf(await everyItem(manager.api, '/approvals', { limit: 2 })), idsOf({ items }));
  assert.deepEqual((await everyItem(report.api, '/requests', { limit: 2 })).items, items.toReversed());
});

test('a decision is told to the member with its note, and goes to the audit log', async () => {
  const { admin, manager, report } = await createCompany(server);
  const request = await askForShift(report);
  assert.deepEqual(request.can, { decide: false, withdraw: true });
  await decide(manager, 'reject', request, { note: 'Not in March' });

  assertHas(await report.api.get(`/shift-changes/${request.id}`), {
    status: 'rejected',
    note: 'Not in March',
    decidedByName: manager.name,
    can: { decide: false, withdraw: false },
  });
  assert.deepEqual((await report.api.get('/shifts')).items, []);
  await assertWaiting(manager, []);
  assert.deepEqual(idsOf(await manager.api.get('/approvals', { status: 'rejected' })), [request.id]);
  assertHas((await auditOf(admin, request))[0], {
    action: 'shift_change.rejected',
    actorId: manager.id,
    memberId: report.id,
    details: { date: null, start: '10:00', end: '18:00', reason: 'School run', note: 'Not in March' },
  });
});

test('of decisions that arrive together, one counts', async () => {
  const { admin, manager, report } = await createCompany(server);
  const request = await askForShift(report);
  const decisions = times(24, (n) =>
    n % 2 ? decide(admin, 'reject', request) : decide(manager, 'approve', request),
  );
  assert.deepEqual(await outcomesOf(decisions), { ok: 1, already_decided: 23 });
  assert.equal((await auditOf(admin, request)).length, 1);
});

test('only its author withdraws a request, and only while it waits', async () => {
  const { manager, report } = await createCompany(server);
  const [waiting, decided] = [await askForShift(report), await askForShift(report)];
  await decide(manager, 'approve', decided);
  await refused(report.api.delete(`/shift-changes/${decided.id}`), 409, 'already_decided');
  await refused(manager.api.delete(`/shift-changes/${waiting.id}`), 403);
  await report.api.delete(`/shift-changes/${waiting.id}`);
  await assertWaiting(manager, []);
});

test("a manager's own request is not in their queue, and the route refuses it", async () => {
  const { admin, manager } = await createCompany(server);
  const request = await askForShift(manager);
  await assertWaiting(manager, []);
  await refused(decide(manager, 'approve', request), 403, 'own_decision');
  await refused(decide(manager, 'reject', request), 403, 'own_decision');
  await assertWaiting(admin, [request]);
});

test('an administrator decides their own request only while nobody else may, and the log says so', async () => {
  const { admin, manager, finance, hire } = await createCompany(server);
  const request = await askForShift(admin);
  const reportTo = ({ id }) => admin.api.patch(`/members/${admin.id}`, { managerId: id });
  await assertWaiting(admin, [request]);

  const deputy = await hire({ role: 'admin' });
  await refused(decide(admin, 'approve', request), 403, 'own_decision');
  await admin.api.post(`/members/${deputy.id}/deactivate`);
  await reportTo(manager);
  await refused(decide(admin, 'approve', request), 403, 'own_decision');
  await assertWaiting(manager, [request]);

  await reportTo(finance);
  await decide(admin, 'approve', request);
  assert.equal((await auditOf(admin, request))[0].details.selfDecided, true);
});

test('a manager decides their own request once no administrator may, but an employee never does', async () => {
  const { admin, manager, outsider } = await createCompany(server);
  await admin.api.put('/permissions/admin/attendance', { canApprove: false });
  assertHas(await decide(manager, 'approve', await askForShift(manager)), { status: 'approved' });
  await refused(decide(outsider, 'approve', await askForShift(outsider)), 403);
});
