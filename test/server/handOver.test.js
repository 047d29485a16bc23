import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { publishPayslip } from '../support/billing.js';
import { channel, direct, summaryFor } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { addFile, addFolder, binItem, binOf, namesIn, readItem, share } from '../support/drive.js';
import { addExpense, submitExpense } from '../support/expenses.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

const deactivate = ({ admin }, leaver, heir) =>
  admin.api.post(`/members/${leaver.id}/deactivate`, heir && { heirId: heir.id });

async function heldBy({ admin }, { id }) {
  const { items } = await admin.api.get(`/members/${id}/holdings`);
  return Object.fromEntries(items.map(({ name, count }) => [name, count]));
}

async function withBusyManager() {
  const company = await createCompany(server);
  const { admin, manager, report } = company;
  await admin.api.patch('/workspace', { ticketHandlerId: manager.id });
  const task = await manager.api.post('/tasks', { title: 'Order glass' });
  const done = await manager.api.post('/tasks', { title: 'Sweep' });
  await manager.api.patch(`/tasks/${done.id}`, { status: 'done' });
  await manager.api.post(`/tasks/${task.id}/timer/start`, {});
  await manager.api.post('/projects', { name: 'Lobby' });
  await report.api.post('/tickets', { title: 'No heating' });
  await submitExpense(manager, { recurrence: 'monthly' });
  await addExpense(manager, { recurrence: 'monthly' });
  return { ...company, task };
}

test("a colleague takes over a leaver's work, is told, and the log says what went", async () => {
  const company = await withBusyManager();
  const { admin, manager, report, outsider, task } = company;
  const handed = { reports: 1, tasks: 1, projects: 1, tickets: 1, ticketHandler: 1 };
  const kept = { requests: 1, recurringExpenses: 1 };
  assert.deepEqual(await heldBy(company, manager), { ...handed, ...kept, timer: 1 });

  assertHas(await deactivate(company, manager, outsider), { active: false });
  assert.deepEqual(await heldBy(company, manager), kept);
  assert.deepEqual(idsOf(await outsider.api.get('/tasks')), [task.id]);
  assertHas((await outsider.api.get('/projects')).items[0], { name: 'Lobby' });
  assertHas((await outsider.api.get('/tickets')).items[0], { assigneeId: outsider.id });
  assertHas(await report.api.get('/me'), { managerId: outsider.id });
  assertHas(await report.api.post('/tickets', { title: 'No water' }), { assigneeId: outsider.id });
  assert.ok((await outsider.api.get('/notifications')).items.some(({ type }) => type === 'handed_over'));
  const [event] = (await admin.api.get('/audit', { action: 'member.handed_over' })).items;
  assert.deepEqual(event.details, { heirId: outsider.id, held: handed });
  assertHas(event.names, { [outsider.id]: 'Omar Oudin', tasks: 'Open tasks' });
});

test('with no colleague only the timer stops, and the rest can be handed over later', async () => {
  const company = await withBusyManager();
  const { timer, ...rest } = await heldBy(company, company.manager);
  await deactivate(company, company.manager);
  assert.deepEqual(await heldBy(company, company.manager), rest);
  await deactivate(company, company.manager, company.outsider);
  assert.deepEqual(idsOf(await company.outsider.api.get('/tasks')), [company.task.id]);
});

test('a colleague who cannot take it all is refused, and nothing changes', async () => {
  const company = await withBusyManager();
  const { admin, manager, finance, outsider } = company;
  await admin.api.put('/permissions/finance/tickets', { canEdit: false });
  await deactivate(company, outsider);
  const rows = async () => (await everyRow(server)).filter((row) => row.includes(manager.id));
  const before = await rows();
  for (const heir of [finance, outsider, manager])
    await refused(deactivate(company, manager, heir), 422, 'heirId');
  assert.deepEqual(await rows(), before);
});

test("someone from the leaver's own team, at any depth, takes their place", async () => {
  for (const depth of [1, 2]) {
    const company = await createCompany(server);
    const { admin, manager, report, outsider } = company;
    await admin.api.patch(`/members/${manager.id}`, { managerId: admin.id });
    await admin.api.patch(`/members/${outsider.id}`, { managerId: depth === 1 ? manager.id : report.id });
    await deactivate(company, manager, outsider);
    assertHas(await outsider.api.get('/me'), { managerId: admin.id });
    assertHas(await report.api.get('/me'), { managerId: outsider.id });
  }
});

test("whoever takes a leaver's place is not put under a manager who has left too", async () => {
  const company = await createCompany(server);
  const { admin, manager, report, outsider } = company;
  await admin.api.patch(`/members/${outsider.id}`, { managerId: admin.id });
  await admin.api.patch(`/members/${manager.id}`, { managerId: outsider.id });
  await deactivate(company, outsider);
  await deactivate(company, manager, report);
  assertHas(await report.api.get('/me'), { managerId: admin.id });
});

test('shared folders change owner with their shares, and nothing else of the drive does', async () => {
  const company = await createCompany(server);
  const { report: leaver, outsider: heir, finance } = company;
  const own = await addFolder(leaver, 'Personal');
  const secret = await addFile(leaver, 'Diary.txt', own);
  const plans = await addFolder(leaver, 'Plans', own);
  const inner = await addFolder(leaver, 'Roof', plans);
  const binned = await addFile(leaver, 'Old.txt', plans);
  await binItem(leaver, binned);
  await share(leaver, plans, finance, { canEdit: true });
  await share(leaver, inner, heir);
  await addFolder(heir, 'Plans');
  assert.deepEqual(await heldBy(company, leaver), { folders: 1 });

  await deactivate(company, leaver, heir);
  assert.deepEqual(await namesIn(heir), ['Plans', 'Plans (2)']);
  assertHas((await readItem(heir, inner)).can, { share: true });
  assertHas((await readItem(finance, plans)).can, { add: true, share: false });
  assert.deepEqual(await binOf(heir), []);
  for (const item of [own, secret, binned]) await refused(readItem(heir, item), 404);
});

test('a hand-over opens no conversation or payslip, and leaves no channel without someone to run it', async () => {
  const company = await createCompany(server);
  const { admin, report: leaver, outsider: heir, finance } = company;
  const shared = await channel(leaver, [heir, finance]);
  const closed = await channel(leaver, [finance]);
  const talk = await direct(leaver, finance);
  const payslip = await publishPayslip(admin, leaver);
  await deactivate(company, leaver, heir);

  const runs = async (member, room) => (await summaryFor(member, room)).can.manage;
  assert.deepEqual(
    [await runs(heir, shared), await runs(finance, shared), await runs(finance, closed)],
    [true, false, true],
  );
  for (const room of [closed, talk]) await refused(summaryFor(heir, room), 404);
  await refused(heir.api.get(`/payslips/${payslip.id}`), 404);
});
