import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startingPermissions } from '@cadran/common/permissions.js';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { askForShift } from '../support/attendance.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();

async function companyAtWork() {
  const company = await createCompany(server);
  const { admin, manager, report, outsider, finance } = company;
  for (const { api } of [admin, manager, report, outsider, finance]) await api.post('/attendance/clock-in');
  return company;
}

async function assertSees({ api }, members) {
  const { items } = await api.get('/attendance/entries');
  assert.deepEqual(items.map(({ memberName }) => memberName).sort(), members.map(({ name }) => name).sort());
}

test('own is oneself, team adds direct reports only, and all is the workspace', async () => {
  const { admin, manager, report, outsider, finance, hire } = await companyAtWork();
  const apprentice = await hire({ managerId: report.id });
  await apprentice.api.post('/attendance/clock-in');
  await assertSees(report, [report]);
  await assertSees(finance, [finance]);
  await assertSees(manager, [manager, report]);
  await assertSees(admin, [admin, manager, report, outsider, finance, apprentice]);
});

test('a new workspace has the starting matrix, which only its administrator reads', async () => {
  const { admin, manager, finance, report } = await createCompany(server);
  assert.deepEqual(new Set((await admin.api.get('/permissions')).items), new Set(startingPermissions()));
  for (const { api } of [manager, finance, report]) {
    for (const path of ['/permissions', '/members', '/audit']) await refused(api.get(path), 403);
  }
});

test('a changed manager or role applies to the very next request', async () => {
  const { admin, manager, report, outsider } = await companyAtWork();
  const { accessVersion } = await manager.api.get('/me');
  await admin.api.patch(`/members/${report.id}`, { managerId: outsider.id });
  await assertSees(manager, [manager]);
  await assertSees(outsider, [outsider]);
  await admin.api.patch(`/members/${outsider.id}`, { role: 'manager' });
  await assertSees(outsider, [outsider, report]);
  assert.notEqual((await manager.api.get('/me')).accessVersion, accessVersion);
  assert.equal((await report.api.get('/me')).accessVersion, report.accessVersion);
});

test('a changed cell applies at once, to its workspace alone, and is logged', async () => {
  const [{ admin, manager, report, outsider, finance }, other] = [
    await companyAtWork(),
    await companyAtWork(),
  ];
  assertHas(await admin.api.put('/permissions/finance/attendance', { scope: 'all' }), {
    scope: 'all',
    canEdit: true,
  });
  await assertSees(finance, [admin, manager, report, outsider, finance]);
  await assertSees(other.finance, [other.finance]);
  const [{ details }] = (await admin.api.get('/audit', { action: 'permission.changed' })).items;
  assert.deepEqual(details, {
    role: 'finance',
    module: 'attendance',
    before: { scope: 'own' },
    after: { scope: 'all' },
  });
});

test('without the right to edit one reads, but neither punches nor asks', async () => {
  const { admin, report } = await companyAtWork();
  await admin.api.put('/permissions/employee/attendance', { canEdit: false });
  const [entry] = (await report.api.get('/attendance/entries')).items;
  assert.equal(entry.can.correct, false);
  await refused(report.api.post('/attendance/clock-out', { entryId: entry.id }), 403);
  await refused(askForShift(report), 403);
});

test('a module with the scope none is gone from Home and from the shared lists', async () => {
  const { admin, manager, report } = await companyAtWork();
  await askForShift(report);
  await admin.api.put('/permissions/manager/attendance', { scope: 'none' });
  assertHas(await manager.api.get('/home'), { attendance: null, pendingApprovals: 0 });
  await refused(manager.api.get('/attendance/entries'), 403);
  for (const path of ['/approvals', '/requests']) {
    assert.deepEqual(await manager.api.get(path), { items: [], nextCursor: null });
  }
});
