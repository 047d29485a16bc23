import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween } from '@cadran/common/time.js';
import { assertHas } from '../support/assertions.js';
import { draftInvoice, line } from '../support/billing.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });

test("saving a draft doesn't lose the line that a colleague added meanwhile", async (t) => {
  const { admin, finance } = await createCompany(server);
  const { id, lines } = await draftInvoice(finance);
  const app = await openAppAs(t, server, finance);
  await app.open(`invoices/${id}/edit`);
  await app.fill({ Description: 'Lamp\nin brass' });
  const added = line('1', '20', 'Delivery');
  await admin.api.patch(`/invoices/${id}`, { lines: [...lines, added] });
  await app.sees(/^Someone has changed these lines/);
  await app.page.reload();
  app.expectRefusal(409);
  await app.tap('Save the draft');
  await app.page.getByRole('alert').getByText('Bring in the changes').click();

  await admin.api.patch(`/invoices/${id}`, { taxRate: '0.1' });
  await app.sees('€132.00');
  await app.tap('Save the draft');
  await app.sees('Draft saved');
  assertHas(await admin.api.get(`/invoices/${id}`), {
    lines: [line('2', '50', 'Lamp\nin brass'), added],
    total: '132.00',
  });
});

test('an old draft can be dated today as it is sent, is sent only as it was seen, and then has no form', async (t) => {
  const { finance } = await createCompany(server);
  const { id } = await draftInvoice(finance, { issueDate: '2025-12-01', dueDate: '2025-12-31' });
  const app = await openAppAs(t, server, finance);
  await app.open(`invoices/${id}`);
  await app.tap('Mark as sent');
  await app.sees(/overdue at once/);
  await finance.api.patch(`/invoices/${id}`, { taxRate: '0.1' });
  app.expectRefusal(409);
  await app.tap('Mark as sent');
  await app.sees(/^This invoice has been changed/);
  await app.tap('Back');
  await app.sees('€110.00');

  await app.tap('Mark as sent');
  await app.tap('Date it today');
  await app.stopsSeeing(/overdue at once/);
  await app.tap('Mark as sent');
  await app.sees('Mark as paid');
  const { status, issueDate, dueDate } = await finance.api.get(`/invoices/${id}`);
  assert.deepEqual([status, daysBetween(issueDate, dueDate)], ['sent', 30]);
  await app.open(`invoices/${id}/edit`);
  await app.tap('Open the invoice');
  await app.sees('Mark as paid');
});

test('a known client fills only untouched fields, and the due date keeps its term', async (t) => {
  const { finance } = await createCompany(server);
  await draftInvoice(finance, {
    client: 'Bellerive',
    clientAddress: 'Annecy',
    clientTaxId: 'FR1',
    taxRate: '0.055',
  });
  const app = await openAppAs(t, server, finance);
  await app.open('invoices/new');
  await app.tap('Address, e-mail and tax number');
  await app.choose('French');
  await app.fill({ 'Tax (%)': '20', 'Postal address': 'Lyon', 'Date of issue': '', Client: 'bell' });
  await app.choose(/Bellerive/, 'button');
  await app.fill({ Description: 'Lamp', 'Unit price': '100', 'Date of issue': '2031-03-01' });
  await app.tap('Save the draft');
  await app.sees('Draft saved');
  assertHas((await finance.api.get('/invoices')).items[0], {
    client: 'Bellerive',
    clientAddress: 'Lyon',
    clientTaxId: 'FR1',
    taxRate: '0.2',
    locale: 'fr',
    dueDate: '2031-03-31',
  });
});
