import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { actOn, addExpense, approvedExpense, reimburse, rowsIn, submitExpense } from '../support/expenses.js';
import { toldTo } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { download } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const exported = async ({ api }, query) => rowsIn(await api.get('/expenses/export', query));

test('totals are exact, and keep currencies and stages apart', async () => {
  const { finance, manager, report, outsider } = await createCompany(server);
  for (const amount of ['0.10', '0.20']) await submitExpense(report, { amount });
  await submitExpense(report, { amount: '500', currency: 'JPY' });
  await reimburse(finance, await approvedExpense(report, manager, { amount: '7' }));
  await approvedExpense(report, manager, { amount: '8' });
  await submitExpense(outsider);
  assert.deepEqual((await manager.api.get('/expenses/totals')).items, [
    { stage: 'approved', currency: 'EUR', count: 1, amount: '8.00' },
    { stage: 'reimbursed', currency: 'EUR', count: 1, amount: '7.00' },
    { stage: 'submitted', currency: 'EUR', count: 2, amount: '0.30' },
    { stage: 'submitted', currency: 'JPY', count: 1, amount: '500' },
  ]);
});

test("a project's spent is what was entered plus its approved expenses in its currency", async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const { id: projectId } = await manager.api.post('/projects', {
    name: 'Lobby',
    budget: '200',
    spent: '40',
    memberIds: [report.id],
  });
  const path = `/projects/${projectId}`;
  await refused(addExpense(outsider, { projectId }), 422, 'projectId');
  assertHas(await submitExpense(report, { projectId }), { projectName: 'Lobby' });
  await actOn(manager, await submitExpense(report, { projectId }), 'reject');
  await approvedExpense(report, manager, { projectId, amount: '30', currency: 'USD' });
  await Promise.all(times(6, () => approvedExpense(report, manager, { projectId, amount: '10.10' })));
  assertHas(await manager.api.get(path), {
    spent: '100.60',
    spentEntered: '40.00',
    spentOnExpenses: '60.60',
    otherCurrencies: [{ currency: 'USD', amount: '30.00' }],
    budgetUse: 50,
  });

  assertHas(await manager.api.patch(path, { spent: '50' }), {
    spent: '110.60',
    can: { edit: true, delete: false },
  });
  await refused(manager.api.delete(path), 409, 'project_has_expenses');
  await admin.api.patch('/workspace', { currency: 'USD' });
  assertHas((await manager.api.get('/projects')).items[0], { currency: 'EUR', spent: '110.60' });
});

test('an expense outlives its project, and does not name one that its approver may not see', async () => {
  const { admin, manager, report } = await createCompany(server);
  await admin.api.put('/permissions/manager/projects', { scope: 'own' });
  const project = await admin.api.post('/projects', { name: 'Merger', memberIds: [report.id] });
  const expense = await submitExpense(report, { projectId: project.id });
  assertHas((await manager.api.get('/approvals')).items[0], { projectId: project.id, projectName: null });
  await admin.api.delete(`/projects/${project.id}`);
  assertHas(await actOn(manager, expense, 'approve'), { status: 'approved', projectId: null });
});

test('finance marks approved expenses as reimbursed, all or none, and can take a mark back', async () => {
  const { admin, finance, manager, report } = await createCompany(server);
  const [first, second] = [await approvedExpense(report, manager), await approvedExpense(report, manager)];
  const isPaid = async ({ id }) => Boolean((await report.api.get(`/expenses/${id}`)).reimbursedAt);
  for (const member of [report, manager]) await refused(reimburse(member, first), 403);
  await refused(reimburse(finance, first, await submitExpense(report)), 409, 'not_approved');
  assert.deepEqual(await reimburse(finance, first, first), { count: 1 });
  await refused(reimburse(finance, first, second), 409, 'already_reimbursed');
  assert.deepEqual([await isPaid(first), await isPaid(second)], [true, false]);
  const owed = await finance.api.post('/expenses/payable', { expenseIds: [first.id, second.id] });
  assert.deepEqual(idsOf(owed), [second.id]);

  await finance.api.delete(`/expenses/${first.id}/reimbursement`);
  assert.equal(await isPaid(first), false);
  assert.deepEqual(
    (await admin.api.get('/audit', { recordId: first.id })).items.map(({ action }) => action),
    ['expense.reimbursement_undone', 'expense.reimbursed', 'expense.approved'],
  );
});

test('nobody takes back the reimbursement of their own expense', async () => {
  const { admin, finance } = await createCompany(server);
  const own = await approvedExpense(finance, admin);
  const path = `/expenses/${own.id}`;
  await reimburse(finance, own);
  assert.equal((await finance.api.get(path)).can.reimburse, false);
  await refused(finance.api.delete(`${path}/reimbursement`), 403, 'own_decision');
  assert.equal((await admin.api.get(path)).can.reimburse, true);
  assertHas(await admin.api.delete(`${path}/reimbursement`), { reimbursedAt: null });
});

test('an export suits English or French Excel, with text as text and amounts as numbers', async () => {
  const { finance, manager, report } = await createCompany(server);
  const { id } = await approvedExpense(report, manager, { amount: '1234.5', reason: '=1+1' });
  const authorization = `Bearer ${finance.api.tokens.accessToken}`;
  const { headers, bytes } = await download(server, '/expenses/export', { authorization });
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(headers.get('content-disposition'), /^attachment; filename="?expenses-[\d-]{10}\.csv/);
  assert.equal(bytes.toString('hex', 0, 3), 'efbbbf');
  assertHas(rowsIn(bytes)[0], {
    Date: '2027-01-05',
    Member: 'Hélène Roux',
    'E-mail address': report.credentials.email,
    Category: 'Meals',
    Note: "'=1+1",
    Amount: '1234.50',
    Reference: id,
  });

  await finance.api.patch('/me', { locale: 'fr' });
  assertHas(rowsIn(await finance.api.get('/expenses/export'), ';')[0], {
    Catégorie: 'Repas',
    Note: "'=1+1",
    Montant: '1234,50',
    Statut: 'Acceptée',
  });
  assertHas((await exported(finance, { locale: 'en' }))[0], { Amount: '1234.50' });
});

test("an export holds the approved expenses in the caller's scope, or exactly those chosen", async () => {
  const { finance, manager, report, outsider } = await createCompany(server);
  const [, , theirs] = await Promise.all(
    [report, manager, outsider].map((member) => approvedExpense(member, finance)),
  );
  await submitExpense(report);
  const membersIn = (rows) => rows.map(({ Member }) => Member).sort();
  assert.deepEqual(membersIn(await exported(report)), ['Hélène Roux']);
  assert.deepEqual(membersIn(await exported(report, { memberId: outsider.id })), []);
  assert.deepEqual(membersIn(await exported(manager)), ['Hélène Roux', 'Marc Morel']);
  assert.deepEqual(membersIn(await exported(finance)), ['Hélène Roux', 'Marc Morel', 'Omar Oudin']);

  const choose = ({ api }) => api.post('/expenses/export', { expenseIds: [theirs.id] });
  assert.deepEqual(membersIn(rowsIn(await choose(finance))), ['Omar Oudin']);
  await refused(choose(manager), 422, 'expenseIds');
});

test('a long export holds each row once', async () => {
  const { finance, report, workspace } = await createCompany(server);
  await server.sql(
    `INSERT INTO expenses (id, "workspaceId", "createdById", "memberId", "createdAt", "submittedAt", status, amount,
       currency, category, date)
     SELECT gen_random_uuid(), $1, $2, $2, now(), now(), 'approved', n, 'EUR', 'meals', date '2026-01-01' + n % 3
     FROM generate_series(1, 2500) AS n`,
    [workspace.id, report.id],
  );
  const amounts = (await exported(finance)).map(({ Amount }) => Number(Amount));
  assert.deepEqual(
    amounts.sort((a, b) => a - b),
    times(2500, (n) => n + 1),
  );
});

test("finance's Home counts what is to be reimbursed, and a member is told once of a payment", async () => {
  const { finance, manager, report } = await createCompany(server);
  const paid = [await approvedExpense(report, manager), await approvedExpense(report, manager)];
  await submitExpense(report);
  const waiting = () =>
    Promise.all([finance, manager].map(async ({ api }) => (await api.get('/home')).toReimburse));
  assert.deepEqual(await waiting(), [2, 0]);
  await reimburse(finance, ...paid);
  await finance.api.delete(`/expenses/${paid[0].id}/reimbursement`);
  assert.deepEqual(await waiting(), [1, 0]);
  assert.deepEqual((await toldTo(report)).filter((title) => title.includes('reimbursed')).sort(), [
    '2 of your expenses have been reimbursed',
    'Fanny Faure marked your expense as not yet reimbursed',
  ]);
});
