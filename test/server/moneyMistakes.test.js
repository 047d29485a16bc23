// Putting right what was approved, paid or billed in error.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { idsOf, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { draftInvoice, publishPayslip, sentInvoice } from '../support/billing.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { actOn, approvedExpense, reimburse, rowsIn, submitExpense } from '../support/expenses.js';
import { importAs } from '../support/imports.js';
import { serverForFile } from '../support/server.js';

setClock(march(1, '09:00'));
const server = await serverForFile({ mail: false });

let admin, finance, manager, report, outsider;
beforeEach(async () => {
  setClock(march(1, '09:00'));
  ({ admin, finance, manager, report, outsider } = await createCompany(server));
});

test('an approval that is taken back leaves the project and what is owed, and its author corrects the expense', async () => {
  const project = await manager.api.post('/projects', {
    name: 'Lobby',
    budget: '1000',
    memberIds: [report.id],
  });
  const projectNow = () => manager.api.get(`/projects/${project.id}`);
  const taxi = await approvedExpense(report, manager, { amount: '4500', projectId: project.id });
  assertHas(await actOn(manager, taxi, 'revoke', { note: 'A comma is missing' }), {
    status: 'rejected',
    note: 'A comma is missing',
  });
  await refused(actOn(finance, taxi, 'revoke'), 409, 'not_revocable');
  await refused(reimburse(finance, taxi), 409, 'not_approved');
  assertHas(await projectNow(), { spent: '0.00', can: { edit: true, delete: true } });
  assert.match(
    (await report.api.get('/notifications')).items.map(({ title }) => title).join(),
    /took back the approval/,
  );
  assert.equal((await admin.api.get('/audit', { action: 'expense.revoked' })).items.length, 1);

  await report.api.patch(`/expenses/${taxi.id}`, { amount: '45', submit: true });
  await actOn(manager, taxi, 'approve');
  assertHas(await projectNow(), { spent: '45.00' });
});

test('it takes the authority to approve, and an expense that is approved and not yet paid', async () => {
  const [own, paid] = [await approvedExpense(manager, admin), await approvedExpense(report, manager)];
  await refused(actOn(manager, own, 'revoke'), 403, 'own_decision');
  await refused(actOn(manager, await submitExpense(report), 'revoke'), 409, 'not_revocable');
  const outcomes = await Promise.allSettled([reimburse(finance, paid), actOn(manager, paid, 'revoke')]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('a reimbursement is dated on the day of the payment, in any time zone', async () => {
  const { id } = await approvedExpense(report, manager);
  const markOn = (paidDate) => finance.api.post('/expenses/reimburse', { expenseIds: [id], paidDate });
  for (const date of ['2027-03-02', '2026-02-26']) await refused(markOn(date), 422, 'paidDate');
  await markOn('2027-02-26');
  await admin.api.patch('/workspace', { timeZone: 'America/Los_Angeles' });
  assertHas(rowsIn(await finance.api.get('/expenses/export'))[0], { 'Reimbursed on': '2027-02-26' });
});

test('what is owed to a leaver is shown as they leave, and finance still finds them', async () => {
  await approvedExpense(report, manager);
  const { items } = await admin.api.get(`/members/${report.id}/holdings`);
  assertHas(
    items.find(({ name }) => name === 'owedExpenses'),
    { count: 1 },
  );
  await admin.api.post(`/members/${report.id}/deactivate`);
  assert.deepEqual(idsOf(await finance.api.get('/expenses/members', { q: 'helene' })), [report.id]);
});

test('an invoice that is voided in a later month stays in its own, and is reversed in that one', async () => {
  const dated = (issueDate) => ({
    issueDate,
    dueDate: '2027-04-30',
    taxRate: '0.2',
    lines: [{ desc: 'Work', qty: '1', unitPrice: '900' }],
  });
  const all = [
    await sentInvoice(finance, dated('2027-02-20')),
    await draftInvoice(finance, dated('2027-02-21')),
    await sentInvoice(finance, dated('2027-03-01')),
  ];
  for (const { id } of all) await finance.api.post(`/invoices/${id}/void`);
  const exported = async (dates) =>
    rowsIn(await finance.api.get('/invoices/export', dates)).map((row) =>
      [row.Number, row.Tax, row.Total, row['Voided on']].join(' '),
    );

  assert.deepEqual(await exported({ from: '2027-02-01' }), [
    'INV-0001 180.00 1080.00 2027-03-01',
    'INV-0002 0.00 0.00 ',
  ]);
  assert.deepEqual(await exported({ from: '2027-03-01' }), [
    'INV-0001 -180.00 -1080.00 2027-03-01',
    'INV-0003 0.00 0.00 2027-03-01',
  ]);
  assert.match((await exported({ from: '2027-02-01', to: '2027-03-31' }))[0], /^INV-0001 0.00 0.00/);
});

test('the audit log keeps each date that a payment was given', async () => {
  const { id } = await sentInvoice(finance, { issueDate: '2027-02-01', dueDate: '2027-04-30' });
  await finance.api.post(`/invoices/${id}/pay`, { paidDate: '2027-03-01' });
  await finance.api.post(`/invoices/${id}/reopen`);
  await finance.api.post(`/invoices/${id}/pay`, { paidDate: '2027-02-26' });
  const { items } = await admin.api.get('/audit', { recordId: id, action: 'invoice.paid' });
  assert.deepEqual(items.map(({ details }) => details.paidDate).sort(), ['2027-02-26', '2027-03-01']);
});

test('tax that is refunded is published, by hand or from a file, and no other figure is negative', async () => {
  const figures = { period: '2027-02', gross: '3000', deductions: '600', tax: '-50', net: '2450' };
  await refused(
    publishPayslip(admin, report, { ...figures, deductions: '-50', tax: '600' }),
    422,
    'deductions',
  );
  await publishPayslip(admin, report, figures);
  const file = `E-mail;Brut;Cotisations;PAS;Net payé\n${outsider.email};3 000,00;600,00;-50,00 €;2 450,00`;
  await importAs(admin, 'payslips', file, { period: '2027-02' });
  for (const { api } of [report, outsider])
    assertHas((await api.get('/payslips')).items[0], { tax: '-50.00', net: '2450.00' });
});
