import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { MIB } from '@cadran/common/limits.js';
import { assertHas } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { pdfOf } from '../support/documents.js';
import {
  approvedExpense,
  inDays,
  pickReceipt,
  reimburse,
  rowsIn,
  seesReceipt,
  submitExpense,
} from '../support/expenses.js';
import { PORTRAIT_HEIC } from '../support/photos.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { DOT_PNG } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const TILL = { name: 'Till.png', mimeType: 'image/png', buffer: DOT_PNG };
const expensesOf = async ({ api }, query) => (await api.get('/expenses', query)).items;

test('a monthly draft takes an amount as the French type it and a HEIC receipt, and can be stopped', async (t) => {
  const { report } = await createCompany(server);
  const app = await openAppAs(t, server, report);
  await app.open('expenses/new');
  await pickReceipt(app, 'PDF', {
    name: 'Scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(10 * MIB + 1),
  });
  await app.sees('This file is over the limit of 10 MB.');
  await app.tap('Remove Scan.pdf');
  await pickReceipt(app, 'Photos', {
    name: 'IMG_1.HEIC',
    mimeType: 'application/octet-stream',
    buffer: PORTRAIT_HEIC,
  });
  await seesReceipt(app);

  await app.fill({ Amount: '100 001', Date: inDays(10) });
  await app.choose('Monthly');
  await app.sees(/^You will get a draft to submit on .+, .+, .+ and so on/);
  await app.tap('Save as a draft');
  await app.sees('An expense is more than 0 and at most 100,000.');
  await app.sees('This is required.');
  await app.fill({ Amount: '1 234,56' });
  await app.choose('Lodging');
  await app.tap('Save as a draft');

  await app.choose(/^Lodging €1,234.56 .*Draft/, 'button');
  await seesReceipt(app);
  await app.tap('Stop repeating');
  await app.tap('Stop');
  await app.stopsSeeing(/^Next draft/);
  assertHas((await expensesOf(report))[0], { status: 'draft', amount: '1234.56', nextDate: null });
});

test('a rejected expense is corrected with a PDF, which the approver reads without leaving the queue', async (t) => {
  const { manager, report } = await createCompany(server);
  const { id } = await submitExpense(report);
  const [employee, boss] = [await openAppAs(t, server, report), await openAppAs(t, server, manager)];
  await Promise.all([employee.open(`expenses/${id}`), boss.open('approvals')]);
  await boss.sees('No receipt');
  await boss.tap('Reject');
  await boss.fill({ 'Note (optional)': 'Add the bill' });
  await boss.tap('Reject');

  await employee.sees('Add the bill');
  await employee.tap('Correct and send again');
  await pickReceipt(employee, 'PDF', {
    name: 'Bill.pdf',
    mimeType: 'application/pdf',
    buffer: await pdfOf(),
  });
  await employee.fill({ Amount: '11.90' });
  await employee.tap('Submit');
  await employee.button('Withdraw').waitFor();

  await boss.sees('€11.90');
  await boss.sees(/^Sent again after Marc Morel rejected it/);
  await boss.sees('Add the bill');
  await boss.tap('Type of request');
  await boss.choose('Leave');
  await boss.tap('Clear the filters');
  await boss.tap(/^Show the receipt/);
  await boss.page.frameLocator('iframe').getByText('Leaf 1').waitFor();
  await boss.tap('Close');
  await boss.tap('Approve');
  await employee.sees('Approved');
  assert.match(boss.page.url(), /\/approvals$/);
});

test('an expense claimed with no signal outlasts a restart, and is corrected if its category has gone', async (t) => {
  const { admin, report } = await createCompany(server);
  const [app, office] = [await openAppAs(t, server, report), await openAppAs(t, server, admin)];
  await app.cutOff();
  await app.open('expenses/new');
  await pickReceipt(app, 'Photos', TILL);
  await app.sees('Waiting for the network');
  await app.fill({ Amount: '8.40' });
  await app.choose('Other');
  await app.tap('Submit');
  await app.sees('Waiting to be sent');
  await app.open('expenses');
  await app.sees('€8.40 · Other');

  await office.open('expenses/categories');
  await office.tap('Remove Other');
  await office.tap('Add a category');
  await office.fill({ 'Category 6': 'Tolls' });
  await office.tap('Save');
  await office.sees('Categories saved');
  const { expenseCategories } = await admin.api.get('/workspace');
  assert.deepEqual(expenseCategories, ['travel', 'meals', 'lodging', 'supplies', 'software', 'Tolls']);

  app.expectRefusal(422);
  app.reconnect();
  await app.open('expenses');
  await app.sees('This expense was not saved');
  await app.tap('Correct it');
  await app.choose('Tolls');
  await app.tap('Submit');
  await app.sees('Pending');
  const saved = await expensesOf(report);
  assert.deepEqual(
    saved.map(({ amount, category, receiptId }) => [amount, category, Boolean(receiptId)]),
    [['8.40', 'Tolls', true]],
  );
});

test('finance marks as reimbursed exactly what it exported, whatever is approved in between', async (t) => {
  const { finance, manager, report } = await createCompany(server);
  await approvedExpense(report, manager, { reason: '=1+1', date: '2027-01-06' });
  await approvedExpense(report, manager, { amount: '40', currency: 'GBP' });
  const app = await openAppAs(t, server, finance);
  await app.open('expenses/reimbursements');
  await app.choose('Select all', 'checkbox');
  await app.sees('2 expenses · €12.50 · £40.00');
  await app.tap('Export as CSV');
  await app.choose('French (12,50)');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export')]);
  const csv = await readFile(await download.path(), 'utf8');
  assert.match(csv, /^\ufeffDate;/);
  assert.deepEqual(
    rowsIn(csv, ';').map(({ Membre, Note, Montant }) => [Membre, Note, Montant]),
    [
      ['Hélène Roux', "'=1+1", '12,50'],
      ['Hélène Roux', '', '40,00'],
    ],
  );

  const late = await approvedExpense(report, manager, { amount: '99' });
  await app.page.reload();
  await app.sees('€99.00');
  await app.choose('Select all', 'checkbox');
  await app.sees('1 of these is not in the file that you exported.');
  await app.choose('Hélène Roux · €99.00', 'checkbox');
  await app.tap('Mark reimbursed');
  await app.tap('Confirm');
  await app.sees('2 expenses marked as reimbursed');
  assert.deepEqual(
    (await expensesOf(report, { reimbursed: false })).map(({ id }) => id),
    [late.id],
  );
});

test('a ticked expense that a colleague reimburses is named, and holds up the batch until it is unticked', async (t) => {
  const { admin, finance, manager, report } = await createCompany(server);
  const taxi = await approvedExpense(report, manager, { amount: '40' });
  await approvedExpense(report, manager);
  const app = await openAppAs(t, server, finance);
  await app.open('expenses/reimbursements');
  await app.choose('Select all', 'checkbox');
  await app.sees('2 expenses · €52.50');
  await reimburse(admin, taxi);
  await app.sees('1 of these has since been reimbursed or rejected');
  await app.page.reload();
  await app.sees(/^Hélène Roux · €40.00 · 5 Jan/);
  assert.equal(await app.button('Export as CSV').count(), 0);
  await app.tap('Untick it');
  await app.sees('1 expense · €12.50');
  await app.tap('Clear the selection');
  await app.stopsSeeing('Mark reimbursed');
});

test('an approval is taken back with a note, and a batch that holds the former amount stops', async (t) => {
  const { finance, manager, report } = await createCompany(server);
  const taxi = await approvedExpense(report, manager, { amount: '4500' });
  const app = await openAppAs(t, server, finance);
  await app.open('expenses/reimbursements');
  await app.choose('Select all', 'checkbox');
  await app.sees('Mark reimbursed');
  await app.open(`expenses/${taxi.id}`);
  await app.tap('Take back the approval');
  await app.fill({ 'Note (optional)': 'A comma is missing' });
  await app.tap('Confirm');
  await app.sees('Approval taken back');

  await report.api.patch(`/expenses/${taxi.id}`, { amount: '45', submit: true });
  await manager.api.post(`/expenses/${taxi.id}/approve`);
  await app.open('expenses/reimbursements');
  await app.sees(/^Hélène Roux · €4,500.00/);
  await app.tap('Untick it');
  await app.choose('Select all', 'checkbox');
  await app.sees('1 expense · €45.00');
});

test('a recurrence from the past asks before it catches up, and correcting one of its drafts does not stop it', async (t) => {
  const { report } = await createCompany(server);
  const app = await openAppAs(t, server, report);
  await app.open('expenses/new');
  await app.fill({ Amount: '9', Date: inDays(-24) });
  await app.choose('Travel');
  await app.choose('Weekly');
  await app.sees(/you will also get 3 drafts at once/);
  await app.tap('Submit');
  await app.sees('Catch up on past dates?');
  assert.deepEqual(await expensesOf(report), []);
  await app.tap('Catch up');

  const draft = await until(async () => (await expensesOf(report, { status: 'draft' }))[2]);
  await app.open(`expenses/${draft.id}/edit`);
  await app.fill({ Amount: '10' });
  await app.tap('Submit');
  await until(async () => (await expensesOf(report, { status: 'draft' })).length === 2);
  await app.open(`expenses/${draft.id}`);
  await app.sees(/^Next draft/);
});

test('an expense is approved with a note, which its author reads', async (t) => {
  const { manager, report } = await createCompany(server);
  const { id } = await submitExpense(report);
  const approver = await openAppAs(t, server, manager);
  await approver.open('approvals');
  await approver.tap('Approve with a note');
  await approver.fill({ 'Note (optional)': 'Keep the receipt next time.' });
  await approver.tap('Approve');
  await approver.sees('Request approved');

  const author = await openAppAs(t, server, report);
  await author.open(`expenses/${id}`);
  await author.sees(/Keep the receipt next time/);
  assertHas(await report.api.get(`/expenses/${id}`), { status: 'approved' });
});
