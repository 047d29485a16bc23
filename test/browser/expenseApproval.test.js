import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import express from 'express';
import { expoExport } from '../../scripts/expoExport.js';
import { assertHas } from '../support/assertions.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { pickReceipt, seesReceipt } from '../support/expenses.js';
import { portrait } from '../support/photos.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

// The shipped entry hands in no PushChannel, so this builds one that does.
const PROJECT = path.join(import.meta.dirname, 'pushApp');
const root = path.join(PROJECT, 'dist');
expoExport('--platform', 'web', '--output-dir', root, PROJECT);

const pushApp = express
  .Router()
  .get('/favicon.ico', (req, res) => res.sendStatus(204))
  .use('/app', express.static(root), (req, res) => res.sendFile('index.html', { root }));
const server = await serverForFile({ mail: false, middleware: [pushApp] });

test("acceptance 5: an expense with a receipt is approved from the queue, and the employee's PushChannel hears of it", async (t) => {
  const { manager, report } = await createCompany(server);
  const open = (person) => openAppAs(t, server, person, { serviceWorkers: 'block' });
  const [employee, boss] = [await open(report), await open(manager)];

  await employee.choose('More', 'tab');
  await employee.tap('Expenses');
  await employee.sees('No expenses yet');
  await employee.tap('New expense');
  await pickReceipt(employee, 'Photos', {
    name: 'Till.jpg',
    mimeType: 'image/jpeg',
    buffer: await portrait(),
  });
  await employee.fill({ Amount: '12,50', 'Note (optional)': 'Lunch on site' });
  await employee.choose('Meals');
  await employee.tap('Submit');
  await employee.sees('Pending');

  await boss.choose(/pprovals.*1/, 'button');
  await boss.sees('€12.50');
  await seesReceipt(boss);
  await boss.tap('Approve');
  await boss.sees('You are all caught up');

  await employee.sees('Approved');
  const [expense] = (await report.api.get('/expenses')).items;
  assertHas(expense, { status: 'approved', amount: '12.50' });
  assertHas(await until(() => employee.page.evaluate(() => window.pushed[0])), {
    type: 'expense_approved',
    recordId: expense.id,
    title: 'Marc Morel approved your expense',
  });
  assert.equal((await server.sql('SELECT FROM devices WHERE "memberId" = $1', [report.id])).length, 1);
});
