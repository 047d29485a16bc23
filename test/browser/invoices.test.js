import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, times } from '../support/assertions.js';
import { draftInvoice, line, sentInvoice } from '../support/billing.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();

const newest = async ({ api }) => api.get(`/invoices/${(await api.get('/invoices')).items[0].id}`);

test('acceptance 6: 2 × 50 with 10% tax shows 110.00, and the invoice goes on to be mailed and paid', async (t) => {
  const { finance } = await createCompany(server);
  const app = await openAppAs(t, server, finance);
  await app.choose('More', 'tab');
  await app.tap('Invoices');
  await app.sees('No invoices yet');
  await app.tap('New invoice');
  await app.fill({ Quantity: '2', 'Unit price': '50', 'Tax (%)': '10' });
  await app.sees('€110.00');

  await app.fill({ Client: 'Łódź Światło', Description: 'Brass lamp' });
  await app.tap('Add a line');
  await app.tap('Save the draft');
  await app.sees('Invoice INV-0001');
  assertHas(await newest(finance), { total: '110.00', taxRate: '0.1', lines: [line('2', '50')] });

  await app.tap('View the PDF');
  await app.page.frameLocator('iframe').getByText('Łódź Światło').waitFor();
  await app.tap('Back');
  await app.tap('Send by e-mail');
  await app.fill({ 'E-mail address': 'lodz@example.com' });
  await app.tap('Send');
  await app.sees('Mailed');
  assert.match((await server.mailbox.next('lodz@example.com')).text, /INV-0001 for €110\.00/);
  assert.equal(await app.button('Edit the draft').count(), 0);

  await app.tap('Mark as paid');
  await app.tap('Save');
  await app.button('Mark as paid').waitFor({ state: 'detached' });
  await app.sees(/^Paid \d/);
  assertHas(await newest(finance), { status: 'paid' });
});

test('the total follows either way of typing and the currency, and never guesses', async (t) => {
  const app = await openAppAs(t, server, (await createCompany(server)).finance);
  await app.open('invoices/new');
  await app.fill({ 'Unit price': '9,00', 'Tax (%)': '5,5' });
  await app.sees('€9.50');
  await app.fill({ 'Unit price': '8,180', 'Tax (%)': '9.975' });
  await app.sees(/could mean two amounts/);
  await app.stopsSeeing('Total');
  await app.fill({ 'Unit price': '8 180' });
  await app.sees('€8,995.96');

  await app.tap('Currency · EUR');
  await app.fill({ 'Name or code': 'yen' });
  await app.choose(/JPY/);
  await app.fill({ Quantity: '3', 'Unit price': '335', 'Tax (%)': '10' });
  await app.sees('¥1,106');
  await app.tap('Add a discount');
  await app.fill({ 'Amount off': '5' });
  await app.sees('¥1,100');
  await app.page.reload();
  await app.sees('¥1,100');
});

test('among 500 lines, saving leads to the one that is wrong, and keeps the others', async (t) => {
  const { finance } = await createCompany(server);
  const lines = times(500, (n) => line('1', '2', `Lamp ${n + 1}`));
  const { id } = await draftInvoice(finance, { lines });
  const app = await openAppAs(t, server, finance);
  await app.open(`invoices/${id}/edit`);
  await app.sees('An invoice has at most 500 lines.');
  await app.tap('Previous lines');
  await app.choose(/^Lamp 490/, 'button');
  await app.fill({ Quantity: '0' });
  await app.tap('Next lines');
  await app.sees('Lines 1 to 20 of 500');
  await app.tap('Save the draft');
  await app.sees('The quantity must be more than zero.');
  await app.fill({ Quantity: '6' });
  await app.sees('€1,010.00');
  await app.tap('Save the draft');
  await app.sees('Draft saved');
  assert.deepEqual((await newest(finance)).lines, lines.with(489, line('6', '2', 'Lamp 490')));
});

test('an overdue invoice is found from its total, voided, and duplicated with new dates', async (t) => {
  const { finance } = await createCompany(server);
  await sentInvoice(finance, { client: 'Prompt', currency: 'GBP' });
  const late = await sentInvoice(finance, {
    client: 'Tardy',
    taxRate: '0.2',
    issueDate: '2025-01-01',
    dueDate: '2025-01-31',
  });
  const app = await openAppAs(t, server, finance);
  await app.open('invoices');
  await app.page.getByRole('checkbox', { name: 'Outstanding (2) €120.00 £100.00' }).waitFor();
  await app.choose('Of which overdue (1) €120.00', 'checkbox');
  await app.stopsSeeing('Prompt');
  await app.choose(/^Tardy/, 'button');

  await app.tap('More actions');
  await app.tap('Void the invoice');
  await app.sees(/cannot be undone/);
  await app.tap('Void the invoice');
  await app.stopsSeeing(/cannot be undone/);
  await app.tap('More actions');
  await app.tap('Duplicate');
  app.expectRefusal(409);
  await app.fill({ 'Invoice number': late.number });
  await app.tap('Save the draft');
  await app.sees('Another invoice has this number.');
  await app.fill({ 'Invoice number': '' });
  await app.tap('Save the draft');
  await app.sees('Invoice INV-0003');

  const copy = await newest(finance);
  assertHas(copy, { client: 'Tardy', status: 'draft', total: '120.00' });
  assert.ok(copy.issueDate > late.dueDate);
  assertHas(await finance.api.get(`/invoices/${late.id}`), { status: 'void' });
});

test("a known client's details are offered, and the company's own reach the PDF", async (t) => {
  const { admin } = await createCompany(server);
  const known = { client: 'Hôtel Bellerive', clientAddress: 'Annecy', taxRate: '0.055', currency: 'CHF' };
  await draftInvoice(admin, known);
  const app = await openAppAs(t, server, admin);
  await app.open('invoices/new');
  await app.fill({ Client: 'hot' });
  await app.choose(/Bellerive/, 'button');
  await app.fill({ Description: 'Lamp', 'Unit price': '100' });
  await app.tap('Save the draft');
  await app.tap('Billing details');
  assertHas(await newest(admin), known);

  await app.fill({ 'Postal address': '14 rue des Verriers' });
  await app.tap('Save');
  await app.sees('Billing details saved');
  await app.tap('View the PDF');
  await app.page.frameLocator('iframe').getByText('14 rue des Verriers').waitFor();
});
